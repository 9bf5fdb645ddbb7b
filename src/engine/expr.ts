import type { UnitValue } from './value';

/** An exact number of any length with no sign, as it is written: `12`, `0.5`, `1E-12`. */
export interface NumberExpr {
  readonly type: 'number';
  readonly text: string;
}

interface QuantityExpr {
  readonly type: 'quantity';
  readonly quantity: UnitValue;
}

/** A variable, or one of the constants `π` and `e`. */
export interface NameExpr {
  readonly type: 'name';
  readonly name: string;
}

/**
 * An operator, command or user function by its name, with its arguments in written order: `XROOT(n,x)`.
 * `+` and `*` take two arguments or more, so that a long sum is a shallow tree. There is no `-`:
 * a `NEG` after the first argument of `+` is a subtraction.
 */
export interface CallExpr {
  readonly type: 'call';
  readonly name: string;
  readonly args: readonly Expr[];
}

export type Expr = NumberExpr | QuantityExpr | NameExpr | CallExpr;

export const numberExpr = (text: string): NumberExpr => ({ type: 'number', text });

export const nameExpr = (name: string): NameExpr => ({ type: 'name', name });

export const callExpr = (name: string, args: readonly Expr[]): CallExpr => ({ type: 'call', name, args });

export const isCall = <Name extends string>(expr: Expr, name: Name): expr is CallExpr & { name: Name } =>
  expr.type === 'call' && expr.name === name;

/** The names in an expression, in the order in which they first appear. */
export function namesIn(expr: Expr, found: Set<string> = new Set()): Set<string> {
  if (expr.type === 'name') found.add(expr.name);
  else if (expr.type === 'call' && expr.name !== 'CONST') for (const arg of expr.args) namesIn(arg, found);
  return found;
}
