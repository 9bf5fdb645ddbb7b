import type { Locale } from '../engine/settings';

export type SpeechResult =
  | { readonly type: 'heard'; readonly transcript: string }
  | { readonly type: 'silence' | 'denied' | 'failed' | 'cancelled' };

/** Turns one utterance into text, on the device alone. No call rejects. */
export interface SpeechRecognizer {
  isAvailable(locale: Locale): Promise<boolean>;
  /** Asks for the microphone, calls `onListening` once it is open, and settles when the person stops talking. */
  start(locale: Locale, onListening: () => void): Promise<SpeechResult>;
  /** Drops what was heard so far, since half a length is a wrong length. */
  cancel(): void;
}
