import { commonFactors, dividedBy } from '../form/fraction';
import { addAll, type Sum } from '../form/sum';
import { normalTerm } from '../form/term';
import type { Polynomial } from '../polynomial/polynomial';
import * as Q from '../rational';
import { degreeIn, variablePower, type Ring } from './ring';

interface Packing {
  readonly degree: number;
  pack(): Polynomial;
  /** The sum that a factor of the stand-in would stand for. */
  unpack(packed: Polynomial): Sum;
}

const totalOf = (numbers: readonly number[]): number => numbers.reduce((total, number) => total + number, 0);

/**
 * Kronecker's stand-in in one variable t, for a sum with whole coefficients: the variables become t, t^m, t^(m·n) and
 * so on. Where all terms have the same total degree, the last variable becomes 1, since its power follows.
 */
export function packing(sum: Sum, ring: Ring): Packing {
  const degrees = sum.map((term) => ring.map((variable) => degreeIn(term, variable)));
  const isHomogeneous = degrees.every((own) => totalOf(own) === totalOf(degrees[0]));
  const sizes = (isHomogeneous ? ring.slice(0, -1) : ring).map(
    (_, place) => 1 + degrees.reduce((most, own) => Math.max(most, own[place]), 0),
  );
  const weights = sizes.map((_, place) => sizes.slice(0, place).reduce((weight, size) => weight * size, 1));
  const powers = degrees.map((own) => totalOf(weights.map((weight, place) => weight * own[place])));
  const degree = powers.reduce((most, power) => Math.max(most, power));
  const termAt = (coefficient: bigint, power: number, { length }: Polynomial): Sum => {
    if (coefficient === 0n) return [];
    const own = sizes.map((size, place) => Math.floor(power / weights[place]) % size);
    own.push(length - 1 - totalOf(own));
    return [
      normalTerm(
        Q.of(coefficient),
        ring.map((variable, place) => variablePower(variable, own[place])),
      ),
    ];
  };
  return {
    degree,
    pack: () =>
      Array.from({ length: degree + 1 }, (_, power) => sum[powers.indexOf(power)]?.coefficient.numerator ?? 0n),
    unpack(packed) {
      const terms = addAll(packed.map(termAt));
      return isHomogeneous ? dividedBy(terms, normalTerm(Q.ONE, commonFactors(terms))) : terms;
    },
  };
}
