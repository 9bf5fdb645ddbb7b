import type { Middleware, UnknownAction } from '@reduxjs/toolkit';
import type { PersistConfig, PersistedState } from 'redux-persist';
import type { Locale } from '../../engine/settings';
import { freshState } from '../../engine/state';
import type { KeyValueStore } from '../../services/services';
import { backlogRead } from '../events';
import type { RootState } from '../reducer';
import { readOlderPages, type Backlog } from './backlog';
import { load } from './load';
import { Saver } from './saver';
import { STORED_SLICES, type StoredState } from './sections';
import { FORMAT } from './storageIndex';

interface Persistence {
  readonly config: PersistConfig<RootState>;
  save(): Promise<void>;
  readBacklog(dispatch: (action: UnknownAction) => void): Promise<void>;
}

/** redux-persist's settings, with paged storage in place of its one JSON string, which a phone can lose whole. */
export function createPersistence(
  storage: KeyValueStore,
  locale: Locale,
  onSettled: (failed: boolean) => void,
): Persistence {
  let saver: Saver | undefined;
  let backlog: Backlog | undefined;
  const save = async (state?: StoredState): Promise<void> => saver?.save(state);

  const getStoredState = async (): Promise<Partial<RootState> & PersistedState> => {
    const { state, baseline, lock, damaged } = await load(storage, freshState({ locale }));
    saver = baseline && new Saver(storage, baseline, onSettled);
    backlog = baseline?.backlog;
    return {
      ...state,
      storage: { lock, damaged, lastWriteFailed: false, hasBacklog: Boolean(backlog?.size) },
      _persist: { version: FORMAT, rehydrated: true },
    };
  };

  const readBacklog: Persistence['readBacklog'] = async (dispatch) => {
    const unread = backlog;
    backlog = undefined;
    if (!unread?.size) return;
    const found = await readOlderPages(storage, unread);
    const pages = Object.fromEntries(found.map((older) => [older.name, older.pages.map(({ items }) => items)]));
    const damaged = found.filter((older) => older.damaged.length > 0).map(({ name }) => name);
    await saver?.adopt(found, () => dispatch(backlogRead({ pages, damaged })));
  };

  const config: PersistConfig<RootState> = {
    key: 'tapestack',
    version: FORMAT,
    whitelist: [...STORED_SLICES],
    // After its timeout redux-persist would start empty, and write that over the stored data.
    timeout: 0,
    serialize: false,
    getStoredState,
    storage: {
      getItem: getStoredState,
      // redux-persist goes on changing the object that it hands over.
      setItem: (_key, state: StoredState) => save({ ...state }),
      removeItem: () => Promise.reject(new Error('Stored data is never purged')),
    },
  };
  return { config, save, readBacklog };
}

/** Writes each change at once. Left alone, redux-persist waits for a timer, which Android stops in the background. */
export const writeAtOnce =
  (flush: () => void): Middleware<object, RootState> =>
  ({ getState }) =>
  (next) =>
  (action) => {
    const before = getState();
    const result = next(action);
    const after = getState();
    if (STORED_SLICES.some((slice) => before[slice] !== after[slice])) flush();
    return result;
  };
