import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODES, type Mode } from '../../engine/settings';
import { calculatorStrings } from '../../i18n/screens/calculator';
import { IconButton, Segmented, size, space, useStrings } from '../ui';
import { MicButton } from '../voice/MicButton';
import { useControls } from './controls';
import { KeyRing } from './Ring';

const LINKS = [
  ['Feed', MessageSquareText],
  ['Examples', BookOpen],
  ['Tools', LayoutGrid],
  ['Settings', Settings],
] as const;

const MODE_OPTIONS = MODES.map((mode) => ({
  value: mode,
  label: mode.toUpperCase(),
  overlay: <KeyRing id={`mode:${mode}`} />,
}));

export const Header = memo(function Header({ mode }: { mode: Mode }): ReactElement {
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  return (
    <View style={styles.header}>
      <Segmented
        label={strings.mode}
        options={MODE_OPTIONS}
        value={mode}
        onChange={controls && ((chosen) => controls.press(`mode:${chosen}`))}
        style={styles.modes}
      />
      <View style={styles.links}>
        {controls ? <MicButton /> : <IconButton icon={Mic} label="" />}
        {LINKS.map(([route, icon]) => (
          <IconButton
            key={route}
            icon={icon}
            label={strings.links[route]}
            onPress={controls && (() => controls.open(route))}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    height: size.touch,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  modes: { width: 112, flexShrink: 1 },
  links: { flexDirection: 'row' },
});
