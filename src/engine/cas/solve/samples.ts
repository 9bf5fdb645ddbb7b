import { exprSource } from '../../rpl/source';
import { rational } from '../interval/formula';
import * as Q from '../rational';
import type { Rational } from '../rational';
import type { Sample } from './unknown';

const MODULUS = 2 ** 31 - 1;
const POSITIVE_SAMPLES = 12;

/** The same for the same text and seed, between 0 and 1. */
function scatter(text: string, seed: number): number {
  let state = seed + 1;
  for (const character of `${text}···`) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x2c1b3c6d);
    state ^= state >>> 15;
  }
  return (state >>> 1) / MODULUS;
}

function valueFor(parameter: string, trial: number): Rational {
  const [digits, size, sign] = [0, 1, 2].map((draw) => scatter(parameter, 3 * trial + draw));
  const spread = trial % 2 === 0 ? 2 : trial / 2;
  const magnitude = Q.power(Q.TWO, BigInt(Math.round((2 * size - 1) * spread) - 20));
  const isNegative = trial >= POSITIVE_SAMPLES && trial % 3 !== 0 && sign < 0.5;
  return Q.multiply(magnitude, Q.of(BigInt(Math.floor((1 + digits) * 2 ** 20) * (isNegative ? -1 : 1))));
}

/** Arbitrary values for the parameters. Early trials are positive and modest, and later ones of any sign and size. */
export const sampleFor =
  (trial: number): Sample =>
  (parameter) =>
    rational(valueFor(exprSource(parameter), trial));
