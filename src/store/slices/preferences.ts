import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PRIME_KEYS } from '../../engine/keys/layout';
import type { Mode } from '../../engine/settings';

export interface Preferences {
  /** Six key ids for each mode. */
  readonly primeKeys: Readonly<Record<Mode, readonly string[]>>;
  /** The nine units of each dimension that the person has reordered, by its key. */
  readonly unitOrders: Readonly<Record<string, readonly string[]>>;
}

export const DEFAULT_PREFERENCES: Preferences = { primeKeys: DEFAULT_PRIME_KEYS, unitOrders: {} };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    /** `slot` counts from 1. */
    setPrimeKey(state, { payload }: PayloadAction<{ mode: Mode; slot: number; command: string }>) {
      state.primeKeys[payload.mode][payload.slot - 1] = payload.command;
    },
    resetPrimeKeys(state, { payload: mode }: PayloadAction<Mode>) {
      state.primeKeys[mode] = [...DEFAULT_PRIME_KEYS[mode]];
    },
    replacePrimeKey(state, { payload }: PayloadAction<{ from: string; to: string }>) {
      for (const keys of Object.values(state.primeKeys)) {
        for (const [place, key] of keys.entries()) if (key === payload.from) keys[place] = payload.to;
      }
    },
    reorderUnits(state, { payload }: PayloadAction<{ dimensionKey: string; units: readonly string[] }>) {
      state.unitOrders[payload.dimensionKey] = [...payload.units];
    },
  },
});

export const { setPrimeKey, resetPrimeKeys, replacePrimeKey, reorderUnits } = preferencesSlice.actions;
