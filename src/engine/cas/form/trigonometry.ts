import { fail } from '../../errors';
import type { AngleMode } from '../../settings';
import * as Q from '../rational';
import { showsMinus } from './order';
import { squareRoot } from './power';
import { divide } from './product';
import { isNegative, isNeverNegative, isPositive } from './sign';
import {
  add,
  callAtom,
  constant,
  fromAtom,
  isZero,
  keyOf,
  negate,
  ONE,
  PI,
  scale,
  subtract,
  whole,
  ZERO,
  type Sum,
} from './sum';

const surd = (radicand: number): Sum => squareRoot(whole(radicand));
const over = (sum: Sum, divisor: bigint): Sum => scale(sum, Q.of(1n, divisor));

/** By the angle in degrees. */
const SINES = new Map<number, Sum>([
  [0, ZERO],
  [15, over(subtract(surd(6), surd(2)), 4n)],
  [18, over(subtract(surd(5), ONE), 4n)],
  [30, constant(Q.HALF)],
  [45, over(surd(2), 2n)],
  [54, over(add(surd(5), ONE), 4n)],
  [60, over(surd(3), 2n)],
  [90, ONE],
]);

const TANGENTS = new Map<number, Sum>([
  [0, ZERO],
  [15, subtract(whole(2), surd(3))],
  [22.5, subtract(surd(2), ONE)],
  [30, over(surd(3), 3n)],
  [45, ONE],
  [60, surd(3)],
  [67.5, add(surd(2), ONE)],
  [75, add(whole(2), surd(3))],
]);

const anglesByValue = (values: Map<number, Sum>): Map<string, number> =>
  new Map(
    [...values].flatMap(([degrees, value]) => [
      [keyOf(negate(value)), -degrees],
      [keyOf(value), degrees],
    ]),
  );

const ARCSINES = anglesByValue(SINES);
const ARCTANGENTS = anglesByValue(TANGENTS);

/** 180°, as each angle mode writes it. */
export const HALF_TURN: Readonly<Record<AngleMode, Sum>> = { deg: whole(180), rad: PI };

const angleOf = (degrees: number, mode: AngleMode): Sum => scale(HALF_TURN[mode], Q.of(BigInt(2 * degrees), 360n));

/** The part of an angle that is a whole number of half degrees, from 0 up to 360°, and the rest of it. */
function splitAngle(angle: Sum, mode: AngleMode): { degrees: number; rest: Sum } {
  const [halfTurn] = HALF_TURN[mode];
  const fixed = angle.find(({ key }) => key === halfTurn.key);
  const halves = fixed && Q.multiply(Q.divide(fixed.coefficient, halfTurn.coefficient), Q.of(360n));
  if (!halves || !Q.isWhole(halves)) return { degrees: 0, rest: angle };
  return {
    degrees: Number(((halves.numerator % 720n) + 720n) % 720n) / 2,
    rest: angle.filter((term) => term !== fixed),
  };
}

function knownSine(degrees: number): Sum | undefined {
  const value = SINES.get(90 - Math.abs((degrees % 180) - 90));
  return value && degrees % 360 >= 180 ? negate(value) : value;
}

function knownTangent(degrees: number): Sum | undefined {
  if (degrees % 180 === 90) fail('undefinedResult');
  const value = TANGENTS.get(90 - Math.abs((degrees % 180) - 90));
  return value && degrees % 180 > 90 ? negate(value) : value;
}

export const oddCall = (name: string, argument: Sum): Sum =>
  showsMinus(argument) ? negate(fromAtom(callAtom(name, [negate(argument)]))) : fromAtom(callAtom(name, [argument]));

export const evenCall = (name: string, argument: Sum): Sum =>
  fromAtom(callAtom(name, [showsMinus(argument) ? negate(argument) : argument]));

export function sinusoid(name: 'SIN' | 'COS', angle: Sum, mode: AngleMode): Sum {
  const { degrees, rest } = splitAngle(angle, mode);
  const phase = (name === 'SIN' ? degrees : degrees + 90) % 360;
  const known = rest.length === 0 && knownSine(phase);
  if (known) return known;
  if (phase % 90 !== 0) return name === 'SIN' ? oddCall(name, angle) : evenCall(name, angle);
  const wave = phase % 180 === 0 ? oddCall('SIN', rest) : evenCall('COS', rest);
  return phase < 180 ? wave : negate(wave);
}

export function tangent(angle: Sum, mode: AngleMode): Sum {
  const { degrees, rest } = splitAngle(angle, mode);
  const known = rest.length === 0 && knownTangent(degrees);
  if (known) return known;
  // TAN(x+90°) stays, since -1/TAN(x) is undefined at 90°, where the first is 0.
  return oddCall('TAN', degrees % 180 === 0 ? rest : angle);
}

export function inverseSinusoid(name: 'ASIN' | 'ACOS', value: Sum, mode: AngleMode): Sum {
  const degrees = ARCSINES.get(keyOf(value));
  if (degrees !== undefined) return angleOf(name === 'ASIN' ? degrees : 90 - degrees, mode);
  if (isNegative(subtract(ONE, value)) || isNegative(add(ONE, value))) fail('notReal');
  return name === 'ASIN' ? oddCall(name, value) : fromAtom(callAtom(name, [value]));
}

export function arctangent(value: Sum, mode: AngleMode): Sum {
  const degrees = ARCTANGENTS.get(keyOf(value));
  return degrees === undefined ? oddCall('ATAN', value) : angleOf(degrees, mode);
}

/** `ATAN2`, which is an arctangent once it is known which half of the plane the point is in. */
export function direction(y: Sum, x: Sum, mode: AngleMode): Sum {
  if (isZero(x) && isZero(y)) fail('undefinedResult');
  if (isPositive(x)) return arctangent(divide(y, x), mode);
  const side = isNeverNegative(y) ? 1 : isNegative(y) ? -1 : 0;
  if (side && isZero(x)) return angleOf(90 * side, mode);
  if (side && isNegative(x)) return add(arctangent(divide(y, x), mode), angleOf(180 * side, mode));
  return fromAtom(callAtom('ATAN2', [y, x]));
}
