import type { Job } from '../../../job';
import { Expansion } from '../../interval/expansion';
import type { Direction } from '../../interval/float';
import type { Constant } from '../../interval/formula';
import * as I from '../../interval/interval';
import { LEVEL_SCALES, scalePower, single, type Series } from '../../interval/series';
import { Tail } from '../../interval/tail';
import { bitsToTellZero, failUncertain, MOST_BITS } from '../../interval/value';
import type { Curve } from './curve';

const ORDERS = [2, 5, 10];
const NEAREST_START = 4;
const FARTHEST_START = 2 ** 20;

/** The unknown as t grows: ±t on the way to infinity, or the point ± 1/t. */
function unknownSeries(point: Constant | null, side: Direction, bits: number): Series {
  if (!point) return single(I.whole(side), LEVEL_SCALES[0]);
  return single(point.enclose(bits)).concat(single(I.whole(side), scalePower(LEVEL_SCALES[0], I.whole(-1), bits)));
}

/**
 * Bisection never reaches infinity, nor a point where the curve has a pole or only touches 0, so series take over
 * there. Gives a k such that the curve certainly has no root within 2^-k of that side of the point, the point itself
 * apart. With no point, it has none beyond ±2^k. Gives `null` where that cannot be shown.
 */
export function* rootFreeApproach(curve: Curve, point: Constant | null, side: Direction): Job<number | null> {
  const bits = bitsToTellZero(Math.max(curve.detail, point?.detail ?? 0));
  if (bits > MOST_BITS) failUncertain();
  const unknown = unknownSeries(point, side, bits);

  function isRootFree(start: number, order: number): boolean {
    const tail = new Tail(start, bits);
    const series = new Expansion(tail, order).of(curve.formula, unknown);
    if (series?.length === 0) failUncertain();
    return !series || tail.signOf(series) !== 0;
  }

  for (const order of ORDERS) {
    for (let start = NEAREST_START; start <= FARTHEST_START; start *= 2) {
      if (isRootFree(start, order)) return start;
      yield;
      if (start === NEAREST_START && !isRootFree(FARTHEST_START, order)) break;
    }
  }
  return null;
}
