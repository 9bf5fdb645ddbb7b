import { CalcError, problemOf, type ErrorKind } from '../errors';
import { ZERO, realOf } from '../numbers/real';
import type { Given, Machine, Task } from '../rpl/machine';
import { namedInputs } from '../rpl/program';
import type { Range } from '../state';
import { realValue, type Quantity, type Value } from '../value';
import { compile } from './compile';
import { spanOf } from './range';

/** The heights of a curve at some places. Where it has none, the height is not finite. */
export type Sampler = (xs: readonly number[]) => Task<number[]>;

export interface Samples {
  readonly xs: readonly number[];
  readonly ys: readonly number[];
}

/** It must be even: tracing takes the steps in pairs. */
const STEPS = 480;

/** These say that the function is miswritten, and not that it has no value at one place. */
const FAULTS: readonly ErrorKind[] = ['undefinedName', 'tooFewArguments', 'badArgumentType', 'incompatibleUnits'];

export const takesArgument = (curve: Value): boolean => curve.kind === 'program' && namedInputs(curve).length > 0;

function interpreted(curve: Value, variable: string, machine: Machine, heightOf: (y: Quantity) => number): Sampler {
  const givenAt = (x: Value): Given => (takesArgument(curve) ? { args: [x] } : { globals: [[variable, x]] });
  let hasWorked = false;
  return function* (xs) {
    const ys: number[] = [];
    let fault: CalcError | undefined;
    for (const x of xs) {
      try {
        ys.push(heightOf(yield* machine.toNumber(curve, givenAt(realValue(realOf(x))))));
        hasWorked = true;
      } catch (error) {
        const problem = problemOf(error);
        if (FAULTS.includes(problem.kind) || problem.hint?.code === 'oneResult') fault ??= new CalcError(problem);
        ys.push(NaN);
      }
      yield;
    }
    if (fault && !hasWorked) throw fault;
    return ys;
  };
}

/** In doubles where every function in the curve names one, and otherwise through the interpreter. */
export function samplerOf(
  curve: Value,
  variable: string,
  machine: Machine,
  heightOf: (y: Quantity) => number,
): Sampler {
  const scope = { variable, angle: machine.settings.angle, recall: (name: string) => machine.recall(name) };
  const compiled = curve.kind === 'algebraic' && compile(curve.expr, scope);
  if (!compiled) return interpreted(curve, variable, machine, heightOf);
  // Its heights are plain numbers, which can't share an axis with another curve's unit.
  heightOf(realValue(ZERO));
  return function* (xs) {
    yield;
    return compiled(xs);
  };
}

export function* sampleEvenly(sampler: Sampler, range: Range): Task<Samples> {
  const [from] = range;
  const span = spanOf(range);
  const xs: number[] = [];
  for (let step = 0; step <= STEPS; step++) xs.push(from + (span * step) / STEPS);
  return { xs, ys: yield* sampler(xs) };
}
