import * as v from 'valibot';
import { fromPayload } from '../../engine/payload';
import type { CalcState } from '../../engine/state';
import type { Value } from '../../engine/value';
import type { KeyValueStore } from '../../services/services';
import type { Lock } from '../slices/storage';
import type { Codec, StoredText, TextReader } from './codecs';
import { EMPTY_SECTION, extendSection, type PlacedPage, type SavedSection } from './draft';
import type { Baseline } from './saver';
import { SECTION_NAMES, SECTIONS, stateFrom, type SectionName, type SectionPages, type StoredState } from './sections';
import { readIndex, type PageAddress, type StorageIndex } from './storageIndex';
import { chunksAmong, readJson, retrying, type TextAddress } from './texts';

export interface Loaded {
  readonly state: StoredState;
  readonly damaged: readonly SectionName[];
  readonly lock: Lock | null;
  /** What the next write builds on. There is none where nothing may be written. */
  readonly baseline?: Baseline;
}

const itemsSchema = v.pipe(v.array(v.unknown()), v.nonEmpty());

/** Reads pages, and each long text and long value once, however many pages refer to it. */
class PageReader {
  private readonly longTexts = new Map<number, Promise<string>>();
  private readonly longValues = new Map<string, Value>();

  constructor(private readonly storage: KeyValueStore) {}

  async read(address: PageAddress, codec: Codec<unknown>): Promise<PlacedPage> {
    const [stored, longTexts] = await Promise.all([
      readJson(this.storage, address[0]),
      Promise.all(address.slice(1).map((text) => this.longText(text))),
    ]);
    const text = (kept: StoredText): string => (typeof kept === 'string' ? kept : v.parse(v.string(), longTexts[kept]));
    const reader: TextReader = {
      text,
      value: (kept) => (typeof kept === 'string' ? fromPayload(kept) : this.longValue(text(kept))),
    };
    return { address, longTexts, items: v.parse(itemsSchema, stored).map((item) => codec.decode(item, reader)) };
  }

  private longText(address: TextAddress): Promise<string> {
    const text =
      this.longTexts.get(address[0]) ?? readJson(this.storage, address).then((data) => v.parse(v.string(), data));
    this.longTexts.set(address[0], text);
    return text;
  }

  private longValue(payload: string): Value {
    const value = this.longValues.get(payload) ?? fromPayload(payload);
    this.longValues.set(payload, value);
    return value;
  }
}

/** The sections that can be read whole. */
async function readSections(storage: KeyValueStore, index: StorageIndex): Promise<Map<SectionName, SavedSection>> {
  const reader = new PageReader(storage);
  const reads = await Promise.allSettled(
    SECTION_NAMES.map(async (name): Promise<[SectionName, SavedSection]> => {
      const addresses = index.sections[name] ?? [];
      const pages = await Promise.all(addresses.map((address) => reader.read(address, SECTIONS[name].codec)));
      const source = pages.map(({ items }) => items);
      return [name, extendSection(EMPTY_SECTION, 0, pages, source)];
    }),
  );
  return new Map(reads.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : [])));
}

function stateOf(sections: Baseline['sections'], fresh: CalcState): StoredState {
  const pages = SECTION_NAMES.map((name) => [name, sections.get(name)?.source ?? []]);
  return stateFrom(Object.fromEntries(pages) as SectionPages, fresh);
}

const after = (chunks: readonly number[]): number => chunks.reduce((next, chunk) => Math.max(next, chunk + 1), 0);

/** Reads all that can be read. It never rejects and never writes. */
export async function load(storage: KeyValueStore, fresh: CalcState): Promise<Loaded> {
  const [index, keys] = await Promise.all([readIndex(storage), retrying(() => storage.getAllKeys()).catch(() => null)]);
  const nothing: Loaded = { state: stateOf(new Map(), fresh), damaged: [], lock: null };
  if (index === 'newerFormat' || index === 'unavailable') return { ...nothing, lock: index };
  if (!keys) return { ...nothing, lock: 'unavailable' };

  const present = chunksAmong(keys);
  if (index === 'absent' || index === 'damaged') {
    return {
      ...nothing,
      damaged: present.length > 0 ? SECTION_NAMES : [],
      baseline: { revision: null, sections: new Map(), spared: present, stale: [], nextChunk: after(present) },
    };
  }

  const sections = await readSections(storage, index);
  const damaged = SECTION_NAMES.filter((name) => !sections.has(name));
  const spared = index.spared.concat(damaged.flatMap((name) => index.sections[name].flat(2)));
  const named = new Set(Object.values(index.sections).flat(3).concat(spared));
  const stale = present.filter((chunk) => !named.has(chunk));
  const nextChunk = after([...named, ...stale]);
  return {
    state: stateOf(sections, fresh),
    damaged,
    lock: null,
    baseline: { revision: index.revision, sections, spared, stale, nextChunk },
  };
}
