import { realOf, type Real } from './real';

/** A real as `coefficient × 10^exponent`, for exact work in BigInts. */
interface Scaled {
  readonly coefficient: bigint;
  readonly exponent: number;
}

const WORD_DIGITS = 7;
const WORD = 10_000_000n;

const powersOfTen = [1n];

/** For exponents in the hundreds at most: every lower power is kept. */
export function tenTo(exponent: number): bigint {
  while (powersOfTen.length <= exponent) powersOfTen.push(powersOfTen[powersOfTen.length - 1] * 10n);
  return powersOfTen[exponent];
}

export function toScaled(x: Real): Scaled {
  let size = 0n;
  for (const word of x.d) size = size * WORD + BigInt(word);
  const exponent = WORD_DIGITS * (Math.floor(x.e / WORD_DIGITS) - x.d.length + 1);
  return { coefficient: x.isNegative() ? -size : size, exponent };
}

export const fromScaled = (coefficient: bigint, exponent: number): Real => realOf(`${coefficient}e${exponent}`);
