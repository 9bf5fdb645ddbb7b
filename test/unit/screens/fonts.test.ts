import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { EXAMPLES } from '../../../src/content/examples';
import { CHAPTERS } from '../../../src/content/manual';
import { COMMANDS } from '../../../src/engine/commands/table';
import { keyFor } from '../../../src/engine/keys/keys';
import { KEYPADS } from '../../../src/engine/keys/layout';
import { menuChoices, menuPages } from '../../../src/engine/keys/menus';

// A browser quietly borrows a missing glyph from another face, so only the files can tell.
function missingFrom(fontPath: string, texts: string[]) {
  const font = openSync(`node_modules/@expo-google-fonts/${fontPath}.ttf`);
  const characters = new Set(texts.join('').replace(/\s/g, ''));
  return [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}

const textsUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(tsx?|json)$/.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'));

const menuKeys = Object.values(menuChoices('rpl'))
  .flat()
  .flatMap((menu) => menuPages(menu, []).flat());
const keyLabels = [...Object.values(KEYPADS).flat(2), ...menuKeys].map((id) => keyFor(id).label);

test.each(['400Regular', '500Medium', '700Bold', '400Regular_Italic', '700Bold_Italic'])(
  'Inter %s has every glyph of the keys, wording and content',
  (weight) => {
    const shown = [...keyLabels, ...['src/i18n', 'src/content', 'src/components'].flatMap(textsUnder)];
    expect(missingFrom(`inter/${weight}/Inter_${weight}`, shown)).toEqual([]);
  },
);

test('the monospace has every glyph of the commands, and of the RPL in the examples and the manual', () => {
  const blocks = Object.values(CHAPTERS).flatMap((chapters) => chapters.flatMap((chapter) => chapter.blocks));
  const shown = [
    ...COMMANDS.map(({ name }) => name),
    ...EXAMPLES.flatMap(({ rplLine, programSource }) => [rplLine, programSource]),
    ...blocks.flatMap((block) => (block.type === 'lines' ? block.lines.map(({ line }) => line) : [])),
    ...blocks.flatMap((block) => (block.type === 'module' ? block.text : [])),
  ];
  expect(missingFrom('jetbrains-mono/400Regular/JetBrainsMono_400Regular', shown)).toEqual([]);
});
