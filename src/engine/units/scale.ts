import { CARRIED_DIGITS, ONE, Real } from '../numbers/real';

/**
 * A multiplier has more digits than a real, so a product that should come out even does: 6 × 0.0833… rounds to 0.5.
 * A scale has more again, so that a ratio of scales such as 12 comes out even too.
 */
const MULTIPLIER_DIGITS = CARRIED_DIGITS + 2;
const SCALE_DIGITS = CARRIED_DIGITS + 16;

/** A unit's size in SI base units. */
export const Scale = Real.clone({ precision: SCALE_DIGITS });
export type Scale = Real;

export type Rescale = (magnitude: Real) => Real;

export const UNSCALED = new Scale(1);

/** `scale` × `other` to the given power. */
export const scaledBy = (scale: Scale, other: Scale, power: number): Scale => scale.times(other.toPower(power));

export const sizeOf = (scale: Scale): Real => new Real(scale.toSignificantDigits(MULTIPLIER_DIGITS));

export const isUnscaled = (scale: Scale): boolean => sizeOf(scale).equals(ONE);

export function rescaleBy(scale: Scale): Rescale {
  if (isUnscaled(scale)) return (magnitude) => magnitude;
  const multiplier = sizeOf(scale);
  return (magnitude) => magnitude.times(multiplier);
}
