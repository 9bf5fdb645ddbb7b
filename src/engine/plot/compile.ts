import type { FunctionCommand } from '../commands/declare';
import { findCommand } from '../commands/table';
import type { Expr } from '../expr';
import type { AngleMode } from '../settings';
import type { Value } from '../value';

/** Works on all the places at once, which spares a call for each node at each place. Its result is a new array. */
type Compiled = (xs: readonly number[]) => number[];

type Double = NonNullable<FunctionCommand['double']>;

interface Scope {
  readonly variable?: string;
  readonly angle: AngleMode;
  readonly recall: (name: string) => Value | undefined;
}

/** A larger expression is left to the interpreter, which can pause in the middle of it. */
const MOST_NODES = 500;

/** A number stands for a part that is the same at every place. */
type Part = Compiled | number;

const valuesOf = (part: Part, xs: readonly number[]): number[] =>
  typeof part === 'number' ? xs.slice().fill(part) : part(xs);

// These two write over an operand, since a new array costs more than the arithmetic does.

const unary =
  (double: Double, operand: Part, angle: AngleMode): Compiled =>
  (xs) => {
    const ys = valuesOf(operand, xs);
    for (let place = xs.length; place--;) ys[place] = double(ys[place], angle);
    return ys;
  };

const binary =
  (double: Double, left: Part, right: Part, angle: AngleMode): Compiled =>
  (xs) => {
    const ys = valuesOf(typeof left === 'number' ? right : left, xs);
    if (typeof left === 'number') {
      for (let place = xs.length; place--;) ys[place] = double(left, ys[place], angle);
    } else if (typeof right === 'number') {
      for (let place = xs.length; place--;) ys[place] = double(ys[place], right, angle);
    } else {
      const others = right(xs);
      for (let place = xs.length; place--;) ys[place] = double(ys[place], others[place], angle);
    }
    return ys;
  };

function applied(double: Double, parts: readonly Part[], angle: AngleMode): Part {
  if (parts.every((part) => typeof part === 'number')) return double(...parts, angle);
  if (parts.length === 1) return unary(double, parts[0], angle);
  if (parts.length === 2) return binary(double, parts[0], parts[1], angle);
  return (xs) => {
    const columns = parts.map((part) => valuesOf(part, xs));
    return xs.map((_, place) => double(...columns.map((column) => column[place]), angle));
  };
}

/** An expression as a function of doubles, or nothing where some part of it has no such form. */
export function compile(whole: Expr, { variable, angle, recall }: Scope): Compiled | undefined {
  let nodesLeft = MOST_NODES;
  const constant = (value: number): Part | undefined => (Number.isFinite(value) ? value : undefined);

  function compileCall(name: string, written: readonly Expr[]): Part | undefined {
    const command = findCommand(name);
    if (command?.shape !== 'function' || !command.double) return undefined;
    const { double, inAlgebraic, takes } = command;
    const parts = (inAlgebraic?.reversed ? written.toReversed() : written).map(compilePart);
    if (!parts.every((part) => part !== undefined)) return undefined;
    // A sum or a product may have any number of operands.
    if (takes.length === 2) return parts.reduce((left, right) => applied(double, [left, right], angle));
    return applied(double, parts, angle);
  }

  function compilePart(expr: Expr): Part | undefined {
    if (nodesLeft-- <= 0 || expr.type === 'quantity') return undefined;
    if (expr.type === 'number') return constant(Number(expr.text));
    if (expr.type === 'call') return compileCall(expr.name, expr.args);
    if (expr.name === variable) return (xs) => xs.slice();
    const stored = recall(expr.name);
    return stored?.kind === 'real' ? constant(stored.magnitude.toNumber()) : compileCall(expr.name, []);
  }

  const part = compilePart(whole);
  return part === undefined ? undefined : (xs) => valuesOf(part, xs);
}
