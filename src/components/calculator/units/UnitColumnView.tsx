import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Settings } from '../../../engine/settings';
import type { ColumnRow, UnitColumn } from '../../../engine/units/column';
import { COLUMN_ROWS } from '../../../engine/units/dimensions';
import type { Quantity } from '../../../engine/value';
import type { Preferences } from '../../../store/slices/preferences';
import { FittedText, fonts, space, typography, useTheme, widthInEms, type ColorName } from '../../ui';
import { useControls } from '../controls';
import { KeyRing } from '../Ring';
import { SortableRows } from './SortableRows';
import { useColumn } from './useColumn';

const TALLEST_ROW = 80;
const LEAST_SHARE = 0.7;
/** The height of a value over its unit, at the usual size. */
const TWO_LINES = 31;

interface CellProps {
  text: string;
  font: keyof typeof fonts;
  color: ColorName;
  align?: 'left' | 'right';
  /** The value stands over its unit, which leaves no room for larger text. */
  stacked: boolean;
  width: number;
  scale: number;
}

const Cell = memo(function Cell({ font, stacked, align = 'right', ...text }: CellProps): ReactElement {
  return (
    <FittedText
      {...text}
      variant="caption"
      align={align}
      minimumFontScale={LEAST_SHARE}
      maxFontSizeMultiplier={stacked ? 1 : 1.1}
      style={{ fontFamily: fonts[font], width: text.width }}
    />
  );
});

interface Room {
  width: number;
  height: number;
  scale: number;
}

const Rows = memo(function Rows({ column, width, height, scale }: Room & { column: UnitColumn | null }): ReactElement {
  const { colors } = useTheme();
  const controls = useControls();
  const rows = column?.rows ?? [];
  const widest = (part: 'value' | 'label'): number =>
    Math.ceil(Math.max(0, ...rows.map((row) => widthInEms(row[part]))) * typography.caption.fontSize * scale);

  const rowHeight = Math.min(TALLEST_ROW, height / COLUMN_ROWS);
  const gap = space.xs * scale ** 2;
  const room = width - 1 - 2 * gap;
  const labelWidth = Math.min(widest('label'), room * 0.36);
  const valueWidth = room - gap - labelWidth;
  const unitsUnder = widest('label') * LEAST_SHARE > labelWidth || widest('value') * LEAST_SHARE > valueWidth;
  const underScale = Math.min(scale, rowHeight / TWO_LINES);
  const valueSize = unitsUnder ? { width: room, scale: underScale * 1.05 } : { width: valueWidth, scale };
  const labelSize = unitsUnder ? { width: room, scale: underScale * 0.85 } : { width: labelWidth, scale };

  const rowStyle = ({ current }: ColumnRow): StyleProp<ViewStyle> => [
    unitsUnder ? styles.under : styles.beside,
    { height: rowHeight, paddingHorizontal: gap, columnGap: gap, borderColor: colors.line },
    current && { backgroundColor: colors.highlight },
  ];
  const renderRow = (row: ColumnRow): ReactElement => (
    <>
      <Cell {...valueSize} stacked={unitsUnder} text={row.value} color="ink" font={row.current ? 'bold' : 'regular'} />
      <Cell
        {...labelSize}
        stacked={unitsUnder}
        text={row.label}
        color="dim"
        font="medium"
        align={unitsUnder ? 'right' : 'left'}
      />
      {!controls && <KeyRing id={`row:${row.unit}`} inside />}
    </>
  );

  return (
    <View style={[styles.column, { width, borderColor: colors.line }]}>
      {controls ? (
        <SortableRows column={column} renderRow={renderRow} rowStyle={rowStyle} />
      ) : (
        rows.map((row) => (
          <View key={row.unit} style={rowStyle(row)}>
            {renderRow(row)}
          </View>
        ))
      )}
    </View>
  );
});

interface UnitColumnViewProps extends Room {
  quantity: Quantity | null;
  settings: Settings;
  orders?: Preferences['unitOrders'];
  shown: boolean;
}

export function UnitColumnView({ quantity, settings, orders, shown, ...room }: UnitColumnViewProps): ReactElement {
  const controls = useControls();
  // A key's own result is drawn first, and the nine conversions follow.
  const measure = useDeferredValue(shown && quantity?.kind === 'unit' ? quantity : null);
  const column = useColumn(measure, settings, orders);
  // Folded away and not removed, since its gestures are slow to build.
  return (
    <View testID={controls && 'unit-column'} style={[styles.fold, { width: shown ? room.width : 0 }]}>
      {(shown || controls) && <Rows column={column} {...room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { overflow: 'hidden' },
  column: { flex: 1, justifyContent: 'flex-end', borderLeftWidth: 1 },
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  under: { justifyContent: 'center', borderBottomWidth: 1 },
});
