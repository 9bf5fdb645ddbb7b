import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Locale } from '../engine/settings';
import type { KeyValueStore } from '../services/services';
import { createPersistence, writeAtOnce } from './persistence/persistence';
import { rootReducer, type RootState } from './reducer';
import { writeSettled } from './slices/storage';
import type { ThunkContext } from './thunks/thunk';

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface StoreOptions {
  readonly storage: KeyValueStore;
  /** The language of a fresh install. */
  readonly locale: Locale;
}

export function createAppStore({ storage, locale }: StoreOptions): { store: AppStore; persistor: Persistor } {
  const { config, save, readBacklog } = createPersistence(storage, locale, (failed) => {
    if (failed !== store.getState().storage.lastWriteFailed) store.dispatch(writeSettled({ failed }));
  });
  const context: ThunkContext = { queue: [], save, readBacklog };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // The checks and the developer tools would walk the whole history on every key.
    devTools: false,
    middleware: (getDefault) =>
      getDefault({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }).concat(
        writeAtOnce(() => persistor.flush()),
      ),
  });
  const persistor: Persistor = persistStore(store);
  return { store, persistor };
}
