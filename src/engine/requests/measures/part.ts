import type { Span } from '../../errors';
import { ONE } from '../../numbers/real';
import { FOOT, INCH } from '../../tape/marks';
import { parseUnit, type Unit } from '../../units/unit';
import type { Cursor } from '../cursor';
import { amountOf, readAmount, startsNumber, type Amount } from '../numbers/amount';
import {
  fractionOf,
  fractionText,
  isProper,
  isTapeFraction,
  readSpokenFraction,
  type Fraction,
} from '../numbers/fractions';
import { isMark, readUnit, takesArticle } from './unitPhrase';

/** One number of a measure, with its unit if it was given one. */
export interface Part extends Span {
  readonly amount: Amount;
  readonly unit: Unit | null;
  /** Its unit is `'` or `"`. */
  readonly marked: boolean;
}

export const loneFraction = ({ amount }: Part): Fraction | undefined =>
  amount.whole === undefined ? amount.fraction : undefined;

export const METRE = parseUnit('m');
const MIL = parseUnit('mil');
const MILLILITRE = parseUnit('mL');
/** No film or sheet is sold by more thousandths of an inch than this. */
const THICKEST_IN_MILS = 250;

export const hasSlang = (unit: Unit): boolean => unit === MIL || unit === MILLILITRE;

/** After degrees, the marks for feet and inches and the words for times are minutes and seconds of arc. */
const IN_AN_ANGLE = new Map([
  [FOOT, parseUnit('arcmin')],
  [INCH, parseUnit('arcs')],
  [parseUnit('min'), parseUnit('arcmin')],
  [parseUnit('s'), parseUnit('arcs')],
]);

/** "Of an inch", "de pulgada", or RPL's `_in`. */
function readLinkedUnit(cursor: Cursor): Unit | null {
  if (cursor.peek().text === '_') cursor.take();
  const isShare = cursor.skip('of');
  const hasArticle =
    (takesArticle(cursor.peek(1)) || (isShare && cursor.peek(1).meaning.unit)) && cursor.skip('article');
  const unit = readUnit(cursor);
  // "Half of a foot and a half" halves all that follows.
  return isShare && hasArticle && (cursor.has('and') || startsNumber(cursor.peek())) ? null : unit;
}

/** A stacked fraction that is copied from a drawing loses its space: 3 1/2″ comes as `31/2"`. */
function askIfRunTogether(cursor: Cursor, { value, whole, fraction }: Amount, span: Span): void {
  if (!fraction || whole !== undefined || !cursor.options.typed) return;
  const { numerator, denominator } = fraction;
  // Sixteenths are counted on past the inch, so 17/16″ is as likely meant as 13/16″ is.
  if (isProper(fraction) || (Number(denominator) >= 16 && value.lessThan(2))) return;
  const mixed = [1, 2]
    .filter((length) => length < numerator.length && numerator.at(-length) !== '0')
    .map((length) => ({ front: numerator.slice(0, -length), rest: fractionOf(numerator.slice(-length), denominator) }))
    .filter(({ rest }) => isTapeFraction(rest))
    .map(({ front, rest }) => `${front} ${fractionText(rest)}`);
  if (mixed.length === 0) return;
  const quotient = `${numerator} ÷ ${denominator}`;
  cursor.ask({ code: 'twoValues' }, span, [...mixed, cursor.reading(span, `(${quotient})`, quotient)]);
}

/** On site, "2440 mil" is millimetres, and a Spanish quote gives linear metres as `14,50 ml`. */
function askIfSiteSlang(cursor: Cursor, { value, whole }: Amount, unit: Unit): void {
  const word = cursor.peek(-1);
  const { typed, settings } = cursor.options;
  const isSlang =
    unit === MIL
      ? /^mils?$/.test(word.key) && value.greaterThan(THICKEST_IN_MILS)
      : word.text === 'ml' && settings.locale === 'es' && whole === undefined;
  if (!typed || !isSlang) return;
  cursor.ask({ code: 'twoUnits' }, word, unit === MIL ? ['mm', 'thou'] : ['m', 'mL']);
}

/** `after` is the unit of the part before, if there is one. */
export function readPart(cursor: Cursor, after?: Unit): Part | null {
  const { start } = cursor.peek();
  const amount = readAmount(cursor);
  if (!amount) return null;
  const { end } = cursor.peek(-1);
  const marked = isMark(cursor.peek());
  let unit = cursor.tryTo(readLinkedUnit);
  if (unit && after?.angle === 1 && (marked || unit.dims[0] === 0)) unit = IN_AN_ANGLE.get(unit) ?? unit;
  if (unit === INCH) askIfRunTogether(cursor, amount, { start, end });
  if (unit && hasSlang(unit)) askIfSiteSlang(cursor, amount, unit);
  return { amount, unit, marked, start, end: cursor.peek(-1).end };
}

/** After inches, "y treinta y tres sesenta y cuatroavos" is 33/64, since no whole number could stand there. */
export function readRestOfInch(cursor: Cursor): Part | null {
  const first = cursor.peek();
  const fraction = readSpokenFraction(cursor);
  return fraction && !cursor.tryTo(readLinkedUnit)
    ? { amount: amountOf(fraction), unit: null, marked: false, ...cursor.spanFrom(first) }
    : null;
}

/** One of a unit goes unsaid in "inch and a half" and "metro ochenta". */
export function readUnsaidOne(cursor: Cursor): Part | null {
  const { start, meaning } = cursor.peek();
  const unit = meaning.singular ? readUnit(cursor) : null;
  const goesOn = cursor.has('and') || (unit === METRE && cursor.peek().meaning.cardinal !== undefined);
  return unit && goesOn
    ? { amount: { value: ONE, whole: '1' }, unit, marked: false, start, end: cursor.peek(-1).end }
    : null;
}
