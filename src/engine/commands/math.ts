import { raiseDouble } from '../numbers/powers';
import { Real } from '../numbers/real';
import { join } from '../rpl/values/join';
import {
  absolute,
  add,
  compare,
  divide,
  multiply,
  negate,
  power,
  root,
  squareRoot,
  subtract,
} from '../units/arithmetic';
import { requireSameDims } from '../units/conversion';
import { unitOfQuantity } from '../units/quantity';
import { realValue, type Quantity } from '../value';
import { defineFunction, type Command } from './declare';
import { quantity, real } from './readers';

const ONE = realValue(new Real(1));
const HUNDRED = realValue(new Real(100));

/** Either may be the percentage, but one of them must be a plain number. */
function percentOf(x: Quantity, y: Quantity): Quantity {
  const other = x.kind === 'real' ? y : realValue(real(y));
  // Dividing the larger one first keeps every step in range.
  return x.magnitude.e > other.magnitude.e ? multiply(divide(x, HUNDRED), other) : multiply(x, divide(other, HUNDRED));
}

function inPercent(part: Quantity, total: Quantity): Quantity {
  requireSameDims(unitOfQuantity(total), unitOfQuantity(part));
  return multiply(divide(part, total), HUNDRED);
}

function doubleRoot(x: number, n: number): number {
  if (n === 0) return NaN;
  if (x >= 0) return x ** (1 / n);
  return Math.abs(n % 2) === 1 ? -((-x) ** (1 / n)) : NaN;
}

export const MATH_COMMANDS: readonly Command[] = [
  defineFunction({
    name: '+',
    takes: [quantity, quantity],
    example: ['5.5_m 6.5_ft +', ['7.4812_m']],
    run: add,
    double: (x, y) => x + y,
    onObjects: join,
  }),
  defineFunction({
    name: '-',
    takes: [quantity, quantity],
    example: ['8_ft 18_in -', ['6.5_ft']],
    run: subtract,
    double: (x, y) => x - y,
  }),
  defineFunction({
    name: '*',
    takes: [quantity, quantity],
    example: ['8_ft 18_in *', ['12_ft^2']],
    run: multiply,
    double: (x, y) => x * y,
  }),
  defineFunction({
    name: '/',
    takes: [quantity, quantity],
    example: ['24_ft 16_in /', ['18']],
    run: divide,
    double: (x, y) => x / y,
  }),
  defineFunction({
    name: '^',
    takes: [quantity, quantity],
    example: ['2_yd 3 ^', ['8_yd^3']],
    run: power,
    double: raiseDouble,
  }),
  defineFunction({
    name: '√',
    takes: [quantity],
    example: ['144_ft^2 √', ['12_ft']],
    run: squareRoot,
    double: Math.sqrt,
  }),
  defineFunction({ name: 'NEG', takes: [quantity], example: ['5_ft NEG', ['-5_ft']], run: negate, double: (x) => -x }),
  defineFunction({
    name: 'INV',
    takes: [quantity],
    example: ['8 INV', ['0.125']],
    run: (x) => divide(ONE, x),
    double: (x) => 1 / x,
  }),
  defineFunction({
    name: 'SQ',
    takes: [quantity],
    example: ['9_ft SQ', ['81_ft^2']],
    run: (x) => multiply(x, x),
    double: (x) => x * x,
  }),
  defineFunction({
    name: 'XROOT',
    takes: [quantity, quantity],
    example: ['27_ft^3 3 XROOT', ['3_ft']],
    inAlgebraic: { reversed: true },
    run: root,
    double: doubleRoot,
  }),
  defineFunction({ name: 'ABS', takes: [quantity], example: ['-3_in ABS', ['3_in']], run: absolute, double: Math.abs }),
  defineFunction({
    name: 'SIGN',
    takes: [quantity],
    example: ['-3_in SIGN', ['-1']],
    run: (x) => x.magnitude.comparedTo(0),
    double: Math.sign,
  }),
  defineFunction({
    name: 'MIN',
    takes: [quantity, quantity],
    example: ['1_m 3_ft MIN', ['3_ft']],
    run: (x, y) => (compare(x, y) <= 0 ? x : y),
    double: (x, y) => Math.min(x, y),
  }),
  defineFunction({
    name: 'MAX',
    takes: [quantity, quantity],
    example: ['1_m 3_ft MAX', ['1_m']],
    run: (x, y) => (compare(x, y) >= 0 ? x : y),
    double: (x, y) => Math.max(x, y),
  }),
  defineFunction({
    name: '%',
    takes: [quantity, quantity],
    example: ['240_ft^2 15 %', ['36_ft^2']],
    run: percentOf,
    double: (x, percent) => (x * percent) / 100,
  }),
  defineFunction({
    name: '%CH',
    takes: [quantity, quantity],
    example: ['80 100 %CH', ['25']],
    run: (before, after) => inPercent(subtract(after, before), before),
    double: (before, after) => (100 * (after - before)) / before,
  }),
  defineFunction({
    name: '%T',
    takes: [quantity, quantity],
    example: ['4_ft 6_in %T', ['12.5']],
    run: (total, part) => inPercent(part, total),
    double: (total, part) => (100 * part) / total,
  }),
];
