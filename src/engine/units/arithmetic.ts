import { fail } from '../errors';
import { nthRoot, raise, sqrt } from '../numbers/powers';
import { checked, compareReals, minus, negated, ONE, over, plus, times, type Real } from '../numbers/real';
import { realValue, type Quantity } from '../value';
import { converted, inBaseUnits } from './conversion';
import { NO_DIMS, sameDims, type Dims } from './dims';
import { finishProduct, finishQuotient, refuseReading } from './products';
import { quantityOf, unitOfQuantity, withMagnitude } from './quantity';
import { unitPower, type RaisePower } from './resultUnit/powerUnit';
import { isUnscaled } from './scale';
import { sum } from './sums';
import type { Unit } from './unit';

export const dimsOf = (quantity: Quantity): Dims => unitOfQuantity(quantity).dims;

/** In SI base units, with angles in radians and readings in kelvins. */
export const siMagnitude = (quantity: Quantity): Real =>
  quantity.kind === 'real' ? quantity.magnitude : inBaseUnits(quantity.magnitude, quantity.unit);

export const magnitudeIn = (quantity: Quantity, unit: Unit): Real =>
  checked(converted(quantity.magnitude, unitOfQuantity(quantity), unit));

/** The result is a decimal, even where the quantity showed as feet and inches. */
export const convert = (quantity: Quantity, unit: Unit): Quantity => quantityOf(magnitudeIn(quantity, unit), unit);

export const add = (x: Quantity, y: Quantity): Quantity =>
  x.kind === 'real' && y.kind === 'real' ? realValue(plus(x.magnitude, y.magnitude)) : sum(x, y, plus);

export const subtract = (x: Quantity, y: Quantity): Quantity =>
  x.kind === 'real' && y.kind === 'real' ? realValue(minus(x.magnitude, y.magnitude)) : sum(x, y, minus);

/** A plain multiple of a quantity stays exactly as it was written. */
function multiple(quantity: Quantity, magnitude: Real): Quantity {
  if (quantity.kind === 'real') return realValue(magnitude);
  refuseReading(quantity.unit);
  return withMagnitude(quantity, magnitude);
}

export function multiply(x: Quantity, y: Quantity): Quantity {
  if (x.kind === 'real') return multiple(y, times(x.magnitude, y.magnitude));
  if (y.kind === 'real') return multiple(x, times(x.magnitude, y.magnitude));
  return finishProduct(x.unit, y.unit)(x.magnitude.times(y.magnitude));
}

export function divide(x: Quantity, y: Quantity): Quantity {
  if (y.kind === 'real') return multiple(x, over(x.magnitude, y.magnitude));
  return finishQuotient(unitOfQuantity(x), y.unit)(over(x.magnitude, y.magnitude));
}

export const negate = (x: Quantity): Quantity => withMagnitude(x, negated(x.magnitude));

export const absolute = (x: Quantity): Quantity => withMagnitude(x, x.magnitude.abs());

/** -1, 0 or 1, by the 32 digits. */
export function compare(x: Quantity, y: Quantity): number {
  const first = unitOfQuantity(x);
  const second = unitOfQuantity(y);
  if (first === second) return compareReals(x.magnitude, y.magnitude);
  // Rounding to 32 digits depends on the unit, so the same one is used whichever value comes first.
  const common = first.source < second.source ? first : second;
  return compareReals(converted(x.magnitude, first, common), converted(y.magnitude, second, common));
}

function raised(x: Quantity, raiseNumber: (magnitude: Real) => Real, raisePower: RaisePower): Quantity {
  if (x.kind === 'real') return realValue(raiseNumber(x.magnitude));
  refuseReading(x.unit);
  const units = unitPower(x.unit, raisePower);
  return convert(quantityOf(raiseNumber(magnitudeIn(x, units.base)), units.raised), units.shown);
}

/** The exponent need match a fraction only in its 32 digits, so 0.33…3 takes the cube root of a volume. */
const raisingBy =
  (exponent: Real): RaisePower =>
  (unitsPower) => {
    const nearest = exponent.times(unitsPower).round();
    return compareReals(nearest.dividedBy(unitsPower), exponent) === 0 ? nearest.toNumber() : undefined;
  };

/** The number that a quantity stands for, if it is one: a real, a ratio such as mm/m, or radians. */
export function plainNumber(quantity: Quantity): Real | undefined {
  if (quantity.kind === 'real') return quantity.magnitude;
  const { dims, angle, scale } = quantity.unit;
  return sameDims(dims, NO_DIMS) && (angle === 0 || isUnscaled(scale)) ? siMagnitude(quantity) : undefined;
}

const plainExponent = (exponent: Quantity): Real =>
  plainNumber(exponent) ?? fail('badArgumentType', { code: 'exponentHasUnit' });

export function power(x: Quantity, y: Quantity): Quantity {
  const exponent = plainExponent(y);
  // A reciprocal is named as a quotient is: 1/mS is in Ω.
  if (x.kind === 'unit' && exponent.equals(-1)) return divide(realValue(ONE), x);
  return raised(x, (magnitude) => raise(magnitude, exponent), raisingBy(exponent));
}

/** The real n-th root, so an odd root of a negative number is negative. */
export function root(x: Quantity, n: Quantity): Quantity {
  const degree = plainExponent(n);
  if (degree.isZero()) fail('undefinedResult');
  return raised(x, (magnitude) => nthRoot(magnitude, degree), raisingBy(ONE.dividedBy(degree)));
}

const halfOf: RaisePower = (unitsPower) => (unitsPower % 2 === 0 ? unitsPower / 2 : undefined);

export const squareRoot = (x: Quantity): Quantity => raised(x, sqrt, halfOf);
