import type { Job } from '../../../job';
import { abs } from '../../../numbers/integers';
import { gather } from '../../attempts';
import { realRoot, squareRoot } from '../../form/power';
import { divide } from '../../form/product';
import { add, constant, negate, scale, whole, type Sum } from '../../form/sum';
import { bitLength } from '../../integers';
import type { Constant } from '../../interval/formula';
import * as I from '../../interval/interval';
import { factorPolynomial } from '../../polynomial/factor';
import { isolateRoots, type Bracket } from '../../polynomial/isolate';
import { degreeOf, shiftedBy, type Polynomial } from '../../polynomial/polynomial';
import { refineRoot } from '../../polynomial/refine';
import * as Q from '../../rational';
import type { Unknown } from '../unknown';

/**
 * Where b² is this many times 4ac, the usual formula would lose five digits of the smaller root when it is evaluated.
 */
const HEAVY_CANCELLING = 100_000n;
const HIGHEST_CENTRED_DEGREE = 12;

/** Ascending, for a positive leading coefficient. */
export function quadraticRoots([c, b, a]: Polynomial): Sum[] {
  const discriminant = b * b - 4n * a * c;
  if (discriminant < 0n) return [];
  const surd = squareRoot(whole(discriminant));
  const cancels = b * b > HEAVY_CANCELLING * abs(4n * a * c);
  return [negate(surd), surd].map((signed, place) =>
    cancels && b > 0n === (place === 1)
      ? divide(whole(b > 0n ? -c : c), scale(add(whole(abs(b)), surd), Q.HALF))
      : scale(add(whole(-b), signed), Q.of(1n, 2n * a)),
  );
}

function numericRoot(polynomial: Polynomial, isolated: Bracket): Constant {
  let bracket = isolated;
  return {
    kind: 'constant',
    detail: bitLength(isolated.denominator),
    enclose(bits) {
      bracket = refineRoot(polynomial, bracket, bits);
      return I.divide(I.hull(I.whole(bracket.low), I.whole(bracket.high)), I.whole(bracket.denominator), bits);
    },
  };
}

/** For a polynomial that is linear or quadratic in some power of its variable. */
function rootsInRadicals(polynomial: Polynomial): Sum[] | undefined {
  const degree = degreeOf(polynomial);
  const step = [degree, degree / 2].find((size) => polynomial.every((n, power) => n === 0n || power % size === 0));
  if (!step) return undefined;
  const inPower = polynomial.filter((_, power) => power % step === 0);
  const [c, b] = inPower;
  const powers = step === degree ? [constant(Q.of(-c, b))] : quadraticRoots(inPower);
  if (step === 1) return powers;
  if (step % 2 === 1) return powers.map((power) => realRoot(power, whole(step)));
  const positive = c < 0n ? powers.slice(-1) : b < 0n ? powers : [];
  return positive.map((power) => realRoot(power, whole(step))).flatMap((root) => [negate(root), root]);
}

/** The same, for a power of the distance from the mean of the roots: x³−3x²+3x−6 is (x−1)³−5. */
function rootsAboutMean(polynomial: Polynomial): Sum[] | undefined {
  const degree = degreeOf(polynomial);
  if (degree > HIGHEST_CENTRED_DEGREE) return undefined;
  const mean = Q.of(-polynomial[degree - 1], BigInt(degree) * polynomial[degree]);
  const centred = polynomial.map((n, power) => n * mean.denominator ** BigInt(degree - power));
  return rootsInRadicals(shiftedBy(centred, mean.numerator))?.map((root) =>
    add(constant(mean), scale(root, Q.of(1n, mean.denominator))),
  );
}

function* rootsOfIrreducible(polynomial: Polynomial, unknown: Unknown): Job<Sum[]> {
  const exact = rootsInRadicals(polynomial) ?? rootsAboutMean(polynomial);
  if (exact) return exact;
  const roots = (yield* isolateRoots(polynomial)).map((bracket) => numericRoot(polynomial, bracket));
  return yield* gather(roots, (root) => unknown.refinedStandIn(root));
}

/** The distinct real roots. */
export function* rationalPolynomialRoots(polynomial: Polynomial, unknown: Unknown): Job<Sum[]> {
  const { factors } = yield* factorPolynomial(polynomial);
  return yield* gather(factors, (factor) => rootsOfIrreducible(factor.polynomial, unknown));
}
