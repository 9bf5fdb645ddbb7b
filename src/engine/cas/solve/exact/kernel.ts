import type { Job } from '../../../job';
import { gather, realValues } from '../../attempts';
import { expand } from '../../form/expand';
import { product, square } from '../../form/product';
import { isNegative, isNeverNegative } from '../../form/sign';
import { callAtom, fromAtom, isZero, negate, ONE, subtract, ZERO } from '../../form/sum';
import type { Atom, CallAtom, Sum } from '../../form/sum';
import { exponentIn, without } from '../../form/term';
import { signOf } from '../../interval/value';
import * as Q from '../../rational';
import type { Rational } from '../../rational';
import { asFraction } from '../recognise';
import type { Root, Unknown } from '../unknown';
import { INVERSES, periodOf } from './inverses';
import { assuming, type Method, type Solver } from './method';
import { equalsInEveryTurn } from './periodic';
import { byDegree, polynomialRoots } from './polynomial';
import { bothSquareRoots, unsplitRoot } from './roots';

/**
 * Powers of 0, 1 and -1 repeat themselves, so no logarithm undoes them. Nor does it for a negative base in disguise.
 */
function hasNoLogarithm(base: Sum, unknown: Unknown): boolean {
  if (unknown.hasParameters(base)) return false;
  const size = isNegative(base) ? negate(base) : base;
  return signOf(unknown.formulaOf(product([size, square(subtract(size, ONE))]))) !== 1;
}

/** Whether it is `p-√(q)` with q above p², and so negative, for general values of its names. */
function* isOutweighedByRoot(value: Sum): Job<boolean> {
  const terms = yield* expand(value);
  const roots = terms.filter(({ factors }) => factors.some(({ exponent }) => !Q.isWhole(exponent)));
  if (isZero(roots) || !isNeverNegative(negate(roots))) return false;
  const excess = yield* expand(subtract(square(roots), square(subtract(terms, roots))));
  return !isZero(excess) && isNeverNegative(excess);
}

function* isBelowZero(value: Sum, unknown: Unknown): Job<boolean> {
  if (!unknown.hasParameters(value)) return signOf(unknown.formulaOf(value)) < 0;
  return isNegative(value) || (yield* isOutweighedByRoot(value));
}

function* callEquals({ name, args }: CallAtom, target: Sum, solver: Solver): Job<Root[]> {
  const { unknown } = solver;
  const place = args.findIndex((arg) => unknown.isIn(arg));
  const other = args[1 - place] ?? ZERO;
  const inverse = INVERSES.get(name)?.[place];
  if (!inverse || unknown.isIn(other)) return unknown.failToIsolate();
  if (name === (place === 0 ? 'XROOT' : '^') && hasNoLogarithm(other, unknown)) unknown.failToIsolate();

  // An exponent that is a whole number in disguise allows a negative base too.
  if (name === '^' && place === 0 && !unknown.hasParameters(other) && asFraction(unknown.formulaOf(other)))
    unknown.failToIsolate();
  if (name === 'EXP' && (yield* isBelowZero(target, unknown))) return [];

  const reachesTarget = (value: Sum): boolean => {
    const miss = subtract(fromAtom(callAtom(name, args.toSpliced(place, 1, value))), target);
    return unknown.hasParameters(miss) || signOf(unknown.formulaOf(miss)) === 0;
  };
  const values = realValues(() => inverse(target, unknown.angle, other)).filter(reachesTarget);
  const period = periodOf(name, unknown.angle);
  yield;
  const roots = yield* gather(values, (value) =>
    period ? equalsInEveryTurn(args[place], value, period, solver) : solver.zerosOf(subtract(args[place], value)),
  );
  return ['ABS', 'ACOSH'].includes(name) ? assuming([target], roots) : roots;
}

/** Undoes the outermost function of a kernel. */
export function* kernelEquals(kernel: Atom, target: Sum, solver: Solver): Job<Root[]> {
  if (kernel.type === 'name') return [{ value: target }];
  if (kernel.type === 'bracket') return yield* solver.zerosOf(subtract(kernel.sum, target));
  return kernel.type === 'call' ? yield* callEquals(kernel, target, solver) : solver.unknown.failToIsolate();
}

/** The numbers whose power is the target. */
export function* basesOf(target: Sum, exponent: Rational, unknown: Unknown): Job<Sum[]> {
  if (Q.isOne(exponent)) return [target];
  if (Q.isOdd(exponent)) return [unsplitRoot(target, exponent)];
  if (yield* isBelowZero(target, unknown)) return [];
  if (Q.equals(exponent, Q.TWO)) return yield* bothSquareRoots(target);
  const base = unsplitRoot(target, exponent);
  return Q.isEven(exponent) ? [negate(base), base] : [base];
}

/** A polynomial in one kernel, or in a root of one: `x^2-3*x+1`, `LN(x)^2=LN(x)+2`, `x-√(x)=1`. */
export const byOneKernel: Method = function* (sum, solver) {
  const { unknown } = solver;
  const [kernel, ...others] = unknown.kernelsOf(sum);
  if (others.length > 0) return undefined;
  const exponents = sum.map((term) => exponentIn(term, kernel));
  const parts = sum.map((term) => [without(term, kernel)]);
  const lowest = exponents.reduce((least, exponent) => (Q.compare(exponent, least) < 0 ? exponent : least));
  const rises = exponents.map((exponent) => Q.subtract(exponent, lowest));
  // Factoring finds simpler roots for x^4-3*x^2+1 than taking it as a quadratic in x^2 would.
  const canFactor = sum.length > 2 && rises.every(Q.isWhole) && parts.every(([{ key }]) => key === '');
  const step = canFactor || rises.every(Q.isZero) ? Q.ONE : rises.reduce(Q.commonMeasure);
  const degrees = rises.map((rise) => Q.toNumber(Q.divide(rise, step)));
  const powers = yield* polynomialRoots(byDegree(parts, degrees), unknown);
  const roots = yield* gather(powers, function* (power) {
    const found = yield* gather(yield* basesOf(power, step, unknown), (value) => kernelEquals(kernel, value, solver));
    return Q.isWhole(step) ? found : assuming([power], found);
  });
  return lowest.numerator > 0n ? [...(yield* kernelEquals(kernel, ZERO, solver)), ...roots] : roots;
};
