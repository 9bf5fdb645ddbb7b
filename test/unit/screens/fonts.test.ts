import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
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
    .filter((name) => /\.(ts|json)$/.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'));

const menuKeys = Object.values(menuChoices('rpl'))
  .flat()
  .flatMap((menu) => menuPages(menu, []).flat());
const keyLabels = [...Object.values(KEYPADS).flat(2), ...menuKeys].map((id) => keyFor(id).label);

test.each(['400Regular', '500Medium', '700Bold'])(
  'Inter %s has every glyph of the keys, wording and content',
  (weight) => {
    const shown = [...keyLabels, ...textsUnder('src/i18n'), ...textsUnder('src/content')];
    expect(missingFrom(`inter/${weight}/Inter_${weight}`, shown)).toEqual([]);
  },
);

test('the monospace has every glyph of the commands', () => {
  expect(
    missingFrom(
      'jetbrains-mono/400Regular/JetBrainsMono_400Regular',
      COMMANDS.map(({ name }) => name),
    ),
  ).toEqual([]);
});
