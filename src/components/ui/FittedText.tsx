import { useState, type ReactElement } from 'react';
import { PixelRatio, type LayoutChangeEvent } from 'react-native';
import { Text, type TextProps } from './Text';
import { fittingSize } from './textFit';
import { typography } from './theme';

const LEADING = 1.2;

interface FittedTextProps extends TextProps {
  text: string;
  /** The room that it has. Where that is not known, the text must be stretched to its room, which it then measures. */
  width?: number;
  /** Multiplies the size of the variant. */
  scale?: number;
  /** The share of its size that it keeps at the least. Past that, it wraps. */
  minimumFontScale?: number;
}

/** Text that is never clipped: it shrinks to one line, and wraps where that would be too small to read. */
export function FittedText(props: FittedTextProps): ReactElement {
  const { text, width, scale = 1, variant = 'value', minimumFontScale = 0.6, maxFontSizeMultiplier, ...rest } = props;
  const [measured, setMeasured] = useState(Infinity);
  const usual = typography[variant].fontSize * scale;
  const largest = usual * Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? Infinity);
  const fontSize = fittingSize(text, width ?? measured, usual * minimumFontScale, largest);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => setMeasured(nativeEvent.layout.width || Infinity);
  return (
    <Text
      {...rest}
      variant={variant}
      allowFontScaling={false}
      onLayout={width === undefined ? measure : undefined}
      style={[
        { fontSize, lineHeight: Math.ceil(fontSize * LEADING) },
        width === undefined ? { minWidth: 0 } : { maxWidth: width },
        rest.style,
      ]}
    >
      {rest.children ?? text}
    </Text>
  );
}
