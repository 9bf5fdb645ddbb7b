import type { KeyValueStore } from '../../services/services';
import type { Backlog, OlderPages } from './backlog';
import { Draft, EMPTY_SECTION, sectionOf, type SavedPage, type SavedSection } from './draft';
import { SECTION_NAMES, SECTIONS, type Section, type SectionName, type StoredState } from './sections';
import { indexKey, indexText } from './storageIndex';
import { chunkKey } from './texts';

/** What storage held after the last write that succeeded. */
export interface Baseline {
  /** `null` until there is an index. */
  revision: number | null;
  sections: ReadonlyMap<SectionName, SavedSection>;
  /** Every index lists these before the pages of `sections`. */
  backlog: Backlog;
  spared: readonly number[];
  /** Chunks that at most the older index names. They can go once it is replaced. */
  stale: readonly number[];
  nextChunk: number;
}

/** The chunks of replaced pages, less the long texts that other pages still refer to. */
function chunksFreed(replaced: readonly SavedPage[], { sections, backlog, spared }: Baseline): number[] {
  const chunks = replaced.flatMap(({ address }) => address.flat());
  if (replaced.every(({ longTexts }) => longTexts.length === 0)) return chunks;
  const sharing = [...sections.values()].flatMap(({ pages }) => pages.filter(({ longTexts }) => longTexts.length > 0));
  const inUse = new Set(sharing.flatMap(({ address }) => address.flat()).concat(spared, [...backlog.values()].flat(3)));
  return [...new Set(chunks)].filter((chunk) => !inUse.has(chunk));
}

/** Writes the state to storage, one write at a time. Of the states that arrive meanwhile, the newest is next. */
export class Saver {
  private latest?: StoredState;
  private unsaved = false;
  private writing?: Promise<void>;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly baseline: Baseline,
    private readonly onSettled: (failed: boolean) => void,
  ) {}

  /** With no state, tries again what has failed. It never rejects. */
  save(state: StoredState | undefined = this.latest): Promise<void> {
    this.latest = state;
    this.unsaved = true;
    this.writing ??= Promise.resolve().then(() => this.drain());
    return this.writing;
  }

  /**
   * Takes the backlog in as saved pages. `putInState` runs in the same moment, between two writes, since a state that
   * lacked the pages would now delete them.
   */
  async adopt(found: readonly OlderPages[], putInState: () => void): Promise<void> {
    while (this.writing) await this.writing;
    const { baseline } = this;
    const sections = new Map(baseline.sections);
    for (const { name, pages: older } of found) {
      sections.set(name, sectionOf(older.concat(sections.get(name)?.pages ?? [])));
    }
    baseline.sections = sections;
    baseline.spared = baseline.spared.concat(found.flatMap(({ damaged }) => damaged.flat(2)));
    baseline.backlog = new Map();
    this.latest = undefined;
    putInState();
  }

  private async drain(): Promise<void> {
    while (this.unsaved && this.latest) {
      this.unsaved = false;
      const [{ status }] = await Promise.allSettled([this.write(this.latest)]);
      this.onSettled(status === 'rejected');
    }
    this.writing = undefined;
  }

  private async write(state: StoredState): Promise<void> {
    const { baseline } = this;
    const draft = new Draft(() => baseline.nextChunk++);
    const sections = new Map<SectionName, SavedSection>();
    for (const name of SECTION_NAMES) {
      const { codec, pagesOf }: Section = SECTIONS[name];
      sections.set(name, draft.update(baseline.sections.get(name) ?? EMPTY_SECTION, pagesOf(state), codec));
    }
    if (draft.pairs.length === 0 && draft.replaced.length === 0) return;

    // An index always comes before the first chunk, so chunks with no index can only mean damage.
    if (baseline.revision === null) await this.writeIndex(baseline.sections);
    await this.commit(draft, sections);

    const { stale } = baseline;
    baseline.stale = chunksFreed(draft.replaced, baseline);
    await this.discard(stale.map(chunkKey));
  }

  /** Writes the chunks, and then the index that puts them into use. After a failure it takes both away again. */
  private async commit({ pairs }: Draft, sections: Baseline['sections']): Promise<void> {
    try {
      if (pairs.length > 0) await this.storage.multiSet(pairs);
      await this.writeIndex(sections);
    } catch (error) {
      // A write that is reported as failed may have landed, so the index must be gone before its chunks are.
      await this.storage.multiRemove([indexKey(this.nextRevision())]);
      await this.discard(pairs.map(([key]) => key).concat(this.baseline.stale.map(chunkKey)));
      this.baseline.stale = [];
      throw error;
    }
  }

  private async writeIndex(sections: Baseline['sections']): Promise<void> {
    const revision = this.nextRevision();
    const listings = [...sections].map(([name, { listing }]): [string, string] => {
      const unread = JSON.stringify(this.baseline.backlog.get(name) ?? []).slice(1, -1);
      return [name, unread && listing ? `${unread},${listing}` : unread + listing];
    });
    await this.storage.setItem(indexKey(revision), indexText(revision, this.baseline.spared, listings));
    this.baseline.revision = revision;
    this.baseline.sections = sections;
  }

  private nextRevision(): number {
    return (this.baseline.revision ?? -1) + 1;
  }

  /** A failure here loses nothing: the next start finds what was left behind. */
  private async discard(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await Promise.allSettled([this.storage.multiRemove(keys)]);
  }
}
