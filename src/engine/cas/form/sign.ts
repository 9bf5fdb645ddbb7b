import * as Q from '../rational';
import type { Atom, Factor, Sum, Term } from './sum';

/** The signs that a value may take wherever it is defined, as a set of bits. */
type Signs = number;

const NEGATIVE = 1;
const NOUGHT = 2;
const POSITIVE = 4;
const ANY = NEGATIVE | NOUGHT | POSITIVE;

const SIGN_KEEPING = new Set(['SIGN', 'SINH', 'TANH', 'ASIN', 'ATAN', 'ASINH', 'ATANH']);

type Bounds = readonly [low: number, high: number];

const UNKNOWN: Bounds = [NaN, NaN];
const SLACK = 1e-10;
const SMALLEST = 1e-300;

/** Far wider than any rounding of doubles, so that the true value is certainly inside. */
function spanning(...values: number[]): Bounds {
  const low = Math.min(...values);
  const high = Math.max(...values);
  return [low - Math.abs(low) * SLACK - SMALLEST, high + Math.abs(high) * SLACK + SMALLEST];
}

function atomBounds(atom: Atom): Bounds {
  if (atom.type === 'surd') return spanning(Number(atom.base));
  if (atom.type === 'bracket') return boundsOf(atom.sum);
  if (atom.type !== 'call') return atom.key === 'π' ? spanning(Math.PI) : UNKNOWN;
  const rising = atom.name === 'EXP' ? Math.exp : atom.name === 'LN' ? Math.log : atom.name === 'LOG' && Math.log10;
  return rising ? spanning(...boundsOf(atom.args[0]).map(rising)) : UNKNOWN;
}

function boundsOf(sum: Sum): Bounds {
  let total: Bounds = [0, 0];
  for (const { coefficient, factors } of sum) {
    let term = spanning(Q.toNumber(coefficient));
    for (const { atom, exponent } of factors) {
      const [low, high] = atomBounds(atom);
      if (!(low > 0 || high < 0)) return UNKNOWN;
      const sign = high < 0 && !Q.isEven(exponent) ? -1 : 1;
      const [from, to] = [low, high].map((end) => sign * Math.abs(end) ** Q.toNumber(exponent));
      term = spanning(term[0] * from, term[0] * to, term[1] * from, term[1] * to);
    }
    total = spanning(total[0] + term[0], total[1] + term[1]);
  }
  return total;
}

const signsWithin = ([low, high]: Bounds): Signs => (low > 0 ? POSITIVE : high < 0 ? NEGATIVE : ANY);

const flipped = (signs: Signs): Signs =>
  (signs & NOUGHT) | (signs & NEGATIVE ? POSITIVE : 0) | (signs & POSITIVE ? NEGATIVE : 0);

const unsigned = (signs: Signs): Signs => (signs & NOUGHT) | POSITIVE;

function atomSigns(atom: Atom): Signs {
  if (atom.type === 'surd' || atom.type === 'unit' || atom.key === 'π') return POSITIVE;
  if (atom.type === 'bracket') return signsOf(atom.sum);
  if (atom.type !== 'call') return ANY;
  switch (atom.name) {
    case 'EXP':
    case 'COSH':
      return POSITIVE;
    case 'ACOS':
    case 'ACOSH':
      return NOUGHT | POSITIVE;
    case 'ABS':
      return unsigned(signsOf(atom.args[0]));
    case '^':
      return signsOf(atom.args[0]) | POSITIVE;
    case 'XROOT':
      return signsOf(atom.args[1]);
    default:
      return SIGN_KEEPING.has(atom.name) ? signsOf(atom.args[0]) : signsWithin(atomBounds(atom));
  }
}

function factorSigns({ atom, exponent }: Factor): Signs {
  const signs = Q.isOdd(exponent) ? atomSigns(atom) : unsigned(atomSigns(atom));
  return Q.isNegative(exponent) ? signs & ~NOUGHT : signs;
}

function termSigns({ coefficient, factors }: Term): Signs {
  let signs: Signs = Q.isNegative(coefficient) ? NEGATIVE : POSITIVE;
  for (let i = 0; i < factors.length && signs !== ANY; i++) {
    const next = factorSigns(factors[i]);
    signs = (next & NOUGHT) | (next & POSITIVE ? signs : 0) | (next & NEGATIVE ? flipped(signs) : 0);
  }
  return signs;
}

function signsOf(sum: Sum): Signs {
  if (sum.length === 1) return termSigns(sum[0]);
  let ofSome: Signs = 0;
  let ofAll: Signs = NOUGHT;
  for (const term of sum) {
    const signs = termSigns(term);
    ofSome |= signs & ~NOUGHT;
    ofAll &= signs;
    if (ofSome === (NEGATIVE | POSITIVE)) return signsWithin(boundsOf(sum));
  }
  return ofSome | ofAll;
}

// Each of these is true only when it is certain, for every real value of the names at which the sum is defined.
export const isPositive = (sum: Sum): boolean => signsOf(sum) === POSITIVE;
export const isNegative = (sum: Sum): boolean => signsOf(sum) === NEGATIVE;
export const isNeverNegative = (sum: Sum): boolean => (signsOf(sum) & NEGATIVE) === 0;
export const isPositiveFactor = (factor: Factor): boolean => factorSigns(factor) === POSITIVE;
export const isNeverNegativeFactor = (factor: Factor): boolean => (factorSigns(factor) & NEGATIVE) === 0;
