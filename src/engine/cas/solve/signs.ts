import { attempt } from '../../errors';
import { namesIn, type Expr } from '../../expr';
import type { Job } from '../../job';
import { applyFunction } from '../form/functions';
import { product } from '../form/product';
import { add, isZero, symbol, type Sum } from '../form/sum';
import { negate } from '../interval/formula';
import { signOf } from '../interval/value';
import { sampleFor } from './samples';
import type { Root, Sample, Unknown } from './unknown';

const TRIALS = 48;

const withNegated =
  (sample: Sample, name: string): Sample =>
  (parameter) =>
    parameter.type === 'name' && parameter.name === name ? negate(sample(parameter)) : sample(parameter);

/**
 * Squaring `p=m*v/√(1-v^2/c^2)` gives v with either sign, though the signs of m and c settle which is true. Such a pair
 * of branches becomes one that is always true.
 */
export function* withSignSettled(branches: Root[], equation: Expr, unknown: Unknown): Job<Root[]> {
  const values = branches.map(({ value }) => value);
  if (values.length !== 2 || branches.some(({ period }) => period) || !isZero(add(values[0], values[1])))
    return branches;
  const holds = (value: Sum, sample: Sample): boolean =>
    attempt(() => signOf(unknown.formulaOfExpr(equation, sample), unknown.formulaOf(value, sample))).result === 0;

  const solved: { sample: Sample; value: Sum }[] = [];
  for (let trial = 0; trial < TRIALS; trial++) {
    const sample = sampleFor(trial);
    const [value, other] = values.filter((candidate) => holds(candidate, sample));
    if (other) return branches;
    if (value) solved.push({ sample, value });
    yield;
  }
  if (solved.length === 0) return branches;
  const [first] = solved;
  const signs = [...namesIn(equation)]
    .filter((name) => !holds(first.value, withNegated(first.sample, name)))
    .filter((name) => values.some((value) => holds(value, withNegated(first.sample, name))))
    .map((name) => applyFunction('SIGN', [symbol(name)], unknown.angle));
  const settled = product([first.value, ...signs]);
  return signs.length > 0 && solved.every(({ sample }) => holds(settled, sample)) ? [{ value: settled }] : branches;
}
