import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readModule, writeModule } from '../../../src/engine/rpl/module';
import { stringValue } from '../../../src/engine/rpl/objects';
import { parseObject } from '../../../src/engine/rpl/parse';
import { sourceOf } from '../../../src/engine/rpl/source';

const program = (name: string, text: string) => ({ name, text, value: parseObject(text) });
const summary = (programs: ReturnType<typeof program>[]) =>
  programs.map(({ name, value }) => `${name} ${sourceOf(value)}`);

const PROGRAMS = [
  program('ÁREA', "« → w h @ width, height\n  'w*h' »"),
  program('end', '« "it\'s 6\\" wide" \n@end\n@NOTE\n 1 »'),
  program('TEXT', '« "a\n@end\n“b”\u00a0c" »'),
];

const curled = (text: string) =>
  text
    .replace(/(?<=\s)"/g, '“')
    .replace(/"/g, '”')
    .replace(/(?<=\s)'/g, '‘')
    .replace(/'/g, '’');

test.each<[string, (text: string) => string]>([
  ['as it was written', (text) => text],
  ['with Windows line ends and a byte-order mark', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['with old Mac line ends', (text) => text.replaceAll('\n', '\r')],
  ['with curly quotes', curled],
  ['with no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['wrapped', (text) => text.replaceAll(' »', '\n»').replace('w*h', 'w*\nh')],
  ['inside a letter', (text) => `Here's the "lot":\n\n${text}\nann@example.com`],
  ['quoted in a reply', (text) => text.replace(/^/gm, '> ')],
])('a module reads back %s', (_, change) => {
  const { programs, skipped } = readModule(change(writeModule(PROGRAMS)));
  expect(skipped).toEqual([]);
  expect(summary(programs)).toEqual(summary(PROGRAMS));
});

test('a block is a name, the author’s text and an end', () => {
  const module = writeModule([PROGRAMS[0]]);
  expect(module).toBe("@ÁREA\n« → w h @ width, height\n  'w*h' »\n@end\n");
  expect(readModule(module).programs[0].text).toBe(PROGRAMS[0].text);
});

test('no string can break out of its block', () => {
  const unit = fc.constantFrom('\n', '\r', '@end', '@B', ' ', '\\', '"', '”', '\u00a0', '\u2028', 'u0040', '»');
  const property = fc.property(fc.string({ unit }), (text) => {
    const programs = [program('A', `« ${sourceOf(stringValue(text))} »`)];
    expect(summary(readModule(writeModule(programs)).programs)).toEqual(summary(programs));
  });
  fc.assert(property, { seed: 48, numRuns: 500 });
});

test.each([
  ['@BAD\n« 1 »', 1, 'noEnd'],
  ['« 1 »\n@end', 2, 'noName'],
  ['@BAD\n« "1 »\n@end', 1, 'badSource'],
  ["@BAD\n« 1 » 'X' STO\n@end", 1, 'badSource'],
  ["@BAD\n« '5—3' »\n@end", 1, 'badSource'],
  ['@BAD\n@end', 1, 'badSource'],
  ['@BAD\n5\n@end', 1, 'notAProgram'],
  ['@9LIVES\n« 1 »\n@end', 1, 'badName'],
  ['@SIN\n« 1 »\n@end', 1, 'badName'],
])('the bad block %j does not cost the next', (block, line, type) => {
  const { programs, skipped } = readModule(`${block}\n@GOOD\n« 2 »\n@end`);
  expect(summary(programs)).toEqual(['GOOD « 2 »']);
  expect(skipped).toMatchObject([{ line, reason: { type } }]);
});

test('of two blocks with one name, the second is skipped', () => {
  const { programs, skipped } = readModule('@A\n« 1 »\n@end\n@A\n« 2 »\n@end');
  expect(summary(programs)).toEqual(['A « 1 »']);
  expect(skipped).toEqual([{ name: 'A', line: 4, reason: { type: 'repeatedName' } }]);
});

test('a module past the limit is refused', () => {
  expect(() => readModule(' '.repeat(500_001))).toThrow('tooLarge');
});

test('whatever stands before a good block, that block comes in, and all that came in exports again', () => {
  const lines = fc.constantFrom(
    '@A',
    '@B',
    '@end',
    '@',
    '@9',
    '> @A',
    '« 1 »',
    '« "a',
    'b" »',
    "« 'x",
    '»',
    '“',
    '',
    'Hi',
  );
  const property = fc.property(fc.array(lines), fc.constantFrom('\n', '\r\n', '\r'), (before, lineEnd) => {
    const { programs } = readModule([...before, '@GOOD', '« 2 »', '@end'].join(lineEnd));
    expect(summary(programs)).toContain('GOOD « 2 »');
    expect(summary(readModule(writeModule(programs)).programs)).toEqual(summary(programs));
  });
  fc.assert(property, { seed: 48, numRuns: 500 });
});
