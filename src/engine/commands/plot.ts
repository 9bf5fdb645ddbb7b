import { fail } from '../errors';
import { EQ, plottable } from '../plot/equation';
import { withLocalValues } from '../plot/localValues';
import { rangeOf } from '../plot/range';
import { withinLimits } from '../rpl/values/extent';
import type { PlotSetup } from '../state';
import type { Value } from '../value';
import { defineCommand, defineTask, type Command, type Machine, type Task } from './declare';
import { anything, name, real } from './readers';
import { areSame } from './shared/comparison';
import { workedOut } from './shared/workedOut';

const setUp = (machine: Machine, changes: Partial<PlotSetup>): void =>
  machine.change({ plot: { ...machine.registers.plot, ...changes } });

const storedEquation = (machine: Machine): Value =>
  machine.recall(EQ) ?? fail('undefinedName', { code: 'nothingInEq' });

function* range(from: Value, to: Value, machine: Machine): Task<PlotSetup['xRange']> {
  return rangeOf(real(yield* workedOut(from, machine)), real(yield* workedOut(to, machine)));
}

function draw(machine: Machine): void {
  const equation = plottable(storedEquation(machine));
  const { variable } = machine.registers.plot;
  const lasting = withLocalValues(equation, variable ? [variable] : ['x', 'X']);
  if (!areSame(withinLimits(lasting), equation)) machine.store(EQ, lasting);
  machine.opensPlot = true;
}

export const PLOT_COMMANDS: readonly Command[] = [
  defineTask({
    name: 'PLOT',
    takes: [plottable, anything, anything],
    example: ["'SIN(x)' 0 360 PLOT", []],
    *run(equation, from, to, machine) {
      setUp(machine, { xRange: yield* range(from, to, machine), yRange: null });
      machine.store(EQ, equation);
      draw(machine);
    },
  }),
  defineCommand({
    name: 'STEQ',
    takes: [plottable],
    example: ["'x^2-2' STEQ EQ", ["'x^2-2'"]],
    run: (equation, machine) => machine.store(EQ, equation),
  }),
  defineCommand({ name: 'RCEQ', takes: [], example: ["'1/x' STEQ RCEQ", ["'1/x'"]], run: storedEquation }),
  defineCommand({
    name: 'INDEP',
    takes: [name],
    example: ["'t' INDEP '16*t^2' 0 5 PLOT", []],
    run: (variable, machine) => setUp(machine, { variable }),
  }),
  defineTask({
    name: 'XRNG',
    takes: [anything, anything],
    example: ['-5 5 XRNG', []],
    *run(from, to, machine) {
      setUp(machine, { xRange: yield* range(from, to, machine) });
    },
  }),
  defineTask({
    name: 'YRNG',
    takes: [anything, anything],
    example: ['0 100 YRNG', []],
    *run(from, to, machine) {
      setUp(machine, { yRange: yield* range(from, to, machine) });
    },
  }),
  defineCommand({ name: 'AUTO', takes: [], example: ['AUTO', []], run: (machine) => setUp(machine, { yRange: null }) }),
  defineCommand({
    name: 'DRAW',
    takes: [],
    example: ["'x^3-x' STEQ -2 2 XRNG DRAW", []],
    run: draw,
  }),
];
