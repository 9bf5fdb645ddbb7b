import { fail } from '../errors';
import { minus, plus, type Real } from '../numbers/real';
import { namedUnit } from './catalog';
import { ACCELERATION, NO_DIMS, sameDims, type Dims } from './dims';
import { opened, totalPower } from './factors';
import { rescaleBy, scaledBy, UNSCALED, type Rescale, type Scale } from './scale';
import { cachedByPair, NO_UNIT, type Unit } from './unit';

/** Δ°C or Δ°F. A kelvin is neither a difference nor a reading, and serves as both. */
export const isDifference = ({ factors }: Unit): boolean =>
  factors.length === 1 && factors[0].power === 1 && factors[0].named.symbol.startsWith('Δ');

const isWeightOf = (force: Dims, mass: Dims): boolean =>
  mass[1] !== 0 && force.every((exponent, place) => exponent === mass[place] + ACCELERATION[place]);

/** A pitch of 7 in/ft is not an angle of 7/12 rad, though neither has a dimension. */
const areAngleAndRatio = (first: Unit, second: Unit): boolean =>
  first.angle !== second.angle && sameDims(first.dims, NO_DIMS) && first !== NO_UNIT && second !== NO_UNIT;

export function requireSameDims(first: Unit, second: Unit): void {
  if (sameDims(first.dims, second.dims) && !areAngleAndRatio(first, second)) return;
  if (isWeightOf(first.dims, second.dims) || isWeightOf(second.dims, first.dims)) {
    fail('incompatibleUnits', { code: 'massAndForce' });
  }
  fail('incompatibleUnits', { code: 'unlikeUnits', first: first.label, second: second.label });
}

const hertzIn = ({ factors }: Unit): number => totalPower(factors, ({ symbol }) => Number(symbol.endsWith('Hz')));

const turnsIn = ({ factors }: Unit): number => totalPower(opened(factors), ({ symbol }) => Number(symbol === 'rev'));

/**
 * By dimensions alone 60 rpm would be 6.28 Hz, since a turn is 2π. So beside turns, a hertz is a turn a second.
 * Between Hz and rad/s, or rpm and s⁻¹, nobody can tell whether the 2π is in already.
 */
function cycleScale(from: Unit, to: Unit): Scale {
  const angles = to.angle - from.angle;
  if (angles === 0 || sameDims(from.dims, NO_DIMS)) return UNSCALED;
  const areCycles = angles === hertzIn(from) - hertzIn(to);
  const areTurns = angles === turnsIn(to) - turnsIn(from);
  if (areCycles !== areTurns) fail('incompatibleUnits', { code: 'turnsOrRadians' });
  return areTurns ? scaledBy(UNSCALED, namedUnit('rev').scale, angles) : UNSCALED;
}

/** Looks at sizes and zero points only. */
function changeOfScale(from: Unit, to: Unit, extra: Scale = UNSCALED): Rescale {
  const rescale = rescaleBy(scaledBy(scaledBy(from.scale, extra, 1), to.scale, -1));
  if (!from.offset && !to.offset) return rescale;
  return (magnitude) => {
    const absolute = rescale(from.offset ? plus(magnitude, from.offset) : magnitude);
    return to.offset ? minus(absolute, to.offset) : absolute;
  };
}

const conversion = cachedByPair((from, to): Rescale => {
  requireSameDims(to, from);
  if ((from.offset && isDifference(to)) || (to.offset && isDifference(from))) {
    fail('incompatibleUnits', { code: 'readingAndDifference' });
  }
  return changeOfScale(from, to, cycleScale(from, to));
});

/** The result's range is not checked, so that a row of the unit column can show what no real could hold. */
export const converted = (magnitude: Real, from: Unit, to: Unit): Real =>
  from === to ? magnitude : conversion(from, to)(magnitude);

const uncheckedConversion = cachedByPair(changeOfScale);

export const inBaseUnits = (magnitude: Real, from: Unit): Real => uncheckedConversion(from, NO_UNIT)(magnitude);
