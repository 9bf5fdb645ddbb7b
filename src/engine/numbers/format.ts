import { attempt } from '../errors';
import type { Notation, NumberFormat } from '../settings';
import { DIGITS, parseReal, settled, type Real } from './real';

const SMALLEST_PLAIN_EXPONENT = -6;
const LARGEST_PLAIN_EXPONENT = 11;
/** More zeros than this at the end of a long whole number are hard to count. */
const MOST_TRAILING_ZEROS = 8;

const fitsPlain = (x: Real): boolean => x.e >= SMALLEST_PLAIN_EXPONENT && x.e <= LARGEST_PLAIN_EXPONENT;

const scientific = (x: Real, places?: number): string => x.toExponential(places).replace(/e\+?/, 'E');

function standard(x: Real, { digits }: NumberFormat): string {
  const kept = x.e > LARGEST_PLAIN_EXPONENT ? digits : Math.max(digits, x.e + 1);
  const rounded = x.precision() > kept ? x.toSignificantDigits(kept) : x;
  return fitsPlain(rounded) ? rounded.toFixed() : scientific(rounded);
}

function fixed(x: Real, { places }: NumberFormat): string {
  const rounded = x.toDecimalPlaces(places);
  const vanishes = rounded.isZero() && !x.isZero();
  return vanishes || rounded.e > LARGEST_PLAIN_EXPONENT ? scientific(x, places) : rounded.toFixed(places);
}

function engineering(x: Real, { places }: NumberFormat): string {
  const rounded = x.toSignificantDigits(places + 1);
  const exponent = 3 * Math.floor(rounded.e / 3);
  const decimals = Math.max(0, places - (rounded.e - exponent));
  return `${rounded.times(`1e${-exponent}`).toFixed(decimals)}E${exponent}`;
}

const WRITERS: Record<Notation, (x: Real, format: NumberFormat) => string> = {
  std: standard,
  fix: fixed,
  sci: (x, { places }) => scientific(x, places),
  eng: engineering,
};

export const formatReal = (x: Real, format: NumberFormat): string => WRITERS[format.notation](settled(x), format);

/** A number written in an algebraic takes the display format where that makes it shorter. */
export function shortened(written: string, format: NumberFormat): string {
  const shown = attempt(() => formatReal(parseReal(written), format)).result ?? written;
  return shown.length < written.length ? shown : written;
}

/** All 32 digits, as text that reads back the same. */
export function realSource(x: Real): string {
  const shown = settled(x);
  const readsInFull = shown.e > 0 && shown.e < DIGITS && shown.e + 1 - shown.precision() <= MOST_TRAILING_ZEROS;
  return fitsPlain(shown) || readsInFull ? shown.toFixed() : scientific(shown);
}
