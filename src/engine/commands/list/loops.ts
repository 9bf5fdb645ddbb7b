import { fail } from '../../errors';
import { plus } from '../../numbers/real';
import { namedInputs } from '../../rpl/program';
import { isPastEnd } from '../../rpl/runtime/counting';
import { ListBuilder } from '../../rpl/values/extent';
import { realValue, type ProgramValue, type Value } from '../../value';
import { defineCommand, defineTask, type Command, type Machine, type Outputs, type Task } from '../declare';
import { anything, list, name, real, wholeBetween } from '../readers';
import { objectOrContents } from '../shared/contents';
import { truthOf, workedOut } from '../shared/workedOut';

function programIn(value: Value, machine: Machine): ProgramValue {
  const program = objectOrContents(value, machine);
  return program.kind === 'program' ? program : fail('badArgumentType', { code: 'needsKind', kind: 'program' });
}

/** How many values the program takes at a time: the number on level 1, or else what the program itself shows. */
function takeCount(program: ProgramValue, { stack }: Machine): number {
  if (stack.peek(1).kind !== 'list') return wholeBetween(1)(stack.take(1)[0]);
  const { code } = program.body;
  const count =
    code.length === 1 && code[0].op === 'command' ? code[0].command.takes.length : namedInputs(program).length;
  return count || fail('badArgumentType', { code: 'needsListCount' });
}

function* mapped(items: readonly Value[], program: ProgramValue, machine: Machine): Task<Value> {
  const results = new ListBuilder();
  for (const item of items) {
    if (item.kind === 'list') results.add([yield* mapped(item.items, program, machine)]);
    else results.add(yield* machine.resultsOf(program, { args: [item] }));
  }
  return results.finish();
}

function* gathered(runs: number, run: (index: number) => Task<Value[]>): Task<Outputs> {
  const results = new ListBuilder();
  for (let index = 0; index < runs; index++) results.add(yield* run(index));
  const all = results.finish();
  return all.items.length > 0 ? all : [];
}

const sublistOf = ({ sublist }: Machine): NonNullable<Machine['sublist']> =>
  sublist ?? fail('undefinedName', { code: 'outsideDosubs' });

/** The commands that run a program over a list. */
export const LOOP_COMMANDS: readonly Command[] = [
  defineTask({
    name: 'MAP',
    takes: [list, anything],
    example: ['{ 1 2 3 } « SQ 1 + » MAP', ['{ 2 5 10 }']],
    run: (items, action, machine) => mapped(items, programIn(action, machine), machine),
  }),
  defineTask({
    name: 'FILTER',
    takes: [list, anything],
    example: ['{ 4 9 2 7 } « 5 > » FILTER', ['{ 9 7 }']],
    *run(items, action, machine) {
      const program = programIn(action, machine);
      const kept = new ListBuilder();
      for (const item of items) {
        if (yield* truthOf(yield* machine.evaluate(program, { args: [item] }), machine)) kept.add([item]);
      }
      return kept.finish();
    },
  }),
  defineTask({
    name: 'DOLIST',
    takes: [anything],
    example: ['{ 1 2 } { 10 20 } 2 « + » DOLIST', ['{ 11 22 }']],
    *run(action, machine) {
      const program = programIn(action, machine);
      const lists = machine.stack.take(takeCount(program, machine)).map(list);
      const { length } = lists[0];
      if (lists.some((items) => items.length !== length)) fail('invalidDimension', { code: 'needsEqualLists' });
      return yield* gathered(length, (index) =>
        machine.resultsOf(program, { args: lists.map((items) => items[index]) }),
      );
    },
  }),
  defineTask({
    name: 'DOSUBS',
    takes: [anything],
    example: ['{ 2 4 8 } 2 « + 2 / » DOSUBS', ['{ 3 6 }']],
    *run(action, machine) {
      const program = programIn(action, machine);
      const width = takeCount(program, machine);
      const items = list(machine.stack.take(1)[0]);
      const count = items.length - width + 1;
      if (count < 1) fail('invalidDimension');
      const outer = machine.sublist;
      try {
        return yield* gathered(count, (index) => {
          machine.sublist = { number: index + 1, count };
          return machine.resultsOf(program, { args: items.slice(index, index + width) });
        });
      } finally {
        machine.sublist = outer;
      }
    },
  }),
  defineCommand({
    name: 'NSUB',
    takes: [],
    example: ['{ 5 5 5 } 1 « NSUB * » DOSUBS', ['{ 5 10 15 }']],
    run: (machine) => sublistOf(machine).number,
    inAlgebraic: {},
  }),
  defineCommand({
    name: 'ENDSUB',
    takes: [],
    example: ['{ 3 6 9 } 1 « ENDSUB / » DOSUBS', ['{ 1 2 3 }']],
    run: (machine) => sublistOf(machine).count,
    inAlgebraic: {},
  }),
  defineTask({
    name: 'STREAM',
    takes: [list, anything],
    example: ['{ 3 9 4 } « MAX » STREAM', ['9']],
    *run(items, action, machine) {
      const program = programIn(action, machine);
      if (items.length === 0) fail('invalidDimension', { code: 'needsContents' });
      machine.stack.push(items[0]);
      for (const item of items.slice(1)) {
        machine.stack.push(item);
        yield* machine.run(program);
      }
    },
  }),
  defineTask({
    name: 'SEQ',
    takes: [anything, name, anything, anything, anything],
    example: ["'k^2' 'k' 1 4 1 SEQ", ['{ 1 4 9 16 }']],
    *run(term, counter, from, to, by, machine) {
      let count = real(yield* workedOut(from, machine));
      const end = real(yield* workedOut(to, machine));
      const step = real(yield* workedOut(by, machine));
      if (step.isZero()) fail('badArgumentValue');
      const terms = new ListBuilder();
      do {
        terms.add(yield* machine.resultsOf(term, { globals: [[counter, realValue(count)]] }));
        count = plus(count, step);
      } while (!isPastEnd(count, end, step));
      return terms.finish();
    },
  }),
];
