import type { Job } from '../job';
import { gcd } from './integers';
import { primesUpTo } from './primes';

/**
 * Lenstra's method. Modulo each prime factor of n, the points of a curve form a group. Where the size of that group has
 * only small factors, a multiple of a point vanishes modulo that prime, and a gcd shows it.
 */

/** Tried in rotation: a low bound parts small primes that a high one would find both at once. */
const BOUNDS = [20, 100, 500, 3000, 3000, 3000];
/** The group's size may have one more factor, up to this many times the bound. */
const REACH = 50;
const STRIDE = 420n;

/** The x coordinate of a point, as the fraction x/z. */
interface Point {
  readonly x: bigint;
  readonly z: bigint;
}

/** A Montgomery curve of Suyama's family, modulo n. */
class Curve {
  readonly start: Point;
  /** (A + 2) / 4, as a fraction. */
  private readonly top: bigint;
  private readonly bottom: bigint;

  constructor(
    readonly n: bigint,
    seed: bigint,
  ) {
    const u = seed * seed - 5n;
    const v = 4n * seed;
    this.start = { x: u ** 3n, z: v ** 3n };
    this.top = (v - u) ** 3n * (3n * u + v);
    this.bottom = 16n * u ** 3n * v;
  }

  double({ x, z }: Point): Point {
    const gap = x - z;
    const square = gap * gap;
    const cross = 4n * x * z;
    const scaled = square * this.bottom;
    return { x: ((square + cross) * scaled) % this.n, z: (cross * (scaled + cross * this.top)) % this.n };
  }

  add(p: Point, q: Point, difference: Point): Point {
    const x = p.x * q.x - p.z * q.z;
    const z = p.x * q.z - p.z * q.x;
    return { x: (x * x * difference.z) % this.n, z: (z * z * difference.x) % this.n };
  }

  multiply(point: Point, factor: number | bigint): Point {
    let low = point;
    let high = this.double(point);
    for (const bit of factor.toString(2).slice(1)) {
      const sum = this.add(low, high, point);
      high = bit === '1' ? this.double(high) : sum;
      low = bit === '1' ? sum : this.double(low);
    }
    return low;
  }
}

/** The multiples of a point by every number below half a stride that could be a prime's distance from a whole one. */
function shortSteps(curve: Curve, point: Point): Point[] {
  const twice = curve.double(point);
  const odd = [point, curve.add(twice, point, point)];
  while (odd.length < STRIDE / 4n) odd.push(curve.add(odd[odd.length - 1], twice, odd[odd.length - 2]));
  return odd.filter((_, index) => gcd(BigInt(2 * index + 1), STRIDE) === 1n);
}

function* divisorFrom(curve: Curve, bound: number): Job<bigint> {
  let point = curve.start;
  for (const prime of primesUpTo(bound)) {
    point = curve.multiply(point, prime ** Math.floor(Math.log(bound) / Math.log(prime)));
    yield;
  }
  const early = gcd(point.z, curve.n);
  if (early !== 1n) return early;

  const steps = shortSteps(curve, point);
  const stride = curve.multiply(point, STRIDE);
  let [here, next] = [stride, curve.double(stride)];
  let gaps = 1n;
  for (let reached = 0n; reached < bound * REACH; reached += STRIDE) {
    for (const step of steps) gaps = (gaps * (here.x * step.z - here.z * step.x)) % curve.n;
    [here, next] = [next, curve.add(next, stride, here)];
    yield;
  }
  return gcd(gaps, curve.n);
}

/** A divisor other than 1 and n, for a composite n that is no square and has no small factor. */
export function* properDivisor(n: bigint): Job<bigint> {
  for (let attempt = 0; ; attempt++) {
    const divisor = yield* divisorFrom(new Curve(n, BigInt(attempt + 6)), BOUNDS[attempt % BOUNDS.length]);
    if (divisor !== 1n && divisor !== n) return divisor;
  }
}
