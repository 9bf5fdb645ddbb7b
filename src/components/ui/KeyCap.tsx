import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { KeySurface, type KeySurfaceProps } from './KeySurface';
import { fonts, radius, size, useTheme, type ColorName, type TextVariant } from './theme';

interface Look {
  fill?: ColorName;
  edge?: ColorName;
  ink: ColorName;
  variant: TextVariant;
}

const LOOKS = {
  digit: { fill: 'digitKey', ink: 'ink', variant: 'digit' },
  function: { fill: 'functionKey', ink: 'ink', variant: 'value' },
  word: { fill: 'functionKey', ink: 'ink', variant: 'tag' },
  operator: { fill: 'operatorKey', ink: 'onOperator', variant: 'digit' },
  unit: { fill: 'highlight', ink: 'ink', variant: 'heading' },
  enter: { fill: 'tape', ink: 'onTape', variant: 'button' },
  outline: { edge: 'line', ink: 'ink', variant: 'item' },
  bare: { ink: 'ink', variant: 'tag' },
} as const satisfies Record<string, Look>;

export type KeyTone = keyof typeof LOOKS;

export interface KeyCapProps extends KeySurfaceProps {
  label: string;
  /** The spoken name, where the label would not do. */
  name?: string;
  tone: KeyTone;
  /** Drawn in the label's place. */
  icon?: LucideIcon;
  /** The room for the label, where it is known before layout. */
  width?: number;
  scale?: number;
  /** For a variable, so that x is not taken for a times sign. */
  italic?: boolean;
}

export function KeyCap(props: KeyCapProps): ReactElement {
  const { label, name = label, tone, icon, width, scale = 1, italic, style, children, ...surface } = props;
  const { colors } = useTheme();
  const { fill, edge, ink, variant }: Look = LOOKS[tone];
  return (
    <KeySurface
      testID={`key-${label}`}
      aria-label={name}
      {...surface}
      style={[
        styles.key,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {icon ? (
        <Icon icon={icon} color={ink} size={size.icon * scale} />
      ) : (
        <FittedText
          text={label}
          variant={variant}
          color={ink}
          align="center"
          width={width}
          scale={scale}
          minimumFontScale={0.66}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, italic && styles.italic]}
        />
      )}
      {children}
    </KeySurface>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  label: { alignSelf: 'stretch', maxWidth: '100%' },
  italic: { fontFamily: fonts.italic },
});
