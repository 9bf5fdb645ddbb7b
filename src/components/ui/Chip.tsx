import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** Given, it makes the chip a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
}

export function Chip({ label, selected, ...rest }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const look = selected
    ? { backgroundColor: colors.operatorKey, borderColor: colors.operatorKey }
    : { backgroundColor: colors.panel, borderColor: colors.line };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={styles.target}
    >
      <View style={[styles.chip, look]}>
        <Text variant="button" color={selected ? 'onOperator' : 'ink'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xxs,
  },
  chip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderWidth: 1, borderRadius: radius.md },
});
