import { valueOf, type Command, type FunctionCommand, type Outputs, type TaskCommand } from '../../commands/declare';
import type { Value } from '../../value';
import type { Task } from '../machine';
import { unlabelled } from '../objects';
import { withinLimits } from '../values/extent';
import { applyAtOnce, applyToItems, areQuantities } from './functions';
import type { Interpreter } from './interpreter';
import { withLocalsOf } from './locals';

/** Work on a list or a string may be long, so a slice holds less of it. */
const FUEL_FOR_OBJECTS = 20;

const isSeveral = (outputs: Outputs): outputs is Extract<Outputs, readonly unknown[]> => Array.isArray(outputs);

function valuesOf(outputs: Outputs): Value[] {
  if (outputs === undefined) return [];
  return (isSeveral(outputs) ? outputs : [outputs]).map((output) => withinLimits(unlabelled(valueOf(output))));
}

function* allOrNothing(command: TaskCommand | FunctionCommand, machine: Interpreter): Task<void> {
  const { stack, settings } = machine;
  stack.mark();
  try {
    const args = stack.take(command.takes.length);
    const work = command.shape === 'task' ? command.apply(args, machine) : applyToItems(command, args, settings);
    stack.pushAll(valuesOf(yield* work).map((result) => withLocalsOf(result, args)));
  } catch (error) {
    stack.rewind();
    throw error;
  }
  stack.keep();
}

/** Runs a command on the stack, or starts it in a frame. If it fails, its arguments are back where they were. */
export function dispatch(command: Command, machine: Interpreter): void {
  const { stack, settings } = machine;
  if (command.shape === 'task') return machine.startTask(allOrNothing(command, machine));

  const args = stack.take(command.takes.length);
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
  machine.startTask(allOrNothing(command, machine));
}
