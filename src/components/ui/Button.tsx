import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, useTheme, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

const LOOKS: Record<ButtonKind, { fill?: ColorName; ink: ColorName }> = {
  primary: { fill: 'tape', ink: 'onTape' },
  secondary: { fill: 'track', ink: 'ink' },
  danger: { fill: 'mark', ink: 'onMark' },
  plain: { ink: 'ink' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: LucideIcon;
}

export function Button({ label, kind = 'secondary', icon, style, ...rest }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[kind];
  return (
    <Touchable {...rest} style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon icon={icon} color={ink} size={size.smallIcon} />}
      <Text variant="button" color={ink} align="center" maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
