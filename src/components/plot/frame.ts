import type { Plot } from '../../engine/plot/plot';
import { ticksOf, type Tick } from '../../engine/plot/ticks';

export interface Extent {
  readonly width: number;
  readonly height: number;
}

export interface Frame {
  /** Where the curves go, inside the labels. */
  readonly area: Extent & { readonly left: number; readonly top: number };
  readonly xTicks: readonly Tick[];
  readonly yTicks: readonly Tick[];
}

/** In ems of the labels. */
const DIGIT_WIDTH = 0.65;
const LEAST_TICK_SPACING = 2.6;
/** With fewer steps allowed than this, a range might hold less than two round numbers. */
const FEWEST_STEPS = 5;
const MOST_STEPS = 14;

export const labelWidth = (label: string, em: number): number => label.length * DIGIT_WIDTH * em;

/** Shares a graph's room between its curves and its labels, and picks as many ticks as have room. */
export function frameOf({ xRange, yRange }: Pick<Plot, 'xRange' | 'yRange'>, whole: Extent, em: number): Frame {
  const widestOf = (ticks: readonly Tick[]): number => Math.max(...ticks.map(({ label }) => labelWidth(label, em)));
  const stepsAlong = (length: number): number =>
    Math.min(MOST_STEPS, Math.max(FEWEST_STEPS, length / (LEAST_TICK_SPACING * em)));

  const top = 1.8 * em;
  const height = whole.height - top - 2.8 * em;
  const yTicks = ticksOf(yRange, stepsAlong(height));
  const left = widestOf(yTicks) + em / 2;
  const width = whole.width - left - em;

  let xTicks = ticksOf(xRange, stepsAlong(width));
  const isCrowded = (): boolean =>
    xTicks.length > 1 && (xTicks[1].share - xTicks[0].share) * width < widestOf(xTicks) + em;
  for (let steps = stepsAlong(width) - 1; steps >= 1 && isCrowded(); steps--) xTicks = ticksOf(xRange, steps);
  return { area: { left, top, width, height }, xTicks, yTicks };
}
