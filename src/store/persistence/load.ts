import type { CalcState } from '../../engine/state';
import type { KeyValueStore } from '../../services/services';
import type { Lock } from '../slices/storage';
import { backlogOf, type Backlog } from './backlog';
import { sectionOf, type SavedSection } from './draft';
import { PageReader } from './pageReader';
import type { Baseline } from './saver';
import { SECTION_NAMES, SECTIONS, stateFrom, type SectionName, type SectionPages, type StoredState } from './sections';
import { readIndex, type StorageIndex } from './storageIndex';
import { chunksAmong, retrying } from './texts';

export interface Loaded {
  readonly state: StoredState;
  readonly damaged: readonly SectionName[];
  readonly lock: Lock | null;
  /** What the next write builds on. There is none where nothing may be written. */
  readonly baseline?: Baseline;
}

/** The sections that can be read whole, less their backlog. */
async function readSections(
  storage: KeyValueStore,
  index: StorageIndex,
  backlog: Backlog,
): Promise<Baseline['sections']> {
  const reader = new PageReader(storage);
  const reads = await Promise.allSettled(
    SECTION_NAMES.map(async (name): Promise<[SectionName, SavedSection]> => {
      const addresses = index.sections[name]?.slice(backlog.get(name)?.length) ?? [];
      const pages = await Promise.all(addresses.map((address) => reader.read(address, SECTIONS[name].codec)));
      return [name, sectionOf(pages)];
    }),
  );
  return new Map(reads.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : [])));
}

function stateOf(sections: Baseline['sections'], fresh: CalcState): StoredState {
  const pages = SECTION_NAMES.map((name) => [name, sections.get(name)?.source ?? []]);
  return stateFrom(Object.fromEntries(pages) as SectionPages, fresh);
}

const after = (chunks: readonly number[]): number => chunks.reduce((next, chunk) => Math.max(next, chunk + 1), 0);

/** Reads all that the calculator needs. It never rejects and never writes. */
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
      baseline: {
        revision: null,
        sections: new Map(),
        backlog: new Map(),
        spared: present,
        stale: [],
        nextChunk: after(present),
      },
    };
  }

  const unread = backlogOf(index);
  const sections = await readSections(storage, index, unread);
  const backlog = new Map([...unread].filter(([name]) => sections.has(name)));
  const damaged = SECTION_NAMES.filter((name) => !sections.has(name));
  const spared = index.spared.concat(damaged.flatMap((name) => index.sections[name].flat(2)));
  const named = new Set(Object.values(index.sections).flat(3).concat(spared));
  const stale = present.filter((chunk) => !named.has(chunk));
  const nextChunk = after([...named, ...stale]);
  return {
    state: stateOf(sections, fresh),
    damaged,
    lock: null,
    baseline: { revision: index.revision, sections, backlog, spared, stale, nextChunk },
  };
}
