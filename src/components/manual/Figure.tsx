import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DIAGRAMS } from '../../content/diagrams';
import { tapsOf, type Keystrokes, type PictureBlock } from '../../content/manual/chapter';
import { CalculatorPicture, DisplayPicture } from '../calculator/CalculatorPicture';
import { SMALL_PHONE } from '../calculator/layout';
import { DiagramView } from '../diagram/DiagramView';
import { ExpressionGraph } from '../plot/ExpressionGraph';
import { Card, Prose, space, useLocale } from '../ui';

/** At this width the whole calculator and its caption fit between the reader's bars on the smallest phone. */
const CALCULATOR_WIDTH = 264;

function StatePicture({ block }: { block: Extract<PictureBlock, Keystrokes> }): ReactElement {
  const locale = useLocale();
  const room = useWindowDimensions().width - 2 * space.lg;
  const taps = useMemo(() => tapsOf(block, locale), [block, locale]);
  const picture = { state: taps[taps.length - 1].state, ringedKey: block.ring };
  return (
    <View style={styles.centered}>
      {block.type === 'calculator' ? (
        <CalculatorPicture {...picture} width={CALCULATOR_WIDTH} />
      ) : (
        <DisplayPicture {...picture} width={Math.min(room, SMALL_PHONE.width)} />
      )}
    </View>
  );
}

function Picture({ block }: { block: PictureBlock }): ReactElement {
  if (block.type === 'plot') {
    return (
      <Card>
        <ExpressionGraph spec={block} />
      </Card>
    );
  }
  if (block.type !== 'diagram') return <StatePicture block={block} />;
  const diagram = DIAGRAMS.get(block.id);
  return <Card>{diagram && <DiagramView diagram={diagram} />}</Card>;
}

export function Figure({ block }: { block: PictureBlock }): ReactElement {
  return (
    <View style={styles.figure}>
      <Picture block={block} />
      <Prose variant="caption" color="dim" align="center" text={block.caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.sm, paddingVertical: space.xs },
  centered: { alignItems: 'center' },
});
