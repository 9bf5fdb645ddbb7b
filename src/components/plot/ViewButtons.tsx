import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plotStrings } from '../../i18n/screens/plot';
import { IconButton, space, useStrings } from '../ui';
import type { Move } from './Movable';

const SLIDE = 0.25;
const ZOOM = 2;

const MOVES = [
  { name: 'zoomOut', icon: ZoomOut, move: { zoom: 1 / ZOOM } },
  { name: 'zoomIn', icon: ZoomIn, move: { zoom: ZOOM } },
  { name: 'left', icon: ArrowLeft, move: { right: -SLIDE } },
  { name: 'right', icon: ArrowRight, move: { right: SLIDE } },
  { name: 'up', icon: ArrowUp, move: { up: SLIDE } },
  { name: 'down', icon: ArrowDown, move: { up: -SLIDE } },
] as const;

/** All that a pinch or a drag can do, for one finger or a screen reader. */
export function ViewButtons({ onMove, onFit }: { onMove: (move: Move) => void; onFit: () => void }): ReactElement {
  const strings = useStrings(plotStrings);
  return (
    <View style={styles.row}>
      {MOVES.map(({ name, icon, move }) => (
        <IconButton
          key={name}
          icon={icon}
          label={strings.moves[name]}
          fill="track"
          onPress={() => onMove(move)}
          style={styles.button}
        />
      ))}
      <IconButton icon={UnfoldVertical} label={strings.fit} fill="track" onPress={onFit} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
