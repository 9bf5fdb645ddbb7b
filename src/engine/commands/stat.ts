import { fail } from '../errors';
import type { Job } from '../job';
import { reduced } from '../listJobs';
import { sqrt } from '../numbers/powers';
import { ONE, checked, minus, over, plus, times, type Real } from '../numbers/real';
import { correlation, covariance, fittedLine, mean, median, type Basis } from '../numbers/statistics';
import { add, compare, magnitudeIn, multiply } from '../units/arithmetic';
import { quantityOf, unitOfQuantity, withMagnitude } from '../units/quantity';
import { differenceUnit } from '../units/sums';
import type { Quantity } from '../value';
import { defineTask, valueOf, type Command, type Reader } from './declare';
import { listOf, quantity, real } from './readers';

const atLeast =
  <Item>(least: number, read: Reader<Item>): Reader<Item[]> =>
  (value, settings) => {
    const items = listOf(read)(value, settings);
    return items.length < least ? fail('invalidDimension', { code: 'needsMoreValues', least }) : items;
  };

const anyValues = listOf(quantity);
const population = atLeast(1, quantity);
const sample = atLeast(2, quantity);
const populationColumn = atLeast(1, real);
const column = atLeast(2, real);

const inFirstUnit = (values: readonly Quantity[]): Real[] =>
  values.map((value) => magnitudeIn(value, unitOfQuantity(values[0])));

const folded = (values: readonly Quantity[], combine: (kept: Quantity, next: Quantity) => Quantity): Job<Quantity> =>
  reduced(values.slice(1), combine, values[0]);

function* meanOf(values: readonly Quantity[]): Job<Quantity> {
  return withMagnitude(values[0], yield* mean(inFirstUnit(values)));
}

function* medianOf(values: readonly Quantity[]): Job<Quantity> {
  return withMagnitude(values[0], yield* median(inFirstUnit(values)));
}

function* spreadOf(values: readonly Quantity[], basis: Basis): Job<Real> {
  const magnitudes = inFirstUnit(values);
  return yield* covariance(magnitudes, magnitudes, basis);
}

/** In the unit of a difference of two values, which for readings in °C is Δ°C. */
const asDifference = ([first]: readonly Quantity[], size: Real): Quantity =>
  quantityOf(size, differenceUnit(unitOfQuantity(first)));

function* deviationOf(values: readonly Quantity[], basis: Basis): Job<Quantity> {
  return asDifference(values, sqrt(yield* spreadOf(values, basis)));
}

function* varianceOf(values: readonly Quantity[], basis: Basis): Job<Quantity> {
  return multiply(asDifference(values, yield* spreadOf(values, basis)), asDifference(values, ONE));
}

function* covarianceOf(xs: readonly Real[], ys: readonly Real[], basis: Basis): Job<Real> {
  return checked(yield* covariance(xs, ys, basis));
}

/** With one result, so that an algebraic can call it on a stored list. */
const defineStatistic: typeof defineTask = (row) => defineTask({ ...row, inAlgebraic: {} });

export const STAT_COMMANDS: readonly Command[] = [
  defineStatistic({
    name: 'TOT',
    takes: [anyValues],
    example: ['{ 8_ft 10_ft 6_in } TOT', ['18.5_ft']],
    run: (values) => folded(values.length > 0 ? values : [valueOf(0)], add),
  }),
  defineStatistic({ name: 'MEAN', takes: [population], example: ['{ 2 4 9 } MEAN', ['5']], run: meanOf }),
  defineStatistic({ name: 'MEDIAN', takes: [population], example: ['{ 9 2 4 } MEDIAN', ['4']], run: medianOf }),
  defineStatistic({
    name: 'SDEV',
    takes: [sample],
    example: ['{ 2 5 8 } SDEV', ['3']],
    run: (values) => deviationOf(values, 'sample'),
  }),
  defineStatistic({
    name: 'VAR',
    takes: [sample],
    example: ['{ 2 5 8 } VAR', ['9']],
    run: (values) => varianceOf(values, 'sample'),
  }),
  defineStatistic({
    name: 'PSDEV',
    takes: [population],
    example: ['{ 1 1 5 5 } PSDEV', ['2']],
    run: (values) => deviationOf(values, 'population'),
  }),
  defineStatistic({
    name: 'PVAR',
    takes: [population],
    example: ['{ 2 5 8 } PVAR', ['6']],
    run: (values) => varianceOf(values, 'population'),
  }),
  defineStatistic({
    name: 'MINΣ',
    takes: [population],
    example: ['{ 1_m 3_ft 40_in } MINΣ', ['3_ft']],
    run: (values) => folded(values, (least, next) => (compare(next, least) < 0 ? next : least)),
  }),
  defineStatistic({
    name: 'MAXΣ',
    takes: [population],
    example: ['{ 1_m 3_ft 40_in } MAXΣ', ['40_in']],
    run: (values) => folded(values, (greatest, next) => (compare(next, greatest) > 0 ? next : greatest)),
  }),
  defineStatistic({
    name: 'CORR',
    takes: [column, column],
    example: ['{ 1 2 3 } { 1 3 2 } CORR', ['0.5']],
    run: correlation,
  }),
  defineStatistic({
    name: 'COV',
    takes: [column, column],
    example: ['{ 1 2 3 } { 5 8 11 } COV', ['3']],
    run: (xs, ys) => covarianceOf(xs, ys, 'sample'),
  }),
  defineStatistic({
    name: 'PCOV',
    takes: [populationColumn, populationColumn],
    example: ['{ 1 2 3 } { 5 8 11 } PCOV', ['2']],
    run: (xs, ys) => covarianceOf(xs, ys, 'population'),
  }),
  defineTask({
    name: 'LR',
    takes: [column, column],
    example: ['{ 1 2 3 } { 5 8 11 } LR', ['2', '3']],
    *run(xs, ys) {
      const { meanX, meanY, slope } = yield* fittedLine(xs, ys);
      return [minus(meanY, times(slope, meanX)), slope];
    },
  }),
  defineStatistic({
    name: 'PREDY',
    takes: [column, column, real],
    example: ['{ 1 2 3 } { 5 8 11 } 10 PREDY', ['32']],
    *run(xs, ys, x) {
      const { meanX, meanY, slope } = yield* fittedLine(xs, ys);
      return plus(meanY, times(slope, minus(x, meanX)));
    },
  }),
  defineStatistic({
    name: 'PREDX',
    takes: [column, column, real],
    example: ['{ 1 2 3 } { 5 8 11 } 32 PREDX', ['10']],
    *run(xs, ys, y) {
      const { meanX, meanY, slope } = yield* fittedLine(xs, ys);
      if (slope.isZero()) fail('divisionByZero', { code: 'lineIsLevel' });
      return plus(meanX, over(minus(y, meanY), slope));
    },
  }),
];
