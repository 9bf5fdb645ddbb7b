import { readEquation } from '../../engine/plot/fields';
import type { AngleMode } from '../../engine/settings';
import { freshState, type Memory, type Range } from '../../engine/state';
import type { Value } from '../../engine/value';

/** A graph that stands alone, as in an example: it neither reads nor changes the person's variables and settings. */
export interface GraphSpec {
  /** As in the Plot screen's field: `SIN(x)/x`, a program or a list. */
  readonly expression: string;
  readonly xRange?: Range;
  readonly yRange?: Range | null;
  readonly angle?: AngleMode;
}

/** A function, with the ranges, angle mode and variables under which it is plotted. */
export interface PlotRequest {
  readonly equation: Value | undefined;
  readonly memory: Memory;
}

export function requestOf({ expression, xRange, yRange = null, angle = 'rad' }: GraphSpec): PlotRequest {
  const fresh = freshState({ angle });
  const plot = { ...fresh.plot, xRange: xRange ?? fresh.plot.xRange, yRange };
  return { equation: readEquation(expression), memory: { ...fresh, plot } };
}
