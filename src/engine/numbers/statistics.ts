import { fail } from '../errors';
import type { Job } from '../job';
import { reduced, sorted } from '../listJobs';
import { sqrt } from './powers';
import { ZERO, checked, negated, uncheckedMinus, type Real } from './real';

const sumOf = (values: readonly Real[], termAt: (index: number) => Real): Job<Real> =>
  reduced(values, (sum, _, index) => uncheckedMinus(sum, termAt(index).negated()), ZERO);

export function* mean(values: readonly Real[]): Job<Real> {
  return checked((yield* sumOf(values, (index) => values[index])).dividedBy(values.length));
}

export function* median(values: readonly Real[]): Job<Real> {
  const ascending = yield* sorted(values, (x, y) => x.comparedTo(y));
  return yield* mean(ascending.slice((values.length - 1) >> 1, (values.length >> 1) + 1));
}

/**
 * n² times the population covariance. It measures from the first pair, and not from the means, so that it is exact for
 * everyday data and loses nothing where the values are large and close together.
 */
function* jointSpread(xs: readonly Real[], ys: readonly Real[]): Job<Real> {
  if (xs.length !== ys.length) fail('invalidDimension', { code: 'needsEqualLists' });
  const xAt = (index: number): Real => uncheckedMinus(xs[index], xs[0]);
  const yAt = (index: number): Real => uncheckedMinus(ys[index], ys[0]);
  const sumOfXs = yield* sumOf(xs, xAt);
  const sumOfYs = xs === ys ? sumOfXs : yield* sumOf(xs, yAt);
  const sumOfProducts = yield* sumOf(xs, (index) => xAt(index).times(yAt(index)));
  return uncheckedMinus(sumOfProducts.times(xs.length), sumOfXs.times(sumOfYs));
}

export type Basis = 'sample' | 'population';

/** Not checked for range, since the square root of a variance can be in range where the variance is not. */
export function* covariance(xs: readonly Real[], ys: readonly Real[], basis: Basis): Job<Real> {
  return (yield* jointSpread(xs, ys)).dividedBy(xs.length * (basis === 'sample' ? xs.length - 1 : xs.length));
}

function* spreadToDivideBy(values: readonly Real[]): Job<Real> {
  const spread = yield* jointSpread(values, values);
  return spread.isZero() ? fail('divisionByZero', { code: 'valuesAllEqual' }) : spread;
}

export function* correlation(xs: readonly Real[], ys: readonly Real[]): Job<Real> {
  const joint = yield* jointSpread(xs, ys);
  const apart = (yield* spreadToDivideBy(xs)).times(yield* spreadToDivideBy(ys));
  const size = sqrt(joint.times(joint).dividedBy(apart));
  return joint.isNegative() ? negated(size) : size;
}

/** The least-squares line of y on x, which passes through the two means. */
export function* fittedLine(xs: readonly Real[], ys: readonly Real[]): Job<{ meanX: Real; meanY: Real; slope: Real }> {
  const slope = checked((yield* jointSpread(xs, ys)).dividedBy(yield* spreadToDivideBy(xs)));
  return { meanX: yield* mean(xs), meanY: yield* mean(ys), slope };
}
