import { failPastLimit } from '../errors';
import type { Job } from '../job';
import { LIMITS } from '../limits';
import { properDivisor } from './ellipticCurves';
import { wholeSquareRoot } from './integers';
import { isPrime, primesUpTo } from './primes';

const TRIAL_DIVISORS = primesUpTo(5000).map(BigInt);

const ascending = (a: bigint, b: bigint): number => Number(a - b);

function* largePrimesOf(n: bigint): Job<bigint[]> {
  if (n === 1n) return [];
  if (isPrime(n)) return [n];
  const root = wholeSquareRoot(n);
  const divisor = root * root === n ? root : yield* properDivisor(n);
  return [...(yield* largePrimesOf(divisor)), ...(yield* largePrimesOf(n / divisor))];
}

/** Each prime of a positive number, ascending, with its power. */
export function* primePowers(n: bigint): Job<[prime: bigint, power: number][]> {
  const primes: bigint[] = [];
  let rest = n;
  for (const prime of TRIAL_DIVISORS) {
    if (prime * prime > rest) break;
    for (; rest % prime === 0n; rest /= prime) primes.push(prime);
  }
  const powers = new Map<bigint, number>();
  for (const prime of primes.concat(yield* largePrimesOf(rest)).sort(ascending)) {
    powers.set(prime, (powers.get(prime) ?? 0) + 1);
  }
  return [...powers];
}

export function* divisors(n: bigint): Job<bigint[]> {
  const powers = yield* primePowers(n);
  const count = powers.reduce((total, [, power]) => total * (power + 1), 1);
  // Divisors pair off into products of n, so on average each has half its digits, and a space.
  if (count * (String(n).length / 2 + 1) > LIMITS.textLength) failPastLimit('textLength');
  const found = [1n];
  for (const [prime, power] of powers) {
    const added = found.length * power;
    for (let index = 0; index < added; index++) found.push(found[index] * prime);
  }
  return found.sort(ascending);
}

export function* totient(n: bigint): Job<bigint> {
  return (yield* primePowers(n)).reduce((count, [prime]) => (count / prime) * (prime - 1n), n);
}
