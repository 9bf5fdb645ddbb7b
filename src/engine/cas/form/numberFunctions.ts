import { fail } from '../../errors';
import { gcd, lcm } from '../../numbers/integers';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { asRational, constant, type Sum } from './sum';

const isCount = (x: Rational): boolean => Q.isWhole(x) && !Q.isNegative(x);

const truncated = (x: Rational): Rational => Q.of(x.numerator / x.denominator);

function permutations(n: bigint, k: bigint): Rational {
  if (k > n) return Q.ZERO;
  let count = Q.ONE;
  for (let i = 0n; i < k; i++) count = Q.of(count.numerator * (n - i));
  return count;
}

function combinations(n: bigint, k: bigint): Rational {
  if (k > n) return Q.ZERO;
  let count = Q.ONE;
  for (let i = 0n; i < k && i < n - k; i++) count = Q.of((count.numerator * (n - i)) / (i + 1n));
  return count;
}

function factorial(x: Rational): Rational | undefined {
  if (!Q.isWhole(x)) return undefined;
  return Q.isNegative(x) ? fail('undefinedResult') : permutations(x.numerator, x.numerator);
}

export type NumberFunction = (x: Rational, y: Rational) => Rational | undefined;

export const NUMBER_FUNCTIONS: ReadonlyMap<string, NumberFunction> = new Map<string, NumberFunction>([
  ['FLOOR', (x) => Q.of(Q.floor(x))],
  ['CEIL', (x) => Q.of(-Q.floor(Q.negate(x)))],
  ['IP', truncated],
  ['FP', (x) => Q.subtract(x, truncated(x))],
  ['MOD', (x, y) => Q.subtract(x, Q.multiply(y, Q.of(Q.floor(Q.divide(x, y)))))],
  ['MIN', (x, y) => (Q.compare(x, y) <= 0 ? x : y)],
  ['MAX', (x, y) => (Q.compare(x, y) >= 0 ? x : y)],
  ['GCD', (m, n) => (Q.isWhole(m) && Q.isWhole(n) ? Q.of(gcd(m.numerator, n.numerator)) : undefined)],
  ['LCM', (m, n) => (Q.isWhole(m) && Q.isWhole(n) ? Q.of(lcm(m.numerator, n.numerator)) : undefined)],
  ['!', factorial],
  ['GAMMA', (x) => factorial(Q.subtract(x, Q.ONE))],
  ['PERM', (n, k) => (isCount(n) && isCount(k) ? permutations(n.numerator, k.numerator) : undefined)],
  ['COMB', (n, k) => (isCount(n) && isCount(k) ? combinations(n.numerator, k.numerator) : undefined)],
]);

/** The exact value of a rounding or counting function whose arguments are all numbers. */
export function atNumbers(name: string, args: readonly Sum[]): Sum | undefined {
  const numbers = args.map(asRational).filter((number) => number !== undefined);
  const value = numbers.length === args.length ? NUMBER_FUNCTIONS.get(name)?.(numbers[0], numbers[1]) : undefined;
  return value && constant(value);
}
