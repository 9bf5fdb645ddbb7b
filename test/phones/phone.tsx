import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { ScrollView } from 'react-native';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// React Native's mock has no native view, and Reanimated warns when it can't follow one.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

const [[Root]] = registerRootComponent.mock.calls;

/** Lets storage answer and a run or a plot finish. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

export async function launch() {
  render(<Root />);
  await settle();
}

export async function fire(element, event, ...details) {
  fireEvent(element, event, ...details);
  await settle();
}

export const button = (name) => screen.getAllByRole('button', { name }).at(-1);

export async function tap(...names) {
  for (const name of names) await fire(button(name), 'press');
}

const perform = (element, actionName) => fire(element, 'accessibilityAction', { nativeEvent: { actionName } });

/** Keys are worked as by a screen reader, since Jest has no touches. */
const activate = (element) =>
  element.props.onAccessibilityTap ? fire(element, 'accessibilityTap') : perform(element, 'activate');

export const hold = (element) => perform(element, 'hold');

export async function pressKeys(labels) {
  for (const label of labels.split(' ')) await activate(screen.getAllByTestId(`key-${label}`).at(-1));
}

export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) await fire(screen.getByLabelText(label), 'changeText', text);
}

/** As from a hardware keyboard. */
export async function typeLine(text) {
  const field = screen.getByLabelText(/^(Entry|Command) line$/);
  await fire(field, 'changeText', text);
  await fire(field, 'submitEditing');
}
