import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Problem } from '../../engine/errors';
import { equationText, readEquation, readRange } from '../../engine/plot/fields';
import type { Range } from '../../engine/state';
import { plotStrings } from '../../i18n/screens/plot';
import { Button, space, useStrings } from '../ui';
import { endsOf, FieldError, PlotField, RangeFields, type Ends } from './PlotFields';
import type { PlotRequest } from './request';
import { useDraft } from './useDraft';
import type { PlotChange } from './usePlotRequest';

export const SAMPLE_EXPRESSION = 'x^3-50*x';

interface PlotFormProps {
  request: PlotRequest;
  /** Why the request could not be drawn. */
  problem?: Problem;
  onChange: (change: PlotChange) => void;
}

export function PlotForm({ request, problem, onChange }: PlotFormProps): ReactElement {
  const strings = useStrings(plotStrings);
  const { plot, settings, variables } = request.memory;
  const expression = useDraft(request.equation, (equation) => (equation ? equationText(equation) : ''));
  const xEnds = useDraft(plot.xRange, endsOf);
  const yEnds = useDraft(plot.yRange, endsOf);

  function draw(): void {
    const rangeIn = ([from, to]: Ends): Range => readRange(from, to, settings.angle);
    const equation = expression.read((text) => readEquation(text, variables));
    const xRange = xEnds.read(rangeIn);
    const yRange = yEnds.read((ends) => (ends.join('').trim() === '' ? null : rangeIn(ends)));
    if (equation.problem || xRange.problem || yRange.problem) return;
    Keyboard.dismiss();
    onChange({ equation: equation.result, ranges: { xRange: xRange.result, yRange: yRange.result } });
  }

  const expressionProblem = expression.problem ?? (expression.changed ? undefined : problem);
  return (
    <View style={styles.form}>
      <View style={styles.expression}>
        <PlotField
          mono
          label={strings.expression}
          placeholder={SAMPLE_EXPRESSION}
          value={expression.text}
          faulty={expressionProblem !== undefined}
          onChangeText={expression.edit}
          onSubmitEditing={draw}
        />
        <Button kind="primary" label={strings.draw} onPress={draw} />
      </View>
      <FieldError problem={expressionProblem} />
      <View style={styles.ranges}>
        <RangeFields axis="x" draft={xEnds} onSubmit={draw} />
        <RangeFields axis="y" draft={yEnds} placeholder={strings.automatic} onSubmit={draw} />
      </View>
      <FieldError problem={xEnds.problem ?? yEnds.problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  expression: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ranges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
