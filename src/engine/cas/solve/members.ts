import { fail } from '../../errors';
import type { Job } from '../../job';
import { lcm } from '../../numbers/integers';
import { gather } from '../attempts';
import { add, scale, type Sum } from '../form/sum';
import { divide, edgesOf, product, subtract, sum, whole, type Formula } from '../interval/formula';
import { failUncertain, signOf } from '../interval/value';
import * as Q from '../rational';
import { frequenciesIn, periodOf } from './periods';
import { asFraction, roughly } from './recognise';
import { searchRoots } from './search/search';
import type { Family, Root } from './unknown';

const MOST_MEMBERS = 1000;

export function wholeNumbers(from: number, count: number): number[] {
  if (count > MOST_MEMBERS || !Number.isSafeInteger(from + count)) failUncertain();
  return Array.from({ length: count }, (_, place) => from + place);
}

/** After how many members the pattern repeats. With no edge, nothing can have made some false and others true. */
function cycleLength(equation: Formula, step: Formula): number {
  const edges = edgesOf(equation);
  if (edges.length === 0) return 1;
  const turnsIn = (formula: Formula): (Q.Rational | undefined)[] =>
    frequenciesIn(formula).map((frequency) => asFraction(product([frequency, step])));
  // A wave that never comes back is harmless as a factor, but not where it decides whether the equation is defined.
  if (edges.flatMap(turnsIn).includes(undefined)) failUncertain();
  return Number(turnsIn(equation).reduce((length, turns) => lcm(length, turns?.denominator ?? 1n), 1n));
}

/**
 * The members of a family that satisfy the equation. Between the points at which its domain or the sign of an `ABS` may
 * change for good, they do so in a repeating pattern, so one cycle on each side of each such point tells all.
 */
export function* trueMembers(
  equation: Formula,
  { value, period }: Family,
  formulaOf: (constant: Sum) => Formula,
): Job<Root[]> {
  const [start, step] = [value, period].map(formulaOf);
  const cycle = cycleLength(equation, step);
  function* satisfying(indices: readonly number[]): Job<number[]> {
    return yield* gather(indices, function* (n) {
      yield;
      return signOf(equation, sum([start, product([whole(n), step])])) === 0 ? [n] : [];
    });
  }

  const breaks = yield* gather(
    edgesOf(equation).filter((edge) => !periodOf(edge)),
    searchRoots,
  );
  const places = breaks.map((point) => Math.round(roughly(divide(subtract(point, start), step))));
  const [first, last] = [Math.min(...places), Math.max(...places)];
  const residueOf = (n: number): number => ((n % cycle) + cycle) % cycle;
  const outer = places.length > 0 ? [first - cycle, last + 1] : [0];
  const pattern = new Set((yield* satisfying(outer.flatMap((from) => wholeNumbers(from, cycle)))).map(residueOf));
  const isInPattern = (n: number): boolean => pattern.has(residueOf(n));

  const near = [...new Set(places.flatMap((place) => wholeNumbers(place - cycle, 2 * cycle + 1)))];
  const found = yield* satisfying(near);
  if (near.some((n) => isInPattern(n) && !found.includes(n))) fail('noResult', { code: 'endlessRoots' });
  const between = found.every(isInPattern) ? [] : wholeNumbers(first, last - first + 1);
  const strays = yield* satisfying(between.filter((n) => !isInPattern(n)));

  const steps = (count: number): Sum => scale(period, Q.of(BigInt(count)));
  return [
    ...strays.map((n) => ({ value: add(value, steps(n)) })),
    ...(pattern.size === cycle
      ? [{ value, period }]
      : [...pattern].map((n) => ({ value: add(value, steps(n)), period: steps(cycle) }))),
  ];
}
