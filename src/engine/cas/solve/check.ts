import { CalcError } from '../../errors';
import type { Expr } from '../../expr';
import type { Job } from '../../job';
import { exprSource } from '../../rpl/source';
import { tryMethod } from '../attempts';
import { divide, polesOf, sum, whole, type Formula } from '../interval/formula';
import { failUncertain, signOf } from '../interval/value';
import { trueMembers } from './members';
import { sampleFor } from './samples';
import type { Root, Sample, Unknown } from './unknown';

const TRIALS = 160;
const MOST_SETBACKS = 2;
const BORDERS_TO_FOLLOW = 4;
const HALVINGS = 24;

/** What is left of a candidate once it is put into the equation as it was typed. */
export function* confirmed(root: Root, equation: Expr, unknown: Unknown, sample?: Sample): Job<Root[]> {
  const { value, period } = root;
  if (root.isCertain) return [root];
  const formula = unknown.formulaOfExpr(equation, sample);
  yield;
  if (period) return yield* trueMembers(formula, { value, period }, (constant) => unknown.formulaOf(constant, sample));
  return signOf(formula, unknown.formulaOf(value, sample)) === 0 ? [root] : [];
}

/** `excluded` lands on a pole whatever the parameters are. `false` is real but no solution. */
type Finding = Root[] | 'notReal' | 'excluded' | 'false';

function* findingAt(sample: Sample, root: Root, equation: Expr, unknown: Unknown): Job<Finding> {
  const value = unknown.formulaOf(root.value, sample);
  if (Number.isNaN(signOf(value))) return 'notReal';
  const kept = yield* confirmed(root, equation, unknown, sample);
  // Which single members of a family are left would depend on the parameters.
  if (root.period && kept.some(({ period }) => !period)) unknown.failToIsolate();
  if (kept.length > 0) return kept;
  const formula = unknown.formulaOfExpr(equation, sample);
  return polesOf(formula).some((pole) => signOf(pole, value) === 0) ? 'excluded' : 'false';
}

function halfway(a: Sample, b: Sample): Sample {
  const values = new Map<string, Formula>();
  return (parameter) => {
    const value = values.get(exprSource(parameter)) ?? divide(sum([a(parameter), b(parameter)]), whole(2));
    values.set(exprSource(parameter), value);
    return value;
  };
}

const isVerdict = (finding: Finding | undefined): finding is Root[] | 'excluded' =>
  finding === 'excluded' || Array.isArray(finding);

/** Looks for values of the parameters at which a branch is a solution. */
function* examineBranch(root: Root, equation: Expr, unknown: Unknown): Job<Finding> {
  let setbacks = 0;
  /** Wild values can put a sample out of reach, which says nothing about the branch. */
  function* tried(sample: Sample): Job<Finding | undefined> {
    const { result, problem } = yield* tryMethod(findingAt(sample, root, equation, unknown));
    if (problem?.kind === 'noResult' && problem.hint?.code !== 'rootsUncertain') throw new CalcError(problem);
    if (problem) setbacks++;
    return result;
  }

  const failing: Sample[] = [];
  const unreal: Sample[] = [];
  for (let trial = 0; trial < TRIALS; trial++) {
    const sample = trial % 2 === 1 && setbacks < MOST_SETBACKS ? sampleFor(trial, trial / 2) : sampleFor(trial);
    const finding = yield* tried(sample);
    if (isVerdict(finding)) return finding;
    if (setbacks > 2 * MOST_SETBACKS) failUncertain();
    if (finding) (finding === 'false' ? failing : unreal).push(sample);
  }
  // A branch often holds only in a narrow band, beside the values at which it parts from its twin.
  for (let border = 0; border < Math.min(BORDERS_TO_FOLLOW, failing.length, unreal.length); border++) {
    const ends = { false: failing[border], notReal: unreal[border] };
    for (let left = HALVINGS; left > 0; left--) {
      const middle = halfway(ends.false, ends.notReal);
      const finding = yield* tried(middle);
      if (isVerdict(finding)) return finding;
      if (!finding) break;
      ends[finding] = middle;
    }
  }
  return failing.length > 0 ? 'false' : 'notReal';
}

/** The branches of a formula that are solutions for some values of its parameters. */
export function* confirmedBranches(candidates: readonly Root[], equation: Expr, unknown: Unknown): Job<Root[]> {
  const findings: Finding[] = [];
  for (const root of candidates) findings.push(yield* examineBranch(root, equation, unknown));
  const kept = findings.filter((finding) => typeof finding !== 'string').flat();
  // Trials that bear out no branch may simply have missed the values for which the equation is meant.
  if (kept.length === 0 && findings.includes('false')) failUncertain();
  return findings.flatMap((finding, place) => {
    if (finding === 'notReal') return candidates[place];
    return typeof finding === 'string' ? [] : finding;
  });
}
