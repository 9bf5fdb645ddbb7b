import { fail } from '../../errors';
import type { CallExpr, Expr } from '../../expr';
import { foldExpr } from '../../rpl/foldExpr';
import { localOf } from '../../rpl/locals';
import { exprSource } from '../../rpl/source';
import type { AngleMode } from '../../settings';
import * as Q from '../rational';
import { freeNames } from '../substitute';
import { applyFunction, SHORTHANDS } from './functions';
import { constant, containsAtom, E, fromAtom, symbol, type Sum } from './sum';
import { fromQuantity } from './units';

const SEALED = new Set(['Σ', '∫', 'IFTE', 'CONST']);

function leafOf(expr: Exclude<Expr, CallExpr>): Sum {
  if (expr.type === 'number') return constant(Q.parse(expr.text));
  if (expr.type === 'quantity') return fromQuantity(expr.quantity);
  return expr.name === 'e' && !localOf(expr) ? E : symbol(expr.name);
}

function sealed(expr: CallExpr): Sum | undefined {
  if (expr.name === '=' || expr.name === 'RAND') fail('badArgumentValue', { code: 'notAlgebra', name: expr.name });
  if (!SEALED.has(expr.name)) return undefined;
  return fromAtom({ type: 'sealed', expr, names: freeNames(expr), key: exprSource(expr) });
}

const read = (expr: Expr, apply: (name: string, args: readonly Sum[]) => Sum): Sum =>
  foldExpr(expr, { leaf: leafOf, known: sealed, call: ({ name }, args) => apply(name, args) });

/**
 * The normal form of an expression that is no equation. It has the same value wherever the expression has one, and
 * may have a value elsewhere too: `x/x` is 1. Brackets stay closed, and `SEC`, `HYPOT` and their like are spelt out.
 */
export const fromExpr = (expr: Expr, angle: AngleMode): Sum =>
  read(expr, (name, args) => SHORTHANDS.get(name)?.(args, angle) ?? applyFunction(name, args, angle));

/** The same, but `SEC` and its like stay as they are written, unless their value is a plain number or a surd. */
export const fromExprAsWritten = (expr: Expr, angle: AngleMode): Sum =>
  read(expr, (name, args) => {
    const value = SHORTHANDS.get(name)?.(args, angle);
    return value && !containsAtom(value, ({ type }) => type !== 'surd') ? value : applyFunction(name, args, angle);
  });
