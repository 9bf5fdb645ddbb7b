import { fail } from '../errors';
import type { AngleMode } from '../settings';
import { PLACES, UNIT, fromFixed, isTiny, product, quotient, scaledBy, toFixed, type Fixed } from './fixed';
import { abs } from './integers';
import { DIGITS, ONE, over, snapped, times, type Real } from './real';
import { tenTo, toScaled } from './scaled';
import { HALF_TURN, atanFixed, otherLeg, piTo, sinFixed } from './series';

const LARGEST_RADIAN_EXPONENT = 500;
/** Up to this power of ten, π as a `Fixed` has places enough to take out the whole turns. */
const MODEST_EXPONENT = 6;
/** The digits of a computed value that rounding errors have not reached. */
const TRUSTED_DIGITS = 37;

const QUARTER_TURN = HALF_TURN / 2n;
const DEGREE = HALF_TURN / 180n;
const RADIANS_IN_A_DEGREE = fromFixed(DEGREE);

export const toRadians = (degrees: Real): Real => times(degrees, RADIANS_IN_A_DEGREE);

export const toDegrees = (radians: Real): Real => over(radians, RADIANS_IN_A_DEGREE);

/** An angle as whole quarter turns and a rest, in radians, of at most half of one. */
interface Reduced {
  readonly quarters: bigint;
  readonly rest: Fixed;
}

function split(angle: bigint, quarterTurn: bigint): Reduced {
  const quarters = (2n * angle + (angle < 0n ? -quarterTurn : quarterTurn)) / (2n * quarterTurn);
  return { quarters, rest: angle - quarters * quarterTurn };
}

function reduceDegrees(degrees: Real): Reduced {
  // Every power of ten from 1000 up is 280° past a whole number of turns, so they can stand for one another.
  const shift = Math.min(0, 3 - toScaled(degrees).exponent);
  const { quarters, rest } = split(toFixed(degrees, shift), 90n * UNIT);
  return { quarters, rest: product(rest, DEGREE) };
}

function reduceRadians(radians: Real): Reduced {
  if (radians.e > LARGEST_RADIAN_EXPONENT) fail('badArgumentValue', { code: 'angleTooLarge' });
  if (radians.e > MODEST_EXPONENT) {
    const extra = BigInt(4 * radians.e);
    const { quarters, rest } = split(scaledBy(UNIT << extra, radians), piTo(PLACES + extra) / 2n);
    return { quarters, rest: rest >> extra };
  }
  const angle = toFixed(radians);
  const { quarters, rest } = split(angle, QUARTER_TURN);
  // Where even the guard digits are those of a multiple of π/2, the angle was made from π, and means that multiple.
  const isMultiple = radians.precision() > DIGITS && abs(rest) * tenTo(TRUSTED_DIGITS) < abs(angle);
  return { quarters, rest: isMultiple ? 0n : rest };
}

type Side = 'opposite' | 'adjacent' | 'hypotenuse';

function sideOf(side: Side, quarters: bigint, sineOfRest: Fixed): Fixed {
  if (side === 'hypotenuse') return UNIT;
  const quadrant = Number(quarters & 3n) + (side === 'adjacent' ? 1 : 0);
  const length = quadrant % 2 === 0 ? sineOfRest : otherLeg(sineOfRest);
  return quadrant % 4 < 2 ? length : -length;
}

function sideOfTiny(side: Side, angle: Real, mode: AngleMode): Real {
  if (side !== 'opposite') return ONE;
  return mode === 'deg' ? angle.times(RADIANS_IN_A_DEGREE) : angle;
}

const ratio =
  (top: Side, bottom: Side) =>
  (angle: Real, mode: AngleMode): Real => {
    if (isTiny(angle)) return over(sideOfTiny(top, angle, mode), sideOfTiny(bottom, angle, mode));
    const { quarters, rest } = mode === 'deg' ? reduceDegrees(snapped(angle)) : reduceRadians(angle);
    const sineOfRest = sinFixed(rest);
    const divisor = sideOf(bottom, quarters, sineOfRest);
    return divisor === 0n ? fail('undefinedResult') : fromFixed(quotient(sideOf(top, quarters, sineOfRest), divisor));
  };

export const sin = ratio('opposite', 'hypotenuse');
export const cos = ratio('adjacent', 'hypotenuse');
export const tan = ratio('opposite', 'adjacent');
export const sec = ratio('hypotenuse', 'adjacent');
export const csc = ratio('hypotenuse', 'opposite');
export const cot = ratio('adjacent', 'opposite');

function direction(y: Fixed, x: Fixed): Fixed {
  if (y < 0n) return -direction(-y, x);
  if (y > abs(x)) return QUARTER_TURN - atanFixed(quotient(x, y));
  return atanFixed(quotient(y, x)) + (x < 0n ? HALF_TURN : 0n);
}

const inMode = (angle: Fixed, mode: AngleMode): Real => fromFixed(mode === 'deg' ? quotient(angle, DEGREE) : angle);

const tinyInMode = (angle: Real, mode: AngleMode): Real => over(angle, mode === 'deg' ? RADIANS_IN_A_DEGREE : ONE);

function legOf(x: Real): Fixed {
  const leg = snapped(x);
  return leg.abs().gt(ONE) ? fail('notReal', { code: 'needsUnitInterval' }) : toFixed(leg);
}

export function asin(x: Real, mode: AngleMode): Real {
  if (isTiny(x)) return tinyInMode(x, mode);
  const sine = legOf(x);
  return inMode(direction(sine, otherLeg(sine)), mode);
}

export function acos(x: Real, mode: AngleMode): Real {
  const cosine = legOf(x);
  return inMode(direction(otherLeg(cosine), cosine), mode);
}

export function atan2(y: Real, x: Real, mode: AngleMode): Real {
  if (x.isZero()) return y.isZero() ? fail('undefinedResult') : inMode(BigInt(y.s) * QUARTER_TURN, mode);
  if (y.isZero()) return inMode(x.isNegative() ? HALF_TURN : 0n, mode);
  if (x.isPositive() && y.e < x.e - DIGITS) return tinyInMode(y.dividedBy(x), mode);
  const shift = -Math.max(x.e, y.e);
  // The sign is put on last, since a y that is far smaller than x leaves nothing in a `Fixed`.
  return inMode(BigInt(y.s) * direction(toFixed(y.abs(), shift), toFixed(x, shift)), mode);
}

export const atan = (x: Real, mode: AngleMode): Real => atan2(x, ONE, mode);
