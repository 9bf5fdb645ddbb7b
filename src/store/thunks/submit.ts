import type { Problem } from '../../engine/errors';
import { evaluation } from '../../engine/evaluate';
import { keyFor, type KeyAction } from '../../engine/keys/keys';
import type { Action, Input } from '../../engine/outcome';
import type { CalcState } from '../../engine/state';
import { hostFor } from '../../i18n/host';
import { cancelRun, enqueue } from './queue';
import type { AppThunk } from './thunk';

const keyActionOf = (input: Input): KeyAction | undefined =>
  typeof input !== 'string' && 'key' in input ? keyFor(input.key).action : undefined;

function actionOf(input: Input, { entry, form }: CalcState): Action {
  if (typeof input === 'string') return { type: 'workedOut', text: input };
  if ('rpl' in input) return { type: 'workedOut', text: input.rpl };
  const pressed = keyActionOf(input);
  if (pressed?.type === 'command') return pressed;
  const name = pressed?.type === 'variable' ? pressed.name : form?.name;
  return name ? { type: 'program', name } : { type: 'workedOut', text: entry.text };
}

/** Gives an input to the engine, and settles with its error, if any. */
export const submit =
  (input: Input): AppThunk<Promise<Problem | null>> =>
  (dispatch, getState) => {
    if (getState().status.running && keyActionOf(input)?.type === 'cancel') {
      dispatch(cancelRun());
      return Promise.resolve(null);
    }
    return dispatch(
      enqueue({
        start: (state) => evaluation(input, state, hostFor(state.settings.locale)),
        describe: (state) => actionOf(input, state),
      }),
    );
  };
