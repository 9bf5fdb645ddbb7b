/** Writes the widths by which formulas are laid out. Run it after a change of typeface: `npx tsx scripts/glyphWidths.ts`. */
import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const TARGET = 'src/components/typeset/glyphWidths.json';

const span = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

const glyphs = `${span(0x20, 0x7e)}${span(0x391, 0x3a1)}${span(0x3a3, 0x3a9)}${span(0x3b1, 0x3c9)}áéíóúüñÅµ−·×≠≤≥→∞∫…°′″⁻⁰¹²³⁴⁵⁶⁷⁸⁹`;

/** In thousandths of the font size. */
function widthsIn(face: string): number[] {
  const font = create(readFileSync(`node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`)) as Font;
  return font.glyphsForString(glyphs).map((glyph) => Math.round((1000 * glyph.advanceWidth) / font.unitsPerEm));
}

async function write(): Promise<void> {
  const table = {
    glyphs,
    regular: widthsIn('400Regular'),
    italic: widthsIn('400Regular_Italic'),
    bold: widthsIn('700Bold'),
    boldItalic: widthsIn('700Bold_Italic'),
  };
  writeFileSync(TARGET, await format(JSON.stringify(table), { ...(await resolveConfig(TARGET)), filepath: TARGET }));
}

void write();
