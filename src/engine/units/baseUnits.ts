import { namedUnit } from './catalog';
import { BASE_SYMBOLS, type Dims } from './dims';
import { gathered, type Factor } from './factors';
import { compoundUnit, type Unit } from './unit';

/** One unit for each of the seven dimensions, in their order. */
type BaseSymbols = readonly string[];

const CUSTOMARY_BASE: BaseSymbols = ['ft', 'lb', 's', 'A', '°F', 'mol', 'cd'];

/** Mass is written first: kg·m/s². */
const WRITTEN_ORDER = [1, 0, 3, 2, 4, 5, 6];

export const baseFactors = (dims: Dims, symbols: BaseSymbols = BASE_SYMBOLS): Factor[] =>
  gathered(WRITTEN_ORDER.map((place) => ({ named: namedUnit(symbols[place]), power: dims[place] })));

/** The first unit that belongs to a system decides. */
export const isCustomary = (factors: readonly Factor[]): boolean =>
  factors.find(({ named }) => named.system !== 'shared' && named.symbol !== 's')?.named.system === 'customary';

/** Base units of the system that `own` belongs to. */
export const ownBaseFactors = (dims: Dims, own: readonly Factor[]): Factor[] =>
  baseFactors(dims, isCustomary(own) ? CUSTOMARY_BASE : BASE_SYMBOLS);

export const radians = (power: number): Factor => ({ named: namedUnit('rad'), power });

/** An angle keeps its `rad`, since trigonometry would take a plain number in the angle mode. */
export function siBaseUnit({ dims, angle, factors }: Unit): Unit {
  const solid = factors.some(({ named }) => named.angle === 2) && angle % 2 === 0;
  return compoundUnit([...baseFactors(dims), solid ? { named: namedUnit('sr'), power: angle / 2 } : radians(angle)]);
}
