import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS, LOCALES, type Locale } from '../../../src/engine/settings';
import { compare } from '../../../src/engine/units/arithmetic';
import { spokenQuantity } from '../../../src/i18n/spoken';
import { tryToRead, valueOf } from './support';

const spoken = (text: string, locale: Locale) =>
  spokenQuantity(valueOf(text), { ...DEFAULT_SETTINGS, digits: 12, locale });

test.each([
  [`5' 3 1/4"`, 'five feet three and a quarter inches', 'cinco pies tres pulgadas y un cuarto'],
  [`1' 0 1/2"`, 'one foot and half an inch', 'un pie y media pulgada'],
  [`-21' 1"`, 'minus twenty-one feet one inch', 'menos veintiún pies una pulgada'],
  ['1/8"', 'an eighth of an inch', 'un octavo de pulgada'],
  ['19/32"', 'nineteen thirty-seconds of an inch', 'diecinueve treintaidosavos de pulgada'],
  ['3.048 m', 'three point zero four eight meters', 'tres punto cero cuatro ocho metros'],
  ['201 yd³', 'two hundred one cubic yards', 'doscientas una yardas cúbicas'],
  ['100 m/s²', 'one hundred meters per second squared', 'cien metros por segundo al cuadrado'],
  ['2000000 N·m', 'two million newton meters', 'dos millones de newtons metro'],
  ['1E-9', 'one times ten to the power of minus nine', 'uno por diez elevado a menos nueve'],
])('%s is said in words', (text, ...words) => expect(LOCALES.map((locale) => spoken(text, locale))).toEqual(words));

const lengths = fc
  .tuple(fc.nat(120), fc.nat(11), fc.nat(63))
  .map(([feet, inches, marks]) => `${feet}' ${inches} ${marks}/64"`);
const inches = fc.tuple(fc.nat(240), fc.nat(63)).map(([whole, marks]) => `${whole} ${marks}/64"`);
const decimals = fc
  .tuple(fc.integer({ min: -999_999, max: 999_999 }), fc.nat(3), fc.constantFrom('', 'm', 'lb', 'ft²', 'km/h'))
  .map(([digits, places, unit]) => `${digits}E-${places} ${unit}`);

test('what is said for a quantity reads back as it, at once or as one of the readings on offer', () => {
  fc.assert(
    fc.property(fc.oneof(lengths, inches, decimals), fc.constantFrom(...LOCALES), (text, locale) => {
      const words = spoken(text, locale);
      const offered = locale === 'es' ? tryToRead(words, locale).problem?.readings : undefined;
      const texts = offered?.flatMap((reading) => ('text' in reading ? reading.text : [])) ?? [words];
      expect(
        texts.map((each) => compare(valueOf(each, locale), valueOf(text))),
        words,
      ).toContain(0);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
