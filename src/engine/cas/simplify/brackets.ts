import { leadsWithMinus } from '../form/order';
import { bracketAtom, contentOf, factorOf, scale, termOf, type Factor, type Sum, type Term } from '../form/sum';
import { keeping, multiplyTerms, termPower } from '../form/term';
import * as Q from '../rational';
import type { Rational } from '../rational';

/** A factor that is a whole power of a sum. */
export interface Bracket {
  readonly factor: Factor;
  readonly sum: Sum;
}

export const isWholeBracket = ({ atom, exponent }: Factor): boolean => atom.type === 'bracket' && Q.isWhole(exponent);

export function wholeBrackets({ factors }: Term): Bracket[] {
  const brackets: Bracket[] = [];
  for (let i = 0; i < factors.length; i++) {
    const { atom, exponent } = factors[i];
    if (atom.type === 'bracket' && Q.isWhole(exponent)) brackets.push({ factor: factors[i], sum: atom.sum });
  }
  return brackets;
}

const isPowerOfName = ({ atom, exponent }: Factor): boolean =>
  atom.type === 'name' && Q.isWhole(exponent) && !Q.isNegative(exponent);

/** A polynomial in names alone, multiplied out. */
export const isPlain = (sum: Sum): boolean => sum.every(({ factors }) => factors.every(isPowerOfName));

/** What to divide a sum by, so that it starts with a plus and has whole coefficients with no common factor. */
export const signedContent = (sum: Sum): Rational => (leadsWithMinus(sum) ? Q.negate(contentOf(sum)) : contentOf(sum));

export function inStandardBracket(sum: Sum): Term {
  if (sum.length === 1) return sum[0];
  const content = signedContent(sum);
  return termOf(content, [factorOf(bracketAtom(scale(sum, Q.invert(content))))]);
}

export const standardProduct = (sums: readonly Sum[]): Term => sums.map(inStandardBracket).reduce(multiplyTerms);

/** The term with each of these brackets written as a product of the same value. */
export function rewriteBrackets(term: Term, products: readonly (readonly [Bracket, Term])[]): Term {
  if (products.length === 0) return term;
  return products.reduce(
    (result, [{ factor }, product]) => multiplyTerms(result, termPower(product, factor.exponent.numerator)),
    keeping(term, (own) => !products.some(([{ factor }]) => factor === own)),
  );
}
