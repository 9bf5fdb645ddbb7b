import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { backlogRead } from '../events';
import type { SectionName } from '../persistence/sections';

/** Why the stored data could not be opened at all. It is then left as it is, and nothing is written. */
export type Lock = 'newerFormat' | 'unavailable';

export interface StorageHealth {
  readonly lock: Lock | null;
  readonly damaged: readonly SectionName[];
  readonly lastWriteFailed: boolean;
  /** The history and the feed still lack their older pages, and may only be added to. */
  readonly hasBacklog: boolean;
}

const HEALTHY: StorageHealth = { lock: null, damaged: [], lastWriteFailed: false, hasBacklog: false };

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
  extraReducers(builder) {
    builder.addCase(backlogRead, (state, { payload }) => {
      state.hasBacklog = false;
      state.damaged.push(...payload.damaged);
    });
  },
});

export const { writeSettled, dismissDamage } = storageSlice.actions;
