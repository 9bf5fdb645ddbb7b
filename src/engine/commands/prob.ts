import { fail } from '../errors';
import { chiSquareTail, fTail, normalDensity, normalTail, studentTail } from '../numbers/distributions';
import { realSource } from '../numbers/format';
import { combinations, factorial, gamma, gammaOfDouble, permutations } from '../numbers/gamma';
import { nextRandom, seedFrom } from '../numbers/random';
import { DIGITS, snapped, type Real } from '../numbers/real';
import type { Value } from '../value';
import { defineCommand, defineFunction, type Command } from './declare';
import { real, wholeReal } from './readers';

function count(value: Value): Real {
  const number = wholeReal(value);
  return number.isNegative() ? fail('badArgumentValue', { code: 'needsAtLeast', least: 0 }) : number;
}

function variance(value: Value): Real {
  const number = real(value);
  return number.gt(0) ? number : fail('badArgumentValue', { code: 'needsPositiveVariance' });
}

/** Not only whole ones, since Welch's t test has fractional degrees of freedom. */
function freedom(value: Value): Real {
  const number = snapped(real(value));
  return number.gte(1) && number.e < DIGITS ? number : fail('badArgumentValue', { code: 'needsDegreesOfFreedom' });
}

export const PROB_COMMANDS: readonly Command[] = [
  defineFunction({
    name: '!',
    takes: [real],
    example: ['5 !', ['120']],
    run: factorial,
    double: (x) => gammaOfDouble(x + 1),
  }),
  defineFunction({ name: 'COMB', takes: [count, count], example: ['52 5 COMB', ['2598960']], run: combinations }),
  defineFunction({ name: 'PERM', takes: [count, count], example: ['10 3 PERM', ['720']], run: permutations }),
  defineFunction({ name: 'GAMMA', takes: [real], example: ['5 GAMMA', ['24']], run: gamma, double: gammaOfDouble }),
  defineCommand({
    name: 'RAND',
    takes: [],
    example: ['RAND 1 <', ['1']],
    inAlgebraic: {},
    run: (machine) => {
      const { value, seed } = nextRandom(machine.registers.seed);
      machine.change({ seed });
      return value;
    },
  }),
  defineCommand({
    name: 'RDZ',
    takes: [real],
    example: ['7 RDZ RAND 7 RDZ RAND ==', ['1']],
    run: (x, machine) => machine.change({ seed: seedFrom(x.isZero() ? String(machine.host.now()) : realSource(x)) }),
  }),
  defineFunction({
    name: 'NDIST',
    takes: [real, variance, real],
    example: ['0 1 0 NDIST 4 RND', ['0.3989']],
    run: normalDensity,
    double: (mean, spread, x) => Math.exp((x - mean) ** 2 / (-2 * spread)) / Math.sqrt(2 * Math.PI * spread),
  }),
  defineFunction({
    name: 'UTPN',
    takes: [real, variance, real],
    example: ['0 1 1.96 UTPN 4 RND', ['0.025']],
    run: normalTail,
  }),
  defineFunction({
    name: 'UTPC',
    takes: [freedom, real],
    example: ['5 11.07 UTPC 4 RND', ['0.05']],
    run: chiSquareTail,
  }),
  defineFunction({
    name: 'UTPT',
    takes: [freedom, real],
    example: ['10 2.228 UTPT 4 RND', ['0.025']],
    run: studentTail,
  }),
  defineFunction({
    name: 'UTPF',
    takes: [freedom, freedom, real],
    example: ['3 12 3.49 UTPF 4 RND', ['0.05']],
    run: fTail,
  }),
];
