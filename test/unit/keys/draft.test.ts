import { expect, test } from 'vitest';
import { draftOf, readDraft, textInFull, typeInDraft } from '../../../src/engine/keys/draft';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { NAMED_DIMENSIONS } from '../../../src/engine/units/dimensions';
import { parseUnit } from '../../../src/engine/units/unit';
import { valueOf } from '../requests/support';

const typed = (text: string, keys: string[]) =>
  keys.reduce((draft, id) => typeInDraft(draft, id, 'en'), draftOf(text, false));

test.each([
  ['5′ 3 1/4″', '3/8 +1/64', '5′ 3 25/64″'],
  ['5′ 3 1/4″', '±', '-5′ 3 1/4″'],
  ['5′ 3 1/4″', '− 3/4', '5′ 2 1/2″'],
  ['5′ 0″', '− 3 in', '4′ 9″'],
  ['8 ft', '+ ÷ 2', '4 ft'],
  ['3', '× 1 6 in', '48 in'],
  ['10 kg', '× const:g', '98.0665 N'],
  ['10 kg', 'const:c', '299792458 m/s'],
  ['10 kg', '× const:g ⌫ 2', '20 kg'],
  ['2.5 m', 'unit:yd', '2.5 yd'],
])('%s and the keys %s give %s', (text, keys, expected) => {
  expect(textInFull(readDraft(typed(text, keys.split(' ')), DEFAULT_SETTINGS).result!)).toBe(expected);
});

test('every unit key gives its unit', () => {
  for (const source of NAMED_DIMENSIONS.flatMap(({ units }) => units)) {
    expect(readDraft(typed('7', [`unit:${source}`]), DEFAULT_SETTINGS).result, source).toHaveProperty(
      'unit.source',
      parseUnit(source).source,
    );
  }
});

test('a draft starts with all 32 digits', () => {
  expect(textInFull(valueOf('2 m / 3'))).toBe(`0.${'6'.repeat(31)}7 m`);
});

test.each(['', 'SWAP'])('"%s" is no value', (text) => {
  expect(readDraft(draftOf(text, true), DEFAULT_SETTINGS).problem?.hint).toEqual({ code: 'numberMissing' });
});
