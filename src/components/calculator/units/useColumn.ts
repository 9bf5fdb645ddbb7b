import { useMemo } from 'react';
import { ONE } from '../../../engine/numbers/real';
import type { Settings } from '../../../engine/settings';
import { FOOT } from '../../../engine/tape/marks';
import { unitColumn, type UnitColumn } from '../../../engine/units/column';
import { quantityOf } from '../../../engine/units/quantity';
import type { UnitValue } from '../../../engine/value';
import type { Preferences } from '../../../store/slices/preferences';

/** More would not be legible in the narrow column, which rounds to these. The Converter shows them all. */
const COLUMN_DIGITS = 12;

const A_LENGTH = quantityOf(ONE, FOOT);

const withoutValues = (column: UnitColumn): UnitColumn => ({
  ...column,
  rows: column.rows.map((row) => ({ ...row, value: '', current: false })),
});

/** With nothing to convert, the lengths stand without values, so a key that brings a unit has no rows to build. */
export function useColumn(
  measure: UnitValue | null,
  settings: Settings,
  orders?: Preferences['unitOrders'],
): UnitColumn | null {
  return useMemo(() => {
    const [digits, places] = [settings.digits, settings.places].map((count) => Math.min(count, COLUMN_DIGITS));
    const column = unitColumn(measure ?? A_LENGTH, { ...settings, digits, places }, orders);
    return measure ? column : column && withoutValues(column);
  }, [measure, settings, orders]);
}
