import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { append, type Paged } from '../../engine/paged';
import type { Mode } from '../../engine/settings';
import type { Summary } from '../../i18n/narration/told';
import { evaluated } from '../events';

export interface HistoryEntry {
  readonly id: string;
  readonly expression: string;
  /** The exact value, as its payload. */
  readonly result: string;
  /** Shown in place of a result that is too long for a row. */
  readonly summary?: Summary;
  readonly mode: Mode;
  readonly createdAt: number;
}

export const deleteHistoryEntry = createAction<string>('history/delete');
export const clearHistory = createAction('history/clear');

function without(pages: Paged<HistoryEntry>, id: string): Paged<HistoryEntry> {
  const place = pages.findLastIndex((page) => page.some((entry) => entry.id === id));
  if (place < 0) return pages;
  const rest = pages[place].filter((entry) => entry.id !== id);
  return rest.length === 0 ? pages.toSpliced(place, 1) : pages.toSpliced(place, 1, rest);
}

export function historyReducer(state: Paged<HistoryEntry> = [], action: UnknownAction): Paged<HistoryEntry> {
  if (evaluated.match(action)) return append(state, action.payload.historyEntries);
  if (deleteHistoryEntry.match(action)) return without(state, action.payload);
  return clearHistory.match(action) ? [] : state;
}
