import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import type { UnitColumn, ColumnRow } from '../../../engine/units/column';
import { keyName } from '../../../i18n/keys';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { useLocale, useStrings } from '../../ui';
import { useUnitActions } from './useUnitActions';

const FIRST_PLACES = [...'123456789'];

interface Rows {
  column: UnitColumn | null;
  /** With no row, it draws a blank of the same height. */
  renderRow: (row?: ColumnRow) => ReactNode;
}

const RowsContext = createContext<(Rows & { places: readonly string[] }) | null>(null);

function Place({ place }: { place: string }): ReactNode {
  const rows = useContext(RowsContext);
  const locale = useLocale();
  const strings = useStrings(calculatorStrings);
  const { convert, move } = useUnitActions();
  if (!rows?.column) return rows?.renderRow();
  const { column, places, renderRow } = rows;
  const index = places.indexOf(place);
  const row = column.rows[index];
  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={`${row.value} ${keyName(`row:${row.unit}`, locale)}`}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'up', label: strings.moveUp },
        { name: 'down', label: strings.moveDown },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate'
          ? convert(row)
          : move(column, index, Math.max(0, index + (actionName === 'up' ? -1 : 1)))
      }
      onTap={() => convert(row)}
    >
      {renderRow(row)}
    </Sortable.Touchable>
  );
}

const renderPlace = ({ item }: { item: string }): ReactElement => <Place place={item} />;

/**
 * The nine rows of a dimension: a tap converts, and a hold lifts a row to drag it. The grid sorts nine places that
 * stay for good, and the rows are poured into them, so that a new value or dimension redraws only text.
 */
export function SortableRows(props: Rows & Pick<SortableGridProps<string>, 'rowGap' | 'scrollableRef'>): ReactElement {
  const { rowGap, scrollableRef, ...rows } = props;
  const [places, setPlaces] = useState(FIRST_PLACES);
  const { move } = useUnitActions();
  return (
    <RowsContext value={{ ...rows, places }}>
      <Sortable.Grid
        data={places}
        renderItem={renderPlace}
        rowGap={rowGap}
        scrollableRef={scrollableRef}
        dragActivationDelay={300}
        activeItemScale={1.03}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (!rows.column || fromIndex === toIndex) return;
          setPlaces(data);
          move(rows.column, fromIndex, toIndex);
        }}
      />
    </RowsContext>
  );
}
