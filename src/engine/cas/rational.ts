import { fail, failPastLimit } from '../errors';
import { LIMITS } from '../limits';
import { abs as absolute, gcd, lcm } from '../numbers/integers';
import { log10 } from './integers';

/** A fraction in lowest terms, with a positive denominator. */
export interface Rational {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

const TOO_HIGH = 10n ** BigInt(LIMITS.exactDigits);
const TOO_LOW = -TOO_HIGH;

function bounded(numerator: bigint, denominator: bigint): Rational {
  if (numerator >= TOO_HIGH || numerator <= TOO_LOW || denominator >= TOO_HIGH) failPastLimit('exactDigits');
  return { numerator, denominator };
}

export function of(numerator: bigint, denominator: bigint = 1n): Rational {
  if (denominator === 1n) return bounded(numerator, 1n);
  if (denominator === 0n) fail('divisionByZero');
  const divisor = denominator < 0n ? -gcd(numerator, denominator) : gcd(numerator, denominator);
  return bounded(numerator / divisor, denominator / divisor);
}

export const ZERO = of(0n);
export const ONE = of(1n);
export const TWO = of(2n);
export const HALF = of(1n, 2n);
export const MINUS_ONE = of(-1n);

export const isZero = (x: Rational): boolean => x.numerator === 0n;
export const isOne = (x: Rational): boolean => x === ONE || (x.numerator === 1n && x.denominator === 1n);
export const isWhole = (x: Rational): boolean => x.denominator === 1n;
export const isEven = (x: Rational): boolean => x.denominator === 1n && x.numerator % 2n === 0n;
export const isOdd = (x: Rational): boolean => x.denominator === 1n && x.numerator % 2n !== 0n;
export const isNegative = (x: Rational): boolean => x.numerator < 0n;
export const equals = (x: Rational, y: Rational): boolean =>
  x.numerator === y.numerator && x.denominator === y.denominator;

export const negate = (x: Rational): Rational => ({ numerator: -x.numerator, denominator: x.denominator });
export const abs = (x: Rational): Rational => (isNegative(x) ? negate(x) : x);
export const signOf = (x: Rational): Rational => (isNegative(x) ? MINUS_ONE : isZero(x) ? ZERO : ONE);

export function invert({ numerator, denominator }: Rational): Rational {
  if (numerator === 0n) fail('divisionByZero');
  return { numerator: numerator < 0n ? -denominator : denominator, denominator: absolute(numerator) };
}

export function add(x: Rational, y: Rational): Rational {
  if (x.denominator === y.denominator) return of(x.numerator + y.numerator, x.denominator);
  const shared = gcd(x.denominator, y.denominator);
  const numerator = x.numerator * (y.denominator / shared) + y.numerator * (x.denominator / shared);
  const divisor = gcd(numerator, shared);
  return bounded(numerator / divisor, (x.denominator / shared) * (y.denominator / divisor));
}

export const subtract = (x: Rational, y: Rational): Rational => add(x, negate(y));

export function multiply(x: Rational, y: Rational): Rational {
  if (x === ONE || y === ONE) return x === ONE ? y : x;
  if (x.denominator === 1n && y.denominator === 1n) return bounded(x.numerator * y.numerator, 1n);
  const first = gcd(x.numerator, y.denominator);
  const second = gcd(y.numerator, x.denominator);
  return bounded((x.numerator / first) * (y.numerator / second), (x.denominator / second) * (y.denominator / first));
}

export const divide = (x: Rational, y: Rational): Rational => (y === ONE ? x : multiply(x, invert(y)));

export function power(x: Rational, exponent: bigint): Rational {
  if (x === ONE || exponent === 0n) return ONE;
  if (exponent < 0n) return power(invert(x), -exponent);
  if (x.denominator === 1n && absolute(x.numerator) <= 1n) return exponent % 2n === 0n ? abs(x) : x;
  const digits = Number(exponent) * Math.max(log10(x.numerator), log10(x.denominator));
  if (digits > LIMITS.exactDigits) failPastLimit('exactDigits');
  return bounded(x.numerator ** exponent, x.denominator ** exponent);
}

export function compare(x: Rational, y: Rational): number {
  const difference = x.numerator * y.denominator - y.numerator * x.denominator;
  return difference === 0n ? 0 : difference < 0n ? -1 : 1;
}

export const floor = ({ numerator, denominator }: Rational): bigint =>
  (numerator < 0n ? numerator - denominator + 1n : numerator) / denominator;

/** The greatest fraction of which both are whole multiples. */
export const commonMeasure = (x: Rational, y: Rational): Rational =>
  bounded(gcd(x.numerator, y.numerator), y.denominator === 1n ? x.denominator : lcm(x.denominator, y.denominator));

export function toNumber({ numerator, denominator }: Rational): number {
  const top = Number(numerator);
  const bottom = Number(denominator);
  if (Number.isFinite(top) && Number.isFinite(bottom)) return top / bottom;
  return Math.sign(top) * 10 ** (log10(numerator) - log10(denominator));
}

export const toText = (x: Rational): string =>
  x.denominator === 1n ? `${x.numerator}` : `${x.numerator}/${x.denominator}`;

/** The fraction that a decimal such as `-1.25E-3` spells. */
export function parse(text: string): Rational {
  if (text.length > LIMITS.exactDigits) failPastLimit('exactDigits');
  if (!/[.E]/i.test(text)) return { numerator: BigInt(text), denominator: 1n };
  const [mantissa, exponent = '0'] = text.split(/E\+?/i);
  const [whole, decimals = ''] = mantissa.split('.');
  const digits = of(BigInt(whole + decimals));
  return isZero(digits) ? ZERO : multiply(digits, power(of(10n), BigInt(exponent) - BigInt(decimals.length)));
}
