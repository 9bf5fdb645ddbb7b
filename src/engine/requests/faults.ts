import { LOCALES, type Locale } from '../settings';
import { clipped, fold, suggestionFor, type Suggestion } from '../text';
import { namedUnits } from '../units/catalog';
import type { Cursor } from './cursor';
import type { Token } from './lexer/tokens';
import { isEveryday, NO_MEANING } from './lexer/vocabulary';
import { startsNumber } from './numbers/amount';
import { CARDINALS, DENOMINATOR_WORDS, SCALES, SOUNDALIKES } from './words/numbers';
import { ROLE_WORDS } from './words/roles';

/** Lengths come first, so that of two words equally near, "feat" finds "feet". */
function suggestibleWords(locale: Locale): string[] {
  const units = namedUnits().filter(isEveryday);
  const tapeUnits = units.filter(({ symbol }) => ['ft', 'in', 'yd', 'm', 'cm', 'mm'].includes(symbol));
  const numbers = [...CARDINALS[locale], ...SCALES[locale], ...DENOMINATOR_WORDS[locale]];
  const operators = [ROLE_WORDS.plus, ROLE_WORDS.minus, ROLE_WORDS.times];
  return [
    ...[...tapeUnits, ...units].flatMap(({ words }) => words[locale].slice(0, 2).reverse()),
    ...numbers.flatMap(([, ...forms]) => forms),
    ...operators.map((row) => row[locale]),
    ...(locale === 'en'
      ? [ROLE_WORDS.squareBefore.en, ROLE_WORDS.cubicBefore.en]
      : [ROLE_WORDS.squareAfter.es, ROLE_WORDS.cubicAfter.es]),
    ...tapeUnits.map(({ symbol }) => symbol),
  ].flatMap((spellings) => spellings.split('|'));
}

/** Kept, because the preview meets a half-typed word at every key. */
const suggestions: Partial<Record<Locale, Suggestion[]>> = {};

function nearestWord(written: string, preferred: Locale): string | undefined {
  suggestions[preferred] ??= [...new Set([preferred, ...LOCALES])]
    .flatMap(suggestibleWords)
    .map((word) => [fold(word), word]);
  const mostSlips = written.length > 5 ? 2 : Math.min(written.length - 1, 1);
  return suggestionFor(written, suggestions[preferred], mostSlips);
}

function suggest(cursor: Cursor, token: Token, word: string): never {
  return cursor.refuse({ code: 'misspeltWord', word }, token, [cursor.reading(token, word)]);
}

function refuseUnknown(cursor: Cursor, token: Token, suggests: boolean): never {
  const written = fold(clipped(token.text));
  const word = suggests && (SOUNDALIKES.get(written) ?? nearestWord(written, cursor.options.settings.locale));
  if (word) suggest(cursor, token, word);
  return cursor.refuse({ code: 'unknownWord', word: clipped(token.text) }, token);
}

/** An unknown word is named before anything is worked out, with a guess at it unless the text is plainly talk. */
export function refuseUnknownWords(cursor: Cursor): void {
  const unknown = cursor.tokens.filter(({ type, meaning }) => meaning === NO_MEANING && type === 'word');
  if (unknown.length === 0) return;
  const telling = cursor.tokens.filter((token) => startsNumber(token) || token.meaning.unit);
  refuseUnknown(cursor, unknown[0], telling.length >= unknown.length);
}

function refuseSecondNumber(cursor: Cursor, first: Token, second: Token): never {
  const span = { start: first.start, end: second.end };
  const grouped = /^\d+\s\d{3}\b/.test(cursor.quote(span));
  return cursor.refuse(
    { code: 'twoNumbers' },
    span,
    grouped ? [cursor.reading(span, first.text + second.text)] : undefined,
  );
}

/** Says why no rule could take the token at the cursor. */
export function refuseHere(cursor: Cursor): never {
  const [before, token, after] = [cursor.peek(-1), cursor.peek(), cursor.peek(1)];
  if (cursor.done) cursor.refuse({ code: 'numberMissing' }, before);
  if (cursor.has('close') && !cursor.has('open', -1)) cursor.refuse({ code: 'unpairedBracket' }, token);

  // A phone turns two hyphens into one long dash, and `5--3` is 8.
  if (token.text === '—') cursor.ask({ code: 'twoValues' }, token, ['-', '- -']);
  const misheard = after.meaning.unit && SOUNDALIKES.get(token.key);
  if (misheard) suggest(cursor, token, misheard);
  if (startsNumber(token) && startsNumber(before)) refuseSecondNumber(cursor, before, token);
  if (token.meaning.unit && !before.meaning.unit && !startsNumber(before)) {
    cursor.refuse({ code: 'numberMissing' }, token);
  }
  return cursor.refuse({ code: 'strayWord', word: clipped(cursor.quote(token)) }, token);
}
