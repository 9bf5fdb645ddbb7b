import { FOOT, INCH } from '../tape/marks';
import { sameDims, TIME } from '../units/dims';
import type { Unit } from '../units/unit';
import type { Cursor } from './cursor';
import { refuseHere } from './faults';
import { tokenize, type Token } from './tokens';
import { readUnit } from './unitPhrase';
import type { Role } from './words/roles';

/** The unit that an answer is wanted in. */
export interface Target {
  readonly unit: Unit;
  /** "In feet and inches" */
  readonly tape: boolean;
}

/** A request without the words around it: the sum, and what to convert it to. */
export interface Sentence {
  readonly sum: readonly Token[];
  readonly target?: Target;
}

const plays = (token: Token | undefined, role: Role): boolean => token?.meaning.roles.has(role) ?? false;

const SIGNS: readonly Role[] = ['plus', 'minus', 'times', 'cross', 'by', 'divide'];
const BEFORE_AN_OPERAND: readonly Role[] = [
  ...SIGNS,
  'and',
  'of',
  'to',
  'from',
  'about',
  'twice',
  'addVerb',
  'subtractVerb',
];
const AFTER_A_PAUSE: readonly Role[] = ['plus', 'minus', 'convert', 'howMany'];

/** After these, `a` is an article: "plus a foot". */
const awaitsOperand = (token: Token): boolean =>
  !token.meaning.unit && BEFORE_AN_OPERAND.some((role) => plays(token, role));

/** Dictation puts a comma where the speaker draws breath. Before "times" it may stand for a bracket, so there it stays. */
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
  cursor.skip('decimal');
  const unit = readUnit(cursor);
  return unit && { unit, tape: unit === FOOT && cursor.tryTo(readInches) !== null };
}

/** "How many inches are in 3 yards", or "3 yardas cuántas pulgadas son". */
function splitQuestion(cursor: Cursor, howMany: number): Sentence {
  const { tokens } = cursor;
  const link = tokens.findIndex(
    (token, at) =>
      at > howMany + 1 &&
      plays(token, 'areIn') &&
      !plays(tokens[at - 1], 'squareBefore') &&
      !plays(tokens[at - 1], 'cubicBefore'),
  );
  const asked = cursor.over(tokens.slice(howMany + 1, link < 0 ? undefined : link));
  const target = readTarget(asked);
  if (!target || !asked.done) return refuseHere(asked);
  const after = link < 0 ? [] : tokens.slice(link + 1);
  if (howMany > 0 && after.length > 0) refuseHere(cursor.over(tokens.slice(howMany)));
  return { sum: howMany > 0 ? tokens.slice(0, howMany) : after, target };
}

/** The `a` of "5 gallons a minute" makes a rate, and the `in` of `20 in-lb` a torque. */
function isInsideUnit(cursor: Cursor): boolean {
  const [before, word, after] = [cursor.peek(-2), cursor.peek(-1), cursor.peek()];
  const isTime = ({ meaning }: Token): boolean =>
    meaning.unit !== undefined && sameDims(meaning.unit[0].named.dims, TIME);
  if (plays(word, 'each') && isTime(after) && after.meaning.singular && !isTime(before)) return true;
  return (
    word.meaning.unit !== undefined && (!word.spaced || !after.spaced || (cursor.at <= 2 && !before.meaning.constant))
  );
}

function splitConversion(cursor: Cursor): Sentence {
  const { tokens } = cursor;
  for (let at = 0; at < tokens.length; at++) {
    if (plays(tokens[at], 'howMany')) return splitQuestion(cursor, at);
    if (at === 0 || !plays(tokens[at], 'convert') || awaitsOperand(tokens[at - 1])) continue;
    cursor.at = at + 1;
    const target = isInsideUnit(cursor) ? null : readTarget(cursor);
    if (target && cursor.done) return { sum: tokens.slice(0, at), target };
  }
  return { sum: tokens };
}

const VERBS: readonly { verb: Role; links: readonly Role[]; sign: string; backwards?: true }[] = [
  { verb: 'addVerb', links: ['and', 'to'], sign: '+' },
  { verb: 'subtractVerb', links: ['from'], sign: '-', backwards: true },
  { verb: 'multiplyVerb', links: ['by', 'cross'], sign: '*' },
  { verb: 'divideVerb', links: ['by', 'cross'], sign: '÷' },
];

/** Turns "subtract 3 inches from 8 feet" into `(8 feet) - (3 inches)`. */
function withoutVerb(tokens: readonly Token[]): readonly Token[] {
  const form = tokens[0]?.type === 'word' && VERBS.find(({ verb }) => plays(tokens[0], verb));
  if (!form) return tokens;
  const rest = tokens.slice(1);
  const links = form.links
    .map((role) => rest.filter((token) => plays(token, role)))
    .findLast((found) => found.length === 1);
  if (!links)
    return rest.some((token) => token.type === 'word' && SIGNS.some((role) => plays(token, role))) ? rest : tokens;

  const [link] = links;
  const sides = [rest.slice(0, rest.indexOf(link)), rest.slice(rest.indexOf(link) + 1)];
  const [left, right] = form.backwards ? sides.reverse() : sides;
  const [open, close, sign] = tokenize(`( ) ${form.sign}`, false).map((token) => ({
    ...token,
    start: link.start,
    end: link.end,
  }));
  return [open, ...left, close, sign, open, ...right, close];
}

export function readSentence(cursor: Cursor): Sentence {
  const { sum, target } = splitConversion(cursor);
  return { sum: withoutVerb(sum), target };
}
