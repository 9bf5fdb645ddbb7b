import { fromExprAsWritten } from '../cas/form/fromExpr';
import { styleOf } from '../cas/form/numberExpr';
import { toExpr } from '../cas/form/toExpr';
import { nearestFraction } from '../cas/nearestFraction';
import { fail } from '../errors';
import { callExpr, isCall, numberExpr, type Expr } from '../expr';
import type { Job } from '../job';
import { reduced } from '../listJobs';
import { isWhole, parseReal, ZERO } from '../numbers/real';
import { foldExpr } from '../rpl/algebraics/foldExpr';
import { algebraicValue, exprOf, listValue } from '../rpl/objects';
import type { AngleMode, NumberFormat } from '../settings';
import { add, multiply, negate } from '../units/arithmetic';
import { isQuantity, realValue, type Quantity, type Value } from '../value';
import { expression, list, name, real } from './readers';
import { eachItem } from './shared/eachItem';

// How the commands of the ALG menu read their arguments, and treat objects that are not plain expressions.

/** `'x=y+1'` as the one value that it gives. */
export function assignment(value: Value): Map<string, Expr> {
  const expr = expression(value);
  if (!isCall(expr, '=') || expr.args[0].type !== 'name') fail('badArgumentValue', { code: 'needsAssignment' });
  return new Map([[expr.args[0].name, expr.args[1]]]);
}

/** `{ x 3 y 4 }` */
export function namesAndValues(value: Value): [string, Value][] {
  const items = list(value);
  const values = new Map<string, Value>();
  for (let place = 0; place < items.length; place += 2) values.set(name(items[place]), items[place + 1]);
  if (2 * values.size !== items.length) fail('badArgumentValue', { code: 'needsNamesAndValues' });
  return [...values];
}

/** Whether these are several equations for one name, as `SOLVE` gives them. */
export function areBranches(items: readonly Value[]): boolean {
  const names = items.map((item) => {
    const left = item.kind === 'algebraic' && isCall(item.expr, '=') ? item.expr.args[0] : undefined;
    return left?.type === 'name' && left.name;
  });
  return names.length > 1 && names.every((each) => each && each === names[0]);
}

function* changed(item: Value, change: (expr: Expr) => Job<Expr>): Job<Value> {
  const expr = expression(item);
  if (isCall(expr, '='))
    return algebraicValue(callExpr('=', [yield* change(expr.args[0]), yield* change(expr.args[1])]));
  const result = yield* change(expr);
  return isQuantity(item) ? (quantityIn(result) ?? item) : algebraicValue(result);
}

/** Changes an expression, each side of an equation, or each element of a list. */
export const eachExpression = (value: Value, change: (expr: Expr) => Job<Expr>): Job<Value> =>
  eachItem(value, (item) => changed(item, change));

function quantityIn(expr: Expr): Quantity | undefined {
  if (expr.type === 'number') return realValue(parseReal(expr.text));
  if (expr.type === 'quantity') return expr.quantity;
  const size = isCall(expr, 'NEG') ? quantityIn(expr.args[0]) : undefined;
  return size && negate(size);
}

/** A lone number as a real or a unit object, and anything else as an algebraic. */
const plainestValue = (expr: Expr): Value => quantityIn(expr) ?? algebraicValue(expr);

/** The sides of an equation, or for a list of equations a list of each side. */
export function sidesOf(value: Value): Value[] {
  if (value.kind === 'list') {
    const pairs = value.items.map(sidesOf);
    return [0, 1].map((side) => listValue(pairs.map((pair) => pair[side])));
  }
  const expr = expression(value);
  return isCall(expr, '=') ? expr.args.map(plainestValue) : [plainestValue(expr), realValue(ZERO)];
}

/** A real as a fraction, or each number in a list or an algebraic. */
export const withFractions = (value: Value, format: NumberFormat, withPi: boolean): Job<Value> =>
  eachItem(value, function* (item) {
    return asFractions(item, format, withPi);
  });

function asFractions(value: Value, format: NumberFormat, withPi: boolean): Value {
  if (value.kind === 'algebraic') {
    const leaf = (expr: Expr): Expr =>
      expr.type === 'number' && /\D/.test(expr.text)
        ? toExpr(nearestFraction(parseReal(expr.text), format, withPi))
        : expr;
    return algebraicValue(foldExpr<Expr>(value.expr, { leaf, call: (call, args) => callExpr(call.name, args) }));
  }
  if (isWhole(real(value))) return value;
  return plainestValue(toExpr(nearestFraction(real(value), format, withPi)));
}

export function* polynomialAt(coefficients: readonly Value[], x: Value, angle: AngleMode): Job<Value> {
  if (coefficients.length === 0) fail('invalidDimension');
  if (isQuantity(x) && coefficients.every(isQuantity)) {
    return yield* reduced(coefficients.slice(1), (total, next) => add(multiply(total, x), next), coefficients[0]);
  }
  const power = (place: number): Expr => callExpr('^', [exprOf(x), numberExpr(`${coefficients.length - 1 - place}`)]);
  const polynomial = callExpr(
    '+',
    coefficients.map((coefficient, place) => callExpr('*', [exprOf(coefficient), power(place)])),
  );
  return algebraicValue(toExpr(fromExprAsWritten(polynomial, angle), styleOf(polynomial)));
}
