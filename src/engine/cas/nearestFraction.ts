import { realSource } from '../numbers/format';
import { PI as PI_VALUE, type Real } from '../numbers/real';
import { roundTo } from '../numbers/rounding';
import type { NumberFormat } from '../settings';
import { constant, PI, scale, type Sum } from './form/sum';
import * as Q from './rational';
import type { Rational } from './rational';

const MATCHED_DIGITS = 30;

/** The fraction with the smallest denominator between two positive ones. Exactly one of the two ends counts. */
function simplestBetween(from: Rational, to: Rational): Rational {
  let [low, high] = [from, to];
  let [top, bottom, lastTop, lastBottom] = [1n, 0n, 0n, 1n];
  for (let lowCounts = true; ; lowCounts = !lowCounts) {
    const whole = Q.floor(low);
    const first = lowCounts && Q.isWhole(low) ? whole : whole + 1n;
    // A denominator of 0 stands for an upper end at infinity.
    const fits = Q.compare(Q.of(first), high) < (lowCounts ? 0 : 1);
    const step = fits ? first : whole;
    [top, bottom, lastTop, lastBottom] = [step * top + lastTop, step * bottom + lastBottom, top, bottom];
    if (fits) return Q.of(top, bottom);
    [low, high] = [high, low].map(({ numerator, denominator }) => ({
      numerator: denominator,
      denominator: numerator - whole * denominator,
    }));
  }
}

/** `→Q`, and with `withPi`, `→Qπ`: the simplest exact number that agrees with x to 30 digits, or as `FIX` shows it. */
export function nearestFraction(x: Real, { notation, places }: NumberFormat, withPi: boolean): Sum {
  const exact = Q.parse(realSource(x));
  if (Q.isWhole(exact)) return constant(exact);
  const shown = notation === 'fix' ? Q.parse(realSource(roundTo(x, places))) : Q.ZERO;
  const isFixed = !Q.isZero(shown);
  const margin = Q.multiply(Q.HALF, Q.power(Q.of(10n), BigInt(isFixed ? -places : x.e + 1 - MATCHED_DIGITS)));
  const middle = Q.abs(isFixed ? shown : exact);
  const multipleOf = (unit: Rational): Rational =>
    simplestBetween(Q.divide(Q.subtract(middle, margin), unit), Q.divide(Q.add(middle, margin), unit));
  const simplest = multipleOf(Q.ONE);
  // Many fractions agree with 1E-40 to 30 digits, and the one with the least denominator is not the one meant.
  const plain = !isFixed && x.e <= -MATCHED_DIGITS ? middle : simplest;
  const ofPi = withPi ? multipleOf(Q.parse(PI_VALUE.toString())) : plain;
  return scale(
    plain === simplest && ofPi.denominator < plain.denominator ? scale(PI, ofPi) : constant(plain),
    Q.signOf(exact),
  );
}
