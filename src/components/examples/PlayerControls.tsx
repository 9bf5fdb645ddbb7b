import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { exampleStrings } from '../../i18n/screens/examples';
import { IconButton, useStrings } from '../ui';
import type { Playback } from './usePlayback';

export function PlayerControls({ playback }: { playback: Playback }): ReactElement {
  const { frames, step, playing, goTo, playOrPause } = playback;
  const strings = useStrings(exampleStrings);
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        fill="track"
        label={strings.previous}
        disabled={step === 0}
        onPress={() => goTo(step - 1)}
      />
      <IconButton
        icon={playing ? Pause : Play}
        fill="tape"
        color="onTape"
        label={playing ? strings.pause : strings.play}
        onPress={playOrPause}
      />
      <IconButton
        icon={ChevronRight}
        fill="track"
        label={strings.next}
        disabled={step === frames.length - 1}
        onPress={() => goTo(step + 1)}
      />
    </>
  );
}
