import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  /** The spoken name, where the label would not do. */
  name?: string;
  /** Drawn over the segment. */
  overlay?: ReactNode;
}

interface SegmentedProps<Value> {
  /** The spoken name of the whole choice. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange?: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>): ReactElement {
  const { label, options, value, onChange, style } = props;
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.name ?? option.label}
            onPress={onChange && (() => onChange(option.value))}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colors.operatorKey }]}>
              <Text variant="button" color={chosen ? 'onOperator' : 'dim'} align="center" maxFontSizeMultiplier={1.2}>
                {option.label}
              </Text>
              {option.overlay}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: space.xxs },
  track: { position: 'absolute', left: 0, right: 0, top: space.xs, bottom: space.xs, borderRadius: radius.md },
  target: { flex: 1, minHeight: size.touch, paddingVertical: space.xs + space.xxs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.md - space.xxs },
});
