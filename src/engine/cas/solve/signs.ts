import { attempt } from '../../errors';
import { namesIn, type Expr } from '../../expr';
import type { Job } from '../../job';
import { gather, whereDefined } from '../attempts';
import { fromExpr } from '../form/fromExpr';
import { applyFunction } from '../form/functions';
import { atomPower } from '../form/power';
import { product } from '../form/product';
import { isNeverNegativeFactor } from '../form/sign';
import { add, callAtom, factorOf, isZero, symbol, type Sum } from '../form/sum';
import { asTerm, fromTerm, normalTerm } from '../form/term';
import { toExpr } from '../form/toExpr';
import { negate } from '../interval/formula';
import { signOf } from '../interval/value';
import * as Q from '../rational';
import { combine } from '../simplify/combine';
import { ifRoom } from '../simplify/room';
import { distinct, smallest } from '../simplify/size';
import { substitute } from '../substitute';
import { ROOM } from './exact/method';
import { isAllPositive, sampleFor } from './samples';
import type { Root, Sample, Unknown } from './unknown';

// Squaring, and splitting an `ABS`, give branches among which the signs of the parameters choose.

const TRIALS = 64;

/** Values of the parameters at which these branches are real, and no solutions. */
interface Conflict {
  readonly sample: Sample;
  readonly falseBranches: readonly Root[];
}

class Branches {
  constructor(
    private readonly equation: Expr,
    private readonly unknown: Unknown,
  ) {}

  *settled(branches: readonly Root[]): Job<Root[]> {
    const conflicts: Conflict[] = [];
    let mayShare = false;
    for (let trial = 0; trial < TRIALS; trial++) {
      const sample = trial % 2 === 1 ? sampleFor(trial, trial / 4) : sampleFor(trial);
      const failing = branches.filter(({ value }) => !this.holds(value, sample));
      const falseBranches = failing.filter(({ value }) => !Number.isNaN(this.signAt(toExpr(value), value, sample)));
      // `T=2*π*√(L/g)` has no solution for a negative T, which is no reason to clutter its formula.
      const matters = failing.length < branches.length || isAllPositive(trial);
      if (matters && falseBranches.length > 0) conflicts.push({ sample, falseBranches });
      mayShare ||= failing.length === 0;
      yield;
    }
    const single =
      !mayShare &&
      this.asOneBranch(
        branches,
        conflicts.filter(({ falseBranches }) => falseBranches.length === 1),
      );
    return single ? [{ value: single }] : yield* gather(branches, (branch) => this.guarded(branch, conflicts));
  }

  /** `NaN` where it is not real, or out of reach. */
  private signAt(expr: Expr, value: Sum, sample: Sample): number {
    const { unknown } = this;
    return attempt(() => signOf(unknown.formulaOfExpr(expr, sample), unknown.formulaOf(value, sample))).result ?? NaN;
  }

  private holds(value: Sum, sample: Sample): boolean {
    return this.signAt(this.equation, value, sample) === 0;
  }

  /** Squaring `p=m*v/√(1-v^2/c^2)` gives v with either sign, though the sign of m settles which is true. */
  private asOneBranch(branches: readonly Root[], conflicts: readonly Conflict[]): Sum | undefined {
    const areOpposite = branches.length === 2 && isZero(add(branches[0].value, branches[1].value));
    if (!areOpposite || branches.some(({ period }) => period) || conflicts.length === 0) return undefined;
    const [{ sample, falseBranches }] = conflicts;
    const [wrong, right] = falseBranches[0] === branches[0] ? branches : branches.toReversed();
    const signs = [...namesIn(this.equation)]
      .filter((name) => this.holds(wrong.value, withNegated(sample, name)))
      .map((name) => applyFunction('SIGN', [symbol(name)], this.unknown.angle));
    const settled = product([right.value, ...signs]);
    return signs.length > 0 && conflicts.every((each) => this.holds(settled, each.sample)) ? settled : undefined;
  }

  /** The branch, made unreal wherever a condition fails that was seen to matter. */
  private *guarded(branch: Root, conflicts: readonly Conflict[]): Job<Root[]> {
    const { value, neverNegative = [] } = branch;
    const needed: Sum[] = [];
    for (const { sample, falseBranches } of conflicts) {
      const fails = (condition: Sum): boolean => this.signAt(toExpr(condition), value, sample) < 0;
      if (falseBranches.includes(branch) && !needed.some(fails))
        needed.push(...neverNegative.filter(fails).slice(0, 1));
      yield;
    }
    if (needed.length === 0) return [branch];
    const deciders = yield* gather(needed, (condition) => whereDefined(this.deciderOf(condition, value)));
    return [{ ...branch, value: product([value, ...distinct(deciders).map((decider) => guardOf(decider, value))]) }];
  }

  /** The shortest expression in the parameters that has the sign of a condition at a root. */
  private *deciderOf(condition: Sum, value: Sum): Job<Sum> {
    const { name, angle } = this.unknown;
    const atRoot = fromExpr(substitute(toExpr(signPart(condition)), new Map([[name, toExpr(value)]])), angle);
    return smallest([atRoot, ...(yield* ifRoom(combine(atRoot, ROOM)))].map(signPart));
  }
}

const withNegated =
  (sample: Sample, name: string): Sample =>
  (parameter) =>
    parameter.type === 'name' && parameter.name === name ? negate(sample(parameter)) : sample(parameter);

/** A product with only those factors that can change its sign. */
function signPart(sum: Sum): Sum {
  if (sum.length !== 1) return sum;
  const [{ coefficient, factors }] = sum;
  const signed = factors.filter((factor) => !isNeverNegativeFactor(factor)).map(({ atom }) => factorOf(atom));
  return fromTerm(normalTerm(Q.signOf(coefficient), signed));
}

/** √(SIGN(d)) is 1 above 0 and unreal below. At 0 it is 0, so it multiplies only a value that is 0 there too. */
function guardOf(decider: Sum, value: Sum): Sum {
  const vanishes = (key: string): boolean =>
    value.every(({ factors }) => factors.some(({ atom, exponent }) => atom.key === key && !Q.isNegative(exponent)));
  const isAbove = asTerm(decider).factors.every(({ atom }) => vanishes(atom.key));
  return atomPower(callAtom('SIGN', [decider]), isAbove ? Q.HALF : Q.negate(Q.HALF));
}

/** The branches, written so that none is real and false at positive values, or at any for which another is true. */
export function* withSignsSettled(branches: Root[], equation: Expr, unknown: Unknown): Job<Root[]> {
  const mayDependOnSigns = branches.length > 1 || branches.some(({ neverNegative }) => neverNegative);
  return mayDependOnSigns ? yield* new Branches(equation, unknown).settled(branches) : branches;
}
