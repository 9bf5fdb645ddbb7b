import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import type { ColumnRow, UnitColumn } from '../../../engine/units/column';
import { COLUMN_ROWS } from '../../../engine/units/dimensions';
import { parseUnit } from '../../../engine/units/unit';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { spokenUnit } from '../../../i18n/spoken';
import { useLocale, useStrings } from '../../ui';
import { useUnitActions } from './useUnitActions';

const FIRST_PLACES = Array.from({ length: COLUMN_ROWS }, (_, place) => String(place));

/** iOS reports a double tap by `onAccessibilityTap`, and would list this action under its English name. */
const ACTIVATE = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

interface Rows {
  column: UnitColumn | null;
  renderRow: (row: ColumnRow) => ReactNode;
  rowStyle?: (row: ColumnRow) => StyleProp<ViewStyle>;
}

const RowsContext = createContext<(Rows & { places: readonly string[] }) | null>(null);

function Row({ place, tapRef }: { place: string; tapRef: Ref<() => void> }): ReactNode {
  const rows = useContext(RowsContext);
  const locale = useLocale();
  const strings = useStrings(calculatorStrings);
  const { convert, move } = useUnitActions();
  const column = rows?.column;
  const index = rows?.places.indexOf(place) ?? 0;
  const row = column?.rows[index];
  useImperativeHandle(tapRef, () => () => row?.value && convert(row));
  if (!column || !row) return null;

  const isBlank = row.value === '';
  return (
    <View
      accessible={!isBlank}
      aria-hidden={isBlank}
      aria-disabled={isBlank}
      role="button"
      aria-label={`${row.value} ${spokenUnit(parseUnit(row.unit), locale, row.value !== '1')}`}
      accessibilityActions={[
        ...ACTIVATE,
        { name: 'up', label: strings.moveUp },
        { name: 'down', label: strings.moveDown },
      ]}
      onAccessibilityTap={() => convert(row)}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'activate') convert(row);
        else move(column, index, actionName === 'up' ? Math.max(0, index - 1) : index + 1);
      }}
      style={rows.rowStyle?.(row)}
    >
      {rows.renderRow(row)}
    </View>
  );
}

function Place({ place }: { place: string }): ReactElement {
  const tap = useRef<() => void>(null);
  return (
    <Sortable.Touchable onTap={useCallback(() => tap.current?.(), [])}>
      <Row place={place} tapRef={tap} />
    </Sortable.Touchable>
  );
}

const renderPlace = ({ item }: { item: string }): ReactElement => <Place place={item} />;

/**
 * The nine rows of a dimension: a tap converts, and a hold lifts a row to drag it. The grid sorts nine places that
 * stay for good, and the rows are poured into them, so that a new value or dimension rebuilds no gesture.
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
          setPlaces(data);
          if (rows.column && fromIndex !== toIndex) move(rows.column, fromIndex, toIndex);
        }}
      />
    </RowsContext>
  );
}
