import { isName } from '../rpl/objects';
import { isConstant } from '../rpl/operators';
import { compareStrings } from '../rpl/values/strings';
import { compare } from '../units/arithmetic';
import { isQuantity, type Value } from '../value';
import { defineCommand, defineFunction, type Command, type Machine } from './declare';
import { anything, quantity, truth, wholeBetween } from './readers';
import { areEqual, areSame } from './shared/comparison';

type Example = Command['example'];

const FLAG_COUNT = 128;
const TYPE_NUMBERS: Record<Value['kind'] | 'name', number> = {
  real: 0,
  string: 2,
  list: 5,
  name: 6,
  program: 8,
  algebraic: 9,
  unit: 13,
};

const flag = wholeBetween(1, FLAG_COUNT);

const fitsAlgebraic = (value: Value): boolean => isQuantity(value) || value.kind === 'algebraic';

const equality = (name: string, ifEqual: boolean, example: Example): Command =>
  defineFunction({
    name,
    takes: [quantity, quantity],
    example,
    run: (x, y) => (compare(x, y) === 0) === ifEqual,
    double: (x, y) => (Number.isNaN(x - y) ? NaN : Number((x === y) === ifEqual)),
    onObjects: ([left, right]) =>
      fitsAlgebraic(left) && fitsAlgebraic(right) ? undefined : areEqual(left, right) === ifEqual,
  });

const comparison = (name: string, holds: (order: number) => boolean, example: Example): Command =>
  defineFunction({
    name,
    takes: [quantity, quantity],
    example,
    run: (x, y) => holds(compare(x, y)),
    double: (x, y) => (Number.isNaN(x - y) ? NaN : Number(holds(x - y))),
    onObjects: ([left, right]) =>
      left.kind === 'string' && right.kind === 'string' ? holds(compareStrings(left.text, right.text)) : undefined,
  });

const logic = (name: string, holds: (first: boolean, second: boolean) => boolean, example: Example): Command =>
  defineFunction({
    name,
    takes: [truth, truth],
    example,
    run: holds,
    double: (x, y) => (Number.isNaN(x + y) ? NaN : Number(holds(x !== 0, y !== 0))),
  });

const isSet = (number: number, { registers }: Machine): boolean => registers.flags.includes(number);

/** Tells whether the flag was set before. */
function setFlag(number: number, on: boolean, machine: Machine): boolean {
  const { flags } = machine.registers;
  const wasOn = isSet(number, machine);
  if (on !== wasOn) machine.change({ flags: on ? [...flags, number] : flags.filter((other) => other !== number) });
  return wasOn;
}

export const TEST_COMMANDS: readonly Command[] = [
  equality('==', true, ['12_in 1_ft ==', ['1']]),
  equality('≠', false, ['2 3 ≠', ['1']]),
  comparison('<', (order) => order < 0, ['3_ft 1_m <', ['1']]),
  comparison('>', (order) => order > 0, ['2 3 >', ['0']]),
  comparison('≤', (order) => order <= 0, ['3 3 ≤', ['1']]),
  comparison('≥', (order) => order >= 0, ['2 3 ≥', ['0']]),
  defineCommand({ name: 'SAME', takes: [anything, anything], example: ['12_in 1_ft SAME', ['0']], run: areSame }),
  logic('AND', (first, second) => first && second, ['1 0 AND', ['0']]),
  logic('OR', (first, second) => first || second, ['1 0 OR', ['1']]),
  logic('XOR', (first, second) => first !== second, ['1 1 XOR', ['0']]),
  defineFunction({
    name: 'NOT',
    takes: [truth],
    example: ['0 NOT', ['1']],
    run: (test) => !test,
    double: (x) => (Number.isNaN(x) ? NaN : Number(x === 0)),
  }),
  defineCommand({
    name: 'TYPE',
    takes: [anything],
    example: ['3_ft TYPE', ['13']],
    run: (value) => TYPE_NUMBERS[isName(value) && !isConstant(value.expr.name) ? 'name' : value.kind],
  }),
  defineCommand({
    name: 'SF',
    takes: [flag],
    example: ['1 SF 1 FS?', ['1']],
    run: (number, machine) => void setFlag(number, true, machine),
  }),
  defineCommand({
    name: 'CF',
    takes: [flag],
    example: ['1 SF 1 CF 1 FS?', ['0']],
    run: (number, machine) => void setFlag(number, false, machine),
  }),
  defineCommand({ name: 'FS?', takes: [flag], example: ['2 SF 2 FS?', ['1']], run: isSet }),
  defineCommand({
    name: 'FC?',
    takes: [flag],
    example: ['2 SF 2 FC?', ['0']],
    run: (number, machine) => !isSet(number, machine),
  }),
  defineCommand({
    name: 'FS?C',
    takes: [flag],
    example: ['3 SF 3 FS?C 3 FS?', ['1', '0']],
    run: (number, machine) => setFlag(number, false, machine),
  }),
  defineCommand({
    name: 'FC?C',
    takes: [flag],
    example: ['3 SF 3 FC?C 3 FC?', ['0', '1']],
    run: (number, machine) => !setFlag(number, false, machine),
  }),
];
