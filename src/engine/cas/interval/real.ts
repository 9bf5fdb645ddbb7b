import { CARRIED_DIGITS, type Real } from '../../numbers/real';
import { fromScaled, toScaled } from '../../numbers/scaled';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { power } from './elementary';
import { toFixedPoint } from './float';
import { rational, type Formula } from './formula';
import * as I from './interval';
import type { Interval } from './interval';
import { failUncertain, valueOf } from './value';

const SPARE_DIGITS = 3;
export const REAL_BITS = Math.ceil((CARRIED_DIGITS + SPARE_DIGITS) * Math.log2(10));

function fractionOf(x: Real): Rational {
  const { coefficient, exponent } = toScaled(x);
  return Q.multiply(Q.of(coefficient), Q.power(Q.of(10n), BigInt(exponent)));
}

export const fromReal = (x: Real): Formula => rational(fractionOf(x));

export function toReal(formula: Formula, at?: Formula): Real {
  const value = valueOf(formula, at, REAL_BITS) ?? failUncertain();
  const shift = I.isZero(value) ? 0 : CARRIED_DIGITS + SPARE_DIGITS - Math.floor(I.sizeOf(value) * Math.log10(2));
  const bits = 2 * REAL_BITS;
  const digits = I.multiply(value, power(I.whole(10), Q.of(BigInt(shift)), bits), bits);
  return fromScaled(toFixedPoint(digits.low, 0), -shift);
}

/** An interval that holds all these reals. */
export const spanOf = (reals: readonly Real[]): Interval =>
  reals.map((x) => I.fromRational(fractionOf(x), REAL_BITS)).reduce(I.hull);
