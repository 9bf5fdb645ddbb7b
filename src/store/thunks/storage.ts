import type { AppThunk } from './thunk';

/** Writes whatever a failed write left unsaved. */
export const retrySave =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { save }) =>
    save();

/** Reads what start-up left unread. Only the first call does anything. */
export const finishLoading =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { readBacklog }) =>
    readBacklog(dispatch);
