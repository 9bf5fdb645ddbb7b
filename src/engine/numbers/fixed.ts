import { wholeSquareRoot } from './integers';
import { CARRIED_DIGITS, type Real } from './real';
import { fromScaled, tenTo, toScaled } from './scaled';

/**
 * A number with 320 binary places, about 96 decimals, in which the transcendental functions work. That is enough for a
 * result to lose 45 digits near a zero or a pole and keep all 40, and for one that is exact, such as sin 30°, to round
 * to exactly that. decimal.js's own functions are many times slower, and some stall on large arguments.
 */
export type Fixed = bigint;

export const PLACES = 320n;
export const UNIT: Fixed = 1n << PLACES;

const DECIMALS = 96;
const UNIT_AS_DOUBLE = Number(UNIT);

/** So close to 0 that its square vanishes beside it, and that a `Fixed` would not hold all its digits. */
export const isTiny = (x: Real): boolean => x.e < -(CARRIED_DIGITS + 2);

export const product = (a: Fixed, b: Fixed): Fixed => (a * b) >> PLACES;

export const quotient = (a: Fixed, b: Fixed): Fixed => (a << PLACES) / b;

export const root = (a: Fixed): Fixed => wholeSquareRoot(a << PLACES);

/** `a × x × 10^shift`. The caller bounds the size of the last two. */
export function scaledBy(a: Fixed, x: Real, shift: number = 0): Fixed {
  const { coefficient, exponent } = toScaled(x);
  const tens = exponent + shift;
  if (coefficient === 0n || tens < -2 * DECIMALS) return 0n;
  return tens < 0 ? (a * coefficient) / tenTo(-tens) : a * coefficient * tenTo(tens);
}

export const toFixed = (x: Real, shift: number = 0): Fixed => scaledBy(UNIT, x, shift);

export const fromFixed = (a: Fixed, shift: number = 0): Real =>
  fromScaled(product(a, tenTo(DECIMALS)), shift - DECIMALS);

export const toDouble = (a: Fixed): number => Number(a) / UNIT_AS_DOUBLE;

export const fromDouble = (x: number): Fixed => BigInt(Math.round(x * UNIT_AS_DOUBLE));
