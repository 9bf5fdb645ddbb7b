import { rethrowAt, type Span } from '../../errors';
import { parseReal } from '../../numbers/real';
import { quantityOf } from '../../units/quantity';
import { parseUnit } from '../../units/unit';
import { realValue, type Quantity } from '../../value';

/** A number with no sign. */
export const NUMBER = String.raw`(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;

export function quantityLiteral(number: string, unit: string | undefined, span: Span): Quantity {
  try {
    const magnitude = parseReal(number);
    return unit === undefined ? realValue(magnitude) : quantityOf(magnitude, parseUnit(unit));
  } catch (error) {
    rethrowAt(span, error);
  }
}
