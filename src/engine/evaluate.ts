import type { Reading } from './errors';
import { finish, type Job } from './job';
import { enterLine, runByName } from './keys/enter';
import { enterField, fillField, runForm } from './keys/form';
import { inputsOf } from './keys/formInputs';
import { press } from './keys/press';
import type { Host, Input, Outcome } from './outcome';
import { runLine } from './rpl/run';
import type { CalcState } from './state';
import { Turn } from './turn';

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

function* apply(input: Input, turn: Turn): Job<void> {
  if (typeof input === 'string') yield* enterText(input, true, turn);
  else if ('key' in input) yield* press(input.key, turn);
  else if ('edit' in input) {
    const { text, typed } = turn.state.entry;
    const retyped = input.edit === text ? typed : input.edit !== '';
    turn.update({ entry: { text: input.edit, cursor: input.cursor, typed: retyped } });
  } else if ('rpl' in input)
    yield* turn.run({ type: 'workedOut', text: input.rpl }, runLine(input.rpl, turn.state, turn.host));
  else if ('reading' in input) yield* takeReading(input.reading, input.command ?? '', turn);
  else if ('replace' in input) turn.replace(input.level, input.replace);
  else if (turn.state.form) fillField(turn, input.push);
  else {
    yield* enterLine(turn);
    turn.push({ type: 'recalled' }, input.push);
  }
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
