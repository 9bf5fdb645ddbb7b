import { fail } from '../errors';
import type { Job } from '../job';
import { append, fromEnd, lastItems, splitEnd, type Paged } from '../paged';
import { runLine } from '../rpl/run';
import { EMPTY_ENTRY, type FormField, type InputForm } from '../state';
import type { Turn } from '../turn';
import type { Value } from '../value';
import { runByName } from './enter';
import { isBlank, quantityIn } from './entry';
import { inputsOf } from './formInputs';

const FORMS_REMEMBERED = 100;

const isOnLastField = (form: InputForm | null): boolean => form !== null && form.focus === form.fields.length - 1;

/** Puts a value in the focused field and moves on to the next, or empties the field and stays. */
export function fillField(turn: Turn, value: Value | null): void {
  const { form } = turn.state;
  if (!form) return;
  const filled: FormField = { value, from: value ? 'typed' : 'nothing' };
  const fields = form.fields.map((field, index) => (index === form.focus ? filled : field));
  const focus = value ? Math.min(form.focus + 1, fields.length - 1) : form.focus;
  turn.update({ form: { ...form, fields, focus }, entry: EMPTY_ENTRY });
}

function* typedValue({ state, host }: Turn): Job<Value | undefined> {
  const { entry, settings } = state;
  if (settings.mode === 'ft') return quantityIn(entry, settings);
  const { memory, gave } = yield* runLine(entry.text, { ...state, stack: [] }, host);
  return gave === 1 ? fromEnd(memory.stack, 1) : undefined;
}

/** Moves what is being typed, if anything, into the focused field. */
function* keepTyping(turn: Turn): Job<void> {
  if (isBlank(turn.state.entry)) return;
  turn.begin({ type: 'entered', text: turn.state.entry.text });
  fillField(turn, (yield* typedValue(turn)) ?? fail('badArgumentValue', { code: 'oneValueToAField' }));
  turn.begin(null);
}

/** As on the stack, a recalled value goes after what was being typed. */
export function* recallIntoField(turn: Turn, value: Value): Job<void> {
  const { form, entry } = turn.state;
  if (isOnLastField(form) && !isBlank(entry)) fail('badArgumentValue', { code: 'oneValueToAField' });
  yield* keepTyping(turn);
  fillField(turn, value);
}

/** Once the levels that filled a form have changed, those that stand in their place are not the form's to take. */
export function releaseChangedLevels(turn: Turn, before: Paged<Value>): void {
  const { form, stack } = turn.state;
  if (!form) return;
  const levels = lastItems(stack, form.levels);
  const changed = lastItems(before, form.levels).some((value, index) => value !== levels[index]);
  if (changed) turn.update({ form: { ...form, levels: 0 } });
}

export function* focusField(turn: Turn, focus: number): Job<void> {
  yield* keepTyping(turn);
  const { form } = turn.state;
  if (form?.fields[focus]) turn.update({ form: { ...form, focus } });
}

export function* runForm(turn: Turn): Job<void> {
  const { form, stack, variables, lastInputs } = turn.state;
  if (!form) return;
  const { name, fields } = form;
  const values = fields.flatMap(({ value }) => (value ? [value] : []));
  if (values.length < fields.length) {
    turn.update({ form: { ...form, focus: fields.findIndex(({ value }) => !value) } });
    fail('tooFewArguments', { code: 'fieldIsEmpty' });
  }

  const unfit = inputsOf(name, variables).findIndex(
    (input, index) => index < values.length && !input.fits(values[index]),
  );
  if (unfit >= 0) turn.update({ form: { ...form, focus: unfit } });

  // Levels that were all typed over were never meant for this form, so they stay.
  const taken = fields.some(({ from }) => from === 'stack') ? form.levels : 0;
  yield* runByName(name, turn, { ...turn.state, stack: append(splitEnd(stack, taken).rest, values) });
  turn.update({
    form: null,
    formResult: fromEnd(turn.state.stack, 1) ?? null,
    lastInputs: [{ name, values }, ...lastInputs.filter((last) => last.name !== name)].slice(0, FORMS_REMEMBERED),
  });
}

/** ENTER: after typing it moves on, so that no later field is used unseen. On the last field, or alone, it runs. */
export function* enterField(turn: Turn): Job<void> {
  const { form, entry } = turn.state;
  const runs = isBlank(entry) || isOnLastField(form);
  yield* keepTyping(turn);
  if (runs) yield* runForm(turn);
}
