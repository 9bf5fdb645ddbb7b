import type { Decimal } from 'decimal.js';
import { fail } from '../errors';
import { flooredRemainder, modularPower } from './integers';
import { DIGITS, Real, checked, settled } from './real';
import { fromScaled, tenTo, toScaled } from './scaled';

export const wholePart = (x: Real): Real => checked(settled(x).truncated());

export const fractionalPart = (x: Real): Real => checked(settled(x).minus(wholePart(x)));

export const floor = (x: Real): Real => checked(settled(x).floor());

export const ceil = (x: Real): Real => checked(settled(x).ceil());

function shortened(x: Real, places: number, rounding: Decimal.Rounding): Real {
  if (places < 0) return checked(x.toSignificantDigits(Math.min(-places, DIGITS), rounding));
  return places >= x.decimalPlaces() ? x : checked(x.toDecimalPlaces(places, rounding));
}

/** To so many decimals or, where `places` is negative, significant digits. Halves go away from zero. */
export const roundTo = (x: Real, places: number): Real => shortened(settled(x), places, Real.ROUND_HALF_UP);

export const truncateTo = (x: Real, places: number): Real => shortened(settled(x), places, Real.ROUND_DOWN);

export const exponentOf = (x: Real): Real => new Real(settled(x).e);

export function mantissaOf(x: Real): Real {
  const size = settled(x).abs();
  return size.times(`1e${-size.e}`);
}

/** x − y·floor(x/y), exactly, however far apart their exponents are. */
export function modulo(dividend: Real, divisor: Real): Real {
  const x = settled(dividend);
  const y = settled(divisor);
  if (y.isZero()) fail('divisionByZero');
  if (x.isZero()) return x;
  if (x.e < y.e) return x.s === y.s ? x : checked(x.plus(y));
  const top = toScaled(x);
  const bottom = toScaled(y);
  const gap = top.exponent - bottom.exponent;
  if (gap <= 0) return fromScaled(flooredRemainder(top.coefficient, bottom.coefficient * tenTo(-gap)), top.exponent);
  const aligned = top.coefficient * modularPower(10n, BigInt(gap), bottom.coefficient);
  return fromScaled(flooredRemainder(aligned, bottom.coefficient), bottom.exponent);
}
