import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { displayOf } from '../../engine/display';
import type { Curve } from '../../engine/plot/plot';
import type { Settings } from '../../engine/settings';
import { Typeset } from '../typeset/Typeset';
import { space, Text, typography } from '../ui';
import { CurvePath } from './Curves';

/** Each curve's line beside its formula. */
export function Legend({ curves, settings }: { curves: readonly Curve[]; settings: Settings }): ReactElement {
  return (
    <View style={styles.legend}>
      {curves.map((curve, index) => (
        <View key={index} style={styles.entry}>
          <Svg aria-hidden width={space.xxl} height={space.sm} style={styles.line}>
            <CurvePath path={`M${space.xxs} ${space.xs}h${space.xl}`} index={index} />
          </Svg>
          {curve.of.kind === 'algebraic' ? (
            <Typeset expr={curve.of.expr} size={typography.body.fontSize} settings={settings} />
          ) : (
            <Text variant="mono" numberOfLines={4} style={styles.source}>
              {displayOf(curve.of, settings)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  line: { flexShrink: 0 },
  source: { flexShrink: 1 },
});
