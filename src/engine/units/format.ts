import { formatReal } from '../numbers/format';
import type { NumberFormat } from '../settings';
import { tapeText } from '../tape/marks';
import { exactTapeParts } from '../tape/readout';
import type { Quantity } from '../value';

/** What a row of the stack shows: `7.4812 m`, `5′ 3 1/4″`, `30°`. */
export function formatQuantity(quantity: Quantity, format: NumberFormat): string {
  if (quantity.kind === 'real') return formatReal(quantity.magnitude, format);
  const { label } = quantity.unit;
  const parts = exactTapeParts(quantity);
  if (parts) return tapeText(parts);
  return `${formatReal(quantity.magnitude, format)}${label === '°' ? '' : ' '}${label}`;
}
