import * as Q from '../rational';
import { constant, isZero, Total, ZERO, type Sum } from './sum';
import { asTerm, fromTerm, multiplyTerms, productOfTerms, termPower } from './term';

/** Multiplies each term by each. A bracket inside a term stays closed: `expand` opens those. */
export function multiply(a: Sum, b: Sum): Sum {
  if (a.length === 1 && b.length === 1) return fromTerm(multiplyTerms(a[0], b[0]));
  const total = new Total();
  for (const left of a) for (const right of b) for (const term of fromTerm(multiplyTerms(left, right))) total.add(term);
  return total.toSum();
}

/** The product of one sum or more, each kept in its brackets. */
export const product = (sums: readonly Sum[]): Sum =>
  sums.some(isZero) ? ZERO : fromTerm(productOfTerms(sums.map(asTerm)));

export const wholePower = (base: Sum, count: bigint): Sum =>
  isZero(base) ? constant(Q.power(Q.ZERO, count)) : fromTerm(termPower(asTerm(base), count));

export const invert = (sum: Sum): Sum => wholePower(sum, -1n);

export const square = (sum: Sum): Sum => wholePower(sum, 2n);

export const divide = (a: Sum, b: Sum): Sum => product([a, invert(b)]);
