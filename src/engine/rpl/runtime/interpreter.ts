import { quantity } from '../../commands/readers';
import { findCommand } from '../../commands/table';
import { CalcError, fail, failPastLimit, problemOf, type Problem } from '../../errors';
import type { Expr, NameExpr } from '../../expr';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import type { Host } from '../../outcome';
import type { Memory } from '../../state';
import type { Quantity, Value } from '../../value';
import type { Given, Machine, Task } from '../machine';
import { algebraicValue, isName, nameValue, unlabelled } from '../objects';
import { isConstant } from '../operators';
import { parsingLine } from '../parse';
import type { ProgramBody } from '../program';
import { Environment } from './environment';
import { ExprFrame, type Evaluation } from './exprFrame';
import type { Frame } from './frame';
import { applyFunction } from './functions';
import { asWritten, findLocal, flattened, scopeOf, type Scope } from './locals';
import { ProgramFrame } from './programFrame';
import { Stack } from './stack';
import { TaskFrame } from './taskFrame';

/** Steps between pauses: few enough that the slowest functions fit in a frame of the screen. */
const FUEL_PER_SLICE = 100;

const PUSHED: Evaluation = {};
const IN_PLACE: Evaluation = { level: 1 };

/** A handler would have no more room to run in than what failed, so these end the line. */
const isRunaway = ({ hint }: Problem): boolean =>
  hint?.code === 'pastLimit' && (hint.limit === 'callDepth' || hint.limit === 'levelsAdded');

/**
 * Runs frames, a slice at a time. A method that starts something either finishes it or enters a frame for it, which
 * runs before the present one goes on.
 */
export class Interpreter extends Environment implements Machine {
  readonly stack: Stack;
  sublist: Machine['sublist'] = null;
  fuel = FUEL_PER_SLICE;
  frame: Frame | undefined = undefined;
  private readonly outerFrames: Frame[] = [];
  private calls = 0;
  /** A loop or a recursion runs the same text again and again. */
  private lastRead: { readonly text: string; readonly body: ProgramBody } | undefined = undefined;

  constructor(
    memory: Memory,
    readonly host: Host,
    /** Of the line in which an error marks its place. */
    readonly origin?: symbol,
  ) {
    super(memory);
    this.stack = new Stack(memory.stack);
  }

  get scope(): Scope {
    return this.frame?.scope;
  }

  /** Runs until no frame is left. */
  *finish(): Job<void> {
    while (this.frame) {
      if (this.fuel-- <= 0) {
        yield;
        this.fuel = FUEL_PER_SLICE;
      }
      try {
        if (this.frame.advance()) this.leave();
      } catch (error) {
        this.unwind(problemOf(error));
      }
    }
  }

  enter(frame: Frame): void {
    if (frame.isCall && ++this.calls > LIMITS.callDepth) failPastLimit('callDepth');
    if (this.frame) this.outerFrames.push(this.frame);
    this.frame = frame;
  }

  start(value: Value): void {
    if (value.kind === 'program') return this.enter(new ProgramFrame(this, value.body, value.body.scope, true));
    if (value.kind === 'list') return this.enter(new TaskFrame(this, this.runEach(value.items), true));
    if (value.kind !== 'algebraic') return this.stack.push(value);
    const expr = asWritten(value);
    if (expr.type === 'name' && isName(value) && !isConstant(expr.name)) return this.startName(value.expr);
    // It waits on level 1, where a handler finds it if it fails.
    this.stack.push(value);
    this.startExpr(expr, scopeOf(value), IN_PLACE);
  }

  startName(first: string | NameExpr): void {
    for (let name = first, hops = this.calls; hops <= LIMITS.callDepth; hops++) {
      const value = this.recall(name);
      if (!value) return this.stack.push(typeof name === 'string' ? nameValue(name) : algebraicValue(name));
      const held = isName(value) ? value.expr : undefined;
      if (this.localNamed(name) || (!held && value.kind !== 'program')) return this.stack.push(value);
      if (!held || isConstant(held.name)) return this.start(value);
      name = held;
    }
    failPastLimit('callDepth');
  }

  startExpr(expr: Expr, scope: Scope, evaluation: Evaluation = PUSHED): void {
    this.enter(new ExprFrame(this, expr, scope, evaluation));
  }

  startTask(task: Task<void>): void {
    this.enter(new TaskFrame(this, task, false));
  }

  *apply(name: string, values: readonly Value[]): Job<Value> {
    const command = findCommand(name);
    if (command?.shape !== 'function') throw new TypeError(`${name} is not a function`);
    return yield* applyFunction(command, values, this.settings);
  }

  *run(value: Value): Task<void> {
    yield () => this.start(value);
  }

  *runText(text: string): Task<void> {
    const scope = flattened(this.scope);
    if (this.lastRead?.text !== text) this.lastRead = { text, body: yield* this.parsingText(text, scope) };
    const { body } = this.lastRead;
    yield* this.undoneIfFailed(() => this.enter(new ProgramFrame(this, body, scope, true)));
  }

  *resultsOf(value: Value, given: Given = {}, numeric: boolean = false): Task<Value[]> {
    const { stack } = this;
    const { depth } = stack;
    const outer = scopeOf(value);
    const scope = this.openGiven(given, outer);
    stack.mark();
    try {
      if (given.args && value.kind === 'program') stack.pushAll(given.args);
      yield () => this.startIn(scope, value, numeric);
      const results = stack.take(Math.max(0, stack.depth - depth)).map(unlabelled);
      stack.keep();
      return results;
    } catch (error) {
      stack.rewind();
      throw error;
    } finally {
      this.closeLocals(scope, outer);
    }
  }

  *evaluate(value: Value, given?: Given, numeric?: boolean): Task<Value> {
    const results = yield* this.resultsOf(value, given, numeric);
    return results.length === 1 ? results[0] : fail('badArgumentValue', { code: 'oneResult' });
  }

  *toNumber(value: Value, given?: Given): Task<Quantity> {
    const result = value.kind === 'program' || value.kind === 'list' ? yield* this.evaluate(value, given) : value;
    if (result.kind !== 'algebraic') return quantity(result);
    return quantity(yield* this.evaluate(result, given, true));
  }

  private *parsingText(text: string, scope: Scope): Job<ProgramBody> {
    try {
      return yield* parsingLine(text, (name) => (findLocal(scope, name) ?? this.recall(name)) !== undefined);
    } catch (error) {
      // These would point into the string, not into the line.
      throw new CalcError({ ...problemOf(error), span: undefined, readings: undefined });
    }
  }

  private openGiven({ globals = [], locals = [] }: Given, outer: Scope): Scope {
    let scope = outer;
    for (const [name, value] of globals) scope = this.openLocal(name, value, scope, true);
    for (const [name, value] of locals) scope = this.openLocal(name, value, scope, !this.globals.get(name));
    return scope;
  }

  private startIn(scope: Scope, value: Value, numeric: boolean): void {
    if (value.kind === 'program') this.enter(new ProgramFrame(this, value.body, scope, true));
    else if (value.kind === 'algebraic') this.startExpr(asWritten(value), scope, { numeric });
    else this.start(value);
  }

  private *runEach(items: readonly Value[]): Task<void> {
    for (const item of items) yield* this.run(item);
  }

  private leave(): void {
    if (this.frame?.isCall) this.calls--;
    this.frame = this.outerFrames.pop();
  }

  private unwind(cause: Problem): void {
    let problem = cause;
    const canRecover = !isRunaway(cause);
    while (this.frame) {
      problem = this.frame.blame(problem);
      if (canRecover && this.frame.recover(problem)) return;
      this.leave();
    }
    throw new CalcError(problem);
  }
}
