import { STRUCTURE_TEXT } from '../commands/prg';
import { findCommand } from '../commands/table';
import { algebraicForm } from '../rpl/operators';
import type { Entry } from '../state';
import { NAMED_DIMENSIONS } from '../units/dimensions';
import { afterCursor, beforeCursor, rewrite } from './entry';
import { BRACKET_PAIRS, type KeyAction } from './keys';
import { isQuoted, placeAfter, type Place } from './rplPlace';
import { unitAfterPress } from './unitKey';

// What may stand just before the cursor.
const LAST_NUMBER = /(?<![\p{L}\d.])[\d.]+(?:E-?\d+)?$/u;
const LAST_QUANTITY = /(^|[\s«{])(-?)([\d.]+(?:_[^\s«{]*)?)$/;
const LAST_EXPONENT = /(\dE)(-?)(\d*)$/;
const LAST_UNIT = /_([^\s_]*)$/;
const LAST_FACTOR = /(?:(?<![\p{L}\d.])(?:[\d.]+|[xπe])|[)!])$/u;
const LAST_ARGUMENT = /[\p{L}\d.)!]$/u;
const LAST_LIST_ITEM = /[^\s{}] *$/;
const LAST_DELIMITER = /['"»}]$/;

// What may stand just after it.
const REST_OF_ALGEBRAIC = /^[^'‘’]*['‘’]/;
const NEXT_STRUCTURE_WORD = /^([)'}\s]*)([A-Z]+) ?/;
const EMPTY_PROGRAM = /^ *« +»/;
const START_OF_EMPTY_PROGRAM = /^ *« (?= »)/;
const END_OF_LIST = /^ *\}/;
const END_OF_ARGUMENT = /^[,)]/;

// What may follow a `_`.
const SINGLE_UNIT = /^[\p{L}°]+(?:\^\d)?$/u;
const UNFINISHED_UNIT = /^(?:[^-+=,]*[*/(])?$/;
const FINISHED_UNIT = /(?:[\p{L}°)]|\^\d)$/u;

const textAfterUnitMark = (entry: Entry): string | undefined => LAST_UNIT.exec(beforeCursor(entry))?.[1];

/** The unit before the cursor, if one key could have typed it. In an algebraic, `_ft*2` is more than a unit. */
function keyedUnit(entry: Entry): string | undefined {
  const text = textAfterUnitMark(entry) ?? '';
  return SINGLE_UNIT.test(text) || NAMED_DIMENSIONS.some(({ units }) => units.includes(text)) ? text : undefined;
}

const insert = (entry: Entry, text: string, closing: string = ''): Entry =>
  rewrite(entry, beforeCursor(entry) + text, closing + afterCursor(entry));

/** Spaced off from its neighbours. */
function insertWord(entry: Entry, text: string, closing: string = ''): Entry {
  const space = /\S$/.test(beforeCursor(entry)) ? ' ' : '';
  return insert(entry, space + text, closing && /^\S/.test(afterCursor(entry)) ? `${closing} ` : closing);
}

/** In an algebraic, 2 then x is a product, as on paper. */
const insertOperand = (entry: Entry, text: string, closing: string = ''): Entry =>
  insert(entry, LAST_FACTOR.test(beforeCursor(entry)) || keyedUnit(entry) ? `*${text}` : text, closing);

function insertName(entry: Entry, name: string, place: Place): Entry {
  if (place === 'string') return insert(entry, name);
  return place === 'algebraic' ? insertOperand(entry, name) : insertWord(entry, `${name} `);
}

/** The key that opens a structure types the whole of it, so the keys of its later words step past them. */
function insertStructure(entry: Entry, name: string, whole: string): Entry {
  const after = afterCursor(entry);
  const [ahead = '', closings = '', word] = NEXT_STRUCTURE_WORD.exec(after) ?? [];
  if (word === name || (word === 'NEXT' && name === 'STEP')) {
    return rewrite(
      entry,
      `${(beforeCursor(entry) + closings).trimEnd()} ${name} `,
      after.slice(ahead.length).replace(/^(?=\S)/, ' '),
    );
  }
  return insertWord(entry, `${name} `, whole.slice(name.length + 1));
}

function insertCommand(entry: Entry, name: string, place: Place): Entry | null {
  const structure = STRUCTURE_TEXT.get(name);
  if (structure && !isQuoted(place)) return insertStructure(entry, name, structure);
  if (place !== 'algebraic') return place === 'line' ? null : insertName(entry, name, place);

  const command = findCommand(name);
  switch (command && algebraicForm(command)) {
    case 'infix':
    case 'postfix':
      return insert(entry, /^[A-Z]/.test(name) ? ` ${name} ` : name);
    case 'prefix':
      return insert(entry, `${name} `);
    case 'call':
      return insertOperand(entry, `${name}(`, `${','.repeat((command?.takes.length ?? 1) - 1)})`);
    case 'bare':
      return insertOperand(entry, name);
    default: {
      // A command that no algebraic can hold, such as STO, belongs after the closing quote.
      const outside = stepPast(entry, REST_OF_ALGEBRAIC);
      return outside && insertCommand(outside, name, placeAfter(beforeCursor(outside)));
    }
  }
}

function stepPast(entry: Entry, closing: RegExp): Entry | null {
  const passed = closing.exec(afterCursor(entry));
  return passed && { ...entry, cursor: entry.cursor + passed[0].length };
}

/** The key that opened quotes or brackets also steps out of them, on to a function's next argument, or into the body of `→`. */
function insertBrackets(entry: Entry, open: string, close: string, place: Place): Entry {
  const before = beforeCursor(entry);
  switch (open.trim()) {
    case "'":
      if (place === 'algebraic') return stepPast(entry, REST_OF_ALGEBRAIC) ?? insert(entry, close);
      // The body of `→` may be an algebraic, in place of the empty program that its key typed.
      return insertWord(rewrite(entry, before, afterCursor(entry).replace(EMPTY_PROGRAM, '')), open, close);
    case '«':
      return stepPast(entry, START_OF_EMPTY_PROGRAM) ?? insertWord(entry, open, close);
    case '{':
      return (LAST_LIST_ITEM.test(before) && stepPast(entry, END_OF_LIST)) || insertWord(entry, open, close);
    default: {
      const insertPair = place === 'algebraic' ? insertOperand : insert;
      return (LAST_ARGUMENT.test(before) && stepPast(entry, END_OF_ARGUMENT)) || insertPair(entry, open, close);
    }
  }
}

function insertCharacter(entry: Entry, text: string, place: Place): Entry {
  const startsObject = /[\d.]/.test(text) && !isQuoted(place);
  const afterObject = LAST_DELIMITER.test(beforeCursor(entry)) || FINISHED_UNIT.test(textAfterUnitMark(entry) ?? '');
  return startsObject && afterObject ? insertWord(entry, text) : insert(entry, text);
}

function insertUnit(entry: Entry, unit: string): Entry | null {
  const before = beforeCursor(entry);
  const replaced = keyedUnit(entry);
  if (replaced) return rewrite(entry, before.slice(0, -replaced.length) + unitAfterPress(unit, replaced, ['^2', '^3']));
  const begun = textAfterUnitMark(entry);
  if (begun !== undefined && UNFINISHED_UNIT.test(begun)) return insert(entry, unit);
  return LAST_NUMBER.test(before) && !FINISHED_UNIT.test(begun ?? '') ? insert(entry, `_${unit}`) : null;
}

function changeSign(entry: Entry, place: Place): Entry | null {
  const before = beforeCursor(entry);
  const flipped = (_: string, start: string, minus: string, digits: string): string =>
    start + (minus ? '' : '-') + digits;
  if (LAST_EXPONENT.test(before)) return rewrite(entry, before.replace(LAST_EXPONENT, flipped));
  if (isQuoted(place)) return insert(entry, '-');
  if (LAST_QUANTITY.test(before)) return rewrite(entry, before.replace(LAST_QUANTITY, flipped));
  return insertCommand(entry, 'NEG', place);
}

function erase(entry: Entry): Entry {
  const [before, after] = [beforeCursor(entry), afterCursor(entry)];
  const emptyPair = BRACKET_PAIRS.find(([open, close]) => before.endsWith(open) && after.startsWith(close));
  if (emptyPair) return rewrite(entry, before.slice(0, -emptyPair[0].length), after.slice(emptyPair[1].length));
  return before ? rewrite(entry, before.replace(/.$/su, '')) : rewrite(entry, '', after.replace(/^./su, ''));
}

/** The command line after a key that types, or `null` where the key is to run instead. */
export function typeInRpl(entry: Entry, action: KeyAction): Entry | null {
  const place = placeAfter(beforeCursor(entry));
  switch (action.type) {
    case 'character':
      return insertCharacter(entry, action.text, place);
    case 'brackets':
      return insertBrackets(entry, action.open, action.close, place);
    case 'name':
      return insertName(entry, action.name, place);
    case 'variable':
      return place === 'line' ? null : insertName(entry, action.name, place);
    case 'constant':
      if (place === 'line') return null;
      return insertName(entry, place === 'algebraic' ? `CONST(${action.name})` : `'${action.name}' CONST`, place);
    case 'command':
      return insertCommand(entry, action.name, place);
    case 'unit':
      return insertUnit(entry, action.unit) ?? (place === 'line' ? null : insertName(entry, `1_${action.unit}`, place));
    case 'sign':
      return changeSign(entry, place);
    case 'backspace':
      return erase(entry);
    default:
      return null;
  }
}
