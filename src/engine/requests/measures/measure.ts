import type { Span } from '../../errors';
import { ONE, realOf } from '../../numbers/real';
import { FOOT, INCH } from '../../tape/marks';
import { isLength } from '../../tape/readout';
import { add, compare } from '../../units/arithmetic';
import { isCustomary } from '../../units/baseUnits';
import { sameDims } from '../../units/dims';
import { quantityOf } from '../../units/quantity';
import { cachedByPair, parseUnit, type Unit } from '../../units/unit';
import { realValue, type Quantity } from '../../value';
import type { Cursor } from '../cursor';
import type { RequestHint } from '../hints';
import { fractionText, isProper, type Fraction } from '../numbers/fractions';
import { ROLE_WORDS } from '../words/roles';
import { loneFraction, METRE, readPart, readRestOfInch, readUnsaidOne, type Part } from './part';

/** A number, or a quantity in one part or several: `5 ft 3 1/4 in`. */
export interface Measure extends Span {
  readonly value: Quantity;
  readonly parts: readonly Part[];
}

type UnitPart = Part & { readonly unit: Unit };

const YARD = parseUnit('yd');
const CENTIMETRE = parseUnit('cm');
const MOST_BARE_INCHES = 99;

const hasUnit = (part: Part): part is UnitPart => part.unit !== null;

/** Why the second unit cannot follow the first in one measure, or `null` if it can. */
const misfit = cachedByPair((first, second): RequestHint | null => {
  if (first === second) return { code: 'unitRepeated' };
  const alike = sameDims(first.dims, second.dims) && first.angle === second.angle && !first.offset && !second.offset;
  if (!alike) return { code: 'unlikeParts' };
  return compare(quantityOf(ONE, first), quantityOf(ONE, second)) > 0 ? null : { code: 'partsOutOfOrder' };
});

/** The two parts with something else between them. */
const linked = (cursor: Cursor, last: Part, link: string, part: Part): string =>
  cursor.quote(last) + link + cursor.quote(part);

const across = (last: Part, part: Part): Span => ({ start: last.start, end: part.end });

function askJoinOrSubtract(cursor: Cursor, last: UnitPart, part: Part, join: string): never {
  const [minus] = ROLE_WORDS.minus[cursor.options.settings.locale].split('|');
  const choices = [join, ` ${minus} `].map((link) => linked(cursor, last, link, part));
  return cursor.ask({ code: 'joinOrSubtract' }, across(last, part), choices);
}

/** `5'-3"` and `2m-30cm` are written as one length is. `10'-18"` and `2.4m-30cm` are not, and may well subtract. */
function joinsByHyphen(last: UnitPart, part: UnitPart): boolean {
  const rest = quantityOf(part.amount.value, part.unit);
  const takesHyphens = isLength(rest) || (last.unit.angle === 1 && part.marked);
  const sameSystem = isCustomary(last.unit.factors) === isCustomary(part.unit.factors);
  return takesHyphens && sameSystem && last.amount.value.isInteger() && compare(rest, quantityOf(ONE, last.unit)) < 0;
}

/** The part after a dash, or `null` where the dash subtracts. */
function readDashedPart(cursor: Cursor, last: UnitPart): UnitPart | null {
  const spaces = Number(cursor.take().spaced) + Number(cursor.peek().spaced);
  if (spaces > 0 && (last.unit !== FOOT || (spaces === 2 && !last.marked))) return null;
  const part = readPart(cursor, last.unit);
  if (!part) return null;

  if (spaces > 0) {
    if (!hasUnit(part) || part.unit !== INCH || (spaces === 2 && !part.marked)) return null;
    return part.amount.value.isZero() ? part : askJoinOrSubtract(cursor, last, part, ' ');
  }
  if (!hasUnit(part)) {
    return last.unit === FOOT || loneFraction(part) ? withImpliedUnit(cursor, last, part, false) : null;
  }
  if (part.unit === INCH && last.unit === INCH && loneFraction(part) && !last.amount.fraction) {
    askJoinOrSubtract(cursor, last, part, ' + ');
  }
  if (misfit(last.unit, part.unit)) return null;
  return joinsByHyphen(last, part) ? part : askJoinOrSubtract(cursor, last, part, ' ');
}

function askAfterMetres(cursor: Cursor, last: UnitPart, part: Part, digits: string): never {
  const metres = last.amount.whole;
  const choices = [
    digits.length === 1 ? `${metres}.${digits} m` : `${metres} m ${digits} mm`,
    `${metres} m ${digits} cm`,
  ];
  return cursor.ask({ code: 'unitMissing' }, across(last, part), choices);
}

/** However they are joined to feet, eighths are likely of an inch, and a surveyor's tenths of a foot. */
function askIfOtherUnit(cursor: Cursor, last: UnitPart, part: Part, fraction: Fraction, afterAnd: boolean): void {
  const denominator = Number(fraction.denominator);
  const doubtful = afterAnd ? denominator % 8 === 0 : denominator % 10 === 0;
  if (!doubtful || !cursor.options.typed) return;
  const choices = ['″', ' ft'].map((unit) => `${cursor.quote(last)} + ${fractionText(fraction)}${unit}`);
  const span = across(last, part);
  cursor.ask(
    { code: 'twoUnits' },
    span,
    choices.map((choice) => cursor.reading(span, `(${choice})`, choice)),
  );
}

/** Dictation can turn "three sixteenths" into `316`, so a number that long must name its unit. */
function asInches(cursor: Cursor, part: Part): UnitPart {
  if (cursor.options.typed && part.amount.value.greaterThan(MOST_BARE_INCHES)) {
    cursor.refuse({ code: 'unitMissing' }, part, [cursor.reading(part, `${cursor.quote(part)}″`)]);
  }
  return { ...part, unit: INCH };
}

/** A bare number after feet is inches, two digits after metres are centimetres, and "and a half" keeps the unit. */
function withImpliedUnit(cursor: Cursor, last: UnitPart, part: Part, afterAnd: boolean): UnitPart {
  const fraction = loneFraction(part);
  const { whole } = part.amount;
  if (fraction && !isProper(fraction)) cursor.refuse({ code: 'improperPart' }, part);

  if (last.unit === FOOT) {
    if (fraction) askIfOtherUnit(cursor, last, part, fraction, afterAnd);
    if (!fraction || !afterAnd) return asInches(cursor, part);
  }
  if (last.amount.whole === undefined || last.amount.fraction) cursor.refuse({ code: 'unitMissing' }, part);
  if (fraction) return { ...part, unit: last.unit };
  if (last.unit !== METRE || whole === undefined || whole.length > 3) cursor.refuse({ code: 'unitMissing' }, part);
  if (whole.length === 2) return { ...part, unit: CENTIMETRE };
  return part.amount.fraction
    ? cursor.refuse({ code: 'unitMissing' }, part)
    : askAfterMetres(cursor, last, part, whole);
}

/** Before a metric unit, `'` is no foot mark: Spain writes 2.5 cm as `2'5 cm`, and Switzerland 1250 mm as `1'250 mm`. */
function askIfApostrophe(cursor: Cursor, last: UnitPart, part: UnitPart): void {
  const [whole, digits] = [last.amount.whole, part.amount.whole];
  if (last.unit !== FOOT || part.unit === INCH || !whole || !digits) return;
  const links = digits.length === 3 ? ['.', ''] : ['.', '′ + '];
  cursor.ask(
    { code: 'twoValues' },
    across(last, part),
    links.map((link) => whole + link + cursor.quote(part)),
  );
}

/** "One metre oh five" */
function readZeroAndDigit(cursor: Cursor): UnitPart | null {
  const zero = cursor.take();
  const { meaning, end } = cursor.take();
  if (zero.meaning.cardinal !== 0 || meaning.cardinal === undefined || meaning.cardinal > 9) return null;
  return { amount: { value: realOf(meaning.cardinal) }, unit: CENTIMETRE, marked: false, start: zero.start, end };
}

function readNextPart(cursor: Cursor, last: UnitPart): UnitPart | null {
  const { text } = cursor.peek();
  if (cursor.done || text === '+') return null;
  if (text === '-' || (last.marked && cursor.hasTight('—'))) return readDashedPart(cursor, last);
  cursor.skip('with');
  const afterAnd = cursor.skip('and');
  if (cursor.has('point')) return null;
  const centimetres = last.unit === METRE ? cursor.tryTo(readZeroAndDigit) : null;
  if (centimetres) return centimetres;

  const part = (last.unit === INCH && afterAnd && cursor.tryTo(readRestOfInch)) || readPart(cursor, last.unit);
  if (!part) return null;
  if (!hasUnit(part)) return withImpliedUnit(cursor, last, part, afterAnd);
  if (last.marked && last.end === part.start) askIfApostrophe(cursor, last, part);
  const hint = misfit(last.unit, part.unit);
  if (!hint) return part;
  const sum = cursor.reading(across(last, part), linked(cursor, last, ' + ', part));
  return cursor.refuse(hint, part, hint.code === 'unlikeParts' ? undefined : [sum]);
}

function total(parts: readonly UnitPart[]): Quantity {
  const last = parts[parts.length - 1];
  const inFeet = parts[0].unit === FOOT || parts[0].unit === YARD;
  const tape = last.unit === INCH && (inFeet || (parts[0].unit === INCH && last.amount.fraction !== undefined));
  const { magnitude } = parts.map(({ amount, unit }) => quantityOf(amount.value, unit)).reduce(add);
  return quantityOf(magnitude, parts[0].unit, tape);
}

export function readMeasure(cursor: Cursor): Measure | null {
  const first = readPart(cursor) ?? cursor.tryTo(readUnsaidOne);
  if (!first) return null;
  const { start, end } = first;
  if (!hasUnit(first)) return { value: realValue(first.amount.value), parts: [first], start, end };
  const parts = [first];
  const readMore = (): UnitPart | null => readNextPart(cursor, parts[parts.length - 1]);
  for (let part = cursor.tryTo(readMore); part; part = cursor.tryTo(readMore)) parts.push(part);
  return { value: total(parts), parts, start, end: cursor.peek(-1).end };
}
