import { DEFAULT_SETTINGS } from '../../settings';
import { sameDims } from '../../units/dims';
import type { NamedUnit } from '../../units/factors';
import { scaledBy, sizeOf } from '../../units/scale';
import { multiply } from '../form/product';
import { replaceAtoms } from '../form/replace';
import { atomsOf, fromAtom, type Sum } from '../form/sum';
import { nearestFraction } from '../nearestFraction';

/** Scales are decimals, so the 1/12 of inches to feet is found again as `→Q` would find it. */
const ratioOf = (unit: NamedUnit, other: NamedUnit): Sum =>
  nearestFraction(sizeOf(scaledBy(unit.scale, other.scale, -1)), DEFAULT_SETTINGS, false);

/** Converts each unit to the first one of its dimension, so that `1_ft+6_in` can be gathered. */
export function inLikeUnits(sum: Sum): Sum {
  // Angles are left alone, since a degree is no exact fraction of a radian.
  const units = atomsOf(sum).flatMap((atom) => (atom.type === 'unit' && atom.unit.angle === 0 ? atom : []));
  if (units.length < 2) return sum;
  return replaceAtoms(sum, ({ key }) => {
    const own = units.find((atom) => atom.key === key);
    const first = own && units.find(({ unit }) => sameDims(unit.dims, own.unit.dims));
    return first && multiply(fromAtom(first), ratioOf(own.unit, first.unit));
  });
}
