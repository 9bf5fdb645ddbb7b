import type { UnitColumn, ColumnRow } from '../../../engine/units/column';
import { reorderUnits, submit } from '../../../store/actions';
import { useAppDispatch } from '../../../store/hooks';

interface UnitActions {
  convert(row: ColumnRow): void;
  move(column: UnitColumn, from: number, to: number): void;
}

export function useUnitActions(): UnitActions {
  const dispatch = useAppDispatch();
  return {
    convert: ({ unit }) => dispatch(submit({ key: `row:${unit}` })),
    move({ dimensionKey, rows }, from, to) {
      const units = rows.map(({ unit }) => unit);
      dispatch(reorderUnits({ dimensionKey, units: units.toSpliced(from, 1).toSpliced(to, 0, units[from]) }));
    },
  };
}
