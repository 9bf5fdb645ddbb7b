import type { Expr } from './expr';
import { shortened } from './numbers/format';
import { foldExpr } from './rpl/algebraics/foldExpr';
import { bareWordOf, leafSource, sourceOf } from './rpl/source';
import { layOut } from './rpl/syntax/algebraicLayout';
import type { NumberFormat } from './settings';
import { formatQuantity } from './units/format';
import { isQuantity, type Value } from './value';

const DECIMAL = /^\d+\.\d+(?:E-?\d+)?/;

const exprDisplay = (expr: Expr, format: NumberFormat): string =>
  foldExpr(expr, {
    leaf: (leaf) => leafSource(leaf).replace(DECIMAL, (text) => shortened(text, format)),
    call: layOut,
  });

/** What a row of the stack shows. */
export function displayOf(value: Value, format: NumberFormat): string {
  if (isQuantity(value)) return formatQuantity(value, format);
  if (value.kind === 'algebraic') return `'${exprDisplay(value.expr, format)}'`;
  if (value.kind !== 'list' || value.items.length === 0) return sourceOf(value);
  // A quantity has spaces of its own: `7 1/2″ 1′ 3″` would not show where one ends.
  const separator = value.items.some((item) => item.kind === 'unit') ? ', ' : ' ';
  return `{ ${value.items.map((item) => bareWordOf(item) ?? displayOf(item, format)).join(separator)} }`;
}
