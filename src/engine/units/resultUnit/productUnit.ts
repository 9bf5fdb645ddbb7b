import { ONE } from '../../numbers/real';
import { isCustomary, ownBaseFactors } from '../baseUnits';
import { ENERGY, FORCE, isGeometric, LENGTH, NO_DIMS, sameDims, TIME } from '../dims';
import { dimsOfFactors, gathered, isAngleFactor, measures, opened, raisedFactors, type Factor } from '../factors';
import { sizeOf } from '../scale';
import { NO_UNIT, parseUnit, type Unit } from '../unit';
import { isRoadDistance, merged } from './merge';
import { nameFor, shorthandFor, type Naming } from './naming';

/** 1 multiplies by the second unit, and -1 divides. */
export type Direction = 1 | -1;

/** Fewer units first, then lower powers. */
const clutter = (factors: readonly Factor[]): number =>
  (shorthandFor(factors) ?? factors).reduce((total, { power }) => total + 100 + Math.min(Math.abs(power), 9), 0);

/** Opens units such as psf and kWh into their parts, if that lets more of them cancel. */
function simplified(written: readonly Factor[]): Factor[] {
  const whole = merged(written);
  const inParts = merged(opened(gathered(written)));
  const hidesAngle = inParts.some(isAngleFactor) && !whole.some(isAngleFactor);
  return hidesAngle || (whole.length > 1 && clutter(inParts) <= clutter(whole)) ? inParts : whole;
}

/** An angle stays in °/s and N·m/rad. In rad/s × m it has done its work, and goes as a number of radians. */
function keepsAngle(factors: readonly Factor[], first: Unit, second: Unit): boolean {
  const angle = factors.find(isAngleFactor);
  if (!angle) return true;
  if (angle.power > 0) return factors.every((factor) => factor === angle || factor.power < 0);
  return first === NO_UNIT ? angle.named.symbol !== 'rad' || factors.length === 1 : second.factors.every(isAngleFactor);
}

/** Where loads cancel and leave a size, the section or the material sets its unit: kip·ft ÷ ksi is in³. */
function inLengthOfDivisor(factors: readonly Factor[], divisor: Unit): readonly Factor[] {
  const length = opened(divisor.factors).find(measures(LENGTH));
  const isSize = factors.length === 1 && measures(LENGTH)(factors[0]);
  if (!isSize || !length || isGeometric(divisor.dims) || isCustomary([length]) !== isCustomary(factors)) return factors;
  return [{ named: length.named, power: factors[0].power }];
}

/** A road speed gives miles in hours, but feet in seconds: 60 mph × 2 s is 176 ft, and 100 m ÷ 36 km/h is 10 s. */
function isShortTrip(factors: readonly Factor[], written: readonly Factor[]): boolean {
  const parts = opened(written);
  const isHour = ({ named }: Factor): boolean => named.symbol === 'h';
  const isOfRoadSpeed = (factor: Factor): boolean => isHour(factor) || isRoadDistance(factor);
  const isShort = (factor: Factor): boolean =>
    factor.named.symbol === 's' || (measures(LENGTH)(factor) && !isRoadDistance(factor));
  return (
    factors.length === 1 &&
    isOfRoadSpeed(factors[0]) &&
    [isHour, isRoadDistance, isShort].every((test) => parts.some(test))
  );
}

/** Force × length may be a torque, so it is never J. Pressure × volume is work, unless the volume is a beam's section. */
function asMoment(factors: readonly Factor[], written: readonly Factor[]): Factor[] | undefined {
  const force = factors.find(measures(FORCE));
  const length = factors.find(measures(LENGTH));
  if (factors.length !== 2 || force?.power !== 1 || !length || length.power < 1) return undefined;
  const isWork = length.power === 1 && !written.some(measures(FORCE)) && sizeOf(length.named.scale).gte(ONE);
  return isWork ? undefined : [force, length];
}

/** Power ÷ turning speed, or inertia × angular acceleration. */
function isTorque(factors: readonly Factor[]): boolean {
  const anglePower = factors.find(isAngleFactor)?.power ?? 0;
  return Math.abs(anglePower) === 1 && factors.some(measures(TIME)) && sameDims(dimsOfFactors(factors), ENERGY);
}

const torqueFor = (own: readonly Factor[]): Naming => parseUnit(isCustomary(own) ? 'lbf*ft' : 'N*m');

/** The unit of a product or quotient. docs/units.md lists the rules, with examples. */
export function productUnit(first: Unit, second: Unit, direction: Direction): Naming {
  const written = [...first.factors, ...raisedFactors(second.factors, direction)];
  if (sameDims(dimsOfFactors(written), NO_DIMS)) return { factors: merged(opened(written).filter(measures(NO_DIMS))) };
  if (sameDims(first.dims, second.dims) && first.angle === second.angle) {
    return { factors: raisedFactors(first.factors, 2) };
  }

  const simplest = simplified(written);
  const angleStays = keepsAngle(simplest, first, second);
  if (!angleStays && isTorque(simplest)) return torqueFor(simplest);

  const left = angleStays ? simplest : simplest.filter((factor) => !isAngleFactor(factor));
  const own = shorthandFor(left) ?? asMoment(left, written);
  if (own) return { factors: own };
  if (direction === 1 && [FORCE, LENGTH].every((dims) => sameDims(first.dims, dims) || sameDims(second.dims, dims))) {
    return torqueFor(left);
  }
  if (isShortTrip(left, written)) return { factors: ownBaseFactors(dimsOfFactors(left), left) };
  return nameFor(direction === -1 ? inLengthOfDivisor(left, second) : left);
}
