import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { append, type Paged } from '../../engine/paged';
import type { Mode } from '../../engine/settings';
import type { Summary } from '../../i18n/narration/told';
import { backlogRead, evaluated } from '../events';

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
/** `older` counts the entries that stood before it. */
export const restoreHistoryEntry = createAction<{ entry: HistoryEntry; older: number }>('history/restore');
export const clearHistory = createAction('history/clear');

function without(pages: Paged<HistoryEntry>, id: string): Paged<HistoryEntry> {
  const place = pages.findLastIndex((page) => page.some((entry) => entry.id === id));
  if (place < 0) return pages;
  const rest = pages[place].filter((entry) => entry.id !== id);
  return rest.length === 0 ? pages.toSpliced(place, 1) : pages.toSpliced(place, 1, rest);
}

function restored(pages: Paged<HistoryEntry>, entry: HistoryEntry, older: number): Paged<HistoryEntry> {
  let place = 0;
  let offset = older;
  while (place < pages.length && offset >= pages[place].length) offset -= pages[place++].length;
  const page = pages.at(place) ?? [];
  const halves = [[...page.slice(0, offset), entry], page.slice(offset)];
  return pages.toSpliced(place, 1, ...halves.filter((half) => half.length > 0));
}

export function historyReducer(state: Paged<HistoryEntry> = [], action: UnknownAction): Paged<HistoryEntry> {
  if (evaluated.match(action)) return append(state, action.payload.historyEntries);
  if (backlogRead.match(action)) return (action.payload.pages.history ?? []).concat(state);
  if (deleteHistoryEntry.match(action)) return without(state, action.payload);
  if (restoreHistoryEntry.match(action)) return restored(state, action.payload.entry, action.payload.older);
  return clearHistory.match(action) ? [] : state;
}
