import { fail } from '../errors';
import { quotient, toFixed } from './fixed';
import { wholeSquareRoot } from './integers';
import { fromLogarithm, logarithmOfPower, toLogarithm } from './logarithms';
import { CARRIED_DIGITS, DIGITS, ONE, ZERO, checked, snapped, Real } from './real';
import { fromScaled, tenTo, toScaled } from './scaled';

/** Whole powers with up to this many digits are quicker by multiplication than by logarithms. */
const MULTIPLIED_POWER_DIGITS = 2;

const isOdd = (n: Real): boolean => n.e < DIGITS && n.isInteger() && !n.modulo(2).isZero();

export function sqrt(x: Real): Real {
  if (x.isZero()) return ZERO;
  if (x.isNegative()) fail('notReal');
  const { coefficient, exponent } = toScaled(x);
  const rootExponent = Math.floor(x.e / 2) - CARRIED_DIGITS;
  return fromScaled(wholeSquareRoot(coefficient * tenTo(exponent - 2 * rootExponent)), rootExponent);
}

export const hypot = (x: Real, y: Real): Real => sqrt(x.times(x).plus(y.times(y)));

export function raise(base: Real, exponent: Real): Real {
  const power = snapped(exponent);
  if (power.isZero()) return ONE;
  if (base.isZero()) return power.isNegative() ? fail('divisionByZero') : ZERO;
  if (power.isInteger() && power.e < MULTIPLIED_POWER_DIGITS) return checked(base.toPower(power));
  if (base.isNegative() && !power.isInteger()) fail('notReal', { code: 'negativeBase' });
  const size = fromLogarithm(logarithmOfPower(toLogarithm(base.abs()), power));
  return base.isNegative() && isOdd(power) ? size.negated() : size;
}

/** Small whole powers are several times quicker by multiplication. */
export function raiseDouble(base: number, power: number): number {
  if (!(power >= 1 && power <= 6 && Number.isInteger(power))) return base ** power;
  let result = base;
  for (let left = power; left > 1; left--) result *= base;
  return result;
}

export function nthRoot(x: Real, index: Real): Real {
  const n = snapped(index);
  if (n.isZero()) fail('divisionByZero');
  if (x.isZero()) return raise(x, n);
  if (x.isNegative() && !isOdd(n)) fail('notReal');
  // Dividing by the mantissa and the power of ten in turn spares 1/n from being rounded.
  const overMantissa = quotient(toLogarithm(x.abs()), toFixed(n, -n.e));
  const size = fromLogarithm(logarithmOfPower(overMantissa, new Real(`1e${-n.e}`)));
  return x.isNegative() ? size.negated() : size;
}
