import { fail } from '../../errors';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { isPowerOfE, logarithm } from './logarithm';
import { leadsWithMinus, showsMinus } from './order';
import { invert, product, square, wholePower } from './product';
import { isNegative, isNeverNegative, isNeverNegativeFactor, isPositive, isPositiveFactor } from './sign';
import {
  add,
  asFactor,
  asRational,
  atomOf,
  bracketAtom,
  callAtom,
  constant,
  containsAtom,
  contentOf,
  factorOf,
  fromAtom,
  isCallTo,
  isZero,
  negate,
  ONE,
  scale,
  subtract,
  termOf,
  withCoefficient,
  ZERO,
  type Atom,
  type Factor,
  type Sum,
  type Term,
} from './sum';
import { surdFactors, wholeRootPart } from './surds';
import { fromTerm, keeping, normalTerm } from './term';

export const atomPower = (atom: Atom, exponent: Rational): Sum =>
  fromTerm(normalTerm(Q.ONE, [factorOf(atom, exponent)]));

/** The value of an atom as a sum, out of its brackets. */
export const opened = (atom: Atom): Sum => (atom.type === 'bracket' ? atom.sum : fromAtom(atom));

export function absoluteValue(sum: Sum): Sum {
  if (isNeverNegative(sum)) return sum;
  const opposite = negate(sum);
  if (isNeverNegative(opposite)) return opposite;
  if (sum.length > 1) return fromAtom(callAtom('ABS', [leadsWithMinus(sum) ? opposite : sum]));
  const outside = withCoefficient(keeping(sum[0], isNeverNegativeFactor), Q.abs(sum[0].coefficient));
  const sizes = sum[0].factors
    .filter((factor) => !isNeverNegativeFactor(factor))
    .map(({ atom, exponent }) => {
      const size = atom.type === 'bracket' ? absoluteValue(atom.sum) : fromAtom(callAtom('ABS', [fromAtom(atom)]));
      return wholePower(size, exponent.numerator);
    });
  return product([[outside], ...sizes]);
}

/** A fractional power of a factor that is known not to be negative. */
function factorRoot({ atom, exponent }: Factor, fraction: Rational): Sum {
  const total = Q.multiply(exponent, fraction);
  if (Q.isEven(exponent)) return power(absoluteValue(opened(atom)), total);
  if (atom.type === 'bracket') return power(atom.sum, total);
  if (!isCallTo(atom, '^')) return atomPower(atom, total);
  const [base, inner] = atom.args;
  return isNeverNegative(base) ? raise(base, scale(inner, total)) : atomPower(bracketAtom(fromAtom(atom)), total);
}

function termRoot({ coefficient, factors }: Term, fraction: Rational): Sum {
  // √(x²·y) is 0 at x = 0 for a negative y too, so a factor that may be 0 leaves the root only if all of them can.
  const allLeave = !Q.isNegative(coefficient) && factors.every(isNeverNegativeFactor);
  const doubtful = allLeave ? [] : factors.filter((factor) => !isPositiveFactor(factor));
  const inside = doubtful.length === 1 && !Q.isNegative(coefficient) ? [] : doubtful;
  const roots = factors.filter((factor) => !inside.includes(factor)).map((factor) => factorRoot(factor, fraction));
  if (inside.length > 0) roots.push(atomPower(bracketAtom(fromTerm(termOf(Q.signOf(coefficient), inside))), fraction));
  return product([[normalTerm(Q.ONE, surdFactors(Q.abs(coefficient), fraction))], ...roots]);
}

/** √(a+s) for a number a and a surd s has no root inside a root where a² − s² is a square: √(3+2√2) is 1+√2. */
function unnestedRoot(radicand: Sum): Sum | undefined {
  if (radicand.length !== 2 || containsAtom(radicand, ({ type }) => type !== 'surd')) return undefined;
  const [number, surd] = radicand[0].key === '' ? radicand : radicand.toReversed();
  const norm = asRational(subtract(square([number]), square([surd])));
  const gap = number.key === '' && norm && !Q.isNegative(norm) && squareRoot(constant(norm));
  if (!gap || !asRational(gap)) return undefined;
  const [larger, smaller] = [add, subtract].map((join) => squareRoot(scale(join([number], gap), Q.HALF)));
  return add(larger, scale(smaller, Q.signOf(surd.coefficient)));
}

/** A power that is not whole needs a base of 0 or more. */
export function power(base: Sum, exponent: Rational): Sum {
  if (Q.isWhole(exponent) || isZero(base)) return wholePower(base, exponent.numerator);
  if (isNegative(base)) fail('notReal');
  if (base.length === 1) return termRoot(base[0], exponent);
  const unnested = exponent.denominator === 2n && unnestedRoot(base);
  if (unnested) return wholePower(unnested, exponent.numerator);
  const content = contentOf(base);
  const outside = Q.isWhole(content) ? wholeRootPart(content, exponent.denominator) : Q.ONE;
  const inside = scale(base, Q.power(outside, -exponent.denominator));
  return scale(atomPower(bracketAtom(inside), exponent), Q.power(outside, exponent.numerator));
}

export const squareRoot = (sum: Sum): Sum => power(sum, Q.HALF);

function oddRoot(radicand: Sum, index: Rational): Sum {
  const rootOf = (inside: Sum): Sum =>
    isNeverNegative(inside) ? power(inside, Q.invert(index)) : fromAtom(callAtom('XROOT', [constant(index), inside]));
  if (radicand.length > 1) return rootOf(radicand);
  const inner = atomOf(radicand);
  if (isCallTo(inner, 'XROOT') && asRational(inner.args[0]))
    return realRoot(inner.args[1], scale(inner.args[0], index));
  const [{ coefficient, factors }] = radicand;
  const leaves = ({ exponent }: Factor): boolean => Q.isWhole(Q.divide(exponent, index));
  const part = wholeRootPart(coefficient, index.numerator);
  const rest = Q.divide(coefficient, Q.power(part, index.numerator));
  const outside = factors.filter(leaves).map(({ atom, exponent }) => factorOf(atom, Q.divide(exponent, index)));
  const inside = fromTerm(
    withCoefficient(
      keeping(radicand[0], (factor) => !leaves(factor)),
      rest,
    ),
  );
  const lone = asFactor(inside);
  const root = lone && Q.isWhole(lone.exponent) ? power(rootOf(opened(lone.atom)), lone.exponent) : rootOf(inside);
  return product([[normalTerm(part, outside)], root]);
}

/** `XROOT`, which gives the odd roots of negative numbers too. */
export function realRoot(radicand: Sum, index: Sum): Sum {
  const order = asRational(index);
  if (!order && !isNeverNegative(radicand)) return fromAtom(callAtom('XROOT', [index, radicand]));
  if (!order || !Q.isOdd(order) || Q.isOne(order) || isZero(radicand)) return raise(radicand, invert(index));
  if (Q.isNegative(order)) return invert(realRoot(radicand, negate(index)));
  const turns = showsMinus(radicand) || (radicand.length > 1 && isNegative(radicand));
  return turns ? negate(oddRoot(negate(radicand), order)) : oddRoot(radicand, order);
}

/** e^(2x+1) is held as (eˣ)²·e, so that powers of e multiply and cancel like any others. */
export function exponential(exponent: Sum): Sum {
  const powers = exponent.map((term) => {
    const unscaled = [withCoefficient(term, Q.ONE)];
    const atom = atomOf(unscaled);
    if (isCallTo(atom, 'LN')) return power(atom.args[0], term.coefficient);
    return atomPower(callAtom('EXP', [unscaled]), term.coefficient);
  });
  return product([ONE].concat(powers));
}

/** Any power, with an exponent that need not be a number. */
export function raise(base: Sum, exponent: Sum): Sum {
  const number = asRational(exponent);
  if (number) return power(base, number);
  const fixedBase = asRational(base);
  if (fixedBase && Q.isOne(fixedBase)) return ONE;
  if (isZero(base) && isPositive(exponent)) return ZERO;
  const inner = atomOf(exponent);
  if (fixedBase && Q.equals(fixedBase, Q.of(10n)) && isCallTo(inner, 'LOG')) return inner.args[0];
  if (isPowerOfE(base)) return exponential(product([logarithm('LN', base), exponent]));
  const root = asFactor(base);
  if (root && root.atom.type === 'name' && !Q.isWhole(root.exponent)) {
    return raise(fromAtom(root.atom), scale(exponent, root.exponent));
  }
  return atomPower(callAtom('^', [base, exponent]), Q.ONE);
}
