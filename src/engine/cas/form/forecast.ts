import { log10 } from '../integers';
import * as Q from '../rational';
import { atomsOf, type Atom, type Sum, type Term } from './sum';
import { exponentIn } from './term';

/** A sum of several terms, to a whole power. */
export interface SumPower {
  readonly sum: Sum;
  readonly count: number;
}

/** Multinomial coefficients have on average about this share of the digits of the largest. */
const AVERAGE_SHARE = 0.7;
const NEGLIGIBLE = 1e-9;
/** Atoms past this many exponents in all are not counted, which can only make a forecast lower. */
const MOST_CELLS = 20_000;

const ROOTS_AND_SIGNS = new Set(['ABS', 'SIGN', 'XROOT']);

/** The powers of any other atom come back to earlier terms as they rise. */
const isFree = (atom: Atom): boolean =>
  atom.type === 'name' || (atom.type === 'call' && !ROOTS_AND_SIGNS.has(atom.name));

const digitsOf = ({ coefficient }: Term): number =>
  log10(coefficient.numerator) + (Q.isWhole(coefficient) ? 0 : log10(coefficient.denominator));

/** Somewhat less than the length of a sum as text. */
export function leastLength(sum: Sum): number {
  let length = 0;
  for (const term of sum) {
    length += digitsOf(term);
    for (const { atom, key } of term.factors) length += atom.type === 'name' ? key.length : key.length / 2;
  }
  return length;
}

export function combinations(n: number, k: number): number {
  let count = 1;
  for (let i = 0; i < k && i < n - k && count < Infinity; i++) count *= (n - i) / (i + 1);
  return count;
}

/** Each atom's exponent in each term of each sum, less its exponent in that sum's first term. */
function exponentColumns(powers: readonly SumPower[]): Q.Rational[][][] {
  const terms = powers.flatMap(({ sum }) => sum);
  const free = atomsOf(terms)
    .filter(isFree)
    .slice(0, MOST_CELLS / terms.length);
  return free.map((atom) =>
    powers.map(({ sum }) => {
      const exponents = sum.map((term) => exponentIn(term, atom));
      return exponents.map((exponent) => Q.subtract(exponent, exponents[0]));
    }),
  );
}

/** For each atom whose exponent does not follow from those of the others, how many exponents it can have. */
function independentRanges(powers: readonly SumPower[]): number[] {
  const pivots: { place: number; column: number[] }[] = [];
  const ranges: number[] = [];
  for (const bySum of exponentColumns(powers)) {
    const step = bySum.flat().reduce(Q.commonMeasure, Q.ZERO);
    const steps = bySum.map((exponents) => exponents.map((exponent) => Q.toNumber(exponent) / Q.toNumber(step)));
    let column = steps.flat();
    for (const pivot of pivots) {
      const share = column[pivot.place] / pivot.column[pivot.place];
      if (share) column = column.map((value, place) => value - share * pivot.column[place]);
    }
    const place = column.findIndex((value) => Math.abs(value) > NEGLIGIBLE);
    if (place < 0) continue;
    pivots.push({ place, column });
    const spans = steps.map(
      (values) => values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b)),
    );
    ranges.push(spans.reduce((range, span, i) => range + span * powers[i].count, 1));
  }
  return ranges;
}

/** About how many terms a product of powers has once it is multiplied out, and how long it is as text. */
export function forecast(powers: readonly SumPower[]): { terms: number; length: number } {
  const ranges = independentRanges(powers);
  let choices = 1;
  let freedoms = 0;
  let digits = 0;
  for (const { sum, count } of powers) {
    choices *= combinations(count + sum.length - 1, sum.length - 1);
    freedoms += sum.length - 1;
    const average = sum.reduce((total, term) => total + digitsOf(term), 0) / sum.length;
    digits += count * (average + AVERAGE_SHARE * Math.log10(sum.length));
  }
  const simplex = ranges.reduce((volume, range, i) => (volume * (range + i)) / (i + 1), 1);
  const terms = ranges.length === freedoms ? choices : Math.min(choices, simplex);
  return { terms, length: terms * (digits + 4) };
}
