import type { Real } from '../numbers/real';
import type { Translated } from '../settings';
import { NO_DIMS, sameDims, type Dims } from './dims';
import { scaledBy, UNSCALED, type Scale } from './scale';

/** `shared` units, such as the hour and the degree, are at home beside any other. */
export type UnitSystem = 'si' | 'metric' | 'customary' | 'shared';

/** A unit with a symbol of its own, prefix included: `ft`, `kN`, `psi`. */
export interface NamedUnit {
  readonly symbol: string;
  /** Other symbols for it. Case counts. */
  readonly spellings: readonly string[];
  /** The symbol of its SI prefix, or empty. */
  readonly prefix: string;
  /** The singular, the plural, then whatever else people say or write. */
  readonly words: Translated<readonly string[]>;
  /** In Spanish: "una pulgada". */
  readonly feminine: boolean;
  readonly system: UnitSystem;
  readonly dims: Dims;
  /** The power of angle in it, which `dims` does not count: 1 for `°` and `rpm`. */
  readonly angle: number;
  readonly scale: Scale;
  /** On a temperature scale, the degrees from absolute zero up to its own zero. */
  readonly offset?: Real;
  /** What a product may open it into, so that they can cancel: lbf/ft² for `psf`. They need not have its size. */
  readonly parts?: readonly Factor[];
}

export interface Factor {
  readonly named: NamedUnit;
  readonly power: number;
}

/** Adds up the powers of each unit, in order of first appearance, and drops those that cancel. */
export function gathered(factors: readonly Factor[]): Factor[] {
  const powers = new Map<NamedUnit, number>();
  for (const { named, power } of factors) powers.set(named, (powers.get(named) ?? 0) + power);
  return [...powers].filter(([, power]) => power !== 0).map(([named, power]) => ({ named, power }));
}

export const raisedFactors = (factors: readonly Factor[], exponent: number): Factor[] =>
  factors.map(({ named, power }) => ({ named, power: power * exponent }));

export const opened = (factors: readonly Factor[]): Factor[] =>
  factors.flatMap((factor) => (factor.named.parts ? raisedFactors(factor.named.parts, factor.power) : factor));

/** The sum of each factor's power times its weight. */
export const totalPower = (factors: readonly Factor[], weight: (named: NamedUnit) => number): number =>
  factors.reduce((total, { named, power }) => total + power * weight(named), 0);

export const dimsOfFactors = (factors: readonly Factor[]): Dims =>
  NO_DIMS.map((_, place) => totalPower(factors, ({ dims }) => dims[place]));

export const angleOfFactors = (factors: readonly Factor[]): number => totalPower(factors, ({ angle }) => angle);

export const scaleOfFactors = (factors: readonly Factor[]): Scale =>
  factors.reduce((scale, { named, power }) => scaledBy(scale, named.scale, power), UNSCALED);

/** Tells whether a factor's unit has these dimensions, whatever its power. */
export const measures =
  (dims: Dims) =>
  ({ named }: Factor): boolean =>
    sameDims(named.dims, dims);

export const isAngleFactor = (factor: Factor): boolean => factor.named.angle === 1 && measures(NO_DIMS)(factor);
