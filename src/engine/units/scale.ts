import { ONE, type Real } from '../numbers/real';

/** A unit's size in SI base units. It is a fraction so that 5/9 and 1/3600 stay exact. */
export interface Scale {
  readonly numerator: Real;
  readonly denominator: Real;
}

export type Rescale = (magnitude: Real) => Real;

export const UNSCALED: Scale = { numerator: ONE, denominator: ONE };

/** A quotient this short came out even. */
const MOST_EXACT_DIGITS = 30;

/** `scale` × `other` to the given power. */
export function scaledBy(scale: Scale, other: Scale, power: number): Scale {
  const [above, below] = power < 0 ? [other.denominator, other.numerator] : [other.numerator, other.denominator];
  const raised = (x: Real): Real => (Math.abs(power) === 1 ? x : x.toPower(Math.abs(power)));
  return { numerator: scale.numerator.times(raised(above)), denominator: scale.denominator.times(raised(below)) };
}

export const sizeOf = ({ numerator, denominator }: Scale): Real => numerator.dividedBy(denominator);

/** Multiplies by a scale in the fewest steps that keep an exact result exact: 6 in is 6 ÷ 12 ft, not 6 × 0.0833… */
export function rescaleBy(scale: Scale): Rescale {
  const { numerator, denominator } = scale;
  const multiplier = sizeOf(scale);
  if (multiplier.equals(ONE)) return (magnitude) => magnitude;
  if (multiplier.precision() <= MOST_EXACT_DIGITS) return (magnitude) => magnitude.times(multiplier);
  const divisor = denominator.dividedBy(numerator);
  if (divisor.precision() <= MOST_EXACT_DIGITS) return (magnitude) => magnitude.dividedBy(divisor);
  return (magnitude) => magnitude.times(numerator).dividedBy(denominator);
}
