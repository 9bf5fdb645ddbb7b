import type { Cursor } from '../cursor';
import { isWholeDigits } from './digits';

/** A place where a spoken number could end, with the rest of its words being a numerator: "thirty | three quarters". */
interface Seam {
  readonly before: number;
  /** "And" stands there. */
  readonly joined: boolean;
}

export interface Cardinal {
  readonly value: number;
  readonly seams: readonly Seam[];
}

const HUNDRED = 100;

/** What may follow a word in the same number is below this: ones after tens, and tens or ones after hundreds. */
function roomAfter(value: number): number {
  if (value >= HUNDRED) return HUNDRED;
  return value >= 20 && value % 10 === 0 ? 10 : 0;
}

/** A whole number in words. With `scaled` off it stops at "thousand", as the decimals of a number must. */
export function readCardinal(cursor: Cursor, scaled: boolean = true): Cardinal | null {
  const first = cursor.at;
  const seams: Seam[] = [];
  let thousands = 0;
  let group = 0;
  let room = Infinity;
  let lastScale = Infinity;

  for (;;) {
    const started = cursor.at > first;
    // English has no "and" between tens and ones, so "twenty and three eighths" is never 23/8.
    const joined = started && cursor.has('and') && (room >= HUNDRED || cursor.peek().meaning.locale === 'es');
    const { cardinal, scale } = cursor.peek(joined ? 1 : 0).meaning;

    if (cardinal !== undefined && cardinal < room && !(started && cardinal === 0)) {
      if (started) seams.push({ before: thousands + group, joined });
      group += cardinal;
      room = roomAfter(cardinal);
    } else if (joined || scale === undefined || (started && group === 0)) {
      return started ? { value: thousands + group, seams } : null;
    } else if (scale === HUNDRED && group < (thousands > 0 ? 10 : HUNDRED)) {
      group = (group || 1) * scale;
      room = scale;
    } else if (scaled && scale > HUNDRED && scale < lastScale) {
      thousands += (group || 1) * scale;
      group = 0;
      room = lastScale = scale;
    } else {
      return started ? { value: thousands + group, seams } : null;
    }
    cursor.at += joined ? 2 : 1;
  }
}

/** The digits after a spoken decimal point, said one by one or in groups: "point oh five", "coma cuarenta y cinco". */
export function readDecimals(cursor: Cursor): string | null {
  if (!cursor.skip('point')) return null;
  if (isWholeDigits(cursor.peek())) return cursor.take().text;
  let digits = '';
  for (let group = readCardinal(cursor, false); group; group = readCardinal(cursor, false)) digits += group.value;
  return digits || null;
}
