import type { StringValue } from '../value';
import { stringValue } from './objects';

const SURROGATE = /[\ud800-\udfff]/;

/** A shorter string is quicker to look through than to look up. */
const SHORT = 32;

/** Known to have one UTF-16 unit to each character, so that a loop over a long string never looks through it again. */
class NarrowString implements StringValue {
  readonly kind = 'string';

  constructor(readonly text: string) {}
}

const known = new WeakMap<StringValue, string | string[]>();

const split = (text: string): string | string[] => (SURROGATE.test(text) ? [...text] : text);

/** Something to index by code point: the text itself, where it has no surrogates. */
export function charactersOf(value: StringValue): string | readonly string[] {
  const { text } = value;
  if (text.length <= SHORT) return split(text);
  if (value instanceof NarrowString) return text;
  const characters = known.get(value) ?? split(text);
  known.set(value, characters);
  return characters;
}

const isKnownNarrow = (value: StringValue): boolean =>
  value.text.length <= SHORT ? !SURROGATE.test(value.text) : value instanceof NarrowString;

export function joinedStrings(left: StringValue, right: StringValue): StringValue {
  const text = left.text + right.text;
  return isKnownNarrow(left) && isKnownNarrow(right) ? new NarrowString(text) : stringValue(text);
}

export function slicedString(value: StringValue, start: number, end: number): StringValue {
  const part = charactersOf(value).slice(start, end);
  return typeof part === 'string' ? new NarrowString(part) : stringValue(part.join(''));
}

/** By code point, where `<` goes by UTF-16 unit. */
export function compareStrings(left: string, right: string): number {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  return Math.sign((left.codePointAt(index) ?? -1) - (right.codePointAt(index) ?? -1));
}
