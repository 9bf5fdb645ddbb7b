import * as F from '../../interval/float';
import { exactly, type Constant, type Formula } from '../../interval/formula';
import * as I from '../../interval/interval';
import type { Interval } from '../../interval/interval';
import { jetOf } from '../../interval/jet';
import { failUncertain, MOST_BITS, signOf } from '../../interval/value';

const HIGHEST_MULTIPLICITY = 6;
const MOST_NEWTON_STEPS = 2000;
const ORIGIN = exactly(F.ZERO);

/** In coarse steps, so that constants are worked out for only a few precisions. */
export const workingBits = (wanted: number): number => 32 * Math.ceil(wanted / 32) + 32;

const coefficientOver = (formula: Formula, x: Interval, order: number, bits: number): Interval =>
  jetOf(formula, x, order, bits)?.coefficients[order] ?? I.WHOLE_LINE;

/**
 * The one root in a box of the formula's derivative of some order, which may be 0, by the interval form of Newton's
 * method. `slope` has one sign, and bounds the next Taylor coefficient over the box.
 */
export function simpleRoot(formula: Formula, order: number, box: Interval, slope: Interval): Constant {
  if (order === 0 && I.signOf(box) === 0 && signOf(formula) === 0) return ORIGIN;
  let known = box;
  let extraBits = 0;
  const enclose = (wanted: number): Interval => {
    for (let steps = 0, good; (good = I.agreedBits(known)) < wanted; steps++) {
      const bits = workingBits(Math.min(2 * good + 8, wanted) + extraBits);
      if (bits > MOST_BITS || steps > MOST_NEWTON_STEPS) failUncertain();
      const probe = I.point(I.signOf(known) === 0 ? F.ZERO : I.innerPoint(known));
      const value = coefficientOver(formula, probe, order, bits);
      slope = I.overlap(slope, coefficientOver(formula, known, order + 1, bits));
      const step = I.divide(value, I.multiply(slope, I.whole(order + 1), bits), bits);
      known = I.overlap(known, I.subtract(probe, step, bits));
      if (I.signOf(value) === 0) extraBits = 2 * extraBits + 32;
    }
    return known;
  };
  return { kind: 'constant', enclose, detail: I.agreedBits(box) };
}

/**
 * A point in the box at which a formula that is smooth there crosses or touches 0, if the box is small enough to tell.
 */
export function pinpoint(formula: Formula, box: Interval, bits: number): Constant | null {
  const holdsOrigin = I.signOf(box) === 0;
  if (holdsOrigin && signOf(formula) === 0) return ORIGIN;
  const slopes = jetOf(formula, box, HIGHEST_MULTIPLICITY, bits)?.coefficients.slice(1) ?? [];
  const order = slopes.findIndex((slope) => I.signOf(slope) !== 0);
  if (order < 0) return null;
  const signAt = (x: F.Float): number => I.signOf(coefficientOver(formula, I.point(x), order, bits));
  if (signAt(box.low) * signAt(box.high) >= 0 || (holdsOrigin && signAt(F.ZERO) === 0)) return null;
  const point = simpleRoot(formula, order, box, slopes[order]);
  return order === 0 || signOf(formula, point) === 0 ? point : null;
}
