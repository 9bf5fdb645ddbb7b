import { fail } from '../../errors';
import type { CallExpr, Expr } from '../../expr';
import { foldExpr } from '../../rpl/algebraics/foldExpr';
import { localOf } from '../../rpl/runtime/locals';
import { exprSource } from '../../rpl/source';
import type { AngleMode } from '../../settings';
import * as Q from '../rational';
import { freeNames } from '../substitute';
import { applyFunction, SHORTHANDS } from './functions';
import { hasMinus } from './order';
import { constant, containsAtom, E, fromAtom, keyOf, negate, scale, symbol, type Sum } from './sum';
import { fromQuantity } from './units';

const SEALED = new Set(['Σ', '∫', 'IFTE', 'CONST']);

const PARITIES = new Map([
  ...['SIN', 'TAN', 'CSC', 'COT', 'ASIN', 'ATAN', 'SINH', 'TANH', 'ASINH', 'ATANH'].map(
    (odd) => [odd, Q.MINUS_ONE] as const,
  ),
  ...['COS', 'SEC', 'COSH'].map((even) => [even, Q.ONE] as const),
]);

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

/** So that SIN(x−y) and SIN(y−x) are like terms, the later one is turned to match the earlier. */
function read(expr: Expr, apply: (name: string, args: readonly Sum[]) => Sum): Sum {
  const differences = new Set<string>();
  const call = ({ name }: CallExpr, args: readonly Sum[]): Sum => {
    const parity = args[0]?.length > 1 ? PARITIES.get(name) : undefined;
    if (!parity || !args[0].some(hasMinus)) return apply(name, args);
    const turned = negate(args[0]);
    if (differences.has(keyOf(turned))) return scale(apply(name, [turned]), parity);
    differences.add(keyOf(args[0]));
    return apply(name, args);
  };
  return foldExpr(expr, { leaf: leafOf, known: sealed, call });
}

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
