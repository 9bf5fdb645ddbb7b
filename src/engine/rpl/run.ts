import { findCommand } from '../commands/table';
import { fail } from '../errors';
import type { Job } from '../job';
import type { Host } from '../outcome';
import type { Memory } from '../state';
import type { Machine, Task } from './machine';
import { parsingLine } from './parse';
import { commandValue, type ProgramBody } from './program';
import { Interpreter } from './runtime/interpreter';
import { ProgramFrame } from './runtime/programFrame';
import { findVariable } from './variables';

export interface RunResult {
  /** Each part that did not change is the same object as before. */
  readonly memory: Memory;
  /** How many levels it removed, and how many it left in their place. */
  readonly took: number;
  readonly gave: number;
  readonly messages: readonly string[];
  readonly opensPlot: boolean;
}

function* runBody(body: ProgramBody, memory: Memory, host: Host): Job<RunResult> {
  const machine = new Interpreter(memory, host, body.origin);
  machine.enter(new ProgramFrame(machine, body, undefined, false));
  yield* machine.finish();
  const { stack, took, gave } = machine.stack.finish();
  const { registers, globals, messages, opensPlot } = machine;
  return { memory: { stack, variables: globals.variables, ...registers }, took, gave, messages, opensPlot };
}

export function* runLine(text: string, memory: Memory, host: Host): Job<RunResult> {
  const body = yield* parsingLine(text, (name) => findVariable(memory.variables, name) !== undefined);
  return yield* runBody(body, memory, host);
}

export function* runCommand(name: string, memory: Memory, host: Host): Job<RunResult> {
  const command = findCommand(name) ?? fail('invalidSyntax', { code: 'notAWord', word: name });
  return yield* runBody(commandValue(command).body, memory, host);
}

/** As a bare global. */
export const runName = (name: string, memory: Memory, host: Host): Job<RunResult> =>
  runBody({ code: [{ op: 'name', start: 0, end: 0, word: name, target: 0 }] }, memory, host);

/** Lends a machine to work that is no line, such as sampling a plot. What it changes is thrown away. */
export function* runTask<Result>(memory: Memory, host: Host, work: (machine: Machine) => Task<Result>): Job<Result> {
  const machine = new Interpreter(memory, host);
  const results: Result[] = [];
  machine.startTask(
    (function* (): Task<void> {
      results.push(yield* work(machine));
    })(),
  );
  yield* machine.finish();
  return results[0];
}
