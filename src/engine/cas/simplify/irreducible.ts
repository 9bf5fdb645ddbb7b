import type { Sum } from '../form/sum';
import type { Polynomial } from '../polynomial/polynomial';
import * as Q from '../rational';

// Quick proofs that there is no factor to look for. Most sums have none, and a full search costs far more.

const POINTS_TO_TRY = 12;
const LARGEST_VALUE = 1e9;

/** m·v + r has no factor of several terms, where m is one term and v is nowhere else. */
export function hasLoneVariable(sum: Sum): boolean {
  const isLone = new Map<string, boolean>();
  for (const { factors } of sum) {
    for (const { atom, exponent } of factors) isLone.set(atom.key, !isLone.has(atom.key) && Q.isOne(exponent));
  }
  return [...isLone.values()].includes(true);
}

function hasTwoFactorsFrom(value: number, least: number): boolean {
  for (let divisor = least; divisor * divisor <= value; divisor++) if (value % divisor === 0) return true;
  return false;
}

/** At a whole point more than d away from every root, each factor has a whole value above d. */
export function hasUnsplittableValue(polynomial: Polynomial): boolean {
  const coefficients = polynomial.map(Number).reverse();
  const sizes = coefficients.map(Math.abs);
  const at = (terms: readonly number[], x: number): number => terms.reduce((total, term) => total * x + term);
  const outweighsTheRest = (x: number): boolean => 2 * sizes[0] * x ** (sizes.length - 1) > at(sizes, x);
  let rootBound = 1;
  while (!outweighsTheRest(rootBound) && rootBound < LARGEST_VALUE) rootBound *= 2;
  for (let gap = 1; gap <= POINTS_TO_TRY && at(sizes, rootBound + gap) < LARGEST_VALUE; gap++) {
    const values = [rootBound + gap, -rootBound - gap].map((x) => Math.abs(at(coefficients, x)));
    if (!values.every((value) => hasTwoFactorsFrom(value, gap + 1))) return true;
  }
  return false;
}
