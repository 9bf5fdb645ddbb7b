import { describe, expect, test } from 'vitest';
import { REFERENCE_TABLES } from '../../../src/content/manual/tables';
import { LOCALES } from '../../../src/engine/settings';
import { namedUnits } from '../../../src/engine/units/catalog';

const rowsOf = (table, locale) =>
  REFERENCE_TABLES[table](locale).flatMap(({ title, data }) => data.map((row) => ({ ...row, title })));

describe.each(LOCALES)('the reference tables in %s', (locale) => {
  test.each([
    ['commands', 267],
    ['constants', 42],
    ['units', namedUnits().filter(({ prefix }) => !prefix).length],
  ])('describe each of the %s once', (table, count) => {
    const rows = rowsOf(table, locale);
    expect(rows).toHaveLength(count);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(count);
    expect(rows.filter(({ description, figure }) => !description || !figure)).toEqual([]);
  });
});

test.each([
  ['units', 'ft', { title: 'Length', description: 'foot', figure: '1 ft = 0.3048 m' }],
  ['units', 'gal', { title: 'Volume', figure: '1 gal = 0.003785411784 m³' }],
  ['constants', 'q', { figure: 'e = 1.602176634E-19 C' }],
  ['commands', 'ROT', { title: 'STACK · Stack', figure: 'a b c → b c a' }],
])('the table of %s has %s', (table, id, row) => {
  expect(rowsOf(table, 'en').find((each) => each.id === id)).toMatchObject(row);
});

test('a stack effect with words in it has them in Spanish too', () => {
  const [english, spanish] = LOCALES.map((locale) => rowsOf('commands', locale).map(({ figure }) => figure));
  const untranslated = spanish.filter((effect, index) => effect === english[index] && /[a-z]{4}/.test(effect));
  expect(untranslated).toEqual(['a, b → diagonal']);
});
