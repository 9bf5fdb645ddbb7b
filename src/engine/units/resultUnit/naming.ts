import { ONE } from '../../numbers/real';
import { isCustomary, ownBaseFactors } from '../baseUnits';
import { findNamedUnit, namedUnit } from '../catalog';
import { ACCELERATION, FORCE, isElectrical, LENGTH, MASS, sameDims, TIME } from '../dims';
import { angleOfFactors, dimsOfFactors, measures, opened, type Factor, type NamedUnit } from '../factors';
import { sizeOf } from '../scale';
import { parseUnit, type Unit } from '../unit';

export interface Naming {
  readonly factors: readonly Factor[];
  /** The engine chose the name, so it may choose a prefix for it too. */
  readonly takesPrefix?: boolean;
}

const unitsIn = (text: string): Unit[] => text.split(' ').map(parseUnit);

/** What the trades call exactly these parts. */
const SHORTHANDS = 'psi ksi psf ksf plf klf pcf mph mpg gpm cfm rpm lm lx fc'.split(' ').map(namedUnit);

// Hz is missing on purpose: √(k/m) is in s⁻¹ too, and is not a count of cycles.
const SI_NAMES = unitsIn('N Pa J W C V A Ω S F H Wb T s');
const BY_THE_HOUR = unitsIn('Wh Ah');
const METRIC_RESULTS = unitsIn('m m^2 m^3 kg m/s m/s^2 m^3/s kg/s kg/m^3');
const CUSTOMARY_RESULTS = unitsIn('ft ft^2 ft^3 lb ft/s ft/s^2 ft^3/s lb/s lb/ft^3 lbf psi lbf*ft hp');

const isMadeOf = ({ parts = [] }: NamedUnit, factors: readonly Factor[]): boolean =>
  parts.length === factors.length &&
  parts.every((part) => factors.some(({ named, power }) => named === part.named && power === part.power));

const isLongTime = (factor: Factor): boolean => measures(TIME)(factor) && sizeOf(factor.named.scale).greaterThan(ONE);

const isLongDuration = (factor: Factor): boolean => factor.power === 1 && isLongTime(factor);

/** Kilowatts for minutes or days are kWh, and milliamperes mAh. */
function byTheHour(factors: readonly Factor[]): NamedUnit | undefined {
  const rates = factors.filter((factor) => !isLongDuration(factor));
  if (factors.length !== 2 || rates.length !== 1) return undefined;
  const named = findNamedUnit(`${rates[0].named.symbol}h`);
  return named && isMadeOf(named, [rates[0], { named: namedUnit('h'), power: 1 }]) ? named : undefined;
}

export function shorthandFor(factors: readonly Factor[]): Factor[] | undefined {
  const named = SHORTHANDS.find((shorthand) => isMadeOf(shorthand, factors)) ?? byTheHour(factors);
  return named && [{ named, power: 1 }];
}

/** A length, mass, time, volume or the like, as against a force or an energy. */
const isSimple = ({ named }: Factor): boolean => named.dims.filter(Boolean).length <= 1 && !named.parts;

const isSi = ({ named }: Factor): boolean => named.system === 'si' || named.system === 'shared';

/** Btu/h, kgf/cm², kWh/km and lbf·ft/s are the person's own way to say it, and an SI name would hide that. */
function isOwnPhrase(factors: readonly Factor[]): boolean {
  const [head, ...moreHeads] = factors.filter((factor) => !isSimple(factor));
  if (!head || moreHeads.length > 0 || head.power !== 1 || factors.every(isSi)) return false;
  const rest = factors.filter(isSimple);
  if (measures(FORCE)(head)) {
    return !rest.some(measures(MASS)) && !rest.some(isLongTime) && !sameDims(dimsOfFactors(factors), MASS);
  }
  return rest.length === 1 && (!isSi(head) || measures(LENGTH)(rest[0]));
}

function readsAsItIs(factors: readonly Factor[]): boolean {
  if (factors.length === 1) return factors[0].power === 1 || isSimple(factors[0]);
  if (!factors.every(isSimple)) return isOwnPhrase(factors);
  const dims = dimsOfFactors(factors);
  // Nobody reads an acceleration in km/h².
  if (sameDims(dims, ACCELERATION)) return factors.some(({ named }) => named.symbol === 's');
  return !SI_NAMES.some((unit) => sameDims(unit.dims, dims));
}

/** The name for what is left of a product once its like units are merged. */
export function nameFor(factors: readonly Factor[]): Naming {
  if (angleOfFactors(factors) !== 0) return { factors };
  const dims = dimsOfFactors(factors);
  if (sameDims(dims, FORCE) && factors.some(measures(MASS))) return { factors: parseUnit('N').factors };
  if (readsAsItIs(factors)) return { factors };

  const among = (units: readonly Unit[]): readonly Factor[] | undefined =>
    units.find((unit) => sameDims(unit.dims, dims))?.factors;

  const usual = among(isCustomary(factors) ? CUSTOMARY_RESULTS : METRIC_RESULTS);
  if (usual) return { factors: usual };
  const siName = (opened(factors).some(isLongDuration) && among(BY_THE_HOUR)) || among(SI_NAMES);
  if (siName) return { factors: siName, takesPrefix: true };
  const base = ownBaseFactors(dims, factors);
  return { factors: base.length < factors.length && !isElectrical(dims) ? base : factors };
}
