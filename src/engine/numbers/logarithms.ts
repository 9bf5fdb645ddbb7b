import { fail } from '../errors';
import { UNIT, fromFixed, isTiny, quotient, scaledBy, toFixed, type Fixed } from './fixed';
import { MAX_EXPONENT, ONE, ZERO, snapped, type Real } from './real';
import { LN_10, LN_2, expFixed, lnFixed } from './series';

/** A power with more digits than this is out of range for any base but 1. */
const LONGEST_POWER = 60;

/** The natural logarithm of a positive real of any size. */
export const toLogarithm = (x: Real): Fixed => lnFixed(toFixed(x, -x.e)) + BigInt(x.e) * LN_10;

export function fromLogarithm(logarithm: Fixed): Real {
  const tens = Number(logarithm / LN_10);
  if (Math.abs(tens) > MAX_EXPONENT + 1) fail(tens > 0 ? 'overflow' : 'underflow');
  return fromFixed(expFixed(logarithm % LN_10), tens);
}

/** The logarithm of a power, from that of its base. A power that is far out of range is brought nearer, but not in. */
export const logarithmOfPower = (ofBase: Fixed, power: Real): Fixed =>
  scaledBy(ofBase, power, Math.min(0, LONGEST_POWER - power.e));

export const exp = (x: Real): Real => fromLogarithm(logarithmOfPower(UNIT, x));

export const exp10 = (x: Real): Real => fromLogarithm(logarithmOfPower(LN_10, snapped(x)));

export function expm1(x: Real): Real {
  if (isTiny(x)) return x;
  return x.gt(ONE) ? exp(x).minus(ONE) : fromFixed(expFixed(logarithmOfPower(UNIT, x)) - UNIT);
}

function logarithmInDomain(x: Real): Fixed {
  if (x.lte(ZERO)) fail(x.isZero() ? 'undefinedResult' : 'notReal');
  return toLogarithm(x);
}

export const ln = (x: Real): Real => fromFixed(logarithmInDomain(snapped(x)));

export const log10 = (x: Real): Real => fromFixed(quotient(logarithmInDomain(snapped(x)), LN_10));

export const log2 = (x: Real): Real => fromFixed(quotient(logarithmInDomain(snapped(x)), LN_2));

export function log1p(x: Real): Real {
  if (isTiny(x)) return x;
  return fromFixed(x.e < -1 ? lnFixed(UNIT + toFixed(x)) : logarithmInDomain(snapped(x).plus(ONE)));
}
