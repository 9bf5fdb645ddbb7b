import type { UnknownAction } from '@reduxjs/toolkit';
import type { Change } from '../changes';
import { evaluated, travelled } from '../events';

const UNDO_DEPTH = 250;

/** What undo and redo can reach. In both lists the next change to take is the last. */
export interface Timeline {
  readonly past: readonly Change[];
  readonly future: readonly Change[];
}

export function timelineReducer(state: Timeline = { past: [], future: [] }, action: UnknownAction): Timeline {
  if (travelled.match(action)) return action.payload.timeline;
  if (evaluated.match(action) && action.payload.changes.length > 0) {
    return { past: state.past.concat(action.payload.changes).slice(-UNDO_DEPTH), future: [] };
  }
  return state;
}
