import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { CalcState } from '../../engine/state';
import type { Commit } from '../events';
import { updateRecords } from '../records';
import type { RootState } from '../reducer';
import type { QueuedTask } from './queue';

/** What the thunks of one store share. */
export interface ThunkContext {
  /** The task that is running, then those that wait their turn. */
  readonly queue: QueuedTask[];
  /** Writes whatever is not yet stored, and settles when that has succeeded or failed. */
  save(): Promise<void>;
  readBacklog(dispatch: (action: UnknownAction) => void): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export function commitOf(state: RootState, calculator: CalcState): Commit {
  return { calculator, records: updateRecords(state.records, state.calculator, calculator, Date.now()) };
}
