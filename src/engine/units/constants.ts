import rows from '../../content/constants.json';
import { realOf } from '../numbers/real';
import type { Translated } from '../settings';
import type { Quantity } from '../value';
import { quantityOf } from './quantity';
import { parseUnit } from './unit';

interface Constant {
  readonly name: string;
  readonly aliases: readonly string[];
  readonly symbol: string;
  readonly title: Translated;
  readonly quantity: Quantity;
}

/** Measured values are CODATA 2022. Those that follow from exact ones carry guard digits. */
export const CONSTANTS: readonly Constant[] = rows.map(({ value, unit, ...names }) => ({
  ...names,
  quantity: quantityOf(realOf(value), parseUnit(unit)),
}));

export function findConstant(name: string): Constant | undefined {
  // Keyboards give the micro sign for a Greek mu.
  const greek = name.replace('\u00b5', '\u03bc');
  return CONSTANTS.find((constant) => constant.name === greek || constant.aliases.includes(greek));
}
