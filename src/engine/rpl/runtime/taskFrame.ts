import { CalcError, type Problem } from '../../errors';
import type { Task } from '../machine';
import type { Frame } from './frame';
import type { Interpreter } from './interpreter';
import type { Scope } from './locals';

/** Drives a generator, and starts what it asks for. */
export class TaskFrame implements Frame {
  readonly scope: Scope;
  private isWaiting = false;
  private failure: Problem | undefined = undefined;

  constructor(
    private readonly machine: Interpreter,
    private readonly task: Task<void>,
    readonly isCall: boolean,
  ) {
    this.scope = machine.scope;
  }

  advance(): boolean {
    const { machine, task, failure } = this;
    this.isWaiting = false;
    this.failure = undefined;
    const turn = failure ? task.throw(new CalcError(failure)) : task.next();
    if (turn.done) return true;
    this.isWaiting = true;
    if (turn.value) turn.value();
    else machine.fuel = 0;
    return false;
  }

  blame(problem: Problem): Problem {
    return problem;
  }

  recover(problem: Problem): boolean {
    this.failure = problem;
    return this.isWaiting;
  }
}
