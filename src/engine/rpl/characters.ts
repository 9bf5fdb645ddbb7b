import type { StringValue } from '../value';
import { stringValue } from './objects';

const SURROGATE = /[\ud800-\udfff]/;

/** A shorter string is quicker to look through than to look up. */
const SHORT = 32;

const known = new WeakMap<StringValue, string | string[]>();

/** Something to index by code point: the text itself, where each character is one UTF-16 unit. */
export function charactersOf(value: StringValue): string | readonly string[] {
  const { text } = value;
  const found = known.get(value);
  if (found) return found;
  const characters = SURROGATE.test(text) ? [...text] : text;
  if (text.length > SHORT) known.set(value, characters);
  return characters;
}

/** A string made of parts with no surrogates needs no looking through, so a loop over a long one stays quick. */
function madeFrom(text: string, parts: readonly StringValue[]): StringValue {
  const value = stringValue(text);
  const isNarrow = (part: StringValue): boolean =>
    typeof (part.text.length > SHORT ? known.get(part) : charactersOf(part)) === 'string';
  if (text.length > SHORT && parts.every(isNarrow)) known.set(value, text);
  return value;
}

export const joinedStrings = (left: StringValue, right: StringValue): StringValue =>
  madeFrom(left.text + right.text, [left, right]);

export function slicedString(value: StringValue, start: number, end: number): StringValue {
  const part = charactersOf(value).slice(start, end);
  return madeFrom(typeof part === 'string' ? part : part.join(''), [value]);
}

/** By code point, where `<` goes by UTF-16 unit. */
export function compareStrings(left: string, right: string): number {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  return Math.sign((left.codePointAt(index) ?? -1) - (right.codePointAt(index) ?? -1));
}
