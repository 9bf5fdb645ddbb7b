import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, which shows when it is pressed or disabled. Without `onPress` it is only drawn. */
export function Touchable({ style, disabled, role = 'button', ...rest }: TouchableProps): ReactElement {
  if (!rest.onPress) return <View style={style}>{rest.children}</View>;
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
