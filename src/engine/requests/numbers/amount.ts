import type { Span } from '../../errors';
import { ONE, over, parseReal, plus, Real, realOf, times } from '../../numbers/real';
import { FINEST_DENOMINATOR } from '../../tape/marks';
import type { Cursor } from '../cursor';
import type { Token } from '../lexer/tokens';
import { isLengthWord, takesArticle } from '../measures/unitPhrase';
import { readCardinal, readDecimals, type Cardinal } from './cardinals';
import { isWholeDigits, parseWhole, SHORT_WHOLE, takeDigits } from './digits';
import {
  fractionOf,
  fractionText,
  isProper,
  isTapeFraction,
  readDenominator,
  readFraction,
  readSpacedFraction,
  readSpokenFraction,
  readWrittenFraction,
  type Fraction,
} from './fractions';

/** A number as it was given, in digits or in words. */
export interface Amount {
  readonly value: Real;
  /** Its digits, where it is or starts with a whole number. */
  readonly whole?: string;
  readonly fraction?: Fraction;
}

export function amountOf(fraction: Fraction, whole?: string): Amount {
  const { numerator, denominator } = fraction;
  // So few 64ths are exact in a double, and print in under 15 digits.
  if (FINEST_DENOMINATOR % Number(denominator) === 0 && numerator.length + (whole?.length ?? 0) <= SHORT_WHOLE) {
    return { value: new Real(Number(whole ?? 0) + Number(numerator) / Number(denominator)), whole, fraction };
  }
  const part = over(parseWhole(numerator), parseWhole(denominator));
  return { value: whole === undefined ? part : plus(parseWhole(whole), part), whole, fraction };
}

export const startsNumber = ({ type, meaning }: Token): boolean =>
  type === 'digits' || type === 'glyphFraction' || meaning.cardinal !== undefined;

function askMixedOrFraction(cursor: Cursor, span: Span, mixed: string, fraction: Fraction): never {
  const text = fractionText(fraction);
  // Without brackets, 23/16 of an inch would be asked about again, as 2 3/16.
  return cursor.ask({ code: 'twoValues' }, span, [
    mixed,
    cursor.reading(span, isProper(fraction) ? text : `(${text})`, text),
  ]);
}

/** "Treinta y tres cuartos" is 30 3/4 and "twenty three sixty-fourths" is 23/64, but some words can be either. */
function splitNumerator(cursor: Cursor, { value, seams }: Cardinal, denominator: number, span: Span): Amount {
  const unsplit = fractionOf(value, denominator);
  const possible = seams.filter(({ before }) => value - before < denominator);
  const seam = possible.find(({ joined }) => joined) ?? possible[0];
  if (!seam) return amountOf(unsplit);

  const rest = fractionOf(value - seam.before, denominator);
  if (seam.joined !== isProper(unsplit)) return seam.joined ? amountOf(rest, String(seam.before)) : amountOf(unsplit);
  return askMixedOrFraction(cursor, span, `${seam.before} ${fractionText(rest)}`, unsplit);
}

/** The fraction whose numerator has just been read, if a denominator follows. */
function readAsNumerator(cursor: Cursor, cardinal: Cardinal, first: Token): Amount | null {
  const { singular } = cursor.peek().meaning;
  const denominator = readDenominator(cursor);
  if (denominator === null) return null;
  const span = cursor.spanFrom(first);
  const amount = splitNumerator(cursor, cardinal, denominator, span);
  // "Six half" and "seven quarter inches" may have lost an "and a".
  if (singular && amount.whole === undefined && cardinal.value >= denominator) {
    askMixedOrFraction(cursor, span, `${cardinal.value} 1/${denominator}`, fractionOf(cardinal.value, denominator));
  }
  return amount;
}

/** The fraction of a mixed number: `3 1/2`, `3-1/2`, "three and a half". */
function readMixedPart(cursor: Cursor, whole: string, start: Token): Fraction | null {
  const joined = cursor.skip('and') || (cursor.peek().type === 'word' && cursor.skip('with'));
  const hyphened = !joined && cursor.hasTight('-');
  if (hyphened) cursor.take();
  const first = cursor.peek();
  const fraction = readFraction(cursor);
  if (!fraction) return null;
  if (!isProper(fraction) && Number(fraction.denominator) !== 0) {
    return hyphened ? null : cursor.refuse({ code: 'improperPart' }, cursor.spanFrom(first));
  }
  if (hyphened && !isTapeFraction(fraction) && !cursor.peek().meaning.unit) {
    const choices = [' ', ' - '].map((link) => whole + link + fractionText(fraction));
    cursor.ask({ code: 'joinOrSubtract' }, cursor.spanFrom(start), choices);
  }
  // "Three one hundredths" is not 3 1/100.
  return !joined && first.type === 'word' && Number(fraction.denominator) > FINEST_DENOMINATOR ? null : fraction;
}

/** `7.5/2 in` is a quotient in inches, but pipe catalogues print 1 1/2″ as `1.1/2"`. */
function readDecimalOver(cursor: Cursor, digits: string, first: Token): Amount {
  cursor.take();
  const denominator = cursor.take().text;
  const [whole, numerator] = digits.split('.');
  if (isTapeFraction({ numerator, denominator })) {
    const mixed = `${whole} ${numerator}/${denominator}`;
    cursor.ask({ code: 'twoValues' }, cursor.spanFrom(first), [mixed, `(${digits} ÷ ${denominator})`]);
  }
  return { value: over(parseReal(digits), parseWhole(denominator)) };
}

function withScale(cursor: Cursor, digits: string): Amount {
  const { scale } = cursor.peek().meaning;
  if (scale) cursor.take();
  return { value: scale ? times(parseReal(digits), realOf(scale)) : parseReal(digits) };
}

function afterWhole(cursor: Cursor, whole: string, cardinal: Cardinal, first: Token): Amount {
  const decimals = cursor.tryTo(readDecimals);
  if (decimals !== null) return withScale(cursor, `${whole}.${decimals}`);
  if (first.type === 'digits' && cursor.peek().meaning.scale) return withScale(cursor, whole);
  const spokenFraction = Number.isSafeInteger(cardinal.value) && readAsNumerator(cursor, cardinal, first);
  if (spokenFraction) return spokenFraction;
  const fraction = cursor.tryTo(() => readMixedPart(cursor, whole, first));
  return fraction ? amountOf(fraction, whole) : { value: parseWhole(whole), whole };
}

export function readAmount(cursor: Cursor): Amount | null {
  const first = cursor.peek();
  if (cursor.peek(1).meaning.unit && !cursor.has('article', 1) && isWholeDigits(first)) {
    return { value: parseWhole(first.text), whole: cursor.take().text };
  }
  const isDivisor = cursor.has('divide', -1) || cursor.has('power', -1);
  const fraction = readWrittenFraction(cursor) ?? (isDivisor ? null : cursor.tryTo(readSpacedFraction));
  if (fraction) return amountOf(fraction);

  if (first.type === 'digits') {
    const digits = takeDigits(cursor);
    if (/^\d+$/.test(digits)) return afterWhole(cursor, digits, { value: Number(digits), seams: [] }, first);
    const overLength = cursor.hasTight('/') && isWholeDigits(cursor.peek(1)) && isLengthWord(cursor.peek(2));
    return overLength && !isDivisor ? readDecimalOver(cursor, digits, first) : withScale(cursor, digits);
  }

  if (cursor.has('article') && cursor.peek(1).meaning.scale) cursor.take();
  const cardinal = readCardinal(cursor);
  if (cardinal) return afterWhole(cursor, String(cardinal.value), cardinal, first);
  const decimals = cursor.tryTo(readDecimals);
  if (decimals !== null) return withScale(cursor, `0.${decimals}`);
  const spoken = cursor.tryTo(readSpokenFraction);
  if (spoken) return amountOf(spoken);
  const namesUnit = takesArticle(cursor.peek(1)) || (cursor.at === 0 && cursor.peek(1).meaning.unit);
  return namesUnit && cursor.skip('article') ? { value: ONE, whole: '1' } : null;
}
