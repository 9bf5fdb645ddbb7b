import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitColumn, ColumnRow } from '../../../engine/units/column';
import { COLUMN_ROWS } from '../../../engine/units/dimensions';
import { FittedText, fonts, space, typography, useTheme, widthInEms } from '../../ui';
import { useControls } from '../controls';
import { KeyRing } from '../Ring';
import { SortableRows } from './SortableRows';

const TALLEST_ROW = 80;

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
  const longestLabel = Math.max(0, ...(column?.rows.map(({ label }) => widthInEms(label)) ?? []));
  const labelWidth = Math.ceil(Math.min(longestLabel * typography.tag.fontSize * scale, width * 0.36));
  const gap = space.xs * scale ** 2;
  const valueWidth = width - 1 - labelWidth - 3 * gap;
  const rowStyle = { height: Math.min(TALLEST_ROW, height / COLUMN_ROWS), gap, paddingHorizontal: gap };
  const small = { variant: 'caption', scale, maxFontSizeMultiplier: 1.3 } as const;

  const renderRow = (row?: ColumnRow): ReactElement => (
    <View style={[styles.row, rowStyle, row?.current && { backgroundColor: colors.highlight }]}>
      {row && (
        <>
          <FittedText
            {...small}
            text={row.value}
            align="right"
            width={valueWidth}
            minimumFontScale={0.7}
            style={[styles.value, row.current && styles.current]}
          />
          <FittedText
            {...small}
            text={row.label}
            color="dim"
            width={labelWidth}
            minimumFontScale={0.62}
            style={[styles.label, { width: labelWidth }]}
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
        column?.rows.map((row) => <View key={row.unit}>{renderRow(row)}</View>)
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { justifyContent: 'flex-end', borderLeftWidth: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  current: { fontFamily: fonts.bold },
  label: { fontFamily: fonts.medium },
});
