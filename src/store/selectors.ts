import type { Problem } from '../engine/errors';
import { fromEnd, type Paged } from '../engine/paged';
import type { Locale, Mode, Settings } from '../engine/settings';
import type { CalcState, Entry, Variable } from '../engine/state';
import type { Value } from '../engine/value';
import { noticeStrings } from '../i18n/notices';
import { describeProblem } from '../i18n/problems';
import type { RootState } from './reducer';
import type { HistoryEntry } from './slices/history';
import type { Preferences } from './slices/preferences';

export const selectCalculator = (state: RootState): CalcState => state.calculator;
export const selectSettings = (state: RootState): Settings => state.calculator.settings;
export const selectLocale = (state: RootState): Locale => state.calculator.settings.locale;
export const selectMode = (state: RootState): Mode => state.calculator.settings.mode;
export const selectStack = (state: RootState): Paged<Value> => state.calculator.stack;
export const selectTopValue = (state: RootState): Value | undefined => fromEnd(state.calculator.stack, 1);
export const selectEntry = (state: RootState): Entry => state.calculator.entry;
export const selectVariables = (state: RootState): readonly Variable[] => state.calculator.variables;
export const selectHistory = (state: RootState): Paged<HistoryEntry> => state.history;
export const selectHasBacklog = (state: RootState): boolean => state.storage.hasBacklog;

export const selectPrimeKeys = (state: RootState): Preferences['primeKeys'] => state.preferences.primeKeys;
export const selectUnitOrders = (state: RootState): Preferences['unitOrders'] => state.preferences.unitOrders;

export const selectRunning = (state: RootState): boolean => state.status.running;
export const selectMessages = (state: RootState): readonly string[] => state.status.messages;
export const selectWantsPlot = (state: RootState): boolean => state.status.wantsPlot;
export const selectError = (state: RootState): Problem | null => state.status.error;

export function selectErrorText(state: RootState): string | null {
  const { error, droppedInputs } = state.status;
  if (!error) return null;
  const locale = selectLocale(state);
  const message = describeProblem(error, locale);
  return droppedInputs === 0 ? message : `${message} (${noticeStrings[locale].droppedInputs(droppedInputs)})`;
}

export const selectCanUndo = ({ calculator, timeline, status }: RootState): boolean =>
  status.running || calculator.entry.text !== '' || calculator.form !== null || timeline.past.length > 0;

/** Why changes are not reaching storage, if they are not. */
export function selectSaveNotice(state: RootState): string | null {
  const { lock, lastWriteFailed } = state.storage;
  const strings = noticeStrings[selectLocale(state)];
  if (lock) return strings[lock];
  return lastWriteFailed ? strings.notSaved : null;
}

/** What could not be read at start-up. */
export function selectDamageNotice(state: RootState): string | null {
  const { damaged } = state.storage;
  const strings = noticeStrings[selectLocale(state)];
  return damaged.length === 0 ? null : strings.damaged(damaged.map((name) => strings.sections[name]).join(', '));
}
