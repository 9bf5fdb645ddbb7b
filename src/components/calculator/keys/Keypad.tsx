import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KEYPADS } from '../../../engine/keys/layout';
import type { Mode } from '../../../engine/settings';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { useStrings } from '../../ui';
import { useControls } from '../controls';
import type { KeyGrid } from '../layout';
import { CalculatorKey } from './CalculatorKey';

interface KeypadProps {
  mode: Mode;
  primeKeys: readonly string[];
  grid: KeyGrid;
}

export const Keypad = memo(function Keypad({ mode, primeKeys, grid }: KeypadProps): ReactElement {
  const { keyWidth, keyHeight, gap, margin, scale } = grid;
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  const keySize = { width: keyWidth, height: keyHeight, scale };
  const holds = new Map([
    ['undo', { onHold: controls?.redo, holdName: strings.redo }],
    ['⌫', { onHold: () => controls?.send({ edit: '', cursor: 0 }), holdName: strings.clearEntry }],
  ]);

  return (
    <View style={{ gap, padding: margin }}>
      <View style={[styles.row, { gap }]}>
        {primeKeys.map((id, index) => (
          <CalculatorKey
            key={index}
            id={id}
            tone="outline"
            {...keySize}
            onHold={() => controls?.changePrimeKey(index + 1)}
            holdName={strings.changeKey}
          />
        ))}
      </View>
      {KEYPADS[mode].map((ids, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {/* Keyed by place, so that a change of mode relabels the keys and builds none. */}
          {ids.map((id, place) => (
            <CalculatorKey
              key={place}
              id={id}
              {...keySize}
              {...holds.get(id)}
              width={id === 'ENTER' ? 2 * keyWidth + gap : keyWidth}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
