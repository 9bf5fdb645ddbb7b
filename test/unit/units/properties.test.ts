import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Real } from '../../../src/engine/numbers/real';
import { sourceOf } from '../../../src/engine/rpl/source';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import {
  compare,
  convert,
  dimsOf,
  divide,
  multiply,
  siMagnitude,
  squareRoot,
  subtract,
} from '../../../src/engine/units/arithmetic';
import { siBaseUnit } from '../../../src/engine/units/baseUnits';
import { unitColumn } from '../../../src/engine/units/column';
import { quantityOf } from '../../../src/engine/units/quantity';
import { parseUnit } from '../../../src/engine/units/unit';
import { anyUnit, quantity, SEEDED } from './support';

const anyMagnitude = fc.integer({ min: 1, max: 1e9 }).map((whole) => new Real(whole).dividedBy(1e4));
const anyQuantity = fc.tuple(anyMagnitude, anyUnit).map(([magnitude, unit]) => sourceOf(quantityOf(magnitude, unit)));
const anyAmount = anyQuantity.filter((source) => !/_°[CF]$/.test(source));

function expectSize(result, size) {
  expect(siMagnitude(result).dividedBy(size).minus(1).abs().toNumber()).toBeLessThan(1e-35);
}

test('whatever unit a product or quotient takes, it is the same quantity', () => {
  const property = fc.property(
    fc.oneof({ arbitrary: anyAmount, weight: 9 }, fc.constant('2')),
    anyAmount,
    (...sources) => {
      const [x, y] = sources.map((source) => quantity(source));
      expectSize(multiply(x, y), siMagnitude(x).times(siMagnitude(y)));
      expectSize(divide(x, y), siMagnitude(x).dividedBy(siMagnitude(y)));
      expect(dimsOf(multiply(x, y))).toEqual(dimsOf(x).map((power, place) => power + dimsOf(y)[place]));
      expect(dimsOf(divide(x, y))).toEqual(dimsOf(x).map((power, place) => power - dimsOf(y)[place]));
    },
  );
  fc.assert(property, SEEDED);
});

test('the root of a square is the quantity itself', () => {
  const property = fc.property(anyAmount, (source) => {
    const x = quantity(source);
    expectSize(squareRoot(multiply(x, x)), siMagnitude(x));
  });
  fc.assert(property, SEEDED);
});

test('base units hold the SI magnitude', () => {
  const property = fc.property(anyQuantity, (source) => {
    const x = quantity(source);
    expectSize(x, convert(x, siBaseUnit(x.unit)).magnitude);
  });
  fc.assert(property, SEEDED);
});

test('any quantity has nine different rows, and comes back from each as it was typed', () => {
  const property = fc.property(anyQuantity, (source) => {
    const x = quantity(source);
    const units = unitColumn(x, DEFAULT_SETTINGS).rows.map(({ unit }) => parseUnit(unit));
    expect(new Set(units).size).toBe(9);
    for (const unit of units) {
      const same = convert(x, unit);
      expect(sourceOf(convert(same, x.unit))).toBe(source);
      expect(compare(x, same)).toBe(0);
      if (!x.unit.offset) expect(subtract(x, same).magnitude.isZero()).toBe(true);
    }
  });
  fc.assert(property, SEEDED);
});
