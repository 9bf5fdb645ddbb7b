import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { atan, cos, exp, ln, power, sin } from '../../../src/engine/cas/interval/elementary';
import * as F from '../../../src/engine/cas/interval/float';
import * as I from '../../../src/engine/cas/interval/interval';
import * as Q from '../../../src/engine/cas/rational';

const Precise = Decimal.clone({ precision: 90 });
const SEEDED = { seed: 5, numRuns: 40 };

const decimalOf = ({ mantissa, exponent }) => new Precise(String(mantissa)).times(Precise.pow(2, exponent));
const encloses = ({ low, high }, value) => decimalOf(low).lte(value) && decimalOf(high).gte(value);
const floats = (least) =>
  fc.tuple(fc.bigInt(least, 2n ** 30n), fc.integer({ min: -40, max: -22 })).map((parts) => F.of(...parts));
const [anyFloat, positive] = [floats(-(2n ** 30n)), floats(1n)];
const toThe = (top, bottom) => [
  `x^(${top}/${bottom})`,
  positive,
  (x, bits) => power(x, Q.of(BigInt(top), BigInt(bottom)), bits),
  (x) => x.pow(new Precise(top).dividedBy(bottom)).toSignificantDigits(85),
];

test.each([
  ['exp', anyFloat, exp, (x) => x.exp()],
  ['ln', positive, ln, (x) => x.ln()],
  ['sin', anyFloat, sin, (x) => x.sin()],
  ['cos', anyFloat, cos, (x) => x.cos()],
  ['atan', anyFloat, atan, (x) => x.atan()],
  toThe(-3, 2),
  toThe(5, 7),
])('%s encloses every value on an interval, and is tight at a point', (_, arbitrary, enclose, reference) => {
  const threePoints = fc.array(arbitrary, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(threePoints, fc.integer({ min: 48, max: 200 }), (points, bits) => {
      const [low, inside, high] = points.sort(F.compare);
      const value = reference(decimalOf(inside));
      const atPoint = enclose(I.point(inside), bits);
      expect(encloses(enclose({ low, high }, bits), value)).toBe(true);
      expect(encloses(atPoint, value)).toBe(true);
      expect(I.agreedBits(atPoint)).toBeGreaterThan(bits - 30);
    }),
    SEEDED,
  );
});
