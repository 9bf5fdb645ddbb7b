import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { plotOpened } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/reducer';
import { selectWantsPlot } from '../../store/selectors';
import { useAppNavigation } from '../navigation/routes';
import { useTheme } from '../ui';
import { Announcer } from './Announcer';
import { ControlsContext } from './controls';
import { createControls, type OpenDialog } from './createControls';
import { KeyHelpDialog } from './keys/KeyHelpDialog';
import { DenominatorDialog } from './tape/DenominatorDialog';

interface LiveCalculatorProps {
  /** Off where the keypad is under the entry line, and the system keyboard may simply cover it. */
  avoidsKeyboard: boolean;
  children: ReactNode;
}

/** A screen on which the calculator's parts act on the person's own stack. */
export function LiveCalculator({ avoidsKeyboard, children }: LiveCalculatorProps): ReactElement {
  const { colors } = useTheme();
  const { getState } = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const wantsPlot = useAppSelector(selectWantsPlot);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const controls = useMemo(
    () => createControls({ dispatch, getState, navigation, openDialog: setDialog }),
    [dispatch, getState, navigation],
  );
  const closeDialog = (): void => setDialog(null);

  useEffect(() => {
    if (isFocused && !dialog) return controls.listen();
  }, [isFocused, dialog, controls]);

  useEffect(() => {
    if (!isFocused || !wantsPlot) return;
    dispatch(plotOpened());
    controls.open('Plot');
  }, [isFocused, wantsPlot, dispatch, controls]);

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} role="main" style={styles.fill}>
        {/* A click takes the focus from the entry line, which needs it to hear a hardware keyboard. */}
        <View onPointerUp={controls.focusField} style={styles.fill}>
          <ControlsContext value={controls}>{children}</ControlsContext>
        </View>
        {isFocused && <Announcer />}
      </KeyboardAvoidingView>
      {dialog?.type === 'help' && <KeyHelpDialog keyId={dialog.keyId} onClose={closeDialog} />}
      {dialog?.type === 'denominator' && <DenominatorDialog onClose={closeDialog} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
