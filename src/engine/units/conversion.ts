import { fail } from '../errors';
import { minus, plus, type Real } from '../numbers/real';
import { namedUnit } from './catalog';
import { ACCELERATION, sameDims, type Dims } from './dims';
import { opened, totalPower } from './factors';
import { rescaleBy, scaledBy, UNSCALED, type Rescale, type Scale } from './scale';
import { forEachPair, NO_UNIT, type Unit } from './unit';

/** Δ°C or Δ°F. A kelvin is neither a difference nor a reading, and serves as both. */
export const isDifference = ({ factors }: Unit): boolean =>
  factors.length === 1 && factors[0].power === 1 && factors[0].named.symbol.startsWith('Δ');

const isWeightOf = (force: Dims, mass: Dims): boolean =>
  mass[1] !== 0 && force.every((exponent, place) => exponent === mass[place] + ACCELERATION[place]);

export function requireSameDims(first: Unit, second: Unit): void {
  if (sameDims(first.dims, second.dims)) return;
  if (isWeightOf(first.dims, second.dims) || isWeightOf(second.dims, first.dims)) {
    fail('incompatibleUnits', { code: 'massAndForce' });
  }
  fail('incompatibleUnits', { code: 'unlikeUnits', first: first.label, second: second.label });
}

const hertzIn = ({ factors }: Unit): number => totalPower(factors, ({ symbol }) => Number(symbol.endsWith('Hz')));

const turnsIn = ({ factors }: Unit): number => totalPower(opened(factors), ({ symbol }) => Number(symbol === 'rev'));

/**
 * By dimensions alone 60 rpm would be 6.28 Hz, since a turn is 2π. So beside turns a hertz is a turn a second. Beside
 * radians it may or may not have been multiplied by 2π already, and nobody can tell which.
 */
function cycleScale(from: Unit, to: Unit): Scale {
  const cycles = hertzIn(from) - hertzIn(to);
  if (cycles === 0 || cycles !== to.angle - from.angle) return UNSCALED;
  if (cycles !== turnsIn(to) - turnsIn(from)) fail('incompatibleUnits', { code: 'cyclesAndRadians' });
  return scaledBy(UNSCALED, namedUnit('rev').scale, cycles);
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

const conversion = forEachPair((from, to): Rescale => {
  requireSameDims(to, from);
  if ((from.offset && isDifference(to)) || (to.offset && isDifference(from))) {
    fail('incompatibleUnits', { code: 'readingAndDifference' });
  }
  return changeOfScale(from, to, cycleScale(from, to));
});

/** The result's range is not checked, so that a row of the unit column can show what no real could hold. */
export const converted = (magnitude: Real, from: Unit, to: Unit): Real =>
  from === to ? magnitude : conversion(from, to)(magnitude);

const uncheckedConversion = forEachPair(changeOfScale);

export const inBaseUnits = (magnitude: Real, from: Unit): Real => uncheckedConversion(from, NO_UNIT)(magnitude);
