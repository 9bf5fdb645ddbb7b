import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { attempt } from '../../../src/engine/errors';
import { finish } from '../../../src/engine/job';
import { plotOf } from '../../../src/engine/plot/plot';
import { findVariable } from '../../../src/engine/rpl/variables';
import { hostFor } from '../../../src/i18n/host';
import { calculate, refusal } from '../../support/engine';

function plotJob(line) {
  const { state, error } = calculate(line, { mode: 'rpl', angle: 'rad' });
  expect(error).toBeNull();
  return plotOf(findVariable(state.variables, 'EQ').value, state, hostFor('en'));
}

const plotted = (line) => finish(plotJob(line));
const strokesOf = (line) => plotted(line).curves[0].strokes;
const crosses = (stroke, x) => stroke[0].x < x - 1e-7 && stroke.at(-1).x > x + 1e-7;

describe('the curve', () => {
  test.each([
    ["'x^2-3*x+1' -5 5 PLOT", (x) => x * x - 3 * x + 1],
    ["'EXP(-x/3)*COS(2*π*x)' 0 5 PLOT", (x) => Math.exp(-x / 3) * Math.cos(2 * Math.PI * x)],
    ["DEG 'SIN(x)' 0 720 PLOT", (x) => Math.sin((x * Math.PI) / 180)],
    ["DEG 'ATAN(x)' -5 5 PLOT", (x) => (Math.atan(x) * 180) / Math.PI],
    ["'XROOT(3,x)' -8 7 PLOT", Math.cbrt],
    ["3 'a' STO 7 'x' STO 'a*x' 0 1 PLOT", (x) => 3 * x],
    ["'y=2*x' 0 1 PLOT", (x) => 2 * x],
    ["'f(x)=2*x' 0 1 PLOT", (x) => 2 * x],
    ["'x+1' 'G' STO '2*G' 0 1 PLOT", (x) => 2 * x + 2],
    ["« → t 't^3' » -1 1 PLOT", (x) => x ** 3],
    ['« x SQ » -1 1 PLOT', (x) => x * x],
    ["« → t 't^3' » 'F' STO 'F' -1 1 PLOT", (x) => x ** 3],
    ["« → t 't^3' » 'F' STO 'F(x)+1' -1 1 PLOT", (x) => x ** 3 + 1],
    ["'IFTE(x<0,-x,x^2)' -1 1 PLOT", (x) => (x < 0 ? -x : x * x)],
    ["'Σ(k=1,3,x^k)' -1 1 PLOT", (x) => x + x ** 2 + x ** 3],
    ["40 → L « 'x*(L-2*x)' 0 20 PLOT »", (x) => x * (40 - 2 * x)],
    ['40 → L « « x L * » 0 20 PLOT »', (x) => 40 * x],
    ['5 -1 1 PLOT', () => 5],
  ])('%s is one stroke through the right points', (line, expected) => {
    const { curves, xRange } = plotted(line);
    expect(curves.map(({ strokes }) => strokes.length)).toEqual([1]);
    const [stroke] = curves[0].strokes;
    expect([stroke[0].x, stroke.at(-1).x]).toEqual(xRange);
    expect(stroke.filter(({ x, y }) => !(Math.abs(y - expected(x)) < 1e-9))).toEqual([]);
  });

  test.each([
    ["'1/x' -10 10 PLOT", [0]],
    ["'1/x' -1 2.3 PLOT", [0]],
    ["'1/x^2' -1 2.3 PLOT", [0]],
    ["'LN(ABS(x))' -1 2.3 PLOT -30 5 YRNG", [0]],
    ["'1/(x-1)' -1 2.3 PLOT -1000 1000 YRNG", [1]],
    ["'TAN(x)' -5 5 PLOT", [-1.5, -0.5, 0.5, 1.5].map((turns) => turns * Math.PI)],
    ["DEG 'TAN(x)' 0 360 PLOT", [90, 270]],
    ['DEG « x TAN » 0 360 PLOT', [90, 270]],
    ["'FLOOR(x)' 0.3 3.4 PLOT", [1, 2, 3]],
    ["'GAMMA(x)' -2.5 4 PLOT", [-2, -1, 0]],
  ])('%s lifts the pen at each pole or jump, and nowhere else', (line, places) => {
    const strokes = strokesOf(line).filter((stroke) => stroke.length > 1);
    expect(places.filter((x) => strokes.some((stroke) => crosses(stroke, x)))).toEqual([]);
    expect(strokes).toHaveLength(places.length + 1);
  });

  test('no stroke crosses a pole, wherever it is', () => {
    const hundredths = (min, max) => fc.integer({ min, max }).map((count) => count / 100);
    fc.assert(
      fc.property(hundredths(-900, 900), hundredths(10, 900), fc.integer({ min: 1, max: 3 }), (pole, weight, order) =>
        strokesOf(`'x+${weight}/(x-(${pole}))^${order}' -10 10 PLOT`).every((stroke) => !crosses(stroke, pole)),
      ),
      { seed: 5 },
    );
  });

  test('nor where there are hundreds', () => {
    const branchOf = (x) => Math.round(x / Math.PI);
    const strokes = strokesOf("'TAN(x)' -300 300 PLOT");
    expect(strokes.filter((stroke) => branchOf(stroke[0].x) !== branchOf(stroke.at(-1).x))).toEqual([]);
    expect(strokes.length).toBeGreaterThan(180);
  });

  test('it runs right up to the edge of a gap', () => {
    const [left, right, ...more] = strokesOf("'√(x^2-2)' -3 3 PLOT");
    expect(more).toEqual([]);
    expect(left.at(-1).x).toBeCloseTo(-Math.SQRT2, 8);
    expect(right[0].y).toBeCloseTo(0, 3);
  });

  test('a function with no value in the range has no strokes', () => {
    expect(strokesOf("'LN(x)' -5 -1 PLOT")).toEqual([]);
    expect(strokesOf('« x LN » -5 -1 PLOT')).toEqual([]);
  });

  test('endless detail takes a bounded number of points', () => {
    expect(strokesOf("'SIN(1E9*x^2)' -1 1 PLOT").flat().length).toBeLessThan(25_000);
  });

  test('a list and an equation give several curves', () => {
    const ends = (line) => plotted(line).curves.map(({ strokes }) => strokes[0].at(-1).y);
    expect(ends("{ 'x^2' « x NEG » 1 } 0 3 PLOT")).toEqual([9, -3, 1]);
    expect(ends("'x^2=x+2' 0 3 PLOT")).toEqual([9, 5]);
  });

  test('heights with units share the unit of the first', () => {
    const { unit, curves } = plotted("{ 'x*1_ft' 'x*6_in' } 0 4 PLOT");
    expect([unit, ...curves.map(({ strokes }) => strokes[0].at(-1).y)]).toEqual(['ft', 4, 2]);
  });

  test('an endless program keeps pausing', () => {
    const job = plotJob('« WHILE 1 REPEAT END x » 0 1 PLOT');
    for (let turn = 0; turn < 20; turn++) expect(job.next().done).toBe(false);
  });
});

describe('the automatic y range', () => {
  test.each([
    ["'SIN(x)' -10 10 PLOT", -1, 1],
    ["'EXP(x)' -10 10 PLOT", 0, Math.exp(10)],
    ["'EXP(-50*(x-0.013)^2)' -10 10 PLOT", 0, 1],
    ["'1/(0.0001+(x-0.013)^2)' -10 10 PLOT", 0, 10_000],
    ["'IFTE(ABS(x)<0.3,5,0)' -10 10 PLOT", 0, 5],
    ["'1E-30*x' 0 1 PLOT", 0, 1e-30],
  ])('holds all of %s, and little more', (line, low, high) => {
    const [from, to] = plotted(line).yRange.map((end) => (end - low) / (high - low));
    expect(from).toBeCloseTo(-0.05, 1);
    expect(to).toBeCloseTo(1.05, 1);
  });

  test.each([
    "'TAN(x)' -10 10 PLOT",
    "DEG 'TAN(x)' -360 360 PLOT",
    "'1/x' -10 10 PLOT",
    "'1/(x-π)^2' -10 10 PLOT",
    "'LN(x)' 0 10 PLOT",
  ])('is not set by the pole of %s', (line) => {
    const [from, to] = plotted(line).yRange;
    expect(to - from).toBeGreaterThan(1);
    expect(to - from).toBeLessThan(25);
  });

  test('leaves room around a level line, and stays finite around a vast one', () => {
    expect(plotted("'SIN(x)^2+COS(x)^2' -10 10 PLOT").yRange).toEqual([0, 2]);
    expect(plotted("'SINH(x)' -800 800 PLOT").yRange.every(Number.isFinite)).toBe(true);
  });
});

describe('the variable', () => {
  test.each([
    ["'X^2' 0 1 PLOT", 'X'],
    ["2 'g' STO 'g*t^2' 0 1 PLOT", 't'],
    ["2 'x' STO 't' INDEP 'x*t' 0 1 PLOT", 't'],
    ["'t' INDEP 'x^2' 0 1 PLOT", 'x'],
    ["« → r 'r^2' » 0 1 PLOT", 'r'],
  ])('of %s is %s', (line, variable) => expect(plotted(line).variable).toBe(variable));

  test.each([
    ["'a*x' 0 1 PLOT", { kind: 'undefinedName', hint: { name: 'a' } }],
    ["'x+1_m' 0 1 PLOT", { kind: 'incompatibleUnits' }],
    ['5 « SQ » 0 1 PLOT', { kind: 'tooFewArguments' }],
    ['« x x » 0 1 PLOT', { hint: { code: 'oneResult' } }],
    ["{ 'x' 'x*1_m' } 0 1 PLOT", { kind: 'incompatibleUnits' }],
  ])('%s says what is wrong, and draws no blank graph', (line, problem) => {
    expect(attempt(() => plotted(line)).problem).toMatchObject(problem);
  });
});

describe('the PLOT menu', () => {
  const run = (line) => calculate(line, { mode: 'rpl' });

  test('sets the ranges, and only PLOT and DRAW open the screen', () => {
    expect(run("'x' STEQ 1 2 XRNG 3 4 YRNG 't' INDEP")).toMatchObject({
      opensPlot: false,
      state: { plot: { variable: 't', xRange: [1, 2], yRange: [3, 4] } },
    });
    expect(run("3 4 YRNG 'x' -1 1 PLOT")).toMatchObject({
      opensPlot: true,
      state: { plot: { xRange: [-1, 1], yRange: null } },
    });
    expect(run("3 4 YRNG AUTO 'x' STEQ DRAW")).toMatchObject({ opensPlot: true, state: { plot: { yRange: null } } });
    expect(run("'x' STEQ DRAW 0 INV").opensPlot).toBe(false);
  });

  test.each([
    ['DRAW', 'Undefined name'],
    ['RCEQ', 'Undefined name'],
    ['"x" STEQ', 'Bad argument type'],
    ['{ } STEQ', 'Invalid dimension'],
    ['2 2 XRNG', 'must start below'],
    ['3 2 YRNG', 'must start below'],
    ['0 1E400 XRNG', 'too wide'],
    ['1 1.00000000000000001 XRNG', 'too narrow'],
  ])('refuses %s', (line, message) => expect(refusal(line, { mode: 'rpl' })).toContain(message));
});
