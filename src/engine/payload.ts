import * as v from 'valibot';
import { fail } from './errors';
import { realOf } from './numbers/real';
import { listValue, stringValue } from './rpl/objects';
import { parseObject } from './rpl/parse';
import { sourceOf } from './rpl/source';
import { quantityOf } from './units/quantity';
import { parseUnit } from './units/unit';
import { realValue, type Value } from './value';

/** A kind, its contents, and a label if there is one. */
const Part = v.tuple([
  v.picklist(['real', 'unit', 'tape', 'string', 'list', 'source', 'command']),
  v.string(),
  v.optional(v.string()),
]);
const Parts = v.array(Part);

type Contents = [kind: v.InferOutput<typeof Part>[0], text: string];

function contentsOf(value: Value): Contents {
  switch (value.kind) {
    case 'real':
      return ['real', value.magnitude.toString()];
    case 'unit':
      return [value.tape ? 'tape' : 'unit', `${value.magnitude.toString()} ${value.unit.source}`];
    case 'string':
      return ['string', value.text];
    case 'list':
      return ['list', String(value.items.length)];
    default:
      return [value.kind === 'program' && value.body.bare ? 'command' : 'source', sourceOf(value)];
  }
}

function addParts(value: Value, parts: string[][]): string[][] {
  if (value.kind === 'list') for (const item of value.items) addParts(item, parts);
  parts.push(value.label === undefined ? contentsOf(value) : [...contentsOf(value), value.label]);
  return parts;
}

/**
 * Text for storage, which keeps what source text drops: guard digits, the tape form and labels. A list follows its
 * items instead of holding them, because a phone's JSON reader gives up on deep nesting.
 */
export const toPayload = (value: Value): string => JSON.stringify(addParts(value, []));

function valueFrom([kind, text]: Contents, before: Value[]): Value {
  switch (kind) {
    case 'real':
      return realValue(realOf(text));
    case 'unit':
    case 'tape': {
      const [magnitude, unit] = text.split(' ');
      return quantityOf(realOf(magnitude), parseUnit(unit), kind === 'tape');
    }
    case 'string':
      return stringValue(text);
    case 'list':
      return Number(text) <= before.length
        ? listValue(before.splice(before.length - Number(text)))
        : fail('unreadable');
    default: {
      const value = parseObject(text);
      return kind === 'command' && value.kind === 'program' ? { ...value, body: { ...value.body, bare: true } } : value;
    }
  }
}

/** Throws where the text is damaged. */
export function fromPayload(payload: string): Value {
  const values: Value[] = [];
  for (const [kind, text, label] of v.parse(Parts, JSON.parse(payload))) {
    const value = valueFrom([kind, text], values);
    values.push(label === undefined ? value : { ...value, label });
  }
  return values.length === 1 ? values[0] : fail('unreadable');
}
