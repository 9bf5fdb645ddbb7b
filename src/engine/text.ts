import { distance } from 'fastest-levenshtein';

/** What word processors put for a hyphen. The em dash is not among them, since a phone makes one of `--`. */
export const DASHES = '−‐‑‒–';

/** A pattern for a whole power such as `²` or `⁻¹`. */
export const SUPERSCRIPT = '⁻?[⁰¹²³⁴-⁹]+';

const PLAIN_DIGITS = '-0123456789';
const RAISED_DIGITS = '⁻⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Longer than any name that the engine knows. */
const LONGEST_QUOTE = 24;

const transcribed = (text: string, from: string, to: string): string =>
  [...text].map((character) => to[from.indexOf(character)] ?? character).join('');

export const toSuperscript = (text: string): string => transcribed(text, PLAIN_DIGITS, RAISED_DIGITS);

export const fromSuperscript = (text: string): string => transcribed(text, RAISED_DIGITS, PLAIN_DIGITS);

/** A word without its capitals and accents. */
export const fold = (word: string): string =>
  (/[^ -~]/.test(word) ? word.normalize('NFD').replace(/\p{M}/gu, '') : word).toLowerCase();

/** A word cut short enough to quote in a hint. */
export const clipped = (word: string): string =>
  word.length > LONGEST_QUOTE ? `${word.slice(0, LONGEST_QUOTE)}…` : word;

const sortedLetters = (word: string): string => [...word].sort().join('');

/** Two letters that changed places count as one slip. */
function slipsBetween(written: string, spelling: string): number {
  const edits = distance(written, spelling);
  return edits === 2 && sortedLetters(written) === sortedLetters(spelling) ? 1 : edits;
}

export type Suggestion = readonly [spelling: string, offered: string];

/** What to offer for a misspelt word. Of spellings that are equally near, the first wins. */
export function suggestionFor(written: string, known: readonly Suggestion[], mostSlips: number): string | undefined {
  let nearest: string | undefined;
  let fewest = mostSlips + 1;
  for (const [spelling, offered] of known) {
    const slips = slipsBetween(written, spelling);
    if (slips < fewest) [nearest, fewest] = [offered, slips];
  }
  return nearest;
}
