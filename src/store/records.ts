import uuid from 'react-native-uuid';
import type { Paged } from '../engine/paged';
import { FRESH_STATE, type Memory, type Variable } from '../engine/state';
import type { Quantity, Value } from '../engine/value';

export interface StackItem {
  readonly id: string;
  readonly value: Value;
  readonly createdAt: number;
}

export interface MemorySlot {
  readonly index: number;
  readonly quantity: Quantity | null;
  readonly updatedAt: number;
}

export interface VariableRecord {
  readonly id: string;
  readonly variable: Variable;
  readonly createdAt: number;
  readonly updatedAt: number;
}

/** The engine's stack, slots and variables with their ids and times, of which the engine knows nothing. */
export interface Records {
  readonly stack: Paged<StackItem>;
  readonly slots: readonly MemorySlot[];
  readonly variables: readonly VariableRecord[];
}

export const FRESH_RECORDS: Records = {
  stack: [],
  slots: FRESH_STATE.slots.map((quantity, place) => ({ index: place + 1, quantity, updatedAt: 0 })),
  variables: [],
};

function recordStack(items: Paged<StackItem>, before: Memory, after: Memory, now: number): Paged<StackItem> {
  if (before.stack === after.stack) return items;
  let shared = 0;
  while (shared < items.length && before.stack[shared] === after.stack[shared]) shared++;

  const unplaced = new Map<Value, StackItem[]>();
  for (const item of items.slice(shared).flat().reverse()) {
    const copies = unplaced.get(item.value);
    if (copies) copies.push(item);
    else unplaced.set(item.value, [item]);
  }
  const itemFor = (value: Value): StackItem => unplaced.get(value)?.pop() ?? { id: uuid.v4(), value, createdAt: now };
  return items.slice(0, shared).concat(after.stack.slice(shared).map((page) => page.map(itemFor)));
}

function recordSlots(slots: Records['slots'], before: Memory, after: Memory, now: number): Records['slots'] {
  if (before.slots === after.slots) return slots;
  return slots.map((slot, place) =>
    slot.quantity === after.slots[place] ? slot : { ...slot, quantity: after.slots[place], updatedAt: now },
  );
}

function recordVariables(
  records: Records['variables'],
  before: Memory,
  after: Memory,
  now: number,
): Records['variables'] {
  if (before.variables === after.variables) return records;
  const byName = new Map(records.map((record) => [record.variable.name, record]));
  const names = new Set(after.variables.map(({ name }) => name));
  const gone = records.filter(({ variable }) => !names.has(variable.name));
  const renamed = new Map(gone.map((record) => [record.variable.value, record]));

  return after.variables.map((variable) => {
    const known = byName.get(variable.name) ?? renamed.get(variable.value);
    if (!byName.has(variable.name)) renamed.delete(variable.value);
    if (known?.variable === variable) return known;
    return { id: known?.id ?? uuid.v4(), variable, createdAt: known?.createdAt ?? now, updatedAt: now };
  });
}

/** Brings the records of `before` up to `after`. What stayed, or only moved, keeps its id. */
export function updateRecords(records: Records, before: Memory, after: Memory, now: number): Records {
  return {
    stack: recordStack(records.stack, before, after, now),
    slots: recordSlots(records.slots, before, after, now),
    variables: recordVariables(records.variables, before, after, now),
  };
}
