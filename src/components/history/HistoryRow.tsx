import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatMoment } from '../../i18n/dates';
import { labelText, spokenText, valueText } from '../../i18n/narration/values';
import { commonStrings } from '../../i18n/screens/common';
import { historyStrings } from '../../i18n/screens/history';
import { deleteHistoryEntry, restoreHistoryEntry } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readMention } from '../../store/payloads';
import { selectSettings } from '../../store/selectors';
import type { HistoryEntry } from '../../store/slices/history';
import { useSubmitAtHome } from '../navigation/useSubmitAtHome';
import { FittedText, IconButton, Prose, space, Text, Touchable, useStrings, useTheme, useToast } from '../ui';

/** How far a row must be swiped to be deleted. */
const DELETING_SWIPE = 90;

interface HistoryRowProps {
  entry: HistoryEntry;
  older: number;
}

export const HistoryRow = memo(function HistoryRow({ entry, older }: HistoryRowProps): ReactElement {
  const strings = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const settings = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const submitAtHome = useSubmitAtHome();
  const toast = useToast();
  const { colors } = useTheme();
  // A swipe also ends in a press on the row.
  const swiping = useRef(false);
  const shown = readMention(entry.summary ?? entry.result);
  const label = labelText(shown, settings.locale);
  const name = label ? `${label}, ${entry.expression}` : entry.expression;

  function push(): void {
    const exact = readMention(entry.result);
    if (!swiping.current && exact.kind !== 'summary') submitAtHome({ push: exact });
  }

  function remove(): void {
    dispatch(deleteHistoryEntry(entry.id));
    toast(strings.deleted, { label: common.undo, onPress: () => dispatch(restoreHistoryEntry({ entry, older })) });
  }

  const behind = (): ReactElement => (
    <View aria-hidden style={[styles.behind, { backgroundColor: colors.mark }]}>
      <Text variant="button" color="onMark">
        {common.delete}
      </Text>
    </View>
  );
  return (
    <Swipeable
      renderRightActions={behind}
      rightThreshold={DELETING_SWIPE}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
    >
      <View testID="history-entry" style={[styles.row, { backgroundColor: colors.panel }]}>
        <Touchable aria-label={strings.use(name, spokenText(shown, settings))} onPress={push} style={styles.entry}>
          {label && <Text variant="label">{label}</Text>}
          <Prose color="dim" text={entry.expression} />
          <FittedText variant="title" minimumFontScale={0.8} text={valueText(shown, settings)} />
          <Text variant="caption" color="dim">
            {entry.mode.toUpperCase()} · {formatMoment(entry.createdAt, settings.locale)}
          </Text>
        </Touchable>
        <IconButton icon={Trash} color="dim" label={strings.deleteEntry(name)} onPress={remove} />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  entry: { flex: 1, gap: space.xxs, paddingLeft: space.lg, paddingVertical: space.md },
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.lg },
});
