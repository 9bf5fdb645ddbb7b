import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Result } from '../../content/manual/chapter';
import { describeProblem } from '../../i18n/problems';
import { manualStrings } from '../../i18n/screens/manual';
import { ResultProse } from '../typeset/ResultProse';
import { radius, space, Text, useLocale, useTheme } from '../ui';

/** What a sum leaves, set at the right as on the stack. */
export function ResultView({ result }: { result: Result }): ReactElement {
  const { gives = [], tape, refused, offers = [] } = result;
  const locale = useLocale();
  const { colors } = useTheme();
  const onTape = (text: string): ReactElement => (
    <View key={text} style={[styles.tape, { backgroundColor: colors.tape }]}>
      <Text variant="heading" color="onTape">
        {text}
      </Text>
    </View>
  );
  return (
    <View style={styles.result}>
      {gives.map((level, index) => {
        const [label, value] = typeof level === 'string' ? [manualStrings[locale].gives, level] : level;
        return (
          <View key={index} style={styles.row}>
            {(index === 0 || typeof level !== 'string') && (
              <Text variant="caption" color="dim">
                {label}
              </Text>
            )}
            <View style={styles.fill}>
              <ResultProse align="right" text={['', value]} />
            </View>
          </View>
        );
      })}
      {tape !== undefined && (
        <View style={styles.row}>
          <Text variant="caption" color="dim" style={styles.fill}>
            {manualStrings[locale].tape}
          </Text>
          {onTape(tape)}
        </View>
      )}
      {refused && (
        <Text variant="item" color="mark" align="right">
          {describeProblem({ kind: refused }, locale)}
        </Text>
      )}
      {offers.length > 0 && <View style={styles.offers}>{offers.map(onTape)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs },
  tape: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radius.sm },
});
