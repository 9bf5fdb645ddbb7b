import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { figures, typography, useTheme, type ColorName, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'ink', align, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText {...rest} style={[figures, typography[variant], { color: colors[color], textAlign: align }, style]} />
  );
}
