import { valueOf, type Command, type Outputs } from '../commands/declare';
import type { Value } from '../value';
import { withinLimits } from './extent';
import { applyAtOnce, applyToItems, areQuantities } from './functions';
import type { Interpreter } from './interpreter';
import { withLocalsOf } from './locals';
import type { Task } from './machine';
import { unlabelled } from './objects';
import type { Stack } from './stack';

/** Work on a list or a string may be long, so a slice holds less of it. */
const FUEL_FOR_OBJECTS = 20;

const isSeveral = (outputs: Outputs): outputs is Extract<Outputs, readonly unknown[]> => Array.isArray(outputs);

function valuesOf(outputs: Outputs): Value[] {
  if (outputs === undefined) return [];
  return (isSeveral(outputs) ? outputs : [outputs]).map((output) => withinLimits(unlabelled(valueOf(output))));
}

function* allOrNothing(stack: Stack, count: number, work: (args: Value[]) => Task<Outputs>): Task<void> {
  stack.mark();
  try {
    const args = stack.take(count);
    stack.pushAll(valuesOf(yield* work(args)).map((result) => withLocalsOf(result, args)));
  } catch (error) {
    stack.rewind();
    throw error;
  }
  stack.keep();
}

/** Runs a command on the stack, or starts it in a frame. If it fails, its arguments are back where they were. */
export function dispatch(command: Command, machine: Interpreter): void {
  const { stack, settings } = machine;
  const count = command.takes.length;
  if (command.shape === 'task')
    return machine.startTask(allOrNothing(stack, count, (args) => command.apply(args, machine)));

  const args = stack.take(count);
  try {
    if (command.shape === 'plain') {
      const outputs = command.apply(args, machine);
      if (outputs === undefined) return;
      if (!areQuantities(args)) machine.fuel -= FUEL_FOR_OBJECTS;
      return stack.pushAll(valuesOf(outputs));
    }
    if (areQuantities(args)) return stack.push(unlabelled(command.apply(args, settings)));
    machine.fuel -= FUEL_FOR_OBJECTS;
    const result = applyAtOnce(command, args, settings);
    if (result) return stack.push(result);
  } catch (error) {
    stack.pushAll(args);
    throw error;
  }
  stack.pushAll(args);
  machine.startTask(allOrNothing(stack, count, () => applyToItems(command, args, settings)));
}
