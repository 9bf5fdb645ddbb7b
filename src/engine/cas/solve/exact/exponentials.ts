import type { Job } from '../../../job';
import { gather } from '../../attempts';
import { expand } from '../../form/expand';
import { logarithm } from '../../form/logarithm';
import { exponential, raise } from '../../form/power';
import { divide, multiply, product, wholePower } from '../../form/product';
import { replaceAtoms } from '../../form/replace';
import { isNegative, isPositive, isPositiveFactor } from '../../form/sign';
import { add, addAll, callAtom, contentOf, E, isCallTo, negate, partsOf, scale } from '../../form/sum';
import { subtract, termOf, ZERO, type Atom, type Factor, type Sum, type Term } from '../../form/sum';
import { surdFactors } from '../../form/surds';
import { keeping, normalTerm } from '../../form/term';
import * as Q from '../../rational';
import { hasUnits, type Unknown } from '../unknown';
import { kernelEquals } from './kernel';
import { commonStep, type Method } from './method';
import { byDegree, polynomialRoots } from './polynomial';

const HIGHEST_JOINED_POWER = 20;

/** In logarithms of primes, so that 6^x is seen to be 2^x·3^x. */
function logarithmOfBase(base: Sum): Sum {
  const [{ coefficient, factors }] = base;
  if (base.length > 1 || hasUnits(base) || !factors.every(isPositiveFactor)) return logarithm('LN', base);
  return addAll(
    surdFactors(coefficient, Q.ONE)
      .concat(factors)
      .map((factor) => logarithm('LN', [normalTerm(Q.ONE, [factor])])),
  );
}

/** x·LN(5) − x·LN(3) as x·LN(5/3), which is shorter, and keeps a ratio of two like quantities together. */
function withLogarithmsJoined(sum: Sum, unknown: Unknown): Sum {
  const isLogarithm = ({ atom, exponent }: Factor): boolean =>
    isCallTo(atom, 'LN') && Q.isOne(exponent) && !unknown.isInAtom(atom);
  const logarithms = sum.map(({ factors }) => factors.find(isLogarithm));
  const rests = sum.map((term, place) => keeping(term, (factor) => factor !== logarithms[place]));
  if (!logarithms.every((factor) => factor !== undefined) || rests.some(({ key }) => key !== rests[0].key)) return sum;
  const content = contentOf(sum);
  const counts = sum.map(({ coefficient }) => Q.divide(coefficient, content).numerator);
  if (sum.length === 1 || counts.some((count) => Math.abs(Number(count)) > HIGHEST_JOINED_POWER)) return sum;
  const joined = product(logarithms.map(({ atom }, place) => wholePower(partsOf(atom)[0], counts[place])));
  return product([[termOf(content, rests[0].factors)], logarithm('LN', joined)]);
}

/** A term as `coefficient·e^growth`, where the coefficient is free of the unknown. */
function* asGrowth(term: Term, unknown: Unknown): Job<{ coefficient: Sum; growth: Sum } | undefined> {
  let coefficient = unknown.constantPart(term);
  let growth = ZERO;
  for (const { atom, exponent } of term.factors.filter((factor) => unknown.isInAtom(factor.atom))) {
    const [base, power] = isCallTo(atom, 'EXP') ? [E, atom.args[0]] : isCallTo(atom, '^') ? atom.args : [];
    if (!base || unknown.isIn(base) || !(unknown.hasParameters(base) ? !isNegative(base) : isPositive(base))) {
      return undefined;
    }
    const terms = yield* expand(scale(power, exponent));
    const varying = terms.filter((part) => unknown.isIn([part]));
    coefficient = product([coefficient, raise(base, subtract(terms, varying))]);
    growth = add(growth, multiply(varying, logarithmOfBase(base)));
  }
  return { coefficient, growth };
}

/** A polynomial in one exponential, once it is divided by another: `4^x-6*2^x+8`, `3^(x+1)=5^x`, `4^x+6^x=9^x`. */
export const byCommonBase: Method = function* (sum, solver) {
  const { unknown } = solver;
  const coefficients: Sum[] = [];
  const growths: Sum[] = [];
  for (const term of sum) {
    const parts = yield* asGrowth(term, unknown);
    if (!parts) return undefined;
    coefficients.push(parts.coefficient);
    growths.push(parts.growth);
  }
  const common = commonStep(growths);
  if (!common) return undefined;
  const powers = yield* polynomialRoots(byDegree(coefficients, common.multiples), unknown);
  const kernel = callAtom('EXP', [withLogarithmsJoined(common.unit, unknown)]);
  return yield* gather(powers, (power) => kernelEquals(kernel, power, solver));
};

function inExponentials(atom: Atom): Sum | undefined {
  if (atom.type !== 'call' || !['SINH', 'COSH', 'TANH'].includes(atom.name)) return undefined;
  const [rising, falling] = [atom.args[0], negate(atom.args[0])].map(exponential);
  if (atom.name === 'TANH') return divide(subtract(rising, falling), add(rising, falling));
  return scale((atom.name === 'SINH' ? subtract : add)(rising, falling), Q.HALF);
}

export const byHyperbolicDefinitions: Method = function* (sum, solver) {
  const { unknown } = solver;
  if (!unknown.kernelsOf(sum).some(inExponentials)) return undefined;
  return yield* solver.zerosOf(
    replaceAtoms(sum, (atom) => (unknown.isInAtom(atom) ? inExponentials(atom) : undefined)),
  );
};
