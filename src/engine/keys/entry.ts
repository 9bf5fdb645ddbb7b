import type { Entry } from '../state';

export const beforeCursor = (entry: Entry): string => entry.text.slice(0, entry.cursor);

export const afterCursor = (entry: Entry): string => entry.text.slice(entry.cursor);

export const isBlank = (entry: Entry): boolean => entry.text.trim() === '';

/** The entry with new text before the cursor, and after it if that is given. */
export function rewrite(entry: Entry, before: string, after: string = afterCursor(entry)): Entry {
  const text = before + after;
  return { text, cursor: before.length, typed: entry.typed && text !== '' };
}
