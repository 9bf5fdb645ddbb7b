import * as v from 'valibot';
import type { Problem } from '../../engine/errors';
import { keyFor } from '../../engine/keys/keys';
import { DEFAULT_PRIME_KEYS } from '../../engine/keys/layout';
import { DIGITS } from '../../engine/numbers/real';
import { ANGLE_MODES, DENOMINATORS, LOCALES, MODES, NOTATIONS, type Settings } from '../../engine/settings';
import type { CalcState, Entry } from '../../engine/state';
import { isQuantity, type Quantity, type Value } from '../../engine/value';
import { payloadOf, type Mention } from '../payloads';
import type { MemorySlot, StackItem, VariableRecord } from '../records';
import type { HelpLine } from '../slices/feed';
import type { HistoryEntry } from '../slices/history';
import type { Preferences } from '../slices/preferences';

/** A text itself or, for a long one, its place among the texts that its page refers to. */
export type StoredText = string | number;

export interface TextReader {
  text(stored: StoredText): string;
  value(stored: StoredText): Value;
}

/** Turns an item into JSON and back. `decode` throws on anything that `encode` could not have written. */
export interface Codec<Item> {
  encode(item: Item, keep: (text: string) => StoredText): unknown;
  decode(stored: unknown, read: TextReader): Item;
}

const text = v.union([v.string(), v.number()]);
const time = v.number();
const wholeNumber = (least: number, most: number = Infinity): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
const objectKind = v.picklist(['list', 'program', 'algebraic', 'string']);
const valueKind = v.picklist(['real', 'unit', ...objectKind.options]);
const summary = v.object({
  kind: v.literal('summary'),
  of: objectKind,
  count: v.number(),
  label: v.optional(v.string()),
});

/** For an item that is JSON as it stands. */
const plain = <Item>(schema: v.GenericSchema<unknown, Item>): Codec<Item> => ({
  encode: (item) => item,
  decode: (stored) => v.parse(schema, stored),
});

const stackItemSchema = v.object({ id: v.string(), kind: valueKind, payload: text, createdAt: time });

export const stackItemCodec: Codec<StackItem> = {
  encode: ({ id, value, createdAt }, keep) => ({ id, kind: value.kind, payload: keep(payloadOf(value)), createdAt }),
  decode(stored, read) {
    const { id, payload, createdAt } = v.parse(stackItemSchema, stored);
    return { id, value: read.value(payload), createdAt };
  },
};

const slotSchema = v.object({ index: v.number(), quantity: v.nullable(v.string()), updatedAt: time });

function asQuantity(value: Value): Quantity {
  if (!isQuantity(value)) throw new Error('A slot holds only a quantity');
  return value;
}

export const slotCodec: Codec<MemorySlot> = {
  encode: (slot) => ({ ...slot, quantity: slot.quantity && payloadOf(slot.quantity) }),
  decode(stored, read) {
    const slot = v.parse(slotSchema, stored);
    return { ...slot, quantity: slot.quantity === null ? null : asQuantity(read.value(slot.quantity)) };
  },
};

const inputNote = v.object({
  name: v.string(),
  meaning: v.object({ en: v.string(), es: v.string() }),
  sample: v.string(),
});

const variableSchema = v.object({
  id: v.string(),
  name: v.string(),
  payload: text,
  source: v.optional(text),
  origin: v.picklist(['user', 'example', 'import']),
  notes: v.optional(v.array(inputNote)),
  createdAt: time,
  updatedAt: time,
});

export const variableCodec: Codec<VariableRecord> = {
  encode({ variable: { value, text: source, ...described }, ...stamps }, keep) {
    return { ...stamps, ...described, payload: keep(payloadOf(value)), source: source && keep(source) };
  },
  decode(stored, read) {
    const { name, payload, source, origin, notes, ...stamps } = v.parse(variableSchema, stored);
    const written = source === undefined ? undefined : read.text(source);
    return { ...stamps, variable: { name, value: read.value(payload), origin, text: written, notes } };
  },
};

const historySchema = v.object({
  id: v.string(),
  expression: v.string(),
  result: text,
  summary: v.optional(summary),
  mode: v.picklist(MODES),
  createdAt: time,
});

export const historyCodec: Codec<HistoryEntry> = {
  encode: (entry, keep) => ({ ...entry, result: keep(entry.result) }),
  decode(stored, read) {
    const entry = v.parse(historySchema, stored);
    return { ...entry, result: read.text(entry.result) };
  },
};

const mentions = v.array(v.union([v.string(), v.number(), summary]));

const helpLineSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  at: time,
  angle: v.picklist(ANGLE_MODES),
  action: v.variant('type', [
    v.object({ type: v.picklist(['entered', 'workedOut']), text: v.string() }),
    v.object({ type: v.picklist(['command', 'program', 'constant']), name: v.string() }),
    v.object({ type: v.picklist(['converted', 'recalled']) }),
    v.object({ type: v.literal('edited'), level: v.number() }),
  ]),
  took: mentions,
  gave: mentions,
  messages: v.array(v.string()),
  problem: v.optional(
    v.object({
      kind: v.string(),
      command: v.optional(v.string()),
      hint: v.optional(v.looseObject({ code: v.string() })),
    }),
  ),
});

export const helpLineCodec: Codec<HelpLine> = {
  encode(line, keep) {
    const kept = (mention: Mention): unknown => (typeof mention === 'string' ? keep(mention) : mention);
    return { ...line, took: line.took.map(kept), gave: line.gave.map(kept) };
  },
  decode(stored, read) {
    const line = v.parse(helpLineSchema, stored);
    const [took, gave] = [line.took, line.gave].map((list) =>
      list.map((mention) => (typeof mention === 'object' ? mention : read.text(mention))),
    );
    return { ...line, took, gave, problem: line.problem as Problem | undefined };
  },
};

const lastInputsSchema = v.object({ name: v.string(), values: v.array(text) });

export const lastInputsCodec: Codec<CalcState['lastInputs'][number]> = {
  encode: ({ name, values }, keep) => ({ name, values: values.map((value) => keep(payloadOf(value))) }),
  decode(stored, read) {
    const { name, values } = v.parse(lastInputsSchema, stored);
    return { name, values: values.map(read.value) };
  },
};

export const settingsCodec = plain<Settings>(
  v.object({
    mode: v.picklist(MODES),
    angle: v.picklist(ANGLE_MODES),
    locale: v.picklist(LOCALES),
    fractionDenominator: v.picklist(DENOMINATORS),
    inchesOnly: v.boolean(),
    notation: v.picklist(NOTATIONS),
    digits: wholeNumber(1, DIGITS),
    places: wholeNumber(0, DIGITS - 1),
  }),
);

const keyId = v.pipe(
  v.string(),
  v.transform((id) => keyFor(id).id),
);
const primeKeys = v.pipe(v.array(keyId), v.length(DEFAULT_PRIME_KEYS.ft.length));

export const preferencesCodec = plain<Preferences>(
  v.object({
    primeKeys: v.object({ ft: primeKeys, rpl: primeKeys }),
    unitOrders: v.record(v.string(), v.array(v.string())),
  }),
);

export const entryCodec = plain<Entry>(v.object({ text: v.string(), cursor: wholeNumber(0), typed: v.boolean() }));

export interface Workspace extends Pick<CalcState, 'flags' | 'plot' | 'seed' | 'lastError' | 'menus'> {
  readonly sessionId: string | null;
}

const range = v.tuple([v.number(), v.number()]);
const menuPlace = v.object({ id: v.string(), page: wholeNumber(0) });

export const workspaceCodec = plain<Workspace>(
  v.object({
    flags: v.array(wholeNumber(1)),
    plot: v.object({ variable: v.nullable(v.string()), xRange: range, yRange: v.nullable(range) }),
    seed: v.pipe(v.string(), v.digits()),
    lastError: v.string(),
    menus: v.object({ ft: menuPlace, rpl: menuPlace }),
    sessionId: v.nullable(v.string()),
  }),
);
