import type { Job } from '../../job';
import { gcd, modularPower } from '../../numbers/integers';
import { atomsOf, contentOf, scale, type Sum } from '../form/sum';
import * as Q from '../rational';
import { commonDivisor } from './commonDivisor';
import { quotientOf, type Nested } from './nested';
import { fromNested, ringOf, toNested, type Ring } from './ring';

const FIRST_POINT = 738_219_467n;
const POINT_MODULUS = 2n ** 31n - 1n;
const SMALL_VALUE = 2n ** 12n;
const HIGHEST_SCREENED_DEGREE = 100n;

/** None unless the sum is a polynomial of low degree with whole coefficients. Atoms get their points as they are met. */
function valueAtPoints(sum: Sum, points: Map<string, bigint>): bigint | undefined {
  let total = 0n;
  for (let i = 0; i < sum.length; i++) {
    const { coefficient, factors } = sum[i];
    let value = coefficient.numerator;
    let degree = 0n;
    for (let j = 0; j < factors.length; j++) {
      const { atom, exponent } = factors[j];
      degree += exponent.numerator;
      if (!Q.isWhole(exponent) || Q.isNegative(exponent) || degree > HIGHEST_SCREENED_DEGREE) return undefined;
      const point = points.get(atom.key) ?? modularPower(FIRST_POINT, BigInt(points.size + 1), POINT_MODULUS);
      points.set(atom.key, point);
      value *= point ** exponent.numerator;
    }
    if (!Q.isWhole(coefficient)) return undefined;
    total += value;
  }
  return total;
}

/** A quick test that spares most searches: a shared divisor would give their values at large points a large one. */
export function mayShareDivisor(a: Sum, b: Sum): boolean {
  const points = new Map<string, bigint>();
  const left = valueAtPoints(a, points);
  const right = left && valueAtPoints(b, points);
  return !left || !right || gcd(left, right) > SMALL_VALUE;
}

const primitiveNested = (sum: Sum, ring: Ring): Nested => toNested(scale(sum, Q.invert(contentOf(sum))), ring);

function sharedRing(a: Sum, b: Sum): Ring | undefined {
  const keys = new Set(atomsOf(a).map(({ key }) => key));
  return atomsOf(b).some(({ key }) => keys.has(key)) && mayShareDivisor(a, b) ? ringOf([a, b]) : undefined;
}

export function exactQuotient(dividend: Sum, divisor: Sum): Sum | undefined {
  const ring = sharedRing(dividend, divisor);
  const quotient = ring && quotientOf(primitiveNested(dividend, ring), primitiveNested(divisor, ring));
  return quotient ? scale(fromNested(quotient, ring), Q.divide(contentOf(dividend), contentOf(divisor))) : undefined;
}

/** A sum of several terms that divides both. */
export function* sharedDivisor(a: Sum, b: Sum): Job<Sum | undefined> {
  const ring = sharedRing(a, b);
  const divisor = ring && fromNested(yield* commonDivisor(primitiveNested(a, ring), primitiveNested(b, ring)), ring);
  return divisor && divisor.length > 1 ? divisor : undefined;
}

/** A sum as its divisor, if that is one, and the rest of it. */
export function splitBy(sum: Sum, divisor: Sum): Sum[] {
  const rest = exactQuotient(sum, divisor);
  return rest ? [divisor, rest] : [sum];
}
