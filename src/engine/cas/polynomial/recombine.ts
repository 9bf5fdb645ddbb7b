import { fail } from '../../errors';
import type { Job } from '../../job';
import type { Lifted } from './hensel';
import { exactQuotient, leadOf, primitivePart, product, type Polynomial } from './polynomial';
import { centred } from './primeField';

/** The modulus must exceed every coefficient of a true factor by this many bits. */
export const SPARE_BITS = 40;

const TRACE_TOLERANCE = 2 ** (8 - SPARE_BITS);
const MOST_SUBSETS = 2 ** 25;
const SUBSETS_BETWEEN_PAUSES = 2 ** 14;

/** Steps to the next subset of the same size, in place. Gives `false` after the last. */
function advance(subset: number[], count: number): boolean {
  let place = subset.length - 1;
  while (place >= 0 && subset[place] === count - subset.length + place) place--;
  if (place < 0) return false;
  for (let index = subset[place] + 1; place < subset.length;) subset[place++] = index++;
  return true;
}

/**
 * Each factor's second coefficient as a share of the modulus. These add up in a product, and a true factor's
 * coefficients are tiny beside the modulus, so nearly every false subset is ruled out by a sum of doubles.
 */
function traceShares({ factors, modulus }: Lifted, lead: bigint): number[] {
  return factors.map((factor) => {
    const trace = (lead * factor[factor.length - 2]) % modulus;
    return Number((trace << 52n) / modulus) / 2 ** 52;
  });
}

/** Finds which products of the lifted factors are the factors over the integers, trying small subsets first. */
export function* recombine(polynomial: Polynomial, lifted: Lifted, leastSize = 1): Job<Polynomial[]> {
  const { factors, modulus } = lifted;
  const lead = leadOf(polynomial);
  const shares = traceShares(lifted, lead);
  let tried = 0;
  for (let size = leastSize; 2 * size <= factors.length; size++) {
    const subset = Array.from({ length: size }, (_, index) => index);
    do {
      if (++tried > MOST_SUBSETS) fail('noResult');
      if (tried % SUBSETS_BETWEEN_PAUSES === 0) yield;
      let share = 0;
      for (let place = 0; place < size; place++) share += shares[subset[place]];
      if (Math.abs(share - Math.round(share)) > TRACE_TOLERANCE) continue;

      const [constant] = centred([subset.reduce((all, index) => (all * factors[index][0]) % modulus, lead)], modulus);
      if (!constant || (lead * polynomial[0]) % constant !== 0n) continue;
      const factor = primitivePart(
        subset.reduce<Polynomial>((all, index) => centred(product(all, factors[index]), modulus), [lead]),
      );
      const rest = exactQuotient(polynomial, factor);
      yield;
      if (!rest) continue;
      const unused = factors.filter((_, index) => !subset.includes(index));
      return [factor, ...(yield* recombine(rest, { factors: unused, modulus }, size))];
    } while (advance(subset, factors.length));
  }
  return [polynomial];
}
