import type { AppThunk } from './thunk';

/** Writes whatever a failed write left unsaved. */
export const retrySave =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { save }) =>
    save();
