import type { Job } from '../../job';
import { expand } from '../form/expand';
import { power } from '../form/power';
import { invert, product } from '../form/product';
import { addAll, isZero, ZERO, constant, type Sum } from '../form/sum';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { combine } from '../simplify/combine';

/** How many zero coefficients in a row make a series count as having no first term. */
const LONGEST_SEARCH = 120;

/** A power series, which may start at a negative power. Each coefficient is worked out when it is first asked for. */
export class Series {
  private readonly known: Sum[] = [];

  /** No coefficient below `start` or above `end` is other than 0. The rule may ask for lower ones of its own series. */
  constructor(
    readonly start: number,
    private readonly rule: (degree: number) => Job<Sum>,
    readonly end: number = Infinity,
  ) {}

  *at(degree: number): Job<Sum> {
    if (degree < this.start || degree > this.end) return ZERO;
    while (this.start + this.known.length <= degree) {
      this.known.push(yield* expand(yield* this.rule(this.start + this.known.length)));
      yield;
    }
    return this.known[degree - this.start];
  }

  *firstTerm(): Job<{ degree: number; coefficient: Sum } | undefined> {
    for (let degree = this.start; degree <= Math.min(this.end, this.start + LONGEST_SEARCH); degree++) {
      const coefficient = yield* this.at(degree);
      if (!isZero(yield* combine(coefficient))) return { degree, coefficient };
    }
    return undefined;
  }

  *hasPole(): Job<boolean> {
    for (let degree = this.start; degree < 0; degree++)
      if (!isZero(yield* combine(yield* this.at(degree)))) return true;
    return false;
  }
}

export const ratio = (above: number, below: number): Rational => Q.of(BigInt(above), BigInt(below));

export const monomial = (coefficient: Sum, degree: number): Series =>
  new Series(degree, () => expand(coefficient), degree);

export const sumOfSeries = (parts: readonly Series[]): Series =>
  new Series(
    parts.reduce((lowest, { start }) => Math.min(lowest, start), Infinity),
    function* (degree) {
      const coefficients: Sum[] = [];
      for (const part of parts) coefficients.push(yield* part.at(degree));
      return addAll(coefficients);
    },
    parts.reduce((highest, { end }) => Math.max(highest, end), -Infinity),
  );

/** The sum of weight(k)·aₖ·bⱼ over k from `from` on, where j + k is the degree. */
function* convolution(a: Series, b: Series, degree: number, from: number, weight: (k: number) => Rational): Job<Sum> {
  const products: Sum[] = [];
  for (let k = Math.max(from, degree - b.end); k <= Math.min(a.end, degree - b.start); k++) {
    const left = yield* a.at(k);
    if (!isZero(left)) products.push(product([constant(weight(k)), left, yield* b.at(degree - k)]));
  }
  return yield* expand(addAll(products));
}

export const productOfSeries = (a: Series, b: Series): Series =>
  new Series(a.start + b.start, (degree) => convolution(a, b, degree, a.start, () => Q.ONE), a.end + b.end);

/** Miller's recurrence, for a series with this first term, whose power starts at a whole degree. */
export function powerOfSeries(base: Series, first: { degree: number; coefficient: Sum }, exponent: Rational): Series {
  const start = Q.toNumber(Q.multiply(exponent, ratio(first.degree, 1)));
  const endless = base.end > first.degree && (!Q.isWhole(exponent) || Q.isNegative(exponent));
  const result: Series = new Series(
    start,
    function* (degree) {
      const step = degree - start;
      if (step === 0) return power(first.coefficient, exponent);
      const weight = (k: number): Rational =>
        Q.subtract(Q.multiply(Q.add(exponent, Q.ONE), ratio(k - first.degree, step)), Q.ONE);
      const total = yield* convolution(base, result, degree + first.degree, first.degree + 1, weight);
      return product([total, invert(first.coefficient)]);
    },
    endless ? Infinity : start + (base.end - first.degree) * Q.toNumber(exponent),
  );
  return result;
}

/** The series that has this value at 0, and whose derivative is `outer` times the derivative of `inner`. */
export const byChainRule = (value: Sum, inner: Series, outer: () => Series, sign: number = 1): Series =>
  new Series(0, function* (degree) {
    return degree === 0 ? value : yield* convolution(inner, outer(), degree, 1, (k) => ratio(sign * k, degree));
  });
