import { FOOT, INCH } from '../../tape/marks';
import { namedUnit } from '../../units/catalog';
import { FORCE, LENGTH, sameDims, TIME, type Dims } from '../../units/dims';
import { raisedFactors, type Factor } from '../../units/factors';
import { parseUnit, unitOf, type Unit } from '../../units/unit';
import type { Cursor } from '../cursor';
import { plays, type Token } from '../lexer/tokens';
import { isWholeDigits } from '../numbers/digits';

type Factors = readonly Factor[];

const POWER = namedUnit('W').dims;
const LONGEST_ABBREVIATION = 3;

const measures = (factors: Factors | undefined, dims: Dims): boolean =>
  factors?.length === 1 && factors[0].power === 1 && sameDims(factors[0].named.dims, dims);

export const isLengthWord = ({ meaning }: Token): boolean => measures(meaning.unit, LENGTH);

export const isMark = ({ type, meaning }: Token): boolean => type === 'symbol' && measures(meaning.unit, LENGTH);

/** The `a` of "a foot" is an article, and that of "a pies" is Spanish for "to". */
export const takesArticle = ({ meaning: { singular, locale, roles } }: Token): boolean =>
  (singular === true && locale === 'en') || roles.squareBefore || roles.cubicBefore;

export const isArticle = (tokens: readonly Token[], at: number): boolean =>
  plays(tokens[at], 'article') && at + 1 < tokens.length && takesArticle(tokens[at + 1]);

const raised = (factors: Factors, exponent: number): Factors =>
  exponent === 1 ? factors : raisedFactors(factors, exponent);

/** The 2 of `ft2` is a power, but the 2 of `6ft2in` is inches, and that of `6ft2` could be either. */
function readDigitPower(cursor: Cursor, word: Token): number {
  const digit = cursor.peek();
  const unit = unitOf(word.meaning.unit ?? []);
  const after = cursor.peek(1);
  const takesPower = isLengthWord(word) || cursor.has('per', -2);
  const isPower = /^[23]$/.test(digit.text) || (digit.text === '4' && word.spaced && unit !== FOOT);
  const startsPart =
    isLengthWord(after) ||
    after.type === 'glyphFraction' ||
    (after.type === 'digits' && cursor.hasTight('/', 2)) ||
    (cursor.hasTight('-', 1) && cursor.hasTight('/', 3));
  if (!takesPower || !isPower || startsPart) return 1;
  if (unit === FOOT && word.text.length > LONGEST_ABBREVIATION) return 1;

  const count = cursor.peek(-2);
  const couldBeHeight = unit === FOOT && !word.spaced && isWholeDigits(count) && Number(count.text) < 20;
  const couldBeFraction =
    (unit === FOOT || unit === INCH) && /^3\/(4|8|16|32|64)\b/.test(cursor.text.slice(digit.start));
  if (couldBeHeight || couldBeFraction) {
    const choices = [`${word.text} ${digit.text}`, word.text + (digit.text === '2' ? '²' : '³')];
    cursor.ask({ code: 'twoValues' }, { start: word.start, end: digit.end }, choices);
  }
  return Number(cursor.take().text);
}

function readCaretPower(cursor: Cursor): number | null {
  if (cursor.take().text !== '^') return null;
  const sign = cursor.skip('minus') ? -1 : 1;
  return isWholeDigits(cursor.peek()) ? sign * Number(cursor.take().text) : null;
}

/** "Squared" is left for the sum to ask about, except below the line: "per second squared". */
function readPowerAfter(cursor: Cursor, word: Token, belowLine: boolean): number {
  const { type, text, spaced } = cursor.peek();
  if (word.type !== 'word') return 1;
  if (type === 'superscript') return Number(cursor.take().text);
  if (type === 'digits') return spaced ? 1 : readDigitPower(cursor, word);
  if (text === '^') return cursor.tryTo(readCaretPower) ?? 1;
  if (cursor.skip('squareAfter') || (belowLine && cursor.skip('squared'))) return 2;
  return cursor.skip('cubicAfter') || (belowLine && cursor.skip('cubed')) ? 3 : 1;
}

function askWhichUnit(cursor: Cursor, word: Token): void {
  const { typed, settings } = cursor.options;
  const { doubts, unit } = word.meaning;
  const inFull = ({ words }: Factor['named']): string => words[settings.locale][1];
  if (doubts) cursor.ask({ code: 'twoUnits' }, word, doubts.map(inFull));
  const count = cursor.peek(-2);
  if (unit && word.text === 'mil' && typed && settings.locale === 'es' && isWholeDigits(count)) {
    const choices = [`${count.text}000`, `${count.text} ${inFull(unit[0].named)}`];
    cursor.ask({ code: 'twoValues' }, cursor.spanFrom(count), choices);
  }
}

/** The power that "square", "cubic" or "linear" gives the length after it, or 0 where no such word stands. */
function powerBefore(cursor: Cursor): number {
  if (cursor.has('squareBefore')) return 2;
  if (cursor.has('cubicBefore')) return 3;
  return cursor.has('linear') ? 1 : 0;
}

/** One unit with its power: `ft²`, "square feet", "pies cuadrados". */
function readTerm(cursor: Cursor, belowLine: boolean): Factors | null {
  const before = powerBefore(cursor);
  const exponent = before > 0 && isLengthWord(cursor.peek(1)) ? before : 0;
  if (exponent > 0) cursor.take();
  const word = cursor.peek();
  if (!word.meaning.unit) return null;
  cursor.take();
  askWhichUnit(cursor, word);
  return raised(word.meaning.unit, exponent || readPowerAfter(cursor, word, belowLine));
}

const asForce = (factors: Factors): Factors => {
  const { symbol } = factors[0].named;
  return symbol === 'lb' || symbol === 'oz' ? [{ ...factors[0], named: namedUnit(`${symbol}f`) }] : factors;
};

/** Two units side by side are a product only where the trades say them so: "foot pounds", `kN m`, `kW h`. */
function readPair(cursor: Cursor, first: Factors): Factors | null {
  const second = readTerm(cursor, false);
  if (!second) return null;
  if (measures(first, LENGTH) && measures(asForce(second), FORCE)) return [...asForce(second), ...first];
  if (measures(asForce(first), FORCE) && measures(second, LENGTH)) return [...asForce(first), ...second];
  return measures(first, POWER) && measures(second, TIME) ? [...first, ...second] : null;
}

function readDivisor(cursor: Cursor): Factors | null {
  if (cursor.has('each') && measures(cursor.peek(1).meaning.unit, TIME)) cursor.take();
  else if (!cursor.skip('per')) return null;
  if (cursor.skip('open')) {
    const inside = readFactors(cursor);
    return cursor.skip('close') ? inside : null;
  }
  const term = readTerm(cursor, true);
  // "Por metro y medio" multiplies by a metre and a half.
  return cursor.has('and') || cursor.peek().meaning.cardinal !== undefined ? null : term;
}

/** A spaced `*` before a bare unit is more likely a product that lost its number. */
function readMultiplier(cursor: Cursor): Factors | null {
  if (cursor.peek().text !== '·' && !cursor.hasTight('*')) return null;
  cursor.take();
  return readTerm(cursor, false);
}

function readFactors(cursor: Cursor): Factors | null {
  const first = readTerm(cursor, false);
  if (!first || cursor.done || cursor.peek().type === 'digits') return first;
  let factors = (cursor.peek().meaning.unit && cursor.tryTo(() => readPair(cursor, first))) || first;
  let belowLine = false;
  while (cursor.has('times') || cursor.has('per') || cursor.has('each')) {
    // `W/m·K` is printed for W/(m·K), while `*` runs from left to right as it does in RPL.
    belowLine = !cursor.has('times') || (belowLine && cursor.peek().text === '·');
    const more = cursor.tryTo(cursor.has('times') ? readMultiplier : readDivisor);
    if (!more) break;
    factors = factors.concat(raised(more, belowLine ? -1 : 1));
  }
  return factors;
}

export const unitFrom = (factors: Factors): Unit =>
  factors.length === 1 && factors[0].power === 1 ? parseUnit(factors[0].named.symbol) : unitOf(factors);

/** A whole unit, however it is written: `km/h`, "miles an hour", `J/(kg·K)`. */
export function readUnit(cursor: Cursor): Unit | null {
  const factors = readFactors(cursor);
  return factors && unitFrom(factors);
}
