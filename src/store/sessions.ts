import { createSelector } from '@reduxjs/toolkit';
import type { Paged } from '../engine/paged';
import type { Settings } from '../engine/settings';
import { narrate } from '../i18n/narration';
import type { Narration } from '../i18n/narration/told';
import { readMention } from './payloads';
import type { RootState } from './reducer';
import type { HelpLine } from './slices/feed';

export interface Session {
  readonly id: string;
  readonly startedAt: number;
  readonly lines: Paged<HelpLine>;
}

/** Oldest first. */
export const selectSessions = createSelector([(state: RootState) => state.feed.lines], (pages): Session[] => {
  const starts = pages.flatMap(([first], place) => (first.sessionId === pages[place - 1]?.[0].sessionId ? [] : place));
  return starts.map((start, place) => {
    const [{ sessionId, at }] = pages[start];
    return { id: sessionId, startedAt: at, lines: pages.slice(start, starts[place + 1]) };
  });
});

export const narrateLine = (line: HelpLine, settings: Settings): Narration =>
  narrate({ ...line, took: line.took.map(readMention), gave: line.gave.map(readMention) }, settings);
