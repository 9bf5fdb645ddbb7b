import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_SETTINGS, DENOMINATORS } from '../../../src/engine/settings';
import { tapeReadout } from '../../../src/engine/tape/readout';
import { add, divide, multiply, subtract } from '../../../src/engine/units/arithmetic';
import { formatQuantity } from '../../../src/engine/units/format';
import { quantity, SEEDED } from '../units/support';

const readout = (source, settings = {}) => tapeReadout(quantity(source), { ...DEFAULT_SETTINGS, ...settings });

describe('the readout', () => {
  test.each([
    ['63.25_in', 64, '5′ 3 1/4″', false],
    ['5_ft', 64, '5′ 0″', false],
    ['60.5_in', 64, '5′ 0 1/2″', false],
    ['12.7_mm', 64, '1/2″', false],
    ['0_m', 64, '0″', false],
    ['-63_in', 64, '-5′ 3″', false],
    ['11.99609375_in', 64, '1′ 0″', true],
    ['0.0078125_in', 64, '1/64″', true],
    ['-0.0078125_in', 64, '-1/64″', true],
    ['-0.0078124_in', 64, '0″', true],
    ['0.79375_mm', 16, '1/16″', true],
    ['-2.25_in', 2, '-2 1/2″', true],
    ['1_au', 64, '490806662401′ 6 57/64″', true],
    ['1E999999_ft', 64, '1E999999′', true],
    ['1E-999999_m', 64, '0″', true],
  ])('%s to 1/%i is %s', (source, fractionDenominator, text, rounded) => {
    expect(readout(source, { fractionDenominator })).toMatchObject({ text, rounded });
  });

  test('reads in inches only when asked', () => {
    expect(readout('7.71875_ft', { inchesOnly: true })).toMatchObject({ text: '92 5/8″', inches: 92.625 });
  });

  test.each(['5', '5_ft^2', '5_kg', '5_°'])('%s has none', (source) => {
    expect(readout(source)).toBeNull();
  });

  test('agrees with whole-number arithmetic on any count of micrometres', () => {
    const lengths = fc.integer({ min: 0, max: 1e8 });
    const property = fc.property(lengths, fc.constantFrom(...DENOMINATORS), (microns, fractionDenominator) => {
      const { text } = readout(`${microns}_µm`, { fractionDenominator });
      const [, feet = 0, inches = 0, above = 0, below = 1] = text.match(
        /^(?:(\d+)′ )?(\d+\b(?!\/))? ?(?:(\d+)\/(\d+))?″$/,
      );
      const marks = Math.floor((microns * fractionDenominator + 12700) / 25400);
      expect(feet * 12 + Number(inches) + above / below).toBe(marks / fractionDenominator);
      expect(Number(inches)).toBeLessThan(12);
      expect(above === 0 || above % 2 === 1).toBe(true);
    });
    fc.assert(property, SEEDED);
  });
});

describe('a length entered as on a tape', () => {
  const tape = (source) => quantity(source, true);

  test.each([
    [tape('5.25_ft'), '5′ 3″'],
    [tape('92.625_in'), '92 5/8″'],
    [tape('0.0078125_in'), '0.0078125 in'],
    [multiply(quantity('3'), tape('5.25_ft')), '15′ 9″'],
    [divide(tape('5.25_ft'), quantity('5')), '1.05 ft'],
    [multiply(divide(tape('5.25_ft'), quantity('13')), quantity('13')), '5′ 3″'],
    [subtract(quantity('8_ft'), tape('3.5_in')), '7′ 8 1/2″'],
    [add(quantity('254_mm'), tape('0.5_in')), '266.7 mm'],
    [multiply(tape('5.25_ft'), tape('2_ft')), '10.5 ft²'],
  ])('%# shows so while it is a whole number of 64ths', (length, text) => {
    expect(formatQuantity(length, { ...DEFAULT_SETTINGS, fractionDenominator: 2 })).toBe(text);
  });
});
