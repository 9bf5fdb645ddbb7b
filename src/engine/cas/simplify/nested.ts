import { abs, gcd } from '../../numbers/integers';

/**
 * A polynomial in several variables over the integers: a number, or its coefficients in the first variable, lowest
 * power first, each a polynomial in the remaining ones. A constant is never wrapped, and no list ends in 0.
 */
export type Nested = bigint | readonly Nested[];

const coefficientsOf = (polynomial: Nested): readonly Nested[] =>
  typeof polynomial !== 'bigint' ? polynomial : polynomial === 0n ? [] : [polynomial];

export function nestedOf(coefficients: Nested[]): Nested {
  while (coefficients.at(-1) === 0n) coefficients.pop();
  const [first = 0n] = coefficients;
  return coefficients.length < 2 && typeof first === 'bigint' ? first : coefficients;
}

export const mapIntegers = (polynomial: Nested, change: (n: bigint) => bigint): Nested =>
  typeof polynomial === 'bigint' ? change(polynomial) : nestedOf(polynomial.map((part) => mapIntegers(part, change)));

const foldIntegers = (polynomial: Nested, join: (a: bigint, b: bigint) => bigint, start: bigint): bigint =>
  typeof polynomial === 'bigint'
    ? join(start, polynomial)
    : polynomial.reduce<bigint>((total, part) => foldIntegers(part, join, total), start);

export const integerContent = (polynomial: Nested, start: bigint = 0n): bigint => foldIntegers(polynomial, gcd, start);

export const heightOf = (polynomial: Nested): bigint =>
  foldIntegers(polynomial, (height, n) => (abs(n) > height ? abs(n) : height), 0n);

/** `total + a·b` */
function plusProduct(total: Nested, a: Nested, b: Nested): Nested {
  if (a === 0n || b === 0n) return total;
  if (typeof total === 'bigint' && typeof a === 'bigint' && typeof b === 'bigint') return total + a * b;
  const result = [...coefficientsOf(total)];
  coefficientsOf(a).forEach((left, i) => {
    coefficientsOf(b).forEach((right, j) => (result[i + j] = plusProduct(result[i + j] ?? 0n, left, right)));
  });
  return nestedOf(result);
}

/** None where the division leaves a remainder. */
export function quotientOf(dividend: Nested, divisor: Nested): Nested | undefined {
  if (dividend === 0n || divisor === 1n) return dividend;
  if (typeof dividend === 'bigint') {
    return typeof divisor === 'bigint' && dividend % divisor === 0n ? dividend / divisor : undefined;
  }
  const rest = [...dividend];
  const parts = coefficientsOf(divisor);
  const degree = parts.length - 1;
  const quotient: Nested[] = [];
  for (let shift = rest.length - parts.length; shift >= 0; shift--) {
    const next = quotientOf(rest[shift + degree], parts[degree]);
    if (next === undefined) return undefined;
    quotient.push(next);
    const opposite = mapIntegers(next, (n) => -n);
    for (let i = 0; next !== 0n && i < degree; i++) rest[shift + i] = plusProduct(rest[shift + i], opposite, parts[i]);
    rest.pop();
  }
  return rest.every((part) => part === 0n) ? nestedOf(quotient.reverse()) : undefined;
}

/** With a number for the first variable, as a polynomial in the others. */
export const valueAt = (polynomial: Nested, point: bigint): Nested =>
  coefficientsOf(polynomial).reduceRight<Nested>((value, part) => plusProduct(part, value, point), 0n);
