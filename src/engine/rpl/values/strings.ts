import type { StringValue } from '../../value';
import { stringValue } from '../objects';
import { stringSource } from '../syntax/stringLiterals';

interface Makeup {
  /** No character takes two UTF-16 units. */
  readonly isNarrow: boolean;
  /** How many characters its escapes add to its source. */
  readonly escapes: number;
}

/** A shorter string is quicker to look through than to look up. */
const SHORT = 32;

/** Made from strings that were known, so that a loop over a long string never looks through it again. */
class KnownString implements StringValue {
  readonly kind = 'string';

  constructor(
    readonly text: string,
    readonly makeup: Makeup,
  ) {}
}

const PLAIN: Makeup = { isNarrow: true, escapes: 0 };

const makeups = new WeakMap<StringValue, Makeup>();
const wideCharacters = new WeakMap<StringValue, readonly string[]>();

export function makeupOf(value: StringValue): Makeup {
  if (value instanceof KnownString) return value.makeup;
  const { text } = value;
  if (text.length <= SHORT && /^[\w ,.]*$/.test(text)) return PLAIN;
  const known = makeups.get(value);
  if (known) return known;
  const makeup = { isNarrow: !/[\ud800-\udfff]/.test(text), escapes: stringSource(text).length - `"${text}"`.length };
  if (text.length > SHORT) makeups.set(value, makeup);
  return makeup;
}

/** Something to index by code point. */
export function charactersOf(value: StringValue): string | readonly string[] {
  if (makeupOf(value).isNarrow) return value.text;
  const characters = wideCharacters.get(value) ?? [...value.text];
  if (characters.length > SHORT) wideCharacters.set(value, characters);
  return characters;
}

export function joinedStrings(left: StringValue, right: StringValue): StringValue {
  const text = left.text + right.text;
  if (text.length <= SHORT) return stringValue(text);
  const first = makeupOf(left);
  const second = makeupOf(right);
  return new KnownString(text, {
    isNarrow: first.isNarrow && second.isNarrow,
    escapes: first.escapes + second.escapes,
  });
}

export function slicedString(value: StringValue, start: number, end: number): StringValue {
  const part = charactersOf(value).slice(start, end);
  if (typeof part !== 'string') return stringValue(part.join(''));
  const makeup = makeupOf(value);
  return part.length > SHORT && makeup.escapes === 0 ? new KnownString(part, makeup) : stringValue(part);
}

/** By code point, where `<` goes by UTF-16 unit. */
export function compareStrings(left: string, right: string): number {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  return Math.sign((left.codePointAt(index) ?? -1) - (right.codePointAt(index) ?? -1));
}
