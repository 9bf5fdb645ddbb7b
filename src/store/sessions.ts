import { createSelector } from '@reduxjs/toolkit';
import type { Paged } from '../engine/paged';
import type { Settings } from '../engine/settings';
import { narrate } from '../i18n/narration';
import type { Narration } from '../i18n/narration/told';
import { noticeStrings } from '../i18n/notices';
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

/** A line outlives the version that wrote it, and one that cannot be told must not take its session with it. */
export function narrateLine(line: HelpLine, settings: Settings): Narration {
  try {
    return narrate({ ...line, took: line.took.map(readMention), gave: line.gave.map(readMention) }, settings);
  } catch {
    return {
      sentence: noticeStrings[settings.locale].untoldStep,
      results: [],
      notes: [],
      failed: Boolean(line.problem),
    };
  }
}
