import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { editorStrings } from '../../i18n/screens/programs';
import { Chip, space, useStrings } from '../ui';

/** What a phone's keyboard lacks or hides, as the text before the cursor and the text after it. */
const SYMBOLS: readonly (readonly [before: string, after: string])[] = [
  ['« ', ' »'],
  ['→', ''],
  ["'", "'"],
  ['{ ', ' }'],
  ['(', ')'],
  ['"', '"'],
  ...[...'+-*/^√_π°≤≥≠Σ∫@'].map((symbol) => [symbol, ''] as const),
];

export function SymbolBar({ onInsert }: { onInsert: (before: string, after: string) => void }): ReactElement {
  const strings = useStrings(editorStrings);
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={strings.symbols}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      {SYMBOLS.map(([before, after]) => {
        const label = `${before.trim()} ${after.trim()}`.trim();
        return (
          <Chip key={label} label={label} aria-label={strings.insert(label)} onPress={() => onInsert(before, after)} />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
});
