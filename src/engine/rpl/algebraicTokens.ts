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
const UNIT_SYMBOL = /[\p{L}\p{So}∆′″][\p{L}\p{So}\d]*|1(?=\/)/uy;
const UNIT_POWER = /\^(?:-?\d+(?![\d.])|\(-?\d+\))|[²³]|/y;
const SUPERSCRIPTS = new Map([
  ['²', '2'],
  ['³', '3'],
]);

const tidyNumber = (text: string): string =>
  text
    .toUpperCase()
    .replace(/^0+(?=\d)|\.(?!\d)|\+/g, '')
    .replace(/^\./, '0.');

function afterBrackets(text: string, start: number): number {
  let end = start;
  let open = 0;
  do {
    if (text[end] === '(') open++;
    else if (text[end] === ')') open--;
  } while (++end < text.length && open > 0);
  return end;
}

/**
 * Where the unit after a `_` ends. With no parentheses it runs on as units are written, products and then divisors,
 * so that `9.8_m/s^2*t` leaves `t` a name. So is a factor that names a variable.
 */
function unitEnd(text: string, start: number, { offset, isVariable }: Surroundings): number {
  if (text[start] === '(') return afterBrackets(text, start);
  let end = start;
  let divided = false;
  for (let from = start; ; from = end + 1) {
    const symbol = matchAt(UNIT_SYMBOL, text, from)?.[0];
    if (!symbol) return end;
    const after = from + symbol.length;
    if (from > start) {
      if (text[after] === '(' || !findNamedUnit(symbol) || (!divided && isVariable(symbol))) return end;
      const span = { start: offset + from, end: offset + after };
      if (isVariable(symbol)) fail('ambiguous', { code: 'unitOrName', name: symbol }, { span });
    }
    end = after + (matchAt(UNIT_POWER, text, after)?.[0].length ?? 0);
    divided ||= text[end] === '/';
    if (text[end] !== (divided ? '/' : '*')) return end;
  }
}

export function algebraicTokensOf(written: string, surroundings: Surroundings): AlgebraicToken[] {
  const text = withPlainDashes(written);
  const tokens: AlgebraicToken[] = [];
  for (let found = matchAt(TOKEN, text, 0), end = 0; found; found = matchAt(TOKEN, text, end)) {
    const [spelling, number] = found;
    const after = found.index + spelling.length;
    const hasUnit = number !== undefined && text[after] === '_';
    end = hasUnit ? unitEnd(text, after + 1, surroundings) : after;
    const span = { start: surroundings.offset + found.index, end: surroundings.offset + end };
    const exponent = SUPERSCRIPTS.get(spelling);

    if (hasUnit) {
      if (end === after + 1) failSyntax({ code: 'outOfPlace', word: '_' }, span);
      tokens.push({
        ...span,
        text: number,
        literal: exprOf(quantityLiteral(number, text.slice(after + 1, end), span)),
      });
    } else if (number) {
      // Its digits stay exact, but its exponent must be one that a real can have.
      if (/e/i.test(number)) quantityLiteral(number, undefined, span);
      tokens.push({ ...span, text: number, literal: numberExpr(tidyNumber(number)) });
    } else if (exponent) {
      tokens.push({ ...span, text: '^' }, { ...span, text: exponent, literal: numberExpr(exponent) });
    } else {
      tokens.push({ ...span, text: standardSpelling(spelling) });
    }
  }
  return tokens;
}
