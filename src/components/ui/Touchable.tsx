import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, which shows when it is pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
