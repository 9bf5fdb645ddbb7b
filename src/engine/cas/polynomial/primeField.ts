import { degreeOf, leadOf, trimmed, type Polynomial } from './polynomial';

/** A polynomial whose coefficients are residues, from 0 up to a small prime. */
export type Residues = readonly number[];

/** Polynomial arithmetic modulo an odd prime that is small enough for doubles to multiply residues exactly. */
export class PrimeField {
  constructor(readonly prime: number) {}

  reduce(polynomial: Polynomial): Residues {
    const modulus = BigInt(this.prime);
    return trimmed(polynomial.map((coefficient) => (Number(coefficient % modulus) + this.prime) % this.prime));
  }

  inverse(residue: number): number {
    let result = 1;
    for (let base = residue, exponent = this.prime - 2; exponent > 0; exponent >>= 1) {
      if (exponent & 1) result = (result * base) % this.prime;
      base = (base * base) % this.prime;
    }
    return result;
  }

  scaled(polynomial: Residues, factor: number): Residues {
    return factor === 1 ? polynomial : polynomial.map((residue) => (residue * factor) % this.prime);
  }

  monic(polynomial: Residues): Residues {
    return this.scaled(polynomial, this.inverse(leadOf(polynomial)));
  }

  difference(left: Residues, right: Residues): Residues {
    const result = left.slice();
    for (let power = 0; power < right.length; power++) {
      result[power] = ((left[power] ?? 0) + this.prime - right[power]) % this.prime;
    }
    return trimmed(result);
  }

  product(left: Residues, right: Residues): Residues {
    if (left.length === 0 || right.length === 0) return [];
    const result: number[] = [];
    for (let power = 0; power < left.length + right.length - 1; power++) {
      let total = 0;
      const last = Math.min(power, left.length - 1);
      for (let i = Math.max(0, power - right.length + 1); i <= last; i++) total += left[i] * right[power - i];
      result.push(total % this.prime);
    }
    return result;
  }

  divide(dividend: Residues, divisor: Residues): { quotient: Residues; remainder: Residues } {
    const { prime } = this;
    const degree = degreeOf(divisor);
    const leadInverse = divisor[degree] === 1 ? 1 : this.inverse(divisor[degree]);
    const rest = dividend.slice();
    for (let shift = rest.length - divisor.length; shift >= 0; shift--) {
      const step = (rest[shift + degree] * leadInverse) % prime;
      rest[shift + degree] = step;
      if (step === 0) continue;
      for (let power = 0; power < degree; power++) {
        rest[shift + power] = (rest[shift + power] + (prime - step) * divisor[power]) % prime;
      }
    }
    return { quotient: rest.splice(degree), remainder: trimmed(rest) };
  }

  gcd(left: Residues, right: Residues): Residues {
    return right.length === 0 ? this.monic(left) : this.gcd(right, this.divide(left, right).remainder);
  }

  /** For polynomials with no common factor, the weights `s` and `t` with `s·left + t·right = 1`. */
  bezout(left: Residues, right: Residues): [Residues, Residues] {
    if (right.length === 0) return [[this.inverse(left[0])], []];
    const { quotient, remainder } = this.divide(left, right);
    const [first, second] = this.bezout(right, remainder);
    return [second, this.difference(first, this.product(quotient, second))];
  }

  powerModulo(base: Residues, exponent: bigint | number, modulus: Residues): Residues {
    let result = base;
    for (const bit of exponent.toString(2).slice(1)) {
      result = this.divide(this.product(result, result), modulus).remainder;
      if (bit === '1') result = this.divide(this.product(result, base), modulus).remainder;
    }
    return result;
  }
}

/** The field of the first prime after an odd number. */
export function fieldAfter(odd: number): PrimeField {
  const candidate = odd + 2;
  for (let divisor = 3; divisor * divisor <= candidate; divisor += 2) {
    if (candidate % divisor === 0) return fieldAfter(candidate);
  }
  return new PrimeField(candidate);
}

/** Each coefficient as its residue of least size. */
export function centred(polynomial: Polynomial, modulus: bigint): Polynomial {
  const half = modulus >> 1n;
  return trimmed(
    polynomial.map((coefficient) => {
      const residue = coefficient % modulus;
      if (residue > half) return residue - modulus;
      return residue < -half ? residue + modulus : residue;
    }),
  );
}
