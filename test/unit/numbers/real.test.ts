import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatReal, realSource } from '../../../src/engine/numbers/format';
import { compareReals, minus, negated, over, parseReal, plus, times } from '../../../src/engine/numbers/real';

const reals = fc
  .tuple(fc.bigInt({ min: 1n - 10n ** 32n, max: 10n ** 32n - 1n }), fc.integer({ min: -60, max: 30 }))
  .map(([digits, exponent]) => parseReal(`${digits}E${exponent}`));

test('a real reads back from its source', () => {
  fc.assert(
    fc.property(reals, (x) => parseReal(realSource(x)).eq(x)),
    { seed: 1, numRuns: 500 },
  );
});

test('dividing and multiplying back leaves nothing over', () => {
  fc.assert(
    fc.property(reals, reals, (x, y) => {
      fc.pre(!y.isZero());
      const back = times(over(x, y), y);
      return compareReals(back, x) === 0 && minus(back, x).isZero() && plus(negated(x), back).isZero();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a difference in the 32nd digit is kept, and a 33rd digit is rounded away from zero', () => {
  const lessOne = (text) => realSource(minus(parseReal(text), parseReal('1')));
  expect(lessOne('1.0000000000000000000000000000001')).toBe('1E-31');
  expect(lessOne('0.99999999999999999999999999999999')).toBe('-1E-32');
  expect(lessOne('1.00000000000000000000000000000005')).toBe('1E-31');
  expect(lessOne('1.00000000000000000000000000000004')).toBe('0');
});

test.each([
  ['1E1000000', 'overflow'],
  ['9.99999999999999999999999999999999E999999', 'overflow'],
  ['1E99999999999999999999', 'overflow'],
  ['9E-1000000', 'underflow'],
  ['1E-99999999999999999999', 'underflow'],
])('%s is an %s', (text, kind) => expect(() => parseReal(text)).toThrow(kind));

test('there is no -0', () => {
  const zeros = [parseReal('-0'), negated(parseReal('0')), times(parseReal('-2'), parseReal('0'))];
  expect(zeros.map((zero) => zero.isNegative())).toEqual([false, false, false]);
});

test.each([
  ['0', '0', '0.00', '0.00E0', '0.00E0'],
  ['-12345', '-12345', '-12345.00', '-1.23E4', '-12.3E3'],
  ['1234567.5', '1234568', '1234567.50', '1.23E6', '1.23E6'],
  ['2.675', '2.675', '2.68', '2.68E0', '2.68E0'],
  ['999.9999', '1000', '1000.00', '1.00E3', '1.00E3'],
  ['-0.00012', '-0.00012', '-1.20E-4', '-1.20E-4', '-120E-6'],
  ['9.9999999E-7', '0.000001', '1.00E-6', '1.00E-6', '1.00E-6'],
  ['9.9E-7', '9.9E-7', '9.90E-7', '9.90E-7', '990E-9'],
  ['999999999999.999', '1E12', '1.00E12', '1.00E12', '1.00E12'],
  ['6.02214076E23', '6.02214E23', '6.02E23', '6.02E23', '602E21'],
  ['1E999999', '1E999999', '1.00E999999', '1.00E999999', '1.00E999999'],
])('%s shows as %s, %s, %s and %s', (text, ...shown) => {
  const formats = ['std', 'fix', 'sci', 'eng'].map((notation) => ({ notation, digits: 6, places: 2 }));
  expect(formats.map((format) => formatReal(parseReal(text), format))).toEqual(shown);
});
