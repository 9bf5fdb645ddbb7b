import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SectionName } from '../persistence/sections';

/** Why the stored data could not be opened at all. It is then left as it is, and nothing is written. */
export type Lock = 'newerFormat' | 'unavailable';

export interface StorageHealth {
  readonly lock: Lock | null;
  readonly damaged: readonly SectionName[];
  readonly lastWriteFailed: boolean;
}

const HEALTHY: StorageHealth = { lock: null, damaged: [], lastWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState: HEALTHY,
  reducers: {
    writeSettled(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.lastWriteFailed = payload.failed;
    },
    dismissDamage(state) {
      state.damaged = [];
    },
  },
});

export const { writeSettled, dismissDamage } = storageSlice.actions;
