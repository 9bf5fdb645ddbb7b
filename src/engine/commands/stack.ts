import type { Value } from '../value';
import { defineCommand, type Command } from './declare';
import { wholeBetween } from './readers';

/** These commands only move and copy, so a level keeps its label. They push it themselves for the same reason. */
const level = (value: Value): Value => value;

const count = wholeBetween(0);
const position = wholeBetween(1);

/** A command that is all said by its stack effect: `ab` to `ba`. */
function shuffle(name: string, before: string, after: string, example: Command['example']): Command {
  const sources = [...after].map((letter) => before.indexOf(letter));
  return {
    shape: 'plain',
    name,
    takes: [...before].map(() => level),
    example,
    sources,
    apply(values, { stack }) {
      for (let index = 0; index < sources.length; index++) stack.push(values[sources[index]]);
    },
  };
}

export const STACK_COMMANDS: readonly Command[] = [
  shuffle('DUP', 'a', 'aa', ['5 DUP', ['5', '5']]),
  shuffle('DROP', 'a', '', ['1 2 DROP', ['1']]),
  shuffle('SWAP', 'ab', 'ba', ['1 2 SWAP', ['2', '1']]),
  shuffle('OVER', 'ab', 'aba', ['1 2 OVER', ['1', '2', '1']]),
  shuffle('ROT', 'abc', 'bca', ['1 2 3 ROT', ['2', '3', '1']]),
  shuffle('UNROT', 'abc', 'cab', ['1 2 3 UNROT', ['3', '1', '2']]),
  defineCommand({
    name: 'PICK',
    takes: [position],
    example: ['10 20 30 3 PICK', ['10', '20', '30', '10']],
    run: (n, { stack }) => stack.push(stack.peek(n)),
  }),
  defineCommand({
    name: 'UNPICK',
    takes: [level, position],
    example: ['10 20 30 99 3 UNPICK', ['99', '20', '30']],
    run: (value, n, { stack }) => stack.set(n, value),
  }),
  defineCommand({
    name: 'ROLL',
    takes: [count],
    example: ['10 20 30 40 4 ROLL', ['20', '30', '40', '10']],
    run: (n, { stack }) => stack.move(n, Math.min(n, 1)),
  }),
  defineCommand({
    name: 'ROLLD',
    takes: [count],
    example: ['10 20 30 40 4 ROLLD', ['40', '10', '20', '30']],
    run: (n, { stack }) => stack.move(Math.min(n, 1), n),
  }),
  defineCommand({ name: 'DEPTH', takes: [], example: ['7 8 DEPTH', ['7', '8', '2']], run: ({ stack }) => stack.depth }),
  defineCommand({
    name: 'CLEAR',
    takes: [],
    example: ['1 2 CLEAR 3', ['3']],
    run: ({ stack }) => void stack.take(stack.depth),
  }),
  shuffle('DUP2', 'ab', 'abab', ['1 2 DUP2', ['1', '2', '1', '2']]),
  shuffle('DROP2', 'ab', '', ['1 2 3 DROP2', ['1']]),
  defineCommand({
    name: 'DUPN',
    takes: [count],
    example: ['7 8 9 2 DUPN', ['7', '8', '9', '8', '9']],
    run(n, { stack }) {
      for (let copied = 0; copied < n; copied++) stack.push(stack.peek(n));
    },
  }),
  defineCommand({
    name: 'DROPN',
    takes: [count],
    example: ['7 8 9 2 DROPN', ['7']],
    run: (n, { stack }) => void stack.take(n),
  }),
  shuffle('NIP', 'ab', 'b', ['1 2 NIP', ['2']]),
  shuffle('DUPDUP', 'a', 'aaa', ['5 DUPDUP', ['5', '5', '5']]),
  shuffle('PICK3', 'abc', 'abca', ['1 2 3 PICK3', ['1', '2', '3', '1']]),
  defineCommand({
    name: 'NDUPN',
    takes: [level, count],
    example: ['0 3 NDUPN', ['0', '0', '0', '3']],
    run(value, n, { stack }) {
      for (let copied = 0; copied < n; copied++) stack.push(value);
      return n;
    },
  }),
];
