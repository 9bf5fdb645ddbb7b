import { failPastLimit } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { bitLength, integerRoot } from '../integers';
import { squareFreeParts, type Factor } from './gcd';
import { lift } from './hensel';
import { degreeGroups, splitGroup, type DegreeGroup } from './modularFactors';
import { contentOf, degreeOf, derivative, primitivePart, type Polynomial } from './polynomial';
import { fieldAfter, type PrimeField, type Residues } from './primeField';
import { recombine, SPARE_BITS } from './recombine';

export interface Factoring {
  /** Carries the sign. */
  readonly content: bigint;
  /** Irreducible and primitive, with positive leading coefficients, lowest degree first. */
  readonly factors: readonly Factor[];
}

interface ModularImage {
  readonly field: PrimeField;
  readonly groups: readonly DegreeGroup[];
  readonly factorCount: number;
}

const PRIMES_TO_COMPARE = 5;

function quadraticFactors(quadratic: Polynomial): Factor[] {
  const [c, b, a] = quadratic;
  const discriminant = b * b - 4n * a * c;
  const root = discriminant > 0n ? integerRoot(discriminant, 2) : 0n;
  if (root * root !== discriminant) return [{ polynomial: quadratic, multiplicity: 1 }];
  if (root === 0n) return [{ polynomial: primitivePart([b, 2n * a]), multiplicity: 2 }];
  return [b - root, b + root].map((constant) => ({ polynomial: primitivePart([constant, 2n * a]), multiplicity: 1 }));
}

/** The image with the fewest factors among a few primes, or `null` once their degrees prove that there is no factor. */
function* bestImage(polynomial: Polynomial): Job<ModularImage | null> {
  const slope = derivative(polynomial);
  const images: ModularImage[] = [];
  // Bit d says that a proper factor of degree d is still possible.
  let possibleDegrees = (1n << BigInt(degreeOf(polynomial))) - 2n;
  for (let field = fieldAfter(1); images.length < PRIMES_TO_COMPARE; field = fieldAfter(field.prime)) {
    const image = field.reduce(polynomial);
    if (image.length < polynomial.length || degreeOf(field.gcd(image, field.reduce(slope))) > 0) continue;
    const groups = yield* degreeGroups(field.monic(image), field);
    let degreeSums = 1n;
    let factorCount = 0;
    for (const { degree, product } of groups) {
      for (let left = degreeOf(product); left > 0; left -= degree, factorCount++) {
        degreeSums |= degreeSums << BigInt(degree);
      }
    }
    possibleDegrees &= degreeSums;
    if (possibleDegrees === 0n) return null;
    images.push({ field, groups, factorCount });
  }
  return images.reduce((best, image) => (image.factorCount < best.factorCount ? image : best));
}

/** Zassenhaus's algorithm, for a primitive polynomial with no repeated factor. */
function* irreducibleFactors(polynomial: Polynomial): Job<Polynomial[]> {
  const image = yield* bestImage(polynomial);
  if (!image) return [polynomial];
  const images: Residues[] = [];
  for (const group of image.groups) images.push(...(yield* splitGroup(group, image.field)));
  // Mignotte: no coefficient of a factor exceeds 2^degree times the Euclidean norm of the whole.
  const normBits = Math.max(...polynomial.map(bitLength)) + Math.log2(polynomial.length);
  const bits = degreeOf(polynomial) + normBits + SPARE_BITS;
  return yield* recombine(polynomial, yield* lift(polynomial, images, image.field, bits));
}

function byDegreeThenCoefficients({ polynomial: left }: Factor, { polynomial: right }: Factor): number {
  if (left.length !== right.length) return left.length - right.length;
  const power = left.findLastIndex((coefficient, index) => coefficient !== right[index]);
  return left[power] < right[power] ? -1 : 1;
}

/** The complete factoring over the rationals. */
export function* factorPolynomial(polynomial: Polynomial): Job<Factoring> {
  if (degreeOf(polynomial) > LIMITS.degree) failPastLimit('degree');
  const zeroRoots = polynomial.findIndex((coefficient) => coefficient !== 0n);
  const rest = primitivePart(polynomial.slice(zeroRoots));
  const factors: Factor[] = [];
  if (degreeOf(rest) === 1) factors.push({ polynomial: rest, multiplicity: 1 });
  else if (degreeOf(rest) === 2) factors.push(...quadraticFactors(rest));
  else if (degreeOf(rest) > 2) {
    for (const { polynomial: part, multiplicity } of yield* squareFreeParts(rest)) {
      for (const factor of yield* irreducibleFactors(part)) factors.push({ polynomial: factor, multiplicity });
    }
  }
  factors.sort(byDegreeThenCoefficients);
  if (zeroRoots > 0) factors.unshift({ polynomial: [0n, 1n], multiplicity: zeroRoots });
  return { content: contentOf(polynomial), factors };
}
