import { realSource } from '../numbers/format';
import { realOf } from '../numbers/real';
import type { Range } from '../state';
import { roundedAt, shareOf, spanOf } from './range';

export interface Tick {
  /** How far along the axis it stands, from 0 to 1. */
  readonly share: number;
  readonly label: string;
}

const ROUND_STEPS = [1, 2, 5];
/** Keeps a tick that rounding would push just off the end. */
const SLACK = 1e-6;

export const doubleSource = (value: number): string => realSource(realOf(value));

/** Round numbers along a range, in at most so many steps. */
export function ticksOf(range: Range, mostSteps: number): Tick[] {
  const least = spanOf(range) / mostSteps;
  const exponent = Math.floor(Math.log10(least));
  const step = (ROUND_STEPS.find((digit) => digit * 10 ** exponent >= least) ?? 10) * 10 ** exponent;
  const ticks: Tick[] = [];
  for (let count = Math.ceil(range[0] / step - SLACK); count <= range[1] / step + SLACK; count++) {
    const value = roundedAt(count * step, exponent);
    ticks.push({ share: shareOf(value, range), label: doubleSource(value) });
  }
  return ticks;
}
