import { log10 } from '../integers';
import * as Q from '../rational';
import type { Rational } from '../rational';
import {
  addAll,
  asRational,
  atomOf,
  callAtom,
  factorOf,
  isCallTo,
  scale,
  termOf,
  withCoefficient,
  type Atom,
  type CallAtom,
  type Factor,
  type Sum,
  type Term,
} from './sum';
import { surdFactors } from './surds';

/** A product that is not yet in order or in normal form. */
export type Product = Pick<Term, 'coefficient' | 'factors'>;

/** Some factors of a term, and what takes their place. */
interface Rewrite {
  readonly from: readonly Factor[];
  readonly to: readonly Product[];
}

const only = (factor: Factor): Product => ({ coefficient: Q.ONE, factors: [factor] });

function raised({ coefficient, factors }: Product, count: bigint): Product {
  const times = Q.of(count);
  return {
    coefficient: Q.power(coefficient, count),
    factors: factors.map(({ atom, exponent }) => factorOf(atom, Q.multiply(exponent, times))),
  };
}

/** A sum other than 0 as one term, in brackets if need be. */
export const asTerm = (sum: Sum): Term => (sum.length === 1 ? sum[0] : termOf(Q.ONE, [factorOf(atomOf(sum))]));

const MOST_DIGITS_SPLIT_OFF = 6;

/** 2ⁿ⁺¹ is as well written 2·2ⁿ, but 1.05ⁿ⁻¹ and (2x)ⁿ⁻¹ could not be put together again. */
function splitsOff(base: Sum, count: Rational): boolean {
  const number = asRational(base);
  if (!Q.isWhole(count) || !number) return Q.isWhole(count) && (base.length > 1 || atomOf(base).type !== 'bracket');
  return Q.isWhole(number) && Math.abs(Q.toNumber(count) * log10(number.numerator)) <= MOST_DIGITS_SPLIT_OFF;
}

/** xᵃ·xᵇ is xᵃ⁺ᵇ. The whole part of the exponent is a factor of its own, so that xⁿ⁺¹ and x·xⁿ are alike. */
function joinPowers({ args: [base] }: CallAtom, factors: readonly Factor[]): Rewrite | undefined {
  const atom = atomOf(base);
  const from = factors.filter((factor) => isCallTo(factor.atom, '^') && atomOf(factor.atom.args[0]).key === atom.key);
  const side = from.every(({ exponent }) => Q.isNegative(exponent)) ? Q.MINUS_ONE : Q.ONE;
  const total = addAll(from.map((like) => scale((like.atom as CallAtom).args[1], Q.multiply(like.exponent, side))));
  const number = asRational(total);
  if (number) return { from, to: [only(factorOf(atom, Q.multiply(number, side)))] };
  const wholePart = total.find((term) => term.key === '' && splitsOff(base, term.coefficient));
  if (!wholePart && from.length === 1 && Q.equals(from[0].exponent, side)) return undefined;
  const power = factorOf(callAtom('^', [base, total.filter((term) => term !== wholePart)]), side);
  return { from, to: [only(power), only(factorOf(atom, Q.multiply(wholePart?.coefficient ?? Q.ZERO, side)))] };
}

/** SIGN(u)·|u| is u, SIGN(u)·u is |u|, and any odd power of a sign is that sign. */
function rewriteSign(sign: Factor, argument: Sum, factors: readonly Factor[]): Rewrite | undefined {
  if (Q.isEven(sign.exponent)) return undefined;
  if (!Q.isOne(sign.exponent)) return { from: [sign], to: [only(factorOf(sign.atom))] };
  const plain = atomOf(argument);
  const size = callAtom('ABS', [argument]);
  const partner = factors.find(({ atom, exponent }) => Q.isWhole(exponent) && [plain.key, size.key].includes(atom.key));
  if (!partner) return undefined;
  const one = Q.signOf(partner.exponent);
  const turned = factorOf(partner.atom.key === size.key ? plain : size, one);
  return { from: [sign, partner], to: [only(turned), only(factorOf(partner.atom, Q.subtract(partner.exponent, one)))] };
}

/** |u|² is u², and |u|/u is SIGN(u). */
function rewriteSize(size: Factor, argument: Sum, factors: readonly Factor[]): Rewrite | undefined {
  const count = size.exponent.numerator;
  const odd = count % 2n;
  const base = asTerm(argument);
  if (odd !== count) return { from: [size], to: [raised(base, count - odd), only(factorOf(size.atom, Q.of(odd)))] };
  const { key } = atomOf(argument);
  const isOpposed = factors.some(
    ({ atom, exponent }) => atom.key === key && Q.isWhole(exponent) && exponent.numerator * odd < 0n,
  );
  return isOpposed
    ? { from: [size], to: [raised(base, odd), only(factorOf(callAtom('SIGN', [argument])))] }
    : undefined;
}

function rewriteCall(factor: Factor, atom: CallAtom, factors: readonly Factor[]): Rewrite | undefined {
  if (!Q.isWhole(factor.exponent)) return undefined;
  switch (atom.name) {
    case '^':
      return joinPowers(atom, factors);
    case 'SIGN':
      return rewriteSign(factor, atom.args[0], factors);
    case 'ABS':
      return rewriteSize(factor, atom.args[0], factors);
    case 'XROOT': {
      const count = factor.exponent.numerator;
      const index = asRational(atom.args[0])?.numerator;
      if (!index || count % index !== 0n) return undefined;
      return { from: [factor], to: [raised(asTerm(atom.args[1]), count / index)] };
    }
    default:
      return undefined;
  }
}

function rewriteOf(factor: Factor, factors: readonly Factor[]): Rewrite | undefined {
  const { atom, exponent } = factor;
  if (atom.type === 'call') return rewriteCall(factor, atom, factors);
  if (atom.type === 'surd') {
    const count = Q.floor(exponent);
    if (count === 0n) return undefined;
    const rest = factorOf(atom, Q.subtract(exponent, Q.of(count)));
    return { from: [factor], to: [{ coefficient: Q.power(Q.of(atom.base), count), factors: [rest] }] };
  }
  if (atom.type !== 'bracket' || atom.sum.length !== 1) return undefined;
  if (Q.isWhole(exponent)) return { from: [factor], to: [raised(atom.sum[0], exponent.numerator)] };
  const number = asRational(atom.sum);
  if (!number || Q.isNegative(number)) return undefined;
  return { from: [factor], to: [{ coefficient: Q.ONE, factors: surdFactors(number, exponent) }] };
}

function merged(left: readonly Factor[], right: readonly Factor[]): Factor[] {
  const factors: Factor[] = [];
  let i = 0;
  let j = 0;
  while (i < left.length && j < right.length) {
    const { atom } = left[i];
    if (atom.key === right[j].atom.key) {
      const exponent = Q.add(left[i++].exponent, right[j++].exponent);
      if (!Q.isZero(exponent)) factors.push(factorOf(atom, exponent));
    } else factors.push(atom.key < right[j].atom.key ? left[i++] : right[j++]);
  }
  while (i < left.length) factors.push(left[i++]);
  while (j < right.length) factors.push(right[j++]);
  return factors;
}

function rewritten(coefficient: Rational, factors: readonly Factor[]): Term {
  for (let i = 0; i < factors.length; i++) {
    const rewrite = factors[i].atom.type === 'name' ? undefined : rewriteOf(factors[i], factors);
    if (!rewrite) continue;
    return normalTerm(
      rewrite.to.reduce((total, product) => Q.multiply(total, product.coefficient), coefficient),
      factors.filter((factor) => !rewrite.from.includes(factor)).concat(rewrite.to.flatMap((to) => to.factors)),
    );
  }
  return termOf(coefficient, factors);
}

function inOrder(factors: readonly Factor[], from: number, to: number): readonly Factor[] {
  if (to - from < 2) return from === to || Q.isZero(factors[from].exponent) ? [] : [factors[from]];
  const middle = (from + to) >> 1;
  return merged(inOrder(factors, from, middle), inOrder(factors, middle, to));
}

/** The product of any factors, in any order. */
export const normalTerm = (coefficient: Rational, factors: readonly Factor[]): Term =>
  rewritten(coefficient, inOrder(factors, 0, factors.length));

export function productOfTerms(terms: readonly Term[], from: number = 0, to: number = terms.length): Term {
  if (to - from === 1) return terms[from];
  const middle = (from + to) >> 1;
  return multiplyTerms(productOfTerms(terms, from, middle), productOfTerms(terms, middle, to));
}

export function multiplyTerms(a: Term, b: Term): Term {
  const coefficient = Q.multiply(a.coefficient, b.coefficient);
  if (a.factors.length === 0) return withCoefficient(b, coefficient);
  if (b.factors.length === 0) return withCoefficient(a, coefficient);
  return rewritten(coefficient, merged(a.factors, b.factors));
}

export function termPower(term: Term, count: bigint): Term {
  if (count === 1n) return term;
  const { coefficient, factors } = raised(term, count);
  return rewritten(coefficient, count === 0n ? [] : factors);
}

export const divideTerms = (a: Term, b: Term): Term =>
  rewritten(Q.divide(a.coefficient, b.coefficient), merged(a.factors, raised(b, -1n).factors));

/** A term as a sum. A number times one bracket is multiplied out. */
export function fromTerm(term: Term): Sum {
  if (term.factors.length !== 1) return [term];
  const { atom, exponent } = term.factors[0];
  return atom.type === 'bracket' && Q.isOne(exponent) ? scale(atom.sum, term.coefficient) : [term];
}

/** The term with only those of its factors that pass the test. */
export const keeping = (term: Term, test: (factor: Factor) => boolean): Term =>
  termOf(term.coefficient, term.factors.filter(test));

export const without = (term: Term, { key }: Atom): Term => keeping(term, ({ atom }) => atom.key !== key);

export const exponentIn = ({ factors }: Term, { key }: Atom): Rational =>
  factors.find(({ atom }) => atom.key === key)?.exponent ?? Q.ZERO;
