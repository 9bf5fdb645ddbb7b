import { ExpoSpeechRecognitionModule as library } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import type { Locale, Translated } from '../engine/settings';
import { onDeviceTag } from './speechLanguage';
import type { SpeechRecognizer, SpeechResult } from './speechRecognizer';

const LIKELY_WORDS: Translated<string[]> = {
  en: ['feet', 'foot', 'inches', 'yards', 'meters', 'millimeters', 'eighths', 'sixteenths', 'square feet'],
  es: ['pies', 'pulgadas', 'yardas', 'metros', 'milímetros', 'octavos', 'dieciseisavos', 'metros cuadrados'],
};

/** Some failures send no event at all. */
const WATCHDOG_MS = 45_000;

/** From iOS 18 a pause ends a result, and the next starts with a space. It may also repeat what came before. */
function withFinal(heard: string, final: string): string {
  const words = final.trim();
  if (!final.startsWith(' ') || words.startsWith(heard)) return words || heard;
  return ` ${heard}`.endsWith(` ${words}`) || words === '' ? heard : `${heard} ${words}`;
}

/** Lets music that listening interrupted go on. */
function releaseAudio(): void {
  try {
    library.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while other audio of ours is running, which costs the person nothing.
  }
}

/** Listens to one utterance, and gives a function that cancels it. `settle` is called once. */
function listen(
  locale: Locale,
  lang: string,
  onListening: () => void,
  settle: (result: SpeechResult) => void,
): () => void {
  let stage: 'opening' | 'listening' | 'over' = 'opening';
  let heard = '';

  function finish(result: SpeechResult): void {
    stage = 'over';
    clearTimeout(watchdog);
    for (const subscription of subscriptions) subscription.remove();
    settle(result);
  }

  function abort(type: 'silence' | 'failed' | 'cancelled'): void {
    if (stage === 'over') return;
    finish({ type });
    library.abort();
  }

  const watchdog = setTimeout(() => abort('failed'), WATCHDOG_MS);
  const subscriptions = [
    library.addListener('start', () => {
      stage = 'listening';
      onListening();
    }),
    library.addListener('result', ({ isFinal, results }) => {
      if (isFinal && results.length > 0) heard = withFinal(heard, results[0].transcript);
    }),
    library.addListener('error', ({ error }) => {
      const silent = error === 'no-speech' || error === 'speech-timeout';
      if (error !== 'aborted' && !(silent && heard)) abort(silent ? 'silence' : 'failed');
    }),
    // An `end` before our `start` belongs to the attempt before this one.
    library.addListener('end', () => {
      if (stage === 'listening') finish(heard ? { type: 'heard', transcript: heard } : { type: 'silence' });
    }),
    // Android's permission dialog also reports `background`, but before listening begins.
    AppState.addEventListener('change', (state) => {
      if (state === 'background' && stage === 'listening') abort('cancelled');
    }),
  ];

  library.start({
    lang,
    requiresOnDeviceRecognition: true,
    continuous: false,
    interimResults: false,
    addsPunctuation: false,
    maxAlternatives: 1,
    contextualStrings: LIKELY_WORDS[locale],
  });
  return () => abort('cancelled');
}

interface Attempt {
  cancelled: boolean;
  stop?: () => void;
}

async function run(attempt: Attempt, locale: Locale, onListening: () => void): Promise<SpeechResult> {
  // The library's other request also asks to send speech to Apple.
  if (!(await library.requestMicrophonePermissionsAsync()).granted) return { type: 'denied' };
  const lang = await onDeviceTag(locale);
  if (attempt.cancelled) return { type: 'cancelled' };
  if (!lang) return { type: 'failed' };
  const result = await new Promise<SpeechResult>((settle) => {
    attempt.stop = listen(locale, lang, onListening, settle);
  });
  const revoked = result.type === 'failed' && !(await library.getMicrophonePermissionsAsync()).granted;
  return revoked ? { type: 'denied' } : result;
}

let current: Attempt = { cancelled: true };

function cancel(): void {
  current.cancelled = true;
  current.stop?.();
}

if (Platform.OS === 'ios') library.addListener('end', releaseAudio);

export const deviceSpeech: SpeechRecognizer = {
  isAvailable: async (locale) => (await onDeviceTag(locale)) !== undefined,
  start(locale, onListening) {
    cancel();
    current = { cancelled: false };
    return run(current, locale, onListening).catch(() => ({ type: 'failed' }));
  },
  cancel,
};
