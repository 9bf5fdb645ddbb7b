import { fail, type Span } from '../errors';
import { numberExpr, type Expr } from '../expr';
import { findNamedUnit } from '../units/catalog';
import { NUMBER, quantityLiteral } from './literals';
import { exprOf } from './objects';
import { standardSpelling, withPlainDashes } from './spellings';
import { failSyntax, matchAt, SPACE } from './tokens';

/** An operator, a bracket, a comma or a name. A number or a quantity comes with its `literal`. */
export interface AlgebraicToken extends Span {
  readonly text: string;
  readonly literal?: Expr;
}

export interface Surroundings {
  /** Where the algebraic's text starts in its line. */
  readonly offset: number;
  /** How many brackets stand open around it. */
  readonly depth: number;
  readonly isVariable: (name: string) => boolean;
}

const WORD = String.raw`HMS[-+](?=\()|(?:[\p{L}←→%∑∏∆]|->|\\..)(?:[\p{L}\p{M}\d→?∞]|->)*`;
const TOKEN = new RegExp(`(${NUMBER})|${WORD}|==|[<>]=|!=(?!=)|[^${SPACE}]`, 'gu');
const SYMBOL = String.raw`[\p{L}\p{So}∆′″][\p{L}\p{So}\d]*`;
const FACTOR = String.raw`${SYMBOL}(?:\^\d+|[²³])?`;
const UNIT_SYMBOL = new RegExp(`${SYMBOL}|1(?=/)`, 'uy');
const UNIT_GROUP = new RegExp(String.raw`\(${FACTOR}(?:\*${FACTOR})+\)`, 'uy');
const UNIT_POWER = /\^(?:-?\d+(?![\d.])|\(-?\d+\))|[²³]|/y;
const SUPERSCRIPTS = new Map([
  ['²', '2'],
  ['³', '3'],
]);

function numberLiteral(text: string, span: Span): Expr {
  if (/^[1-9]\d*$/.test(text)) return numberExpr(text);
  // Its digits stay exact, but its exponent must be one that a real can have.
  if (/e/i.test(text)) quantityLiteral(text, undefined, span);
  const trimmed = text.toUpperCase().replace(/^0+(?=\d)|\.(?!\d)|\+/g, '');
  return numberExpr(trimmed.replace(/^\./, '0.'));
}

function afterBrackets(text: string, start: number): number {
  let end = start;
  let open = 0;
  do {
    if (text[end] === '(') open++;
    else if (text[end] === ')') open--;
  } while (++end < text.length && open > 0);
  return end;
}

/** Most letters are some unit's symbol, but in a formula they are far more often names: `12_in*h/r`. */
const continuesUnit = (symbol: string, isDivisor: boolean): boolean =>
  symbol.length > 1 ? findNamedUnit(symbol) !== undefined : (isDivisor ? 'mshK°' : 'm°').includes(symbol);

/**
 * Where the unit after a `_` ends. With no parentheses it runs on as units are written, products and then divisors,
 * so that `9.8_m/s^2*t` leaves `t` a name. So is a factor that names a variable.
 */
function unitEnd(text: string, start: number, { offset, isVariable }: Surroundings): number {
  if (text[start] === '(') return afterBrackets(text, start);
  let end = start;
  let divided = false;
  for (let from = start; ; from = end + 1) {
    const factor = matchAt(divided && text[from] === '(' ? UNIT_GROUP : UNIT_SYMBOL, text, from)?.[0];
    if (!factor) return end;
    const after = from + factor.length;
    if (from > start) {
      const symbols = factor.split(/[()*²³]|\^\d+/).filter((symbol) => symbol !== '');
      const name = symbols.find(isVariable);
      if (text[after] === '(' || !symbols.every((symbol) => continuesUnit(symbol, divided)) || (name && !divided))
        return end;
      if (name)
        fail('ambiguous', { code: 'unitOrName', name }, { span: { start: offset + from, end: offset + after } });
    }
    end = after + (matchAt(UNIT_POWER, text, after)?.[0].length ?? 0);
    divided ||= text[end] === '/';
    if (text[end] !== (divided ? '/' : '*')) return end;
  }
}

export function algebraicTokensOf(written: string, surroundings: Surroundings): AlgebraicToken[] {
  const text = withPlainDashes(written);
  const tokens: AlgebraicToken[] = [];
  const add = ({ start, end }: Span, spelling: string, literal?: Expr): number =>
    tokens.push({ start, end, text: spelling, literal });
  for (let found = matchAt(TOKEN, text, 0), end = 0; found; found = matchAt(TOKEN, text, end)) {
    const [spelling, number] = found;
    const after = found.index + spelling.length;
    const hasUnit = number !== undefined && text[after] === '_';
    end = hasUnit ? unitEnd(text, after + 1, surroundings) : after;
    const span = { start: surroundings.offset + found.index, end: surroundings.offset + end };
    const exponent = SUPERSCRIPTS.get(spelling);

    if (hasUnit) {
      if (end === after + 1) failSyntax({ code: 'outOfPlace', word: '_' }, span);
      add(span, number, exprOf(quantityLiteral(number, text.slice(after + 1, end), span)));
    } else if (number) {
      add(span, number, numberLiteral(number, span));
    } else if (exponent) {
      add(span, '^');
      add(span, exponent, numberExpr(exponent));
    } else {
      add(span, standardSpelling(spelling));
    }
  }
  return tokens;
}
