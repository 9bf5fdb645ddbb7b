import type { Command } from '../commands/declare';
import { findCommand } from '../commands/table';
import { isCall, type CallExpr, type Expr } from '../expr';
import type { Operand } from './operands';
import { asTest } from './operators';

/** A call inside an algebraic, while its arguments are worked out. */
export interface OpenCall {
  readonly call: CallExpr;
  /** None for a user's function or list. */
  command: Command | undefined;
  /** In stack order. */
  readonly args: readonly Expr[];
  visited: number;
  operands: Operand[];
}

function inStackOrder({ name, args }: CallExpr, command: Command | undefined): readonly Expr[] {
  if (name === 'IFTE') return [asTest(args[0])];
  if (name === 'Σ' && isCall(args[0], '=')) return [...args[0].args, ...args.slice(1)];
  return command?.inAlgebraic?.reversed ? args.toReversed() : args;
}

export function openCall(call: CallExpr): OpenCall {
  const command = findCommand(call.name);
  return { call, command, args: inStackOrder(call, command), visited: 0, operands: [] };
}

/** A sum or a product is worked out a pair at a time. */
export const isReady = ({ call, args, visited, operands }: OpenCall): boolean =>
  visited === args.length || (operands.length === 2 && (call.name === '+' || call.name === '*'));

/** A negated term is subtracted, which for temperatures is not the same as adding its opposite. */
export function nextArgument(open: OpenCall): Expr {
  const arg = open.args[open.visited++];
  if (open.call.name !== '+' || open.visited === 1) return arg;
  const isSubtracted = isCall(arg, 'NEG');
  open.command = findCommand(isSubtracted ? '-' : '+');
  return isSubtracted ? arg.args[0] : arg;
}
