import { fromPayload, toPayload } from '../engine/payload';
import { isQuantity, type Value } from '../engine/value';
import type { Mentioned, Summary } from '../i18n/narration/told';

/** A longer payload is stored apart from its page, and once, so that it is not rewritten when its neighbours change. */
export const LONGEST_INLINE_TEXT = 600;
/** A value with a longer payload is too long for a row or a sentence. */
const LONGEST_SHOWN = 5_000;

const longPayloads = new WeakMap<Value, string>();

/** A long value is written out once, however many stack levels, history entries and help lines hold it. */
export function payloadOf(value: Value): string {
  const payload = longPayloads.get(value) ?? toPayload(value);
  if (payload.length > LONGEST_INLINE_TEXT) longPayloads.set(value, payload);
  return payload;
}

/** What stands for a long value in a row or a sentence. A short one needs none. */
export function summaryOf(value: Value): Summary | undefined {
  if (isQuantity(value) || payloadOf(value).length <= LONGEST_SHOWN) return undefined;
  return { kind: 'summary', of: value.kind, count: value.kind === 'list' ? value.items.length : 1, label: value.label };
}

/** A value as a help line keeps it: its payload, or a summary. */
export type Mention = string | Summary;

/** A labelled list holds marks to cut to, so the feed and its PDF keep every one. */
export const mentionOf = (value: Value): Mention => (value.label ? undefined : summaryOf(value)) ?? payloadOf(value);

/** Start-up does not read the payloads of old entries and lines, so a damaged one first shows here. */
export function readMention(mention: Mention): Mentioned {
  try {
    return typeof mention === 'string' ? fromPayload(mention) : mention;
  } catch {
    return { kind: 'summary', of: 'damaged', count: 1 };
  }
}
