import { expect, test } from 'vitest';
import { runLine } from '../../../src/engine/rpl/run';
import { FRESH_STATE } from '../../../src/engine/state';
import { failureOf, host, run, stackOf } from './support';

const nested = (open: string, inside: string, close: string, depth: number) =>
  open.repeat(depth) + inside + close.repeat(depth);

test.each([
  ['a doubled string', '"a" DO DUP + UNTIL 0 END', '500,000 characters'],
  ['a doubled list', '{ 1 } DO DUP + UNTIL 0 END', '500,000 characters'],
  ['a list of itself twice', '{ 1 } DO DUP 2 →LIST UNTIL 0 END', '500,000 characters'],
  ['a doubled algebraic', "'x' DO DUP * UNTIL 0 END", '500,000 characters'],
  ['a doubled variable', `"a" 'S' STO DO 'S' S STO+ UNTIL 0 END`, '500,000 characters'],
  ['a string put into itself', '"aa" DO "a" OVER SREPL DROP UNTIL 0 END', '500,000 characters'],
  ['an endless sequence', "'k' 'k' 1E8 1E9 1 SEQ", '500,000 characters'],
  ['a string whose escapes make it too long', '13 CHR 1 17 START DUP + NEXT', '500,000 characters'],
  ['a long line', ' '.repeat(500_001), '500,000 characters'],
  ['a list wrapped again and again', '{ } DO 1 →LIST UNTIL 0 END', '200 brackets'],
  ['a function applied again and again', "'x' DO SIN UNTIL 0 END", '200 brackets'],
  ['brackets of mixed kinds', nested('{«', "'(1)'", '»}', 100), '200 brackets'],
  ['an integral of itself', "'∫(0,1,A*x,x)' 'A' STO A EVAL", '200 brackets'],
  ['a root of itself', "« « R » 'x' 1 ROOT » 'R' STO R", '200 brackets'],
  ['endless pushing', 'DO 1 UNTIL 0 END', '100,000 stack levels'],
  ['one level too many', '0 100000 NDUPN', '100,000 stack levels'],
  ['endless recursion, trapped', "« IFERR R THEN R END » 'R' STO R", '100,000 program calls'],
  ['recursion through text, with a local each time', `"1 → a « S STR→ »" 'S' STO S STR→`, '100,000 program calls'],
  ['a name that holds itself', "'A' 'A' STO A", '100,000 program calls'],
  ['an algebraic that holds itself', "'x+1' 'x' STO x EVAL", '100,000 program calls'],
])('refuses %s', { timeout: 30_000 }, (_, line, limit) => expect(failureOf(line).message).toContain(limit));

test.each([
  ['100,000 calls', "« IF DUP THEN 1 - R 1 + END » 'R' STO 99999 R", '99999'],
  ['200 lists', `${nested('{', '1', '}', 200)} 2 *`, nested('{ ', '2', ' }', 200)],
  ['200 parentheses', `'${nested('ABS(', '-1', ')', 200)}' EVAL`, '1'],
  ['a long chain with no brackets', `'8${'/1'.repeat(20_000)}' DUP →STR SIZE SWAP EVAL`, '40003 8'],
  ['a long exact sum beside a name', `'${'1/3+'.repeat(5_000)}x' DUP EVAL SAME`, '1'],
  ['the longest line', `"${'a'.repeat(499_993)}" SIZE`, '499993'],
])('takes %s', { timeout: 30_000 }, (_, line, stack) => expect(stackOf(line)).toBe(stack));

test('the limit on levels is for each line, not for the stack', () => {
  const { memory } = run('0 99999 NDUPN');
  expect(run('0 99999 NDUPN', memory).memory.stack.flat()).toHaveLength(200_000);
});

test.each([
  ['list', `{ ${'1 '.repeat(10_000)}}`],
  ['program', `« ${'a '.repeat(10_000)}»`],
  ['algebraic', `'${'x²+'.repeat(3_000)}x'`],
])('reading a long %s pauses for the screen', (_, line) => {
  expect([...runLine(line, FRESH_STATE, host)].length).toBeGreaterThan(30);
});
