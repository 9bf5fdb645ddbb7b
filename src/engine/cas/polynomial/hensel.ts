import type { Job } from '../../job';
import { degreeOf, difference, leadOf, product, scaled, sum, type Polynomial } from './polynomial';
import { centred, type PrimeField, type Residues } from './primeField';

/** Monic polynomials whose product is, up to a constant and modulo `modulus`, the polynomial being factored. */
export interface Lifted {
  readonly factors: readonly Polynomial[];
  readonly modulus: bigint;
}

function remainderModulo(dividend: Polynomial, monic: Polynomial, modulus: bigint): Polynomial {
  const degree = degreeOf(monic);
  const rest = dividend.slice();
  for (let shift = rest.length - monic.length; shift >= 0; shift--) {
    const step = rest[shift + degree] % modulus;
    for (let power = 0; power < degree; power++) rest[shift + power] -= step * monic[power];
  }
  return centred(rest.slice(0, degree), modulus);
}

/** Splits a monic polynomial in two by Newton's method, which squares the modulus at each step, and then each half. */
function* liftMonic(whole: Polynomial, images: Residues[], field: PrimeField, moduli: bigint[]): Job<Polynomial[]> {
  if (images.length === 1) return [whole];
  const halves = [images.slice(0, images.length >> 1), images.slice(images.length >> 1)];
  const [leftImage, rightImage] = halves.map((half) => half.reduce((all, image) => field.product(all, image)));
  let [left, right, leftWeight, rightWeight] = [leftImage, rightImage, ...field.bezout(leftImage, rightImage)].map(
    (residues): Polynomial => residues.map(BigInt),
  );
  for (const modulus of moduli) {
    const error = centred(difference(whole, product(left, right)), modulus);
    left = sum(left, remainderModulo(product(error, rightWeight), left, modulus));
    right = sum(right, remainderModulo(product(error, leftWeight), right, modulus));
    if (modulus === moduli.at(-1)) break;
    const drift = centred(difference([1n], sum(product(leftWeight, left), product(rightWeight, right))), modulus);
    leftWeight = sum(leftWeight, remainderModulo(product(drift, leftWeight), right, modulus));
    rightWeight = sum(rightWeight, remainderModulo(product(drift, rightWeight), left, modulus));
    yield;
  }
  return [
    ...(yield* liftMonic(left, halves[0], field, moduli)),
    ...(yield* liftMonic(right, halves[1], field, moduli)),
  ];
}

/** Lifts the monic factors of a polynomial modulo a prime to its factors modulo a power with at least `bits` bits. */
export function* lift(polynomial: Polynomial, images: Residues[], field: PrimeField, bits: number): Job<Lifted> {
  const prime = BigInt(field.prime);
  const moduli: bigint[] = [];
  for (let power = Math.ceil(bits / Math.log2(field.prime)); power > 1; power = Math.ceil(power / 2)) {
    moduli.unshift(prime ** BigInt(power));
  }
  const lead = leadOf(polynomial);
  const leadInverse = moduli.reduce(
    (inverse, modulus) => (inverse * (2n - lead * inverse)) % modulus,
    BigInt(field.inverse(Number(lead % prime))),
  );
  const modulus = moduli[moduli.length - 1];
  const monic = centred(scaled(polynomial, leadInverse), modulus);
  return { factors: yield* liftMonic(monic, images, field, moduli), modulus };
}
