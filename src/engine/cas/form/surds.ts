import { gcd } from '../../numbers/integers';
import { bitLength, integerRoot } from '../integers';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { factorOf, type Factor } from './sum';

interface PrimePower {
  readonly base: bigint;
  readonly count: bigint;
}

const TRIAL_BITS = 12;
const TRIAL_BOUND = 2n ** BigInt(TRIAL_BITS);
const HIGHEST_INDEX_TRIED = 64;

/** For a number that has no prime factor below the trial bound. */
function asHighestPower(n: bigint): PrimePower {
  const highest = Math.min(bitLength(n) / TRIAL_BITS, HIGHEST_INDEX_TRIED);
  for (let index = 2; index <= highest; index += index === 2 ? 1 : 2) {
    const root = integerRoot(n, index);
    if (root ** BigInt(index) !== n) continue;
    const { base, count } = asHighestPower(root);
    return { base, count: count * BigInt(index) };
  }
  return { base: n, count: 1n };
}

/** Splits off the small primes. What remains may be composite, which leaves a surd less tidy but still right. */
function primePowers(n: bigint): PrimePower[] {
  const powers: PrimePower[] = [];
  let rest = n;
  let base = 2n;
  for (; base < TRIAL_BOUND && base * base <= rest; base += base === 2n ? 1n : 2n) {
    let count = 0n;
    for (; rest % base === 0n; count++) rest /= base;
    if (count > 0n) powers.push({ base, count });
  }
  if (rest > 1n) powers.push(base < TRIAL_BOUND ? { base: rest, count: 1n } : asHighestPower(rest));
  return powers;
}

const primePowersOf = ({ numerator, denominator }: Rational): PrimePower[] =>
  primePowers(numerator).concat(primePowers(denominator).map(({ base, count }) => ({ base, count: -count })));

/** A power of a positive fraction as powers of primes, whose exponents have yet to be brought between 0 and 1. */
export const surdFactors = (value: Rational, exponent: Rational): Factor[] =>
  primePowersOf(value).map(({ base, count }) =>
    factorOf({ type: 'surd', base, key: `#${base}` }, Q.multiply(exponent, Q.of(count))),
  );

const multipliedOut = (powers: readonly PrimePower[], index: bigint): Rational =>
  powers.reduce((total, { base, count }) => Q.multiply(total, Q.power(Q.of(base), count / index)), Q.ONE);

/** What comes out from under a root of a positive fraction: 2 for the square root of 12. */
export const wholeRootPart = (value: Rational, index: bigint): Rational => multipliedOut(primePowersOf(value), index);

/** A positive fraction other than 1 as the highest power of another: 8/27 is (2/3)³. */
export function asPerfectPower(value: Rational): { root: Rational; index: bigint } {
  const powers = primePowersOf(value);
  const index = powers.reduce((shared, { count }) => gcd(shared, count), 0n);
  return { root: multipliedOut(powers, index), index };
}
