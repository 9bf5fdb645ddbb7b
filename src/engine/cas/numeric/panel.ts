import { fail } from '../../errors';
import { MAX_EXPONENT, ONE, ZERO, type Real } from '../../numbers/real';
import type { Formula } from '../interval/formula';
import * as I from '../interval/interval';
import { jetOf } from '../interval/jet';
import { spanOf } from '../interval/real';

/**
 * The x from `end + reach·from²` to `end + reach·to²`. The squares crowd the nodes toward an end of the range, and turn
 * a square root or its reciprocal there into a smooth function.
 */
export interface Panel {
  readonly end: Real;
  readonly reach: Real;
  readonly from: Real;
  readonly to: Real;
}

/** An integral that still needs narrower panels this many orders of magnitude from 0 is taken to diverge. */
const DEEPEST_EXPONENT = -100;
const JET_ORDER = 6;
/** In bits: the widest gap between nodes beside the panel, and the bump allowed in it beside the function. */
const NODE_GAP = -4;
const UNSEEN_BUMP = -12;
const NARROWEST_AT_END = 2 ** -7;
const NARROWEST_INSIDE = 2 ** -30;

export function failToIntegrate(): never {
  fail('noResult', { code: 'integralUncertain' });
}

export const xAt = ({ end, reach }: Panel, u: Real): Real => end.plus(reach.times(u).times(u));

/** 0 counts as an end, since so many functions are at their worst there. */
export function panelsBetween(first: Real, last: Real): Panel[] {
  if (first.times(last).lt(0)) return [...panelsBetween(first, ZERO), ...panelsBetween(ZERO, last)];
  const reach = last.minus(first).dividedBy(2);
  return [
    { end: first, reach, from: ZERO, to: ONE },
    { end: last, reach: reach.negated(), from: ZERO, to: ONE },
  ];
}

export function halvesOf(panel: Panel): Panel[] {
  const middle = panel.from.plus(panel.to).dividedBy(2);
  const x = xAt(panel, middle);
  if (x.eq(xAt(panel, panel.to)) || x.e < Math.min(0, panel.reach.e) + DEEPEST_EXPONENT) failToIntegrate();
  return [
    { ...panel, to: middle },
    { ...panel, from: middle },
  ];
}

/** Whether a spike or a corner with more than a negligible area could lie between the nodes, unseen by any sample. */
export function mayHideFeature(formula: Formula, panel: Panel, negligible: Real): boolean {
  const width = panel.to.minus(panel.from);
  if (width.lt(NARROWEST_INSIDE)) return false;
  const box = spanOf([xAt(panel, panel.from), xAt(panel, panel.to)]);
  const jet = jetOf(formula, box, JET_ORDER, 64 + I.agreedBits(box));
  if (!jet) return false;
  const widthSize = I.sizeOf(box) - I.agreedBits(box);
  const [valueSize, highestSize] = [jet.coefficients[0], jet.coefficients[JET_ORDER]].map(I.sizeOf);
  const negligibleExponent = negligible.isZero() ? -MAX_EXPONENT : negligible.e;
  if (valueSize + widthSize < negligibleExponent * Math.log2(10)) return false;
  if (jet.edge) return !panel.from.isZero() || width.gt(NARROWEST_AT_END);
  return !(highestSize + JET_ORDER * (widthSize + NODE_GAP) <= valueSize + UNSEEN_BUMP);
}
