import type { Command } from '../commands/declare';
import { indexIn, truth } from '../commands/readers';
import { fail, type Problem } from '../errors';
import { callExpr, isCall, type CallExpr, type Expr, type NameExpr, type NumberExpr } from '../expr';
import { DIGITS, E, PI, realOf } from '../numbers/real';
import { isQuantity, realValue, type Value } from '../value';
import { isReady, nextArgument, openCall, type OpenCall } from './calls';
import { dispatch } from './dispatch';
import { withinLimits } from './extent';
import type { Frame } from './frame';
import { applyAtOnce } from './functions';
import type { Interpreter } from './interpreter';
import { itemAt } from './lists';
import { enclosed, findLocal, type Scope } from './locals';
import { algebraicValue, exprOf, unlabelled } from './objects';
import { formOf, resultOf, type Operand } from './operands';
import { isConstant } from './operators';
import { namedInputs } from './program';
import { withValuesPutIn } from './substitution';

export interface Evaluation {
  readonly expr: Expr;
  readonly scope: Scope;
  /** As `→NUM`: a name with no value is an error. */
  readonly numeric: boolean;
  /** The level that the result replaces. With none it is pushed. */
  readonly level?: number;
  readonly isCall?: boolean;
}

const numbers = new WeakMap<NumberExpr, Operand>();

function numberOperand(expr: NumberExpr): Operand {
  let operand = numbers.get(expr);
  if (!operand) {
    operand = { value: realValue(realOf(expr.text)), exact: expr.text.length > DIGITS ? () => expr : undefined };
    numbers.set(expr, operand);
  }
  return operand;
}

/** An algebraic that is being evaluated. */
export class ExprFrame implements Frame {
  readonly isCall: boolean;
  readonly scope: Scope;
  private readonly open: OpenCall[] = [];
  private unvisited: Expr | undefined;
  private result: Value | undefined = undefined;
  /** The call that is being applied, which is the one to blame. */
  private applying: OpenCall | undefined = undefined;
  /** The stack's depth without the result of the program or command that it waits for. */
  private awaitedAt: number | undefined = undefined;

  constructor(
    private readonly machine: Interpreter,
    private readonly evaluation: Evaluation,
  ) {
    const { expr, scope, numeric, isCall: counts = false } = evaluation;
    this.isCall = counts;
    this.scope = scope;
    this.unvisited =
      numeric && isCall(expr, '=') ? callExpr('+', [expr.args[0], callExpr('NEG', [expr.args[1]])]) : expr;
  }

  advance(): boolean {
    const { machine } = this;
    while (!this.result) {
      if (machine.fuel-- <= 0) return false;
      this.step();
      if (machine.frame !== this) return false;
    }
    const { level } = this.evaluation;
    if (level) machine.stack.set(level, this.result);
    else machine.stack.push(this.result);
    return true;
  }

  blame(problem: Problem): Problem {
    const { applying } = this;
    return problem.command || !applying ? problem : { ...problem, command: (applying.command ?? applying.call).name };
  }

  recover(problem: Problem): boolean {
    const { applying } = this;
    if (this.awaitedAt !== undefined) this.machine.stack.rewind();
    this.awaitedAt = undefined;
    const isSumOrIntegral = applying?.call.name === 'Σ' || applying?.call.name === '∫';
    if (!isSumOrIntegral || problem.kind !== 'undefinedName' || this.evaluation.numeric) return false;
    this.leaveUnworked(applying.call);
    return true;
  }

  private step(): void {
    const { unvisited, awaitedAt } = this;
    if (awaitedAt !== undefined) return this.collect(awaitedAt);
    this.applying = this.unvisited = undefined;
    if (unvisited) return this.visit(unvisited);

    const open = this.open[this.open.length - 1];
    if (isReady(open)) return this.apply(open);
    const isQuoted = open.command?.inAlgebraic?.quoted?.includes(open.visited);
    const arg = nextArgument(open);
    if (isQuoted) this.give({ value: enclosed(algebraicValue(arg), this.scope) });
    else this.visit(arg);
  }

  private give(operand: Operand): void {
    if (this.open.length > 0) this.open[this.open.length - 1].operands.push(operand);
    else this.result = withinLimits(operand.value);
  }

  private valueOf(name: NameExpr | string): Value | undefined {
    return findLocal(this.scope, typeof name === 'string' ? name : name.name)?.value ?? this.machine.recall(name);
  }

  private visit(expr: Expr): void {
    if (expr.type === 'call') this.open.push(openCall(expr));
    else if (expr.type === 'name') this.visitName(expr);
    else this.give(expr.type === 'number' ? numberOperand(expr) : { value: expr.quantity });
  }

  private visitName(name: NameExpr): void {
    const { machine } = this;
    const value = this.valueOf(name);
    if (!value && isConstant(name.name)) {
      this.give({ value: realValue(name.name === 'e' ? E : PI), exact: () => name });
    } else if (!value) {
      this.leaveUndefined(name);
    } else if (value.kind === 'program') {
      this.expectResult([]);
      machine.start(value);
    } else if (value.kind === 'algebraic') {
      this.goInto(value.expr);
    } else {
      this.give({ value });
    }
  }

  /** Evaluates an algebraic that was written elsewhere, and so does not see this one's locals. */
  private goInto(expr: Expr): void {
    const { machine, evaluation } = this;
    this.expectResult([]);
    machine.enter(new ExprFrame(machine, { expr, scope: undefined, numeric: evaluation.numeric, isCall: true }));
  }

  private apply(open: OpenCall): void {
    const { call, command, operands } = open;
    this.applying = open;
    if (open.visited === open.args.length) this.open.pop();
    else open.operands = [];

    const values = operands.map((operand) => operand.value);
    const isSymbolic = (value: Value, place: number): boolean =>
      value.kind === 'algebraic' && !command?.inAlgebraic?.quoted?.includes(place);
    if (call.name === '=') this.give({ value: algebraicValue(callExpr('=', values.map(exprOf))) });
    else if (!command) this.applyStored(call.name, operands);
    else if (command.shape === 'function') this.applyFunction(command, operands, values);
    else if (values.some(isSymbolic)) this.leaveUnworked(call);
    else if (call.name === 'IFTE') this.unvisited = call.args[truth(values[0]) ? 1 : 2];
    else this.run(command, values);
  }

  private applyFunction(command: Command & { shape: 'function' }, operands: Operand[], values: Value[]): void {
    const { settings } = this.machine;
    if (values.every(isQuantity)) {
      const value = command.apply(values, settings);
      return this.give(this.evaluation.numeric ? { value } : resultOf(command, operands, value));
    }
    const staysExact = values.some((value) => value.kind === 'algebraic');
    const args = operands.map(({ value, exact }) => (staysExact && exact ? algebraicValue(exact()) : value));
    const value = applyAtOnce(command, args, settings);
    if (value) this.give({ value });
    else this.run(command, args);
  }

  private applyStored(name: string, operands: Operand[]): void {
    const stored = this.valueOf(name);
    if (!stored) return this.leaveUndefined(callExpr(name, operands.map(formOf)));
    const count = stored.kind === 'program' ? namedInputs(stored).length : Number(stored.kind === 'list');
    if (count === 0) fail('badArgumentType', { code: 'notAFunction', name });
    if (count !== operands.length) {
      fail(count > operands.length ? 'tooFewArguments' : 'badArgumentValue', { code: 'callTakes', name, count });
    }
    if (stored.kind === 'list') {
      return this.give({ value: itemAt(stored, indexIn(stored, operands[0].value)) });
    }
    this.expectResult(operands.map((operand) => operand.value));
    this.machine.start(stored);
  }

  private run(command: Command, args: readonly Value[]): void {
    this.expectResult(args);
    dispatch(command, this.machine);
  }

  private expectResult(args: readonly Value[]): void {
    const { stack } = this.machine;
    stack.mark();
    this.awaitedAt = stack.depth;
    stack.pushAll(args);
  }

  private collect(depth: number): void {
    const { stack } = this.machine;
    if (stack.depth !== depth + 1) fail('badArgumentValue', { code: 'oneResult' });
    const [value] = stack.take(1);
    stack.keep();
    this.awaitedAt = undefined;
    if (this.evaluation.numeric && value.kind === 'algebraic') this.goInto(value.expr);
    else this.give({ value: unlabelled(value) });
  }

  private leaveUndefined(expr: NameExpr | CallExpr): void {
    this.applying = undefined;
    if (this.evaluation.numeric) fail('undefinedName', { code: 'nameHasNoValue', name: expr.name });
    this.give({ value: algebraicValue(expr) });
  }

  private leaveUnworked(call: CallExpr): void {
    this.give({ value: algebraicValue(withValuesPutIn(call, (name) => this.valueOf(name))) });
  }
}
