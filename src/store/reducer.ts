import { combineReducers } from '@reduxjs/toolkit';
import { calculatorReducer, recordsReducer } from './slices/calculator';
import { feedReducer } from './slices/feed';
import { historyReducer } from './slices/history';
import { preferencesSlice } from './slices/preferences';
import { statusReducer } from './slices/status';
import { storageSlice } from './slices/storage';
import { timelineReducer } from './slices/timeline';

export const rootReducer = combineReducers({
  calculator: calculatorReducer,
  records: recordsReducer,
  history: historyReducer,
  feed: feedReducer,
  preferences: preferencesSlice.reducer,
  timeline: timelineReducer,
  status: statusReducer,
  storage: storageSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
