import { abs } from '../../numbers/integers';
import { piTo } from '../../numbers/series';
import { integerRoot } from '../integers';
import type { Rational } from '../rational';
import * as F from './float';
import { DOWN, UP, type Direction, type Float } from './float';
import * as I from './interval';
import type { Interval } from './interval';

/** The series below work with this many extra binary places, and their rounding errors stay far below `SLACK`. */
const GUARD_PLACES = 40;
const SLACK = 1n << 30n;
const HALVINGS = 8n;
const LARGEST_EXPONENT_SIZE = 48;
const LARGEST_ANGLE_SIZE = 4096;
const HIGHEST_EXACT_INDEX = 4n;
const HIGHEST_MULTIPLIED_POWER = 2n ** 20n;

/** A fixed-point constant, worked out again only when more places are asked for than ever before. */
function remembered(compute: (places: bigint) => bigint): (places: number) => bigint {
  let known = { places: 0, value: 0n };
  return (places) => {
    if (places + GUARD_PLACES > known.places) {
      const more = 2 * places + GUARD_PLACES;
      known = { places: more, value: compute(BigInt(more)) };
    }
    return known.value >> BigInt(known.places - places);
  };
}

/** z ± z³/3 + z⁵/5 ± …, which is atanh or atan. */
function oddSeries(z: bigint, sign: 1n | -1n, places: bigint): bigint {
  if (z < 0n) return -oddSeries(-z, sign, places);
  const square = (z * z) >> places;
  let total = 0n;
  for (let power = z, order = 1n, side = 1n; power > 0n; order += 2n, side *= sign) {
    total += power / (side * order);
    power = (power * square) >> places;
  }
  return total;
}

const fixedPi = remembered(piTo);
const fixedLn2 = remembered((places) => 2n * oddSeries((1n << places) / 3n, 1n, places));

const around = (fixed: bigint, exponent: number, bits: number): Interval => ({
  low: F.rounded(fixed - SLACK, exponent, bits, DOWN),
  high: F.rounded(fixed + SLACK, exponent, bits, UP),
});

export const pi = (bits: number): Interval => around(fixedPi(bits + GUARD_PLACES), -bits - GUARD_PLACES, bits);

function expAt(x: Float, bits: number): Interval {
  if (x.sign === 0) return I.ONE;
  if (x.size > LARGEST_EXPONENT_SIZE) {
    const bound = F.of(1n, x.sign * 2 ** LARGEST_EXPONENT_SIZE);
    return x.sign > 0 ? { low: bound, high: F.INFINITY } : { low: F.ZERO, high: bound };
  }
  const places = bits + GUARD_PLACES + Math.max(0, x.size);
  const shift = BigInt(places);
  const fixed = F.toFixedPoint(x, places);
  const doublings = fixed / fixedLn2(places);
  const small = (fixed % fixedLn2(places)) >> HALVINGS;
  let total = 1n << shift;
  for (let term = small, order = 2n; term !== 0n; term = ((term * small) >> shift) / order++) total += term;
  for (let left = HALVINGS; left > 0n; left--) total = (total * total) >> shift;
  return around(total >> BigInt(Math.max(0, x.size)), Number(doublings) - bits - GUARD_PLACES, bits);
}

function lnAt(x: Float, bits: number): Interval {
  if (x.sign <= 0) return I.point(F.MINUS_INFINITY);
  if (F.isInfinite(x)) return I.point(x);
  if (F.compare(x, F.ONE) === 0) return I.ZERO;
  const places = bits + GUARD_PLACES;
  const shift = BigInt(places);
  const unit = 1n << shift;
  const fraction = F.toFixedPoint(x, places - x.size);
  const doublings = (BigInt(x.size) * fixedLn2(places + 64)) >> 64n;
  return around(doublings + 2n * oddSeries(((fraction - unit) << shift) / (fraction + unit), 1n, shift), -places, bits);
}

/** Where x² is below the last bit, the sine and the arctangent fall short of x by less than that bit. */
const justShortOf = (x: Float, bits: number): Interval =>
  I.multiply(I.point(x), { low: F.of((1n << BigInt(bits)) - 1n, -bits), high: F.ONE }, bits);

function atanAt(x: Float, bits: number): Interval {
  if (x.size < -bits) return justShortOf(x, bits);
  if (x.sign < 0) return I.negate(atanAt(F.negate(x), bits));
  const places = bits + GUARD_PLACES + Math.max(0, -x.size);
  const eighthTurn = fixedPi(places - 2);
  if (x.size > places) return around(2n * eighthTurn, -places, bits);
  const shift = BigInt(places);
  const unit = 1n << shift;
  let slope = F.toFixedPoint(x, places);
  let turned = 0n;
  for (; 5n * slope > 2n * unit; turned += eighthTurn) slope = ((slope - unit) << shift) / (slope + unit);
  return around(turned + oddSeries(slope, -1n, shift), -places, bits);
}

/** The sine of an angle plus some quarter turns, and how many whole quarter turns that makes. */
function sineAt(x: Float, advance: bigint, bits: number): { value: Interval; quarters: bigint } {
  if (x.size < -bits) {
    const value = advance === 0n ? justShortOf(x, bits) : x.sign === 0 ? I.ONE : justShortOf(F.ONE, bits);
    return { value, quarters: advance - BigInt(x.sign < 0) };
  }
  const places = bits + GUARD_PLACES + Math.abs(x.size);
  const shift = BigInt(places);
  const quarterTurn = fixedPi(places - 1);
  const angle = F.toFixedPoint(x, places) + advance * quarterTurn;
  const quarters = angle / quarterTurn - BigInt(angle < 0n);
  const rest = abs(angle - (quarters + (quarters & 1n)) * quarterTurn);
  const square = (rest * rest) >> shift;
  let total = 0n;
  for (let term = rest, order = 2n; term !== 0n; order += 2n) {
    total += term;
    term = -((term * square) >> shift) / (order * (order + 1n));
  }
  const lost = Math.max(0, x.size);
  return { value: around((quarters & 2n ? -total : total) >> BigInt(lost), lost - places, bits), quarters };
}

const FULL_SWING: Interval = { low: F.negate(F.ONE), high: F.ONE };

function wave(x: Interval, advance: bigint, bits: number): Interval {
  if (I.sizeOf(x) > LARGEST_ANGLE_SIZE || I.sizeOf(x) - I.agreedBits(x) > 3) return FULL_SWING;
  const from = sineAt(x.low, advance, bits);
  const to = x.high === x.low ? from : sineAt(x.high, advance, bits);
  let range = I.hull(from.value, to.value);
  for (let quarters = from.quarters + 1n; quarters <= to.quarters; quarters++) {
    if (quarters & 1n) range = I.hull(range, I.whole(quarters & 2n ? -1 : 1));
  }
  return I.overlap(range, FULL_SWING);
}

const rising =
  (at: (x: Float, bits: number) => Interval) =>
  (x: Interval, bits: number): Interval =>
    x.low === x.high ? at(x.low, bits) : { low: at(x.low, bits).low, high: at(x.high, bits).high };

export const exp = rising(expAt);
/** Of the positive part. */
export const ln = rising(lnAt);
export const atan = rising(atanAt);
export const sin = (x: Interval, bits: number): Interval => wave(x, 0n, bits);
export const cos = (x: Interval, bits: number): Interval => wave(x, 1n, bits);

function rootAt(x: Float, index: number, bits: number, direction: Direction): Float {
  if (index === 1 || x.sign === 0 || F.isInfinite(x)) return x;
  const exponent = Math.floor(Math.min(x.exponent / index, x.size / index - bits));
  const radicand = F.toFixedPoint(x, -exponent * index);
  const root = integerRoot(radicand, index);
  return F.of(direction === UP && root ** BigInt(index) < radicand ? root + 1n : root, exponent);
}

function powerAt(x: Float, { numerator, denominator }: Rational, bits: number, direction: Direction): Float {
  const base = rootAt(x, Number(denominator), bits, direction);
  let result = base;
  for (const bit of abs(numerator).toString(2).slice(1)) {
    result = F.multiply(result, result, bits, direction);
    if (bit === '1') result = F.multiply(result, base, bits, direction);
  }
  return result;
}

/** Of an interval with no negative part. */
export function power(x: Interval, exponent: Rational, bits: number): Interval {
  if (exponent.numerator === 0n) return I.ONE;
  if (exponent.denominator > HIGHEST_EXACT_INDEX || abs(exponent.numerator) > HIGHEST_MULTIPLIED_POWER) {
    return exp(I.multiply(I.fromRational(exponent, bits), ln(x, bits), bits), bits);
  }
  const raised = { low: powerAt(x.low, exponent, bits, DOWN), high: powerAt(x.high, exponent, bits, UP) };
  return exponent.numerator < 0n ? I.invert(raised, bits) : raised;
}
