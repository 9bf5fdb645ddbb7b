import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { exampleStrings } from '../../i18n/screens/examples';
import { Card, space, Text, typography, useStrings } from '../ui';
import { PlayerControls } from './PlayerControls';
import { StepChips } from './StepChips';
import type { Playback } from './usePlayback';
import { Prose } from './Prose';

interface PlayerProps extends Pick<ViewProps, 'onLayout'> {
  playback: Playback;
  /** Left out where the page pins it in a column of its own. */
  picture?: ReactNode;
}

export function Player({ playback, picture, onLayout }: PlayerProps): ReactElement {
  const { frames, step } = playback;
  const strings = useStrings(exampleStrings);
  const controls = <PlayerControls playback={playback} />;
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="dim" style={styles.fill}>
          {strings.stepOf(step + 1, frames.length)}
        </Text>
        {!picture && controls}
      </View>
      <StepChips playback={playback} oneRow={Boolean(picture)} />
      {picture && (
        <View style={styles.stage}>
          {picture}
          <View style={styles.controls}>{controls}</View>
        </View>
      )}
      <View aria-live="polite" style={styles.caption}>
        <Prose testID="step-caption" text={frames[step].caption} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.xs },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stage: { flexDirection: 'row', justifyContent: 'space-evenly', alignItems: 'flex-end' },
  controls: { gap: space.sm },
  // Room for most captions, so that the page does not jump from step to step.
  caption: { minHeight: 3 * typography.body.lineHeight, paddingTop: space.xs },
});
