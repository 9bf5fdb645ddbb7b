import { fail } from '../../errors';
import { bitLength } from '../integers';
import * as Q from '../rational';
import * as F from './float';
import { power, subtract, walker, whole, type Formula } from './formula';
import * as I from './interval';
import type { Interval } from './interval';
import { applyLaw } from './law';

export const MOST_BITS = 8192;
const SPARE_BITS = 48;

/**
 * No algorithm is known that tells whether any such constant is exactly 0. A value counts as 0 once it still cancels at
 * this precision, which grows with the length of the numbers involved and with the gaps between their magnitudes.
 */
export const bitsToTellZero = (detail: number): number => 256 + 3 * detail;

export const detailOf = (number: Extract<Formula, { kind: 'rational' | 'constant' }>): number =>
  number.kind === 'constant' ? number.detail : bitLength(number.value.numerator * number.value.denominator);

export function failUncertain(): never {
  fail('noResult', { code: 'rootsUncertain' });
}

interface Estimate {
  /** Exactly 0, or of one sign. */
  readonly value: Interval;
  readonly detail: number;
}

/** `null` is undefined, and a number is the precision at which to try again. */
type Outcome = Estimate | null | number;

const isEstimate = (outcome: Outcome): outcome is Estimate => typeof outcome === 'object' && outcome !== null;

const CAN_CANCEL = new Set(['ln', 'sin', 'cos']);

function gapBetween(values: readonly Interval[]): number {
  const sizes = values.filter((value) => !I.isZero(value)).map(I.sizeOf);
  return sizes.length < 2 ? 0 : sizes.reduce((a, b) => Math.max(a, b)) - sizes.reduce((a, b) => Math.min(a, b));
}

function estimate(top: Formula, unknown: Formula, bits: number): Outcome {
  let hasCancelled = false;
  let extremeSize = 0;

  function resolved(value: Interval, detail: number, canCancel: boolean): Outcome {
    if (I.signOf(value) !== 0) extremeSize = Math.max(extremeSize, Math.abs(I.sizeOf(value)));
    if (I.signOf(value) !== 0 || I.isZero(value)) return { value, detail };
    if (!canCancel) return Infinity;
    if (bits < bitsToTellZero(detail)) return Math.min(8 * bits, bitsToTellZero(detail) + SPARE_BITS);
    hasCancelled = true;
    return { value: I.ZERO, detail };
  }

  function raised({ base, exponent, ofPositiveBase }: Extract<Formula, { kind: 'raised' }>): Outcome {
    const [below, above] = [walk(base), walk(exponent)];
    if (!isEstimate(below)) return below;
    if (!isEstimate(above)) return above;
    if (I.signOf(below.value) > 0) return walk(ofPositiveBase);
    if (I.isZero(below.value)) return walk(power(base, Q.of(BigInt(I.signOf(above.value)))));
    if (I.agreedBits(above.value) < I.sizeOf(above.value) + 2) return 2 * bits;
    const nearest = (F.toFixedPoint(above.value.low, 1) + 1n) >> 1n;
    const fraction = walk(subtract(exponent, whole(nearest)));
    if (!isEstimate(fraction)) return fraction;
    return I.isZero(fraction.value) ? walk(power(base, Q.of(nearest))) : null;
  }

  const walk = walker((formula): Outcome => {
    switch (formula.kind) {
      case 'unknown':
        return walk(unknown);
      case 'constant':
        return resolved(formula.enclose(bits), formula.detail, false);
      case 'rational':
        return resolved(I.fromRational(formula.value, bits), detailOf(formula), false);
      case 'raised':
        return raised(formula);
      case 'function': {
        const operand = walk(formula.operand);
        if (!isEstimate(operand)) return operand;
        const { name } = formula.law;
        const value = applyLaw(formula.law, operand.value, bits);
        const gap = name === 'power' || name === 'ln' ? 0 : gapBetween([operand.value, I.ONE]);
        return value && resolved(value, Math.max(operand.detail, gap), CAN_CANCEL.has(name));
      }
      default: {
        const parts = formula.parts.map(walk);
        if (!parts.every(isEstimate)) return parts.includes(null) ? null : parts.filter((part) => !isEstimate(part))[0];
        const isSum = formula.kind === 'sum';
        const values = parts.map((part) => part.value);
        const total = values.reduce((a, b) => (isSum ? I.add(a, b, bits) : I.multiply(a, b, bits)));
        const detail = parts.reduce((most, part) => Math.max(most, part.detail), isSum ? gapBetween(values) : 0);
        return resolved(total, detail, isSum);
      }
    }
  });
  const outcome = walk(top);
  // A part taken for 0 might yet be large enough to balance a minute one elsewhere, as in LN(x)=EXP(-700*x).
  const restsOnCancelling = hasCancelled && (isEstimate(outcome) ? !I.isZero(outcome.value) : outcome === null);
  return restsOnCancelling && bits < bitsToTellZero(0) + extremeSize
    ? bitsToTellZero(SPARE_BITS) + extremeSize
    : outcome;
}

/** The value at a point: `null` where it is undefined, exactly 0, or of one sign and right to `goodBits` bits. */
export function valueOf(formula: Formula, at: Formula = whole(0), goodBits: number = 0): Interval | null {
  for (let bits = goodBits + SPARE_BITS; bits <= MOST_BITS;) {
    const outcome = estimate(formula, at, bits);
    if (outcome === null) return null;
    if (isEstimate(outcome) && I.agreedBits(outcome.value) >= goodBits) return outcome.value;
    bits = isEstimate(outcome) ? 2 * bits : outcome;
  }
  failUncertain();
}

/** -1, 0 or 1, or `NaN` where the formula is undefined. */
export function signOf(formula: Formula, at?: Formula): number {
  const value = valueOf(formula, at);
  return value ? I.signOf(value) : NaN;
}
