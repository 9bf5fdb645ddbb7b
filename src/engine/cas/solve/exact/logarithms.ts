import type { Job } from '../../../job';
import { LIMITS } from '../../../limits';
import { gather } from '../../attempts';
import { expand } from '../../form/expand';
import { logarithm } from '../../form/logarithm';
import { absoluteValue, exponential, opened, power, raise } from '../../form/power';
import { divide, product, wholePower } from '../../form/product';
import { replaceAtoms } from '../../form/replace';
import {
  addAll,
  atomOf,
  isCallTo,
  keyOf,
  negate,
  ONE,
  partsOf,
  scale,
  subtract,
  whole,
  withCoefficient,
  type Atom,
  type Sum,
  type Term,
} from '../../form/sum';
import { exponentIn, without } from '../../form/term';
import * as Q from '../../rational';
import type { Unknown } from '../unknown';
import { assuming, commonUnit, factored, type Method } from './method';

const isLogarithm = (atom: Atom): boolean => isCallTo(atom, 'LN') || isCallTo(atom, 'LOG');

/** LN(|sum|) as a sum of the logarithms of its factors, which holds whatever their signs. */
function* logarithmOfSize(sum: Sum, unknown: Unknown): Job<Sum> {
  if (!unknown.isIn(sum)) return logarithm('LN', unknown.hasParameters(sum) ? sum : absoluteValue(sum));
  const term = (yield* factored(sum)) ?? unknown.failToIsolate();
  const parts = [logarithm('LN', absoluteValue(unknown.constantPart(term)))];
  for (const { atom, exponent } of term.factors.filter((factor) => unknown.isInAtom(factor.atom))) {
    parts.push(scale(yield* logarithmOfKernel(atom, unknown), exponent));
  }
  return addAll(parts);
}

function* logarithmOfKernel(kernel: Atom, unknown: Unknown): Job<Sum> {
  if (isCallTo(kernel, 'EXP')) return kernel.args[0];
  if (!isCallTo(kernel, '^')) return logarithm('LN', absoluteValue(opened(kernel)));
  const [base, exponent] = kernel.args;
  return base.length > 0 ? product([exponent, yield* logarithmOfSize(base, unknown)]) : unknown.failToIsolate();
}

function powerOfTen(term: Term): Sum {
  const atom = atomOf([withCoefficient(term, Q.ONE)]);
  return isCallTo(atom, 'LOG') ? power(atom.args[0], term.coefficient) : raise(whole(10), [term]);
}

/** A sum of logarithms as the logarithm of a product: `LN(x)+LN(x-1)=LN(6)`. */
export const byJoiningLogarithms: Method = function* (sum, solver) {
  const { unknown } = solver;
  const kernels = unknown.kernelsOf(sum).filter(isLogarithm);
  const name = ['LN', 'LOG'].find((candidate) => kernels.every((kernel) => isCallTo(kernel, candidate)));
  if (!name) return undefined;
  const rest = sum.filter((term) => !unknown.kernelsOf([term]).some(isLogarithm));
  const weights = kernels.map((kernel) =>
    sum.filter((term) => Q.isOne(exponentIn(term, kernel))).map((term) => without(term, kernel)),
  );
  const isLinear = !unknown.isIn(weights.flat()) && weights.flat().length + rest.length === sum.length;
  const common = isLinear && commonUnit(weights);
  if (!common || common.multiples.some((multiple) => Math.abs(multiple) > LIMITS.degree)) return undefined;
  const joined = product(
    kernels.map((kernel, place) => wholePower(partsOf(kernel)[0], BigInt(common.multiples[place]))),
  );
  const exponent = yield* expand(divide(negate(rest), common.unit));
  const target = name === 'LN' ? exponential(exponent) : product([ONE, ...exponent.map(powerOfTen)]);
  return assuming(kernels.flatMap(partsOf), yield* solver.zerosOf(subtract(joined, target)));
};

/** The logarithm of a product as a sum: `LN(x)^2=LN(x^2)`, `LOG(x)+LN(2*x)=1`. */
export const bySplittingLogarithms: Method = function* (sum, solver) {
  const { unknown } = solver;
  const values = new Map<string, Sum>();
  const kernels = unknown.kernelsOf(sum).filter(isLogarithm);
  for (const kernel of kernels) {
    const natural = yield* logarithmOfSize(partsOf(kernel)[0], unknown);
    values.set(kernel.key, isCallTo(kernel, 'LOG') ? divide(natural, logarithm('LN', whole(10))) : natural);
  }
  const split = replaceAtoms(sum, ({ key }) => values.get(key));
  return keyOf(split) === keyOf(sum) ? undefined : assuming(kernels.flatMap(partsOf), yield* solver.zerosOf(split));
};

/** Takes the logarithm of both sides, where each is a product of powers: `x^LOG(x)=100*x`. */
export const byTakingLogarithms: Method = function* (sum, solver) {
  const { unknown } = solver;
  const factors = sum.flatMap((term) => term.factors).filter(({ atom }) => unknown.isInAtom(atom));
  if (sum.length !== 2 || factors.every(({ atom, exponent }) => Q.isWhole(exponent) && !isCallTo(atom, '^'))) {
    return undefined;
  }
  const ofRatio = yield* logarithmOfSize(divide([sum[0]], [sum[1]]), unknown);
  const bases = factors.map(({ atom }) => (isCallTo(atom, '^') ? atom.args[0] : opened(atom)));
  return yield* gather([ofRatio, ...bases], (equation) => solver.zerosOf(equation));
};
