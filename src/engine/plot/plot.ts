import { findCommand } from '../commands/table';
import { problemOf } from '../errors';
import { isCall, type Expr } from '../expr';
import type { Job } from '../job';
import type { Host } from '../outcome';
import type { Machine, Task } from '../rpl/machine';
import { algebraicValue } from '../rpl/objects';
import { namedInputs } from '../rpl/program';
import { runTask } from '../rpl/run';
import { sourceOf } from '../rpl/source';
import type { Memory, Range } from '../state';
import { magnitudeIn } from '../units/arithmetic';
import { unitOfQuantity } from '../units/quantity';
import type { Unit } from '../units/unit';
import { isQuantity, type Quantity, type Value } from '../value';
import { functionsIn, plottable } from './equation';
import { heightsOf, rangeAround } from './fit';
import { sampleEvenly, samplerOf, takesArgument, type Sampler, type Samples } from './sampler';
import { trace, type Stroke } from './trace';

export interface Curve {
  /** The algebraic, program or constant that it draws. */
  readonly of: Value;
  readonly strokes: readonly Stroke[];
}

export interface Plot {
  readonly curves: readonly Curve[];
  readonly xRange: Range;
  readonly yRange: Range;
  readonly variable: string;
  /** The label of the heights' unit, or `''`. */
  readonly unit: string;
}

const USUAL_VARIABLES = ['x', 'X'];

/** A name stands for the function or list of functions that it holds. */
function contentsOf(value: Value, machine: Machine): Value {
  const stored = value.kind === 'algebraic' && value.expr.type === 'name' && machine.recall(value.expr.name);
  return stored && !isQuantity(stored) ? stored : value;
}

/** `y=…` and `f(x)=…` are one curve. Any other equation is two, which cross at its solutions. */
function sidesOf(value: Value, variables: readonly string[], machine: Machine): Value[] {
  if (value.kind !== 'algebraic' || !isCall(value.expr, '=')) return [value];
  const isTitle = (side: Expr): boolean =>
    side.type === 'name'
      ? !findCommand(side.name) && !variables.includes(side.name)
      : side.type === 'call' && !findCommand(side.name) && !machine.recall(side.name);
  const [left, right] = value.expr.args;
  return (isTitle(left) ? [right] : [left, right]).map(algebraicValue);
}

function* nameWithNoValue(curve: Value, machine: Machine): Task<string | undefined> {
  try {
    yield* machine.toNumber(curve);
    return undefined;
  } catch (error) {
    const { hint } = problemOf(error);
    return hint?.code === 'nameHasNoValue' ? hint.name : undefined;
  }
}

function* variableOf(curves: readonly Value[], preferred: readonly string[], machine: Machine): Task<string> {
  const words = curves.flatMap((curve) => sourceOf(curve).split(/[^\p{L}\d→?∞]+/u));
  let variable = preferred.find((name) => words.includes(name));
  for (const curve of curves) if (!takesArgument(curve)) variable ??= yield* nameWithNoValue(curve, machine);
  const [first] = curves;
  return variable ?? (first.kind === 'program' ? namedInputs(first)[0] : undefined) ?? preferred[0];
}

function* plotWith(equation: Value, machine: Machine): Task<Plot> {
  const setup = machine.registers.plot;
  const preferred = setup.variable ? [setup.variable, ...USUAL_VARIABLES] : USUAL_VARIABLES;
  const functions = functionsIn(plottable(contentsOf(equation, machine))).flatMap((item) =>
    sidesOf(contentsOf(item, machine), preferred, machine),
  );
  const variable = yield* variableOf(functions, preferred, machine);

  // All the curves share one axis, in the unit of the first height.
  let unit: Unit | undefined;
  const heightOf = (y: Quantity): number => magnitudeIn(y, (unit ??= unitOfQuantity(y))).toNumber();

  const sampled: { curve: Value; sampler: Sampler; samples: Samples }[] = [];
  const heights: Range[] = [];
  for (const curve of functions) {
    const sampler = samplerOf(curve, variable, machine, heightOf);
    const samples = yield* sampleEvenly(sampler, setup.xRange);
    const reached = setup.yRange ? undefined : yield* heightsOf(sampler, samples);
    if (reached) heights.push(reached);
    sampled.push({ curve, sampler, samples });
  }

  const yRange = setup.yRange ?? rangeAround(heights);
  const curves: Curve[] = [];
  for (const { curve, sampler, samples } of sampled) {
    curves.push({ of: curve, strokes: yield* trace(sampler, samples, yRange) });
  }
  return { curves, xRange: setup.xRange, yRange, variable, unit: unit ? unit.label : '' };
}

/** Samples with the ranges, variables and angle mode of `memory`. A program sees an empty stack, and changes nothing. */
export const plotOf = (equation: Value, memory: Memory, host: Host): Job<Plot> =>
  runTask({ ...memory, stack: [] }, host, (machine) => plotWith(equation, machine));
