import * as Q from '../rational';
import type { Rational } from '../rational';
import * as elementary from './elementary';
import * as F from './float';
import * as I from './interval';
import type { Interval } from './interval';

/** A power of |x|, which a negative x keeps, negates or leaves undefined. `ABS` and `SIGN` are such powers. */
interface PowerLaw {
  readonly name: 'power';
  readonly exponent: Rational;
  readonly symmetry: 'even' | 'odd' | 'none';
}

/** The few functions of one argument in which all the others are written. */
export type Law = PowerLaw | { readonly name: 'exp' | 'ln' | 'sin' | 'cos' | 'atan' };

export function powerLaw(exponent: Rational): PowerLaw {
  const wholeSymmetry = Q.isEven(exponent) ? 'even' : 'odd';
  return { name: 'power', exponent, symmetry: Q.isWhole(exponent) ? wholeSymmetry : 'none' };
}

/** Whether the function has a pole, a corner, a jump or the end of its domain at 0. None has one anywhere else. */
export function breaksAtZero(law: Law): boolean {
  if (law.name !== 'power') return law.name === 'ln';
  return !Q.isWhole(law.exponent) || Q.isNegative(law.exponent) || law.symmetry !== powerLaw(law.exponent).symmetry;
}

function powerOver({ exponent, symmetry }: PowerLaw, x: Interval, bits: number): Interval | null {
  const ofPositivePart = ({ low, high }: Interval): Interval =>
    elementary.power({ low: F.max(low, F.ZERO), high }, exponent, bits);
  const parts: Interval[] = [];
  if (x.high.sign > 0) parts.push(ofPositivePart(x));
  if (x.low.sign < 0 && symmetry !== 'none') {
    const mirrored = ofPositivePart(I.negate(x));
    parts.push(symmetry === 'even' ? mirrored : I.negate(mirrored));
  }
  if (I.signOf(x) === 0 && !Q.isNegative(exponent))
    parts.push(Q.isZero(exponent) && symmetry === 'even' ? I.ONE : I.ZERO);
  return parts.length > 0 ? parts.reduce(I.hull) : null;
}

const { exp, ln, sin, cos, atan } = elementary;
const TRANSCENDENTAL = { exp, ln, sin, cos, atan };

/** All its values where it is defined, or `null` if that is nowhere in the interval. */
export function applyLaw(law: Law, x: Interval, bits: number): Interval | null {
  if (law.name === 'power') return powerOver(law, x, bits);
  return law.name === 'ln' && x.high.sign <= 0 ? null : TRANSCENDENTAL[law.name](x, bits);
}

const OTHER_SYMMETRY = { even: 'odd', odd: 'even', none: 'none' } as const;

function powerCoefficients(law: PowerLaw, x: Interval, order: number, bits: number): Interval[] {
  const coefficients: Interval[] = [];
  let { exponent, symmetry } = law;
  for (let binomial = Q.ONE; coefficients.length <= order && !Q.isZero(binomial);) {
    const value = powerOver({ name: 'power', exponent, symmetry }, x, bits) ?? I.WHOLE_LINE;
    coefficients.push(I.multiply(I.fromRational(binomial, bits), value, bits));
    binomial = Q.divide(Q.multiply(binomial, exponent), Q.of(BigInt(coefficients.length)));
    exponent = Q.subtract(exponent, Q.ONE);
    symmetry = OTHER_SYMMETRY[symmetry];
  }
  return coefficients;
}

/** Those of 1/(1+x²). */
function atanSlopeCoefficients(x: Interval, order: number, bits: number): Interval[] {
  const [square, twice] = powerCoefficients(powerLaw(Q.TWO), x, 1, bits);
  const coefficients = [I.invert(I.add(I.ONE, square, bits), bits)];
  for (let k = 1; k <= order; k++) {
    const carried = I.add(I.multiply(twice, coefficients[k - 1], bits), coefficients[k - 2] ?? I.ZERO, bits);
    coefficients.push(I.negate(I.multiply(carried, coefficients[0], bits)));
  }
  return coefficients;
}

const integrated = (value: Interval, slope: readonly Interval[], bits: number): Interval[] => [
  value,
  ...slope.map((coefficient, k) => I.divide(coefficient, I.whole(k + 1), bits)),
];

function fromRepeatingDerivatives(cycle: readonly Interval[], order: number, bits: number): Interval[] {
  let factorial = 1;
  return Array.from({ length: order + 1 }, (_, k) =>
    k < 2 ? cycle[k % cycle.length] : I.divide(cycle[k % cycle.length], I.whole((factorial *= k)), bits),
  );
}

/**
 * The Taylor coefficients up to an order of 1 or more, at all points of an interval on which the function is smooth.
 */
export function taylorCoefficients(law: Law, x: Interval, order: number, bits: number): Interval[] {
  switch (law.name) {
    case 'power':
      return powerCoefficients(law, x, order, bits);
    case 'ln':
      return integrated(ln(x, bits), powerCoefficients(powerLaw(Q.MINUS_ONE), x, order - 1, bits), bits);
    case 'atan':
      return integrated(atan(x, bits), atanSlopeCoefficients(x, order - 1, bits), bits);
    case 'exp':
      return fromRepeatingDerivatives([exp(x, bits)], order, bits);
    default: {
      const firstTwo = law.name === 'sin' ? [sin(x, bits), cos(x, bits)] : [cos(x, bits), I.negate(sin(x, bits))];
      return fromRepeatingDerivatives([...firstTwo, ...firstTwo.map(I.negate)], order, bits);
    }
  }
}
