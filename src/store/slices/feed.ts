import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { append, fromEnd, type Paged } from '../../engine/paged';
import type { Told } from '../../i18n/narration/told';
import { backlogRead, evaluated } from '../events';
import type { Mention } from '../payloads';

const SESSION_IDLE_MS = 4 * 60 * 60 * 1000;

/** A step as data. It is put into words when shown, so the feed follows the language. */
export interface HelpLine extends Told<Mention> {
  readonly id: string;
  readonly sessionId: string;
  readonly at: number;
}

export interface Feed {
  /** The lines of every session. No page holds lines of two. */
  readonly lines: Paged<HelpLine>;
  /** The session of the last line, until the person ends or deletes it. */
  readonly sessionId: string | null;
}

export const endSession = createAction('feed/endSession');
export const deleteSession = createAction<string>('feed/deleteSession');

/** The session that a step would join now, or `null` where it would start one. */
export function openSessionId({ lines, sessionId }: Feed, now: number): string | null {
  const last = fromEnd(lines, 1);
  return last?.sessionId === sessionId && now - last.at < SESSION_IDLE_MS ? sessionId : null;
}

function withLines(feed: Feed, added: readonly HelpLine[]): Feed {
  if (added.length === 0) return feed;
  const { sessionId } = added[0];
  return { sessionId, lines: sessionId === feed.sessionId ? append(feed.lines, added) : feed.lines.concat([added]) };
}

export function feedReducer(state: Feed = { lines: [], sessionId: null }, action: UnknownAction): Feed {
  if (evaluated.match(action)) return withLines(state, action.payload.helpLines);
  if (backlogRead.match(action)) return { ...state, lines: (action.payload.pages.feed ?? []).concat(state.lines) };
  if (endSession.match(action)) return { ...state, sessionId: null };
  if (deleteSession.match(action)) {
    return { ...state, lines: state.lines.filter(([first]) => first.sessionId !== action.payload) };
  }
  return state;
}
