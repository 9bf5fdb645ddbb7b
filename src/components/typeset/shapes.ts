import { at, beside, group, stacked, type Box, type Placed } from './boxes';
import glyphWidths from './glyphWidths.json';

/** The type in which a part is set. The bare numbers below are shares of its size, chosen for Inter. */
export interface Type {
  readonly size: number;
  readonly strong: boolean;
}

const ASCENT = 0.82;
const DESCENT = 0.22;
/** The height of a minus sign, and so of a fraction bar. */
const AXIS = 0.31;
/** For a letter of another script, which the system's own font draws. */
const WIDEST_GLYPH = 1000;

export const blank = (width: number): Box => ({ width, above: 0, below: 0 });

export function glyphs(text: string, italic: boolean, { size, strong }: Type): Box {
  const [upright, slanted] = strong
    ? [glyphWidths.bold, glyphWidths.boldItalic]
    : [glyphWidths.regular, glyphWidths.italic];
  const widths = italic ? slanted : upright;
  const thousandths = [...text].reduce(
    (sum, glyph) => sum + (widths[glyphWidths.glyphs.indexOf(glyph)] ?? WIDEST_GLYPH),
    0,
  );
  return {
    width: (thousandths * size) / 1000,
    above: ASCENT * size,
    below: DESCENT * size,
    ink: { text, italic, size },
  };
}

const stroke = (path: string, extent: Box, { size, strong }: Type): Box => ({
  ...extent,
  ink: { path, thickness: Math.max(1, size * (strong ? 0.085 : 0.06)) },
});

const centred = (box: Box, width: number, y: number): Placed<Box> => at(box, (width - box.width) / 2, y);

export function fraction(top: Box, bottom: Box, type: Type): Box {
  const { size } = type;
  const width = Math.max(top.width, bottom.width) + 0.4 * size;
  const quotient = group([
    centred(top, width, -(AXIS + 0.1) * size - top.below),
    at(stroke(`M0 0H${width}`, blank(width), type), 0, -AXIS * size),
    centred(bottom, width, (0.14 - AXIS) * size + bottom.above),
  ]);
  return beside([blank(0.08 * size), quotient, blank(0.08 * size)]);
}

export function radical(body: Box, index: Box | undefined, type: Type): Box {
  const { size } = type;
  const top = -body.above - 0.1 * size;
  const foot = body.below - 0.16 * size;
  const hook = foot - 0.45 * size;
  const width = body.width + 0.8 * size;
  const path = `M${0.06 * size} ${hook + 0.07 * size}L${0.18 * size} ${hook}L${0.36 * size} ${foot}L${0.6 * size} ${top}H${width}`;
  const sign = stroke(path, { width: width + 0.1 * size, above: 0.14 * size - top, below: body.below }, type);
  const start = index ? Math.max(0, index.width - 0.28 * size) : 0;
  const raisedIndex = index ? [at(index, 0, hook - index.below - 0.05 * size)] : [];
  return group([...raisedIndex, at(sign, start, 0), at(body, start + 0.7 * size, 0)]);
}

/** The two brackets around a body: the font's own where they are tall enough, and drawn ones otherwise. */
export function brackets({ above, below }: Box, type: Type): [Box, Box] {
  const { size } = type;
  if (above + below < 1.45 * size) return [glyphs('(', false, type), glyphs(')', false, type)];
  const curve = (tips: number, bulge: number): Box => {
    const path = `M${tips * size} ${-above}Q${bulge * size} ${(below - above) / 2} ${tips * size} ${below}`;
    return stroke(path, { width: 0.44 * size, above: above + 0.06 * size, below: below + 0.06 * size }, type);
  };
  return [curve(0.36, -0.12), curve(0.08, 0.56)];
}

export function bars({ above, below }: Box, type: Type): [Box, Box] {
  const { size } = type;
  const extent = { width: 0.34 * size, above: above + 0.06 * size, below: below + 0.06 * size };
  const bar = stroke(`M${0.17 * size} ${-above}V${below}`, extent, type);
  return [bar, bar];
}

/** Two columns behind a brace, whose point is level with a minus sign. */
export function cases(lines: readonly (readonly [Box, Box])[], type: Type): Box {
  const { size } = type;
  const tab = Math.max(...lines.map(([value]) => value.width)) + 0.8 * size;
  const table = stacked(
    lines.map(([value, when]) => group([at(value, 0, 0), at(when, tab, 0)])),
    0.3 * size,
    'left',
  );
  const half = (table.above + table.below) / 2;
  const [point, stem, tip, bend] = [0.05, 0.28, 0.5, 0.25].map((share) => share * size);
  const arm = (side: number): string =>
    `M${point} 0Q${stem} 0 ${stem} ${side * bend}V${side * (half - bend)}Q${stem} ${side * half} ${tip} ${side * half}`;
  const brace = stroke(arm(1) + arm(-1), { width: 0.7 * size, above: half, below: half }, type);
  return group([at(brace, 0, -AXIS * size), at(table, brace.width, table.above - half - AXIS * size)]);
}

export const raised = (power: Box, base: Box, { size }: Type): Box =>
  group([at(power, 0.04 * size, 0.58 * size - base.above - power.below)]);

export const lowered = (subscript: Box, { size }: Type): Box => ({
  ...group([at(subscript, 0, 0.18 * size)]),
  above: ASCENT * size,
});

export function withLimits(sign: string, from: Box, to: Box, type: Type): Box {
  const { size } = type;
  const large = glyphs(sign, false, { ...type, size: 1.5 * size });
  const width = Math.max(large.width, from.width, to.width);
  return group([
    centred(large, width, 0.22 * size),
    centred(from, width, (sign === '∫' ? 0.6 : 0.36) * size + from.above),
    centred(to, width, -size - to.below),
  ]);
}
