import { CalcError, fail, failPastLimit } from '../../errors';
import { callExpr, nameExpr, namesIn, type Expr } from '../../expr';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import type { AngleMode } from '../../settings';
import { fromExpr } from '../form/fromExpr';
import { styleOf } from '../form/numberExpr';
import { opened } from '../form/power';
import { containsAtom, keyOf, ZERO, type Sum } from '../form/sum';
import { keeping } from '../form/term';
import { gather, tryMethod } from './attempts';
import { confirmed, confirmedBranches } from './check';
import { degreeOf, isPolynomial, leftLessRight, withPlainAngles } from './equation';
import { factored } from './exact/method';
import { ExactSolver, vanishingKernels } from './exact/zeros';
import { arranged } from './families';
import { numericRoots } from './numericRoots';
import { sampleFor } from './samples';
import { refuseStretches } from './stretches';
import { hasUnits, Unknown, type Root } from './unknown';
import { rootExpr, undisguised } from './write';

/** Algebra for the factors that yield to it, and a search for the others. */
function* rootsByFactor(sum: Sum, unknown: Unknown): Job<Root[]> {
  const product = (yield* factored(sum)) ?? unknown.failToIsolate();
  const factors = vanishingKernels(product, unknown).map(opened);
  if (factors.length < 2 && !unknown.hasParameters(sum)) unknown.failToIsolate();
  const constant = [keeping(product, ({ atom }) => !unknown.isInAtom(atom))];
  yield* new ExactSolver(unknown).zerosOf(constant);
  return yield* gather(factors, function* (factor) {
    const exact = yield* tryMethod(new ExactSolver(unknown).zerosOf(factor));
    if (exact.result) return exact.result;
    // A search gives bare numbers, and cannot tell what unit they should have.
    return hasUnits(factor) ? unknown.failToIsolate() : yield* numericRoots(unknown.formulaOf(factor), unknown);
  });
}

/** Every solution, and perhaps some values that are none. */
function* candidatesFor(sum: Sum, typed: Expr, unknown: Unknown): Job<Root[]> {
  const exact = yield* tryMethod(new ExactSolver(unknown).zerosOf(sum));
  if (exact.result) return exact.result;
  yield* refuseStretches(unknown.formulaOfExpr(typed, sampleFor(0)));
  const mixed = yield* tryMethod(rootsByFactor(sum, unknown));
  if (mixed.result) return mixed.result;
  if (unknown.hasParameters(sum) || hasUnits(sum)) throw new CalcError(exact.problem);
  return yield* numericRoots(unknown.formulaOfExpr(typed, sampleFor(0)), unknown);
}

const withoutRepeats = (roots: readonly Root[]): Root[] => [
  ...new Map(roots.map((root) => [`${keyOf(root.value)};${keyOf(root.period ?? ZERO)}`, root])).values(),
];

function* solutionsOf(typed: Expr, unknown: Unknown): Job<Root[]> {
  const sum = fromExpr(typed, unknown.angle);
  if (degreeOf(sum, unknown) > LIMITS.degree) failPastLimit('degree');
  const candidates = yield* candidatesFor(sum, typed, unknown);
  const needsNoCheck = isPolynomial(typed, unknown.name);
  if (unknown.hasParameters(sum)) {
    if (!namesIn(typed).has(unknown.name)) fail('badArgumentValue', { code: 'unknownAbsent', name: unknown.name });
    const branches = withoutRepeats(candidates);
    return needsNoCheck ? branches : yield* confirmedBranches(branches, typed, unknown);
  }
  const roots = needsNoCheck
    ? candidates
    : yield* gather(candidates, (root) => confirmed(root, typed, unknown, sampleFor(0)));
  const listed = yield* arranged(roots, unknown);
  const isOverRationals =
    needsNoCheck && !containsAtom(sum, ({ type, key }) => type !== 'bracket' && key !== unknown.name);
  return isOverRationals ? listed : yield* gather(listed, (root) => undisguised(root, unknown));
}

/** Every real solution, each as `name=value`, in ascending order. A bare expression is set to 0. */
export function* solve(equation: Expr, name: string, angle: AngleMode): Job<Expr[]> {
  const names = namesIn(equation);

  let counter = 1;
  while (names.has(`n${counter}`)) counter++;
  const notation = { style: styleOf(equation), counter: `n${counter}` };
  const unknown = new Unknown(name, angle);
  const roots = yield* solutionsOf(withPlainAngles(leftLessRight(equation), angle), unknown);
  return roots.map((root) => callExpr('=', [nameExpr(name), rootExpr(root, unknown, notation)]));
}
