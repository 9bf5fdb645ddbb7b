import type { Job } from '../../job';
import { degreeOf, trimmed } from './polynomial';
import type { PrimeField, Residues } from './primeField';

/** The product of all the irreducible factors that have one degree. */
export interface DegreeGroup {
  readonly degree: number;
  readonly product: Residues;
}

const X: Residues = [0, 1];
const DEGREE_WORTH_A_PAUSE = 20;

/** Distinct-degree factoring of a monic polynomial with no repeated factor. */
export function* degreeGroups(polynomial: Residues, field: PrimeField): Job<DegreeGroup[]> {
  const groups: DegreeGroup[] = [];
  let rest = polynomial;
  let frobenius = X;
  for (let degree = 1; 2 * degree <= degreeOf(rest); degree++) {
    frobenius = field.powerModulo(frobenius, field.prime, rest);
    const product = field.gcd(rest, field.difference(frobenius, X));
    if (degreeOf(product) > 0) {
      groups.push({ degree, product });
      rest = field.divide(rest, product).quotient;
    }
    if (degreeOf(rest) > DEGREE_WORTH_A_PAUSE) yield;
  }
  if (degreeOf(rest) > 0) groups.push({ degree: degreeOf(rest), product: rest });
  return groups;
}

/** Cantor and Zassenhaus's equal-degree splitting. Its trials follow a fixed sequence, so that runs repeat. */
export function* splitGroup({ degree, product }: DegreeGroup, field: PrimeField): Job<Residues[]> {
  const halfOrder = BigInt(field.prime) ** BigInt(degree) / 2n;
  const factors: Residues[] = [];
  const pending = [product];
  let seed = 1;
  const nextResidue = (): number => (seed = (seed * 48271) % 0x7fffffff) % field.prime;
  for (let whole = pending.pop(); whole; whole = pending.pop()) {
    if (degreeOf(whole) === degree) factors.push(whole);
    if (degreeOf(whole) <= degree) continue;
    const trial = trimmed(whole.slice(1).map(nextResidue));
    const part = field.gcd(whole, field.difference(field.powerModulo(trial, halfOrder, whole), [1]));
    pending.push(part, field.divide(whole, part).quotient);
    if (degreeOf(whole) > DEGREE_WORTH_A_PAUSE) yield;
  }
  return factors;
}
