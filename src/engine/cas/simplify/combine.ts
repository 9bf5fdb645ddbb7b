import { fail } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { expand } from '../form/expand';
import { commonFactors, dividedBy, splitAtLine } from '../form/fraction';
import { addAll, isZero, ONE, ZERO, type Sum, type Term } from '../form/sum';
import { multiplyTerms, normalTerm } from '../form/term';
import * as Q from '../rational';
import { cancel, inStandardBracket, rewriteBrackets, wholeBrackets, type Bracket } from './cancel';
import { byPythagoras } from './identities';

/** Terms with keys this long take long enough to be worth a pause. */
const BULKY_KEY = 100;

function* combineBrackets(term: Term, room: number): Job<Sum> {
  const brackets = wholeBrackets(term);
  if (brackets.length === 0) return [term];
  const products: [Bracket, Term][] = [];
  for (const bracket of brackets) {
    const [product] = yield* combine(bracket.sum, room);
    if (product) products.push([bracket, product]);
    else if (Q.isNegative(bracket.factor.exponent)) fail('divisionByZero');
  }
  return products.length < brackets.length ? ZERO : [yield* cancel(rewriteBrackets(term, products))];
}

/**
 * A sum as 0 or as one term: a single fraction in lowest terms, with the factors that its terms had in common
 * outside the brackets. It is refused if it needs more room, in characters, than it is given.
 */
export function* combine(sum: Sum, room: number = LIMITS.textLength): Job<Sum> {
  const products: Sum[] = [];
  for (const term of sum) products.push(yield* combineBrackets(term, room));
  const terms = addAll(products);
  if (terms.length < 2) return terms;
  if (terms.some((term) => term.key.length > BULKY_KEY)) yield;
  const common = normalTerm(Q.ONE, commonFactors(terms));
  const rest = dividedBy(terms, common);
  const opened = yield* byPythagoras(yield* expand(rest, room), room);
  const [inner] = opened === rest && !isZero(rest) ? [inStandardBracket(rest)] : yield* combine(opened, room);
  return inner ? [yield* cancel(multiplyTerms(common, inner))] : ZERO;
}

/** In lowest terms, and both multiplied out. */
export function* fractionOf(sum: Sum): Job<{ numerator: Sum; denominator: Sum }> {
  const [term] = yield* combine(sum);
  if (!term) return { numerator: ZERO, denominator: ONE };
  const { above, below } = splitAtLine(term);
  return { numerator: yield* expand([above]), denominator: yield* expand([below]) };
}
