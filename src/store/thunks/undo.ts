import { EMPTY_ENTRY, type CalcState } from '../../engine/state';
import { replay, type Change } from '../changes';
import { travelled } from '../events';
import { cancelRun } from './queue';
import { commitOf, type AppThunk } from './thunk';

/** Takes back the newest thing there is: a run, the text being typed, an open form, or the last step. */
export const undo = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (state.status.running) return dispatch(cancelRun());

  const current = state.calculator;
  const { past, future } = state.timeline;
  const step = past.at(-1);
  if (current.entry.text !== '') {
    const typing: Change = { kind: 'typing', before: { ...current, entry: EMPTY_ENTRY }, after: current };
    dispatch(travelled({ ...commitOf(state, typing.before), timeline: { past, future: [...future, typing] } }));
  } else if (current.form) {
    dispatch(travelled({ ...commitOf(state, { ...current, form: null }), timeline: state.timeline }));
  } else if (step) {
    const timeline = { past: past.slice(0, -1), future: [...future, step] };
    dispatch(travelled({ ...commitOf(state, { ...current, ...replay(current, step.after, step.before) }), timeline }));
  }
};

function redone(current: CalcState, { kind, before, after }: Change): CalcState {
  if (kind === 'typing') return current.entry.text === '' ? { ...current, entry: after.entry } : current;
  // A form stands on the stack levels that filled it.
  return { ...current, ...replay(current, before, after), form: null };
}

export const redo = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const { past, future } = state.timeline;
  const change = future.at(-1);
  if (!change || state.status.running) return;
  const timeline = { past: change.kind === 'step' ? [...past, change] : past, future: future.slice(0, -1) };
  dispatch(travelled({ ...commitOf(state, redone(state.calculator, change)), timeline }));
};
