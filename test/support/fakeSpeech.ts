import type { Locale, Translated } from '../../src/engine/settings';
import type { SpeechRecognizer, SpeechResult } from '../../src/services/speechRecognizer';

/** What the fake does. A browser test sets it as `globalThis.speechScript`. */
export interface SpeechScript {
  readonly unavailable?: readonly Locale[];
  /** `endless` listens until it is cancelled. */
  readonly ending?: 'denied' | 'silence' | 'failed' | 'endless';
  readonly transcript?: string;
}

const TRANSCRIPTS: Translated<readonly string[]> = {
  en: ['five feet three and a quarter inches', 'two feet seven and three eighths', 'plus'],
  es: ['cinco pies tres pulgadas y un cuarto', 'dos metros y medio', 'más'],
};

const LISTENING_MS = 900;

const script = (): SpeechScript => (globalThis as { speechScript?: SpeechScript }).speechScript ?? {};

/** Opens no microphone. With no script it says its fixed transcripts in turn. */
export function createFakeSpeech(): SpeechRecognizer {
  let turn = 0;
  let settle: ((result: SpeechResult) => void) | undefined;
  return {
    isAvailable: async (locale) => !script().unavailable?.includes(locale),
    async start(locale, onListening) {
      const { ending, transcript = TRANSCRIPTS[locale][turn++ % TRANSCRIPTS[locale].length] } = script();
      if (ending === 'denied') return { type: ending };
      onListening();
      return new Promise((resolve) => {
        settle = resolve;
        if (ending === 'endless') return;
        setTimeout(() => resolve(ending ? { type: ending } : { type: 'heard', transcript }), LISTENING_MS);
      });
    },
    cancel: () => settle?.({ type: 'cancelled' }),
  };
}
