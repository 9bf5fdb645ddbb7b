import { fail } from '../../errors';
import type { Job } from '../../job';
import { gather, tryMethod } from '../attempts';
import { edgesOf, product, rational, sum, whole, type Formula } from '../interval/formula';
import { signOf } from '../interval/value';
import * as Q from '../rational';
import { windowOf } from './numericRoots';
import { ascending } from './order';
import { periodOf } from './periods';
import { searchRoots } from './search/search';

/** With no pattern that a root would share. */
const ARBITRARY = Q.of(414_937_771n, 1_000_000_007n);

const between = (a: Formula, b: Formula): Formula =>
  sum([product([rational(ARBITRARY), a]), product([rational(Q.subtract(Q.ONE, ARBITRARY)), b])]);

function* holdsOnEachStretch(equation: Formula): Job<boolean[]> {
  const found = yield* gather(edgesOf(equation), function* (edge): Job<Formula[]> {
    const period = periodOf(edge);
    return (yield* tryMethod(searchRoots(edge, period && windowOf(period)))).result ?? [];
  });
  const breaks = ascending([whole(0), ...found], (point) => point);
  const ends = [sum([breaks[0], whole(-1)]), ...breaks, sum([breaks[breaks.length - 1], whole(1)])];
  const points = ends.slice(1).map((end, place) => between(ends[place], end));
  return yield* gather(points, function* (point) {
    yield;
    return [signOf(equation, point) === 0];
  });
}

/**
 * Says so if the equation is true everywhere, or on an interval. Between the zeros of its edges it is analytic, so if
 * it holds at an arbitrary point of such a stretch, it holds on all of it.
 */
export function* refuseStretches(equation: Formula): Job<void> {
  const { result: holds } = yield* tryMethod(holdsOnEachStretch(equation));
  if (holds?.includes(true)) fail('noResult', { code: holds.includes(false) ? 'trueOnInterval' : 'trueEverywhere' });
}
