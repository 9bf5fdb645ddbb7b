import { log10 } from '../integers';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { varies } from './order';
import { opened } from './power';
import {
  add,
  addAll,
  atomOf,
  bracketAtom,
  callAtom,
  constant,
  E_KEY,
  factorOf,
  isCallTo,
  partsOf,
  scale,
  type Factor,
} from './sum';
import { asTerm, multiplyTerms, termPower, type Product } from './term';

// The normal form keeps apart some factors that a person writes as one. These join them for writing only.

function joinExponentials({ coefficient, factors }: Product): Product {
  const powersOfE = factors.filter(({ atom }) => isCallTo(atom, 'EXP'));
  const isPlain = ({ atom, exponent }: Factor): boolean => (atom.key === E_KEY ? Q.isWhole : Q.isOne)(exponent);
  if (powersOfE.length < 2 && powersOfE.every(isPlain)) return { coefficient, factors };
  const total = addAll(powersOfE.map(({ atom, exponent }) => scale(partsOf(atom)[0], exponent)));
  const others = factors.filter((factor) => !powersOfE.includes(factor));
  return { coefficient, factors: [...others, factorOf(callAtom('EXP', [total]))] };
}

/** xⁿ/x is written `x^(n-1)`. */
function joinPowers({ coefficient, factors }: Product): Product {
  let joined = factors;
  for (const power of factors) {
    if (!isCallTo(power.atom, '^')) continue;
    const [base, exponent] = power.atom.args;
    const plain = joined.find(({ atom }) => atom.key === atomOf(base).key);
    if (!plain) continue;
    const total = add(exponent, constant(Q.divide(plain.exponent, power.exponent)));
    const others = joined.filter((factor) => factor !== power && factor !== plain);
    joined = [...others, factorOf(callAtom('^', [base, total]), power.exponent)];
  }
  return { coefficient, factors: joined };
}

const MOST_RADICAND_DIGITS = 40;

const isSquareRoot = ({ exponent }: Factor): boolean => Q.equals(Q.abs(exponent), Q.HALF);

const numberPower = (base: Rational, exponent: Rational): Factor => factorOf(bracketAtom(constant(base)), exponent);

/** The surds under one root. A square root stays above the line, as in `√(6)/2`, unless it is to join another. */
function joinSurds({ coefficient, factors }: Product, host: Factor | undefined): Product {
  const others = factors.filter(({ atom }) => atom.type !== 'surd');
  if (others.length === factors.length) return { coefficient, factors };
  let outside = coefficient;
  const surds = factors.flatMap(({ atom, exponent }) => {
    if (atom.type !== 'surd') return [];
    const base = Q.of(atom.base);
    const maySink = !Q.equals(exponent, Q.HALF) || (host && (Q.isNegative(host.exponent) || hasDivisor(host)));
    if (!maySink || outside.denominator % atom.base !== 0n) return [{ base, exponent }];
    outside = Q.multiply(outside, base);
    return [{ base, exponent: Q.subtract(exponent, Q.ONE) }];
  });
  const step = surds.reduce((shared, { exponent }) => Q.commonMeasure(shared, exponent), Q.ZERO);
  const counts = surds.map(({ exponent }) => Q.divide(exponent, step).numerator);
  const addedDigits = surds.map(({ base }, i) => (Math.abs(Number(counts[i])) - 1) * log10(base.numerator));
  if (addedDigits.some((digits) => digits > MOST_RADICAND_DIGITS)) {
    return {
      coefficient: outside,
      factors: others.concat(surds.map(({ base, exponent }) => numberPower(base, exponent))),
    };
  }
  const radicand = surds.reduce((total, { base }, i) => Q.multiply(total, Q.power(base, counts[i])), Q.ONE);
  const root =
    radicand.numerator === 1n ? numberPower(Q.invert(radicand), Q.negate(step)) : numberPower(radicand, step);
  return { coefficient: outside, factors: [root, ...others] };
}

function hasDivisor({ atom }: Factor): boolean {
  return asTerm(opened(atom)).factors.some(({ exponent }) => Q.isNegative(exponent));
}

/** √2·√π·√x is written `√(2*π*x)`. */
function joinRoots(product: Product): Product {
  const roots = product.factors.filter((factor) => factor.atom.type !== 'surd' && isSquareRoot(factor));
  const simple = roots.filter(({ atom }) => opened(atom).length === 1);
  const host = simple.find(({ atom }) => varies(atom)) ?? simple[0];
  const { coefficient, factors } = joinSurds(product, host);
  const guests = factors.filter(
    (factor) => factor !== host && isSquareRoot(factor) && !varies(factor.atom) && opened(factor.atom).length === 1,
  );
  if (!host || guests.length === 0) return { coefficient, factors };
  const radicand = [host, ...guests]
    .map(({ atom, exponent }) => termPower(asTerm(opened(atom)), Q.divide(exponent, host.exponent).numerator))
    .reduce(multiplyTerms);
  const others = factors.filter((factor) => factor !== host && !guests.includes(factor));
  return { coefficient, factors: [...others, factorOf(bracketAtom([radicand]), host.exponent)] };
}

const standsAlone = ({ atom, exponent }: Factor): boolean =>
  Q.isWhole(exponent) && (atom.type !== 'call' || (atom.name !== 'EXP' && atom.name !== '^'));

export const regrouped = (product: Product): Product =>
  product.factors.every(standsAlone) ? product : joinRoots(joinPowers(joinExponentials(product)));
