import { fail } from '../errors';
import { callExpr, nameExpr, numberExpr, type Expr, type NameExpr } from '../expr';
import { realSource } from '../numbers/format';
import { settled } from '../numbers/real';
import { isQuantity, type AlgebraicValue, type ListValue, type StringValue, type Value } from '../value';

export const stringValue = (text: string): StringValue => ({ kind: 'string', text });

export const listValue = (items: readonly Value[]): ListValue => ({ kind: 'list', items });

export const algebraicValue = (expr: Expr): AlgebraicValue => ({ kind: 'algebraic', expr });

export const nameValue = (name: string): AlgebraicValue => algebraicValue(nameExpr(name));

export const isName = (value: Value): value is AlgebraicValue & { expr: NameExpr } =>
  value.kind === 'algebraic' && value.expr.type === 'name';

export function unlabelled<Kind extends Value>(value: Kind): Kind {
  if (value.label === undefined) return value;
  const { label, ...rest } = value;
  return rest as Kind;
}

/** A value as a part of an algebraic, where a number has no sign of its own. */
export function exprOf(value: Value): Expr {
  if (value.kind === 'algebraic') return value.expr;
  if (!isQuantity(value)) fail('badArgumentType', { code: 'needsKind', kind: 'algebraic' });
  const isNegative = value.magnitude.isNegative() && !value.magnitude.isZero();
  const magnitude = settled(isNegative ? value.magnitude.negated() : value.magnitude);
  const size: Expr =
    value.kind === 'real'
      ? numberExpr(realSource(magnitude))
      : { type: 'quantity', quantity: { kind: 'unit', magnitude, unit: value.unit } };
  return isNegative ? callExpr('NEG', [size]) : size;
}
