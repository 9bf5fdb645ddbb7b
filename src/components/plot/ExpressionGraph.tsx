import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../ui';
import { Graph, LEAST_GRAPH_HEIGHT } from './Graph';
import { Legend } from './Legend';
import { requestOf, type GraphSpec } from './request';
import { useSampling } from './useSampling';

/** A still graph with its legend, for a page of text. It needs no store. */
export function ExpressionGraph({ spec }: { spec: GraphSpec }): ReactElement {
  const request = useMemo(() => requestOf(spec), [spec]);
  const { plot } = useSampling(request);
  return (
    <View style={styles.figure}>
      {plot && <Legend curves={plot.curves} settings={request.memory.settings} />}
      {plot && <Graph plot={plot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: LEAST_GRAPH_HEIGHT + 2 * space.xxl, gap: space.xs },
});
