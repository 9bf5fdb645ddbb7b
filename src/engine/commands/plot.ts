import { fail } from '../errors';
import { EQ, plottable } from '../plot/equation';
import { rangeOf } from '../plot/range';
import type { PlotSetup } from '../state';
import type { Value } from '../value';
import { defineCommand, type Command, type Machine } from './declare';
import { name, real } from './readers';

const setUp = (machine: Machine, changes: Partial<PlotSetup>): void =>
  machine.change({ plot: { ...machine.registers.plot, ...changes } });

const storedEquation = (machine: Machine): Value =>
  machine.recall(EQ) ?? fail('undefinedName', { code: 'nothingInEq' });

export const PLOT_COMMANDS: readonly Command[] = [
  defineCommand({
    name: 'PLOT',
    takes: [plottable, real, real],
    example: ["'SIN(x)' 0 360 PLOT", []],
    run: (equation, from, to, machine) => {
      setUp(machine, { xRange: rangeOf(from, to), yRange: null });
      machine.store(EQ, equation);
      machine.opensPlot = true;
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
  defineCommand({
    name: 'XRNG',
    takes: [real, real],
    example: ['-5 5 XRNG', []],
    run: (from, to, machine) => setUp(machine, { xRange: rangeOf(from, to) }),
  }),
  defineCommand({
    name: 'YRNG',
    takes: [real, real],
    example: ['0 100 YRNG', []],
    run: (from, to, machine) => setUp(machine, { yRange: rangeOf(from, to) }),
  }),
  defineCommand({ name: 'AUTO', takes: [], example: ['AUTO', []], run: (machine) => setUp(machine, { yRange: null }) }),
  defineCommand({
    name: 'DRAW',
    takes: [],
    example: ["'x^3-x' STEQ -2 2 XRNG DRAW", []],
    run: (machine) => {
      plottable(storedEquation(machine));
      machine.opensPlot = true;
    },
  }),
];
