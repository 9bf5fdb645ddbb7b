import { exprSource } from '../../rpl/source';
import { rational } from '../interval/formula';
import * as Q from '../rational';
import type { Rational } from '../rational';
import type { Sample } from './unknown';

const MODULUS = 2 ** 31 - 1;
const POSITIVE_SAMPLES = 12;
/** A prime, so that even a huge sample is not whole: a whole exponent allows a negative base, and a general one does not. */
const DENOMINATOR = 1_048_573;

/** The same for the same text and seed, between 0 and 1. */
function scatter(text: string, seed: number): number {
  let state = seed + 1;
  for (const character of `${text}···`) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x2c1b3c6d);
    state ^= state >>> 15;
  }
  return (state >>> 1) / MODULUS;
}

export const isAllPositive = (trial: number): boolean => trial < POSITIVE_SAMPLES || trial % 3 === 0;

function valueFor(parameter: string, trial: number, spread: number): Rational {
  const [digits, size, sign] = [0, 1, 2].map((draw) => scatter(parameter, 3 * trial + draw));
  const magnitude = Q.power(Q.TWO, BigInt(Math.round((2 * size - 1) * spread)));
  const isNegative = !isAllPositive(trial) && sign < 0.5;
  return Q.multiply(
    magnitude,
    Q.of(BigInt(Math.floor((1 + digits) * DENOMINATOR) * (isNegative ? -1 : 1)), BigInt(DENOMINATOR)),
  );
}

/** Arbitrary values for the parameters, up to `spread` doublings away from 1. In early trials all are positive. */
export const sampleFor =
  (trial: number, spread: number = 2): Sample =>
  (parameter) =>
    rational(valueFor(exprSource(parameter), trial, spread));
