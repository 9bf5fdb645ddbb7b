import type { Rational } from '../rational';
import * as F from './float';
import { DOWN, UP, type Float } from './float';

/** Every operation rounds outward, so the true result is certainly inside. */
export interface Interval {
  readonly low: Float;
  readonly high: Float;
}

export const point = (x: Float): Interval => ({ low: x, high: x });

export const whole = (n: number | bigint): Interval => point(F.of(BigInt(n)));

export const ZERO = whole(0);
export const ONE = whole(1);
export const WHOLE_LINE: Interval = { low: F.MINUS_INFINITY, high: F.INFINITY };

export const isZero = (x: Interval): boolean => x.low.sign === 0 && x.high.sign === 0;

/** 0 where the interval holds 0. */
export const signOf = (x: Interval): number => (x.low.sign === x.high.sign ? x.low.sign : 0);

/** 0 where the two overlap. */
export const compare = (a: Interval, b: Interval): number =>
  Number(F.compare(a.low, b.high) > 0) - Number(F.compare(a.high, b.low) < 0);

/** No magnitude inside reaches 2 to this power. */
export const sizeOf = (x: Interval): number => Math.max(x.low.size, x.high.size);

/** In about how many leading bits the ends agree. */
export function agreedBits(x: Interval): number {
  const width = F.add(x.high, F.negate(x.low), 8, UP);
  return width.sign === 0 ? Infinity : Math.max(0, sizeOf(x) - width.size || 0);
}

export const hull = (a: Interval, b: Interval): Interval => ({ low: F.min(a.low, b.low), high: F.max(a.high, b.high) });

/** Of two intervals that are known to overlap. */
export const overlap = (a: Interval, b: Interval): Interval => ({
  low: F.max(a.low, b.low),
  high: F.min(a.high, b.high),
});

export const negate = (x: Interval): Interval => ({ low: F.negate(x.high), high: F.negate(x.low) });

export const add = (a: Interval, b: Interval, bits: number): Interval => ({
  low: F.add(a.low, b.low, bits, DOWN),
  high: F.add(a.high, b.high, bits, UP),
});

export const subtract = (a: Interval, b: Interval, bits: number): Interval => add(a, negate(b), bits);

export function multiply(a: Interval, b: Interval, bits: number): Interval {
  if (a === ONE || b === ZERO) return b;
  if (b === ONE || a === ZERO) return a;
  if (a.low.sign >= 0) {
    return {
      low: F.multiply(b.low.sign < 0 ? a.high : a.low, b.low, bits, DOWN),
      high: F.multiply(b.high.sign < 0 ? a.low : a.high, b.high, bits, UP),
    };
  }
  if (a.high.sign <= 0) return negate(multiply(negate(a), b, bits));
  if (b.low.sign * b.high.sign >= 0) return multiply(b, a, bits);
  return hull(multiply(point(a.low), b, bits), multiply(point(a.high), b, bits));
}

/** The reciprocals of all but 0. */
export function invert(x: Interval, bits: number): Interval {
  if (x.low.sign >= 0) return { low: F.invert(x.high, bits, DOWN), high: F.invert(x.low, bits, UP) };
  return x.high.sign <= 0 ? negate(invert(negate(x), bits)) : WHOLE_LINE;
}

export const divide = (a: Interval, b: Interval, bits: number): Interval => multiply(a, invert(b, bits), bits);

export const fromRational = ({ numerator, denominator }: Rational, bits: number): Interval =>
  denominator === 1n ? whole(numerator) : divide(whole(numerator), whole(denominator), bits);

/** Near a half, with no pattern that the root of an equation would share. */
const ODD_SHARE = F.of(2_093_745_311n, -32);

/** A point well inside a finite interval. Where that spans orders of magnitude, it halves their number. */
export function innerPoint(x: Interval): Float {
  const sign = signOf(x);
  if (sign !== 0 && Math.abs(x.high.size - x.low.size) > 4) {
    return F.of(BigInt(sign) * ODD_SHARE.mantissa, ODD_SHARE.exponent + Math.ceil((x.low.size + x.high.size) / 2));
  }
  const bits = agreedBits(x) + 32;
  const width = F.add(x.high, F.negate(x.low), 32, DOWN);
  return F.add(x.low, F.multiply(width, ODD_SHARE, 32, DOWN), bits, DOWN);
}
