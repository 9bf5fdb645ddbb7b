import * as v from 'valibot';
import type { KeyValueStore } from '../../services/services';
import type { Lock } from '../slices/storage';
import { retrying, type TextAddress } from './texts';

export const FORMAT = 1;

/** The page's own text, then each long text that it refers to. */
export type PageAddress = readonly TextAddress[];

const indexSchema = v.object({
  format: v.literal(FORMAT),
  revision: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** The chunks of data that was found damaged. They are never deleted. */
  spared: v.array(v.number()),
  sections: v.record(v.string(), v.array(v.array(v.array(v.number())))),
});

const newerSchema = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });

const jsonSchema = v.pipe(v.string(), v.parseJson());

export type StorageIndex = v.InferOutput<typeof indexSchema>;

/** Revisions take turns on two keys, so a write that is cut short leaves the one before it whole. */
export const indexKey = (revision: number): string => `tapestack/index/${revision % 2}`;

/** Each section's listing is JSON already, so that a long history's addresses are not worked out anew for each key. */
export function indexText(revision: number, spared: readonly number[], listings: readonly [string, string][]): string {
  const members = listings.map(([name, listing]) => `"${name}":[${listing}]`);
  return `{"format":${FORMAT},"revision":${revision},"spared":[${spared.join()}],"sections":{${members.join()}}}`;
}

/** The newest index that is whole, or why there is none to use. */
export async function readIndex(storage: KeyValueStore): Promise<StorageIndex | Lock | 'absent' | 'damaged'> {
  const reads = await Promise.allSettled([0, 1].map((turn) => retrying(() => storage.getItem(indexKey(turn)))));
  const texts = reads.flatMap((read) => (read.status === 'fulfilled' && read.value !== null ? read.value : []));
  const found = texts.map((text) => v.safeParse(jsonSchema, text).output);
  if (found.some((index) => v.is(newerSchema, index))) return 'newerFormat';

  const [newest] = found.filter((index) => v.is(indexSchema, index)).sort((a, b) => b.revision - a.revision);
  if (newest) return newest;
  if (reads.some((read) => read.status === 'rejected')) return 'unavailable';
  return texts.length === 0 ? 'absent' : 'damaged';
}
