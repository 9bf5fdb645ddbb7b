import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseExpr } from '../../engine/rpl/parseAlgebraic';
import { Prose, space, typography } from '../ui';
import { Typeset } from './Typeset';

/** An algebraic, or a list of them, as the engine writes it. */
const FORMULAS = /^(?:\{ )?'/;
/** A word, or a quoted algebraic with the punctuation after it. */
const PIECE = /'([^']+)'(\S*)|\S+/g;

interface ResultProseProps {
  /** Text and the calculator's results by turns. */
  text: readonly string[];
  align?: 'left' | 'right';
  testID?: string;
}

/** A sentence with results in it. Where one is an algebraic, it is typeset, and the words flow round it. */
export const ResultProse = memo(function ResultProse({ text, align, testID }: ResultProseProps): ReactElement {
  const hasFormula = text.some((part, index) => index % 2 === 1 && FORMULAS.test(part));
  if (!hasFormula) return <Prose testID={testID} text={text} align={align} />;
  return (
    <View accessible testID={testID} style={[styles.flow, align === 'right' && styles.right]}>
      {[...text.join('').matchAll(PIECE)].map(([word, source, punctuation], index) =>
        source === undefined ? (
          <Prose key={index} text={word} />
        ) : (
          <View key={index} style={styles.formula}>
            <Typeset strong expr={parseExpr(source)} size={typography.body.fontSize} align={align} />
            <Prose text={punctuation} />
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  right: { justifyContent: 'flex-end' },
  formula: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xxs },
});
