import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSettings, selectTopValue } from '../../store/selectors';
import { Text, useAnnouncement } from '../ui';
import { spokenValue } from '../../i18n/values';
import { useStatus } from './useStatus';

/** Has a screen reader say each new result, error and message. */
export function Announcer(): ReactElement {
  const top = useAppSelector(selectTopValue);
  const settings = useAppSelector(selectSettings);
  const { errorText, messages } = useStatus();
  const result = top && spokenValue(top, settings);
  useAnnouncement(result);
  useAnnouncement(errorText ?? messages.at(-1));
  return (
    <Text role="log" style={styles.unseen}>
      {result}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
