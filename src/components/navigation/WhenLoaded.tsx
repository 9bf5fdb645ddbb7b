import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonStrings } from '../../i18n/screens/common';
import { useAppSelector } from '../../store/hooks';
import { selectHasBacklog } from '../../store/selectors';
import { Screen, useStrings, useTheme } from '../ui';

/** Holds a screen back until the history and the feed are whole, so that it cannot show, export or clear a part. */
export function WhenLoaded({ children }: { children: ReactElement }): ReactElement {
  const { colors } = useTheme();
  const { loading } = useStrings(commonStrings);
  if (!useAppSelector(selectHasBacklog)) return children;
  return (
    <Screen title={loading} scroll={false}>
      <ActivityIndicator aria-label={loading} color={colors.dim} size="large" style={styles.fill} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
