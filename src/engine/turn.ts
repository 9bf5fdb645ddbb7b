import { fail, problemOf, type Problem, type Reading } from './errors';
import type { Job } from './job';
import type { Action, Host, Outcome, Step } from './outcome';
import { append, lastItems, splitEnd, type Paged } from './paged';
import type { RunResult } from './rpl/run';
import { EMPTY_ENTRY, type CalcState } from './state';
import type { Value } from './value';

export const LEVELS_IN_A_STEP = 8;

/** Inside a longer line or a program, a command's arguments are not the levels that its failure leaves on the stack. */
function ranOnlyCommand(action: Action | null, command: string | undefined): boolean {
  if (action?.type === 'command') return action.name === command;
  return action?.type === 'workedOut' && action.text.trim() === command;
}

/** A problem with only the mark and the readings that still apply to the entry line and the stack. */
function asShown(problem: Problem, action: Action | null, { entry }: CalcState): Problem {
  const inEntry = action !== null && 'text' in action && action.text === entry.text;
  const applies = (reading: Reading): boolean =>
    'text' in reading ? inEntry : ranOnlyCommand(action, problem.command);
  const { span, readings } = problem;
  return { ...problem, span: inEntry ? span : undefined, readings: readings?.every(applies) ? readings : undefined };
}

/** One input on its way through the engine: the state so far, and the steps that led to it. */
export class Turn {
  private readonly steps: Step[] = [];
  private opensPlot = false;
  private entered?: CalcState;
  /** What is being tried, so that a failure can be narrated too. */
  private action: Action | null = null;

  constructor(
    public state: CalcState,
    readonly host: Host,
  ) {}

  update(changes: Partial<CalcState>): void {
    this.state = { ...this.state, ...changes };
  }

  begin(action: Action | null): void {
    this.action = action;
  }

  /** What was being typed is now on the stack. */
  clearEntry(): void {
    this.update({ entry: EMPTY_ENTRY });
    this.entered = this.state;
  }

  record(action: Action, took: readonly Value[], gave: readonly Value[], messages: readonly string[] = []): void {
    this.steps.push({ action, took, gave, messages });
    this.action = null;
  }

  push(action: Action, value: Value): void {
    this.update({ stack: append(this.state.stack, [value]) });
    this.record(action, [], [value]);
  }

  replace(level: number, value: Value): void {
    const { rest, taken } = splitEnd(this.state.stack, level);
    if (taken.length < level) fail('tooFewArguments');
    this.update({ stack: append(rest, [value].concat(taken.slice(1))) });
    this.record({ type: 'edited', level }, [taken[0]], [value]);
  }

  *run(action: Action, job: Job<RunResult>, before: Paged<Value> = this.state.stack): Job<void> {
    this.begin(action);
    const { memory, took, gave, messages, opensPlot } = yield* job;
    const { stack, variables, slots, flags, settings, plot, seed, lastError } = memory;
    this.update({ stack, variables, slots, flags, settings, plot, seed, lastError });
    this.opensPlot ||= opensPlot;
    const noted = (levels: Paged<Value>, count: number): Value[] =>
      lastItems(levels, Math.min(count, LEVELS_IN_A_STEP));
    this.record(action, noted(before, took), noted(stack, gave), messages);
  }

  done(): Outcome {
    const { state, steps, opensPlot } = this;
    return { state, steps, opensPlot, error: null, entered: steps.length > 1 ? this.entered : undefined };
  }

  failed(thrown: unknown): Outcome {
    const { action, state } = this;
    const problem = asShown(problemOf(thrown), action, state);
    if (action) this.steps.push({ action, took: [], gave: [], messages: [], problem });
    return { ...this.done(), error: problem };
  }
}
