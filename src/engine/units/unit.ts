import { fail } from '../errors';
import { MAX_EXPONENT, type Real } from '../numbers/real';
import { clipped, suggestionFor, type Suggestion } from '../text';
import { findNamedUnit, namedUnit, namedUnits } from './catalog';
import type { Dims } from './dims';
import { angleOfFactors, dimsOfFactors, gathered, scaleOfFactors, type Factor, type NamedUnit } from './factors';
import type { Scale } from './scale';
import { readFactors, writeLabel, writeSource } from './syntax';

/** A product of named units. There is one object for each way of writing it, so `===` compares units. */
export interface Unit {
  /** Those with positive powers first, otherwise as they were written. */
  readonly factors: readonly Factor[];
  readonly dims: Dims;
  /** The power of angle in it, which `dims` does not count. */
  readonly angle: number;
  readonly scale: Scale;
  /** Only `°C` or `°F` on its own has one, and that makes a value a reading. */
  readonly offset?: Real;
  readonly source: string;
  readonly label: string;
}

const interned = new Map<string, Unit>();

const loneOffset = (factors: readonly Factor[]): Real | undefined =>
  factors.length === 1 && factors[0].power === 1 ? factors[0].named.offset : undefined;

function intern(factors: readonly Factor[]): Unit {
  if (!factors.every(({ power }) => Math.abs(power) <= MAX_EXPONENT)) fail('overflow');
  const source = writeSource(factors);
  let unit = interned.get(source);
  if (!unit) {
    unit = {
      factors: [...factors.filter(({ power }) => power > 0), ...factors.filter(({ power }) => power < 0)],
      dims: dimsOfFactors(factors),
      angle: angleOfFactors(factors),
      scale: scaleOfFactors(factors),
      offset: loneOffset(factors),
      source,
      label: writeLabel(factors),
    };
    interned.set(source, unit);
  }
  return unit;
}

/** The unit of a plain number. */
export const NO_UNIT = intern([]);

/** Like `unitOf`, but never a reading: a °C that is left on its own becomes Δ°C. */
export function compoundUnit(factors: readonly Factor[]): Unit {
  const left = gathered(factors);
  return intern(loneOffset(left) ? [{ named: namedUnit(`Δ${left[0].named.symbol}`), power: 1 }] : left);
}

/** The unit as it is written. Only repeats of one symbol are gathered: `ft*in` stays. */
export const unitOf = (factors: readonly Factor[]): Unit =>
  loneOffset(factors) ? intern(factors) : compoundUnit(factors);

function nearestSymbol(written: string): string | undefined {
  const known = namedUnits().flatMap(({ symbol, words }) =>
    [symbol, ...words.en, ...words.es].map((name): Suggestion => [name.toLowerCase(), symbol]),
  );
  return suggestionFor(written.toLowerCase(), known, written.length > 3 ? 1 : 0);
}

function knownUnit(symbol: string): NamedUnit {
  const written = clipped(symbol);
  return findNamedUnit(symbol) ?? fail('unknownUnit', { code: 'noSuchUnit', written, nearest: nearestSymbol(written) });
}

/** Reads a unit's source or its label. */
export const parseUnit = (text: string): Unit => interned.get(text) ?? unitOf(readFactors(text, knownUnit));

/** Remembers a function's result for each pair of units, so that a loop works out a conversion only once. */
export function cachedByPair<Result>(
  work: (first: Unit, second: Unit) => Result,
): (first: Unit, second: Unit) => Result {
  const results = new Map<Unit, Map<Unit, Result>>();
  return (first, second) => {
    let withFirst = results.get(first);
    if (!withFirst) results.set(first, (withFirst = new Map()));
    let result = withFirst.get(second);
    if (result === undefined) withFirst.set(second, (result = work(first, second)));
    return result;
  };
}
