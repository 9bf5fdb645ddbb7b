import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { radius, size, useTheme, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The spoken name. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ icon, label, color, fill, style, ...rest }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
