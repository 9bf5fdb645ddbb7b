import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIAGRAMS } from '../../content/diagrams';
import type { Example } from '../../content/examples/example';
import { exampleStrings } from '../../i18n/screens/examples';
import { DiagramView } from '../diagram/DiagramView';
import { Card, Prose, space, useLocale } from '../ui';

export const ProblemCard = memo(function ProblemCard({ example }: { example: Example }): ReactElement {
  const locale = useLocale();
  const diagram = DIAGRAMS.get(example.diagram ?? '');
  return (
    <>
      {example.lesson && (
        <Card title={exampleStrings[locale].lesson}>
          {example.lesson[locale].map((paragraph) => (
            <Prose key={paragraph} text={paragraph} />
          ))}
        </Card>
      )}
      <Card style={styles.problem}>
        <Prose text={example.problem[locale]} style={styles.words} />
        {diagram && (
          <View style={styles.diagram}>
            <DiagramView diagram={diagram} />
          </View>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  diagram: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
