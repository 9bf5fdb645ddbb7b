import * as I from './interval';
import type { Interval } from './interval';

/** A rate of growth as t goes to infinity: t^a · (ln t)^b · (ln ln t)^c · e^exponent. */
export interface Scale {
  readonly powers: readonly Interval[];
  /** Each of its terms is constant, and grows faster than ln t. */
  readonly exponent: Series;
}

interface SeriesTerm {
  readonly coefficient: Interval;
  /** The coefficient bounds a function of t, such as a remainder or a sine. Otherwise it encloses one number. */
  readonly varies: boolean;
  readonly scale: Scale;
}

/**
 * Fastest growth first. It is no mere approximation: at each large t, some coefficients in these intervals make it
 * exact.
 */
export type Series = readonly SeriesTerm[];

const LEVELS = [0, 1, 2];

export const STEADY: Scale = { powers: LEVELS.map(() => I.ZERO), exponent: [] };

/** t, ln t and ln ln t. */
export const LEVEL_SCALES: readonly Scale[] = LEVELS.map((level) => ({
  powers: LEVELS.map((other) => (other === level ? I.ONE : I.ZERO)),
  exponent: [],
}));

/** Series are worked at a precision at which a constant that cannot be told from 0 is 0. */
export const single = (coefficient: Interval, scale: Scale = STEADY, varies: boolean = false): Series =>
  (varies ? I.isZero(coefficient) : I.signOf(coefficient) === 0) ? [] : [{ coefficient, scale, varies }];

/** Which of the two outgrows the other, or 0 if they are the same. */
export function compareScales(a: Scale, b: Scale): number {
  for (let place = 0; place < Math.max(a.exponent.length, b.exponent.length); place++) {
    const [left, right] = [a.exponent.at(place), b.exponent.at(place)];
    if (left && (!right || compareScales(left.scale, right.scale) > 0)) return I.signOf(left.coefficient);
    const sameScale = left && compareScales(left.scale, b.exponent[place].scale) === 0;
    const order = I.compare(sameScale ? left.coefficient : I.ZERO, b.exponent[place].coefficient);
    if (order !== 0) return order;
  }
  return a.powers.reduce((order, power, level) => order || I.compare(power, b.powers[level]), 0);
}

/** 1 for a scale that grows, -1 for one that dies away. */
export const trendOf = (scale: Scale): number => compareScales(scale, STEADY);

function addPowers(a: Interval, b: Interval, bits: number): Interval {
  const total = I.add(a, b, bits);
  return I.signOf(total) === 0 ? I.ZERO : total;
}

/** The sum of terms in any order. */
export function gathered(terms: Series, bits: number): Series {
  const series: SeriesTerm[] = [];
  for (const term of terms.slice().sort((a, b) => compareScales(b.scale, a.scale))) {
    const last = series.at(-1);
    if (last && compareScales(last.scale, term.scale) === 0) {
      const varies = last.varies || term.varies;
      const coefficient = I.add(last.coefficient, term.coefficient, bits);
      series.splice(-1, 1, ...single(coefficient, term.scale, varies));
    } else series.push(term);
  }
  return series;
}

export const scaledSeries = (series: Series, factor: Interval, bits: number): Series =>
  series.flatMap(({ coefficient, scale, varies }) => single(I.multiply(coefficient, factor, bits), scale, varies));

export const scalePower = ({ powers, exponent }: Scale, power: Interval, bits: number): Scale => ({
  powers: powers.map((own) => I.multiply(own, power, bits)),
  exponent: scaledSeries(exponent, power, bits),
});

const scaleProduct = (a: Scale, b: Scale, bits: number): Scale => ({
  powers: a.powers.map((power, level) => addPowers(power, b.powers[level], bits)),
  exponent: gathered(a.exponent.concat(b.exponent), bits),
});

export const scaleQuotient = (a: Scale, b: Scale, bits: number): Scale =>
  scaleProduct(a, scalePower(b, I.whole(-1), bits), bits);

export function seriesProduct(a: Series, b: Series, bits: number): Series {
  const products = a.flatMap((left) =>
    b.map((right) => ({
      coefficient: I.multiply(left.coefficient, right.coefficient, bits),
      scale: scaleProduct(left.scale, right.scale, bits),
      varies: left.varies || right.varies,
    })),
  );
  return gathered(products, bits);
}
