import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { narrateLine } from '../../store/sessions';
import type { HelpLine } from '../../store/slices/feed';
import { Prose, space, Text } from '../ui';

interface HelpLineRowProps {
  line: HelpLine;
  number: number;
}

export const HelpLineRow = memo(function HelpLineRow({ line, number }: HelpLineRowProps): ReactElement {
  const { sentence, results, notes, failed } = narrateLine(line, useAppSelector(selectSettings));
  return (
    <View accessible testID="help-line" style={styles.row}>
      <Text variant="tag" color="dim" align="center" style={styles.number}>
        {number}
      </Text>
      <View style={styles.words}>
        <Prose color={failed ? 'mark' : 'ink'} text={sentence} />
        {results.map(({ label, text }, place) => (
          <View key={place} style={styles.result}>
            <Text color="dim">{label}</Text>
            <Text variant="heading" align="right" style={styles.figure}>
              {text}
            </Text>
          </View>
        ))}
        {notes.map((note, place) => (
          <Text key={place} variant="caption" color="dim">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingLeft: space.sm },
  number: { minWidth: space.xl, paddingTop: space.xs },
  words: { flex: 1, gap: space.xs },
  result: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
