import { bitLength } from '../integers';

/** `mantissa × 2^exponent`, of any precision. Its range is so wide that e^(10^9) is an ordinary number. */
export interface Float {
  readonly mantissa: bigint;
  readonly exponent: number;
  readonly sign: number;
  /** The magnitude is below 2^size, and at least half of that. */
  readonly size: number;
}

export const DOWN = -1;
export const UP = 1;
export type Direction = typeof DOWN | typeof UP;

const LARGEST_SIZE = 2 ** 50;

export const ZERO: Float = { mantissa: 0n, exponent: 0, sign: 0, size: -Infinity };

export function of(mantissa: bigint, exponent: number = 0): Float {
  if (mantissa === 0n) return ZERO;
  return { mantissa, exponent, sign: mantissa < 0n ? -1 : 1, size: exponent + bitLength(mantissa) };
}

export const ONE = of(1n);
export const INFINITY = of(1n, Infinity);
export const MINUS_INFINITY = of(-1n, Infinity);

export const isInfinite = (x: Float): boolean => x.size === Infinity;

const infinity = (sign: number): Float => (sign > 0 ? INFINITY : MINUS_INFINITY);

export const negate = (x: Float): Float =>
  x.sign === 0 ? x : { mantissa: -x.mantissa, exponent: x.exponent, sign: -x.sign, size: x.size };

export function rounded(mantissa: bigint, exponent: number, bits: number, direction: Direction): Float {
  const x = of(mantissa, exponent);
  if (x.sign === 0) return x;
  if (x.size > LARGEST_SIZE) return x.sign === direction ? infinity(x.sign) : of(BigInt(x.sign), LARGEST_SIZE - 1);
  if (x.size < -LARGEST_SIZE) return x.sign === direction ? of(BigInt(x.sign), -LARGEST_SIZE) : ZERO;
  const surplus = x.size - exponent - bits;
  if (surplus <= 0) return x;
  return of(direction === UP ? -(-mantissa >> BigInt(surplus)) : mantissa >> BigInt(surplus), exponent + surplus);
}

/** `x × 2^places`, rounded down. */
export const toFixedPoint = (x: Float, places: number): bigint =>
  x.mantissa << BigInt(Math.max(x.exponent + places, x.sign === 0 ? 0 : x.exponent - x.size));

export function compare(a: Float, b: Float): number {
  if (a.sign !== b.sign) return Math.sign(a.sign - b.sign);
  if (a.size !== b.size) return a.size > b.size ? a.sign : -a.sign;
  if (a.sign === 0 || isInfinite(a)) return 0;
  const places = -Math.min(a.exponent, b.exponent);
  const gap = toFixedPoint(a, places) - toFixedPoint(b, places);
  return Number(gap > 0n) - Number(gap < 0n);
}

export const min = (a: Float, b: Float): Float => (compare(a, b) <= 0 ? a : b);

export const max = (a: Float, b: Float): Float => (compare(a, b) >= 0 ? a : b);

export function add(a: Float, b: Float, bits: number, direction: Direction): Float {
  if (a.size < b.size) return add(b, a, bits, direction);
  if (b.sign === 0 || isInfinite(a)) return a;
  // Every addend that is too small to reach the last bit rounds alike.
  const negligible = Math.min(a.exponent, a.size - bits) - 2;
  const addend = b.size < negligible ? of(BigInt(b.sign), negligible) : b;
  const places = -Math.min(a.exponent, addend.exponent);
  return rounded(toFixedPoint(a, places) + toFixedPoint(addend, places), -places, bits, direction);
}

/** An infinite end of an interval is never reached, so 0 times it is 0. */
export function multiply(a: Float, b: Float, bits: number, direction: Direction): Float {
  if (a.sign === 0 || b.sign === 0) return ZERO;
  if (isInfinite(a) || isInfinite(b)) return infinity(a.sign * b.sign);
  return rounded(a.mantissa * b.mantissa, a.exponent + b.exponent, bits, direction);
}

/** Of a number that is not negative. */
export function invert(x: Float, bits: number, direction: Direction): Float {
  if (x.sign === 0) return INFINITY;
  if (isInfinite(x)) return ZERO;
  const shift = bits + x.size - x.exponent;
  const dividend = (1n << BigInt(shift)) + (direction === UP ? x.mantissa - 1n : 0n);
  return of(dividend / x.mantissa, -shift - x.exponent);
}

export const toNumber = (x: Float): number => x.sign && Number(toFixedPoint(x, 60 - x.size)) * 2 ** (x.size - 60);
