import type { Job } from '../../../job';
import { isZero, scale, subtract, type Sum, type Term } from '../../form/sum';
import * as Q from '../../rational';
import type { Rational } from '../../rational';
import { combine } from '../../simplify/combine';
import { factorBrackets } from '../../simplify/factor';
import type { Root, Unknown } from '../unknown';

/** In characters. An equation that a method would blow up beyond this is better left to the numeric search. */
export const ROOM = 20_000;

export interface Solver {
  readonly unknown: Unknown;
  /** Every zero of the sum, and perhaps some values that are none. It fails rather than miss one. */
  zerosOf(sum: Sum): Job<Root[]>;
}

/** One way to turn `sum = 0` into simpler equations. It gives nothing where it does not apply. */
export type Method = (sum: Sum, solver: Solver) => Job<Root[] | undefined>;

function ratioOf(sum: Sum, unit: Sum): Rational | undefined {
  const like = sum.find(({ key }) => key === unit[0].key);
  const ratio = like ? Q.divide(like.coefficient, unit[0].coefficient) : Q.ZERO;
  return isZero(subtract(sum, scale(unit, ratio))) ? ratio : undefined;
}

/** The greatest sum of which all are whole multiples, if there is one: for 2x and 3x it is x. */
export function commonUnit(sums: readonly Sum[]): { unit: Sum; multiples: number[] } | undefined {
  const first = sums.find((sum) => !isZero(sum));
  const ratios = sums.map((sum) => first && ratioOf(sum, first));
  if (!first || !ratios.every((ratio) => ratio !== undefined)) return undefined;
  const step = ratios.reduce(Q.commonMeasure);
  return { unit: scale(first, step), multiples: ratios.map((ratio) => Q.toNumber(Q.divide(ratio, step))) };
}

/** The same for the steps from the simplest of some exponents to each of them. */
export function commonStep(exponents: readonly Sum[]): ReturnType<typeof commonUnit> {
  const simplest = exponents.reduce((best, exponent) => (exponent.length < best.length ? exponent : best));
  return commonUnit(exponents.map((exponent) => subtract(exponent, simplest)));
}

/** Roots found by a step that holds only where these are 0 or more. */
export const assuming = (conditions: readonly Sum[], roots: readonly Root[]): Root[] =>
  roots.map((root) => ({ ...root, neverNegative: [...(root.neverNegative ?? []), ...conditions] }));

/** The sum as one product of factors, or nothing if it is 0. */
export function* factored(sum: Sum): Job<Term | undefined> {
  const [term] = yield* combine(sum, ROOM);
  return term && (yield* factorBrackets(term));
}
