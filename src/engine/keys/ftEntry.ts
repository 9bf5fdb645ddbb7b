import type { Entry } from '../state';
import { parseUnit, unitLabel } from '../units/unit';
import { beforeCursor, rewrite } from './entry';
import type { KeyAction } from './keys';

/** A unit or mark at the end of the text, with the digit before it. */
const LAST_UNIT = /([\d.]) ?([\p{L}°′″'"]\S*|(?<= )1\/[\p{L}(]\S*)$/u;
/** Whole inches, a fraction and an inch mark at the end of the text. Each may be missing. */
const LAST_INCHES = /(?<![\d./,])(?:(\d{1,9})(?![\d/]) ?)?(?:(\d{1,4})\/([1-9]\d{0,3}))?(?:(?<=\d ?)(?: ?in|[″"]))?$/;
/** Where the last operand of a sum starts. A hyphen or slash with no spaces is inside a length. */
const BEFORE_LAST_OPERAND = /^.*(?:(?<![Ee])[+×÷*(] *| [-−x/] +)/;

function withDigit(text: string, digit: string): string {
  if (digit === '.' && /\.\d*$/.test(text)) return text;
  const inExponent = /\d[Ee][-+]?\d*$/.test(text);
  return LAST_UNIT.test(text) && !inExponent && !/[\d/^-]$/.test(text) ? `${text} ${digit}` : text + digit;
}

/** The same unit again gives its square, then its cube. Another unit takes its place. */
function withUnit(text: string, label: string): string {
  const last = /[\d.]$/.test(text) ? null : LAST_UNIT.exec(text);
  const number = last ? text.slice(0, last.index + 1) : text.trimEnd();
  const powers = /^\p{L}+$/u.test(label) ? [label, `${label}²`, `${label}³`] : [label];
  const unit = powers[(powers.indexOf(last?.[2] ?? '') + 1) % powers.length];
  return unit === '°' ? number + unit : `${number} ${unit}`;
}

function inchesText(numerator: number, denominator: number): string {
  const whole = Math.floor(numerator / denominator);
  let [top, bottom] = [numerator % denominator, denominator];
  if (top === 0) return `${whole}″`;
  while (top % 2 === 0 && bottom % 2 === 0) [top, bottom] = [top / 2, bottom / 2];
  return whole === 0 ? `${top}/${bottom}″` : `${whole} ${top}/${bottom}″`;
}

/** A fraction key replaces the fraction of the last inches, and `+1/16` adds to it. */
function withFraction(text: string, { numerator, denominator, adds }: KeyAction & { type: 'fraction' }): string {
  const last = LAST_INCHES.exec(text);
  const start = text.slice(0, last?.index);
  const [top, bottom] = adds && last?.[2] ? [Number(last[2]), Number(last[3])] : [0, 1];
  const whole = Number(last?.[1] ?? 0);
  const inches = inchesText((whole * bottom + top) * denominator + numerator * bottom, bottom * denominator);
  return /(^|[-\s(])$/.test(start) ? start + inches : `${start} ${inches}`;
}

/** A second slash turns `3/5` into `3 5/`, the start of a mixed number. */
function withSlash(text: string): string {
  if (!/(?<![\d.])\d+$/.test(text) || /\d \d+\/\d+$/.test(text)) return text;
  return `${text.replace(/(\d)\/(\d+)$/, '$1 $2')}/`;
}

function withOtherSign(text: string): string {
  const start = BEFORE_LAST_OPERAND.exec(text)?.[0] ?? '';
  const operand = text.slice(start.length).trimStart();
  return start + (/^[-−]/.test(operand) ? operand.slice(1) : `-${operand}`);
}

/** Takes back what one key wrote. Half a unit would be another unit, and a fraction without its mark no length. */
function withoutLastKey(text: string): string {
  const unit = /\d$/.test(text) ? null : LAST_UNIT.exec(text);
  const fraction = /\d+\/\d+″$/.exec(text);
  if (fraction) return text.slice(0, fraction.index).trimEnd();
  return unit ? text.slice(0, unit.index + 1) : text.replace(/(?: [+−×÷] |(?<=[^\d+−×÷]) \d|.)$/su, '');
}

function edited(text: string, action: KeyAction): string | null {
  switch (action.type) {
    case 'character':
      return withDigit(text, action.text);
    case 'unit':
      return withUnit(text, unitLabel(parseUnit(action.unit)));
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
  const text = edited(beforeCursor(entry), action);
  return text === null ? null : rewrite(entry, text);
}
