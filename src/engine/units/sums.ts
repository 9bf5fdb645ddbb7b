import { fail } from '../errors';
import { minus, plus, type Real } from '../numbers/real';
import { FOOT, INCH } from '../tape/marks';
import type { Quantity } from '../value';
import { converted, isDifference, requireSameDims } from './conversion';
import { quantityOf, unitOfQuantity } from './quantity';
import { isUnscaled } from './scale';
import { compoundUnit, NO_UNIT, parseUnit, type Unit } from './unit';

type Operation = typeof plus | typeof minus;

/** Δ°C for °C. Any other unit is its own difference. */
export const differenceUnit = (unit: Unit): Unit => (unit.offset ? compoundUnit(unit.factors) : unit);

const readingUnit = (difference: Unit): Unit => parseUnit(difference.source.slice(1));

function sumWithReading(x: Real, first: Unit, y: Real, second: Unit, operation: Operation): Quantity {
  requireSameDims(first, second);
  const result = (secondAs: Unit, unit: Unit): Quantity =>
    quantityOf(operation(x, converted(y, second, secondAs)), unit);
  if (!second.offset) return result(differenceUnit(first), first);
  if (operation === minus) return result(first, differenceUnit(first));
  if (first.offset) fail('incompatibleUnits', { code: 'readingPlusReading', unit: second.label });
  const scale = isDifference(first) ? readingUnit(first) : first;
  return result(scale, scale);
}

/** Beside 30°, a plain 15 could be degrees or radians. Only zero, or a number beside radians, is in no doubt. */
function sumWithPlainAngle(x: Quantity, y: Quantity, operation: Operation): Quantity {
  const [plain, angle] = x.kind === 'real' ? [x, unitOfQuantity(y)] : [y, x.unit];
  requireSameDims(angle, NO_UNIT);
  const result = operation(x.magnitude, y.magnitude);
  if (plain.magnitude.isZero()) return quantityOf(result, angle);
  if (!isUnscaled(angle.scale)) fail('incompatibleUnits', { code: 'angleAndPlainNumber' });
  // ωt + 0.5 is an angle, but 1 + (ωRC)² is a plain number.
  return quantityOf(result, angle.angle === 1 ? angle : NO_UNIT);
}

/** 8 ft less 3 1/2″ is 7′ 8 1/2″: whoever gave one length as on a tape wants the answer so. */
const showsAsTape = (x: Quantity, y: Quantity): boolean | undefined =>
  x.kind === 'unit' && y.kind === 'unit' && (x.tape || (y.tape && (x.unit === FOOT || x.unit === INCH)));

/** A sum or difference, in the unit of `x`. */
export function sum(x: Quantity, y: Quantity, operation: Operation): Quantity {
  const first = unitOfQuantity(x);
  const second = unitOfQuantity(y);
  if (first.offset || second.offset) return sumWithReading(x.magnitude, first, y.magnitude, second, operation);
  if (x.kind !== y.kind && first.angle !== second.angle) return sumWithPlainAngle(x, y, operation);
  return quantityOf(operation(x.magnitude, converted(y.magnitude, second, first)), first, showsAsTape(x, y));
}
