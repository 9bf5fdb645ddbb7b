import { fail } from '../errors';
import { stringValue } from '../rpl/objects';
import type { Value } from '../value';
import { defineCommand, type Command, type Machine, type Task } from './declare';
import { anything, string, truth } from './readers';
import { truthOf } from './shared/workedOut';

/** What the key of each structure word types. One that opens a structure types the whole of it. */
export const STRUCTURE_TEXT: ReadonlyMap<string, string> = new Map([
  ['IF', 'IF  THEN  END'],
  ['CASE', 'CASE  THEN  END END'],
  ['FOR', 'FOR  NEXT'],
  ['START', 'START  NEXT'],
  ['DO', 'DO  UNTIL  END'],
  ['WHILE', 'WHILE  REPEAT  END'],
  ['→', '→  «  »'],
  ['IFERR', 'IFERR  THEN  END'],
  ...['THEN', 'ELSE', 'END', 'NEXT', 'STEP', 'UNTIL', 'REPEAT'].map((word) => [word, word] as const),
]);

/** The parser turns these words into jumps. Run alone, one is only out of place. */
const structureWord = (name: string, example: Command['example']): Command =>
  defineCommand({ name, takes: [], example, run: () => fail('invalidSyntax', { code: 'outOfPlace', word: name }) });

function* chooseOnceWorkedOut(test: Value, choices: readonly Value[], machine: Machine): Task<void> {
  // The arguments wait on the stack, where a handler finds them if the test fails.
  machine.stack.pushAll([test, ...choices]);
  const chosen = choices.at((yield* truthOf(test, machine)) ? 0 : 1);
  machine.stack.take(1 + choices.length);
  if (chosen) yield* machine.run(chosen);
}

function choose(test: Value, choices: readonly Value[], machine: Machine): void {
  if (test.kind === 'algebraic') return machine.startTask(chooseOnceWorkedOut(test, choices, machine));
  const chosen = choices.at(truth(test) ? 0 : 1);
  if (chosen) machine.start(chosen);
}

export const PRG_COMMANDS: readonly Command[] = [
  structureWord('IF', ['IF 3 2 > THEN "more" END', ['"more"']]),
  structureWord('THEN', ['-4 IF DUP 0 < THEN NEG END', ['4']]),
  structureWord('ELSE', ['IF 2 3 > THEN "more" ELSE "less" END', ['"less"']]),
  structureWord('END', ['IF 0 THEN 1 END 2', ['2']]),
  structureWord('CASE', ['5 CASE DUP 3 < THEN "S" END DUP 7 < THEN "M" END "L" END', ['5', '"M"']]),
  structureWord('FOR', ['1 3 FOR i i SQ NEXT', ['1', '4', '9']]),
  structureWord('START', ['1 1 10 START 2 * NEXT', ['1024']]),
  structureWord('NEXT', ['0 1 100 FOR i i + NEXT', ['5050']]),
  structureWord('STEP', ['0 48 FOR x x 16 STEP', ['0', '16', '32', '48']]),
  structureWord('DO', ['1 DO 3 * UNTIL DUP 100 > END', ['243']]),
  structureWord('UNTIL', ['40 DO 2 / UNTIL DUP 2 MOD END', ['5']]),
  structureWord('WHILE', ['100 WHILE DUP 12 ≥ REPEAT 12 - END', ['4']]),
  structureWord('REPEAT', ['1 WHILE DUP 50 < REPEAT 2 * END', ['64']]),
  defineCommand({
    name: 'IFT',
    takes: [anything, anything],
    example: ['9 1 « √ » IFT', ['3']],
    run: (test, ifTrue, machine) => choose(test, [ifTrue], machine),
  }),
  defineCommand({
    name: 'IFTE',
    takes: [anything, anything, anything],
    example: ['0 "yes" "no" IFTE', ['"no"']],
    run: (test, ifTrue, ifFalse, machine) => choose(test, [ifTrue, ifFalse], machine),
    inAlgebraic: {},
  }),
  structureWord('→', ["3 4 → a b '√(a^2+b^2)'", ['5']]),
  defineCommand({
    name: 'EVAL',
    takes: [anything],
    example: ["'2+3*4' EVAL", ['14']],
    run: (value, machine) => machine.start(value),
  }),
  structureWord('IFERR', ['IFERR 1 0 / THEN DROP2 "none" END', ['"none"']]),
  defineCommand({
    name: 'DOERR',
    takes: [string],
    example: ['IFERR "Too long" DOERR THEN DROP 0 END', ['0']],
    run: (text) => fail('raised', { code: 'ownMessage', text }),
  }),
  defineCommand({
    name: 'ERRM',
    takes: [],
    example: ['IFERR "Too long" DOERR THEN DROP ERRM END', ['"Too long"']],
    run: ({ registers }) => stringValue(registers.lastError),
  }),
  defineCommand({
    name: 'ERR0',
    takes: [],
    example: ['IFERR 0 INV THEN DROP END ERR0 ERRM', ['""']],
    run: (machine) => machine.change({ lastError: '' }),
  }),
];
