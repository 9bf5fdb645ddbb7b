import type { SpeechRecognizer } from './speechRecognizer';

/** Both calls settle when the share sheet closes, whether or not anything was sent. */
export interface Exporter {
  sharePdf(html: string, fileName: string): Promise<void>;
  shareText(text: string, fileName: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** What an entry point hands to the app. */
export interface Services {
  readonly storage: KeyValueStore;
  readonly speech: SpeechRecognizer;
  readonly exporter: Exporter;
  openSystemSettings(): Promise<void>;
}
