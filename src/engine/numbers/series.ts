import { PLACES, UNIT, fromDouble, product, quotient, root, toDouble, type Fixed } from './fixed';

const HALVINGS = 12n;
/** Below this, the exponential is 0 in every place. */
const LEAST_EXPONENT = -222n * UNIT;

/** For arguments up to a few hundred. */
export function expFixed(x: Fixed): Fixed {
  if (x < LEAST_EXPONENT) return 0n;
  const small = x >> HALVINGS;
  let sum = UNIT;
  for (let term = small, order = 2n; term !== 0n; term = product(term, small) / order++) sum += term;
  for (let left = HALVINGS; left > 0n; left--) sum = product(sum, sum);
  return sum;
}

/** For angles within a half turn of 0. */
export function sinFixed(angle: Fixed): Fixed {
  const ratio = -product(angle, angle);
  let sum = 0n;
  for (let term = angle, order = 2; term !== 0n; order += 2) {
    sum += term;
    term = product(term, ratio) / BigInt(order * (order + 1));
  }
  return sum;
}

/** √(1 − x²): the cosine that goes with a sine, or the sine with a cosine. */
export const otherLeg = (x: Fixed): Fixed => root(UNIT - product(x, x));

/** x ± x³/3 + x⁵/5, which is all of atanh or atan for what a double's estimate leaves over. */
function correction(x: Fixed, sign: 1n | -1n): Fixed {
  const square = product(x, x);
  const cube = product(square, x);
  return x + (sign * cube) / 3n + product(cube, square) / 5n;
}

/** For arguments from 1E-45 to 1E100. */
export function lnFixed(x: Fixed): Fixed {
  const estimate = fromDouble(Math.log(toDouble(x)));
  const reached = expFixed(estimate);
  return estimate + 2n * correction(quotient(x - reached, x + reached), 1n);
}

/** For slopes from -1 to 1. */
export function atanFixed(slope: Fixed): Fixed {
  const estimate = fromDouble(Math.atan(toDouble(slope)));
  const sine = sinFixed(estimate);
  const cosine = otherLeg(sine);
  return estimate + correction(quotient(product(slope, cosine) - sine, cosine + product(slope, sine)), -1n);
}

/** π to any number of binary places, by Machin's formula. */
export function piTo(places: bigint): bigint {
  const spare = 16n;
  const arccotangent = (n: bigint): bigint => {
    let sum = 0n;
    for (let power = (1n << (places + spare)) / n, order = 1n; power !== 0n; power /= -n * n, order += 2n) {
      sum += power / order;
    }
    return sum;
  };
  return (16n * arccotangent(5n) - 4n * arccotangent(239n)) >> spare;
}

export const HALF_TURN: Fixed = piTo(PLACES);
export const LN_2 = lnFixed(2n * UNIT);
export const LN_10 = lnFixed(10n * UNIT);
export const LN_2_PI = lnFixed(2n * HALF_TURN);
