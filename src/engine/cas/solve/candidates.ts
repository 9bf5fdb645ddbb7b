import { CalcError } from '../../errors';
import type { Expr } from '../../expr';
import type { Job } from '../../job';
import { gather, tryMethod } from '../attempts';
import { opened } from '../form/power';
import type { Sum } from '../form/sum';
import { factored } from './exact/method';
import { ExactSolver, vanishingKernels } from './exact/zeros';
import { numericRoots } from './numericRoots';
import { sampleFor } from './samples';
import { refuseStretches } from './stretches';
import { hasUnits, type Root, type Unknown } from './unknown';

/** Algebra for the factors that yield to it, and a search for the others. */
function* rootsByFactor(sum: Sum, unknown: Unknown): Job<Root[]> {
  const product = (yield* factored(sum)) ?? unknown.failToIsolate();
  const factors = vanishingKernels(product, unknown).map(opened);
  if (factors.length < 2 && !unknown.hasParameters(sum) && !hasUnits(sum)) unknown.failToIsolate();
  return yield* gather([unknown.constantPart(product), ...factors], function* (factor) {
    const exact = yield* tryMethod(new ExactSolver(unknown).zerosOf(factor));
    if (exact.result) return exact.result;
    // A search gives bare numbers, and cannot tell what unit they should have.
    if (hasUnits(factor)) unknown.failToIsolate();
    return (yield* numericRoots(unknown.formulaOf(factor), unknown)).map((root) => ({ ...root, isCertain: false }));
  });
}

/** Every solution, and perhaps some values that are none. `sum` is the normal form of what was typed. */
export function* candidatesFor(sum: Sum, typed: Expr, unknown: Unknown): Job<Root[]> {
  const exact = yield* tryMethod(new ExactSolver(unknown).zerosOf(sum));
  if (exact.result) return exact.result;
  const formula = unknown.formulaOfExpr(typed, sampleFor(0));
  yield* refuseStretches(formula);
  const mixed = yield* tryMethod(rootsByFactor(sum, unknown));
  if (mixed.result) return mixed.result;
  if (unknown.hasParameters(sum) || hasUnits(sum)) throw new CalcError(exact.problem);
  return yield* numericRoots(formula, unknown);
}
