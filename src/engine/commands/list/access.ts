import { fail } from '../../errors';
import { isName, stringValue } from '../../rpl/objects';
import { withinLimits } from '../../rpl/values/extent';
import { itemAt, itemCount, joinedLists, slicedList, withItem } from '../../rpl/values/lists';
import { charactersOf, joinedStrings, slicedString } from '../../rpl/values/strings';
import type { ListValue, StringValue, Value } from '../../value';
import { defineCommand, type Command, type Machine } from '../declare';
import { anything, indexIn, listObject, string, whole, wholeBetween } from '../readers';
import { areSame } from '../shared/comparison';
import { objectOrContents } from '../shared/contents';

type Sequence = ListValue | StringValue;

const sequence = (value: Value): Sequence =>
  value.kind === 'list' || value.kind === 'string'
    ? value
    : fail('badArgumentType', { code: 'needsKind', kind: 'sequence' });

const sizeOf = (from: Sequence): number => (from.kind === 'list' ? itemCount(from) : charactersOf(from).length);

/** Counting from 0, and clipped to the ends. */
function sliced(from: Sequence, start: number, end: number = Infinity): Sequence {
  const last = Math.max(0, Math.min(end, sizeOf(from)));
  const first = Math.max(0, Math.min(start, last));
  return from.kind === 'list' ? slicedList(from, first, last) : slicedString(from, first, last);
}

function joined(left: Sequence, right: Sequence): Sequence {
  if (left.kind === 'list' && right.kind === 'list') return joinedLists(left, right);
  if (left.kind === 'string' && right.kind === 'string') return joinedStrings(left, right);
  fail('badArgumentType', { code: 'needsKind', kind: left.kind });
}

interface Place {
  readonly list: ListValue;
  readonly index: number;
  /** The position after it, which wraps to 1. */
  readonly next: number;
}

function placeIn(holder: Value, position: Value, machine: Machine): Place {
  const list = listObject(objectOrContents(holder, machine));
  // The HP 48 also takes a position as a list of one.
  const index = indexIn(list, position.kind === 'list' && position.items.length === 1 ? position.items[0] : position);
  return { list, index, next: ((index + 1) % itemCount(list)) + 1 };
}

/** Gives the changed list, or the name in which it has stored that. */
function put(holder: Value, { list, index }: Place, item: Value, machine: Machine): Value {
  const changed = withinLimits(withItem(list, index, item));
  if (!isName(holder)) return changed;
  machine.store(holder.expr, changed);
  return holder;
}

/** The commands that go by position in a list or a string. */
export const ACCESS_COMMANDS: readonly Command[] = [
  defineCommand({ name: 'SIZE', takes: [sequence], example: ['{ 5 6 7 } SIZE', ['3']], run: sizeOf, inAlgebraic: {} }),
  defineCommand({
    name: 'GET',
    takes: [anything, anything],
    example: ['{ 5 6 7 } 2 GET', ['6']],
    run(holder, position, machine) {
      const { list, index } = placeIn(holder, position, machine);
      return itemAt(list, index);
    },
  }),
  defineCommand({
    name: 'PUT',
    takes: [anything, anything, anything],
    example: ['{ 5 6 7 } 2 0 PUT', ['{ 5 0 7 }']],
    run(holder, position, item, machine) {
      const changed = put(holder, placeIn(holder, position, machine), item, machine);
      return isName(holder) ? [] : changed;
    },
  }),
  defineCommand({
    name: 'GETI',
    takes: [anything, anything],
    example: ['{ 5 6 7 } 1 GETI', ['{ 5 6 7 }', '2', '5']],
    run(holder, position, machine) {
      const { list, index, next } = placeIn(holder, position, machine);
      return [holder, next, itemAt(list, index)];
    },
  }),
  defineCommand({
    name: 'PUTI',
    takes: [anything, anything, anything],
    example: ['{ 5 6 7 } 3 0 PUTI', ['{ 5 6 0 }', '1']],
    run(holder, position, item, machine) {
      const place = placeIn(holder, position, machine);
      return [put(holder, place, item, machine), place.next];
    },
  }),
  defineCommand({
    name: 'HEAD',
    takes: [sequence],
    example: ['{ 5 6 7 } HEAD', ['5']],
    run(from) {
      if (sizeOf(from) === 0) fail('invalidDimension', { code: 'needsContents' });
      return from.kind === 'list' ? itemAt(from, 0) : sliced(from, 0, 1);
    },
  }),
  defineCommand({
    name: 'TAIL',
    takes: [sequence],
    example: ['{ 5 6 7 } TAIL', ['{ 6 7 }']],
    run: (from) => sliced(from, 1),
  }),
  defineCommand({
    name: 'POS',
    takes: [sequence, anything],
    example: ['{ 5 6 7 } 7 POS', ['3']],
    run(within, sought) {
      if (within.kind === 'list') return within.items.findIndex((item) => areSame(item, sought)) + 1;
      const offset = within.text.indexOf(string(sought));
      return offset < 0 ? 0 : sizeOf(stringValue(within.text.slice(0, offset))) + 1;
    },
  }),
  defineCommand({
    name: 'SUB',
    takes: [sequence, whole, whole],
    example: ['{ 5 6 7 8 } 2 3 SUB', ['{ 6 7 }']],
    run: (from, first, last) => sliced(from, first - 1, last),
  }),
  defineCommand({
    name: 'REPL',
    takes: [sequence, wholeBetween(1), sequence],
    example: ['{ 5 6 7 } 3 { 0 1 } REPL', ['{ 5 6 0 1 }']],
    run: (from, position, patch) =>
      joined(joined(sliced(from, 0, position - 1), patch), sliced(from, position - 1 + sizeOf(patch))),
  }),
];
