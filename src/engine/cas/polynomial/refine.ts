import { bitLength } from '../integers';
import type { Bracket } from './isolate';
import { degreeOf, scaledValueAt, type Polynomial } from './polynomial';

/**
 * Narrows a bracket until its ends agree in `bits` bits, by Abbott's quadratic interval refinement: the secant picks one
 * cell of a grid, exact signs confirm it, and each success squares the number of cells.
 */
export function refineRoot(polynomial: Polynomial, bracket: Bracket, bits: number): Bracket {
  let { low, denominator } = bracket;
  const width = bracket.high - low;
  const wantedBits = bits + bitLength(width) + 2;
  let atLow = scaledValueAt(polynomial, low, denominator);
  let atHigh = scaledValueAt(polynomial, bracket.high, denominator);
  const rising = atLow < 0n;
  for (let gridBits = 2, missing; (missing = wantedBits - bitLength(low)) > 0;) {
    gridBits = Math.min(gridBits, missing);
    const shift = BigInt(gridBits);
    const lastLine = (1n << shift) - 1n;
    const secant = ((atLow << (shift + 1n)) / (atLow - atHigh) + 1n) >> 1n;
    const line = secant > lastLine ? lastLine : secant || 1n;
    const point = (low << shift) + line * width;
    const finer = denominator << shift;
    const atPoint = scaledValueAt(polynomial, point, finer);
    const rootIsAbove = atPoint < 0n === rising;
    const atNeighbour =
      line === (rootIsAbove ? lastLine : 1n)
        ? (rootIsAbove ? atHigh : atLow) << BigInt(gridBits * degreeOf(polynomial))
        : scaledValueAt(polynomial, rootIsAbove ? point + width : point - width, finer);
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
