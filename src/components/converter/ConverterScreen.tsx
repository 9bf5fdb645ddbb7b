import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { shownQuantity } from '../../engine/keys/preview';
import { unitColumn, type UnitColumn, type ColumnRow } from '../../engine/units/column';
import { converterStrings } from '../../i18n/screens/converter';
import { useAppSelector } from '../../store/hooks';
import { selectCalculator, selectUnitOrders } from '../../store/selectors';
import { describeKey } from '../calculator/keys/describeKey';
import { SortableRows } from '../calculator/units/SortableRows';
import { useUnitActions } from '../calculator/units/useUnitActions';
import type { ScreenProps } from '../navigation/routes';
import {
  Button,
  EmptyState,
  FittedText,
  Icon,
  IconButton,
  radius,
  Screen,
  size,
  space,
  Text,
  useLocale,
  useStrings,
  useTheme,
} from '../ui';

function Row({ row, children }: { row: ColumnRow; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const words = describeKey(`unit:${row.unit}`, useLocale());
  return (
    <View
      testID="converter-row"
      style={[styles.row, { backgroundColor: row.current ? colors.highlight : colors.panel, borderColor: colors.line }]}
    >
      <Text variant="caption" color="dim" style={styles.words}>
        {words}
      </Text>
      <FittedText
        text={`${row.value}${row.label === '°' ? '' : ' '}${row.label}`}
        variant={row.current ? 'title' : 'value'}
        align="right"
        scale={1.2}
        minimumFontScale={0.7}
        style={styles.value}
      />
      {children}
    </View>
  );
}

const draggableRow = (row?: ColumnRow): ReactNode =>
  row && (
    <Row row={row}>
      <Icon icon={GripVertical} color="dim" size={size.smallIcon} />
    </Row>
  );

/** The way to reorder without dragging. */
function RowsWithArrows({ column }: { column: UnitColumn }): ReactNode {
  const strings = useStrings(converterStrings);
  const { move } = useUnitActions();
  return column.rows.map((row, index, { length }) => (
    <Row key={row.unit} row={row}>
      <IconButton
        icon={ArrowUp}
        label={strings.moveUp(row.label)}
        disabled={index === 0}
        onPress={() => move(column, index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={strings.moveDown(row.label)}
        disabled={index === length - 1}
        onPress={() => move(column, index, index + 1)}
      />
    </Row>
  ));
}

export function ConverterScreen({ navigation }: ScreenProps<'Converter'>): ReactElement {
  const strings = useStrings(converterStrings);
  const state = useAppSelector(selectCalculator);
  const orders = useAppSelector(selectUnitOrders);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [showsArrows, setShowsArrows] = useState(false);
  const quantity = shownQuantity(state);
  const column = quantity && unitColumn(quantity, state.settings, orders);

  if (!column) {
    const action = { label: strings.emptyAction, onPress: () => navigation.popToTop() };
    return (
      <Screen title={strings.title}>
        <EmptyState icon={ArrowRightLeft} title={strings.emptyTitle} message={strings.emptyMessage} action={action} />
      </Screen>
    );
  }

  const toggle = (
    <Button
      kind={showsArrows ? 'primary' : 'secondary'}
      label={showsArrows ? strings.done : strings.reorder}
      onPress={() => setShowsArrows(!showsArrows)}
    />
  );
  return (
    <Screen title={strings.title} scroll={false} actions={toggle}>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.rows}>
        {showsArrows ? (
          <RowsWithArrows column={column} />
        ) : (
          <SortableRows column={column} renderRow={draggableRow} rowGap={space.xs} scrollableRef={scroller} />
        )}
        <Text variant="caption" color="dim" align="center" style={styles.hint}>
          {showsArrows ? strings.orderHint : strings.hint}
        </Text>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs, paddingHorizontal: space.md },
  row: {
    minHeight: size.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { maxWidth: '35%' },
  value: { flex: 1, marginHorizontal: space.xs },
  hint: { padding: space.md },
});
