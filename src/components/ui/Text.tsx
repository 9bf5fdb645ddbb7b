import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { figures, typography, useTheme, type ColorName, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'ink', align, style, ...rest }: TextProps): ReactElement {
  const { inks } = useTheme();
  return <NativeText {...rest} style={[styles.figures, styles[variant], inks[color], align && styles[align], style]} />;
}

const styles = StyleSheet.create({
  figures,
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
