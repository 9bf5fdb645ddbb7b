import type { ReactElement } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import type { Span as Range } from '../../../engine/errors';
import type { Entry } from '../../../engine/state';
import { FittedText, fonts, useTheme } from '../../ui';

/** Of a longer line, only this many characters on either side of the fault or the cursor are drawn. */
const REACH = 70;

// Both cut at a space where there is one, since a part of a number reads as another number.
const lastWords = (text: string): string =>
  text.length > REACH ? `… ${text.slice(-REACH).replace(/^\S*\s/, '')}` : text;
const firstWords = (text: string): string =>
  text.length > REACH ? `${text.slice(0, REACH).replace(/\s\S*$/, '')} …` : text;

interface EntryTextProps {
  entry: Entry;
  fault: Range | undefined;
  mono: boolean;
  width: number;
  scale: number;
}

/** The line as it stands, with its caret, or with the faulty part marked. */
export function EntryText({ entry: { text, cursor }, fault, mono, width, scale }: EntryTextProps): ReactElement {
  const { colors } = useTheme();
  const { start, end } = fault ?? { start: cursor, end: cursor };
  const stop = Math.min(end, start + REACH);
  const before = lastWords(text.slice(0, start));
  const marked = text.slice(start, stop);
  const after = firstWords(text.slice(stop));
  return (
    <FittedText
      text={`${before}${marked}${after} `}
      variant="digit"
      align="right"
      width={width}
      scale={mono ? scale * 0.85 : scale}
      minimumFontScale={0.72}
      maxFontSizeMultiplier={1.3}
      style={{ fontFamily: mono ? fonts.mono : fonts.regular }}
    >
      {before}
      {marked ? (
        <Span testID="fault" style={{ backgroundColor: colors.mark, color: colors.onMark }}>
          {marked}
        </Span>
      ) : (
        <View style={styles.caretPlace}>
          <View style={[styles.caret, { backgroundColor: colors.mark, height: 22 * scale, bottom: -4 * scale }]} />
        </View>
      )}
      {after}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  caretPlace: { width: 3, height: 1 },
  caret: { position: 'absolute', right: 0, width: 2 },
});
