import { fail, failPastLimit } from '../../errors';
import { callExpr, nameExpr, namesIn, type Expr } from '../../expr';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import type { AngleMode } from '../../settings';
import { gather } from '../attempts';
import { fromExpr } from '../form/fromExpr';
import { styleOf } from '../form/numberExpr';
import { containsAtom, keyOf, ZERO } from '../form/sum';
import { candidatesFor } from './candidates';
import { confirmed, confirmedBranches } from './check';
import { degreeOf, isPolynomial, leftLessRight, withPlainAngles } from './equation';
import { arranged } from './families';
import { sampleFor } from './samples';
import { withSignsSettled } from './signs';
import { Unknown, type Root } from './unknown';
import { rootExpr, undisguised } from './write';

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
    if (needsNoCheck) return branches;
    return yield* withSignsSettled(yield* confirmedBranches(branches, typed, unknown), typed, unknown);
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
