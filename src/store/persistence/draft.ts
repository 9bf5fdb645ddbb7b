import { shallowEqual } from 'react-redux';
import type { Paged } from '../../engine/paged';
import { LONGEST_INLINE_TEXT } from '../payloads';
import type { Codec, StoredText } from './codecs';
import type { PageAddress } from './storageIndex';
import { chunkKey, splitIntoChunks, type TextAddress } from './texts';

export interface SavedPage {
  readonly items: readonly unknown[];
  readonly address: PageAddress;
  /** The texts that stand at `address` after the page's own. */
  readonly longTexts: readonly string[];
  /** Where the page's address ends in its section's `listing`. */
  readonly listingEnd: number;
}

/** A section as storage holds it. */
export interface SavedSection {
  readonly source: Paged<unknown>;
  readonly pages: readonly SavedPage[];
  /** The pages' addresses as the index lists them. */
  readonly listing: string;
}

export type PlacedPage = Omit<SavedPage, 'listingEnd'>;

export const EMPTY_SECTION: SavedSection = { source: [], pages: [], listing: '' };

/** The first `shared` pages of `saved`, and then `added`. Its cost does not grow with the shared pages' listing. */
function extendSection(
  saved: SavedSection,
  shared: number,
  added: readonly PlacedPage[],
  source: Paged<unknown>,
): SavedSection {
  const pages = saved.pages.slice(0, shared);
  let listing = saved.listing.slice(0, pages.at(-1)?.listingEnd ?? 0);
  for (const page of added) {
    listing += (listing ? ',' : '') + JSON.stringify(page.address);
    pages.push({ ...page, listingEnd: listing.length });
  }
  return { source, pages, listing };
}

export function sectionOf(pages: readonly PlacedPage[]): SavedSection {
  const source = pages.map(({ items }) => items);
  return extendSection(EMPTY_SECTION, 0, pages, source);
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, place) => shallowEqual(item, b[place]));

/** Gathers the chunks of one write. They all take fresh numbers: no chunk is ever overwritten. */
export class Draft {
  readonly pairs: [key: string, text: string][] = [];
  /** The pages that this write takes out of use. */
  readonly replaced: SavedPage[] = [];
  private readonly longTexts = new Map<string, TextAddress>();

  constructor(private readonly takeChunkNumber: () => number) {}

  /** Adds the pages of `source` that `saved` lacks. */
  update(saved: SavedSection, source: Paged<unknown>, codec: Codec<unknown>): SavedSection {
    const before = saved.source;
    if (source === before) return saved;
    const comparable = Math.min(source.length, before.length);
    let shared = 0;
    while (shared < comparable && source[shared] === before[shared]) shared++;
    while (shared < comparable && sameItems(source[shared], before[shared])) shared++;

    const unused = new Map(saved.pages.slice(shared).map((page) => [page.items[0], page]));
    for (const { longTexts, address } of unused.values()) {
      longTexts.forEach((text, place) => this.longTexts.set(text, address[place + 1]));
    }
    const added = source.slice(shared).map((items) => {
      const moved = unused.get(items[0]);
      if (!moved || !sameItems(items, moved.items)) return this.addPage(items, codec);
      unused.delete(items[0]);
      return moved;
    });
    for (const page of unused.values()) this.replaced.push(page);
    return extendSection(saved, shared, added, source);
  }

  private addPage(items: readonly unknown[], codec: Codec<unknown>): PlacedPage {
    const longTexts: string[] = [];
    const keep = (text: string): StoredText => {
      if (text.length <= LONGEST_INLINE_TEXT) return text;
      const place = longTexts.indexOf(text);
      return place < 0 ? longTexts.push(text) - 1 : place;
    };
    const own = this.addJson(items.map((item) => codec.encode(item, keep)));
    return { items, longTexts, address: [own, ...longTexts.map((text) => this.addLongText(text))] };
  }

  private addLongText(text: string): TextAddress {
    const address = this.longTexts.get(text) ?? this.addJson(text);
    this.longTexts.set(text, address);
    return address;
  }

  private addJson(data: unknown): TextAddress {
    return splitIntoChunks(JSON.stringify(data)).map((text) => {
      const chunk = this.takeChunkNumber();
      this.pairs.push([chunkKey(chunk), text]);
      return chunk;
    });
  }
}
