import { ownBaseFactors } from './baseUnits';
import { AREA, isGeometric, LENGTH, VOLUME } from './dims';
import { dimsOfFactors, gathered, measures, totalPower, type Factor } from './factors';

/** Of units that measure one thing, the first on the side that is left over stands for all: ft × in is ft². */
function mergeLike(factors: readonly Factor[]): Factor[] {
  const kindOf = ({ named }: Factor): string => `${named.dims} ${named.angle}`;
  return factors.flatMap((factor) => {
    const like = factors.filter((other) => kindOf(other) === kindOf(factor));
    const power = totalPower(like, () => 1);
    return factor === like.find((other) => other.power * power > 0) ? { named: factor.named, power } : [];
  });
}

/** L/km, ft²/gal and acre·ft say more than the plain area, reciprocal length and volume that they come to. */
function isTradeMeasure(factors: readonly Factor[]): boolean {
  if (factors.length !== 2) return false;
  const [first, second] = factors;
  const isRate = first.power * second.power < 0 && factors.some(measures(VOLUME));
  const isAcreDepth = factors.every(({ named, power }) => power === 1 && named.system === 'customary');
  return isRate || (isAcreDepth && factors.some(measures(AREA)) && factors.some(measures(LENGTH)));
}

/** Leaves one unit for each thing measured. A gallon or an acre that meets another length becomes feet. */
export function merged(factors: readonly Factor[]): Factor[] {
  const left = mergeLike(gathered(factors));
  const geometric = left.filter(({ named }) => isGeometric(named.dims));
  if (geometric.length < 2) return left;
  const bulk = geometric.filter((factor) => !measures(LENGTH)(factor));
  if (isTradeMeasure(left)) return [...bulk, ...left.filter(measures(LENGTH))];
  const length = ownBaseFactors(dimsOfFactors(geometric), bulk);
  return left.flatMap((factor) => (factor === geometric[0] ? length : geometric.includes(factor) ? [] : factor));
}
