import { formatReal } from '../numbers/format';
import { checked, DIGITS } from '../numbers/real';
import type { Denominator, Settings } from '../settings';
import { converted } from '../units/conversion';
import { LENGTH, sameDims } from '../units/dims';
import { quantityOf } from '../units/quantity';
import type { Quantity, UnitValue, Value } from '../value';
import { FINEST_DENOMINATOR, FOOT, INCH, inMarks, partsOf, tapeText, type TapeParts } from './marks';

export interface TapeReadout {
  readonly text: string;
  /** The length falls between two marks. */
  readonly rounded: boolean;
  /** Where the blade is marked, in inches from its hook, after rounding. `null` for a length too long to draw. */
  readonly inches: number | null;
  /** `null` where the 32 digits end before the fraction of an inch. */
  readonly parts: TapeParts | null;
}

/** Up to this many digits of marks, a plain number holds each one exactly. */
const MOST_DRAWN_DIGITS = 12;

export const isLength = (value: Value): value is UnitValue =>
  value.kind === 'unit' && sameDims(value.unit.dims, LENGTH);

/** `null` for anything but a length. */
export function tapeReadout(value: Value, settings: Settings): TapeReadout | null {
  if (!isLength(value)) return null;
  const { fractionDenominator: denominator, inchesOnly } = settings;
  const exact = inMarks(value, denominator);
  if (exact.e >= DIGITS) {
    const size = formatReal(converted(value.magnitude, value.unit, inchesOnly ? INCH : FOOT), settings);
    return { text: size + (inchesOnly ? '″' : '′'), rounded: true, inches: null, parts: null };
  }
  const marks = exact.round();
  const parts = partsOf(marks, denominator, inchesOnly);
  const inches = marks.e < MOST_DRAWN_DIGITS ? checked(marks).toNumber() / denominator : null;
  return { text: tapeText(parts), rounded: !marks.equals(exact), inches, parts };
}

/** How the stack shows a length that was entered as on a tape, or `null` once it is no whole number of 64ths. */
export function exactTapeParts(length: UnitValue): TapeParts | null {
  if (!length.tape || !isLength(length)) return null;
  const marks = inMarks(length, FINEST_DENOMINATOR);
  return marks.isInteger() && marks.e < MOST_DRAWN_DIGITS
    ? partsOf(marks, FINEST_DENOMINATOR, length.unit === INCH)
    : null;
}

/** The length that the readout shows. Inches stay inches, and any other unit becomes feet and inches. */
export function roundedToTape(length: UnitValue, denominator: Denominator): Quantity {
  const inches = inMarks(length, denominator).round().dividedBy(denominator);
  const unit = length.unit === INCH ? INCH : FOOT;
  return quantityOf(checked(converted(inches, INCH, unit)), unit, true);
}
