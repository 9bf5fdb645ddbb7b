import { fail } from '../../errors';
import type { Job } from '../../job';
import { sorted } from '../../listJobs';
import { listValue, unlabelled } from '../../rpl/objects';
import { ListBuilder } from '../../rpl/values/extent';
import { join } from '../../rpl/values/join';
import { add } from '../../units/arithmetic';
import type { Value } from '../../value';
import { defineCommand, defineFunction, defineTask, type Command, type Machine } from '../declare';
import { list, quantity, wholeBetween } from '../readers';
import { compareObjects } from '../shared/comparison';
import { ACCESS_COMMANDS } from './access';
import { LOOP_COMMANDS } from './loops';

const ITEMS_PER_SLICE = 100;

function* folded(items: readonly Value[], operator: string, ifEmpty: number, machine: Machine): Job<Value | number> {
  if (items.length === 0) return ifEmpty;
  let result = items[0];
  for (let index = 1; index < items.length; index++) {
    result = yield* machine.apply(operator, [result, items[index]]);
    if (index % ITEMS_PER_SLICE === 0) yield;
  }
  return result;
}

export const LIST_COMMANDS: readonly Command[] = [
  // As a task, it gets its levels back if the list turns out too large.
  defineTask({
    name: '→LIST',
    takes: [wholeBetween(0)],
    example: ['5 6 7 3 →LIST', ['{ 5 6 7 }']],
    *run(count, { stack }) {
      const items = new ListBuilder();
      items.add(stack.take(count).map(unlabelled));
      return items.finish();
    },
  }),
  defineCommand({
    name: 'LIST→',
    takes: [list],
    example: ['{ 5 6 } LIST→', ['5', '6', '2']],
    run: (items) => [...items, items.length],
  }),
  ...ACCESS_COMMANDS,
  defineCommand({
    name: 'REVLIST',
    takes: [list],
    example: ['{ 1 2 3 } REVLIST', ['{ 3 2 1 }']],
    run: (items) => listValue(items.toReversed()),
  }),
  defineTask({
    name: 'SORT',
    takes: [list],
    example: ['{ 1_m 3_ft 37_in } SORT', ['{ 3_ft 37_in 1_m }']],
    *run(items) {
      return listValue(yield* sorted(items, compareObjects));
    },
  }),
  defineFunction({
    name: 'ADD',
    takes: [quantity, quantity],
    example: ['{ 1 2 } { 10 20 } ADD', ['{ 11 22 }']],
    run: add,
    onObjects: (values, settings) =>
      values.some((value) => value.kind === 'list') ? undefined : join(values, settings),
  }),
  defineTask({
    name: 'ΣLIST',
    takes: [list],
    example: ['{ 2 3 4 } ΣLIST', ['9']],
    run: (items, machine) => folded(items, '+', 0, machine),
    inAlgebraic: {},
  }),
  defineTask({
    name: 'ΠLIST',
    takes: [list],
    example: ['{ 2 3 4 } ΠLIST', ['24']],
    run: (items, machine) => folded(items, '*', 1, machine),
    inAlgebraic: {},
  }),
  defineTask({
    name: 'ΔLIST',
    takes: [list],
    example: ['{ 1 4 9 } ΔLIST', ['{ 3 5 }']],
    *run(items, machine) {
      if (items.length < 2) fail('invalidDimension');
      return yield* machine.apply('-', [listValue(items.slice(1)), listValue(items.slice(0, -1))]);
    },
  }),
  ...LOOP_COMMANDS,
];
