import { fail, failPastLimit } from '../../errors';
import { LIMITS } from '../../limits';
import { append, countOf, splitEnd, type Paged } from '../../paged';
import type { Value } from '../../value';

/** Room for the operands of a line that ends up right at the limit. */
const WORKING_ROOM = 100;

/** A state to go back to. */
interface Mark {
  readonly depth: number;
  /** What stood on the levels that have been touched since, level 1 first. */
  readonly saved: Value[];
}

export function takeLast<Item>(items: Item[], count: number): Item[] {
  if (count === 0 || count > 2) return items.splice(items.length - count);
  // Far quicker than `splice` for the usual counts.
  const last = items.pop() as Item;
  return count === 1 ? [last] : [items.pop() as Item, last];
}

/** The stack while a line runs. Stored levels are copied only as the line reaches them. */
export class Stack {
  private top: Value[] = [];
  /** How many stored levels lie untouched beneath `top`. */
  private kept: number;
  private readonly storedDepth: number;
  private readonly ceiling: number;
  private readonly marks: Mark[] = [];
  /** Levels above this depth can change with nothing to fetch or save first. */
  private floor: number;
  /** The stored page that was read last, and the index of its first item. */
  private page: number;
  private pageStart: number;

  constructor(private readonly stored: Paged<Value>) {
    this.storedDepth = this.kept = this.floor = this.pageStart = countOf(stored);
    this.page = stored.length;
    this.ceiling = this.storedDepth + LIMITS.levelsAdded + WORKING_ROOM;
  }

  get depth(): number {
    return this.kept + this.top.length;
  }

  require(count: number): void {
    if (count <= this.kept + this.top.length) return;
    fail('tooFewArguments', Number.isSafeInteger(count) ? { code: 'needsLevels', count } : undefined);
  }

  peek(level: number): Value {
    const index = this.top.length - level;
    if (index >= 0) return this.top[index];
    this.require(level);
    return this.storedAt(this.kept + index);
  }

  push(value: Value): void {
    if (this.kept + this.top.push(value) > this.ceiling) failPastLimit('levelsAdded');
  }

  pushAll(values: readonly Value[]): void {
    for (let index = 0; index < values.length; index++) this.push(values[index]);
  }

  /** Removes levels, and gives them deepest first. */
  take(count: number): Value[] {
    return takeLast(this.reach(count), count);
  }

  drop(): void {
    this.reach(1).pop();
  }

  set(level: number, value: Value): void {
    const top = this.reach(level);
    top[top.length - level] = value;
  }

  move(fromLevel: number, toLevel: number): void {
    const top = this.reach(Math.max(fromLevel, toLevel));
    const { length } = top;
    if (fromLevel !== toLevel) top.splice(length - toLevel, 0, top.splice(length - fromLevel, 1)[0]);
  }

  /** Each mark is ended by `keep` or `rewind`, the latest first. */
  mark(): void {
    this.marks.push({ depth: this.depth, saved: [] });
    this.floor = this.depth;
  }

  keep(): void {
    const { depth, saved } = this.marks.pop() as Mark;
    const outer = this.marks.at(-1);
    if (outer) {
      for (let index = depth - outer.depth + outer.saved.length; index < saved.length; index++) {
        outer.saved.push(saved[index]);
      }
    }
    this.findFloor();
  }

  rewind(): void {
    const { depth, saved } = this.marks.pop() as Mark;
    this.top.length = depth - saved.length - this.kept;
    for (const value of saved.reverse()) this.top.push(value);
    this.findFloor();
  }

  /** The stack to store, with how many levels were removed and how many stand in their place. */
  finish(): { stack: Paged<Value>; took: number; gave: number } {
    if (this.depth > this.storedDepth + LIMITS.levelsAdded) failPastLimit('levelsAdded');
    const took = this.storedDepth - this.kept;
    const rest = took === 0 ? this.stored : splitEnd(this.stored, took).rest;
    return { stack: append(rest, this.top), took, gave: this.top.length };
  }

  /** Gets the top levels ready to be changed. */
  private reach(count: number): Value[] {
    const from = this.kept + this.top.length - count;
    if (from >= this.floor) return this.top;
    this.require(count);
    if (from < this.kept) {
      const fetched: Value[] = [];
      for (let index = from; index < this.kept; index++) fetched.push(this.storedAt(index));
      this.top = fetched.concat(this.top);
      this.kept = from;
    }
    const mark = this.marks.at(-1);
    if (mark) {
      for (let index = mark.depth - mark.saved.length - 1; index >= from; index--) {
        mark.saved.push(this.top[index - this.kept]);
      }
    }
    this.floor = from;
    return this.top;
  }

  private findFloor(): void {
    const mark = this.marks.at(-1);
    this.floor = mark ? mark.depth - mark.saved.length : this.kept;
  }

  private storedAt(index: number): Value {
    const { stored } = this;
    while (index < this.pageStart) this.pageStart -= stored[--this.page].length;
    while (index >= this.pageStart + stored[this.page].length) this.pageStart += stored[this.page++].length;
    return stored[this.page][index - this.pageStart];
  }
}
