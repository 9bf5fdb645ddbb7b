import { gather } from '../../attempts';
import { opened } from '../../form/power';
import { product, wholePower } from '../../form/product';
import { addAll, atomOf, callAtom, isCallTo, ONE, scale, subtract, type Atom, type Sum } from '../../form/sum';
import * as Q from '../../rational';
import { degreeOf } from '../equation';
import { basesOf, kernelEquals } from './kernel';
import { commonStep, type Method } from './method';
import { byDegree, polynomialRoots } from './polynomial';

const baseOf = (atom: Atom): Atom => (isCallTo(atom, '^') ? atomOf(atom.args[0]) : atom);

const exponentOf = (atom: Atom): Sum => (isCallTo(atom, '^') ? atom.args[1] : ONE);

/** A polynomial in one power of a base, once it is divided by another: `y=a*x^(n-1)`, `x^(2*n)+x^n=y`. */
export const byCommonPower: Method = function* (sum, solver) {
  const { unknown } = solver;
  const kernels = unknown.kernelsOf(sum);
  const base = baseOf(kernels[0]);
  const isFixedPower = (kernel: Atom): boolean => baseOf(kernel).key === base.key && !unknown.isIn(exponentOf(kernel));
  if (kernels.length < 2 || !kernels.every(isFixedPower)) return undefined;

  const exponents = sum.map(({ factors }) =>
    addAll(factors.map(({ atom, exponent }) => (unknown.isInAtom(atom) ? scale(exponentOf(atom), exponent) : []))),
  );
  const common = commonStep(exponents);
  if (!common) return undefined;
  const coefficients = sum.map((term) => unknown.constantPart(term));
  const powers = yield* polynomialRoots(byDegree(coefficients, common.multiples), unknown);
  const kernel = callAtom('^', [opened(base), common.unit]);
  const roots = yield* gather(powers, (power) => kernelEquals(kernel, power, solver));
  return sum.every((term) => unknown.isIn([term])) ? [...(yield* solver.zerosOf(opened(base))), ...roots] : roots;
};

/** Takes the root of both sides before they are multiplied out, which would hide it: `((x+1)/(x-1))^3=2`. */
export const byTakingRoots: Method = function* (sum, solver) {
  const { unknown } = solver;
  if (sum.length !== 2 || !(degreeOf(sum, unknown) > 2)) return undefined;
  const sides = sum.map(({ factors }) => factors.filter(({ atom }) => unknown.isInAtom(atom)));
  const index = sides.flat().reduce((shared, { exponent }) => Q.commonMeasure(shared, exponent), Q.ZERO);
  if (Q.isOne(index)) return undefined;

  const [left, right] = sides.map((factors) =>
    product([
      ONE,
      ...factors.map(({ atom, exponent }) => wholePower(opened(atom), Q.divide(exponent, index).numerator)),
    ]),
  );
  const powers = yield* polynomialRoots(sum.map((term) => unknown.constantPart(term)).reverse(), unknown);
  const ratios = yield* gather(powers, (power) => basesOf(power, index, unknown));
  // With no real ratio, the two sides may still be 0 together.
  if (ratios.length === 0) return undefined;
  return yield* gather(ratios, (ratio) => solver.zerosOf(subtract(left, product([ratio, right]))));
};
