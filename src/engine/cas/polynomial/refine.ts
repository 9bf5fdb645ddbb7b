import { abs } from '../../numbers/integers';
import { bitLength } from '../integers';
import type { Bracket } from './isolate';
import { degreeOf, type Polynomial } from './polynomial';

/** The value at a fraction that is no root, to some binary places, and with a sign that is certain. */
function valueAt(polynomial: Polynomial, numerator: bigint, denominator: bigint, places: number): bigint {
  // Each step of Horner's rule drops less than one unit, which the later steps multiply by the fraction.
  const errorBits = bitLength(BigInt(polynomial.length)) + degreeOf(polynomial) * bitLength(numerator / denominator);
  for (let extra = errorBits; ; extra += places + extra) {
    const shift = BigInt(places + extra);
    let value = 0n;
    for (let power = degreeOf(polynomial); power >= 0; power--) {
      value = (value * numerator) / denominator + (polynomial[power] << shift);
    }
    if (abs(value) >> BigInt(errorBits) > 0n) return value >> BigInt(extra) || 1n;
  }
}

/**
 * Narrows a bracket until its ends agree in `bits` bits, by Abbott's quadratic interval refinement: the secant picks
 * one cell of a grid, signs confirm it, and each success squares the number of cells.
 */
export function refineRoot(polynomial: Polynomial, bracket: Bracket, bits: number): Bracket {
  let { low, denominator } = bracket;
  const width = bracket.high - low;
  const wantedBits = bits + bitLength(width) + 2;
  if (bitLength(low) >= wantedBits) return bracket;
  const places = 2 * bits;
  let atLow = valueAt(polynomial, low, denominator, places);
  let atHigh = valueAt(polynomial, bracket.high, denominator, places);
  for (let gridBits = 2, missing; (missing = wantedBits - bitLength(low)) > 0;) {
    gridBits = Math.min(gridBits, missing);
    const shift = BigInt(gridBits);
    const lastLine = (1n << shift) - 1n;
    const secant = ((atLow << (shift + 1n)) / (atLow - atHigh) + 1n) >> 1n;
    const point = (low << shift) + (secant > lastLine ? lastLine : secant || 1n) * width;
    const finer = denominator << shift;
    const atPoint = valueAt(polynomial, point, finer, places);
    const rootIsAbove = atPoint < 0n === atLow < 0n;
    const atNeighbour = valueAt(polynomial, rootIsAbove ? point + width : point - width, finer, places);
    if (atNeighbour < 0n === atPoint < 0n) {
      gridBits >>= 1;
      continue;
    }
    low = rootIsAbove ? point : point - width;
    atLow = rootIsAbove ? atPoint : atNeighbour;
    atHigh = rootIsAbove ? atNeighbour : atPoint;
    denominator = finer;
    gridBits *= 2;
  }
  return { low, high: low + width, denominator };
}
