import { isBlank } from '../../engine/keys/entry';
import { selectEntry, selectError, selectMode } from '../selectors';
import { submit } from './submit';
import type { AppThunk } from './thunk';

/**
 * Speech is always an FT request. Like an operator, it first enters what was being typed, but it takes the place of
 * text that has just been refused, so that a person can simply say it again.
 */
export const submitSpoken =
  (transcript: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectError(getState())) await dispatch(submit({ edit: '', cursor: 0 }));
    if (!isBlank(selectEntry(getState())) && (await dispatch(submit({ key: 'ENTER' })))) return;
    if (selectMode(getState()) === 'rpl') await dispatch(submit({ key: 'mode:ft' }));
    await dispatch(submit(transcript));
  };
