import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [[Root]] = registerRootComponent.mock.calls;

/** As a screen reader presses it, since Jest has no touches. */
function pressKey(label) {
  fireEvent(screen.getByTestId(`key-${label}`), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

const tap = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('the root entry adds two lengths, and opens every screen', async () => {
  render(<Root />);
  await screen.findByTestId('key-ENTER', {}, { timeout: 60_000 });
  for (const label of '5 ft 3 1/4 ENTER 2 ft 7 3/8 +'.split(' ')) pressKey(label);
  expect(within(screen.getByTestId('stack-1')).getByText('7′ 10 5/8″')).toBeTruthy();

  const tools = ['Converter', 'Memory', 'History', 'Plot', 'Programs', 'Manual'].map((tool) => ['Tools', tool]);
  const paths = [...tools, ['Help feed'], ['Examples'], ['Settings']];
  for (const path of paths) {
    path.forEach(tap);
    expect(await screen.findByRole('heading', { name: path.at(-1) }, { timeout: 60_000 })).toBeTruthy();
    tap('Back');
  }
});
