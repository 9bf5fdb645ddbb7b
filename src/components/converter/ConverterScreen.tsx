import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { shownQuantity } from '../../engine/keys/preview';
import { unitColumn, type UnitColumn, type ColumnRow } from '../../engine/units/column';
import { commonStrings } from '../../i18n/screens/common';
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

/** The most characters that a value has room for beside its unit's name, with text of the usual size. */
const LONGEST_BESIDE_NAME = 18;

function Row({ row, children }: { row: ColumnRow; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const words = describeKey(`unit:${row.unit}`, useLocale());
  const text = `${row.value}${row.label === '°' ? '' : ' '}${row.label}`;
  const beside = text.length * useWindowDimensions().fontScale <= LONGEST_BESIDE_NAME;
  return (
    <View
      testID="converter-row"
      style={[styles.row, { backgroundColor: row.current ? colors.highlight : colors.panel, borderColor: colors.line }]}
    >
      <View style={[styles.fill, beside && styles.beside]}>
        <Text variant="caption" color="dim" maxFontSizeMultiplier={1.3} style={beside && styles.words}>
          {words}
        </Text>
        <FittedText
          text={text}
          variant={row.current ? 'title' : 'value'}
          align="right"
          scale={1.2}
          minimumFontScale={0.7}
          style={[styles.value, beside && styles.fill]}
        />
      </View>
      {children}
    </View>
  );
}

const draggableRow = (row: ColumnRow): ReactNode => (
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
  const common = useStrings(commonStrings);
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
      label={showsArrows ? common.done : strings.reorder}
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
  fill: { flex: 1 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { maxWidth: '45%' },
  value: { marginHorizontal: space.xs },
  hint: { padding: space.md },
});
