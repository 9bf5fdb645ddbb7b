import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { withCoefficient, type Sum, type Term } from '../form/sum';
import { factorPolynomial } from '../polynomial/factor';
import { product, type Polynomial } from '../polynomial/polynomial';
import * as Q from '../rational';
import { rewriteBrackets, standardProduct, wholeBrackets, type Bracket } from './brackets';
import { joinBases } from './cancel';
import { sharedDivisor, splitBy } from './divisors';
import { hasLoneVariable, hasUnsplittableValue } from './irreducible';
import { packing } from './packing';
import { degreeIn, ringOf, type Ring } from './ring';

const MOST_SUBSETS = 2000;

/** A factor that lacks one of the variables, or that is repeated. */
function* evidentDivisor(sum: Sum, ring: Ring): Job<Sum | undefined> {
  for (const variable of ring) {
    const slope = sum
      .map((term) => withCoefficient(term, Q.multiply(term.coefficient, Q.of(BigInt(degreeIn(term, variable))))))
      .filter(({ coefficient }) => !Q.isZero(coefficient));
    const divisor = slope.length > 1 ? yield* sharedDivisor(sum, slope) : undefined;
    if (divisor && isProperDivisor(divisor, sum)) return divisor;
  }
  return undefined;
}

const isProperDivisor = (divisor: Sum, sum: Sum): boolean =>
  divisor.length > 1 && splitBy(sum, divisor).filter((part) => part.length > 1).length === 2;

/** Every factor of the sum is some product of factors of its stand-in. */
function* packedDivisor(sum: Sum, ring: Ring, reach: number): Job<Sum | undefined> {
  const { degree, pack, unpack } = packing(sum, ring);
  const isLinearInOne = ring.some((variable) => sum.every((term) => degreeIn(term, variable) < 2));
  if (isLinearInOne || degree > reach) return undefined;
  const products: Polynomial[] = [[1n]];
  for (const { polynomial, multiplicity } of (yield* factorPolynomial(pack())).factors) {
    const count = products.length * multiplicity;
    for (let i = 0; i < count && products.length < MOST_SUBSETS; i++) products.push(product(products[i], polynomial));
  }
  for (const packed of products) {
    const divisor = 2 * (packed.length - 1) <= degree && unpack(packed);
    if (divisor && isProperDivisor(divisor, sum)) return divisor;
    yield;
  }
  return undefined;
}

/** The factors of a sum with whole coefficients, each as often as it divides. */
function* factorsOf(sum: Sum, reach: number): Job<Sum[]> {
  if (hasLoneVariable(sum)) return [sum];
  const ring = ringOf([sum]);
  if (!ring || !sum.every(({ coefficient }) => Q.isWhole(coefficient))) return [sum];
  const { degree, pack, unpack } = packing(sum, ring);
  if (degree < 2 || sum.some((term) => ring.some((variable) => degreeIn(term, variable) > LIMITS.degree))) return [sum];
  if (ring.length > 1 || degree > reach) {
    const divisor = (yield* evidentDivisor(sum, ring)) ?? (yield* packedDivisor(sum, ring, reach));
    if (!divisor) return [sum];
    const [first, second] = splitBy(sum, divisor);
    return (yield* factorsOf(first, reach)).concat(yield* factorsOf(second, reach));
  }
  const packed = pack();
  if (hasUnsplittableValue(packed)) return [sum];
  const { content, factors } = yield* factorPolynomial(packed);
  const repeated = factors.flatMap(({ polynomial, multiplicity }) => Array<Sum>(multiplicity).fill(unpack(polynomial)));
  return [unpack([content]), ...repeated];
}

/**
 * Factors the brackets of a term that `combine` gave. `reach` is the highest degree, of a polynomial or of its stand-in,
 * that is factored completely. Past it, only factors that are repeated or that lack a variable are found.
 */
export function* factorBrackets(
  term: Term,
  reach: number = LIMITS.degree,
  brackets: readonly Bracket[] = wholeBrackets(term),
): Job<Term> {
  const products: [Bracket, Term][] = [];
  for (const bracket of brackets) {
    const factors = yield* factorsOf(bracket.sum, reach);
    if (factors.filter((sum) => sum.length > 1).length > 1) products.push([bracket, standardProduct(factors)]);
  }
  return products.length === 0 ? term : joinBases(rewriteBrackets(term, products));
}
