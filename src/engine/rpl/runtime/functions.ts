import { valueOf, type Command, type FunctionCommand } from '../../commands/declare';
import { fail } from '../../errors';
import { callExpr, isCall, numberExpr, type Expr } from '../../expr';
import type { Job } from '../../job';
import type { Settings } from '../../settings';
import type { Value } from '../../value';
import { algebraicValue, exprOf, unlabelled } from '../objects';
import { ListBuilder, MeasuredCall, withinLimits } from '../values/extent';

/** A sum that a loop keeps adding to starts a new node at this many terms, so that no step copies them all. */
const LONGEST_CHAIN = 100;

const ITEMS_PER_SLICE = 16;

function chained(name: string, pair: readonly Expr[]): Expr {
  const [left, right] = pair;
  const goesOn = isCall(left, name) && left.args.length < LONGEST_CHAIN;
  return new MeasuredCall(name, goesOn ? left.args.concat([right]) : pair, pair);
}

const AS_OPERATORS = new Map<string, (args: readonly Expr[]) => Expr>([
  ['+', (args) => chained('+', args)],
  ['ADD', (args) => chained('+', args)],
  ['-', ([x, y]) => chained('+', [x, callExpr('NEG', [y])])],
  ['*', (args) => chained('*', args)],
  ['SQ', ([x]) => new MeasuredCall('^', [x, numberExpr('2')])],
  ['INV', ([x]) => new MeasuredCall('/', [numberExpr('1'), x])],
  ['ALOG', ([x]) => new MeasuredCall('^', [numberExpr('10'), x])],
]);

/** A command applied to expressions in stack order. Given an equation, it applies to each side. */
export function appliedExpr(command: Command, args: readonly Expr[]): Expr {
  const { name } = command;
  if (command.shape === 'function' && args.some((arg) => isCall(arg, '='))) {
    const side = (place: number): Expr[] => args.map((arg) => (isCall(arg, '=') ? arg.args[place] : arg));
    return new MeasuredCall('=', [appliedExpr(command, side(0)), appliedExpr(command, side(1))]);
  }
  return (
    AS_OPERATORS.get(name)?.(args) ?? new MeasuredCall(name, command.inAlgebraic?.reversed ? args.toReversed() : args)
  );
}

/** It makes no calls, because this runs before every addition. */
export function areQuantities(values: readonly Value[]): boolean {
  for (let place = 0; place < values.length; place++) {
    const { kind } = values[place];
    if (kind !== 'real' && kind !== 'unit') return false;
  }
  return true;
}

/** A function's result, or nothing where it has lists to work through. */
export function applyAtOnce(command: FunctionCommand, values: readonly Value[], settings: Settings): Value | undefined {
  if (areQuantities(values)) return unlabelled(command.apply(values, settings));
  const special = command.onObjects?.(values, settings);
  if (special !== undefined) return withinLimits(valueOf(special));
  if (values.some((value) => value.kind === 'list')) return undefined;
  return withinLimits(algebraicValue(appliedExpr(command, values.map(exprOf))));
}

export function* applyFunction(command: FunctionCommand, values: readonly Value[], settings: Settings): Job<Value> {
  return applyAtOnce(command, values, settings) ?? (yield* applyToItems(command, values, settings));
}

export function* applyToItems(command: FunctionCommand, values: readonly Value[], settings: Settings): Job<Value> {
  const [count, ...others] = values.flatMap((value) => (value.kind === 'list' ? [value.items.length] : []));
  if (others.some((other) => other !== count)) fail('invalidDimension', { code: 'needsEqualLists' });
  const results = new ListBuilder();
  for (let index = 0; index < count; index++) {
    const items = values.map((value) => (value.kind === 'list' ? value.items[index] : value));
    results.add([applyAtOnce(command, items, settings) ?? (yield* applyToItems(command, items, settings))]);
    if ((index + 1) % ITEMS_PER_SLICE === 0) yield;
  }
  return results.finish();
}
