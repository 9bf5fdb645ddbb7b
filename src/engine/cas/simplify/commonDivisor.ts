import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { flooredRemainder } from '../../numbers/integers';
import { log10 } from '../integers';
import { commonFactor } from '../polynomial/gcd';
import { heightOf, integerContent, mapIntegers, nestedOf, quotientOf, valueAt, type Nested } from './nested';

const POINTS_TO_TRY = 6;

/** The polynomial that has this value at the point and coefficients below half of the point. */
function readDigits(value: Nested, point: bigint): Nested {
  const half = point / 2n;
  const digitOf = (n: bigint): bigint => flooredRemainder(n + half, point) - half;
  const digits: Nested[] = [];
  for (let rest = value; rest !== 0n; rest = mapIntegers(rest, (n) => (n - digitOf(n)) / point)) {
    digits.push(mapIntegers(rest, digitOf));
  }
  return nestedOf(digits);
}

function primitive(polynomial: Nested): Nested {
  const content = integerContent(polynomial);
  return content === 1n ? polynomial : mapIntegers(polynomial, (n) => n / content);
}

/** The method of Char, Geddes and Gonnet: read the divisor of two values at a large point, and prove it by division. */
function* divisorByValues(a: Nested, b: Nested, degree: number): Job<Nested> {
  const [lower, higher] = [heightOf(a), heightOf(b)].sort((first, second) => (first < second ? -1 : 1));
  let point = 2n * lower + 29n;
  for (let tries = 0; tries < POINTS_TO_TRY; tries++, point = point * 19n + 4n) {
    if (log10(higher) + degree * log10(point) > LIMITS.exactDigits) break;
    yield;
    const guess = primitive(readDigits(yield* commonDivisor(valueAt(a, point), valueAt(b, point)), point));
    if (quotientOf(a, guess) !== undefined && quotientOf(b, guess) !== undefined) return guess;
  }
  return 1n;
}

const isInOneVariable = (polynomial: Nested): polynomial is readonly bigint[] =>
  typeof polynomial !== 'bigint' && polynomial.every((part) => typeof part === 'bigint');

/** Always a common divisor, and the greatest unless finding that would take numbers past the limit. */
export function* commonDivisor(a: Nested, b: Nested): Job<Nested> {
  if (a === 0n || b === 0n) return a === 0n ? b : a;
  const content = integerContent(a, integerContent(b));
  if (typeof a === 'bigint' || typeof b === 'bigint') return content;
  if (a.length === 1 || b.length === 1) {
    let divisor: Nested = 0n;
    for (const part of a.concat(b)) if (divisor !== 1n) divisor = yield* commonDivisor(divisor, part);
    return nestedOf([divisor]);
  }
  if (quotientOf(a, b) !== undefined) return b;
  if (quotientOf(b, a) !== undefined) return a;
  const [left, right] = [primitive(a), primitive(b)];
  const divisor =
    isInOneVariable(left) && isInOneVariable(right)
      ? (yield* commonFactor(left, right)).common
      : yield* divisorByValues(left, right, Math.max(a.length, b.length) - 1);
  return mapIntegers(divisor, (n) => n * content);
}
