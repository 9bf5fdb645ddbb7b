import { findCommand } from '../commands/table';
import type { Expr } from '../expr';
import type { AngleMode } from '../settings';
import type { Value } from '../value';

type DoubleFunction = (x: number) => number;

interface Scope {
  readonly variable?: string;
  readonly angle: AngleMode;
  readonly recall: (name: string) => Value | undefined;
}

/** A larger expression is left to the interpreter, which can pause in the middle of it. */
const MOST_NODES = 500;

/** An expression as a function of doubles, or nothing where some part of it has no such form. */
export function compile(whole: Expr, { variable, angle, recall }: Scope): DoubleFunction | undefined {
  let nodesLeft = MOST_NODES;

  function compileCall(name: string, written: readonly Expr[]): DoubleFunction | undefined {
    const command = findCommand(name);
    if (command?.shape !== 'function' || !command.double) return undefined;
    const { double, inAlgebraic, takes } = command;
    const args = (inAlgebraic?.reversed ? written.toReversed() : written).map(compilePart);
    if (!args.every((arg) => arg !== undefined)) return undefined;
    const [first] = args;
    if (takes.length === 1) return (x) => double(first(x), angle);
    // A sum or a product may have any number of operands.
    if (takes.length === 2) return args.reduce((left, right) => (x) => double(left(x), right(x), angle));
    return takes.length === 0 ? constant(double(angle)) : (x) => double(...args.map((arg) => arg(x)), angle);
  }

  function compilePart(expr: Expr): DoubleFunction | undefined {
    if (nodesLeft-- <= 0 || expr.type === 'quantity') return undefined;
    if (expr.type === 'number') return constant(Number(expr.text));
    if (expr.type === 'call') return compileCall(expr.name, expr.args);
    if (expr.name === variable) return (x) => x;
    const stored = recall(expr.name);
    return stored?.kind === 'real' ? constant(stored.magnitude.toNumber()) : compileCall(expr.name, []);
  }

  return compilePart(whole);
}

const constant = (value: number): DoubleFunction | undefined => (Number.isFinite(value) ? () => value : undefined);
