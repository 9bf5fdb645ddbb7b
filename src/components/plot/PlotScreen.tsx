import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { readEquation } from '../../engine/plot/fields';
import type { Plot } from '../../engine/plot/plot';
import { moved } from '../../engine/plot/range';
import { ANGLE_MODES } from '../../engine/settings';
import { commonStrings } from '../../i18n/screens/common';
import { plotStrings } from '../../i18n/screens/plot';
import { settingsStrings } from '../../i18n/screens/settings';
import type { ScreenProps } from '../navigation/routes';
import { Button, Card, EmptyState, Screen, Segmented, size, space, Text, useStrings } from '../ui';
import { Graph } from './Graph';
import { Legend } from './Legend';
import type { Move } from './Movable';
import { PlotForm, SAMPLE_EXPRESSION } from './PlotForm';
import { usePlotRequest } from './usePlotRequest';
import { useSampling } from './useSampling';
import { ViewButtons } from './ViewButtons';

const SIDE_FORM_WIDTH = 300;

/** Why the graph is blank, if it is. */
function blankReason({ curves, yRange: [low, high] }: Plot, fitted: boolean): 'noPoints' | 'outOfView' | undefined {
  const strokes = curves.flatMap((curve) => curve.strokes);
  if (strokes.some((stroke) => stroke.some(({ y }) => y >= low) && stroke.some(({ y }) => y <= high))) return undefined;
  return fitted ? 'noPoints' : 'outOfView';
}

export function PlotScreen({ route }: ScreenProps<'Plot'>): ReactElement {
  const strings = useStrings(plotStrings);
  const settingsWords = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const window = useWindowDimensions();
  const sideBySide = window.width > Math.max(window.height, 2 * SIDE_FORM_WIDTH);
  const [request, change] = usePlotRequest(route.params);
  const { plot: setup, settings } = request.memory;
  const { plot: sampled, problem, slow, cancel } = useSampling(request);
  // Until new ranges have been sampled, the old curves are drawn in them.
  const plot = sampled && { ...sampled, xRange: setup.xRange, yRange: setup.yRange ?? sampled.yRange };
  const blank = sampled && blankReason(sampled, !setup.yRange);

  function move({ right = 0, up = 0, zoom = 1 }: Move): void {
    if (plot) change({ ranges: { xRange: moved(plot.xRange, right, zoom), yRange: moved(plot.yRange, up, zoom) } });
  }

  const angleSwitch = (
    <Segmented
      label={settingsWords.angle}
      options={ANGLE_MODES.map((mode) => ({
        value: mode,
        label: mode.toUpperCase(),
        name: settingsWords.angleModes[mode],
      }))}
      value={settings.angle}
      onChange={(angle) => change({ angle })}
      style={styles.angleSwitch}
    />
  );

  return (
    <Screen wide title={strings.title} actions={angleSwitch}>
      <View style={[styles.page, sideBySide && styles.row]}>
        <View style={sideBySide && styles.sideForm}>
          <PlotForm request={request} problem={problem} onChange={change} />
        </View>
        <View style={[styles.page, sideBySide && styles.fill]}>
          <Card style={styles.card}>
            {slow && (
              <View style={styles.progress}>
                <Text role="status" color="dim">
                  {strings.drawing}
                </Text>
                <Button label={common.cancel} onPress={cancel} />
              </View>
            )}
            {plot && <Legend curves={plot.curves} settings={settings} />}
            {plot && <Graph plot={plot} onMove={move} />}
            {blank && (
              <Text role="status" variant="caption" color="dim" align="center">
                {strings[blank]}
              </Text>
            )}
            {(!request.equation || problem) && (
              <EmptyState
                icon={ChartSpline}
                title={strings.emptyTitle}
                message={strings.emptyMessage}
                action={
                  problem
                    ? undefined
                    : { label: strings.trySample, onPress: () => change({ equation: readEquation(SAMPLE_EXPRESSION) }) }
                }
              />
            )}
          </Card>
          {plot && <ViewButtons onMove={move} onFit={() => change({ ranges: { yRange: null } })} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  angleSwitch: { width: 3 * size.touch },
  page: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  sideForm: { width: '33%', minWidth: SIDE_FORM_WIDTH },
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: space.xs, padding: space.md },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
