import { Decimal } from 'decimal.js';
import { fail } from '../errors';

/** The digits that display, comparisons and rounding see. */
export const DIGITS = 32;
/** With the guard digits, which let a third times three come back as 1. */
export const CARRIED_DIGITS = 40;
export const MAX_EXPONENT = 999_999;

// The exponent's range is left to `checked`: decimal.js stalls in some functions when it has a `maxE` of its own.
export const Real = Decimal.clone({ defaults: true, precision: CARRIED_DIGITS, rounding: Decimal.ROUND_HALF_UP });
export type Real = Decimal;

export const ZERO = new Real(0);
export const ONE = new Real(1);
export const PI = new Real('3.141592653589793238462643383279502884197');
export const E = new Real('2.718281828459045235360287471352662497757');

/** decimal.js keeps seven digits to a word, so this many words hold no guard digit. */
const SHORT_WORDS = 4;

/** The value without its guard digits. */
export const settled = (x: Real): Real => (x.d.length <= SHORT_WORDS ? x : x.toSignificantDigits(DIGITS));

/** Refuses a result that is out of range, and turns -0 into 0. */
export function checked(x: Real): Real {
  if (x.e < MAX_EXPONENT && x.e > -MAX_EXPONENT) return x.e === 0 && x.isZero() ? ZERO : x;
  if (x.isNaN()) fail('undefinedResult');
  if (!x.isFinite() || settled(x).e > MAX_EXPONENT) fail('overflow');
  if (settled(x).e < -MAX_EXPONENT) fail('underflow');
  return x;
}

/** A computed or stored number as a real, with its guard digits. */
export const realOf = (value: Decimal.Value): Real => checked(new Real(value).toSignificantDigits());

/** A well-formed number as a person wrote it (`-1.5E3`, `.5`, `5.`), rounded to 32 digits. */
export function parseReal(text: string): Real {
  const x = new Real(text);
  // decimal.js reads an exponent below -9E15 as 0.
  if (x.isZero() && /^[^eE]*[1-9]/.test(text)) fail('underflow');
  return settled(checked(x));
}

/** What is left of two values that agree in their 32 digits is noise. */
function withoutNoise(result: Real, x: Real, y: Real): Real {
  const cancelled = result.e <= x.e - (DIGITS - 2) && settled(x).abs().eq(settled(y).abs());
  return cancelled ? ZERO : result;
}

export const plus = (x: Real, y: Real): Real => checked(withoutNoise(x.plus(y), x, y));

/** For a step that may be out of range on the way to a result that is not. */
export const uncheckedMinus = (x: Real, y: Real): Real => withoutNoise(x.minus(y), x, y);

export const minus = (x: Real, y: Real): Real => checked(uncheckedMinus(x, y));

export const times = (x: Real, y: Real): Real => checked(x.times(y));

export const over = (x: Real, y: Real): Real => (y.isZero() ? fail('divisionByZero') : checked(x.dividedBy(y)));

export const negated = (x: Real): Real => (x.isZero() ? ZERO : x.negated());

/** -1, 0 or 1, by the 32 digits. */
export const compareReals = (x: Real, y: Real): number => settled(x).comparedTo(settled(y));

export const isWhole = (x: Real): boolean => settled(x).isInteger();

/** A value whose 32 digits are whole counts as that whole number, so that it lands on a function's zero or pole. */
export function snapped(x: Real): Real {
  const shown = settled(x);
  return shown.isInteger() ? shown : x;
}
