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

function valueFor(parameter: string, trial: number, spread: number): Rational {
  const [digits, size, sign] = [0, 1, 2].map((draw) => scatter(parameter, 3 * trial + draw));

  const magnitude = Q.power(Q.TWO, BigInt(Math.round((2 * size - 1) * spread) - 20));
  const isNegative = trial >= POSITIVE_SAMPLES && trial % 3 !== 0 && sign < 0.5;
  return Q.multiply(magnitude, Q.of(BigInt(Math.floor((1 + digits) * 2 ** 20) * (isNegative ? -1 : 1))));
}

/** Arbitrary values for the parameters, up to `spread` doublings away from 1. In early trials all are positive. */
export const sampleFor =
  (trial: number, spread: number = 2): Sample =>
  (parameter) =>
    rational(valueFor(exprSource(parameter), trial, spread));
