import { expect, test } from 'vitest';
import { helpFor } from '../../../src/content/help';
import { STRUCTURE_TEXT } from '../../../src/engine/commands/prg';
import { COMMANDS, findCommand, MENUS } from '../../../src/engine/commands/table';
import { algebraicForm } from '../../../src/engine/rpl/operators';
import { stackOf } from './support';

test('nineteen menus hold 267 commands, each once', () => {
  expect(MENUS.map(({ id, commands }) => `${id} ${commands.length}`).join(', ')).toBe(
    'STACK 20, MATH 17, TRIG 18, LOG 14, ROUND 8, INT 12, PROB 11, STAT 15, LIST 26, TEXT 7, TEST 18, PRG 21, ' +
      'STORE 12, MEM 5, UNIT 8, MODE 6, ALG 17, PLOT 8, BUILD 24',
  );
  expect(new Set(COMMANDS.map(({ name }) => name)).size).toBe(267);
});

test.each(COMMANDS)('$name has help in both languages and an example that runs', ({ name, example: [line, stack] }) => {
  const sentence = expect.stringMatching(/\S{3}/);
  expect(helpFor(name)).toMatchObject({ stack: expect.stringContaining('→'), en: sentence, es: sentence });
  expect(helpFor(name)?.es).not.toBe(helpFor(name)?.en);
  expect(line).toContain(name);
  expect(stackOf(line)).toBe(stack.join(' '));
});

test.each(
  Object.entries({ SQRT: '√', pi: 'π', FACT: '!', EXPAN: 'EXPAND', COLCT: 'SIMPLIFY', '∂': 'DERIV', '×': '*' }).concat(
    Object.entries({
      '÷': '/',
      '−': '-',
      '->LIST': '→LIST',
      'R->D': 'R→D',
      '!=': '≠',
      'STO−': 'STO-',
      '\\GSLIST': 'ΣLIST',
    }),
  ),
)('%s spells %s', (spelling, name) => expect(findCommand(spelling)?.name).toBe(name));

test.each(
  Object.entries({ MOD: 'infix', NOT: 'prefix', '!': 'postfix', SIN: 'call', Σ: 'call', π: 'bare', DUP: null }),
)('inside an algebraic, %s is %s', (name, form) => expect(algebraicForm(findCommand(name)!)).toBe(form));

test.each(['IF', 'CASE', 'START', 'DO', 'WHILE', 'IFERR'])('the %s key types a whole structure', (word) => {
  const text = STRUCTURE_TEXT.get(word)!;
  expect(stackOf(`« ${text} »`)).toBe(`« ${text.replaceAll('  ', ' ')} »`);
});
