import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { factorPolynomial } from '../../../src/engine/cas/polynomial/factor';
import { commonFactor } from '../../../src/engine/cas/polynomial/gcd';
import { isolateRoots } from '../../../src/engine/cas/polynomial/isolate';
import { difference, product, scaled } from '../../../src/engine/cas/polynomial/polynomial';
import { refineRoot } from '../../../src/engine/cas/polynomial/refine';
import { finish } from '../../../src/engine/job';

const SEEDED = { seed: 5, numRuns: 100 };
const power = (degree) => [...Array(degree).fill(0n), 1n];
const productOf = (polynomials) => polynomials.reduce(product, [1n]);
const factorsOf = (polynomial) =>
  finish(factorPolynomial(polynomial)).factors.flatMap((factor) => Array(factor.multiplicity).fill(factor.polynomial));
const degreesOf = (polynomial) => factorsOf(polynomial).map((factor) => factor.length - 1);

/** Irreducible by Eisenstein's criterion at 2, and primitive since the constant term is ±2. */
const irreducible = fc
  .tuple(fc.constantFrom(2n, -2n), fc.array(fc.bigInt(-999n, 999n), { maxLength: 6 }), fc.bigInt(0n, 50n))
  .map(([constant, middle, lead]) => [constant, ...middle.map((n) => 2n * n), 2n * lead + 1n]);

describe('factoring', () => {
  test('gives back the irreducible polynomials that were multiplied', () => {
    fc.assert(
      fc.property(fc.array(irreducible, { minLength: 1, maxLength: 5 }), fc.nat(2), (chosen, repeats) => {
        const factors = [...chosen, ...Array(repeats).fill(chosen[0])];
        const whole = scaled(productOf(factors), -6n);
        expect(factorsOf(whole).map(String).sort()).toEqual(factors.map(String).sort());
        expect(finish(factorPolynomial(whole)).content).toBe(-6n);
      }),
      SEEDED,
    );
  });

  test('splits x^100-1 into a cyclotomic polynomial for each divisor of 100', () => {
    expect(degreesOf(difference(power(100), [1n]))).toEqual([1, 1, 2, 4, 4, 8, 20, 20, 40]);
  });

  test('finds a hundred linear factors', () => {
    const factors = Array.from({ length: 100 }, (_, index) => [BigInt(index - 100), 1n]);
    expect(factorsOf(productOf(factors))).toEqual(factors);
  });

  test('keeps whole the polynomial of √2+√3+√5, which splits modulo every prime', () => {
    expect(degreesOf([576n, 0n, -960n, 0n, 352n, 0n, -40n, 0n, 1n])).toEqual([8]);
  });

  test('refuses a degree past 100', () => {
    expect(() => factorsOf(difference(power(101), [1n]))).toThrow('tooLarge');
  });
});

test('the common factor may have coefficients far beyond one prime', () => {
  const common = [10n ** 40n + 1n, -7n, 3n * 10n ** 25n];
  expect(finish(commonFactor(product(common, [1n, 5n]), product(common, [2n, 0n, 3n])))).toEqual({
    common,
    leftRest: [1n, 5n],
    rightRest: [2n, 0n, 3n],
  });
});

describe('real roots', () => {
  const digitsOf = (polynomial, places) =>
    finish(isolateRoots(polynomial))
      .map((bracket) => refineRoot(polynomial, bracket, 4 * places + 20))
      .map(({ low, denominator }) => (low * 10n ** BigInt(places)) / denominator);

  test('are refined to any number of digits, in ascending order', () => {
    expect(digitsOf([1n, -3n, 0n, 1n], 29)).toEqual([
      -187938524157181676810821855464n,
      34729635533386069770343325353n,
      153208888623795607040478530111n,
    ]);
  });

  test("are told apart where Mignotte's polynomial has two that share a hundred digits", () => {
    const mignotte = difference(power(100), scaled(product([-1n, 100n], [-1n, 100n]), 2n));
    const [, below, above, ...others] = digitsOf(mignotte, 105);
    expect([below - 10n ** 103n, above - 10n ** 103n, others.length]).toEqual([-708n, 707n, 1]);
  });
});
