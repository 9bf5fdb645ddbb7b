import { CalcError, type Problem } from '../../../errors';
import type { Job } from '../../../job';
import { gather, tryMethod } from '../../attempts';
import { opened } from '../../form/power';
import { isCallTo, isZero, ZERO, type Atom, type Sum, type Term } from '../../form/sum';
import * as Q from '../../rational';
import { combine } from '../../simplify/combine';
import type { Root, Unknown } from '../unknown';
import { byCases } from './cases';
import { byCubicFormula } from './cubic';
import { byCommonBase, byHyperbolicDefinitions } from './exponentials';
import { byOneKernel, kernelEquals } from './kernel';
import { byJoiningLogarithms, bySplittingLogarithms, byTakingLogarithms } from './logarithms';
import { commonUnit, factored, type Method, type Solver } from './method';
import { byCommonPower, byTakingRoots } from './powers';
import { byRemovingRadical } from './radicals';
import { byCommonAngle, byEqualAngles } from './trigonometry';

/** For a sum that is multiplied out and does not factor. */
const METHODS: readonly Method[] = [
  byJoiningLogarithms,
  bySplittingLogarithms,
  byCommonBase,
  byCommonPower,
  byCases,
  byHyperbolicDefinitions,
  byEqualAngles,
  byCommonAngle,
  byRemovingRadical,
  byTakingLogarithms,
  byCubicFormula,
];

const MOST_STEPS = 400;
const MOST_DEPTH = 24;

/** The kernels of a product whose zeros are its zeros. */
export const vanishingKernels = ({ factors }: Term, unknown: Unknown): Atom[] =>
  factors.filter(({ atom, exponent }) => !Q.isNegative(exponent) && unknown.isInAtom(atom)).map(({ atom }) => atom);

/** Solves by algebra alone. No step loses a root, though some add false ones. */
export class ExactSolver implements Solver {
  private steps = 0;
  private readonly underWay: Sum[] = [];

  constructor(readonly unknown: Unknown) {}

  *zerosOf(sum: Sum): Job<Root[]> {
    const { unknown } = this;
    if (!unknown.isIn(sum)) return yield* this.zerosOfConstant(sum);
    if (sum.length === 1) return yield* this.zerosOfProduct(sum[0]);
    const direct = yield* tryMethod(byOneKernel(sum, this));
    const roots = direct.result ?? (yield* tryMethod(byTakingRoots(sum, this))).result;
    if (roots) return roots;

    if (++this.steps > MOST_STEPS) unknown.failToIsolate();
    yield;
    const product = (yield* factored(sum)) ?? unknown.failToIsolate();
    const isUnchanged = vanishingKernels(product, unknown).some((kernel) => commonUnit([opened(kernel), sum]));
    return yield* isUnchanged ? this.zerosByMethods(sum, direct.problem) : this.zerosOfProduct(product);
  }

  /** An equation that has become 0 = 0 has no list of roots. */
  private *zerosOfConstant(constant: Sum): Job<Root[]> {
    const value = this.unknown.vetted(constant);
    return value && isZero(yield* combine(value)) ? this.unknown.failToIsolate() : [];
  }

  private *zerosOfProduct(term: Term): Job<Root[]> {
    yield* this.zerosOfConstant(this.unknown.constantPart(term));
    return yield* gather(vanishingKernels(term, this.unknown), (kernel) =>
      isCallTo(kernel, '^') ? this.zerosOf(kernel.args[0]) : this.zerosOfKernel(kernel),
    );
  }

  private *zerosOfKernel(kernel: Atom): Job<Root[]> {
    if (kernel.type !== 'call') return yield* kernelEquals(kernel, ZERO, this);
    const { result, problem } = yield* tryMethod(kernelEquals(kernel, ZERO, this));
    return result ?? (yield* this.zerosByMethods(opened(kernel), problem));
  }

  private *zerosByMethods(sum: Sum, earlier: Problem | undefined): Job<Root[]> {
    const isCircular = this.underWay.some((outer) => commonUnit([outer, sum]));
    if (isCircular || this.underWay.length > MOST_DEPTH) this.unknown.failToIsolate();
    for (const method of METHODS) {
      this.underWay.push(sum);
      const { result } = yield* tryMethod(method(sum, this));
      this.underWay.pop();
      if (result) return result;
    }
    if (earlier) throw new CalcError(earlier);
    return this.unknown.failToIsolate();
  }
}
