import type { Job } from '../../job';
import { expand } from '../form/expand';
import { commonFactors, dividedBy } from '../form/fraction';
import { hasMinus } from '../form/order';
import { product } from '../form/product';
import { isZero, negate, ONE, withCoefficient, type Sum, type Term } from '../form/sum';
import { asTerm, multiplyTerms, normalTerm } from '../form/term';
import { integerRoot } from '../integers';
import * as Q from '../rational';
import { inStandardBracket, rewriteBrackets, wholeBrackets, type Bracket } from './brackets';
import { combine } from './combine';
import { factorBrackets } from './factor';
import { withTangents } from './identities';
import { hasRoomToTakeOut, ifRoom, roomToExpand } from './room';
import { smallest } from './size';

/** Past this degree, a complete factoring takes long and is hardly ever shorter. */
const FACTORING_REACH = 16;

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
export function withCommonFactorsOut(sum: Sum, room: number): Sum {
  const common = normalTerm(Q.ONE, commonFactors(sum));
  if (!hasRoomToTakeOut(common, sum, room)) return sum;
  const rest = dividedBy(sum, common);
  return isZero(rest) ? rest : [withoutMinus(multiplyTerms(common, inStandardBracket(rest)))];
}

/** Multiplies together the brackets that have the same power: (x−1)²·(x+1)² is (x²−1)². */
function* withLikePowersJoined(term: Term, brackets: readonly Bracket[]): Job<Term> {
  const products: [Bracket, Term][] = [];
  for (const bracket of brackets) {
    const like = brackets.filter(({ factor }) => Q.equals(factor.exponent, bracket.factor.exponent));
    if (like.length < 2) continue;
    products.push([
      bracket,
      asTerm(
        bracket === like[0] ? yield* expand(product(like.map(({ sum }) => sum)), roomToExpand(term.key.length)) : ONE,
      ),
    ]);
  }
  return rewriteBrackets(term, products);
}

/** Two terms never are, and three only as a quadratic whose discriminant is a square. */
function mayBeShorterFactored({ sum }: Bracket): boolean {
  if (sum.length !== 3) return sum.length > 3;
  const [a, b, c] = sum.map(({ coefficient }) => coefficient.numerator);
  return [a * a - 4n * b * c, b * b - 4n * a * c, c * c - 4n * a * b].some(
    (n) => n >= 0n && integerRoot(n, 2) ** 2n === n,
  );
}

/** With the brackets on one side of the line factored or joined, if that is shorter. */
function* withShortestSide(term: Term, isBelow: boolean): Job<Term> {
  const bracketsOf = (form: Term): Bracket[] =>
    wholeBrackets(form).filter(({ factor }) => Q.isNegative(factor.exponent) === isBelow);
  const brackets = bracketsOf(term);
  const long = brackets.filter(mayBeShorterFactored);
  const factored = long.length > 0 ? yield* factorBrackets(term, FACTORING_REACH, long) : term;
  const powers = new Set(brackets.map(({ factor }) => factor.exponent.numerator));
  if (factored === term && powers.size === brackets.length) return term;
  const forms = new Set([term, factored, ...(yield* ifRoom(withLikePowersJoined(factored, bracketsOf(factored))))]);
  return smallest([...forms].map((form) => [form]))[0];
}

export function* singleFraction(sum: Sum, room: number): Job<Sum> {
  const [term] = yield* combine(sum, room);
  return term ? [withoutMinus(withTangents(yield* withShortestSide(yield* withShortestSide(term, false), true)))] : [];
}
