import { hypot } from '../numbers/powers';
import { PI, negated, type Real } from '../numbers/real';
import { fromHms, subtractHms, toHms } from '../numbers/sexagesimal';
import { acos, asin, atan, atan2, cos, cot, csc, sec, sin, tan, toDegrees, toRadians } from '../numbers/trig';
import type { AngleMode } from '../settings';
import { angleOf } from '../units/angle';
import { magnitudeIn } from '../units/arithmetic';
import { refuseReading } from '../units/products';
import { unitOfQuantity, withMagnitude } from '../units/quantity';
import type { Quantity } from '../value';
import { defineFunction, type Command } from './declare';
import { quantity, real } from './readers';

const DEGREE = Math.PI / 180;

const inMode = (radians: number, mode: AngleMode): number => (mode === 'deg' ? radians / DEGREE : radians);

interface AngleRow extends Pick<Command, 'name' | 'example'> {
  readonly run: (x: Real, mode: AngleMode) => Real;
  /** In radians. */
  readonly double: (x: number) => number;
}

const takingAngle = ({ run, double, ...row }: AngleRow): Command =>
  defineFunction({
    ...row,
    takes: [quantity],
    run: (x, settings) => {
      const { magnitude, mode } = angleOf(x, settings.angle);
      return run(magnitude, mode);
    },
    double: (x, mode) => double(mode === 'deg' ? (x % 360) * DEGREE : x),
  });

const givingAngle = ({ run, double, ...row }: AngleRow): Command =>
  defineFunction({
    ...row,
    takes: [real],
    run: (x, { angle }) => run(x, angle),
    double: (x, mode) => inMode(double(x), mode),
  });

/** The second side of a right triangle, in the unit of the first. */
function secondSide(first: Quantity, second: Quantity): Real {
  for (const side of [first, second]) refuseReading(unitOfQuantity(side));
  return magnitudeIn(second, unitOfQuantity(first));
}

export const TRIG_COMMANDS: readonly Command[] = [
  takingAngle({ name: 'SIN', example: ['30 SIN', ['0.5']], run: sin, double: Math.sin }),
  takingAngle({ name: 'COS', example: ['60_° COS', ['0.5']], run: cos, double: Math.cos }),
  takingAngle({ name: 'TAN', example: ['45 TAN', ['1']], run: tan, double: Math.tan }),
  givingAngle({ name: 'ASIN', example: ['0.5 ASIN', ['30']], run: asin, double: Math.asin }),
  givingAngle({ name: 'ACOS', example: ['-0.5 ACOS', ['120']], run: acos, double: Math.acos }),
  givingAngle({ name: 'ATAN', example: ['1 ATAN', ['45']], run: atan, double: Math.atan }),
  defineFunction({
    name: 'π',
    takes: [],
    example: ['π', ['3.1415926535897932384626433832795']],
    run: () => PI,
    double: () => Math.PI,
  }),
  defineFunction({
    name: 'ATAN2',
    takes: [quantity, quantity],
    example: ['1 -1 ATAN2', ['135']],
    run: (y, x, { angle }) => atan2(y.magnitude, secondSide(y, x), angle),
    double: (y, x, mode) => (x === 0 && y === 0 ? NaN : inMode(Math.atan2(y, x), mode)),
  }),
  defineFunction({
    name: 'HYPOT',
    takes: [quantity, quantity],
    example: ['3_ft 48_in HYPOT', ['5_ft']],
    run: (x, y) => withMagnitude(x, hypot(x.magnitude, secondSide(x, y))),
    double: (x, y) => Math.hypot(x, y),
  }),
  takingAngle({ name: 'SEC', example: ['60 SEC', ['2']], run: sec, double: (x) => 1 / Math.cos(x) }),
  takingAngle({ name: 'CSC', example: ['30 CSC', ['2']], run: csc, double: (x) => 1 / Math.sin(x) }),
  takingAngle({ name: 'COT', example: ['135 COT', ['-1']], run: cot, double: (x) => 1 / Math.tan(x) }),
  defineFunction({
    name: 'D→R',
    takes: [real],
    example: ['90 D→R', ['1.5707963267948966192313216916398']],
    run: toRadians,
    double: (x) => x * DEGREE,
  }),
  defineFunction({
    name: 'R→D',
    takes: [real],
    example: ['π R→D', ['180']],
    run: toDegrees,
    double: (x) => x / DEGREE,
  }),
  defineFunction({ name: '→HMS', takes: [real], example: ['2.5125 →HMS', ['2.3045']], run: toHms }),
  defineFunction({ name: 'HMS→', takes: [real], example: ['1.45 HMS→', ['1.75']], run: fromHms }),
  defineFunction({
    name: 'HMS+',
    takes: [real, real],
    example: ['1.45 0.3 HMS+', ['2.15']],
    run: (first, second) => subtractHms(first, negated(second)),
  }),
  defineFunction({ name: 'HMS-', takes: [real, real], example: ['16.3 7.45 HMS-', ['8.45']], run: subtractHms }),
];
