import { real, truth } from '../../commands/readers';
import type { Problem } from '../../errors';
import { ONE, plus, type Real } from '../../numbers/real';
import { realValue } from '../../value';
import { unlabelled } from '../objects';
import { asTest } from '../operators';
import type { Binding, Instruction, ProgramBody, Word } from '../program';
import { isPastEnd } from './counting';
import { dispatch } from './dispatch';
import type { Frame } from './frame';
import type { Interpreter } from './interpreter';
import { asWritten, enclosed, findLocal, scopeOf, type Local, type Scope } from './locals';

interface Loop {
  count: Real;
  readonly end: Real;
  /** The counter of `FOR`, which the body may store into. */
  local: Local | undefined;
  readonly outer: Loop | undefined;
}

interface Trap {
  readonly handler: number;
  readonly scope: Scope;
  readonly loop: Loop | undefined;
  readonly outer: Trap | undefined;
}

/** A running program, or a line. */
export class ProgramFrame implements Frame {
  private position = 0;
  /** The innermost counting loop and `IFERR` that are open. */
  private loop: Loop | undefined = undefined;
  private trap: Trap | undefined = undefined;
  private readonly outside: Scope;
  /** The locals of the `→` whose body is running. */
  private bound: Scope = undefined;
  /** The last word waits for a number, and then runs again. */
  private again = false;

  constructor(
    private readonly machine: Interpreter,
    private body: ProgramBody,
    public scope: Scope,
    readonly isCall: boolean,
  ) {
    this.outside = scope;
  }

  advance(): boolean {
    const { machine } = this;
    if (this.bound) this.unbind();
    if (this.again) this.position--;
    this.again = false;
    while (this.position < this.body.code.length) {
      if (machine.fuel-- <= 0) return false;
      this.execute(this.body.code[this.position++]);
      if (machine.frame !== this) return false;
    }
    machine.closeLocals(this.scope, this.outside);
    return true;
  }

  blame(problem: Problem): Problem {
    const isInLine = this.body.origin !== undefined && this.body.origin === this.machine.origin;
    if (problem.command && (problem.span || !isInLine)) return problem;
    const instruction = this.body.code[this.position - 1];
    const { start, end } = instruction;
    const word = 'word' in instruction ? instruction.word : undefined;
    return {
      ...problem,
      command: problem.command ?? (instruction.op === 'command' ? instruction.command.name : word),
      span: problem.span ?? (isInLine ? { start, end } : undefined),
    };
  }

  recover(problem: Problem): boolean {
    const { machine, trap } = this;
    this.unbind();
    this.again = false;
    this.scope = machine.closeLocals(this.scope, trap ? trap.scope : this.outside);
    if (!trap) return false;
    this.loop = trap.loop;
    this.trap = trap.outer;
    this.position = trap.handler;
    machine.change({ lastError: machine.host.describe({ ...problem, command: undefined }) });
    return true;
  }

  private execute(instruction: Instruction): void {
    const { machine } = this;
    switch (instruction.op) {
      case 'push': {
        const { value } = instruction;
        return machine.stack.push(value.kind === 'real' ? value : enclosed(value, this.scope));
      }
      case 'command':
        return dispatch(instruction.command, machine);
      case 'name': {
        const value = findLocal(this.scope, instruction.word)?.value;
        return value ? machine.stack.push(value) : machine.startName(instruction.word);
      }
      case 'next':
        return this.count(ONE, instruction.target);
      case 'bind':
        return this.bind(instruction);
      default:
        return this.control(instruction);
    }
  }

  private control({ op, word, target }: Word): void {
    const { machine, loop } = this;
    const { stack } = machine;
    switch (op) {
      case 'step':
        if (this.worksOut(1)) return;
        this.count(real(stack.peek(1)), target);
        return stack.drop();
      case 'unless':
        if (this.worksOut(1)) return;
        if (!truth(stack.peek(1))) this.position = target;
        return stack.drop();
      case 'loop':
        if (this.worksOut(2) || this.worksOut(1)) return;
        this.loop = { count: real(stack.peek(2)), end: real(stack.peek(1)), local: undefined, outer: loop };
        stack.take(2);
        return;
      case 'counter':
        if (loop) this.scope = loop.local = machine.openLocal(word, realValue(loop.count), this.scope);
        return;
      case 'trap':
        this.trap = { handler: target, scope: this.scope, loop, outer: this.trap };
        return;
      case 'untrap':
        this.trap = this.trap?.outer;
        this.position = target;
        return;
      case 'jump':
        this.position = target;
    }
  }

  /** Where the level holds an algebraic, has it turned into a number, after which the word runs again. */
  private worksOut(level: number): boolean {
    const value = this.machine.stack.peek(level);
    if (value.kind !== 'algebraic') return false;
    this.machine.startExpr(asTest(asWritten(value)), scopeOf(value), { numeric: true, level });
    return (this.again = true);
  }

  private count(step: Real, firstInBody: number): void {
    const loop = this.loop as Loop;
    const { local } = loop;
    loop.count = plus(local?.value ? real(local.value) : loop.count, step);
    if (!isPastEnd(loop.count, loop.end, step)) {
      if (local) local.value = realValue(loop.count);
      this.position = firstInBody;
      return;
    }
    this.loop = loop.outer;
    if (local) this.scope = this.machine.closeLocals(local, local.outer);
  }

  private bind({ names, value }: Binding): void {
    const { machine } = this;
    const values = machine.stack.take(names.length);
    let scope = this.scope;
    for (let index = 0; index < names.length; index++) {
      scope = machine.openLocal(names[index], unlabelled(values[index]), scope);
    }
    // A body that ends its program needs no frame of its own, which halves the frames of a recursion.
    if (value.kind === 'program' && this.position === this.body.code.length) {
      this.body = value.body;
      this.position = 0;
      this.scope = scope;
      return;
    }
    this.bound = scope;
    if (value.kind === 'program') machine.enter(new ProgramFrame(machine, value.body, scope, false));
    else machine.startExpr(value.expr, scope);
  }

  private unbind(): void {
    this.machine.closeLocals(this.bound, this.scope);
    this.bound = undefined;
  }
}
