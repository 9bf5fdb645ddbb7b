import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { button, fillIn, fire, hold, launch, pressKeys, tap, typeLine } from './phone';

jest.useFakeTimers();

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

const expectHeading = (name) => expect(screen.getAllByRole('heading', { name })).not.toHaveLength(0);
const expectOnTop = (text) => expect(within(screen.getByTestId('stack-1')).getByText(text)).toBeTruthy();
const chooseMode = (name) => fire(screen.getByRole('radio', { name }), 'press');

beforeEach(async () => {
  await launch();
  await chooseMode('FT');
  await pressKeys('5 ft 3 1/4 ENTER 2 ft 7 3/8 +');
});

afterEach(() => {
  const logged = complaints.flatMap((spy) => spy.mock.calls);
  complaints.forEach((spy) => spy.mockClear());
  expect(logged).toEqual([]);
});

test('the keypad adds two lengths', () => expectOnTop('7′ 10 5/8″'));

test('every screen of the header, Tools and Settings opens and leads back', async () => {
  const paths = [
    ...['Converter', 'Memory', 'History', 'Plot', 'Programs', 'Manual'].map((tool) => ['Tools', tool]),
    ['Help feed'],
    ['Examples'],
  ];
  for (const path of paths) {
    await tap(...path);
    expectHeading(path.at(-1));
    await tap('Back');
  }
  await tap('Settings');
  for (const page of ['Prime keys', 'RPL Workspace', 'Licenses']) {
    await tap(page);
    expectHeading(page);
    await tap('Back');
  }
  await tap('Back');
  expectOnTop('7′ 10 5/8″');
});

test('a level opens, and the Construction Keyboard edits it', async () => {
  await tap(/^Level 1:/);
  expectHeading('Level 1');
  await tap('Back');
  await hold(button(/^Level 1:/));
  expectHeading('Edit level 1');
  await pressKeys('+ 2 ft');
  await tap('Save');
  expectOnTop('9′ 10 5/8″');
});

test('a BUILD key explains itself and opens its form', async () => {
  await hold(screen.getAllByTestId('key-RAFTER')[0]);
  expect(screen.getByText('Takes → gives')).toBeTruthy();
  await tap('Close');
  await pressKeys('RAFTER');
  expect(screen.getByTestId('field-1')).toBeTruthy();
  await tap('Close the form');
});

test('RPL typesets a formula and opens a list', async () => {
  await chooseMode('RPL');
  await typeLine("'x^2=2' 'x' SOLVE");
  expect(within(screen.getByTestId('stack-1')).getAllByRole('img')).toHaveLength(2);
  await tap(/^Level 1:/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('a program is written, and offered for export', async () => {
  await tap('Tools', 'Programs', 'New program');
  await fillIn({ Name: 'TWICE', Source: '« 2 * »' });
  await tap('Save', 'Export TWICE');
  expect(screen.getByRole('checkbox', { name: 'TWICE', checked: true })).toBeTruthy();
});

test('an earlier session opens', async () => {
  await tap('Help feed', 'New session', 'Earlier sessions', /\d+ steps/);
  expectHeading('Earlier session');
});

test('an example steps through its keys', async () => {
  await tap('Examples');
  await fire(screen.getAllByTestId(/^example-/)[0], 'press');
  await tap('Next step');
  expectHeading(/^Step 2 of/);
});

test('a chapter opens and turns', async () => {
  await tap('Tools', 'Manual');
  await fire(screen.getAllByTestId(/^chapter-/)[0], 'press');
  await tap('Next');
  expectHeading(/^Chapter 2 of/);
});

// Android's SVG parser ends the app on any other.
test('a plot draws only numbers that fit a float, also just after its range shrinks', async () => {
  await tap('Tools', 'Plot');
  await fillIn({ Expression: 'EXP(x)', 'x to': '200' });
  await tap('Draw');
  const graph = screen.getByRole('img', { name: /^Graph of/ });
  await fire(graph, 'layout', { nativeEvent: { layout: { width: 340, height: 300 } } });
  await fillIn({ 'y from': '0', 'y to': '10' });
  fireEvent.press(button('Draw'));
  const numbers = graph.findAllByType(Path).flatMap(({ props }) => props.d.split(/[MLHV ]/).map(Number));
  expect(numbers.length).toBeGreaterThan(100);
  expect(numbers.find((number) => !Number.isFinite(Math.fround(number)))).toBeUndefined();
});
