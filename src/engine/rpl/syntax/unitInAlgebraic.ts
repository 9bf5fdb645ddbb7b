import { fail } from '../../errors';
import { findNamedUnit } from '../../units/catalog';
import { matchAt } from './tokens';

// Inside an algebraic, `*` and `/` may carry a unit on or start the next factor: `5_kW*h`, but `12_in*h`.

export interface Surroundings {
  readonly line: string;
  /** Where the algebraic's text starts in the line. */
  readonly offset: number;
  readonly isVariable: (name: string) => boolean;
}

const SYMBOL = String.raw`[\p{L}\p{So}∆′″][\p{L}\p{So}\d]*`;
const FACTOR = String.raw`${SYMBOL}(?:\^\d+|[²³])?`;
const UNIT_SYMBOL = new RegExp(`${SYMBOL}|1(?=/)`, 'uy');
const UNIT_GROUP = new RegExp(String.raw`\(${FACTOR}(?:\*${FACTOR})+\)`, 'uy');
const UNIT_POWER = /\^(?:-?\d+(?![\d.])|\(-?\d+\))|[²³]|/y;

/** Other prefixed symbols are far more often names: `dt` is no decitonne. */
const EVERYDAY_PREFIXED = /^(?:[kcmμµn]m|[kmμµ]g|[mμµn]s|[dm][lL]|[km](?:mol|V|A|W)|[kMG](?:Wh?|N|J|Pa|Hz|Ω|eV|cal))$/;

/** Most letters are some unit's symbol, so one carries a unit on only to give it one of these endings. */
const USUAL_ENDINGS = [
  '*m /m /s /h /K *° /°',
  'J*s N*s A*s V*s W*s m*s g*s Pa*s lbf*s W*h A*h hp*h m*K m^2*K',
  'V*A V/A A/V N/C J/C C/V Hz/V N/A^2 T*m/A s^2/A s^3/A s^3/A^2 K/W °C/W lm/W',
  'J/g cal/g g/L g/l mol/L mol/l km/L km/l',
  '(g*K) (g*°C) W*h) (V*s) (s^2*A) (s^3*A) (s^2*A^2) (s^3*A^2)',
].flatMap((endings) => endings.split(' '));

const LONGEST_ENDING = Math.max(...USUAL_ENDINGS.map(({ length }) => length));

function isEverydayUnit(symbol: string): boolean {
  const named = symbol.length > 1 ? findNamedUnit(symbol) : undefined;
  return named !== undefined && (named.prefix === '' || EVERYDAY_PREFIXED.test(symbol));
}

/** `symbols` are those of the last factor, or of the last group of divisors, in `unit`. The `power` follows that. */
const readsAsUnit = (unit: string, power: string, symbols: readonly string[]): boolean =>
  symbols.every((symbol) => isEverydayUnit(symbol) || (symbols.length > 1 && /^[mshK°]$/.test(symbol))) ||
  USUAL_ENDINGS.some((ending) => unit.endsWith(ending) || (unit + power).endsWith(ending));

function afterBrackets(text: string, start: number): number {
  let end = start;
  let open = 0;
  do {
    if (text[end] === '(') open++;
    else if (text[end] === ')') open--;
  } while (++end < text.length && open > 0);
  return end;
}

interface Doubt {
  readonly name: string;
  readonly start: number;
  readonly end: number;
}

/** A unit runs on as units are written, products and then divisors. `doubt` is its first symbol that is a variable too. */
function longestUnit(text: string, start: number, { isVariable }: Surroundings): { end: number; doubt?: Doubt } {
  let end = start;
  let doubt: Doubt | undefined;
  let divided = false;
  for (let from = start; ; from = end + 1) {
    const factor = matchAt(divided && text[from] === '(' ? UNIT_GROUP : UNIT_SYMBOL, text, from)?.[0];
    if (!factor) break;
    const after = from + factor.length;
    const power = matchAt(UNIT_POWER, text, after)?.[0] ?? '';
    if (from > start) {
      const symbols = factor.split(/[()*²³]|\^\d+/).filter((symbol) => symbol !== '');
      if (
        text[after] === '(' ||
        !readsAsUnit(text.slice(Math.max(start, after - LONGEST_ENDING), after), power, symbols)
      ) {
        break;
      }
      const name = symbols.find(isVariable);
      if (name) doubt ??= { name, start: from, end: after };
    }
    end = after + power.length;
    divided ||= text[end] === '/';
    if (text[end] !== (divided ? '/' : '*')) break;
  }
  return { end, doubt };
}

/** Parentheses that do nothing but fence a quantity off, as in `(9.8_m/s^2)*s`. */
const isFencedOff = (text: string, start: number, end: number): boolean =>
  /^[-+*=,( ]?\($/.test(text.slice(Math.max(0, start - 2), start)) && /^\)[^^!²³]?$/.test(text.slice(end, end + 2));

/** Where a quantity ends, given where its number and its unit start. One with two readings is refused. */
export function quantityEnd(text: string, start: number, unitStart: number, surroundings: Surroundings): number {
  if (text[unitStart] === '(') return afterBrackets(text, unitStart);
  const { end, doubt } = longestUnit(text, unitStart, surroundings);
  if (!doubt || isFencedOff(text, start, end)) return end;

  const { line, offset } = surroundings;
  const readings = [
    `${text.slice(start, unitStart)}(${text.slice(unitStart, end)})`,
    `(${text.slice(start, doubt.start - 1)})${text.slice(doubt.start - 1, end)}`,
  ].map((label) => ({ label, text: line.slice(0, offset + start) + label + line.slice(offset + end) }));
  const span = { start: offset + doubt.start, end: offset + doubt.end };
  fail('ambiguous', { code: 'unitOrName', name: doubt.name }, { span, readings });
}
