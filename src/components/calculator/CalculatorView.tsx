import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalcState } from '../../engine/state';
import type { Preferences } from '../../store/slices/preferences';
import { useTheme } from '../ui';
import type { Status } from './controls';
import { Display } from './display/Display';
import { Header } from './Header';
import { Keypad } from './keys/Keypad';
import { SoftMenu } from './keys/SoftMenu';
import type { Layout } from './layout';

interface CalculatorViewProps extends Preferences {
  state: CalcState;
  status?: Status;
  layout: Layout;
}

/** The whole calculator, drawn from its props: live under `LiveCalculator`, and a picture anywhere else. */
export function CalculatorView({ state, status, primeKeys, unitOrders, layout }: CalculatorViewProps): ReactElement {
  const { colors } = useTheme();
  const { mode } = state.settings;
  return (
    <View style={[styles.fill, layout.sideBySide && styles.sideBySide]}>
      <View style={styles.fill}>
        <Header mode={mode} />
        <Display state={state} status={status} unitOrders={unitOrders} layout={layout} />
      </View>
      <View style={[styles.keys, { width: layout.keypadWidth }]}>
        <SoftMenu
          place={state.menus[mode]}
          variables={state.variables}
          choosing={state.choosingMenu}
          whole={layout.wholeMenu}
          width={layout.keypadWidth}
          height={layout.barHeight}
          scale={layout.keys.scale}
        />
        <Keypad mode={mode} primeKeys={primeKeys[mode]} grid={layout.keys} />
        {layout.sideBySide && <View style={[styles.seam, { backgroundColor: colors.line }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  keys: { justifyContent: 'flex-end' },
  seam: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 1 },
});
