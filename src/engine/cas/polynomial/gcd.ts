import type { Job } from '../../job';
import { gcd } from '../../numbers/integers';
import { degreeOf, derivative, difference, exactQuotient, leadOf, primitivePart, scaled, sum } from './polynomial';
import type { Polynomial } from './polynomial';
import { centred, fieldAfter, PrimeField } from './primeField';

export interface Factor {
  readonly polynomial: Polynomial;
  readonly multiplicity: number;
}

interface CommonFactor {
  readonly common: Polynomial;
  readonly leftRest: Polynomial;
  readonly rightRest: Polynomial;
}

const FIRST_FIELD = new PrimeField(30011);

/**
 * The primitive greatest common divisor, and what it leaves of each polynomial. It is pieced together from its images
 * modulo small primes, since Euclid's remainders over the integers would outgrow a phone's BigInt.
 */
export function* commonFactor(left: Polynomial, right: Polynomial): Job<CommonFactor> {
  const lead = gcd(leadOf(left), leadOf(right) ?? 0n);
  let known: Polynomial = [];
  let modulus = 1n;
  for (let field = FIRST_FIELD; ; field = fieldAfter(field.prime)) {
    const prime = BigInt(field.prime);
    if (lead % prime === 0n) continue;
    const image = field.scaled(field.gcd(field.reduce(left), field.reduce(right)), Number(lead % prime));
    if (degreeOf(image) === 0) return { common: [1n], leftRest: left, rightRest: right };
    // A few primes give a divisor of too high a degree.
    if (image.length < known.length) [known, modulus] = [[], 1n];
    else if (known.length > 0 && image.length > known.length) continue;

    const missing = field.scaled(field.difference(image, field.reduce(known)), field.inverse(Number(modulus % prime)));
    if (missing.length === 0) {
      const common = primitivePart(known);
      const leftRest = exactQuotient(left, common);
      const rightRest = leftRest && exactQuotient(right, common);
      if (leftRest && rightRest) return { common, leftRest, rightRest };
    }
    known = centred(sum(known, scaled(missing.map(BigInt), modulus)), modulus * prime);
    modulus *= prime;
    yield;
  }
}

/** Yun's algorithm: a primitive polynomial as powers of polynomials that have no repeated or shared root. */
export function* squareFreeParts(polynomial: Polynomial): Job<Factor[]> {
  const parts: Factor[] = [];
  let split = yield* commonFactor(polynomial, derivative(polynomial));
  if (degreeOf(split.common) === 0) return [{ polynomial, multiplicity: 1 }];
  for (let multiplicity = 1; degreeOf(split.leftRest) > 0; multiplicity++) {
    split = yield* commonFactor(split.leftRest, difference(split.rightRest, derivative(split.leftRest)));
    if (degreeOf(split.common) > 0) parts.push({ polynomial: split.common, multiplicity });
  }
  return parts;
}
