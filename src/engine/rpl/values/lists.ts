import type { ListValue, Value } from '../../value';
import { listValue } from '../objects';
import { extentAfter, type Extent } from './extent';

/** A list of up to this many items is cheaper to copy than to share. */
const SHORT = 32;

/** Items that can grow at either end. Positions before the first are negative. */
class Shelf {
  readonly front: Value[] = [];
  /** Each replaced item, oldest first, so that an older list can still be read. */
  readonly replaced: { position: number; item: Value }[] = [];

  constructor(readonly back: Value[]) {}

  at(position: number): Value {
    return position < 0 ? this.front[~position] : this.back[position];
  }

  put(position: number, item: Value): void {
    this.replaced.push({ position, item: this.at(position) });
    if (position < 0) this.front[~position] = item;
    else this.back[position] = item;
  }
}

/**
 * A list that is a stretch of a shelf, which it shares with the lists that it came from. So a loop that keeps adding
 * to a list, taking its tail or replacing an item does not copy it each time.
 */
class SharedList implements ListValue {
  readonly kind = 'list';
  private readonly version: number;
  private copy: Value[] | undefined = undefined;

  constructor(
    readonly shelf: Shelf,
    readonly from: number,
    readonly to: number,
    readonly extent?: Extent,
  ) {
    this.version = shelf.replaced.length;
  }

  get isCurrent(): boolean {
    return this.version === this.shelf.replaced.length;
  }

  get items(): readonly Value[] {
    if (this.copy) return this.copy;
    const { shelf, from, to } = this;
    const items: Value[] = [];
    for (let position = from; position < to; position++) items.push(shelf.at(position));
    for (const { position, item } of shelf.replaced.slice(this.version).reverse()) {
      if (position >= from && position < to) items[position - from] = item;
    }
    return (this.copy = items);
  }
}

export const itemCount = (list: ListValue): number =>
  list instanceof SharedList ? list.to - list.from : list.items.length;

/** Counting from 0. */
export const itemAt = (list: ListValue, index: number): Value =>
  list instanceof SharedList && list.isCurrent ? list.shelf.at(list.from + index) : list.items[index];

const itemsIn = (list: ListValue, from: number, to: number): Value[] =>
  Array.from({ length: to - from }, (_, index) => itemAt(list, from + index));

/** The list itself where it `suits` and its shelf is not mostly dead weight, or else a copy on a new shelf. */
function shared(list: ListValue, suits: (list: SharedList) => boolean = () => true): SharedList {
  if (list instanceof SharedList && list.isCurrent && suits(list)) {
    const { front, back, replaced } = list.shelf;
    if (front.length + back.length + replaced.length <= 2 * itemCount(list)) return list;
  }
  return new SharedList(new Shelf(list.items.slice()), 0, itemCount(list));
}

export function joinedLists(left: ListValue, right: ListValue): ListValue {
  if (itemCount(left) + itemCount(right) <= SHORT) return listValue(left.items.concat(right.items));
  if (itemCount(left) >= itemCount(right)) {
    const added = right.items;
    const { shelf, from } = shared(left, (list) => list.to === list.shelf.back.length);
    for (const item of added) shelf.back.push(item);
    return new SharedList(shelf, from, shelf.back.length, extentAfter(left, added));
  }
  const added = left.items;
  const { shelf, to } = shared(right, (list) => list.from === -list.shelf.front.length);
  for (const item of added.toReversed()) shelf.front.push(item);
  return new SharedList(shelf, -shelf.front.length, to, extentAfter(right, added));
}

export function slicedList(list: ListValue, start: number, end: number): ListValue {
  const count = itemCount(list);
  if (end - start <= Math.max(SHORT, count / 2)) return listValue(itemsIn(list, start, end));
  const { shelf, from } = shared(list);
  const removed = itemsIn(list, 0, start).concat(itemsIn(list, end, count));
  return new SharedList(shelf, from + start, from + end, extentAfter(list, [], removed));
}

export function withItem(list: ListValue, index: number, item: Value): ListValue {
  if (itemCount(list) <= SHORT) return listValue(list.items.toSpliced(index, 1, item));
  const extent = extentAfter(list, [item], [itemAt(list, index)]);
  const { shelf, from, to } = shared(list);
  shelf.put(from + index, item);
  return new SharedList(shelf, from, to, extent);
}
