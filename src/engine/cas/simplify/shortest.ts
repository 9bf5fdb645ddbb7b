import type { Job } from '../../job';
import type { AngleMode } from '../../settings';
import { expand } from '../form/expand';
import { isDivisor } from '../form/fraction';
import { power } from '../form/power';
import { changeParts } from '../form/replace';
import { addAll, contentOf, type Atom, type Factor, type Sum, type Term } from '../form/sum';
import * as Q from '../rational';
import { isPlain, isWholeBracket, wholeBrackets } from './brackets';
import { mayCancel } from './cancel';
import { hasTangent, withoutTangents, withTangents } from './identities';
import { hasSurdDivisor, isHighRoot, rationalised, withWholePowersOut } from './roots';
import { ifRoom, roomToCombine, roomToExpand } from './room';
import { singleFraction, withCommonFactorsOut } from './singleFraction';
import { distinct, sizeOf, smallest } from './size';

const SIZE_WORTH_A_PAUSE = 50;

const hasFactor = (sum: Sum, test: (factor: Factor) => boolean): boolean =>
  sum.some(({ factors }) => factors.some(test));

const isBracketBelow = (factor: Factor): boolean => factor.atom.type === 'bracket' && Q.isNegative(factor.exponent);

const isRoot = ({ atom, exponent }: Factor): boolean => atom.type === 'bracket' && !Q.isWhole(exponent);

const holdsRoot = (factor: Factor): boolean =>
  factor.atom.type === 'bracket' && (isRoot(factor) || hasFactor(factor.atom.sum, holdsRoot));

/** A quotient of plain sums that share no factor gains next to nothing on its own. */
const isSettled = (term: Term): boolean =>
  term.factors.some(isBracketBelow) && wholeBrackets(term).every(({ sum }) => isPlain(sum)) && !mayCancel(term);

function* termByTerm(sum: Sum): Job<Sum> {
  const terms: Sum[] = [];
  for (const term of sum) terms.push(isSettled(term) ? [withTangents(term)] : smallest(yield* formsOf([term])));
  return addAll(terms);
}

/** Ways to write a sum, with those that a textbook prefers first. */
function* formsOf(sum: Sum): Job<Sum[]> {
  const spellings = hasTangent(sum) ? [sum, withoutTangents(sum)] : [sum];
  if (hasFactor(sum, isHighRoot)) spellings.push(addAll(sum.map(withWholePowersOut)));
  const hasBrackets = hasFactor(sum, isWholeBracket);
  if (sum.length < 2 && !hasBrackets) return spellings.map((spelling) => spelling.map(withTangents));
  if (hasBrackets && hasSurdDivisor(sum)) spellings.push(rationalised(sum));
  const size = sizeOf(sum);
  if (size > SIZE_WORTH_A_PAUSE) yield;

  const products: Sum[] = [];
  for (const spelling of spellings) products.push(...(yield* ifRoom(singleFraction(spelling, roomToCombine(size)))));
  const forms = products.filter((product) => hasFactor(product, isDivisor));
  if (sum.length === 1) forms.unshift(sum);
  if (!hasBrackets && spellings.length === 1 && !hasFactor(sum, isDivisor)) return [...forms, sum, ...products];

  // Multiplying out over a bracket would only repeat the bracket.
  for (const product of products.filter((form) => !hasFactor(form, isBracketBelow))) {
    forms.push(...(yield* ifRoom(expand(product, roomToExpand(size)))), product);
  }
  if (sum.length === 1) return forms;
  return [...forms, sum, withCommonFactorsOut(sum), yield* termByTerm(sum)];
}

/** The form of a radicand that has the shortest root. */
function* shortestRadicand(sum: Sum, angle: AngleMode): Job<Sum> {
  if (sum.length < 3 && isPlain(sum) && Q.isWhole(contentOf(sum))) return sum;
  const forms = distinct([sum, ...(yield* formsOf(yield* withShortestRadicands(sum, angle)))]);
  if (forms.length === 1) return sum;
  const roots = forms.map((form) => power(form, Q.HALF));
  return forms[roots.indexOf(smallest(roots.toReversed()))];
}

function* withShortestRadicands(sum: Sum, angle: AngleMode): Job<Sum> {
  if (!hasFactor(sum, holdsRoot)) return sum;
  const radicands = new Set(sum.flatMap(({ factors }) => factors.filter(isRoot).map(({ atom }) => atom.key)));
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
  const forms = yield* formsOf(sum);
  const other = yield* withShortestRadicands(sum, angle);
  return smallest(other === sum ? forms : forms.concat(yield* formsOf(other)));
}
