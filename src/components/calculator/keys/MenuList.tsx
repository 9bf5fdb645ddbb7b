import { useContext, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { menuChoices } from '../../../engine/keys/menus';
import type { Mode } from '../../../engine/settings';
import { menuName } from '../../../i18n/keys';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, radius, size, space, Text, Touchable, useLocale, useStrings, useTheme } from '../../ui';
import { useControls } from '../controls';
import { KeyRing, RingedKeyContext } from '../Ring';

const COLUMNS = 4;
const ROWS_ABOVE_RING = 3;

const inRows = (ids: readonly string[]): string[][] =>
  Array.from({ length: Math.ceil(ids.length / COLUMNS) }, (_, row) => ids.slice(row * COLUMNS, (row + 1) * COLUMNS));

interface MenuListProps {
  mode: Mode;
  current: string;
  width: number;
  scale: number;
}

export function MenuList({ mode, current, width, scale }: MenuListProps): ReactElement {
  const { colors } = useTheme();
  const controls = useControls();
  const ringedKey = useContext(RingedKeyContext);
  const locale = useLocale();
  const strings = useStrings(calculatorStrings);
  const { commands, units } = menuChoices(mode);
  const rows = [...inRows(commands), strings.unitMenus, ...inRows(units)];
  const cellWidth = (width - 2 * space.sm + space.xs) / COLUMNS - space.xs;
  // A picture cannot scroll, so it starts at a row from which the ringed menu is in sight.
  const ringedRow = rows.findIndex((row) => Array.isArray(row) && row.some((id) => `menu:${id}` === ringedKey));

  function cell(id: string): ReactElement {
    const chosen = id === current;
    const text = {
      color: chosen ? 'onOperator' : 'ink',
      align: 'center',
      width: cellWidth - space.xs,
      maxFontSizeMultiplier: 1.1,
    } as const;
    const hasCode = commands.includes(id);
    return (
      <Touchable
        key={id}
        onPress={controls && (() => controls.press(`menu:${id}`))}
        style={[
          styles.cell,
          {
            width: cellWidth,
            minHeight: size.touch * scale,
            backgroundColor: chosen ? colors.operatorKey : colors.background,
          },
        ]}
      >
        {hasCode && <FittedText {...text} text={id} variant="tag" scale={scale} />}
        <FittedText
          {...text}
          text={menuName(id, locale)}
          variant="caption"
          scale={scale * (hasCode ? 0.85 : 0.95)}
          minimumFontScale={0.8}
        />
        <KeyRing id={`menu:${id}`} />
      </Touchable>
    );
  }

  return (
    <ScrollView
      testID={controls && 'menu-list'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {rows.slice(Math.max(0, ringedRow - ROWS_ABOVE_RING)).map((row) =>
        Array.isArray(row) ? (
          <View key={row[0]} style={styles.row}>
            {row.map(cell)}
          </View>
        ) : (
          <Text key={row} role="heading" variant="label" color="dim" style={styles.heading}>
            {row}
          </Text>
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, padding: space.sm },
  row: { flexDirection: 'row', gap: space.xs },
  heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
  cell: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
