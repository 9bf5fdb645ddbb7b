import { settled, type Real } from '../numbers/real';
import { converted } from '../units/conversion';
import { parseUnit } from '../units/unit';
import type { UnitValue } from '../value';

export const INCH = parseUnit('in');
export const FOOT = parseUnit('ft');
export const FINEST_DENOMINATOR = 64;

/** A length as it is called out. The parts have no sign, and the fraction is in lowest terms. */
export interface TapeParts {
  readonly negative: boolean;
  readonly feet: bigint;
  readonly inches: bigint;
  readonly numerator: number;
  readonly denominator: number;
}

/** A length counted in the tape's smallest marks, to 32 digits: 1/4 in is 16 at a denominator of 64. */
export const inMarks = ({ magnitude, unit }: UnitValue, denominator: number): Real =>
  settled(converted(magnitude, unit, INCH).times(denominator));

/** `marks` is whole and `denominator` a power of two. */
export function partsOf(marks: Real, denominator: number, inchesOnly: boolean): TapeParts {
  const count = BigInt(marks.abs().toFixed());
  const inches = count / BigInt(denominator);
  const numerator = Number(count % BigInt(denominator));
  // Against a power of two, the greatest common divisor is the numerator's lowest set bit.
  const divisor = numerator === 0 ? denominator : numerator & -numerator;
  return {
    negative: marks.isNegative() && count > 0n,
    feet: inchesOnly ? 0n : inches / 12n,
    inches: inchesOnly ? inches : inches % 12n,
    numerator: numerator / divisor,
    denominator: denominator / divisor,
  };
}

export function tapeText({ negative, feet, inches, numerator, denominator }: TapeParts): string {
  const sign = negative ? '-' : '';
  const fraction = numerator > 0 ? `${numerator}/${denominator}` : '';
  const wholeAndFraction = fraction ? `${inches} ${fraction}` : `${inches}`;
  if (feet > 0n) return `${sign}${feet}′ ${wholeAndFraction}″`;
  return `${sign}${inches === 0n && fraction ? fraction : wholeAndFraction}″`;
}
