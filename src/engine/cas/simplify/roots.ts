import { atomPower } from '../form/power';
import { divide, invert, multiply, product, wholePower } from '../form/product';
import { addAll, atomsOf, isZero, ONE, withCoefficient, type Factor, type Sum, type Term } from '../form/sum';
import { keeping } from '../form/term';
import * as Q from '../rational';
import { wholeBrackets, type Bracket } from './brackets';

const MOST_SURDS = 3;

const isSumOfSquareRoots = (sum: Sum): boolean =>
  sum.every(({ factors }) =>
    factors.every(({ atom, exponent }) => atom.type === 'surd' && Q.equals(exponent, Q.HALF)),
  ) && atomsOf(sum).length <= MOST_SURDS;

const surdDivisors = (term: Term): Bracket[] =>
  wholeBrackets(term).filter(({ factor, sum }) => Q.isNegative(factor.exponent) && isSumOfSquareRoots(sum));

export const hasSurdDivisor = (sum: Sum): boolean => sum.some((term) => surdDivisors(term).length > 0);

/** Each conjugate takes one square root out of the denominator. */
function reciprocal(sum: Sum): Sum {
  let above = ONE;
  let below = sum;
  for (const { key } of atomsOf(sum)) {
    const conjugate = below.map((term) =>
      term.factors.some(({ atom }) => atom.key === key) ? withCoefficient(term, Q.negate(term.coefficient)) : term,
    );
    above = multiply(above, conjugate);
    below = multiply(below, conjugate);
  }
  return isZero(below) ? invert(sum) : divide(above, below);
}

/** 1/(1+√2) is √2−1. */
export const rationalised = (sum: Sum): Sum =>
  addAll(
    sum.map((term) => {
      const divisors = surdDivisors(term);
      const rest = keeping(term, (own) => !divisors.some(({ factor }) => factor === own));
      const powers = divisors.map((divisor) => wholePower(reciprocal(divisor.sum), -divisor.factor.exponent.numerator));
      return product([[rest], ...powers]);
    }),
  );

/** A power such as (x·y)^(3/2) of a single term. */
export const isHighRoot = ({ atom, exponent }: Factor): boolean =>
  atom.type === 'bracket' && atom.sum.length === 1 && exponent.numerator / exponent.denominator !== 0n;

/** (x·y)^(3/2) is x·y·√(x·y), whose x and y may cancel. */
export function withWholePowersOut(term: Term): Sum {
  const parts = term.factors
    .filter(isHighRoot)
    .flatMap(({ atom, exponent: { numerator, denominator } }) => [
      atomPower(atom, Q.of(numerator / denominator)),
      atomPower(atom, Q.of(numerator % denominator, denominator)),
    ]);
  return product([[keeping(term, (factor) => !isHighRoot(factor))], ...parts]);
}
