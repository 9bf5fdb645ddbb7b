import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Plot } from '../../engine/plot/plot';
import { equationText } from '../../engine/plot/fields';
import { doubleSource } from '../../engine/plot/ticks';
import type { Range } from '../../engine/state';
import { plotStrings } from '../../i18n/screens/plot';
import { typography, useStrings } from '../ui';
import { Axes } from './Axes';
import { Curves } from './Curves';
import { frameOf, type Extent } from './frame';
import { Movable, type Move } from './Movable';

export const LEAST_GRAPH_HEIGHT = 240;
const LARGEST_FONT_SCALE = 1.3;

interface GraphProps {
  plot: Plot;
  /** Given, the graph can be dragged and pinched. */
  onMove?: (move: Move) => void;
}

const yNameOf = ({ unit, variable }: Plot): string => (variable === 'y' ? 'f(y)' : 'y') + (unit && ` (${unit})`);

function Drawing({ plot, onMove, whole }: GraphProps & { whole: Extent }): ReactElement {
  const em = typography.caption.fontSize * Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const frame = frameOf(plot, whole, em);
  const curves = <Curves plot={plot} frame={frame} />;
  return (
    <>
      <Axes whole={whole} frame={frame} em={em} xName={plot.variable} yName={yNameOf(plot)} />
      <View style={[styles.area, frame.area]}>
        {onMove ? (
          <Movable extent={frame.area} onMove={onMove}>
            {curves}
          </Movable>
        ) : (
          curves
        )}
      </View>
    </>
  );
}

/** Sampled curves on labelled axes. It grows to fill its parent. */
export function Graph({ plot, onMove }: GraphProps): ReactElement {
  const strings = useStrings(plotStrings);
  const [whole, setWhole] = useState<Extent>();
  const axis = (name: string, [from, to]: Range): string => strings.axis(name, doubleSource(from), doubleSource(to));
  const functions = plot.curves.map((curve) => equationText(curve.of)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={strings.graph(functions, axis(plot.variable, plot.xRange), axis(yNameOf(plot), plot.yRange))}
      // A covered screen has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWhole(layout)}
      style={styles.graph}
    >
      {whole && <Drawing plot={plot} onMove={onMove} whole={whole} />}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { flexGrow: 1, minHeight: LEAST_GRAPH_HEIGHT },
  area: { position: 'absolute', overflow: 'hidden' },
});
