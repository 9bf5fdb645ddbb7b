import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BUILD_COMMANDS } from '../../../src/engine/commands/build';
import { evaluate } from '../../../src/engine/evaluate';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { formatQuantity } from '../../../src/engine/units/format';
import { calculate, refusal, rpl } from '../../support/engine';
import { quantity } from '../units/support';

const RPL = { mode: 'rpl' } as const;
const stackAfter = (line) => calculate(line, RPL).state.stack.flat();

describe('labels', () => {
  const labels = (line) => stackAfter(line).map(({ label }) => label);

  test('name each of several results', () => {
    expect(labels('107_in 7.75_in 10_in STAIRS').join(' ')).toBe(
      'angle stringerLine totalRun marks risers riserHeight',
    );
  });

  test.each(['2 *', 'NEG', 'ABS', '1_in MAX', '1_ft CONVERT', '0_ft +', 'TAPE', '3_ft DIAG'])(
    'are gone after %s',
    (rest) => {
      expect(labels(`7_in 14_ft RAFTER ${rest}`)).toEqual(['plumbCut', 'levelCut', undefined]);
    },
  );
});

describe('a bare slope', () => {
  test.each([
    ['7', ['7″ : 12″ → 7″', '7° → 7°', '7% → 0.84 in']],
    ['7/12', ['7:12 → 7″']],
    ['1/4', ['1:4 = 3:12 → 3″', '1/4″ : 12″ → 1/4″', '0.25° → 0.25°', '0.25% → 0.03 in']],
    ['30', ['30° → 30°', '30% → 3.6 in']],
  ])('%s offers each reading', (slope, offers) => {
    const { readings } = calculate([slope, '12 ft', 'RISE']).error;
    expect(readings.map(({ label, value }) => `${label} → ${formatQuantity(value, DEFAULT_SETTINGS)}`)).toEqual(offers);
  });

  test('runs with the reading that is tapped', () => {
    const { state, error } = calculate(['7/12', '12 ft', 'RISE']);
    const { stack } = evaluate({ reading: error.readings[0], command: 'RISE' }, state).state;
    expect(stack.flat().map((value) => formatQuantity(value, DEFAULT_SETTINGS))).toEqual(['7 ft']);
  });
});

test.each([
  ['24_in 1_ft RISE', '2_ft'],
  ['8_ft 19.2_in STUDS 8.000001_ft 19.2_in STUDS', '6 7'],
  ['10_ft 3.3333333333333333333333333333333_ft STUDS', '4'],
  ['3_in 1.5_in 4_in SPACING', '4.5_in { } 0 3_in'],
  ['5_in 7_in 5_in STAIRS', '45_° 0_in 0_in { 5_in } 1 5_in'],
  ['90 MITER 270 MITER RAD π 2 / MITER', '45_° 45_° 45_°'],
  ['180 38 CROWN', '0_° 0_°'],
  ['RAD 6_in π 2 / OFFSET', '6_in 0_in 6_in'],
  ['40 100 WASTE 80_lb 1 WASTE', '80 80.8_lb'],
  ['1_m 1000 SPLIT DROP SIZE', '1000'],
])('at a boundary, %s is %s', (line, result) => {
  expect(rpl(line).join(' ')).toBe(result);
});

test.each([
  ['24.01_in 1_ft RISE', 'value. Slope must be an angle'],
  ['1_ft 1_ft RISE', 'value. Slope must be an angle'],
  ['0_° 1_ft RUN', 'value. Slope must be an angle'],
  ['7_in 14 RAFTER', 'type. Run must be a length'],
  ['8_ft 3 PITCH', 'type. Run must be like the rise'],
  ['30_° 3 PITCH', 'type. Rise must be a length or a plain number'],
  ['7_in 16_in 16_in JACKS', 'value. Spacing must be less than the run'],
  ['3_ft 0.9144_m LEG', 'value. Diagonal must be longer'],
  ['5_in 5_in 4_in SPACING', 'value. Width must be small enough'],
  ['1_m 1001 SPLIT', 'value. The limit is 1,000 marks'],
  ['1E99_m 1_mm 1_mm STAIRS', 'value. The limit is 1,000 marks'],
  ['1_m 3_° SPLIT', 'type. Parts must be a whole number'],
  ['360 MITER', 'value. Corner must be'],
  ['90 90 CROWN', 'value. Spring must be'],
  ['6_in 91 OFFSET', 'value. Bend must be'],
  ['30_° 10 WASTE', 'type. Quantity must be'],
  ['3_h 10 WASTE', 'type. Quantity must be'],
  ['30 101 WASTE', 'value. Percent must be'],
  ['1_yd^3 80_lb BAGS', 'type. Yield must be the volume that one bag makes'],
  ['{ 3_ft } 4_ft DIAG', 'type. Side a must be a length'],
  ["'x' TAPE", 'type. Length must be a length'],
])('%s names the argument that is wrong', (line, message) => {
  expect(refusal(line, RPL)).toContain(`Bad argument ${message}`);
});

test('a form knows which values fit each input', () => {
  const [slope, run] = BUILD_COMMANDS.find(({ name }) => name === 'RAFTER').inputs;
  const values = ['7_in', '30_°', '14_ft', '7', '-7_in'];
  expect(values.filter((source) => slope.fits(quantity(source)))).toEqual(['7_in', '30_°']);
  expect(values.filter((source) => run.fits(quantity(source)))).toEqual(['7_in', '14_ft']);
});

test('SPACING uses the fewest balusters that keep every gap strictly under the maximum', () => {
  const sizes = [fc.integer({ min: 20, max: 300 }), fc.integer({ min: 1, max: 5 }), fc.integer({ min: 6, max: 12 })];
  const property = fc.property(fc.tuple(...sizes), ([opening, width, maxGap]) => {
    const count = Number(rpl(`${opening / 100}_m ${width * 10}_mm ${maxGap}_cm SPACING DROP UNROT DROP2`)[0]);
    const isEnough = (balusters) => opening - balusters * width < maxGap * (balusters + 1);
    return isEnough(count) && !isEnough(count - 1);
  });
  fc.assert(property, { seed: 48, numRuns: 200 });
});
