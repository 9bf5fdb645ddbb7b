import { callExpr, numberExpr, type Expr } from '../../expr';
import { bitLength } from '../integers';
import * as Q from '../rational';
import type { Rational } from '../rational';

/** How fractions are written. Both are exact: `decimals` writes 981/100 as `9.81`, and still 1/3 as `1/3`. */
export type NumberStyle = 'fractions' | 'decimals';

const MOST_ZEROS_AFTER = 11;
const MOST_ZEROS_BEFORE = 5;
const MOST_PLACES = 4000;

/** A person who writes decimals, or units, gets decimals back. */
export function styleOf(expr: Expr): NumberStyle {
  const pending = [expr];
  for (let part = pending.pop(); part; part = pending.pop()) {
    if (part.type === 'quantity' || (part.type === 'number' && part.text.includes('.'))) return 'decimals';
    if (part.type === 'call') for (const arg of part.args) pending.push(arg);
  }
  return 'fractions';
}

/** The text of `whole / 10^places`. */
function shiftedText(whole: bigint, places: number): string {
  const text = `${whole}`;
  if (places === 0 && text.length <= MOST_ZEROS_AFTER) return text;
  let end = text.length;
  while (end > 1 && text[end - 1] === '0') end--;
  const digits = text.slice(0, end);
  const point = text.length - places;
  const zeros = point - end;
  if (zeros >= 0) return zeros > Math.max(MOST_ZEROS_AFTER, end) ? `${digits}E${zeros}` : text.slice(0, point);
  if (point > 0) return `${digits.slice(0, point)}.${digits.slice(point)}`;
  if (-point <= MOST_ZEROS_BEFORE) return `0.${'0'.repeat(-point)}${digits}`;
  return `${digits[0]}${end > 1 ? '.' : ''}${digits.slice(1)}E${point - 1}`;
}

/** What stands above and below the line of a positive fraction. */
export function fractionTexts(
  { numerator, denominator }: Rational,
  style: NumberStyle,
): [above: string, below: string] {
  if (denominator === 1n) return [shiftedText(numerator, 0), '1'];
  const places = style === 'decimals' ? Math.min(bitLength(denominator), MOST_PLACES) : 0;
  const shift = 10n ** BigInt(places);
  if (shift % denominator === 0n) return [shiftedText(numerator * (shift / denominator), places), '1'];
  return [shiftedText(numerator, 0), shiftedText(denominator, 0)];
}

export function rationalExpr(value: Rational, style: NumberStyle): Expr {
  const [above, below] = fractionTexts(Q.abs(value), style);
  const top = Q.isNegative(value) ? callExpr('NEG', [numberExpr(above)]) : numberExpr(above);
  return below === '1' ? top : callExpr('/', [top, numberExpr(below)]);
}
