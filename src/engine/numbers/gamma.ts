import { fail } from '../errors';
import { UNIT, isTiny, product, quotient, toDouble, toFixed, type Fixed } from './fixed';
import { fromLogarithm, toLogarithm } from './logarithms';
import { ONE, Real, ZERO, isWhole, over, snapped } from './real';
import { HALF_TURN, LN_2_PI, lnFixed, sinFixed } from './series';

/** From this argument up, so many terms of Stirling's series give 58 digits. */
const STIRLING_FROM = 64n * UNIT;
const STIRLING_TERMS = 20;
/** The factorial of a number with more digits than this is far out of range. */
const LONGEST_ARGUMENT = 7;
/** From this power of ten up, n, n − 1, n − 2… are all n, for as many factors as a product in range can have. */
const VAST_EXPONENT = 48;

/** B₂ₖ / (2k(2k − 1)), from the tangent numbers 1, 2, 16, 272…, which need no fractions. */
function stirlingCoefficients(): Fixed[] {
  const tangents = [1n];
  for (let k = 1; k < STIRLING_TERMS; k++) tangents.push(BigInt(k) * tangents[k - 1]);
  for (let pass = 1; pass < STIRLING_TERMS; pass++) {
    for (let k = pass; k < STIRLING_TERMS; k++) {
      tangents[k] = BigInt(k - pass) * tangents[k - 1] + BigInt(k - pass + 2) * tangents[k];
    }
  }
  return tangents.map((tangent, index) => {
    const k = BigInt(index + 1);
    return (-tangent * UNIT) / ((-4n) ** k * (4n ** k - 1n) * (2n * k - 1n));
  });
}

const COEFFICIENTS = stirlingCoefficients();
const DOUBLE_COEFFICIENTS = COEFFICIENTS.slice(0, 5).map(toDouble);

/** ln Γ(x), for a positive x. */
export function logGamma(x: Fixed): Fixed {
  let raised = x;
  let factors = UNIT;
  for (; raised < STIRLING_FROM; raised += UNIT) factors = product(factors, raised);
  const inverseSquare = quotient(UNIT, product(raised, raised));
  const series = COEFFICIENTS.reduceRight((sum, coefficient) => product(sum, inverseSquare) + coefficient);
  const leading = product(raised - UNIT / 2n, lnFixed(raised)) - raised + LN_2_PI / 2n;
  return leading + quotient(series, raised) - lnFixed(factors);
}

/** Γ(x + offset), with no digit of x lost in the sum. */
function gammaPast(x: Real, offset: Fixed): Real {
  if (x.isNegative() && isWhole(x)) fail('undefinedResult');
  if (x.e >= LONGEST_ARGUMENT) fail(x.isNegative() ? 'underflow' : 'overflow');
  const argument = toFixed(snapped(x)) + offset;
  if (argument > 0n) return fromLogarithm(logGamma(argument));
  const sineOverPi = quotient(sinFixed(product(-argument % UNIT, HALF_TURN)), HALF_TURN);
  const size = fromLogarithm(-lnFixed(sineOverPi) - logGamma(UNIT - argument));
  return (argument / UNIT) % 2n === 0n ? size.negated() : size;
}

export function gamma(x: Real): Real {
  if (x.isZero()) fail('undefinedResult');
  return isTiny(x) ? over(ONE, x) : gammaPast(x, 0n);
}

export const factorial = (x: Real): Real => gammaPast(x, UNIT);

export function gammaOfDouble(x: number): number {
  if (x <= 0) return Number.isInteger(x) ? NaN : Math.PI / (Math.sin(Math.PI * x) * gammaOfDouble(1 - x));
  let raised = x;
  let factors = 1;
  for (; raised < 12; raised++) factors *= raised;
  const series = DOUBLE_COEFFICIENTS.reduceRight((sum, coefficient) => sum / (raised * raised) + coefficient);
  return (Math.exp((raised - 0.5) * Math.log(raised) - raised + series / raised) * Math.sqrt(2 * Math.PI)) / factors;
}

const logFactorial = (n: Fixed): Fixed => logGamma(n + UNIT);

/** The logarithm of n(n − 1)…, to k factors. */
function logFallingProduct(n: Real, k: Real): Fixed {
  if (k.e >= LONGEST_ARGUMENT) fail('overflow');
  if (n.e >= VAST_EXPONENT) return product(toLogarithm(n), toFixed(k));
  return logFactorial(toFixed(n)) - logFactorial(toFixed(n) - toFixed(k));
}

/** For whole numbers of 0 or more. */
export const permutations = (n: Real, k: Real): Real => (k.gt(n) ? ZERO : fromLogarithm(logFallingProduct(n, k)));

/** For whole numbers of 0 or more. */
export function combinations(n: Real, k: Real): Real {
  if (k.gt(n)) return ZERO;
  const fewer = Real.min(k, n.minus(k));
  return fromLogarithm(logFallingProduct(n, fewer) - logFactorial(toFixed(fewer)));
}
