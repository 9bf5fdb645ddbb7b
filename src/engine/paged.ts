/**
 * An immutable list in pages, oldest first. A change shares every page that it does not touch, so its cost, and what
 * storage rewrites, stays small however long the list is. No page is empty, but any may be short.
 */
export type Paged<Item> = readonly (readonly Item[])[];

export const PAGE_SIZE = 100;

export function countOf<Item>(pages: Paged<Item>): number {
  let count = 0;
  for (const page of pages) count += page.length;
  return count;
}

/** The item that is `place` from the end, counting from 1 as stack levels do. */
export function fromEnd<Item>(pages: Paged<Item>, place: number): Item | undefined {
  for (let page = pages.length - 1, left = place; page >= 0; left -= pages[page--].length) {
    if (left <= pages[page].length) return pages[page][pages[page].length - left];
  }
  return undefined;
}

/** The last `count` items, oldest first, or all of them where there are fewer. */
export function lastItems<Item>(pages: Paged<Item>, count: number): Item[] {
  const items: Item[] = [];
  for (let place = count; place >= 1; place--) {
    const item = fromEnd(pages, place);
    if (item !== undefined) items.push(item);
  }
  return items;
}

export function append<Item>(pages: Paged<Item>, items: readonly Item[]): Paged<Item> {
  if (items.length === 0) return pages;
  const result = pages.slice();
  const room = PAGE_SIZE - (pages.at(-1)?.length ?? PAGE_SIZE);
  if (room > 0) result[pages.length - 1] = pages[pages.length - 1].concat(items.slice(0, room));
  for (let start = room; start < items.length; start += PAGE_SIZE) result.push(items.slice(start, start + PAGE_SIZE));
  return result;
}

/** Splits off the last `count` items, or all of them where there are fewer. */
export function splitEnd<Item>(pages: Paged<Item>, count: number): { rest: Paged<Item>; taken: Item[] } {
  let whole = pages.length;
  let left = count;
  while (whole > 0 && left >= pages[whole - 1].length) left -= pages[--whole].length;
  const rest = pages.slice(0, whole);
  const taken = pages.slice(whole).flat();
  if (whole === 0 || left === 0) return { rest, taken };
  rest[whole - 1] = pages[whole - 1].slice(0, -left);
  return { rest, taken: pages[whole - 1].slice(-left).concat(taken) };
}
