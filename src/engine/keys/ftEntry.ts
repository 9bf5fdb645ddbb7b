import { LIMITS } from '../limits';
import type { Entry } from '../state';
import { parseUnit } from '../units/unit';
import { afterCursor, beforeCursor, rewrite } from './entry';
import type { KeyAction } from './keys';
import { unitAfterPress } from './unitKey';

/** A digit starts the next part, as in `5'3"`, unless it is a power or the 2 of `inH2O`. */
const REST_OF_UNIT = String.raw`(?:[^\s\d]|(?<=H|\^-?)\d)*`;
const START_OF_UNIT = String.raw`(?:[\p{L}°′″'"]|(?<= )1/[\p{L}(])`;
/** A unit or mark at the end of the text, with the digit before it. */
const LAST_UNIT = new RegExp(String.raw`([\d.]) ?(${START_OF_UNIT}${REST_OF_UNIT})$`, 'u');
const LAST_DECIMALS = /\.\d*$/;
const LAST_EXPONENT = /\d[Ee][-+]?\d*$/;

const WHOLE_INCHES = String.raw`(\d{1,9})(?![\d/]) ?`;
const INCH_FRACTION = String.raw`(\d{1,4})/([1-9]\d{0,3})`;
const INCH_MARK = String.raw`(?<=\d ?)(?: ?in|[″"])`;
/** Each of the three parts may be missing. */
const LAST_INCHES = new RegExp(String.raw`(?<![\d./,])(?:${WHOLE_INCHES})?(?:${INCH_FRACTION})?(?:${INCH_MARK})?$`);

const KEYED_FRACTION = /\d+\/\d+″$/;
/** `3/5`, with no whole number before it. */
const LONE_FRACTION = /(?<![\d./]|\d )(\d+)\/(\d+)$/;
/** The end of `3/` or `3 5/`, which wait for a denominator. */
const OPEN_FRACTION = /(?<=\d)(?: (\d+))?\/$/;

const KEYED_OPERATOR = / [+−×÷] $/;
/** The first digit after a unit came with a space. */
const LAST_CHARACTER = /(?:(?<=[^\d+−×÷]) \d|.)$/su;
/** A bracket or an operator. A hyphen or slash with no spaces is inside a length, and `E+` inside a number. */
const OPERAND_BOUNDARY = /\)|(?<![Ee])[+×÷*(] *| [-−x/] +/g;

function withDigit(text: string, digit: string): string {
  if (digit === '.' && LAST_DECIMALS.test(text)) return text;
  const followsUnit = LAST_UNIT.test(text) && !LAST_EXPONENT.test(text) && !/[\d/^-]$/.test(text);
  return followsUnit ? `${text} ${digit}` : text + digit;
}

function withUnit(text: string, label: string): string {
  const last = /[\d.]$/.test(text) ? null : LAST_UNIT.exec(text);
  const number = last ? text.slice(0, last.index + 1) : text.trimEnd();
  const unit = unitAfterPress(label, last?.[2], ['²', '³']);
  return unit === '°' ? number + unit : `${number} ${unit}`;
}

function mixedNumber(numerator: number, denominator: number): string {
  const whole = Math.floor(numerator / denominator);
  let [top, bottom] = [numerator % denominator, denominator];
  if (top === 0) return String(whole);
  while (top % 2 === 0 && bottom % 2 === 0) [top, bottom] = [top / 2, bottom / 2];
  return whole === 0 ? `${top}/${bottom}` : `${whole} ${top}/${bottom}`;
}

/** A fraction key replaces the fraction of the last inches, and `+1/16` adds to it. */
function withFraction(text: string, { numerator, denominator, adds }: KeyAction & { type: 'fraction' }): string {
  // After degrees an inch mark would mean seconds of arc, so there the fraction is of a degree.
  const mark = text.endsWith('°') ? '°' : '″';
  const measure = text.replace(/°$/, '').replace(OPEN_FRACTION, '');
  const last = LAST_INCHES.exec(measure);
  const start = measure.slice(0, last?.index);
  const [top, bottom] = adds && last?.[2] ? [Number(last[2]), Number(last[3])] : [0, 1];
  const whole = Number(last?.[1] ?? 0);
  const number = mixedNumber((whole * bottom + top) * denominator + numerator * bottom, bottom * denominator);
  const space = /[^-\s(]$/.test(start) ? ' ' : '';
  return start + space + number + mark;
}

/** A second slash turns `3/5` into `3 5/`, the start of a mixed number. */
const withSlash = (text: string): string => (/[\d.]$/.test(text) ? `${text.replace(LONE_FRACTION, '$1 $2')}/` : text);

/** Brackets that have been closed belong to the operand: `(3 + 4)` or `5 W/(m·K)`. */
function lastOperandStart(text: string): number {
  const outerStarts: number[] = [];
  let start = 0;
  for (const { 0: boundary, index } of text.matchAll(OPERAND_BOUNDARY)) {
    if (boundary.startsWith('(')) outerStarts.push(start);
    start = boundary === ')' ? (outerStarts.pop() ?? start) : index + boundary.length;
  }
  return start;
}

function withOtherSign(text: string): string {
  const start = lastOperandStart(text);
  const operand = text.slice(start).trimStart();
  return text.slice(0, start) + (/^[-−]/.test(operand) ? operand.slice(1) : `-${operand}`);
}

/** Takes back what one key wrote. Half a unit would be another unit, and a fraction without its mark no length. */
function withoutLastKey(text: string): string {
  if (KEYED_FRACTION.test(text)) return text.replace(KEYED_FRACTION, '').trimEnd();
  if (OPEN_FRACTION.exec(text)?.[1]) return text.replace(OPEN_FRACTION, '/$1');
  const unit = /\d$/.test(text) ? null : LAST_UNIT.exec(text);
  if (unit) return text.slice(0, unit.index + 1);
  return text.replace(KEYED_OPERATOR.test(text) ? KEYED_OPERATOR : LAST_CHARACTER, '');
}

function edited(text: string, action: KeyAction): string | null {
  switch (action.type) {
    case 'character':
      return withDigit(text, action.text);
    case 'unit':
      return withUnit(text, parseUnit(action.unit).label);
    case 'fraction':
      return withFraction(text, action);
    case 'slash':
      return withSlash(text);
    case 'sign':
      return withOtherSign(text);
    case 'backspace':
      return withoutLastKey(text);
    default:
      return null;
  }
}

/** The FT entry after a key that types, or `null` for a key that does not. */
export function typeInFt(entry: Entry, action: KeyAction): Entry | null {
  const [before, after] = [beforeCursor(entry), afterCursor(entry)];
  // The patterns above try every start, so they are kept from the bulk of a long paste.
  const reach = Math.max(0, before.length - LIMITS.requestLength);
  const text = edited(before.slice(reach), action);
  if (text === null) return null;
  // A sign goes with its last digit: entered alone, it would subtract on the stack.
  if (action.type === 'backspace' && text + after === '-') return rewrite(entry, '');
  // A digit that touched the unit would be read as its power.
  const space = action.type === 'unit' && /^\d/.test(after) ? ' ' : '';
  return rewrite(entry, before.slice(0, reach) + text, space + after);
}

/** Where there is no stack to act on, an operator is written into a sum. A second one takes the place of the first. */
export const typeOperator = (entry: Entry, sign: string): Entry =>
  rewrite(entry, `${beforeCursor(entry).replace(KEYED_OPERATOR, '')} ${sign} `);
