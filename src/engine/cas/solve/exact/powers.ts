import { gather } from '../../attempts';
import { opened } from '../../form/power';
import { addAll, atomOf, callAtom, isCallTo, ONE, scale, type Atom, type Sum } from '../../form/sum';
import { kernelEquals } from './kernel';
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
