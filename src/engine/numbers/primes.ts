import { modularPower } from './integers';

export function primesUpTo(limit: number): number[] {
  const composite = new Uint8Array(limit + 1);
  const primes: number[] = [];
  for (let n = 2; n <= limit; n++) {
    if (composite[n]) continue;
    primes.push(n);
    for (let multiple = n * n; multiple <= limit; multiple += n) composite[multiple] = 1;
  }
  return primes;
}

/** The first 13 are proved enough below 3E24. The least composite known to pass the first 19 is above 1E33. */
const WITNESSES = primesUpTo(100).map(BigInt);

/** The Miller–Rabin test. */
export function isPrime(n: bigint): boolean {
  if (n < 2n) return false;
  const divisor = WITNESSES.find((prime) => n % prime === 0n);
  if (divisor) return n === divisor;
  let odd = n - 1n;
  let halvings = 0;
  for (; odd % 2n === 0n; halvings++) odd /= 2n;
  return WITNESSES.every((witness) => {
    let power = modularPower(witness, odd, n);
    if (power === 1n) return true;
    for (let left = halvings; left > 1 && power !== n - 1n; left--) power = (power * power) % n;
    return power === n - 1n;
  });
}

function firstPrime(start: bigint, step: bigint): bigint {
  let candidate = start;
  while (!isPrime(candidate)) candidate += step;
  return candidate;
}

export const nextPrime = (n: bigint): bigint => (n < 2n ? 2n : firstPrime(n + 1n, 1n));

/** For n above 2. */
export const previousPrime = (n: bigint): bigint => firstPrime(n - 1n, -1n);
