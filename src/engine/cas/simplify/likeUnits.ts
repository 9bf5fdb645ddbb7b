import { sameDims } from '../../units/dims';
import type { NamedUnit } from '../../units/factors';
import { replaceAtoms } from '../form/replace';
import { atomsOf, fromAtom, scale, type Sum } from '../form/sum';
import * as Q from '../rational';

const sizeOf = ({ scale: { numerator, denominator } }: NamedUnit): Q.Rational =>
  Q.divide(Q.parse(numerator.toString()), Q.parse(denominator.toString()));

/** Converts each unit to the first one of its dimension, so that `1_ft+6_in` can be gathered. */
export function inLikeUnits(sum: Sum): Sum {
  // Angles are left alone, since a degree is no exact fraction of a radian.
  const units = atomsOf(sum).flatMap((atom) => (atom.type === 'unit' && atom.unit.angle === 0 ? atom : []));
  if (units.length < 2) return sum;
  return replaceAtoms(sum, ({ key }) => {
    const own = units.find((atom) => atom.key === key);
    const first = own && units.find(({ unit }) => sameDims(unit.dims, own.unit.dims));
    return first && scale(fromAtom(first), Q.divide(sizeOf(own.unit), sizeOf(first.unit)));
  });
}
