import { describe, expect, test } from 'vitest';
import { LOCALES } from '../../../src/engine/settings';
import { CONSTANTS } from '../../../src/engine/units/constants';
import { refusal } from '../../support/engine';
import { questionOn, shown, tryToRead, valueOf } from './support';

test.each([
  [`45° 30' 36"`, '45.51°'],
  ['45 degrees 30 minutes', '45.5°'],
  ['20 º C', '20 °C'],
  ['212 F to C', '100 °C'],
  ['ten degrees celsius below zero', '-10 °C'],
  ['20 ft-lbs', '20 lbf·ft'],
  ['100 in lb', '100 lbf·in'],
  ['5 Nm', '5 N·m'],
  ['0.04 W/mK', '0.04 W/(m·K)'],
  ['0.04 W/m·K', '0.04 W/(m·K)'],
  ['9.8 m/s2', '9.8 m/s²'],
  ['5 gallons a minute', '5 gal/min'],
  ['5 horas a minutos', '300 min'],
  ['100 in4', '100 in⁴'],
  ['2 PT', '2 pt'],
  ['18 Mm', '18 mm'],
  ['5 mil to mm', '0.127 mm'],
  ['5_ft^2', '5 ft²'],
  ['5. ft', '5 ft'],
  ['5 ft 3 in cm', '160.02 cm'],
  ['10 ft2 in in2', '1440 in²'],
  ['how many sq in in a square foot', '144 in²'],
  ['how many meters in a km', '1000 m'],
  ['75 inches in feet and inches', '6′ 3″'],
  ['half of a foot six inches', '9″'],
  ['1/2 a foot', '0.5 ft'],
  ['3¹/2"', '3 1/2″'],
  ['two point five thousand', '2500'],
  ['one hundred thirty seconds', '130 s'],
  ['resta 3/4 de pulgada de 8 pulgadas', '7 1/4″'],
  ['divide 12 pies entre 4', '3 ft'],
  ['-2^2', '-4'],
  ['2^3^2', '512'],
  ['5--3', '8'],
  ['10 M/S', '10 m/s'],
  ['2 H 30 MIN', '2.5 h'],
  ['2 T TO KG', '2000 kg'],
  ['2 J/T', '2 J/T'],
  ['2 H * 3 AMPS', '6 Wb'],
  ['500 gm', '500 g'],
  ['90 - 22.5°', '67.5°'],
  ['17/16"', '1 1/16″'],
  ['2(3+4)^2', '98'],
  ['1200 x 600 x 18 mm', '12960000 mm³'],
  ['1.5 x 2.4 m to cm', '360 cm'],
  ['2 x 12" to in2', '24 in²'],
  ['10 Δ°C / 5 W', '2 °C/W'],
  ['(4 mS)^-1', '250 Ω'],
  ['5 kvar to var', '5000 var'],
  ['2π', '6.28319'],
  ['10 kg x gravity', '98.0665 N'],
  ['\ufeff\u200e5 ft\u200b 3 in', '5′ 3″'],
])('%s is %s', (text, display) => expect(shown(text)).toBe(display));

describe('text with two readings offers both', () => {
  test.each([
    [`5' - 3"`, '5′ 3″', '4.75 ft'],
    [`5 ft -3 in`, '5′ 3″', '4.75 ft'],
    [`10'-18"`, '11′ 6″', '8.5 ft'],
    ['2.4m-30cm', '2.7 m', '2.1 m'],
    ['2lb-4oz', '2.25 lb', '1.75 lb'],
    ['3"-1/2"', '3 1/2″', '2 1/2″'],
    ['2 m 4', '2.4 m', '2.04 m'],
    ['2 m 400', '2.4 m', '6 m'],
    ['31/2"', '3 1/2″', '15.5 in'],
    ['1.1/2"', '1 1/2″', '0.55 in'],
    ['8ft.6in.', '8′ 6″', '8.05 ft'],
    ['6ft2', '6′ 2″', '6 ft²'],
    ['4 x 8 ft', '32 ft', '32 ft²'],
    [`2x4x8'`, '64 ft', '64 ft³'],
    ['2x4x96"', '768 in', '768 in³'],
    ['12 x 24"', '288 in', '288 in²'],
    ['2440 mil', '2440 mm', '2440 mil'],
    ['10 feet by 12', '120 ft', '120 ft²'],
    ['12 feet squared', '12 ft²', '144 ft²'],
    ['ten feet six tenths', '10.05 ft', '10.6 ft'],
    ['twenty three sixteenths of an inch', '20 3/16″', '1.4375 in'],
    ['seven quarter inches', '7 1/4″', '1.75 in'],
    ['12 ft/3/4', '16 ft', '1 ft'],
    ['9^1/2', '3', '4.5'],
    ['3/4^2', '0.5625', '0.1875'],
    ['5—3', '2', '8'],
    ['1 rev-90°', '1.25 rev', '0.75 rev'],
    [`1'250 mm`, '1.25 mm', '1250 mm'],
    [`2'5 cm`, '2.5 cm', '2.16404 ft'],
    ['(12.75)', '12.75', '-12.75'],
    ['15/8"', '1 5/8″', '1.875 in'],
    ['500 ML', '500 mL', '500 ML'],
    ['5 mw', '5 mW', '5 MW'],
  ])('%s is %s or %s', (text, ...displays) => expect(questionOn(text).offered).toEqual(displays));

  test.each([
    ['3.048 m', '3.048 m', '3048 m'],
    ['1,250 m', '1.25 m', '1250 m'],
    ['1.000 m', '1 m', '1000 m'],
    ['5 mil', '5000', '5 mil'],
    ['14,50 ml', '14.5 m', '14.5 mL'],
    [`5' - 3"`, '5′ 3″', '4.75 ft'],
    ['tres por cuatro metros', '12 m', '12 m²'],
    ['treinta y cinco sesenta y cuatroavos de pulgada', '30 5/64″', '35/64″'],
  ])('in Spanish, %s is %s or %s', (text, ...displays) => expect(questionOn(text, 'es').offered).toEqual(displays));

  test('but not text that the app wrote', () => {
    const texts = ['3.048 m', '5 mil', '2 Mm', '3 × 16 in'];
    expect(texts.map((text) => shown(text, 'es', false))).toEqual(['3.048 m', '5 mil', '2 Mm', '48 in']);
  });
});

test.each([
  ['3 feat', 'misspeltWord', 'feat', ['3 ft']],
  ['4 sqare feet', 'misspeltWord', 'sqare', ['4 ft²']],
  ['12 icnhes', 'misspeltWord', 'icnhes', ['12 in']],
  ['for feet', 'misspeltWord', 'for', ['4 ft']],
  ['to feet six', 'misspeltWord', 'to', ['2′ 6″']],
  ['12 blorps', 'unknownWord', 'blorps', []],
  ['12 constructor', 'unknownWord', 'constructor', []],
  ['2 400 mm', 'twoNumbers', '2 400', ['2400 mm']],
  ['5 ft 3 ft', 'unitRepeated', '3 ft', ['8 ft']],
  ['3 in 5 ft', 'partsOutOfOrder', '5 ft', ['63 in']],
  ['5 ft 2 kg', 'unlikeParts', '2 kg', []],
  ['5 ft 316', 'unitMissing', '316', ['31′ 4″']],
  [`10' 6/2`, 'improperPart', '6/2', []],
  ['2 ft + 5:30', 'clockTime', '5:30', []],
  ['3 x (2 ft', 'unpairedBracket', '(', []],
  ['8 ft +', 'numberMissing', '+', []],
  ['12,34.5 m', 'malformedNumber', '12,34.5', []],
  ['📏 8 ft', 'strayWord', '📏', []],
  ['3(1/2)', 'strayWord', '(', []],
  ['6/2(1+2)', 'strayWord', '(', []],
  ['30 square', 'strayWord', 'square', []],
  ['five feet point five', 'strayWord', 'point', []],
  ['subtract 3 inches', 'strayWord', 'subtract', []],
  ['divide 10 by 2 by 5', 'strayWord', 'divide', []],
  ['subtract 2 ft from 10 ft divided by 2', 'strayWord', 'subtract', []],
])('%s is refused as %s', (text, code, marked, offered) => expect(questionOn(text)).toEqual({ code, marked, offered }));

test.each([
  ['Swap.', 'SWAP'],
  ['MIN', 'MIN'],
  ['isprime?', 'ISPRIME?'],
  ['->list', '→LIST'],
  ['−', '-'],
  ['!', '!'],
  ['x', '*'],
  ['divided by', '/'],
  ['Raíz cuadrada', '√'],
])('%s is the command %s', (text, name) => expect(tryToRead(text).result).toEqual({ type: 'command', name }));

test('the longest fractions that are added as doubles keep every digit', () => {
  const digits = ['99999 63/64', '999999 1/64', '9999999/64'].map((text) => valueOf(text).magnitude.toFixed());
  expect(digits).toEqual(['99999.984375', '999999.015625', '156249.984375']);
});

test('a unit is no command or constant', () => {
  for (const text of ['min', 'deg', 'g']) expect(questionOn(text).code).toBe('numberMissing');
});

test('every constant is read by its title', () => {
  for (const { title, quantity } of CONSTANTS) {
    for (const locale of LOCALES) expect(valueOf(title[locale], locale)).toBe(quantity);
  }
});

test('a measure is not worked out, whatever its sign', () => {
  const workedOut = ['-3', `-5' 3"`, '2 + 3', '5 m to ft'].map((text) => tryToRead(text).result);
  expect(workedOut).toMatchObject([false, false, true, true].map((each) => ({ workedOut: each })));
});

test('the limits hold to the character and the bracket', () => {
  const nested = (depth: number) => `${'('.repeat(depth)}1${')'.repeat(depth)}`;
  expect(shown(`${'1+'.repeat(499)}11`)).toBe('510');
  expect(refusal(`${'1+'.repeat(500)}1`)).toContain('1,000 characters');
  expect(shown(nested(200))).toBe('1');
  expect(refusal(nested(201))).toContain('200 brackets');
});
