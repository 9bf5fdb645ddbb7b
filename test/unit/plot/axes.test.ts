import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameOf, labelWidth } from '../../../src/components/plot/frame';
import { attempt } from '../../../src/engine/errors';
import { equationText, readEquation, readRange } from '../../../src/engine/plot/fields';
import { moved } from '../../../src/engine/plot/range';
import { ticksOf } from '../../../src/engine/plot/ticks';

test.each([
  [[-10, 10], 5, '-10 -5 0 5 10'],
  [[0.1, 0.7], 7, '0.1 0.2 0.3 0.4 0.5 0.6 0.7'],
  [[-0.33, 1.12], 4, '0 0.5 1'],
  [[0, 3e-9], 4, '0 1E-9 2E-9 3E-9'],
  [[1000000.001, 1000000.003], 3, '1000000.001 1000000.002 1000000.003'],
])('the ticks of %j are round numbers', (range, steps, labels) => {
  expect(ticksOf(range, steps).map(({ label }) => label)).toEqual(labels.split(' '));
});

test('labels along the x axis never touch, and there is always one', () => {
  const ranges = fc
    .tuple(fc.integer({ min: -1e6, max: 1e6 }), fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: -20, max: 20 }))
    .map(([from, span, tens]) => [from * 10 ** tens, (from + span) * 10 ** tens]);
  fc.assert(
    fc.property(ranges, ranges, (xRange, yRange) => {
      const { xTicks, yTicks, area } = frameOf({ xRange, yRange }, { width: 325, height: 240 }, 13);
      expect(xTicks.length).toBeGreaterThan(0);
      expect(yTicks.length).toBeGreaterThan(1);
      xTicks.slice(1).forEach(({ share, label }, before) => {
        const needed = (labelWidth(label, 13) + labelWidth(xTicks[before].label, 13)) / 2;
        expect((share - xTicks[before].share) * area.width).toBeGreaterThan(needed);
      });
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a range slides and zooms to short numbers, and stops where it could not be drawn', () => {
  expect(moved([-10, 10], 0.25, 1)).toEqual([-5, 15]);
  expect(moved([-10, 10], 0, 3)).toEqual([-3.33, 3.33]);
  expect(moved([1, 1.000000001], 0, 100)).toEqual([1, 1.000000001]);
  expect(moved([-1e300, 1e300], 0, 0.5)).toEqual([-1e300, 1e300]);
});

test.each([
  ['-5', ' 2.5 ', [-5, 2.5]],
  ['−1,5', '1E3', [-1.5, 1000]],
  ['-pi', '2*π', [-Math.PI, 2 * Math.PI]],
])('the fields %j and %j are a range', (from, to, range) => expect(readRange(from, to, 'rad')).toEqual(range));

test.each([
  ['', '1', 'rangeIncomplete'],
  ['a', '1', 'rangeNeedsNumbers'],
  ['0', '1/0', 'rangeNeedsNumbers'],
  ['2', '1', 'rangeOutOfOrder'],
])('the fields %j and %j are refused', (from, to, code) => {
  expect(attempt(() => readRange(from, to, 'rad')).problem.hint.code).toBe(code);
});

test('a comma that could be either mark is refused', () => {
  expect(() => readRange('0', '1,250', 'rad')).toThrow('invalidSyntax');
});

test.each([
  [' x^2 + 1 ', 'x^2+1'],
  ["'x^2'", 'x^2'],
  ['<< x SQ >>', '« x SQ »'],
  ["{ 'x^2' '2*x' }", "{ 'x^2' '2*x' }"],
  ['sin(x)+Sqrt(x)+f(x)', 'SIN(x)+√(x)+f(x)'],
])('the expression field reads %s', (text, tidy) => expect(equationText(readEquation(text))).toBe(tidy));
