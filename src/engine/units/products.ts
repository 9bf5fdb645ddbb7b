import { fail } from '../errors';
import { checked, settled, type Real } from '../numbers/real';
import type { Quantity } from '../value';
import { findNamedUnit, namedUnit } from './catalog';
import { TIME } from './dims';
import { measures, type Factor } from './factors';
import { quantityOf } from './quantity';
import { productUnit, type Direction } from './resultUnit/productUnit';
import { isUnscaled, rescaleBy, scaledBy, type Scale } from './scale';
import { compoundUnit, cachedByPair, type Unit } from './unit';

/** Gives the product or quotient of two bare magnitudes its unit. */
type Finish = (magnitude: Real) => Quantity;

/** Each is a thousand times the one before. */
const ENGINEERING_PREFIXES = ['p', 'n', 'µ', 'm', '', 'k', 'M', 'G'];
const NO_PREFIX = ENGINEERING_PREFIXES.indexOf('');

export function refuseReading(unit: Unit): void {
  if (unit.offset) fail('badArgumentType', { code: 'readingInProduct', unit: unit.label });
}

/** Beside other units a degree is a difference anyway, and is written without its Δ: °C/W. */
const withPlainDegrees = (factors: readonly Factor[]): Factor[] =>
  factors.map(({ named, power }) => ({ named: namedUnit(named.symbol.replace('Δ', '')), power }));

/** For a magnitude that is counted in `scale`. */
function finishIn(factors: readonly Factor[], scale: Scale): Finish {
  const unit = compoundUnit(factors.length > 1 ? withPlainDegrees(factors) : factors);
  const rescale = rescaleBy(scaledBy(scale, unit.scale, -1));
  return (magnitude) => quantityOf(checked(rescale(magnitude)), unit);
}

/** Takes the prefix that puts the number between 1 and 1000: 12 V ÷ 4.7 kΩ is 2.55 mA. */
function finishWithPrefix(plain: Factor, scale: Scale): Finish {
  const finishes = ENGINEERING_PREFIXES.map((prefix, place) => {
    const named = findNamedUnit(prefix + plain.named.symbol);
    const isKilosecond = place > NO_PREFIX && measures(TIME)(plain);
    return named && !isKilosecond ? finishIn([{ named, power: 1 }], scale) : undefined;
  });
  const finishPlain = finishIn([plain], scale);
  return (magnitude) => {
    const result = finishPlain(magnitude);
    const thousands = Math.floor(settled(result.magnitude).e / 3);
    return thousands === 0 ? result : (finishes[NO_PREFIX + thousands]?.(magnitude) ?? result);
  };
}

/** Whoever works in plain SI units gets a plain SI unit back: 120 V × 15 A is 1800 W. */
const isUnprefixed = ({ factors }: Unit): boolean =>
  factors.every(({ named }) => named.system === 'shared' || isUnscaled(named.scale));

function plan(first: Unit, second: Unit, direction: Direction): Finish {
  refuseReading(first);
  refuseReading(second);
  const { factors, takesPrefix } = productUnit(first, second, direction);
  // The number follows from the sizes alone, so it is right in whichever unit of that dimension was chosen.
  const scale = scaledBy(first.scale, second.scale, direction);
  const choosesPrefix = takesPrefix && !(isUnprefixed(first) && isUnprefixed(second));
  return choosesPrefix ? finishWithPrefix(factors[0], scale) : finishIn(factors, scale);
}

export const finishProduct = cachedByPair((first, second) => plan(first, second, 1));

export const finishQuotient = cachedByPair((first, second) => plan(first, second, -1));
