import type { Job } from '../../job';
import type { AngleMode } from '../../settings';
import { expand } from '../form/expand';
import { isDivisor } from '../form/fraction';
import { hasMinus, varies } from '../form/order';
import { power } from '../form/power';
import { changeParts } from '../form/replace';
import { addAll, contentOf, type Atom, type Factor, type Sum, type Term } from '../form/sum';
import * as Q from '../rational';
import { isPlain, isWholeBracket, wholeBrackets } from './brackets';
import { mayCancel } from './cancel';
import { isCombined } from './combine';
import { hasTangent, withoutTangents, withTangents } from './identities';
import { hasSurdDivisor, isHighRoot, rationalised, withWholePowersOut } from './roots';
import { ifRoom, lengthOf, roomToCombine, roomToExpand } from './room';
import { singleFraction, withCommonFactorsOut } from './singleFraction';
import { distinct, smallest } from './size';

const LENGTH_WORTH_A_PAUSE = 100;

const hasFactor = (sum: Sum, test: (factor: Factor) => boolean): boolean =>
  sum.some(({ factors }) => factors.some(test));

const isBracketBelow = (factor: Factor): boolean => factor.atom.type === 'bracket' && Q.isNegative(factor.exponent);

const isPowerAbove = (factor: Factor): boolean => isWholeBracket(factor) && factor.exponent.numerator > 1n;

const isPlainBinomial = (sum: Sum): boolean => sum.length < 3 && isPlain(sum) && Q.isWhole(contentOf(sum));

/** A root whose radicand may have a shorter form. */
const isUntidyRoot = ({ atom, exponent }: Factor): boolean =>
  atom.type === 'bracket' && !Q.isWhole(exponent) && !isPlainBinomial(atom.sum);

const holdsRoot = (factor: Factor): boolean =>
  factor.atom.type === 'bracket' && (isUntidyRoot(factor) || hasFactor(factor.atom.sum, holdsRoot));

/** Multiplying out lengthens a high power of a sum that varies, and repeats a bracket that is below the line. */
const growsIfOpened = (factor: Factor): boolean =>
  isBracketBelow(factor) || (isWholeBracket(factor) && factor.exponent.numerator > 2n && varies(factor.atom));

/** ((x+1)²+2)²+3, as the chain rule leaves it, has nothing in it that could cancel. */
function isTower(sum: Sum, storeys: number): boolean {
  const varying = sum.filter(({ key }) => key !== '');
  if (storeys === 0 || varying.length !== 1 || varying[0].factors.length !== 1) return storeys === 0;
  return wholeBrackets(varying[0]).some((inner) => isPowerAbove(inner.factor) && isTower(inner.sum, storeys - 1));
}

/** A term that would gain next to nothing on its own. */
const isSettled = (term: Term): boolean =>
  term.factors.some(growsIfOpened) &&
  wholeBrackets(term).every(({ sum }) => isPlain(sum) && (Q.isWhole(term.coefficient) || Q.isOne(contentOf(sum)))) &&
  !mayCancel(term);

/** `12*x*(2*x^2+1)^5` is as short as it can be. */
function isPowerRuleResult(term: Term): boolean {
  const [bracket] = wholeBrackets(term);
  if (bracket?.sum.length !== 2 || hasMinus(term) || !growsIfOpened(bracket.factor)) return false;
  return (
    isCombined(bracket.sum) && term.factors.every((factor) => factor === bracket.factor || factor.atom.type === 'name')
  );
}

function* termByTerm(sum: Sum): Job<Sum> {
  const parts: Sum[] = [];
  for (const term of sum) parts.push(isSettled(term) ? [withTangents(term)] : smallest(yield* formsOf([term])));
  return parts.every((part, place) => part.length === 1 && part[0] === sum[place]) ? sum : addAll(parts);
}

/** The sum itself, and the same with its tangents or roots written in a way that may let something cancel. */
function spellingsOf(sum: Sum): Sum[] {
  const spellings = [sum];
  if (hasTangent(sum)) spellings.push(withoutTangents(sum));
  if (hasFactor(sum, isHighRoot)) spellings.push(addAll(sum.map(withWholePowersOut)));
  if (hasSurdDivisor(sum)) spellings.push(rationalised(sum));
  return spellings;
}

/** Ways to write a sum, with those that a textbook prefers first. */
function* formsOf(sum: Sum): Job<Sum[]> {
  const spellings = spellingsOf(sum);
  const hasBrackets = hasFactor(sum, isWholeBracket);
  if (sum.length < 2 && !hasBrackets) return spellings.map((spelling) => spelling.map(withTangents));
  const isProduct = sum.length === 1;
  if (isProduct && !hasFactor(sum, isDivisor) && wholeBrackets(sum[0]).some((inner) => isTower(inner.sum, 2)))
    return [sum];
  const length = lengthOf(sum);
  if (length > LENGTH_WORTH_A_PAUSE) yield;

  const products: Sum[] = [];
  for (const spelling of spellings) products.push(...(yield* ifRoom(singleFraction(spelling, roomToCombine(length)))));
  const forms = [...(isProduct ? [sum] : []), ...products.filter((product) => hasFactor(product, isDivisor))];
  for (const product of hasBrackets ? products : []) {
    if (!hasFactor(product, growsIfOpened)) forms.push(...(yield* ifRoom(expand(product, roomToExpand(length)))));
  }
  forms.push(...(hasBrackets ? [...products, sum] : [sum, ...products]));
  if (isProduct) return forms;
  const hasShrunk = !hasFactor(sum, isPowerAbove) && products.some((product) => lengthOf(product) < length);
  if (hasBrackets && !hasShrunk) forms.push(withCommonFactorsOut(sum, roomToExpand(length)));
  if (hasBrackets || hasFactor(sum, isDivisor) || spellings.length > 1) forms.push(yield* termByTerm(sum));
  return forms;
}

/** The form of a radicand that has the shortest root. */
function* shortestRadicand(sum: Sum, angle: AngleMode): Job<Sum> {
  const forms = distinct([sum, ...(yield* formsOf(yield* withShortestRadicands(sum, angle)))]);
  if (forms.length === 1) return sum;
  const roots = forms.map((form) => power(form, Q.HALF));
  return forms[roots.indexOf(smallest(roots.toReversed()))];
}

function* withShortestRadicands(sum: Sum, angle: AngleMode): Job<Sum> {
  if (!hasFactor(sum, holdsRoot)) return sum;
  const radicands = new Set(sum.flatMap(({ factors }) => factors.filter(isUntidyRoot).map(({ atom }) => atom.key)));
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
  if (sum.length === 1 && (isPlain(sum) || isPowerRuleResult(sum[0]))) return sum;
  const forms = yield* formsOf(sum);
  const other = yield* withShortestRadicands(sum, angle);
  return smallest(other === sum ? forms : forms.concat(yield* formsOf(other)));
}
