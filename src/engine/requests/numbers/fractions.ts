import { FINEST_DENOMINATOR } from '../../tape/marks';
import type { Cursor } from '../cursor';
import { isLengthWord } from '../measures/unitPhrase';
import { readCardinal } from './cardinals';
import { isWholeDigits } from './digits';

/** Both parts are digits, so that neither loses any. */
export interface Fraction {
  readonly numerator: string;
  readonly denominator: string;
}

export const fractionOf = (numerator: number | string, denominator: number | string): Fraction => ({
  numerator: String(numerator),
  denominator: String(denominator),
});

export const fractionText = ({ numerator, denominator }: Fraction): string => `${numerator}/${denominator}`;

export const isProper = ({ numerator, denominator }: Fraction): boolean => Number(numerator) < Number(denominator);

/** A fraction as a tape is marked: below 1, in lowest terms, and over a power of two. */
export const isTapeFraction = (fraction: Fraction): boolean =>
  isProper(fraction) && Number(fraction.numerator) % 2 === 1 && FINEST_DENOMINATOR % Number(fraction.denominator) === 0;

/** Takes "eighths" or "thirty seconds" from after a numerator. */
export function readDenominator(cursor: Cursor): number | null {
  const { meaning, text } = cursor.peek();
  if (meaning.denominator) return cursor.take().meaning.denominator ?? null;
  if ((meaning.cardinal !== 30 && text !== '30') || !cursor.has('second', 1)) return null;
  cursor.at += 2;
  return 32;
}

/** `3/8` or `⅜`. */
export function readWrittenFraction(cursor: Cursor): Fraction | null {
  const top = cursor.peek();
  if (top.type === 'glyphFraction') {
    const [numerator, denominator] = cursor.take().text.split('/');
    return { numerator, denominator };
  }
  if (!cursor.hasTight('/', 1) || !isWholeDigits(top)) return null;
  const bottom = cursor.peek(2);
  const denominator = isWholeDigits(bottom) ? bottom.text : bottom.meaning.denominator;
  if (denominator === undefined) return null;
  cursor.at += 3;
  return fractionOf(top.text, denominator);
}

function readWhole(cursor: Cursor): number | string | null {
  return isWholeDigits(cursor.peek()) ? cursor.take().text : (readCardinal(cursor)?.value ?? null);
}

/** `3 / 8 in` or "three over eight inches". Only a length after it keeps it from being a division. */
export function readSpacedFraction(cursor: Cursor): Fraction | null {
  const numerator = readWhole(cursor);
  if (numerator === null || !cursor.skip('fractionBar')) return null;
  const denominator = readWhole(cursor);
  if (denominator === null) return null;
  return isLengthWord(cursor.peek()) || cursor.has('of') ? fractionOf(numerator, denominator) : null;
}

/** "Three eighths", "7 16ths", "a quarter" or a bare "half". */
export function readSpokenFraction(cursor: Cursor): Fraction | null {
  const numerator = cursor.skip('article') ? 1 : readWhole(cursor);
  if (numerator === null && !cursor.peek().meaning.singular) return null;
  const denominator = readDenominator(cursor);
  return denominator === null ? null : fractionOf(numerator ?? 1, denominator);
}

/** A fraction in any form, with no whole number before it. */
export function readFraction(cursor: Cursor): Fraction | null {
  if (cursor.peek().type === 'symbol' || cursor.done) return null;
  return readWrittenFraction(cursor) ?? cursor.tryTo(readSpokenFraction) ?? cursor.tryTo(readSpacedFraction);
}
