import file from './licences.json';

export interface Licence<Text = string> {
  readonly name: string;
  /** An SPDX expression. */
  readonly licence: string;
  readonly text: Text;
}

/** Written by `npm run licences`. Many libraries share a text, so each gives its place in `texts`. */
export interface LicenceFile {
  readonly libraries: readonly Licence<number>[];
  readonly texts: readonly string[];
}

const { libraries, texts }: LicenceFile = file;

export const LICENCES: readonly Licence[] = libraries.map((library) => ({ ...library, text: texts[library.text] }));
