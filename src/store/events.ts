import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { Problem } from '../engine/errors';
import type { CalcState } from '../engine/state';
import type { Change } from './changes';
import type { SectionName, SectionPages } from './persistence/sections';
import type { Records } from './records';
import type { HelpLine } from './slices/feed';
import type { HistoryEntry } from './slices/history';
import type { Timeline } from './slices/timeline';

export interface Commit {
  readonly calculator: CalcState;
  readonly records: Records;
}

interface Evaluation extends Commit {
  readonly changes: readonly Change[];
  readonly historyEntries: readonly HistoryEntry[];
  readonly helpLines: readonly HelpLine[];
  readonly error: Problem | null;
  readonly opensPlot: boolean;
}

/** All that one input did, in one action, so that no render and no write sees a part of it. */
export const evaluated = createAction<Evaluation>('calculator/evaluated');

/** An undo or a redo. */
export const travelled = createAction<Commit & { readonly timeline: Timeline }>('calculator/travelled');

/** A change from a screen, such as a setting or a saved program, which undo leaves alone. */
export const adjusted = createAction<Commit>('calculator/adjusted');

/** The older pages of the history and the feed have been read, and go before those that are there. */
export const backlogRead = createAction<{ pages: Partial<SectionPages>; damaged: readonly SectionName[] }>(
  'storage/backlogRead',
);

export const isCommit = isAnyOf(evaluated, travelled, adjusted);
