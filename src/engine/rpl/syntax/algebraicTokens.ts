import type { Span } from '../../errors';
import { numberExpr, type Expr } from '../../expr';
import type { Job } from '../../job';
import { exprOf } from '../objects';
import { NUMBER, quantityLiteral } from './literals';
import { standardSpelling, withPlainDashes } from './spellings';
import { failSyntax, matchAt, SPACE, TOKENS_PER_SLICE } from './tokens';
import { quantityEnd, type Surroundings } from './unitInAlgebraic';

/** An operator, a bracket, a comma or a name. A number or a quantity comes with its `literal`. */
export interface AlgebraicToken extends Span {
  readonly text: string;
  readonly literal?: Expr;
}

const WORD = String.raw`HMS[-+](?=\()|(?:[\p{L}←→%∑∏∆]|->|\\..)(?:[\p{L}\p{M}\d→?∞]|->)*`;
const TOKEN = new RegExp(`(${NUMBER})|${WORD}|==|[<>]=|!=(?!=)|[^${SPACE}]`, 'gu');
const SUPERSCRIPTS = new Map([
  ['²', '2'],
  ['³', '3'],
]);

/** Leading zeros, a point with no decimals, and an exponent's plus. */
const NEEDLESS_IN_A_NUMBER = /^0+(?=\d)|\.(?!\d)|\+/g;

function numberLiteral(text: string, span: Span): Expr {
  if (/^[1-9]\d*$/.test(text)) return numberExpr(text);
  // Its digits stay exact, but its exponent must be one that a real can have.
  if (/e/i.test(text)) quantityLiteral(text, undefined, span);
  const trimmed = text.toUpperCase().replace(NEEDLESS_IN_A_NUMBER, '');
  return numberExpr(trimmed.replace(/^\./, '0.'));
}

export function* algebraicTokensOf(written: string, surroundings: Surroundings): Job<AlgebraicToken[]> {
  const text = withPlainDashes(written).replaceAll('·', '*');
  const tokens: AlgebraicToken[] = [];
  const add = ({ start, end }: Span, spelling: string, literal?: Expr): number =>
    tokens.push({ start, end, text: spelling, literal });
  for (let found = matchAt(TOKEN, text, 0), end = 0; found; found = matchAt(TOKEN, text, end)) {
    const [spelling, number] = found;
    const after = found.index + spelling.length;
    const hasUnit = number !== undefined && text[after] === '_';
    end = hasUnit ? quantityEnd(text, found.index, after + 1, surroundings) : after;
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
    if (tokens.length % TOKENS_PER_SLICE === 0) yield;
  }
  return tokens;
}
