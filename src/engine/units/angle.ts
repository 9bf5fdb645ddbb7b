import { fail } from '../errors';
import type { Real } from '../numbers/real';
import type { AngleMode } from '../settings';
import type { Quantity } from '../value';
import { magnitudeIn, siMagnitude } from './arithmetic';
import { NO_DIMS, sameDims } from './dims';
import { quantityOf } from './quantity';
import { parseUnit, type Unit } from './unit';

export const ANGLE_UNITS: Readonly<Record<AngleMode, Unit>> = { deg: parseUnit('°'), rad: parseUnit('rad') };

/** With any prefix, but not the gradian. */
const RADIANS = /(?<!g)rad/;

interface Angle {
  readonly magnitude: Real;
  readonly mode: AngleMode;
}

export const isAngle = (quantity: Quantity): boolean =>
  quantity.kind === 'unit' && quantity.unit.angle === 1 && sameDims(quantity.unit.dims, NO_DIMS);

/** An angle unit stands as it is, and a plain number is in the angle mode. Parts of a turn come as exact degrees. */
export function angleOf(quantity: Quantity, mode: AngleMode): Angle {
  if (quantity.kind === 'real') return { magnitude: quantity.magnitude, mode };
  const { angle, dims, source } = quantity.unit;
  if (angle === 0 && sameDims(dims, NO_DIMS)) return { magnitude: siMagnitude(quantity), mode };
  if (!isAngle(quantity)) fail('badArgumentType', { code: 'needsAngle' });
  const own = RADIANS.test(source) ? 'rad' : 'deg';
  return { magnitude: magnitudeIn(quantity, ANGLE_UNITS[own]), mode: own };
}

/** The same angle with a unit, where it was a plain number in the angle mode. */
export function withAngleUnit(quantity: Quantity, mode: AngleMode): Quantity {
  const angle = angleOf(quantity, mode);
  return quantityOf(angle.magnitude, ANGLE_UNITS[angle.mode]);
}

export const degreesOf = (quantity: Quantity, mode: AngleMode): Real =>
  magnitudeIn(withAngleUnit(quantity, mode), ANGLE_UNITS.deg);
