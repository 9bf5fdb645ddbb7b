import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { exampleStrings } from '../../i18n/screens/examples';
import { Ring } from '../calculator/Ring';
import { radius, size, space, Touchable, useLocale, useTheme } from '../ui';
import { chipName, KeyChip } from './KeyChip';
import type { Playback } from './usePlayback';

interface StepChipsProps {
  playback: Playback;
  /** On a phone the chips keep to one row, which follows the current step. */
  oneRow: boolean;
}

export function StepChips({ playback: { frames, step, goTo }, oneRow }: StepChipsProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const row = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);

  useEffect(() => {
    const lead = frames[step].text === undefined ? 2 * size.touch : space.sm;
    row.current?.scrollTo({ x: Math.max(0, (offsets.current[step] ?? 0) - lead) });
  }, [frames, step]);

  const chips = frames.map((frame, index) => (
    <Touchable
      key={index}
      aria-label={exampleStrings[locale].chip(index + 1, chipName(frame, locale))}
      onPress={() => goTo(index)}
      onLayout={({ nativeEvent }) => (offsets.current[index] = nativeEvent.layout.x)}
    >
      <KeyChip tap={frame} />
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.line }]} />
      {index === step && <Ring />}
    </Touchable>
  ));

  if (!oneRow) return <View style={[styles.chips, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView
      ref={row}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs, padding: space.xs },
  wrapped: { flexWrap: 'wrap' },
  // A white digit key would have no edge on a white card.
  edge: { borderWidth: 1, borderRadius: radius.md },
});
