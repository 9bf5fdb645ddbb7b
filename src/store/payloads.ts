import { fromPayload, toPayload } from '../engine/payload';
import type { Value } from '../engine/value';
import type { Summary } from '../i18n/narration/told';

/** Past this a value is costly to write out or read back, and too long to be read in a row or a sentence. */
const LONG_PAYLOAD = 5_000;

const longPayloads = new WeakMap<Value, string>();

/** A long value is written out once, however many stack levels, history entries and help lines hold it. */
export function payloadOf(value: Value): string {
  const payload = longPayloads.get(value) ?? toPayload(value);
  if (payload.length > LONG_PAYLOAD) longPayloads.set(value, payload);
  return payload;
}

/** What stands for a long value in a row or a sentence. A short one needs none. */
export function summaryOf(value: Value): Summary | undefined {
  if (payloadOf(value).length <= LONG_PAYLOAD) return undefined;
  return { kind: 'summary', of: value.kind, count: value.kind === 'list' ? value.items.length : 1, label: value.label };
}

/** A value as a help line keeps it: its payload, or a summary. */
export type Mention = string | Summary;

export const mentionOf = (value: Value): Mention => summaryOf(value) ?? payloadOf(value);

export const readMention = (mention: Mention): Value | Summary =>
  typeof mention === 'string' ? fromPayload(mention) : mention;
