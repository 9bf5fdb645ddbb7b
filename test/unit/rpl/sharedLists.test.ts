import { expect, test } from 'vitest';
import { COMMANDS } from '../../../src/engine/commands/table';
import { sourceOf } from '../../../src/engine/rpl/source';
import { calculate, rpl } from '../../support/engine';

const WRITTEN = '{ 2 3 5 }';
/** Each gives that list, sharing its items with another. */
const DERIVED = ['{ 1 2 3 5 } TAIL', '2 { 3 5 } +', '{ 2 3 } 5 +', '{ 1 2 3 5 8 } 2 4 SUB', '{ 1 2 9 5 } TAIL 2 3 PUT'];

const USES = [
  ...COMMANDS.flatMap(({ name }) => [`L ${name}`, `L 2 ${name}`, `2 L ${name}`, `L L ${name}`]),
  ...["'L*2' EVAL", "'L+x' EVAL", "'L(2)' EVAL", "'MEAN(L)' EVAL", "'√(L)' →NUM", "L 2 → a b 'a*b'"],
];

function outcomeOf(list, use) {
  const { state, error } = calculate([`${list} 'L' STO`, use], { mode: 'rpl' });
  return `${use}: ${error?.kind ?? state.stack.flat().map((value) => sourceOf(value))}`;
}

test('an algebraic takes the tail of a list', () => {
  expect(rpl("{ 1 2 3 } TAIL 10 → a b 'a*b'")).toEqual(['{ 20 30 }']);
});

test.each(DERIVED)('every command treats %s as the list that it spells', (list) => {
  expect(USES.map((use) => outcomeOf(list, use))).toEqual(USES.map((use) => outcomeOf(WRITTEN, use)));
});
