import type { Real } from '../numbers/real';
import {
  ceil,
  exponentOf,
  floor,
  fractionalPart,
  mantissaOf,
  roundTo,
  truncateTo,
  wholePart,
} from '../numbers/rounding';
import { withMagnitude } from '../units/quantity';
import type { Quantity } from '../value';
import { defineFunction, type Command } from './declare';
import { quantity, real, whole } from './readers';

const inOwnUnit =
  (round: (x: Real) => Real) =>
  (x: Quantity): Quantity =>
    withMagnitude(x, round(x.magnitude));

export const ROUND_COMMANDS: readonly Command[] = [
  defineFunction({
    name: 'IP',
    takes: [quantity],
    example: ['-2.7 IP', ['-2']],
    run: inOwnUnit(wholePart),
    double: Math.trunc,
  }),
  defineFunction({
    name: 'FP',
    takes: [quantity],
    example: ['-2.7 FP', ['-0.7']],
    run: inOwnUnit(fractionalPart),
    double: (x) => x % 1,
  }),
  defineFunction({
    name: 'FLOOR',
    takes: [quantity],
    example: ['-2.7 FLOOR', ['-3']],
    run: inOwnUnit(floor),
    double: Math.floor,
  }),
  defineFunction({
    name: 'CEIL',
    takes: [quantity],
    example: ['11.2_ft CEIL', ['12_ft']],
    run: inOwnUnit(ceil),
    double: Math.ceil,
  }),
  defineFunction({
    name: 'RND',
    takes: [quantity, whole],
    example: ['2.675 2 RND', ['2.68']],
    run: (x, places) => withMagnitude(x, roundTo(x.magnitude, places)),
  }),
  defineFunction({
    name: 'TRNC',
    takes: [quantity, whole],
    example: ['2.675 2 TRNC', ['2.67']],
    run: (x, places) => withMagnitude(x, truncateTo(x.magnitude, places)),
  }),
  defineFunction({ name: 'MANT', takes: [real], example: ['-0.00123 MANT', ['1.23']], run: mantissaOf }),
  defineFunction({ name: 'XPON', takes: [real], example: ['-0.00123 XPON', ['-3']], run: exponentOf }),
];
