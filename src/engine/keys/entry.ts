import { readRequest, type Request } from '../requests/read';
import type { Settings } from '../settings';
import type { Entry } from '../state';
import type { Quantity } from '../value';

export const beforeCursor = (entry: Entry): string => entry.text.slice(0, entry.cursor);

export const afterCursor = (entry: Entry): string => entry.text.slice(entry.cursor);

export const isBlank = (entry: Entry): boolean => entry.text.trim() === '';

/** The entry with new text before the cursor, and after it if that is given. */
export function rewrite(entry: Entry, before: string, after: string = afterCursor(entry)): Entry {
  const text = before + after;
  return { text, cursor: before.length, typed: entry.typed && text !== '' };
}

export const readEntry = ({ text, typed }: Entry, settings: Settings): Request =>
  readRequest(text, { settings, typed });

/** The quantity that FT text gives. A command or blank text gives none, and faulty text throws. */
export function quantityIn(entry: Entry, settings: Settings): Quantity | undefined {
  const request = readEntry(entry, settings);
  return request.type === 'value' ? request.value : undefined;
}
