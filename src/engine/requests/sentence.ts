import { FOOT, INCH } from '../tape/marks';
import { sameDims, TIME } from '../units/dims';
import type { Unit } from '../units/unit';
import type { Cursor } from './cursor';
import { refuseHere } from './faults';
import { plays, type Token } from './lexer/tokens';
import { isArticle, isLengthWord, readUnit } from './measures/unitPhrase';
import { startsNumber } from './numbers/amount';
import { withoutVerb } from './verbs';
import type { Role } from './words/roles';

/** The unit that an answer is wanted in. */
export interface Target {
  readonly unit: Unit;
  /** "In feet and inches" */
  readonly tape: boolean;
}

/** A request without the words around it: the sum, and what to convert it to. */
interface Sentence {
  readonly sum: readonly Token[];
  readonly target?: Target;
}

const AFTER_A_PAUSE: readonly Role[] = ['plus', 'minus', 'convert', 'howMany'];

/** Dictation puts a comma at a pause. Before "times" it may stand for a bracket, so there it stays. */
const isPause = (token: Token, at: number, tokens: readonly Token[]): boolean =>
  token.text === '¿' ||
  (token.text === ',' && AFTER_A_PAUSE.some((role) => plays(tokens[at + 1], role) || tokens[at + 1]?.text === '¿'));

/** Drops openers, closing punctuation and pauses. */
export function trimmed(tokens: readonly Token[]): Token[] {
  let start = 0;
  let end = tokens.length;
  while (plays(tokens[start], 'opener') || (start > 0 && tokens[start]?.text === ',')) start++;
  // `5!` may be a factorial, so it is left to be refused.
  const isFactorial = (at: number): boolean => tokens[at].text === '!' && tokens[at - 1]?.type === 'digits';
  while (end > start && plays(tokens[end - 1], 'closer') && !isFactorial(end - 1)) end--;
  return tokens.slice(start, end).filter((token, at, kept) => !isPause(token, at, kept));
}

function readInches(cursor: Cursor): Unit | null {
  cursor.skip('and');
  return readUnit(cursor) === INCH ? INCH : null;
}

function readTarget(cursor: Cursor): Target | null {
  cursor.skip('beforeTarget');
  const unit = readUnit(cursor);
  return unit && { unit, tape: unit === FOOT && cursor.tryTo(readInches) !== null };
}

/** "How many inches are in 3 yards", or "3 yardas cuántas pulgadas son". */
function splitQuestion(cursor: Cursor, howMany: number): Sentence {
  const { tokens } = cursor;
  const endsUnit = (token: Token): boolean => !plays(token, 'squareBefore') && !plays(token, 'cubicBefore');
  const link = tokens.findIndex((token, at) => at > howMany + 1 && plays(token, 'areIn') && endsUnit(tokens[at - 1]));
  const asked = cursor.over(tokens.slice(howMany + 1, link < 0 ? undefined : link));
  const target = readTarget(asked);
  if (!target || !asked.done) return refuseHere(asked);
  const after = link < 0 ? [] : tokens.slice(link + 1);
  if (howMany > 0 && after.length > 0) refuseHere(cursor.over(tokens.slice(howMany)));
  return { sum: howMany > 0 ? tokens.slice(0, howMany) : after, target };
}

const isTime = ({ meaning: { unit } }: Token): boolean => unit !== undefined && sameDims(unit[0].named.dims, TIME);

/** The `a` of "half a foot" or "gallons a minute" does not convert, nor does the `in` of `20 in-lb`. */
function converts(tokens: readonly Token[], at: number): boolean {
  if (at === 0 || at + 1 === tokens.length) return false;
  const [before, word, after] = tokens.slice(at - 1, at + 2);
  if (plays(before, 'of')) return false;
  if (isArticle(tokens, at)) return before.meaning.unit !== undefined && isTime(before) === isTime(after);
  return !isLengthWord(word) || (word.spaced && after.spaced && (at > 1 || !startsNumber(before)));
}

/** More than any real unit takes. It keeps the search for a target linear. */
const MOST_TARGET_TOKENS = 40;

function splitConversion(cursor: Cursor): Sentence {
  const { tokens } = cursor;
  for (let at = 0; at < tokens.length; at++) {
    const { roles } = tokens[at].meaning;
    if (roles.howMany) return splitQuestion(cursor, at);
    if (!roles.convert || tokens.length - at > MOST_TARGET_TOKENS || !converts(tokens, at)) continue;
    cursor.at = at + 1;
    const target = readTarget(cursor);
    if (target && cursor.done) return { sum: tokens.slice(0, at), target };
  }
  return { sum: tokens };
}

export function readSentence(cursor: Cursor): Sentence {
  const { sum, target } = splitConversion(cursor);
  return { sum: withoutVerb(sum), target };
}
