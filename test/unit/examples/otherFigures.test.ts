import { expect, test } from 'vitest';
import { EXAMPLES } from '../../../src/content/examples';
import { programOf } from '../../../src/content/examples/example';
import { evaluate } from '../../../src/engine/evaluate';
import { namedInputs } from '../../../src/engine/rpl/program';
import { freshState } from '../../../src/engine/state';
import { describeProblem } from '../../../src/i18n/problems';
import { expectAnswer } from './reference';

/** Runs a stored example on its own figures, but for those in `changed`. */
function run(name, changed) {
  const example = EXAMPLES.find(({ programName }) => programName === name);
  const program = programOf(example);
  const figures = namedInputs(program.value).map(
    (input) => changed[input] ?? example.symbols.find(({ sym }) => sym === input).value,
  );
  return evaluate([...figures, name].join(' '), { ...freshState({ mode: 'rpl' }), variables: [program] });
}

test.each([
  ['GEARTQ', { ω: '1750_1/min' }, 'turns or radians'],
  ['BRGLIFE', { n: '1450_1/min' }, 'turns or radians'],
  ['RIPPLE', { f: '377_rad/s' }, 'turns or radians'],
  ['XFMRTURN', { f: '314_rad/s' }, 'turns or radians'],
  ['BELTTENS', { f: '264_rad/s' }, 'turns or radians'],
  ['MOTORAMP', { η: '92' }, 'η > 1'],
  ['MOTORAMP', { F: '85' }, 'F > 1'],
  ['GEARTQ', { η: '94' }, 'η > 1'],
  ['PUMPPWR', { η: '70' }, 'η > 1'],
  ['COMPPWR', { η: '75' }, 'η > 1'],
  ['COMPPWR', { p2: '7_psi' }, 'p2 < p1'],
  ['BOLTTQ', { n: '75' }, 'n > 1'],
  ['RADIATE', { ε: '90' }, 'ε > 1'],
  ['DIPOLE', { k: '95' }, 'k > 1'],
  ['DEWPT', { H: '0.75' }, 'H ≤ 1%'],
  ['DEWPT', { H: '105' }, 'H > 100%'],
  ['ACCUM', { p0: '150_bar' }, 'p0 > p1'],
  ['ACCUM', { p1: '200_bar', p2: '120_bar' }, 'p2 ≤ p1'],
  ['CHOKED', { p: '20_psi' }, 'p < 1.9 atm'],
  ['AIRALT', { h: '60000_ft' }, 'h > 11 km'],
  ['HOOP', { D: '1_in' }, 't > D/20'],
  ['STOKES', { d: '0.5_mm' }, 'Re > 1'],
  ['BUCKLE', { L: '6_ft' }, 'P/A > 0.44 σ'],
  ['LEDRES', { V: '9_V' }, 'V ≤ n·U'],
  ['RIPPLE', { V1: '12_V' }, 'V1 ≤ V2'],
  ['TWOANGLE', { α: '44_°', β: '28_°' }, 'β ≤ α'],
  ['CONEFLAT', { D: '160_mm', d: '400_mm' }, 'D ≤ d'],
  ['BELTLEN', { C: '150_mm' }, '2C ≤ D + d'],
  ['PEAKSAG', { b: '7_m' }, 'b > L'],
  ['TILECUTS', { W: '10_in' }, 'W < t + 3j'],
  ['CRIPPLE', { h: '14_in' }, 'T + h > S'],
  ['ROLLPIPE', { a: '1_in', b: '1_in' }, 'L ≤ 0'],
])('%s refuses %o', (name, changed, reason) => {
  expect(describeProblem(run(name, changed).error, 'en')).toContain(reason);
});

test.each([
  ['ROLLPIPE', { b: '0_in' }, ['14 inch', '(14 * sqrt(2) - 3) inch']],
  ['UNBAL', { ω: '49_Hz' }, ['0.025 * 0.3 * (98 * pi)^2 * 1 N']],
  ['FLYWHEEL', { ω1: '5_Hz', ω2: '4_Hz' }, ['45 * 0.45^2 * (6 * pi)^2 * 1 J']],
  ['PFCORR', { F1: '0.97' }, ['0 W']],
  ['SABINE', { t1: '0.5_s' }, ['0 m^2']],
])('%s takes %o', (name, changed, levels) => {
  expectAnswer(run(name, changed).state, { levels });
});
