import type { KeyValueStore } from '../../services/services';
import type { PlacedPage } from './draft';
import { PageReader } from './pageReader';
import { SECTIONS, type SectionName } from './sections';
import type { PageAddress, StorageIndex } from './storageIndex';

/** These grow without end, and the calculator only adds to their last page. */
const JOURNALS = ['history', 'feed'] as const;
/** Few enough that a key does not wait long behind them. */
const PAGES_AT_A_TIME = 4;

/** The first pages of a section, which start-up leaves unread. */
export type Backlog = ReadonlyMap<SectionName, readonly PageAddress[]>;

export interface OlderPages {
  readonly name: SectionName;
  readonly pages: PlacedPage[];
  readonly damaged: PageAddress[];
}

export function backlogOf({ sections }: StorageIndex): Backlog {
  const long = JOURNALS.filter((name) => sections[name]?.length > 1);
  return new Map(long.map((name) => [name, sections[name].slice(0, -1)]));
}

/** Reads a few pages at a time, and lets keys and frames in between. It never rejects. */
export async function readOlderPages(storage: KeyValueStore, backlog: Backlog): Promise<OlderPages[]> {
  const reader = new PageReader(storage);
  const found: OlderPages[] = [];
  for (const [name, addresses] of backlog) {
    const older: OlderPages = { name, pages: [], damaged: [] };
    for (let start = 0; start < addresses.length; start += PAGES_AT_A_TIME) {
      await new Promise((resume) => setTimeout(resume, 0));
      const batch = addresses.slice(start, start + PAGES_AT_A_TIME);
      const reads = await Promise.allSettled(batch.map((address) => reader.read(address, SECTIONS[name].codec)));
      for (const [place, read] of reads.entries()) {
        if (read.status === 'fulfilled') older.pages.push(read.value);
        else older.damaged.push(batch[place]);
      }
    }
    found.push(older);
  }
  return found;
}
