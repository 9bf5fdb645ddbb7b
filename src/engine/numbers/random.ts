import type { Real } from './real';
import { fromScaled, tenTo } from './scaled';

const RANDOM_DIGITS = 15;
const INCREMENT = 0x9e3779b97f4a7c15n;

const wrapped = (n: bigint): bigint => BigInt.asUintN(64, n);

/** SplitMix64. */
function scrambled(state: bigint): bigint {
  const once = wrapped((state ^ (state >> 30n)) * 0xbf58476d1ce4e5b9n);
  const twice = wrapped((once ^ (once >> 27n)) * 0x94d049bb133111ebn);
  return twice ^ (twice >> 31n);
}

export function nextRandom(seed: string): { value: Real; seed: string } {
  const state = wrapped(BigInt(seed) + INCREMENT);
  return { value: fromScaled((scrambled(state) * tenTo(RANDOM_DIGITS)) >> 64n, -RANDOM_DIGITS), seed: String(state) };
}

export const seedFrom = (text: string): string =>
  String([...text].reduce((state, letter) => scrambled(wrapped(state + BigInt(letter.charCodeAt(0)))), 0n));
