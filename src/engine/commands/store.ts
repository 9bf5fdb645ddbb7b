import type { Expr, NameExpr } from '../expr';
import { finish } from '../job';
import { ONE } from '../numbers/real';
import { algebraicValue, isName, listValue, nameValue } from '../rpl/objects';
import { withinLimits } from '../rpl/values/extent';
import { withItem } from '../rpl/values/lists';
import { realValue, type Value } from '../value';
import { defineCommand, type Command, type Machine, type Task } from './declare';
import { anything, indexIn, listObject, name, quantity, reference } from './readers';
import { contentsOf } from './shared/contents';

type Example = Command['example'];

const names = (value: Value): string[] => (value.kind === 'list' ? value.items.map(name) : [name(value)]);

interface ListItem {
  readonly variable: NameExpr;
  readonly position: Expr;
}

/** As on the HP 48, `STO` also takes an item of a stored list: `'L(2)'`. */
function listItemIn(place: Value, machine: Machine): ListItem | undefined {
  if (place.kind !== 'algebraic' || place.expr.type !== 'call') return undefined;
  const { args, ...named } = place.expr;
  const variable: NameExpr = { ...named, type: 'name' };
  return args.length === 1 && machine.recall(variable)?.kind === 'list' ? { variable, position: args[0] } : undefined;
}

function* storeItem(value: Value, { variable, position }: ListItem, machine: Machine): Task<void> {
  const number = yield* machine.toNumber(algebraicValue(position));
  const list = listObject(contentsOf(variable, machine));
  machine.store(variable, withinLimits(withItem(list, indexIn(list, number), value)));
  machine.stack.take(2);
}

function storeResult(variable: NameExpr, operator: string, operands: readonly Value[], machine: Machine): Value {
  const result = finish(machine.apply(operator, operands));
  machine.store(variable, result);
  return result;
}

const withOperand = (operator: string, example: Example): Command =>
  defineCommand({
    name: `STO${operator}`,
    takes: [anything, anything],
    example,
    run(left, right, machine) {
      // Of two names, the one on level 1 is the variable, unless it has no value.
      const isOnTop = isName(right) && !(isName(left) && !machine.recall(right.expr));
      const variable = reference(isOnTop ? right : left);
      const contents = contentsOf(variable, machine);
      storeResult(variable, operator, isOnTop ? [left, contents] : [contents, right], machine);
    },
  });

const byOne = (command: string, operator: string, example: Example): Command =>
  defineCommand({
    name: command,
    takes: [reference],
    example,
    run: (variable, machine) =>
      storeResult(variable, operator, [quantity(contentsOf(variable, machine)), realValue(ONE)], machine),
  });

const inPlace = (operator: string, example: Example): Command =>
  defineCommand({
    name: `S${operator}`,
    takes: [reference],
    example,
    run: (variable, machine) => void storeResult(variable, operator, [contentsOf(variable, machine)], machine),
  });

export const STORE_COMMANDS: readonly Command[] = [
  defineCommand({
    name: 'STO',
    takes: [anything, anything],
    example: ["5 'A' STO A A *", ['25']],
    run(value, place, machine) {
      const item = listItemIn(place, machine);
      if (!item) return machine.store(reference(place), value);
      // The arguments wait on the stack, where a handler finds them if the position is bad.
      machine.stack.pushAll([value, place]);
      machine.startTask(storeItem(value, item, machine));
    },
  }),
  defineCommand({
    name: 'RCL',
    takes: [reference],
    example: ["« 2 * » 'TWICE' STO 'TWICE' RCL", ['« 2 * »']],
    run: contentsOf,
  }),
  defineCommand({
    name: 'PURGE',
    takes: [names],
    example: ["5 'A' STO 'A' PURGE A", ["'A'"]],
    run: (unwanted, { globals }) => unwanted.forEach((variable) => globals.remove(variable)),
  }),
  withOperand('+', ["5 'A' STO 2 'A' STO+ A", ['7']]),
  withOperand('-', ["5 'A' STO 'A' 2 STO- A", ['3']]),
  withOperand('*', ["5 'A' STO 2 'A' STO* A", ['10']]),
  withOperand('/', ["5 'A' STO 'A' 2 STO/ A", ['2.5']]),
  byOne('INCR', '+', ["5 'A' STO 'A' INCR", ['6']]),
  byOne('DECR', '-', ["5 'A' STO 'A' DECR", ['4']]),
  inPlace('NEG', ["5 'A' STO 'A' SNEG A", ['-5']]),
  inPlace('INV', ["5 'A' STO 'A' SINV A", ['0.2']]),
  defineCommand({
    name: 'VARS',
    takes: [],
    example: ["1 'A' STO 2 'B' STO VARS", ['{ B A }']],
    run: ({ globals }) => listValue(globals.variables.map((variable) => nameValue(variable.name))),
  }),
];
