import { gcd } from '../../numbers/integers';

/** Whole coefficients, lowest power first, with no zero at the end. The zero polynomial is empty. */
export type Polynomial = readonly bigint[];

export const degreeOf = (polynomial: readonly unknown[]): number => polynomial.length - 1;

export const leadOf = <Coefficient>(polynomial: readonly Coefficient[]): Coefficient =>
  polynomial[polynomial.length - 1];

/** Drops the zeros at the end, in place. */
export function trimmed<Coefficient extends bigint | number>(coefficients: Coefficient[]): Coefficient[] {
  while (coefficients.length > 0 && !leadOf(coefficients)) coefficients.pop();
  return coefficients;
}

export function sum(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length < right.length) return sum(right, left);
  return trimmed(left.map((coefficient, power) => coefficient + (right[power] ?? 0n)));
}

export const scaled = (polynomial: Polynomial, factor: bigint): Polynomial =>
  trimmed(polynomial.map((coefficient) => coefficient * factor));

export const difference = (left: Polynomial, right: Polynomial): Polynomial => sum(left, scaled(right, -1n));

export function product(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length === 0 || right.length === 0) return [];
  const result = new Array<bigint>(left.length + right.length - 1).fill(0n);
  for (let i = 0; i < left.length; i++) {
    for (let j = 0; j < right.length; j++) result[i + j] += left[i] * right[j];
  }
  return result;
}

export const derivative = (polynomial: Polynomial): Polynomial =>
  polynomial.slice(1).map((coefficient, power) => coefficient * BigInt(power + 1));

/** The greatest common divisor of the coefficients, with the sign of the leading one. */
export function contentOf(polynomial: Polynomial): bigint {
  let content = 0n;
  for (let power = degreeOf(polynomial); power >= 0 && content !== 1n; power--) {
    content = gcd(content, polynomial[power]);
  }
  return leadOf(polynomial) < 0n ? -content : content;
}

export function primitivePart(polynomial: Polynomial): Polynomial {
  const content = contentOf(polynomial);
  return content === 1n ? polynomial : polynomial.map((coefficient) => coefficient / content);
}

/** The quotient over the integers, or `null` where something is left over. */
export function exactQuotient(dividend: Polynomial, divisor: Polynomial): Polynomial | null {
  const rest = dividend.slice();
  const degree = degreeOf(divisor);
  const quotient = new Array<bigint>(Math.max(0, rest.length - degree));
  for (let shift = quotient.length - 1; shift >= 0; shift--) {
    const step = rest[shift + degree] / divisor[degree];
    for (let power = 0; power <= degree; power++) rest[shift + power] -= step * divisor[power];
    if (rest[shift + degree] !== 0n) return null;
    quotient[shift] = step;
  }
  return trimmed(rest).length === 0 ? quotient : null;
}

/** Puts x + offset in place of x. */
export function shiftedBy(polynomial: Polynomial, offset: bigint): Polynomial {
  const result = polynomial.slice();
  const isUnit = offset === 1n;
  for (let done = 0; done < result.length; done++) {
    for (let power = result.length - 2; power >= done; power--) {
      result[power] += isUnit ? result[power + 1] : offset * result[power + 1];
    }
  }
  return result;
}
