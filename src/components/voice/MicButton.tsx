import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { voiceStrings } from '../../i18n/screens/voice';
import { submitSpoken } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { Button, Dialog, IconButton, useLocale, useServices, useStrings, useToast } from '../ui';
import { useSpeechAvailable } from './useSpeechAvailable';

type Stage = 'idle' | 'opening' | 'listening' | 'denied';

export function MicButton(): ReactElement | null {
  const { speech, openSystemSettings } = useServices();
  const strings = useStrings(voiceStrings);
  const locale = useLocale();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const available = useSpeechAvailable();
  const [stage, setStage] = useState<Stage>('idle');

  // A covered screen stays mounted, so it is losing the focus that closes the microphone.
  useFocusEffect(useCallback(() => () => speech.cancel(), [speech]));

  async function listen(): Promise<void> {
    setStage('opening');
    const result = await speech.start(locale, () => setStage('listening'));
    setStage(result.type === 'denied' ? 'denied' : 'idle');
    if (result.type === 'silence' || result.type === 'failed') toast(strings[result.type]);
    if (result.type !== 'heard') return;
    toast(strings.heard(result.transcript));
    dispatch(submitSpoken(result.transcript));
  }

  const closePrompt = (): void => setStage('idle');

  function openSettings(): void {
    closePrompt();
    openSystemSettings().catch(() => toast(strings.settingsFailed));
  }

  if (!available) return null;

  return (
    <>
      <IconButton
        icon={Mic}
        label={strings.speak}
        disabled={stage === 'opening' || stage === 'listening'}
        onPress={listen}
      />
      {/* It covers its row of buttons, and is not announced: the microphone would hear a screen reader. */}
      {stage === 'listening' && (
        <Button
          kind="danger"
          icon={Mic}
          label={strings.listening}
          accessibilityHint={strings.stop}
          onPress={() => speech.cancel()}
          style={styles.listening}
        />
      )}
      {stage === 'denied' && (
        <Dialog
          title={strings.deniedTitle}
          message={strings.deniedMessage}
          onClose={closePrompt}
          actions={[
            { label: strings.notNow, onPress: closePrompt },
            { label: strings.openSettings, kind: 'primary', onPress: openSettings },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listening: { position: 'absolute', inset: 0, zIndex: 1 },
});
