import type { NameExpr } from '../expr';
import type { Job } from '../job';
import type { Host } from '../outcome';
import type { Settings } from '../settings';
import type { Memory } from '../state';
import type { Quantity, Value } from '../value';
import type { Globals } from './runtime/globals';
import type { Stack } from './runtime/stack';

/**
 * Work that can pause and can have the machine evaluate something. Every `Job` is one. It yields nothing to pause,
 * or a function that starts what it waits for. An evaluation that fails throws its `CalcError` at the `yield*`.
 */
export type Task<Result> = Generator<(() => void) | undefined, Result, undefined>;

export type Registers = Omit<Memory, 'stack' | 'variables'>;

export type Bindings = readonly (readonly [name: string, value: Value])[];

export interface Given {
  /** Pushed first, for a program to take. */
  readonly args?: readonly Value[];
  /** Seen everywhere, as if they were stored: the unknown of `ROOT`. No variable changes. */
  readonly globals?: Bindings;
  /** Like `globals`, but a stored program goes on seeing a variable of the same name: the index of `Σ`. */
  readonly locals?: Bindings;
}

/** What a command's body can ask for. */
export interface Machine {
  readonly host: Host;
  readonly settings: Settings;
  readonly registers: Registers;
  /** Less the arguments that the command's row takes. */
  readonly stack: Stack;
  readonly globals: Globals;
  readonly messages: string[];
  opensPlot: boolean;
  /** Where the innermost `DOSUBS` has got to. */
  sublist: { readonly number: number; readonly count: number } | null;

  change(registers: Partial<Registers>): void;
  /** A string names a global. A name from the `reference` reader may be a local. */
  recall(name: string | NameExpr): Value | undefined;
  store(name: string | NameExpr, value: Value): void;

  /** `EVAL`, as the last thing that a command does. If that fails, what ran before the failure stands. */
  start(value: Value): void;
  /** Likewise hands the rest of a command's work to a task. */
  startTask(task: Task<void>): void;
  /** A function by its name, on lists and algebraics too. */
  apply(name: string, values: readonly Value[]): Job<Value>;
  /** `EVAL`, with the results left on the stack. */
  run(value: Value): Task<void>;
  /** Runs text as a line of its own: if it fails, none of it happened. */
  runText(text: string): Task<void>;
  /** `EVAL`, giving all that it leaves. If it fails, the stack is as it was. */
  resultsOf(value: Value, given?: Given): Task<Value[]>;
  /** The same, where there must be exactly one result. */
  evaluate(value: Value, given?: Given): Task<Value>;
  /** `→NUM`. */
  toNumber(value: Value, given?: Given): Task<Quantity>;
}
