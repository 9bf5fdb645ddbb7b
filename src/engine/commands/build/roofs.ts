import { hypot, sqrt } from '../../numbers/powers';
import { minus, ONE, over, plus, Real, times } from '../../numbers/real';
import { atan, atan2 } from '../../numbers/trig';
import { INCH } from '../../tape/marks';
import { divide, magnitudeIn } from '../../units/arithmetic';
import { quantityOf, withMagnitude } from '../../units/quantity';
import type { Quantity } from '../../value';
import { defineBuild } from './declare';
import { area, length, lengthOrNumber, refuseType, refuseValue } from './inputs';
import { degrees, neededFor, scaled, series } from './results';
import { SLOPE, UNIT_RUN } from './slope';

/** A hip crosses the plan diagonally, so it runs this much farther than a common rafter for the same rise. */
const HIP_RUN = sqrt(new Real(2));

const cutsFor = (angle: Real): { plumbCut: Quantity; levelCut: Quantity } => ({
  plumbCut: degrees(angle),
  levelCut: degrees(minus(new Real(90), angle)),
});

export const PITCH = defineBuild({
  name: 'PITCH',
  inputs: [lengthOrNumber('rise'), lengthOrNumber('run')],
  example: ['5_ft 60_in PITCH', ['100', '45_°', '12_in']],
  run(rise, run) {
    if (rise.kind !== run.kind) refuseType('run', 'likeTheRise');
    const ratio = divide(rise, run).magnitude;
    return {
      grade: times(ratio, new Real(100)),
      angle: degrees(atan(ratio, 'deg')),
      risePerFoot: quantityOf(times(ratio, new Real(UNIT_RUN)), INCH, rise.kind === 'unit' && rise.tape),
    };
  },
});

export const RAFTER = defineBuild({
  name: 'RAFTER',
  inputs: [SLOPE, length('run')],
  example: ['60_° 8_ft RAFTER', ['60_°', '30_°', '16_ft']],
  run: (slope, run) => ({ ...cutsFor(slope.angle), rafter: scaled(run, slope.factor) }),
});

export const HIP = defineBuild({
  name: 'HIP',
  inputs: [SLOPE, length('run')],
  example: ['6_in 12_ft HIP 4 →LIST 2 RND', ['{ 18.43_° 19.47_° 70.53_° 18_ft }']],
  run({ ratio }, run) {
    const factor = hypot(HIP_RUN, ratio);
    return {
      backing: degrees(atan2(ratio, factor, 'deg')),
      ...cutsFor(atan2(ratio, HIP_RUN, 'deg')),
      hip: scaled(run, factor),
    };
  },
});

export const RISE = defineBuild({
  name: 'RISE',
  inputs: [SLOPE, length('run')],
  example: ['6_in 14_ft RISE', ['7_ft']],
  run: (slope, run) => ({ rise: scaled(run, slope.ratio) }),
});

export const RUN = defineBuild({
  name: 'RUN',
  inputs: [SLOPE, length('rise')],
  example: ['1_in 2_ft RUN', ['24_ft']],
  run: (slope, rise) => ({ run: withMagnitude(rise, over(rise.magnitude, slope.ratio)) }),
});

export const JACKS = defineBuild({
  name: 'JACKS',
  inputs: [SLOPE, length('run'), length('spacing')],
  example: ['9_in 8_ft 24_in JACKS', ['{ 7.5_ft 5_ft 2.5_ft }', '3', '30_in']],
  run({ factor }, run, spacing) {
    const jacks = minus(neededFor(run, spacing), ONE);
    if (jacks.isZero()) refuseValue('spacing', 'shorterThanRun');
    const step = magnitudeIn(spacing, run.unit);
    return {
      lengths: series(jacks, run, (position) => times(minus(run.magnitude, times(position, step)), factor)),
      jacks,
      difference: scaled(spacing, factor),
    };
  },
});

export const RAKE = defineBuild({
  name: 'RAKE',
  inputs: [SLOPE, length('run'), length('shortStud'), length('spacing')],
  example: [
    '6_in 40_in 92_in 16_in RAKE 5 →LIST 2 RND',
    ['{ 26.57_° 17.89_in { 92_in 100_in 108_in 112_in } 4 8_in }'],
  ],
  run(slope, run, shortStud, spacing) {
    const studs = plus(neededFor(run, spacing), ONE);
    const shortest = magnitudeIn(shortStud, run.unit);
    const step = magnitudeIn(spacing, run.unit);
    const runTo = (position: Real): Real => Real.min(times(minus(position, ONE), step), run.magnitude);
    return {
      topCut: degrees(slope.angle),
      alongPlate: scaled(spacing, slope.factor),
      lengths: series(studs, run, (position) => plus(shortest, times(slope.ratio, runTo(position)))),
      studs,
      difference: scaled(spacing, slope.ratio),
    };
  },
});

export const ROOF = defineBuild({
  name: 'ROOF',
  inputs: [SLOPE, area('planArea')],
  example: ['9_in 1200_ft^2 ROOF', ['1500_ft^2']],
  run: (slope, planArea) => ({ roofArea: scaled(planArea, slope.factor) }),
});
