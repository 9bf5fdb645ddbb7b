import { fail } from '../errors';
import { plus, type Real } from '../numbers/real';
import { realValue, type Quantity } from '../value';
import { NO_UNIT, type Unit } from './unit';

export const unitOfQuantity = (quantity: Quantity): Unit => (quantity.kind === 'unit' ? quantity.unit : NO_UNIT);

/** The one way to make a quantity, since a reading below absolute zero is refused here. */
export function quantityOf(magnitude: Real, unit: Unit, tape: boolean = false): Quantity {
  if (unit === NO_UNIT) return realValue(magnitude);
  if (unit.offset && plus(magnitude, unit.offset).isNegative()) fail('badArgumentValue', { code: 'belowAbsoluteZero' });
  return tape ? { kind: 'unit', magnitude, unit, tape } : { kind: 'unit', magnitude, unit };
}

/** Another number in the same unit, shown the same way, with no label. */
export const withMagnitude = (quantity: Quantity, magnitude: Real): Quantity =>
  quantity.kind === 'unit' ? quantityOf(magnitude, quantity.unit, quantity.tape) : realValue(magnitude);
