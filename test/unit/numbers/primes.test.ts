import * as fc from 'fast-check';
import { checkPrimeSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { finish } from '../../../src/engine/job';
import { divisors, primePowers, totient } from '../../../src/engine/numbers/factors';
import { isPrime } from '../../../src/engine/numbers/primes';
import { refusal, rpl } from '../../support/engine';

function primeFrom(start) {
  let candidate = start;
  while (!checkPrimeSync(candidate)) candidate++;
  return candidate;
}

function expectFactored(n) {
  const powers = finish(primePowers(n));
  expect(powers.reduce((product, [prime, power]) => product * prime ** BigInt(power), 1n)).toBe(n);
  expect(powers.every(([prime], index) => checkPrimeSync(prime) && prime > (powers[index - 1]?.[0] ?? 0n))).toBe(true);
}

test('primes are those that OpenSSL finds', () => {
  for (const start of [0n, 10n ** 12n, 10n ** 32n - 1000n]) {
    for (let n = start; n < start + 1000n; n++) expect(isPrime(n)).toBe(checkPrimeSync(n));
  }
});

test.each([
  561n,
  3825123056546413051n,
  318665857834031151167461n,
  3317044064679887385961981n,
  6003094289670105800312596501n,
  564132928021909221014087501701n,
])('the pseudoprime %s is composite', (n) => expect(isPrime(n)).toBe(false));

test('any number is the product of its factors', () => {
  fc.assert(fc.property(fc.bigInt({ min: 1n, max: 10n ** 22n }), expectFactored), { seed: 2 });
});

test('primes just past trial division are parted, and their powers too', () => {
  const prime = fc.bigInt({ min: 5000n, max: 6000n }).map(primeFrom);
  const power = fc.bigInt({ min: 0n, max: 4n });
  fc.assert(
    fc.property(prime, power, prime, power, (p, m, q, n) => expectFactored(p ** m * q ** n)),
    { seed: 4 },
  );
});

test('a 32-digit semiprime is factored, with pauses', () => {
  const [p, q] = [3141592653589793n, 27182818284590452n].map(primeFrom);
  const job = primePowers(p * q);
  expect(job.next().done).toBe(false);
  expect(finish(job).flat()).toEqual([p, 1, q, 1]);
}, 30_000);

test('divisors and totients match a count', () => {
  for (let n = 1; n <= 130; n++) {
    const upToN = Array.from({ length: n }, (_, index) => index + 1);
    const dividing = upToN.filter((each) => n % each === 0);
    const coprime = upToN.filter((each) => dividing.slice(1).every((divisor) => each % divisor !== 0));
    expect(finish(divisors(BigInt(n))).map(Number)).toEqual(dividing);
    expect(Number(finish(totient(BigInt(n))))).toBe(coprime.length);
  }
});

test('the commands that factor take lists and algebraics, like any function', () => {
  expect(rpl("{ 9 { 10 } } EULER 'n' EULER 'EULER(7)+1' EVAL 1 FACTORS -6 DIVIS")).toEqual([
    '{ 6 { 4 } }',
    "'EULER(n)'",
    '7',
    '{ }',
    '{ 1 2 3 6 }',
  ]);
});

test('results that could not be shown are refused', () => {
  expect(refusal('29 ! DIVIS', { mode: 'rpl' })).toContain('Too large');
  expect(refusal('1E32 1 - NEXTPRIME', { mode: 'rpl' })).toContain('below 1E32');
});
