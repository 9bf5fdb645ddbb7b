import { problemOf } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import type { AngleMode } from '../../settings';
import { expand } from '../form/expand';
import { leastLength } from '../form/forecast';
import { commonFactors, dividedBy, isDivisor, splitAtLine } from '../form/fraction';
import { hasMinus } from '../form/order';
import { power } from '../form/power';
import { product } from '../form/product';
import { changeParts } from '../form/replace';
import { addAll, isZero, negate, ONE, withCoefficient, type Atom, type Sum, type Term } from '../form/sum';
import { asTerm, divideTerms, multiplyTerms, normalTerm } from '../form/term';
import * as Q from '../rational';
import { inStandardBracket, rewriteBrackets, wholeBrackets, type Bracket } from './cancel';
import { combine } from './combine';
import { factorBrackets } from './factor';
import { hasTangent, withoutTangents, withTangents } from './identities';
import { hasSurdDivisor, rationalised } from './rationalise';
import { distinct, smallest } from './size';

/** Past this degree, a complete factoring takes long and is hardly ever shorter. */
const FACTORING_REACH = 16;

/** A single fraction may be far longer on the way than the sum it comes from, since much of it may then cancel. */
const roomToWork = (sum: Sum): number => Math.min(LIMITS.textLength, 10_000 + 20 * leastLength(sum));
const roomToCompete = (sum: Sum): number => 100 + 2 * leastLength(sum);

const hasBrackets = (term: Term): boolean => wholeBrackets(term).length > 0;

/** A form that outgrows its room is simply not the shortest. */
function* ifRoom<Form>(job: Job<Form>): Job<Form[]> {
  try {
    return [yield* job];
  } catch (error) {
    if (problemOf(error).kind === 'tooLarge') return [];
    throw error;
  }
}

/** Turns a bracket about where that saves a minus: −(x−1)/y is (1−x)/y. */
function withoutMinus(term: Term): Term {
  if (!hasMinus(term)) return term;
  const turnable = wholeBrackets(term).filter(
    ({ factor, sum }) => Q.isOdd(factor.exponent) && sum.length === 2 && sum.some(hasMinus),
  );
  const bracket = turnable.find(({ factor }) => !Q.isNegative(factor.exponent)) ?? turnable[0];
  return bracket ? rewriteBrackets(term, [[bracket, withCoefficient(asTerm(negate(bracket.sum)), Q.MINUS_ONE)]]) : term;
}

/** With the common factors outside, and every bracket inside left closed. */
function withCommonFactorsOut(sum: Sum): Sum {
  const common = normalTerm(Q.ONE, commonFactors(sum));
  const rest = dividedBy(sum, common);
  return isZero(rest) ? rest : [withoutMinus(multiplyTerms(common, inStandardBracket(rest)))];
}

/** Multiplies together the brackets that have the same power: (x−1)²·(x+1)² is (x²−1)². */
function* withLikePowersJoined(term: Term): Job<Term> {
  const brackets = wholeBrackets(term);
  const products: [Bracket, Term][] = [];
  for (const bracket of brackets) {
    const like = brackets.filter(({ factor }) => Q.equals(factor.exponent, bracket.factor.exponent));
    if (like.length < 2) continue;
    products.push([
      bracket,
      asTerm(bracket === like[0] ? yield* expand(product(like.map(({ sum }) => sum)), roomToCompete([term])) : ONE),
    ]);
  }
  return products.length === 0 ? term : rewriteBrackets(term, products);
}

/** One side of a fraction, as it is or factored. */
function* shortestProduct(term: Term): Job<Term> {
  if (!hasBrackets(term)) return term;
  const factored = yield* factorBrackets(term, FACTORING_REACH);
  const forms = [term, factored, ...(yield* ifRoom(withLikePowersJoined(factored)))];
  return smallest([...new Set(forms)].map((form) => [form]))[0];
}

function* singleFraction(sum: Sum, room: number): Job<Sum> {
  const [term] = yield* combine(sum, room);
  if (!term) return [];
  const { above, below } = splitAtLine(term);
  const fraction = divideTerms(yield* shortestProduct(above), yield* shortestProduct(below));
  return [withoutMinus(withTangents(fraction))];
}

/** Ways to write a sum, with those that a textbook prefers first. */
function* formsOf(sum: Sum): Job<Sum[]> {
  const spellings = [sum];
  if (hasTangent(sum)) spellings.push(withoutTangents(sum));
  if (sum.length < 2 && !sum.some(hasBrackets)) return spellings.map((spelling) => spelling.map(withTangents));
  if (hasSurdDivisor(sum)) spellings.push(rationalised(sum));
  yield;
  const fractions: Sum[] = [];
  for (const spelling of spellings) fractions.push(...(yield* ifRoom(singleFraction(spelling, roomToWork(sum)))));
  const forms = fractions.filter((fraction) => fraction.some(({ factors }) => factors.some(isDivisor)));
  for (const form of [sum, ...fractions]) forms.push(...(yield* ifRoom(expand(form, roomToCompete(sum)))));
  if (sum.length === 1) return [sum, ...forms, ...fractions];
  forms.push(...fractions, sum, withCommonFactorsOut(sum));
  const terms: Sum[] = [];
  for (const term of sum) terms.push(smallest(yield* formsOf([term])));
  return [...forms, addAll(terms)];
}

/** The form of a radicand that has the shortest root. */
function* shortestRadicand(sum: Sum, angle: AngleMode): Job<Sum> {
  const forms = distinct([sum, ...(yield* formsOf(yield* withShortestRadicands(sum, angle)))]);
  if (forms.length === 1) return sum;
  const roots = forms.map((form) => power(form, Q.HALF));
  return forms[roots.indexOf(smallest(roots.toReversed()))];
}

function* withShortestRadicands(sum: Sum, angle: AngleMode): Job<Sum> {
  const radicands = new Set<string>();
  for (const { factors } of sum) {
    for (const { atom, exponent } of factors)
      if (atom.type === 'bracket' && !Q.isWhole(exponent)) radicands.add(atom.key);
  }
  return yield* changeParts(sum, angle, function* (part: Sum, atom: Atom) {
    if (atom.type !== 'bracket') return part;
    return yield* (radicands.has(atom.key) ? shortestRadicand : withShortestRadicands)(part, angle);
  });
}

/**
 * The shortest of a sum's expanded, factored and single-fraction forms. The arguments of functions stay as they are.
 * The result is for `toExpr`: it may be a number times a bracket, which the normal form would multiply out.
 */
export function* shortest(sum: Sum, angle: AngleMode): Job<Sum> {
  const forms: Sum[] = [];
  for (const start of distinct([sum, yield* withShortestRadicands(sum, angle)])) forms.push(...(yield* formsOf(start)));
  return smallest(forms);
}
