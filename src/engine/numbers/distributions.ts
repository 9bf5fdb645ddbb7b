import { UNIT, fromDouble, product, toDouble, toFixed, type Fixed } from './fixed';
import { logGamma } from './gamma';
import { abs } from './integers';
import { fromLogarithm, logarithmOfPower, toLogarithm } from './logarithms';
import { ONE, ZERO, uncheckedMinus, type Real } from './real';
import { LN_2, LN_2_PI, expFixed, lnFixed } from './series';

/** The tails are integrated in doubles, which are good for two digits more than this. */
const TAIL_DIGITS = 12;
const STEP = 1 / 32;
const FIRST_NODE = -4;
/** The density no longer counts once its logarithm has fallen by this much. */
const NEGLIGIBLE_FALL = 45;

/**
 * A density near the point where its tail starts, in a variable that gives it one smooth hump: ln x for chi-square and
 * for F. A distance further on, its logarithm has fallen by `slope × distance + bend(distance)`.
 */
interface Hump {
  readonly logDensity: Fixed;
  readonly slope: number;
  readonly curvature: number;
  readonly bend: (distance: number) => number;
}

/** From ln p to ln(1 − p), where p is not close to 1. */
const logComplement = (logarithm: Fixed): Fixed => fromDouble(Math.log1p(-Math.exp(toDouble(logarithm))));

/** Integrates downhill, by the double-exponential rule. Unlike a series, it is as quick for any degrees of freedom. */
function logUpperTail({ logDensity, slope, curvature, bend }: Hump): Fixed {
  const downhill = slope < 0 ? -1 : 1;
  const width = 1 / (Math.abs(slope) + Math.sqrt(curvature));
  let area = 0;
  for (let node = FIRST_NODE, fall = 0; fall < NEGLIGIBLE_FALL; node += STEP) {
    const distance = width * Math.exp(node - Math.exp(-node));
    fall = Math.abs(slope) * distance + bend(downhill * distance);
    area += Math.exp(-fall) * distance * (1 + Math.exp(-node)) * STEP;
  }
  const logArea = logDensity + fromDouble(Math.log(area));
  return downhill > 0 ? logArea : logComplement(logArea);
}

/** eˣ − 1 − x, with all its digits near 0. */
function aboveTangent(x: number): number {
  if (Math.abs(x) > 0.5) return Math.expm1(x) - x;
  let sum = 0;
  for (let term = (x * x) / 2, order = 3; sum + term !== sum; term *= x / order++) sum += term;
  return sum;
}

function logChiSquareTail(freedom: Real, x: Real): Fixed {
  if (x.lte(ZERO)) return 0n;
  const shape = toFixed(freedom) / 2n;
  const half = logarithmOfPower(UNIT / 2n, x);
  const curvature = toDouble(half);
  return logUpperTail({
    logDensity: product(shape, toLogarithm(x) - LN_2) - half - logGamma(shape),
    slope: toDouble(half - shape),
    curvature,
    bend: (distance) => curvature * aboveTangent(distance),
  });
}

function logFTail(topFreedom: Real, bottomFreedom: Real, x: Real): Fixed {
  if (x.lte(ZERO)) return 0n;
  // The beta distribution with shapes a and b, at p, where p : q is ax : b and p + q is 1.
  const a = toFixed(topFreedom) / 2n;
  const b = toFixed(bottomFreedom) / 2n;
  const logOdds = toLogarithm(x) + lnFixed(a) - lnFixed(b);
  const logQ = -lnFixed(UNIT + expFixed(-abs(logOdds))) - (logOdds > 0n ? logOdds : 0n);
  const logP = logQ + logOdds;
  const [p, q, shapes] = [expFixed(logP), expFixed(logQ), a + b].map(toDouble);
  return logUpperTail({
    logDensity: product(a, logP) + product(b, logQ) + logGamma(a + b) - logGamma(a) - logGamma(b),
    slope: toDouble(product(a + b, expFixed(logP)) - a),
    curvature: shapes * p * q,
    bend: (distance) => shapes * Math.log1p(q * aboveTangent(-p * distance) + p * aboveTangent(q * distance)),
  });
}

const probability = (logarithm: Fixed): Real => fromLogarithm(logarithm).toSignificantDigits(TAIL_DIGITS);

/** The upper tail of a distribution that is symmetric about 0, from both its tails together. */
function oneSided(x: Real, logBothTails: Fixed): Real {
  const logOneTail = logBothTails - LN_2;
  return probability(x.isNegative() ? logComplement(logOneTail) : logOneTail);
}

export const chiSquareTail = (freedom: Real, x: Real): Real => probability(logChiSquareTail(freedom, x));

export const fTail = (topFreedom: Real, bottomFreedom: Real, x: Real): Real =>
  probability(logFTail(topFreedom, bottomFreedom, x));

export const studentTail = (freedom: Real, x: Real): Real => oneSided(x, logFTail(ONE, freedom, x.times(x)));

export function normalTail(mean: Real, variance: Real, x: Real): Real {
  const offset = uncheckedMinus(x, mean);
  return oneSided(offset, logChiSquareTail(ONE, offset.times(offset).dividedBy(variance)));
}

export function normalDensity(mean: Real, variance: Real, x: Real): Real {
  const offset = uncheckedMinus(x, mean);
  const squaredScore = logarithmOfPower(UNIT, offset.times(offset).dividedBy(variance));
  return fromLogarithm(-(squaredScore + toLogarithm(variance) + LN_2_PI) / 2n);
}
