import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../i18n/screens/common';
import { undo } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanUndo } from '../../store/selectors';
import { Button, EmptyState, space, useStrings } from '../ui';

/** It stands inside the store, so nothing is lost. Undo is the way out where the last result is what cannot be drawn. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const strings = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);

  function undoAndGoBack(): void {
    dispatch(undo());
    resetErrorBoundary();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title={strings.crashTitle}
        message={strings.crashMessage}
        action={{ label: strings.crashAction, onPress: resetErrorBoundary }}
      />
      {canUndo && <Button kind="plain" label={strings.crashUndo} onPress={undoAndGoBack} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingBottom: space.xl },
});
