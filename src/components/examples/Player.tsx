import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { exampleStrings } from '../../i18n/screens/examples';
import { ResultProse } from '../typeset/ResultProse';
import { Card, space, Text, typography, useAnnouncement, useStrings } from '../ui';
import { PlayerControls } from './PlayerControls';
import { StepChips } from './StepChips';
import type { Playback } from './usePlayback';

interface PlayerProps extends Pick<ViewProps, 'onLayout'> {
  playback: Playback;
  /** There is no room to show all the chips at once. */
  cramped: boolean;
  /** Left out where the page pins it in a column of its own. */
  picture?: ReactNode;
}

export function Player({ playback, cramped, picture, onLayout }: PlayerProps): ReactElement {
  const { frames, step } = playback;
  const { caption } = frames[step];
  const strings = useStrings(exampleStrings);
  // The first caption would be read out over the problem.
  useAnnouncement(step > 0 ? caption.join('') : undefined);
  const controls = (
    <View style={picture ? styles.column : styles.bar}>
      <Text
        role="heading"
        variant="label"
        color="dim"
        maxFontSizeMultiplier={1.3}
        style={picture ? styles.centered : styles.fill}
      >
        {strings.stepOf(step + 1, frames.length)}
      </Text>
      <PlayerControls playback={playback} />
    </View>
  );
  return (
    <Card onLayout={onLayout} style={styles.card}>
      {!picture && controls}
      <StepChips playback={playback} oneRow={cramped} />
      {picture && (
        <View style={styles.stage}>
          {picture}
          {controls}
        </View>
      )}
      <View role="status" style={styles.caption}>
        <ResultProse testID="step-caption" text={caption} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, gap: space.xs },
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  column: { width: 2 * space.xxl, alignItems: 'center', gap: space.sm },
  stage: { flexDirection: 'row', justifyContent: 'space-evenly', alignItems: 'flex-end' },
  // Room for most captions, so that the page does not jump from step to step.
  caption: { minHeight: 3 * typography.body.lineHeight + space.xs, paddingTop: space.xs },
});
