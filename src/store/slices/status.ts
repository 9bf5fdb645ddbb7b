import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Problem } from '../../engine/errors';
import { evaluated, travelled } from '../events';

/** What the last input left on the screen. None of it is stored. */
export interface Status {
  readonly running: boolean;
  readonly error: Problem | null;
  /** How many inputs were waiting behind a run that failed or was cancelled. */
  readonly droppedInputs: number;
  readonly messages: readonly string[];
  readonly wantsPlot: boolean;
}

const AT_REST: Status = { running: false, error: null, droppedInputs: 0, messages: [], wantsPlot: false };

export const runningChanged = createAction<boolean>('status/runningChanged');
export const inputsDropped = createAction<number>('status/inputsDropped');
export const plotOpened = createAction('status/plotOpened');

export function statusReducer(state: Status = AT_REST, action: UnknownAction): Status {
  if (evaluated.match(action)) {
    const { error, helpLines, opensPlot } = action.payload;
    const messages = helpLines.flatMap((line) => line.messages);
    // An empty list stays the same object, so that a key does not redraw what shows it.
    return { ...AT_REST, error, wantsPlot: state.wantsPlot || opensPlot, ...(messages.length > 0 && { messages }) };
  }
  if (travelled.match(action)) return AT_REST;
  if (runningChanged.match(action)) return { ...AT_REST, running: action.payload };
  if (inputsDropped.match(action)) return { ...state, droppedInputs: action.payload };
  return plotOpened.match(action) ? { ...state, wantsPlot: false } : state;
}
