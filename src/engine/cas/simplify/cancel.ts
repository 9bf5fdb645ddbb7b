import type { Job } from '../../job';
import { addAll, bracketAtom, isCallTo, type Sum, type Term } from '../form/sum';
import { asTerm, fromTerm, multiplyTerms } from '../form/term';
import * as Q from '../rational';
import { inStandardBracket, rewriteBrackets, standardProduct, wholeBrackets, type Bracket } from './brackets';
import { exactQuotient, mayShareDivisor, sharedDivisor } from './divisors';

/** The brackets above and below the line that may have a factor in common. */
function likelyPairs(term: Term): [Bracket, Bracket][] {
  const brackets = wholeBrackets(term);
  const pairs: [Bracket, Bracket][] = [];
  for (let i = 1; i < brackets.length; i++) {
    for (let j = 0; j < i; j++) {
      const areOpposed = Q.isNegative(brackets[i].factor.exponent) !== Q.isNegative(brackets[j].factor.exponent);
      if (areOpposed && mayShareDivisor(brackets[i].sum, brackets[j].sum)) pairs.push([brackets[i], brackets[j]]);
    }
  }
  return pairs;
}

export const mayCancel = (term: Term): boolean => likelyPairs(term).length > 0;

function* cancelOnce(term: Term): Job<Term | undefined> {
  for (const pair of likelyPairs(term)) {
    const divisor = yield* sharedDivisor(pair[0].sum, pair[1].sum);
    if (!divisor) continue;
    const rests = pair.map(({ sum }) => exactQuotient(sum, divisor));
    if (!rests.every((rest) => rest !== undefined)) continue;
    return rewriteBrackets(
      term,
      pair.map((side, i) => [side, standardProduct([divisor, rests[i]])]),
    );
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
