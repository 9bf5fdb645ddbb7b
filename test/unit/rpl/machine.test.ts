import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayOf } from '../../../src/engine/display';
import { finish } from '../../../src/engine/job';
import { sorted } from '../../../src/engine/listJobs';
import { append } from '../../../src/engine/paged';
import { fromPayload, toPayload } from '../../../src/engine/payload';
import { listValue, stringValue } from '../../../src/engine/rpl/objects';
import { runLine, runName } from '../../../src/engine/rpl/run';
import { Stack } from '../../../src/engine/rpl/runtime/stack';
import { sourceOf } from '../../../src/engine/rpl/source';
import { extentAfter } from '../../../src/engine/rpl/values/extent';
import { itemAt, joinedLists, slicedList, withItem } from '../../../src/engine/rpl/values/lists';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { FRESH_STATE } from '../../../src/engine/state';
import { failureOf, host, run, stackOf } from './support';

const strings = (count: number, prefix = '') =>
  Array.from({ length: count }, (_, index) => stringValue(prefix + index));
const levelsAfter = (line: string) => run(line).memory.stack.flat();

test('a line shares every part of memory that it leaves alone', () => {
  const before = run("5 'A' STO 1 1000 FOR i i NEXT").memory;
  const { memory, took, gave } = run('A + 900 PICK', before);
  expect({ took, gave }).toEqual({ took: 1, gave: 2 });
  for (const part of ['variables', 'slots', 'flags', 'settings', 'plot'] as const)
    expect(memory[part]).toBe(before[part]);
  expect(before.stack.filter((page) => !memory.stack.includes(page))).toHaveLength(1);
});

test.each(['DO UNTIL 0 END', "'Σ(k=1,1E9,k)' EVAL", '{ 1 } « DO UNTIL 0 END » MAP'])('%s keeps pausing', (line) => {
  const job = runLine(line, FRESH_STATE, host);
  for (let slice = 0; slice < 50; slice++) expect(job.next().done).toBe(false);
});

test('an error inside a stored program names the command and marks the call', () => {
  const { memory } = run("« 0 / » 'HALVE' STO");
  expect(failureOf('1 2 HALVE', memory)).toEqual({ message: '/: Division by zero', marked: 'HALVE' });
  expect(failureOf('"1 2 3 4 5 6 7 }" STR→').marked).toBe('STR→');
});

test('a stored program runs by name, and reports its messages', () => {
  const { memory } = run(`« "a" MSGBOX IFERR "\\"b\\" MSGBOX 0 INV" STR→ THEN END » 'P' STO`);
  expect(finish(runName('P', memory, host)).messages).toEqual(['a']);
});

test.each(['DUP', 'SWAP', '3 ROLL', '2 PICK', '3 DUPN'])('a label stays through %s', (move) => {
  expect(levelsAfter(`7_in 12_ft RAFTER ${move}`).at(-1)?.label).toBeDefined();
});

test.each(['ABS', 'DUP MAX', 'EVAL', '→ x « x »', "'A' STO A", '1 MSTO 1 MRCL', '1 →LIST', '{ } +'])(
  'a label does not survive %s',
  (work) => {
    const { label } = levelsAfter('7_in 12_ft RAFTER').at(-1)!;
    expect(toPayload(levelsAfter(`7_in 12_ft RAFTER ${work}`).at(-1)!)).not.toContain(label);
  },
);

test('storage keeps guard digits, the tape form and labels', () => {
  const before = levelsAfter('7_in 12_ft RAFTER 5.25_ft TAPE 1 →LIST 1 3 /');
  const after = before.map((value) => fromPayload(toPayload(value)));
  expect(after).toEqual(before);
  expect(displayOf(after[3], DEFAULT_SETTINGS)).toBe('{ 5′ 3″ }');
  expect(stackOf('3 *', { ...FRESH_STATE, stack: [after.slice(-1)] })).toBe('1');
});

test.each([
  '',
  '[]',
  '[["real","x"]]',
  '[["real","NaN"]]',
  '[["list","2"]]',
  '[["unit","1 zork"]]',
  '[["source","«"]]',
])('the damaged payload %s is refused', (payload) => expect(() => fromPayload(payload)).toThrow());

test('a list shows its numbers in the display format', () => {
  const shown = levelsAfter('{ 1 3 } INV { 1_m 2_ft^2 } { a "b" { } }').map((list) =>
    displayOf(list, DEFAULT_SETTINGS),
  );
  expect(shown).toEqual(['{ 1 0.333333 }', '{ 1 m, 2 ft² }', '{ a "b" { } }']);
});

test('the stack agrees with a plain array through any marks and rewinds', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom('push', 'take', 'set', 'mark', 'keep', 'rewind'), fc.nat(120)), {
    size: 'medium',
  });
  const property = fc.property(moves, (steps) => {
    let model = strings(250);
    const stack = new Stack(append([], model));
    const marks: (typeof model)[] = [];
    steps.forEach(([move, size], turn) => {
      const count = Math.min(size, model.length);
      const fresh = strings(size, `${turn}:`);
      if (move === 'push') {
        stack.pushAll(fresh);
        model.push(...fresh);
      }
      if (move === 'take') expect(stack.take(count)).toEqual(model.splice(model.length - count));
      if (move === 'set' && count) stack.set(count, (model[model.length - count] = fresh[0]));
      if (move === 'mark') {
        stack.mark();
        marks.push([...model]);
      }
      if (move === 'keep' && marks.pop()) stack.keep();
      if (move === 'rewind' && marks.length) {
        stack.rewind();
        model = marks.pop()!;
      }
    });
    expect(stack.finish().stack.flat()).toEqual(model);
  });
  fc.assert(property, { seed: 48, numRuns: 60 });
});

test('lists that share their items never change one another', () => {
  const changes = fc.array(fc.tuple(fc.nat(3), fc.nat(2), fc.nat(30)), { size: 'medium' });
  const property = fc.property(changes, (steps) => {
    const first = strings(50);
    const versions = [{ list: listValue(first), model: first }];
    steps.forEach(([change, age, at], turn) => {
      const { list, model } = versions[Math.max(0, turn - age)];
      const item = stringValue(`new ${turn}`);
      if (change === 0 || model.length <= at)
        versions.push({ list: joinedLists(list, listValue([item])), model: [...model, item] });
      else if (change === 1) versions.push({ list: joinedLists(listValue([item]), list), model: [item, ...model] });
      else if (change === 2) versions.push({ list: withItem(list, at, item), model: model.toSpliced(at, 1, item) });
      else
        versions.push({
          list: slicedList(list, at % 2, model.length - (at % 3)),
          model: model.slice(at % 2, model.length - (at % 3)),
        });
    });
    for (const { list, model } of versions) {
      expect(model.every((item, index) => itemAt(list, index) === item)).toBe(true);
      expect(sourceOf(list)).toBe(sourceOf(listValue(model)));
      expect(extentAfter(list, [])?.length).toBe(sourceOf(list).length);
    }
  });
  fc.assert(property, { seed: 48, numRuns: 60 });
});

test('a long sort is stable', () => {
  const pairs = fc.sample(fc.nat(50), { seed: 48, numRuns: 1500 }).map((key, index) => [key, index]);
  const byKey = (a: number[], b: number[]) => a[0] - b[0];
  expect(finish(sorted(pairs, byKey))).toEqual([...pairs].sort(byKey));
});
