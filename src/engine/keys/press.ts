import { attempt, fail } from '../errors';
import type { Job } from '../job';
import { LIMITS } from '../limits';
import { fromEnd } from '../paged';
import { parseLine } from '../rpl/parse';
import { findVariable } from '../rpl/variables';
import type { Mode } from '../settings';
import { EMPTY_ENTRY, type CalcState, type Entry } from '../state';
import type { Turn } from '../turn';
import { findConstant } from '../units/constants';
import { isQuantity, type Value } from '../value';
import { enterLine, runByName } from './enter';
import { isBlank, quantityIn } from './entry';
import { enterField, fillField, focusField, recallIntoField } from './form';
import { inputsOf } from './formInputs';
import { openForm } from './formOpening';
import { typeInFt, typeOperator } from './ftEntry';
import { keyFor, type Key, type KeyAction } from './keys';
import { openMenu, turnPage } from './menus';
import { typeInRpl } from './rplEntry';
import { applyUnit, convertTop } from './unitKey';

/** The entry line after a key that types, or `null` where the key acts instead. */
function entryAfter({ action, tone, label }: Key, { entry, form, settings }: CalcState): Entry | null {
  const needsNumber = action.type === 'unit' || (action.type === 'sign' && !form);
  if ((needsNumber && isBlank(entry)) || (action.type === 'backspace' && entry.text === '')) return null;
  if (settings.mode === 'rpl') return typeInRpl(entry, action);
  // A form hides the stack, so a field takes its sum in everyday order.
  if (form && tone === 'operator' && !isBlank(entry)) return typeOperator(entry, label);
  return typeInFt(entry, action);
}

const constantValue = (name: string): Value => findConstant(name)?.quantity ?? fail('undefinedName');

function* runOrAsk(name: string, turn: Turn): Job<void> {
  const { variables, stack, settings } = turn.state;
  const inputs = inputsOf(name, variables);
  const asks = inputs.length > 0 && (settings.mode === 'ft' || !fromEnd(stack, inputs.length));
  if (asks) turn.update({ form: openForm(name, inputs, turn.state) });
  else yield* runByName(name, turn);
}

function* actOnStack(action: KeyAction, turn: Turn): Job<void> {
  const { entry, stack, settings } = turn.state;
  const wasTyping = !isBlank(entry);
  if (wasTyping && settings.mode === 'ft' && action.type === 'command' && action.name === 'DROP') {
    return turn.update({ entry: EMPTY_ENTRY });
  }
  yield* enterLine(turn);
  switch (action.type) {
    case 'enter':
      if (!wasTyping && stack.length > 0) yield* runByName('DUP', turn);
      return;
    case 'backspace':
      // As on the HP 48. In FT one tap too many must not cost a length.
      if (settings.mode === 'rpl' && stack.length > 0) yield* runByName('DROP', turn);
      return;
    case 'sign':
      return yield* runByName('NEG', turn);
    case 'command':
    case 'variable':
      return yield* runOrAsk(action.name, turn);
    case 'constant':
      return turn.push({ type: 'constant', name: action.name }, constantValue(action.name));
    case 'unit':
      return yield* applyUnit(action.unit, turn);
    case 'row':
      return yield* convertTop(action.unit, turn);
  }
}

function* actOnForm(action: KeyAction, turn: Turn): Job<void> {
  if (action.type === 'enter') return yield* enterField(turn);
  if (action.type === 'field') return yield* focusField(turn, action.index);
  if (action.type === 'backspace') return fillField(turn, null);
  if (action.type === 'constant') return yield* recallIntoField(turn, constantValue(action.name));
  if (action.type === 'unit') fail('tooFewArguments', { code: 'numberBeforeUnit' });
  if (action.type === 'command' || action.type === 'variable') {
    const { variables, form } = turn.state;
    if (action.name === form?.name) return;
    const inputs = inputsOf(action.name, variables);
    if (inputs.length > 0) return turn.update({ form: openForm(action.name, inputs, turn.state) });
    const variable = findVariable(variables, action.name);
    if (variable) return yield* recallIntoField(turn, variable.value);
  }
  fail('raised', { code: 'formIsOpen' });
}

function holdsSeveralQuantities({ text }: Entry): boolean {
  if (text.length > LIMITS.requestLength) return false;
  const code = attempt(() => parseLine(text)).result?.code ?? [];
  return code.length > 1 && code.every((instruction) => instruction.op === 'push' && isQuantity(instruction.value));
}

/** RPL would read the words of `5 ft 3` as names, and FT would join `5_ft 3` into one length. */
function isMisreadInOtherMode({ entry, settings, form }: CalcState): boolean {
  if (settings.mode === 'rpl') return !form && holdsSeveralQuantities(entry);
  return attempt(() => quantityIn(entry, settings)).result !== undefined;
}

/** Text that the other mode would misread is entered first. Any other stays. */
function* switchMode(mode: Mode, turn: Turn): Job<void> {
  const { settings, form } = turn.state;
  if (mode === settings.mode) return;
  if (isMisreadInOtherMode(turn.state)) yield* form ? focusField(turn, form.focus) : enterLine(turn);
  turn.update({ settings: { ...settings, mode }, choosingMenu: false });
}

export function* press(id: string, turn: Turn): Job<void> {
  const key = keyFor(id);
  const { action } = key;
  const { state } = turn;
  switch (action.type) {
    case 'app':
      return;
    case 'menus':
      return turn.update({ choosingMenu: !state.choosingMenu });
    case 'menu':
      return turn.update(openMenu(state, action.id));
    case 'next':
    case 'previous':
      return turn.update(turnPage(state, action.type === 'next' ? 1 : -1));
    case 'angle':
      return turn.update({ settings: { ...state.settings, angle: state.settings.angle === 'deg' ? 'rad' : 'deg' } });
    case 'tape':
      return turn.update({ settings: { ...state.settings, fractionDenominator: action.denominator } });
    case 'cancel':
      return turn.update(state.choosingMenu ? { choosingMenu: false } : { entry: EMPTY_ENTRY, form: null });
    case 'mode':
      return yield* switchMode(action.mode, turn);
  }
  const entry = entryAfter(key, state);
  turn.update({ entry: entry ?? state.entry, choosingMenu: false });
  if (!entry) yield* state.form ? actOnForm(action, turn) : actOnStack(action, turn);
}
