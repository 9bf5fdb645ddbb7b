import { fail } from '../errors';
import { isCall, type Expr, type NameExpr } from '../expr';
import { settled, type Real } from '../numbers/real';
import { exprOf, isName, unlabelled } from '../rpl/objects';
import { isConstant } from '../rpl/operators';
import { itemCount } from '../rpl/values/lists';
import { plainNumber } from '../units/arithmetic';
import { isQuantity, type ListValue, type Quantity, type Value } from '../value';
import type { Reader } from './declare';

export const anything: (value: Value) => Value = unlabelled;

export const quantity = (value: Value): Quantity =>
  isQuantity(value) ? value : fail('badArgumentType', { code: 'needsKind', kind: 'quantity' });

/** A plain number, with its guard digits. */
export const real = (value: Value): Real =>
  (isQuantity(value) && plainNumber(value)) || fail('badArgumentType', { code: 'needsKind', kind: 'real' });

export const truth = (value: Value): boolean => !real(value).isZero();

export function wholeReal(value: Value): Real {
  const number = settled(real(value));
  return number.isInteger() ? number : fail('badArgumentValue', { code: 'needsKind', kind: 'whole' });
}

/** A count or a position. One beyond 2^53 is not exact, and may be infinite. */
export const whole = (value: Value): number => wholeReal(value).toNumber();

export const wholeBetween =
  (least: number, most: number = Infinity) =>
  (value: Value): number => {
    const number = whole(value);
    if (number >= least && number <= most) return number;
    fail(
      'badArgumentValue',
      most === Infinity ? { code: 'needsAtLeast', least } : { code: 'needsBetween', least, most },
    );
  };

export const string = (value: Value): string =>
  value.kind === 'string' ? value.text : fail('badArgumentType', { code: 'needsKind', kind: 'string' });

export const listObject = (value: Value): ListValue =>
  value.kind === 'list' ? value : fail('badArgumentType', { code: 'needsKind', kind: 'list' });

export const list = (value: Value): readonly Value[] => listObject(value).items;

/** A position in a list, as an index from 0. */
export const indexIn = (items: ListValue, position: Value): number =>
  itemCount(items) > 0
    ? wholeBetween(1, itemCount(items))(position) - 1
    : fail('badArgumentValue', { code: 'needsContents' });

export const listOf =
  <Item>(read: Reader<Item>): Reader<Item[]> =>
  (value, settings) =>
    list(value).map((item) => read(item, settings));

/** An algebraic, or a quantity as one. */
export const expression: (value: Value) => Expr = exprOf;

/** A name that can hold a value, for `recall` and `store`. */
export function reference(value: Value): NameExpr {
  if (!isName(value)) fail('badArgumentType', { code: 'needsKind', kind: 'name' });
  if (isConstant(value.expr.name) && !('local' in value.expr)) {
    fail('badArgumentValue', { code: 'reservedName', name: value.expr.name });
  }
  return value.expr;
}

export const name = (value: Value): string => reference(value).name;

export function sideOfEquation(value: Value): Expr {
  const expr = expression(value);
  return isCall(expr, '=') ? fail('badArgumentValue', { code: 'alreadyAnEquation' }) : expr;
}
