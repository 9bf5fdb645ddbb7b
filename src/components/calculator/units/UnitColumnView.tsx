import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColumnRow, UnitColumn } from '../../../engine/units/column';
import { COLUMN_ROWS } from '../../../engine/units/dimensions';
import { FittedText, fonts, space, typography, useTheme, widthInEms } from '../../ui';
import { useControls } from '../controls';
import { KeyRing } from '../Ring';
import { SortableRows } from './SortableRows';

const TALLEST_ROW = 80;
const LEAST_SHARE = 0.7;
/** The height of a value over its unit, at the usual size. */
const TWO_LINES = 31;

interface UnitColumnViewProps {
  column: UnitColumn | null;
  width: number;
  height: number;
  scale: number;
}

export const UnitColumnView = memo(function UnitColumnView(props: UnitColumnViewProps): ReactElement {
  const { column, width, height, scale } = props;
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
  const small = { variant: 'caption', scale, minimumFontScale: LEAST_SHARE, maxFontSizeMultiplier: 1.3 } as const;
  const under = { ...small, align: 'right', width: room, maxFontSizeMultiplier: 1 } as const;
  const underScale = Math.min(scale, rowHeight / TWO_LINES);

  const renderRow = (row?: ColumnRow): ReactElement => (
    <View
      style={[
        { height: rowHeight, paddingHorizontal: gap, borderColor: colors.line },
        unitsUnder ? styles.under : styles.beside,
        row?.current && { backgroundColor: colors.highlight },
      ]}
    >
      {row && (
        <>
          <FittedText
            {...(unitsUnder ? { ...under, scale: underScale * 1.05 } : { ...small, width: valueWidth })}
            text={row.value}
            style={row.current && styles.current}
          />
          <FittedText
            {...(unitsUnder ? { ...under, scale: underScale * 0.85 } : { ...small, width: labelWidth })}
            text={row.label}
            color="dim"
            style={[styles.label, !unitsUnder && { width: labelWidth, marginLeft: gap }]}
          />
          <KeyRing id={`row:${row.unit}`} inside />
        </>
      )}
    </View>
  );

  return (
    <View testID={controls && 'unit-column'} style={[styles.column, { width, borderColor: colors.line }]}>
      {controls ? (
        <SortableRows column={column} renderRow={renderRow} />
      ) : (
        rows.map((row) => <View key={row.unit}>{renderRow(row)}</View>)
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { justifyContent: 'flex-end', borderLeftWidth: 1, overflow: 'hidden' },
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  under: { justifyContent: 'center', borderBottomWidth: 1 },
  current: { fontFamily: fonts.bold },
  label: { fontFamily: fonts.medium },
});
