import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { keyFor } from '../../engine/keys/keys';
import { keyName } from '../../i18n/keys';
import { keyboardStrings } from '../../i18n/screens/constructionKeyboard';
import { toneOf } from '../calculator/keys/CalculatorKey';
import type { KeyGrid } from '../calculator/layout';
import { KeyCap, useLocale, useStrings } from '../ui';

const CLEAR = 'C';

/** An eighth and the three keys that add to it reach any 64th in four taps at most. */
const ROWS = [
  ['1/8', '1/4', '3/8', '1/2', '5/8'],
  ['3/4', '7/8', '+1/16', '+1/32', '+1/64'],
  ['unit:m', 'ft', '7', '8', '9', '÷'],
  ['unit:cm', 'in', '4', '5', '6', '×'],
  ['unit:mm', 'a/b', '1', '2', '3', '−'],
  [CLEAR, '⌫', '0', '.', '±', '+'],
];

interface DraftKeysProps {
  grid: KeyGrid;
  onKey: (id: string) => void;
  onClear: () => void;
}

export const DraftKeys = memo(function DraftKeys({ grid, onKey, onClear }: DraftKeysProps): ReactElement {
  const { keyHeight, gap, margin, scale } = grid;
  const locale = useLocale();
  const strings = useStrings(keyboardStrings);
  const shape = { scale, style: styles.key };

  function cap(id: string): ReactElement {
    if (id === CLEAR)
      return <KeyCap key={id} {...shape} label={id} name={strings.clear} tone="function" onPress={onClear} />;
    const key = keyFor(id);
    return (
      <KeyCap
        key={id}
        {...shape}
        label={key.label}
        name={keyName(id, locale)}
        tone={toneOf(key)}
        icon={key.action.type === 'backspace' ? Delete : undefined}
        onPress={() => onKey(id)}
      />
    );
  }

  return (
    <View style={[styles.elastic, { gap, padding: margin }]}>
      {ROWS.map((ids) => (
        <View key={ids[0]} style={[styles.row, styles.elastic, { gap, height: keyHeight }]}>
          {ids.map(cap)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  elastic: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  key: { flex: 1 },
});
