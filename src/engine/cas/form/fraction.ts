import { failPastLimit } from '../../errors';
import { LIMITS } from '../../limits';
import * as Q from '../rational';
import {
  atomDependsOn,
  factorOf,
  isCallTo,
  scale,
  termOf,
  Total,
  type Atom,
  type Factor,
  type Sum,
  type Term,
} from './sum';
import { divideTerms, exponentIn, without } from './term';

/** Each atom to the lowest power that it has in any term, a missing one counting as the power 0. */
export function commonFactors(sum: Sum): Factor[] {
  const seen = new Map<string, { lowest: Factor; count: number; varied: boolean }>();
  for (const { factors } of sum) {
    for (const factor of factors) {
      const entry = seen.get(factor.atom.key) ?? { lowest: factor, count: 0, varied: false };
      entry.count++;
      entry.varied ||= factor.key !== entry.lowest.key;
      if (Q.compare(factor.exponent, entry.lowest.exponent) < 0) entry.lowest = factor;
      seen.set(factor.atom.key, entry);
    }
  }
  return [...seen.values()]
    .filter(({ lowest, count, varied }) =>
      lowest.atom.type === 'unit'
        ? count === sum.length && !varied
        : count === sum.length || Q.isNegative(lowest.exponent),
    )
    .map(({ lowest }) => lowest);
}

/** Divides each term, and opens no bracket. */
export function dividedBy(sum: Sum, divisor: Term): Sum {
  if (divisor.key === '') return scale(sum, Q.invert(divisor.coefficient));
  const total = new Total();
  for (const term of sum) total.add(divideTerms(term, divisor));
  return total.toSum();
}

export const isDivisor = ({ atom, exponent }: Factor): boolean =>
  Q.isNegative(exponent) && atom.type !== 'unit' && !isCallTo(atom, 'EXP');

/** What a term has above and below its line. */
export function splitAtLine(term: Term): { above: Term; below: Term } {
  const { numerator, denominator } = term.coefficient;
  const divisors = term.factors.filter(isDivisor).map(({ atom, exponent }) => factorOf(atom, Q.negate(exponent)));
  return {
    above: termOf(
      Q.of(numerator),
      term.factors.filter((factor) => !isDivisor(factor)),
    ),
    below: termOf(Q.of(denominator), divisors),
  };
}

/**
 * The coefficients of an expanded sum as a polynomial in one atom, lowest power first. It gives none if a power of the
 * atom is negative or not whole, or if a coefficient depends on `name`.
 */
export function coefficientsIn(sum: Sum, atom: Atom, name: string): Sum[] | undefined {
  const coefficients: Term[][] = [];
  for (const term of sum) {
    const exponent = exponentIn(term, atom);
    const rest = without(term, atom);
    if (!Q.isWhole(exponent) || Q.isNegative(exponent)) return undefined;
    if (rest.factors.some((factor) => atomDependsOn(factor.atom, name))) return undefined;
    if (exponent.numerator > LIMITS.degree) failPastLimit('degree');
    (coefficients[Number(exponent.numerator)] ??= []).push(rest);
  }
  return Array.from(coefficients, (terms) => terms ?? []);
}
