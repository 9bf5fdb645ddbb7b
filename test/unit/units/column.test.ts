import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { unitColumn } from '../../../src/engine/units/column';
import { COLUMN_DIMENSIONS } from '../../../src/engine/units/dimensions';
import { parseUnit } from '../../../src/engine/units/unit';
import { quantity } from './support';

const column = (source, orders = {}) => unitColumn(quantity(source), DEFAULT_SETTINGS, orders);
const rows = (source) => column(source).rows.map(({ value, label }) => `${value} ${label}`);
const units = (source, orders = {}) => column(source, orders).rows.map(({ unit }) => unit);

test('a plain number has no column', () => {
  expect(column('5')).toBeNull();
});

test('a length shows its nine rows, and marks its own', () => {
  expect(units('1_ft').join(' ')).toBe('km m cm mm ft in yd mi nmi');
  expect(column('1_ft').rows.filter(({ current }) => current)).toEqual([
    { unit: 'ft', label: 'ft', value: '1', current: true },
  ]);
});

test.each([
  ['50_kg', ['50000 g', '0.05 t', '110.231 lb', '1763.7 oz', '3.42609 slug', '771618 grain']],
  ['90_°', ['1.5708 rad', '0.25 rev', '100 grad', '5400 arcmin']],
  ['68_°F', ['20 °C', '293.15 K', '527.67 °R']],
  ['-5_K', ['-5 Δ°C', '-9 Δ°F']],
  ['60_rpm', ['1 rev/s', '6.28319 rad/s', '360 °/s']],
  ['1_mCi', ['37 MBq']],
  ['12_kip*in', ['1000 lbf·ft']],
  ['6_kg*s', ['6 kg·s', '6000 g·s', '0.1 kg·min']],
  ['1E999999_km', ['1E1000005 mm']],
])('%s', (source, wanted) => {
  expect(rows(source)).toEqual(expect.arrayContaining(wanted));
});

test('a temperature difference has no readings among its rows', () => {
  expect(units('10_Δ°C').filter((unit) => parseUnit(unit).offset)).toEqual([]);
  expect(column('10_Δ°C').dimensionKey).not.toBe(column('10_°C').dimensionKey);
});

test('a saved order holds for every unit of its dimension, and for no other', () => {
  const order = 'in ft mm cm m km yd mi nmi'.split(' ');
  const orders = { [column('1_m').dimensionKey]: order };
  expect(units('3_furlong', orders)).toEqual(order);
  expect(units('3_kg', orders)).toEqual(units('3_kg'));
});

test('an order with unknown, repeated or missing units still gives the nine', () => {
  expect(units('1_m', { length: ['yd', 'cubit', 'kg', 'yd', 'in'] }).join(' ')).toBe('yd in km m cm mm ft mi nmi');
});

test.each(COLUMN_DIMENSIONS)('$id lists nine units of one dimension, as their sources', ({ units: sources }) => {
  const parsed = sources.map(parseUnit);
  expect(parsed.map(({ source }) => source)).toEqual(sources);
  expect(new Set(parsed.slice(0, 9)).size).toBe(9);
  expect(new Set(parsed.slice(0, 9).map(({ dims, angle }) => `${dims} ${angle}`)).size).toBe(1);
});
