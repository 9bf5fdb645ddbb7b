import type { Reading } from './errors';
import { finish, type Job } from './job';
import { enterLine, runByName } from './keys/enter';
import { enterField, fillField, recallIntoField, releaseChangedLevels, runForm } from './keys/form';
import { inputsOf } from './keys/formInputs';
import { press } from './keys/press';
import type { Host, Input, Outcome } from './outcome';
import { runLine } from './rpl/run';
import type { CalcState } from './state';
import { Turn } from './turn';
import type { Value } from './value';

const BARE_HOST: Host = { now: () => 1, describe: (problem) => problem.kind };

function* enterText(text: string, typed: boolean, turn: Turn): Job<void> {
  turn.update({ entry: { text, cursor: text.length, typed } });
  yield* turn.state.form ? enterField(turn) : enterLine(turn);
}

function* takeReading(reading: Reading, command: string, turn: Turn): Job<void> {
  if ('text' in reading) return yield* enterText(reading.text, turn.state.entry.typed, turn);
  const { form } = turn.state;
  if (form) {
    turn.update({ form: { ...form, focus: reading.argument } });
    fillField(turn, reading.value);
    return yield* runForm(turn);
  }
  turn.replace(inputsOf(command, turn.state.variables).length - reading.argument, reading.value);
  turn.clearEntry();
  yield* runByName(command, turn);
}

function editEntry(text: string, cursor: number, turn: Turn): void {
  const { entry } = turn.state;
  // Moving the cursor types nothing.
  const typed = text === entry.text ? entry.typed : text !== '';
  turn.update({ entry: { text, cursor, typed } });
}

function* recall(value: Value, turn: Turn): Job<void> {
  if (turn.state.form) return yield* recallIntoField(turn, value);
  yield* enterLine(turn);
  turn.push({ type: 'recalled' }, value);
}

function* apply(input: Input, turn: Turn): Job<void> {
  if (typeof input === 'string') return yield* enterText(input, true, turn);
  if ('key' in input) return yield* press(input.key, turn);
  if ('edit' in input) return editEntry(input.edit, input.cursor, turn);
  if ('reading' in input) return yield* takeReading(input.reading, input.command ?? '', turn);
  if ('push' in input) return yield* recall(input.push, turn);

  const { state, host } = turn;
  if ('rpl' in input) yield* turn.run({ type: 'workedOut', text: input.rpl }, runLine(input.rpl, state, host));
  else turn.replace(input.level, input.replace);
  releaseChangedLevels(turn, state.stack);
}

/** Takes a key or text, a slice at a time. To cancel, drop the job: `state` is never changed. */
export function* evaluation(input: Input, state: CalcState, host: Host): Job<Outcome> {
  const turn = new Turn(state, host);
  try {
    yield* apply(input, turn);
    return turn.done();
  } catch (thrown) {
    return turn.failed(thrown);
  }
}

export function evaluate(input: Input, state: CalcState, host: Host = BARE_HOST): Outcome {
  return finish(evaluation(input, state, host));
}
