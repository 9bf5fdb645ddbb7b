import type { Job } from '../../job';
import { leadsWithMinus } from '../form/order';
import {
  addAll,
  atomsOf,
  bracketAtom,
  contentOf,
  factorOf,
  isCallTo,
  scale,
  termOf,
  type Factor,
  type Sum,
  type Term,
} from '../form/sum';
import { asTerm, fromTerm, multiplyTerms, termPower } from '../form/term';
import * as Q from '../rational';
import { commonDivisor } from './commonDivisor';
import { quotientOf, type Nested } from './nested';
import { fromNested, ringOf, toNested, type Ring } from './ring';

/** A number times a bracket that starts with a plus and has whole coefficients with no common factor. */
export function inStandardBracket(sum: Sum): Term {
  if (sum.length === 1) return sum[0];
  const content = leadsWithMinus(sum) ? Q.negate(contentOf(sum)) : contentOf(sum);
  return termOf(content, [factorOf(bracketAtom(scale(sum, Q.invert(content))))]);
}

export interface Bracket {
  readonly factor: Factor;
  readonly sum: Sum;
}

export const wholeBrackets = ({ factors }: Term): Bracket[] =>
  factors.flatMap((factor) =>
    factor.atom.type === 'bracket' && Q.isWhole(factor.exponent) ? { factor, sum: factor.atom.sum } : [],
  );

/** The term with each of these brackets written as a product of the same value. */
export const rewriteBrackets = (term: Term, products: readonly (readonly [Bracket, Term])[]): Term =>
  products.reduce(
    (result, [{ factor }, product]) => multiplyTerms(result, termPower(product, factor.exponent.numerator)),
    termOf(
      term.coefficient,
      term.factors.filter((own) => !products.some(([{ factor }]) => factor === own)),
    ),
  );

const primitiveNested = (sum: Sum, ring: Ring): Nested => toNested(scale(sum, Q.invert(contentOf(sum))), ring);

function sharedRing(a: Sum, b: Sum): Ring | undefined {
  const keys = new Set(atomsOf(a).map(({ key }) => key));
  return atomsOf(b).some(({ key }) => keys.has(key)) ? ringOf([a, b]) : undefined;
}

function exactQuotient(dividend: Sum, divisor: Sum): Sum | undefined {
  const ring = sharedRing(dividend, divisor);
  const quotient = ring && quotientOf(primitiveNested(dividend, ring), primitiveNested(divisor, ring));
  return quotient ? scale(fromNested(quotient, ring), Q.divide(contentOf(dividend), contentOf(divisor))) : undefined;
}

/** A sum of several terms that divides both. */
export function* sharedDivisor(a: Sum, b: Sum): Job<Sum | undefined> {
  const ring = sharedRing(a, b);
  const divisor = ring && fromNested(yield* commonDivisor(primitiveNested(a, ring), primitiveNested(b, ring)), ring);
  return divisor && divisor.length > 1 ? divisor : undefined;
}

/** A sum as its divisor, if that is one, and the rest of it. */
export function splitBy(sum: Sum, divisor: Sum): Sum[] {
  const rest = exactQuotient(sum, divisor);
  return rest ? [divisor, rest] : [sum];
}

export const standardProduct = (sums: readonly Sum[]): Term => sums.map(inStandardBracket).reduce(multiplyTerms);

function* cancelOnce(term: Term): Job<Term | undefined> {
  const brackets = wholeBrackets(term);
  for (const below of brackets.filter(({ factor }) => Q.isNegative(factor.exponent))) {
    for (const above of brackets.filter(({ factor }) => !Q.isNegative(factor.exponent))) {
      const divisor = yield* sharedDivisor(above.sum, below.sum);
      if (!divisor) continue;
      return rewriteBrackets(
        term,
        [above, below].map((side) => [side, standardProduct(splitBy(side.sum, divisor))]),
      );
    }
  }
  return undefined;
}

/** A bracket gives way to the base of a root or power, which cannot be turned about: (x−1)/√(1−x) is −√(1−x). */
function joinBaseOnce(term: Term): Term | undefined {
  for (const { atom, exponent } of term.factors) {
    const base = isCallTo(atom, '^') ? atom.args[0] : atom.type === 'bracket' && !Q.isWhole(exponent) ? atom.sum : [];
    if (base.length < 2) continue;
    const held = asTerm(base);
    for (const bracket of wholeBrackets(term)) {
      const rest = isBaseIn(term, bracket) ? undefined : exactQuotient(bracket.sum, base);
      if (rest) return rewriteBrackets(term, [[bracket, multiplyTerms(held, inStandardBracket(rest))]]);
    }
  }
  return undefined;
}

const isBaseIn = ({ factors }: Term, { factor }: Bracket): boolean =>
  factors.some(({ atom }) => isCallTo(atom, '^') && bracketAtom(atom.args[0]).key === factor.atom.key);

/** Cancels whatever the brackets above and below the line have in common. */
export function* cancel(term: Term): Job<Term> {
  for (let current = term; ;) {
    const next = yield* cancelOnce(current);
    if (!next) return joinBases(current);
    current = next;
  }
}

export function joinBases(term: Term): Term {
  const next = joinBaseOnce(term);
  return next ? joinBases(next) : term;
}

/** Leaves a term that has nothing to cancel just as it is. */
export function* withEachTermCancelled(sum: Sum): Job<Sum> {
  const terms: Sum[] = [];
  for (const term of sum) {
    const standard = rewriteBrackets(
      term,
      wholeBrackets(term).map((bracket) => [bracket, inStandardBracket(bracket.sum)]),
    );
    const cancelled = yield* cancelOnce(standard);
    terms.push(cancelled ? fromTerm(yield* cancel(cancelled)) : [term]);
  }
  return addAll(terms);
}
