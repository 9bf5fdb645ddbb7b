import { STRUCTURE_TEXT } from '../commands/prg';
import { findCommand } from '../commands/table';
import { algebraicForm } from '../rpl/operators';
import type { Entry } from '../state';
import { afterCursor, beforeCursor, rewrite } from './entry';
import { BRACKET_PAIRS, type KeyAction } from './keys';

/** What the cursor stands in. `deferred` is a program, list or structure, where a key types its word. */
type Place = 'line' | 'deferred' | 'algebraic' | 'string';

const QUOTED = /["“”][^"“”]*["“”]?|['‘’][^'‘’]*['‘’]?/g;
const REST_OF_ALGEBRAIC = /^[^'‘’]*['‘’]/;
const LAST_NUMBER = /(^|[\s«{])(-?)([\d.]+(?:_\S*)?)?$/;
const ENDS_IN_OPERAND = /(?:(?<![\p{L}\d.])(?:[\d.]+|[xπe])|[)!])$/u;

function placeOf(before: string): Place {
  const last = [...before.matchAll(QUOTED)].at(-1)?.[0] ?? '';
  if (/^['‘’][^'‘’]*$/.test(last)) return 'algebraic';
  if (/^["“”][^"“”]*$/.test(last)) return 'string';
  const bare = before.replace(QUOTED, ' ');
  const count = (pattern: RegExp): number => bare.match(pattern)?.length ?? 0;
  const inStructure = bare.split(/\s+/).some((word) => STRUCTURE_TEXT.has(word));
  return inStructure || count(/«|<<|\{/g) > count(/»|>>|\}/g) ? 'deferred' : 'line';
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
  insert(entry, ENDS_IN_OPERAND.test(beforeCursor(entry)) ? `*${text}` : text, closing);

function insertName(entry: Entry, name: string, place: Place): Entry {
  if (place === 'string') return insert(entry, name);
  return place === 'algebraic' ? insertOperand(entry, name) : insertWord(entry, `${name} `);
}

/** The key that opens a structure types the whole of it, so the keys of its later words step past them. */
function insertStructure(entry: Entry, name: string, whole: string): Entry {
  const after = afterCursor(entry);
  const [ahead = '', closings = '', word] = /^([)'}\s]*)([A-Z]+) ?/.exec(after) ?? [];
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
  if (structure && (place === 'line' || place === 'deferred')) return insertStructure(entry, name, structure);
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
      return outside && insertCommand(outside, name, placeOf(beforeCursor(outside)));
    }
  }
}

function stepPast(entry: Entry, closing: RegExp): Entry | null {
  const passed = closing.exec(afterCursor(entry));
  return passed && { ...entry, cursor: entry.cursor + passed[0].length };
}

/** The key that opened quotes or brackets also steps out of them, on to a function's next argument, or into the body of `→`. */
function insertBrackets(entry: Entry, open: string, close: string, place: Place): Entry {
  if (place === 'algebraic' && open === "'") return stepPast(entry, REST_OF_ALGEBRAIC) ?? insert(entry, close);
  const after = afterCursor(entry);
  // The body of `→` may be an algebraic, in place of the empty program that its key typed.
  if (open === "'") return insertWord(rewrite(entry, beforeCursor(entry), after.replace(/^ *« +»/, '')), open, close);
  if (open === '« ') return stepPast(entry, /^ *« (?= »)/) ?? insertWord(entry, open, close);
  if (open === '{ ' && /[^\s{}] *$/.test(beforeCursor(entry)))
    return stepPast(entry, /^ *\}/) ?? insertWord(entry, open, close);
  if (open !== '(') return insertWord(entry, open, close);
  const stepped = /[\p{L}\d.)!]$/u.test(beforeCursor(entry)) ? stepPast(entry, /^[,)]/) : null;
  return stepped ?? (place === 'algebraic' ? insertOperand : insert)(entry, open, close);
}

function insertCharacter(entry: Entry, text: string, place: Place): Entry {
  const startsObject = /[\d.]/.test(text) && (place === 'line' || place === 'deferred');
  const afterObject = /(?:['"»}]|_\S*(?:[\p{L}°)]|\^\d))$/u.test(beforeCursor(entry));
  return startsObject && afterObject ? insertWord(entry, text) : insert(entry, text);
}

/** The same unit again gives its square, then its cube. */
function insertUnit(entry: Entry, unit: string): Entry | null {
  const before = beforeCursor(entry);
  const powers = /^\p{L}+$/u.test(unit) ? [unit, `${unit}^2`, `${unit}^3`] : [unit];
  const power = powers.findIndex((each) => before.endsWith(`_${each}`));
  if (power >= 0) return rewrite(entry, before.slice(0, -powers[power].length) + powers[(power + 1) % powers.length]);
  if (/_(?:\S*[*/(])?$/.test(before)) return insert(entry, unit);
  const number = /(?<![\p{L}\d.])[\d.]+(?:E-?\d+)?(_[^\s'+]*)?$/u.exec(before);
  return number && rewrite(entry, `${before.slice(0, before.length - (number[1]?.length ?? 0))}_${unit}`);
}

function changeSign(entry: Entry, place: Place): Entry | null {
  const before = beforeCursor(entry);
  const flipped = (_: string, start: string, minus: string, digits: string = ''): string =>
    start + (minus ? '' : '-') + digits;
  if (/\dE-?\d*$/.test(before)) return rewrite(entry, before.replace(/(E)(-?)(\d*)$/, flipped));
  if (place === 'algebraic' || place === 'string') return insert(entry, '-');
  if (LAST_NUMBER.exec(before)?.[3]) return rewrite(entry, before.replace(LAST_NUMBER, flipped));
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
  const place = placeOf(beforeCursor(entry));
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
