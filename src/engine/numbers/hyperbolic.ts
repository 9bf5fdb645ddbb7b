import { fail } from '../errors';
import { UNIT, fromFixed, isTiny, product, quotient, root, toFixed, type Fixed } from './fixed';
import { fromLogarithm, logarithmOfPower, toLogarithm } from './logarithms';
import { CARRIED_DIGITS, ONE, negated, snapped, type Real } from './real';
import { LN_2, expFixed, lnFixed } from './series';

type RealFunction = (x: Real) => Real;

/** Extends a function of positive numbers to one that is odd, and equal to x near 0. */
const odd =
  (ofPositive: RealFunction): RealFunction =>
  (x) => {
    if (isTiny(x) || x.isZero()) return x;
    return x.isNegative() ? negated(ofPositive(x.negated())) : ofPositive(x);
  };

/** (eˣ ± e⁻ˣ) / 2. From 100 up, the second term is lost in the first. */
function halfSum(x: Real, sign: 1n | -1n): Real {
  const power = logarithmOfPower(UNIT, x);
  if (x.e >= 2) return fromLogarithm(power - LN_2);
  const grown = expFixed(power);
  return fromFixed((grown + sign * quotient(UNIT, grown)) / 2n);
}

/** ln(x + √(x² ± 1)). */
function area(x: Real, offset: Fixed): Real {
  if (x.e > CARRIED_DIGITS / 2) return fromFixed(toLogarithm(x) + LN_2);
  const size = toFixed(x);
  return fromFixed(lnFixed(size + root(product(size, size) + offset)));
}

export const sinh = odd((x) => halfSum(x, -1n));

export const cosh = (x: Real): Real => halfSum(x.abs(), 1n);

export const tanh = odd((x) => {
  const decayed = expFixed(logarithmOfPower(-2n * UNIT, x));
  return fromFixed(quotient(UNIT - decayed, UNIT + decayed));
});

export const asinh = odd((x) => area(x, UNIT));

export function acosh(x: Real): Real {
  const argument = snapped(x);
  return argument.lt(ONE) ? fail('notReal') : area(argument, -UNIT);
}

export const atanh = odd((x) => {
  const argument = snapped(x);
  if (argument.gte(ONE)) fail(argument.eq(ONE) ? 'undefinedResult' : 'notReal');
  const size = toFixed(argument);
  return fromFixed(lnFixed(quotient(UNIT + size, UNIT - size)) / 2n);
});
