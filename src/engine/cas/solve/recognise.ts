import { abs } from '../../numbers/integers';
import { squareRoot } from '../form/power';
import { constant, PI as PI_SUM, scale, type Sum } from '../form/sum';
import * as F from '../interval/float';
import { divide, PI, power, rational, subtract, type Formula } from '../interval/formula';
import * as I from '../interval/interval';
import { signOf, valueOf } from '../interval/value';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { quadraticRoots } from './exact/rationalPolynomial';
import type { Unknown } from './unknown';

const GUESS_BITS = 128;
/** A fraction whose two parts take more bits than this matches a guess by chance too often. */
const FRACTION_BITS = 100;
const LARGEST_SQUARE_COEFFICIENT = 36;
const LARGEST_LINEAR_COEFFICIENT = 100;

const areEqual = (a: Formula, b: Formula): boolean => signOf(subtract(a, b)) === 0;

/** The fraction that a constant is, if any. Its continued fraction suggests one, which is then tested at length. */
export function asFraction(number: Formula): Rational | undefined {
  if (number.kind === 'rational') return number.value;
  const value = valueOf(number, undefined, GUESS_BITS);
  if (value && I.isZero(value)) return Q.ZERO;
  if (!value || Math.abs(I.sizeOf(value)) > FRACTION_BITS) return undefined;
  const places = GUESS_BITS + FRACTION_BITS;
  const scaled = abs(F.toFixedPoint(value.low, places));
  let [top, bottom] = [scaled, 1n << BigInt(places)];
  let [numerator, denominator, lastNumerator, lastDenominator] = [1n, 0n, 0n, 1n];
  // What is left in `bottom` is the convergent's error, times its denominator.
  while (bottom << BigInt(GUESS_BITS - 4) > scaled * denominator) {
    const step = top / bottom;
    [top, bottom] = [bottom, top % bottom];
    [numerator, lastNumerator] = [step * numerator + lastNumerator, numerator];
    [denominator, lastDenominator] = [step * denominator + lastDenominator, denominator];
  }
  if ((numerator * denominator) >> BigInt(FRACTION_BITS) > 0n) return undefined;
  const fraction = Q.of(BigInt(I.signOf(value)) * numerator, denominator);
  return areEqual(number, rational(fraction)) ? fraction : undefined;
}

/** Near enough to count or to sort by. `NaN` if it is not real. */
export function roughly(number: Formula): number {
  const value = valueOf(number, undefined, 53);
  return value ? F.toNumber(value.low) : NaN;
}

function asQuadraticSurd(number: Formula, unknown: Unknown): Sum | undefined {
  const x = roughly(number);
  if (!(Math.abs(x) < LARGEST_LINEAR_COEFFICIENT)) return undefined;
  for (let a = 1; a <= LARGEST_SQUARE_COEFFICIENT; a++) {
    for (let b = -LARGEST_LINEAR_COEFFICIENT; b <= LARGEST_LINEAR_COEFFICIENT; b++) {
      const c = -(a * x + b) * x;
      if (Math.abs(c - Math.round(c)) > 1e-10) continue;
      const surds = quadraticRoots([Math.round(c), b, a].map(BigInt));
      return surds.find((surd) => areEqual(number, unknown.formulaOf(surd)));
    }
  }
  return undefined;
}

function asBiquadraticSurd(number: Formula, unknown: Unknown): Sum | undefined {
  const square = asQuadraticSurd(power(number, Q.TWO), unknown);
  return square && scale(squareRoot(square), Q.of(BigInt(signOf(number))));
}

/** A constant as a fraction, a fraction of π or a simple surd, if it is one of those in disguise. */
export function closedForm(number: Formula, unknown: Unknown): Sum | undefined {
  const fraction = asFraction(number);
  if (fraction) return constant(fraction);
  const halfTurns = asFraction(divide(number, PI));
  if (halfTurns) return scale(PI_SUM, halfTurns);
  return asQuadraticSurd(number, unknown) ?? asBiquadraticSurd(number, unknown);
}
