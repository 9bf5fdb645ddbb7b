import * as Q from '../rational';
import { factorOf, Total, type Factor, type Sum, type Term } from '../form/sum';
import { exponentIn, normalTerm } from '../form/term';
import { nestedOf, type Nested } from './nested';

/** The variables in which some sums are polynomials: for `x+√(x)` it is √x. */
export type Ring = readonly Factor[];

const HIGHEST_DEGREE = 1000;
const MOST_VARIABLES = 64;

/** None where an exponent is negative, or the polynomials are too large to work on. */
export function ringOf(sums: readonly Sum[]): Ring | undefined {
  const variables = new Map<string, { step: Factor; highest: number }>();
  for (const { factors } of sums.flat()) {
    for (const factor of factors) {
      const { atom, exponent } = factor;
      if (Q.isNegative(exponent)) return undefined;
      const variable = variables.get(atom.key) ?? { step: factorOf(atom), highest: 0 };
      if (!Q.isWhole(exponent)) variable.step = factorOf(atom, Q.commonMeasure(variable.step.exponent, exponent));
      variable.highest = Math.max(variable.highest, Q.toNumber(exponent));
      if (variable.highest > HIGHEST_DEGREE * Q.toNumber(variable.step.exponent)) return undefined;
      variables.set(atom.key, variable);
    }
  }
  return variables.size > MOST_VARIABLES ? undefined : [...variables.values()].map(({ step }) => step);
}

export const degreeIn = (term: Term, { atom, exponent }: Factor): number =>
  Math.round(Q.toNumber(exponentIn(term, atom)) * Number(exponent.denominator));

/** For a sum whose coefficients are whole. */
export function toNested(sum: Sum, ring: Ring, place: number = 0): Nested {
  if (place === ring.length) return sum[0].coefficient.numerator;
  const byDegree: Term[][] = [];
  for (const term of sum) (byDegree[degreeIn(term, ring[place])] ??= []).push(term);
  return nestedOf(Array.from(byDegree, (terms) => (terms ? toNested(terms, ring, place + 1) : 0n)));
}

export const variablePower = ({ atom, exponent }: Factor, degree: number): Factor =>
  factorOf(atom, Q.multiply(exponent, Q.of(BigInt(degree))));

export function fromNested(polynomial: Nested, ring: Ring): Sum {
  const total = new Total();
  const visit = (part: Nested, factors: readonly Factor[]): void => {
    if (part === 0n) return;
    if (typeof part === 'bigint') total.add(normalTerm(Q.of(part), factors));
    else part.forEach((inner, degree) => visit(inner, [...factors, variablePower(ring[factors.length], degree)]));
  };
  visit(polynomial, []);
  return total.toSum();
}
