import type { Command, FunctionCommand } from '../../commands/declare';
import { indexIn, quantity, sideOfEquation, truth } from '../../commands/readers';
import { fail, type Problem } from '../../errors';
import { callExpr, type CallExpr, type Expr, type NameExpr } from '../../expr';
import type { Job } from '../../job';
import { E, PI } from '../../numbers/real';
import { subtract } from '../../units/arithmetic';
import type { AlgebraicValue, Value } from '../../value';
import { standingFor, formOf, plainValue, resultOf, type Operand } from '../algebraics/operands';
import { knownSteps, layingOut, type Application, type Choice, type Step } from '../algebraics/postfix';
import { withValuesPutIn } from '../algebraics/substitution';
import { algebraicValue, unlabelled } from '../objects';
import { asTest, isConstant } from '../operators';
import { namedInputs } from '../program';
import { withinLimits } from '../values/extent';
import { itemAt } from '../values/lists';
import { dispatch } from './dispatch';
import type { Frame } from './frame';
import { applyAtOnce, areQuantities } from './functions';
import type { Interpreter } from './interpreter';
import { asWritten, enclosed, findLocal, localOf, scopeOf, type Scope } from './locals';
import { takeLast } from './stack';

export interface Evaluation {
  /** As `→NUM`: a name with no value is an error, and an equation is the difference of its sides. */
  readonly numeric?: boolean;
  /** The level that the result replaces. With none it is pushed. */
  readonly level?: number;
}

/** An algebraic that is being evaluated. */
export class ExprFrame implements Frame {
  private steps: readonly Step[];
  /** Until the steps are known. */
  private layout: Job<readonly Step[]> | undefined;
  private position = 0;
  private readonly operands: Operand[] = [];
  /** The stack's depth without the result of the program or command that it waits for. */
  private awaitedAt: number | undefined = undefined;

  constructor(
    private readonly machine: Interpreter,
    expr: Expr,
    readonly scope: Scope,
    private readonly evaluation: Evaluation,
    readonly isCall: boolean = false,
  ) {
    const steps = knownSteps(expr);
    this.steps = steps ?? [];
    this.layout = steps ? undefined : layingOut(expr);
  }

  advance(): boolean {
    if (this.layout) return this.layOutMore(this.layout);
    const { machine, steps } = this;
    while (this.awaitedAt !== undefined || this.position < steps.length) {
      if (machine.fuel-- <= 0) return false;
      if (this.awaitedAt === undefined) this.execute(steps[this.position++]);
      else this.collect(this.awaitedAt);
      if (machine.frame !== this) return false;
    }
    const last = this.operands[0];
    const result = last.kind === 'real' ? plainValue(last) : withinLimits(last);
    const { level } = this.evaluation;
    if (level) machine.stack.set(level, result);
    else machine.stack.push(result);
    return true;
  }

  blame(problem: Problem): Problem {
    const step = this.steps.at(this.position - 1);
    if (problem.command || step?.op !== 'apply') return problem;
    return { ...problem, command: (step.command ?? step.call).name };
  }

  /** A sum or integral that meets a name with no value stays as it is written. */
  recover(problem: Problem): boolean {
    const step = this.steps.at(this.position - 1);
    if (this.awaitedAt !== undefined) this.machine.stack.rewind();
    this.awaitedAt = undefined;
    const isSumOrIntegral = step?.op === 'apply' && (step.call.name === 'Σ' || step.call.name === '∫');
    if (!isSumOrIntegral || problem.kind !== 'undefinedName' || this.evaluation.numeric) return false;
    this.leaveUnworked(step.call);
    return true;
  }

  private layOutMore(layout: Job<readonly Step[]>): false {
    const slice = layout.next();
    if (slice.done) {
      this.steps = slice.value;
      this.layout = undefined;
    } else {
      this.machine.fuel = 0;
    }
    return false;
  }

  private execute(step: Step): void {
    if (step.op === 'apply') this.apply(step);
    else if (step.op === 'operand') this.operands.push(step.operand);
    else if (step.op === 'name') this.lookUp(step.name);
    else if (step.op === 'choose') this.choose(step);
    else if (step.op === 'chosen') this.position = step.choice.end;
    else this.operands.push(enclosed(algebraicValue(step.expr), this.scope));
  }

  private contentsOf(named: NameExpr | CallExpr): Value | undefined {
    return (findLocal(this.scope, named.name) ?? localOf(named))?.value ?? this.machine.recall(named.name);
  }

  private lookUp(name: NameExpr): void {
    const value = this.contentsOf(name);
    if (value?.kind === 'program') this.call(value, []);
    else if (value?.kind === 'algebraic') this.goInto(value);
    else if (value) this.operands.push(value);
    else if (isConstant(name.name)) this.operands.push(standingFor(name, name.name === 'e' ? E : PI));
    else this.leaveUndefined(name);
  }

  private choose({ call, ifFalse, end }: Choice): void {
    asTest(call.args[0]);
    const test = takeLast(this.operands, 1)[0];
    if (test.kind === 'algebraic') {
      this.leaveUnworked(call);
      this.position = end;
    } else if (!truth(test)) {
      this.position = ifFalse;
    }
  }

  private apply({ call, command, count }: Application): void {
    const operands = takeLast(this.operands, count);
    if (!command) return this.applyStored(call, operands);
    if (command.shape !== 'function') return this.applyCommand(command, call, operands);
    if (!areQuantities(operands)) return this.applyToObjects(command, operands);
    const value = command.apply(operands, this.machine.settings);
    this.operands.push(this.evaluation.numeric ? value : resultOf(command, operands, value));
  }

  private applyCommand(command: Command, call: CallExpr, operands: readonly Operand[]): void {
    const quoted = command.inAlgebraic?.quoted;
    if (call.name === '=') this.equate(operands);
    else if (operands.some(({ kind }, place) => kind === 'algebraic' && !quoted?.includes(place))) {
      this.leaveUnworked(call);
    } else this.run(command, operands);
  }

  private equate(sides: readonly Operand[]): void {
    if (this.evaluation.numeric) this.operands.push(subtract(quantity(sides[0]), quantity(sides[1])));
    else this.operands.push(algebraicValue(callExpr('=', sides.map(sideOfEquation))));
  }

  private applyToObjects(command: FunctionCommand, operands: readonly Operand[]): void {
    const staysExact = operands.some(({ kind }) => kind === 'algebraic');
    const args = operands.map((each) =>
      staysExact && each.exactForm ? algebraicValue(formOf(each)) : plainValue(each),
    );
    const value = applyAtOnce(command, args, this.machine.settings);
    if (value) this.operands.push(value);
    else this.run(command, args);
  }

  private applyStored(call: CallExpr, operands: readonly Operand[]): void {
    const { name } = call;
    const stored = this.contentsOf(call);
    if (!stored) return this.leaveUndefined(callExpr(name, operands.map(formOf)));
    const count = stored.kind === 'program' ? namedInputs(stored).length : Number(stored.kind === 'list');
    if (count === 0) fail('badArgumentType', { code: 'notAFunction', name });
    if (count !== operands.length) {
      fail(count > operands.length ? 'tooFewArguments' : 'badArgumentValue', { code: 'callTakes', name, count });
    }
    if (stored.kind !== 'list') return this.call(stored, operands);
    const [position] = operands;
    if (position.kind === 'algebraic') return this.leaveUndefined(callExpr(name, [position.expr]));
    const item = itemAt(stored, indexIn(stored, position));
    if (item.kind === 'algebraic') this.goInto(item);
    else this.operands.push(item);
  }

  /** Evaluates an algebraic that was written elsewhere, and so does not see this one's locals. */
  private goInto(value: AlgebraicValue): void {
    const { machine, evaluation } = this;
    this.expectResult([]);
    machine.enter(new ExprFrame(machine, asWritten(value), scopeOf(value), { numeric: evaluation.numeric }, true));
  }

  private call(program: Value, args: readonly Operand[]): void {
    this.expectResult(args);
    this.machine.start(program);
  }

  private run(command: Command, args: readonly Operand[]): void {
    this.expectResult(args);
    dispatch(command, this.machine);
  }

  private expectResult(args: readonly Operand[]): void {
    const { stack } = this.machine;
    stack.mark();
    this.awaitedAt = stack.depth;
    stack.pushAll(args.map(plainValue));
  }

  private collect(depth: number): void {
    const { stack } = this.machine;
    if (stack.depth !== depth + 1) fail('badArgumentValue', { code: 'oneResult' });
    const value = stack.take(1)[0];
    stack.keep();
    this.awaitedAt = undefined;
    if (this.evaluation.numeric && value.kind === 'algebraic') this.goInto(value);
    else this.operands.push(unlabelled(value));
  }

  private leaveUndefined(expr: NameExpr | CallExpr): void {
    if (this.evaluation.numeric) fail('undefinedName', { code: 'nameHasNoValue', name: expr.name });
    this.operands.push(algebraicValue(expr));
  }

  private leaveUnworked(call: CallExpr): void {
    this.operands.push(algebraicValue(withValuesPutIn(call, (name) => this.contentsOf(name))));
  }
}
