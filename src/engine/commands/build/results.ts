import { fail } from '../../errors';
import { LIMITS } from '../../limits';
import { over, Real, times } from '../../numbers/real';
import { ANGLE_UNITS } from '../../units/angle';
import { magnitudeIn } from '../../units/arithmetic';
import { quantityOf, withMagnitude } from '../../units/quantity';
import type { Quantity, UnitValue } from '../../value';

/** Two short of a real's, so that a spacing typed back in as 3.33…3 ft still goes into 10 ft three times. */
const COUNTED_DIGITS = 30;

export const degrees = (angle: Real): Quantity => quantityOf(angle, ANGLE_UNITS.deg);

/** A multiple of an argument, in its unit. */
export const scaled = (argument: Quantity, factor: Real): Quantity =>
  withMagnitude(argument, times(argument.magnitude, factor));

/** A quotient that is safe to round up or down at an exact boundary. */
export const countable = (total: Real, each: Real): Real => over(total, each).toSignificantDigits(COUNTED_DIGITS);

/** How many of `each` it takes to make up `total` or more. */
export const neededFor = (total: UnitValue, each: UnitValue): Real =>
  countable(total.magnitude, magnitudeIn(each, total.unit)).ceil();

/** Items 1 to `count`, in the unit of `like`. Each is worked out afresh, so that rounding never accumulates. */
export function series(count: Real, like: UnitValue, item: (position: Real) => Real): Quantity[] {
  if (count.greaterThan(LIMITS.marks)) fail('badArgumentValue', { code: 'pastLimit', limit: 'marks' });
  return Array.from({ length: count.toNumber() }, (_, index) => withMagnitude(like, item(new Real(index + 1))));
}

/** The far end of each of `count` equal parts. */
export const equalMarks = (total: UnitValue, count: Real): Quantity[] =>
  series(count, total, (position) => over(times(total.magnitude, position), count));
