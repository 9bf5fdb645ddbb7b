import { ownBaseFactors } from '../baseUnits';
import { AREA, isGeometric, LENGTH, VOLUME } from '../dims';
import { dimsOfFactors, gathered, measures, totalPower, type Factor } from '../factors';
import { sizeOf } from '../scale';

/** Of units that measure one thing, the first on the side that is left over stands for all: ft × in is ft². */
function mergeLike(factors: readonly Factor[]): Factor[] {
  const kindOf = ({ named }: Factor): string => `${named.dims} ${named.angle}`;
  return factors.flatMap((factor) => {
    const like = factors.filter((other) => kindOf(other) === kindOf(factor));
    const power = totalPower(like, () => 1);
    return factor === like.find((other) => other.power * power > 0) ? { named: factor.named, power } : [];
  });
}

/** A kilometre, a mile or longer. */
export const isRoadDistance = (factor: Factor): boolean =>
  measures(LENGTH)(factor) && sizeOf(factor.named.scale).greaterThanOrEqualTo(1000);

const isSize = ({ named }: Factor): boolean => isGeometric(named.dims) && !named.parts;

/** L/km, ft²/gal and acre·ft say more than the plain area, reciprocal length and volume that they come to. */
function isTradeMeasure(factors: readonly Factor[]): boolean {
  if (factors.length !== 2) return false;
  const [first, second] = factors;
  const isRate = first.power * second.power < 0 && factors.some(measures(VOLUME));
  const isCustomaryProduct = factors.every(({ named, power }) => power === 1 && named.system === 'customary');
  return isRate || (isCustomaryProduct && factors.some(measures(AREA)) && factors.some(measures(LENGTH)));
}

/** Leaves one unit for each thing measured. A gallon or an acre that meets another length becomes feet. */
export function merged(factors: readonly Factor[]): Factor[] {
  const left = mergeLike(gathered(factors));
  const sizes = left.filter(isSize);
  if (sizes.length < 2) return left;
  const bulk = sizes.filter((factor) => !measures(LENGTH)(factor));
  // A flow over a speed is a pipe's section, unless it is a car's fuel.
  const mayBeRate = factors.every(isSize) || left.some(isRoadDistance);
  if (mayBeRate && isTradeMeasure(left)) return [...bulk, ...left.filter(measures(LENGTH))];
  const length = ownBaseFactors(dimsOfFactors(sizes), bulk);
  return left.flatMap((factor) => (factor === sizes[0] ? length : isSize(factor) ? [] : factor));
}
