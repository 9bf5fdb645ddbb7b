import type { Task } from '../rpl/machine';
import type { Range } from '../state';
import { LARGEST_BOUND, isDrawable, spanOf, tidied } from './range';
import type { Sampler, Samples } from './sampler';

/** The bulk of a curve is what is left without this share of its highest points, and of its lowest. */
const OUTLYING_SHARE = 0.1;
const CLIMBING_ROUNDS = 24;
/** Close to a smooth peak the curve falls by less than this share of the peak's height. */
const LEVEL_SHARE = 0.005;
const PADDING_SHARE = 0.06;
const EMPTY_RANGE: Range = [-1, 1];

/**
 * Closes in on an extreme sample, and gives the height of its peak, or nothing if it is a pole. `sign` is -1 for a
 * trough, and `base` is where the bulk of the curve ends.
 */
function* peakNear(
  extreme: number,
  sign: number,
  base: number,
  sampler: Sampler,
  { xs, ys }: Samples,
): Task<number | undefined> {
  let top = { x: xs[ys.indexOf(extreme)], y: extreme };
  let fall = 0;
  for (let round = 1; round <= CLIMBING_ROUNDS; round++) {
    const step = (xs[1] - xs[0]) / 2 ** round;
    const sides = [Math.max(xs[0], top.x - step), Math.min(xs[xs.length - 1], top.x + step)];
    const before = top.y;
    fall = 0;
    for (const [side, y] of (yield* sampler(sides)).entries()) {
      if (Math.abs(y - before) > fall) fall = Math.abs(y - before);
      if (sign * y > sign * top.y) top = { x: sides[side], y };
    }
  }
  return Number.isFinite(top.y) && fall < LEVEL_SHARE * Math.abs(top.y - base) ? top.y : undefined;
}

/** The heights worth showing: all that a curve reaches, but for the far end of a pole. */
export function* heightsOf(sampler: Sampler, samples: Samples): Task<Range | undefined> {
  const sorted = Float64Array.from(samples.ys.filter(Number.isFinite)).sort();
  if (sorted.length === 0) return undefined;
  const last = sorted.length - 1;
  const outliers = Math.floor(sorted.length * OUTLYING_SHARE);
  const bulk: Range = [sorted[outliers], sorted[last - outliers]];

  function* reach(extreme: number, sign: number, base: number): Task<number> {
    if (Math.abs(extreme - base) <= spanOf(bulk)) return extreme;
    return (yield* peakNear(extreme, sign, base, sampler, samples)) ?? base + sign * spanOf(bulk);
  }

  return [yield* reach(sorted[0], -1, bulk[0]), yield* reach(sorted[last], 1, bulk[1])];
}

/** A y range around the heights of all the curves. */
export function rangeAround(heights: readonly Range[]): Range {
  if (heights.length === 0) return EMPTY_RANGE;
  const ends = heights.flat().map((end) => Math.max(-LARGEST_BOUND / 2, Math.min(LARGEST_BOUND / 2, end)));
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  const padding = isDrawable([low, high]) ? (high - low) * PADDING_SHARE : Math.max(1, Math.abs(high) / 2);
  return tidied([low - padding, high + padding]);
}
