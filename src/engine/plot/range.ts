import { fail } from '../errors';
import { compareReals, type Real } from '../numbers/real';
import type { Range } from '../state';

/** Plots are drawn in doubles, which need room beyond a range's ends and digits to tell its points apart. */
export const LARGEST_BOUND = 1e300;
const SMALLEST_SPAN = 1e-290;
const SMALLEST_RELATIVE_SPAN = 1e-10;
/** A range's ends are rounded to about this many digits of its span. */
const SPAN_DIGITS = 3;

export const spanOf = ([from, to]: Range): number => to - from;

/** How far along a range a value lies, from 0 to 1. */
export const shareOf = (value: number, range: Range): number => (value - range[0]) / spanOf(range);

export function isDrawable(range: Range): boolean {
  const size = Math.max(-range[0], range[1]);
  return size <= LARGEST_BOUND && spanOf(range) >= Math.max(SMALLEST_SPAN, size * SMALLEST_RELATIVE_SPAN);
}

export function rangeOf(from: Real, to: Real): Range {
  if (compareReals(from, to) >= 0) fail('badArgumentValue', { code: 'rangeOutOfOrder' });
  const range: Range = [from.toNumber(), to.toNumber()];
  return isDrawable(range) ? range : fail('badArgumentValue', { code: 'rangeNotDrawable' });
}

/** The nearest multiple of a power of ten, as the double that prints shortest. */
export const roundedAt = (value: number, exponent: number): number =>
  Number(`${Math.round(value / 10 ** exponent)}e${exponent}`);

/** The same range to the eye, with ends that are short to read. */
export function tidied(range: Range): Range {
  const exponent = Math.round(Math.log10(spanOf(range))) - SPAN_DIGITS;
  return [roundedAt(range[0], exponent), roundedAt(range[1], exponent)];
}

/** Slides a range by a share of its span, then magnifies it about its middle, as far as it can still be drawn. */
export function moved(range: Range, slide: number, zoom: number): Range {
  if (slide === 0 && zoom === 1) return range;
  const middle = range[0] + spanOf(range) * (0.5 + slide);
  const half = spanOf(range) / zoom / 2;
  const result: Range = [middle - half, middle + half];
  return isDrawable(result) ? tidied(result) : range;
}
