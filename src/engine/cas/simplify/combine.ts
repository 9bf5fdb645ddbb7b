import { fail, failPastLimit } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { expand, isExpanded } from '../form/expand';
import { commonFactors, dividedBy, splitAtLine } from '../form/fraction';
import { addAll, isZero, ONE, ZERO, type Sum, type Term } from '../form/sum';
import { multiplyTerms, normalTerm } from '../form/term';
import * as Q from '../rational';
import { inStandardBracket, isPlain, rewriteBrackets, signedContent, wholeBrackets, type Bracket } from './brackets';
import { cancel } from './cancel';
import { byPythagoras } from './identities';
import { hasRoomToTakeOut } from './room';

/** Terms with keys this long take long enough to be worth a pause. */
const BULKY_KEY = 100;

/** With a constant term, nothing but a number can be taken out of it. */
const isPlainWithConstant = (sum: Sum): boolean => sum.some(({ key }) => key === '') && isPlain(sum);

export const isCombined = (sum: Sum): boolean => isPlainWithConstant(sum) && Q.isOne(signedContent(sum));

function* combineBrackets(term: Term, brackets: readonly Bracket[], room: number): Job<Sum> {
  const products: [Bracket, Term][] = [];
  for (const bracket of brackets) {
    const [product] = yield* combine(bracket.sum, room);
    if (product) products.push([bracket, product]);
    else if (Q.isNegative(bracket.factor.exponent)) fail('divisionByZero');
  }
  return products.length < brackets.length ? ZERO : [rewriteBrackets(term, products)];
}

function* overOneLine(sum: Sum, room: number): Job<Term | undefined> {
  const products: Sum[] = [];
  for (const term of sum) {
    const brackets = wholeBrackets(term).filter((bracket) => !isCombined(bracket.sum));
    products.push(brackets.length > 0 ? yield* combineBrackets(term, brackets, room) : [term]);
  }
  const terms = addAll(products);
  if (terms.length < 2) return terms[0];
  if (terms.some((term) => term.key.length > BULKY_KEY)) yield;
  const common = normalTerm(Q.ONE, commonFactors(terms));
  if (!hasRoomToTakeOut(common, terms, room)) failPastLimit('textLength');
  const rest = dividedBy(terms, common);
  const expanded = isExpanded(rest) ? rest : yield* expand(rest, room);
  const opened = isPlain(expanded) ? expanded : yield* byPythagoras(expanded, room);
  if (isZero(opened)) return undefined;
  const inner =
    opened === rest || isPlainWithConstant(opened) ? inStandardBracket(opened) : yield* overOneLine(opened, room);
  return inner && multiplyTerms(common, inner);
}

/**
 * A sum as 0 or as one term: a single fraction in lowest terms, with the factors that its terms had in common
 * outside the brackets. It is refused if it needs more room, in characters, than it is given.
 */
export function* combine(sum: Sum, room: number = LIMITS.textLength): Job<Sum> {
  if (isPlainWithConstant(sum)) return [inStandardBracket(sum)];
  const term = yield* overOneLine(sum, room);
  return term ? [yield* cancel(term)] : ZERO;
}

/** In lowest terms, and both multiplied out. */
export function* fractionOf(sum: Sum): Job<{ numerator: Sum; denominator: Sum }> {
  const [term] = yield* combine(sum);
  if (!term) return { numerator: ZERO, denominator: ONE };
  const { above, below } = splitAtLine(term);
  return { numerator: yield* expand([above]), denominator: yield* expand([below]) };
}
