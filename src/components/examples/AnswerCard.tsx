import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { memo, useMemo, type ReactElement } from 'react';
import type { Example } from '../../content/examples/example';
import { withResults } from '../../content/replay';
import { EQ } from '../../engine/plot/equation';
import { sourceOf } from '../../engine/rpl/source';
import { findVariable } from '../../engine/rpl/variables';
import type { CalcState } from '../../engine/state';
import { exampleStrings } from '../../i18n/screens/examples';
import { useAppNavigation } from '../navigation/routes';
import { ExpressionGraph } from '../plot/ExpressionGraph';
import type { GraphSpec } from '../plot/request';
import { ResultProse } from '../typeset/ResultProse';
import { Button, Card, Divider, Prose, Text, useLocale } from '../ui';

function graphOf({ variables, plot, settings }: CalcState): GraphSpec | undefined {
  const equation = findVariable(variables, EQ);
  return (
    equation && {
      expression: sourceOf(equation.value),
      xRange: plot.xRange,
      yRange: plot.yRange,
      angle: settings.angle,
    }
  );
}

interface AnswerCardProps {
  example: Example;
  /** The calculator after the last key. */
  solved: CalcState;
}

export const AnswerCard = memo(function AnswerCard({ example, solved }: AnswerCardProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const strings = exampleStrings[locale];
  const graph = useMemo(() => graphOf(solved), [solved]);
  return (
    <>
      {graph && (
        <Card title={strings.graph}>
          <ExpressionGraph spec={graph} />
          <Button icon={ChartSpline} label={strings.openInPlot} onPress={() => navigation.navigate('Plot', graph)} />
        </Card>
      )}
      <Card title={strings.answer}>
        <ResultProse testID="example-answer" text={withResults(example.answer[locale], solved)} />
        <Divider />
        <Text role="heading" variant="label" color="dim">
          {strings.assumes}
        </Text>
        <Prose color="dim" text={example.assumes[locale]} />
      </Card>
    </>
  );
});
