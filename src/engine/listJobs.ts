import type { Job } from './job';

const ITEMS_PER_SLICE = 256;

/** `reduce`, with pauses. */
export function* reduced<Item, Result>(
  items: readonly Item[],
  combine: (result: Result, item: Item, index: number) => Result,
  start: Result,
): Job<Result> {
  let result = start;
  for (let index = 0; index < items.length; index++) {
    result = combine(result, items[index], index);
    if ((index + 1) % ITEMS_PER_SLICE === 0) yield;
  }
  return result;
}

/** A stable sort that pauses, for lists long enough to freeze a phone's screen. */
export function* sorted<Item>(items: readonly Item[], compare: (a: Item, b: Item) => number): Job<Item[]> {
  if (items.length <= ITEMS_PER_SLICE) return [...items].sort(compare);
  const middle = Math.floor(items.length / 2);
  const left = yield* sorted(items.slice(0, middle), compare);
  const right = yield* sorted(items.slice(middle), compare);
  const merged: Item[] = [];
  let fromLeft = 0;
  let fromRight = 0;
  while (fromLeft < left.length && fromRight < right.length) {
    if (merged.length % ITEMS_PER_SLICE === 0) yield;
    merged.push(compare(left[fromLeft], right[fromRight]) <= 0 ? left[fromLeft++] : right[fromRight++]);
  }
  return merged.concat(left.slice(fromLeft), right.slice(fromRight));
}
