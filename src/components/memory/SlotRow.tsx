import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Quantity } from '../../engine/value';
import { labelText, valueText } from '../../i18n/narration/values';
import { commonStrings } from '../../i18n/screens/common';
import { memoryStrings } from '../../i18n/screens/memory';
import { spokenQuantity } from '../../i18n/spoken';
import { setSlot } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRunning, selectSettings } from '../../store/selectors';
import { useSubmitAtHome } from '../navigation/useSubmitAtHome';
import { Button, FittedText, IconButton, size, space, Text, Touchable, useStrings, useToast } from '../ui';

interface SlotRowProps {
  index: number;
  held: Quantity | null;
  /** What Store would put in the slot. */
  top: Quantity | null;
}

export function SlotRow({ index, held, top }: SlotRowProps): ReactElement {
  const strings = useStrings(memoryStrings);
  const common = useStrings(commonStrings);
  const settings = useAppSelector(selectSettings);
  const running = useAppSelector(selectRunning);
  const dispatch = useAppDispatch();
  const submitAtHome = useSubmitAtHome();
  const toast = useToast();
  const label = held && labelText(held, settings.locale);

  function change(quantity: Quantity | null, message: string): void {
    dispatch(setSlot(index, quantity));
    toast(message, held ? { label: common.undo, onPress: () => dispatch(setSlot(index, held)) } : undefined);
  }

  return (
    <View testID={`slot-${index}`} style={styles.row}>
      <Text variant="tag" color="dim" align="center" style={styles.number}>
        {index}
      </Text>
      {held ? (
        <Touchable
          aria-label={strings.recall(index, spokenQuantity(held, settings))}
          onPress={() => submitAtHome({ push: held })}
          style={styles.value}
        >
          <FittedText variant="title" minimumFontScale={0.8} text={valueText(held, settings)} />
          {label && (
            <Text variant="caption" color="dim">
              {label}
            </Text>
          )}
        </Touchable>
      ) : (
        <View style={styles.value}>
          <Text color="dim">{strings.empty}</Text>
        </View>
      )}
      {held && (
        <IconButton
          icon={X}
          color="dim"
          label={strings.clear(index)}
          disabled={running}
          onPress={() => change(null, strings.cleared(index))}
        />
      )}
      <Button
        label={strings.store}
        aria-label={strings.storeIn(index)}
        disabled={!top || running}
        onPress={() => change(top, held ? strings.replaced(index) : strings.stored(index))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  number: { minWidth: space.xl, marginRight: space.xs },
  value: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
