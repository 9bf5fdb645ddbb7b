import { expect, test } from 'vitest';
import { COMMANDS } from '../../../src/engine/commands/table';
import type { Input } from '../../../src/engine/outcome';
import { LOCALES, type Locale } from '../../../src/engine/settings';
import { sessionHtml } from '../../../src/services/sessionHtml';
import { helpLineOf } from '../../../src/store/journal';
import { narrateLine } from '../../../src/store/sessions';
import { calculate } from '../../support/engine';

/** The last step, as the feed tells it after a trip through JSON. */
function told(inputs: Input[], locale: Locale = 'en', mode: 'ft' | 'rpl' = 'ft') {
  const { state, steps } = calculate(inputs, { mode });
  const line = JSON.parse(JSON.stringify(helpLineOf(steps.at(-1)!, state, 'session', 0)));
  return narrateLine(line, { ...state.settings, locale });
}

/** A command's own example, with the command itself pressed as a key. */
const pressedExample = ({ name, example: [line] }: (typeof COMMANDS)[number]): Input[] =>
  line.endsWith(` ${name}`) ? [line.slice(0, -name.length), { key: `cmd:${name}` }] : [line];

test.each<[Input[], string]>([
  [['5.5 m', '6.5 ft', '+'], 'Added 6.5 ft to 5.5 m: 7.4812 m, in meters because they came first.'],
  [['2 ft', '6 in', '-'], 'Subtracted 6 in from 2 ft: 1.5 ft, in feet because they came first.'],
  [['2 m', '3 m', '+'], 'Added 3 m to 2 m: 5 m.'],
  [['five and a half feet'], 'Read “five and a half feet” as 5.5 ft and put it on the stack.'],
  [['3 ft', { key: 'row:in' }], 'Converted 3 ft to inches: 36 in.'],
  [['3', { key: 'ft' }], 'Gave 3 the unit ft: 3 ft.'],
  [['1', '0', { key: '÷' }], 'Tried ÷ on 1 and 0. Division by zero.'],
  [[{ rpl: "« 1 100 START 2 + NEXT » 'GROW' STO 1" }, { key: 'var:GROW' }], 'Ran GROW on 1: 201.'],
  [[{ rpl: '1 5000 FOR i i NEXT 5000 →LIST' }, { key: 'DROP' }], 'Dropped a list of 5000 items from the stack.'],
  [[{ rpl: '1 20 FOR i i NEXT' }], 'Ran “1 20 FOR i i NEXT”: values ending with 13, 14, 15, 16, 17, 18, 19 and 20.'],
])('%j is told as: %s', (inputs, sentence) => {
  expect(told(inputs).sentence).toBe(sentence);
});

test('a line follows the language in which it is shown', () => {
  expect(told(['5.5 m', '6.5 ft', '+'], 'es').sentence).toBe(
    'Sumaste 6.5 ft a 5.5 m: 7.4812 m, en metros porque esa unidad entró primero.',
  );
});

test.each<[Input[], RegExp]>([
  [['3 m', '4 m', { key: '×' }], /length times a length is an area/],
  [['10 kg', { key: 'const:g' }, { key: '×' }], /is a force/],
  [['12 sq m', { key: '√' }], /side of a square/],
  [[{ key: 'angle' }, '1', 'SIN'], /which was radians/],
  [['2', '+'], /^Nothing was changed\. The values go in first/],
  [[{ rpl: '"Measure twice" MSGBOX' }], /^Message: Measure twice$/],
])('%j teaches %s', (inputs, lesson) => {
  expect(told(inputs).notes).toEqual([expect.stringMatching(lesson)]);
});

test('a BUILD command names its inputs and results, and says what it leaves out', () => {
  expect(told(['9 in', '12 ft', 'RAFTER'])).toMatchObject({
    sentence: 'Worked out RAFTER from slope 9 in and run 12 ft:',
    results: [
      { label: 'Plumb cut', text: '36.8699°' },
      { label: 'Level cut', text: '53.1301°' },
      { label: 'Rafter', text: '15′ 0″' },
    ],
    notes: [expect.stringContaining('ridge')],
  });
});

test('so does one inside a line of RPL', () => {
  const { results, notes } = told(['9 in', '12 ft', 'RAFTER']);
  expect(told([{ rpl: '9_in 12_ft RAFTER' }])).toMatchObject({ sentence: 'Ran “9_in 12_ft RAFTER”:', results, notes });
});

test('marks read as on the tape, and say when they are rounded', () => {
  expect(told(['10 in', '3', 'SPLIT']).results.slice(0, 3)).toEqual([
    { label: 'Marks · 1', text: '≈ 3 21/64″' },
    { label: 'Marks · 2', text: '≈ 6 43/64″' },
    { label: 'Marks · 3', text: '10″' },
  ]);
  expect(told(['1000 ft', '1000', 'SPLIT']).results[999].text).toBe('1000′ 0″');
});

test('a length in feet and inches cannot break across lines', () => {
  expect(told([`3' 6 13/32"`]).sentence).toBe('Put 3′\u00a06\u00a013/32″ on the stack.');
});

test.each(LOCALES)('every command is told in whole words (%s)', (locale) => {
  for (const command of COMMANDS) {
    const narration = told(pressedExample(command), locale, 'rpl');
    expect(JSON.stringify(narration), command.name).not.toMatch(/undefined|\[object/);
  }
});

test('what a person typed stays text on the page of a PDF', () => {
  const markup = '</p><img src="x"> &lt;';
  const step = { sentence: markup, results: [{ label: markup, text: markup }], notes: [markup], failed: false };
  const html = sessionHtml({ locale: 'en', title: markup, subtitle: markup, steps: [step] });
  expect(html).not.toMatch(/<img|&lt;|"x"/);
  expect(html.split('&#60;img')).toHaveLength(8);
});
