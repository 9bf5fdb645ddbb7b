import type { Job } from '../../job';
import { bitLength } from '../integers';
import { degreeOf, leadOf, shiftedBy, type Polynomial } from './polynomial';

/** The numbers between `low/denominator` and `high/denominator`, among which lies exactly one root. */
export interface Bracket {
  readonly low: bigint;
  readonly high: bigint;
  readonly denominator: bigint;
}

/** A polynomial in t whose positive roots are roots of the original at x = (a·t + b)/(c·t + d). */
interface Region {
  readonly polynomial: Polynomial;
  readonly map: readonly [a: bigint, b: bigint, c: bigint, d: bigint];
}

/** By Descartes's rule, 0 and 1 are the true count of positive roots, and any more is an upper bound. */
function signChanges(polynomial: Polynomial): number {
  let changes = 0;
  let negative = polynomial[0] < 0n;
  for (const coefficient of polynomial) {
    if (coefficient === 0n || coefficient < 0n === negative) continue;
    negative = !negative;
    changes++;
  }
  return changes;
}

/** Kioustelidis's bound: every positive root is less than 2 to this power. */
function rootBoundBits(polynomial: Polynomial): number {
  const degree = degreeOf(polynomial);
  const lead = leadOf(polynomial);
  const leadBits = bitLength(lead) - 1;
  let bits = -Infinity;
  for (let power = 0; power < degree; power++) {
    if (polynomial[power] === 0n || polynomial[power] < 0n === lead < 0n) continue;
    bits = Math.max(bits, Math.ceil((bitLength(polynomial[power]) - leadBits) / (degree - power)));
  }
  return bits + 1;
}

/** Puts t + 1 in place of t. */
const shifted = ({ polynomial, map: [a, b, c, d] }: Region): Region => ({
  polynomial: shiftedBy(polynomial, 1n),
  map: [a, a + b, c, c + d],
});

/** Puts 1/t in place of t. */
const inverted = ({ polynomial, map: [a, b, c, d] }: Region): Region => ({
  polynomial: polynomial.toReversed(),
  map: [b, a, d, c],
});

/** Puts t·2^bits in place of t. */
const stretched = ({ polynomial, map: [a, b, c, d] }: Region, bits: number): Region => ({
  polynomial: polynomial.map((coefficient, power) => coefficient << BigInt(bits * power)),
  map: [a << BigInt(bits), b, c << BigInt(bits), d],
});

function bracketOf({ polynomial, map: [a, b, c, d] }: Region): Bracket {
  const bound = 1n << BigInt(Math.max(0, rootBoundBits(polynomial)));
  const farDenominator = c * bound + d;
  const near = b * farDenominator;
  const far = (a * bound + b) * d;
  const denominator = d * farDenominator;
  return near < far ? { low: near, high: far, denominator } : { low: far, high: near, denominator };
}

/**
 * A bracket for each real root, in ascending order, by the continued fractions of Vincent, Akritas and Strzeboński.
 * The polynomial must have no repeated root and no rational one, as holds for any irreducible factor past degree 1.
 */
export function* isolateRoots(polynomial: Polynomial): Job<Bracket[]> {
  const mirrored = polynomial.map((coefficient, power) => (power % 2 ? -coefficient : coefficient));
  const brackets: Bracket[] = [];
  const pending: Region[] = [
    { polynomial, map: [1n, 0n, 0n, 1n] },
    { polynomial: mirrored, map: [-1n, 0n, 0n, 1n] },
  ];
  for (let region = pending.pop(); region; region = pending.pop()) {
    const changes = signChanges(region.polynomial);
    if (changes === 1) brackets.push(bracketOf(region));
    if (changes <= 1) continue;
    const leastRootBits = -rootBoundBits(region.polynomial.toReversed());
    if (leastRootBits >= 0) pending.push(shifted(stretched(region, leastRootBits)));
    else pending.push(shifted(region), shifted(inverted(region)));
    yield;
  }
  return brackets.sort((left, right) => (left.low * right.denominator < right.low * left.denominator ? -1 : 1));
}
