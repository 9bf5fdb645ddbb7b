import type { AngleMode } from '../../settings';
import { applyFunction } from '../form/functions';
import { exponential, power, raise, realRoot } from '../form/power';
import { divide, invert, product, square, wholePower } from '../form/product';
import { add, asRational, constant, negate, ONE, PI, scale, subtract, whole, ZERO, type Sum } from '../form/sum';
import { HALF_TURN } from '../form/trigonometry';
import * as Q from '../rational';
import { digamma } from './digamma';

/** A function's derivative in one of its arguments. */
type Slope = (args: readonly Sum[], angle: AngleMode) => Sum;

/** For a function that takes no angle. */
const call = (name: string, ...args: Sum[]): Sum => applyFunction(name, args, 'rad');

const half = (x: Sum): Sum => scale(x, Q.HALF);
const overRoot = (x: Sum): Sum => power(x, Q.negate(Q.HALF));
const level: Slope = () => ZERO;

/** A rate in radians, in the angle mode. */
const asAngle = (rate: Sum, angle: AngleMode): Sum => product([rate, HALF_TURN[angle], invert(PI)]);

/** 1 where the first is the greater, and 0 where it is the lesser. */
const isAbove = (x: Sum, y: Sum): Sum => half(add(ONE, call('SIGN', subtract(x, y))));

const gamma = (x: Sum): Sum => call('GAMMA', x);
const gammaSlope = (x: Sum, angle: AngleMode): Sum => product([gamma(x), digamma(x, angle)]);
const overBeta = (a: Sum, b: Sum): Sum => divide(gamma(add(a, b)), product([gamma(a), gamma(b)]));

const normalDensity = ([mean, variance, x]: readonly Sum[]): Sum =>
  product([
    exponential(negate(half(divide(square(subtract(x, mean)), variance)))),
    overRoot(product([whole(2), PI, variance])),
  ]);

const timesNormalDensity =
  (weight: (pull: Sum, variance: Sum) => Sum): Slope =>
  (args) =>
    product([weight(divide(subtract(args[2], args[0]), args[1]), args[1]), normalDensity(args)]);

const chiSquareDensity = ([n, x]: readonly Sum[]): Sum =>
  half(product([raise(half(x), subtract(half(n), ONE)), exponential(negate(half(x))), invert(gamma(half(n)))]));

const studentDensity = ([n, x]: readonly Sum[]): Sum =>
  product([
    overBeta(half(n), constant(Q.HALF)),
    overRoot(n),
    raise(add(ONE, divide(square(x), n)), negate(half(add(n, ONE)))),
  ]);

const fisherDensity = ([m, n, x]: readonly Sum[]): Sum =>
  product([
    overBeta(half(m), half(n)),
    raise(divide(m, n), half(m)),
    raise(x, subtract(half(m), ONE)),
    raise(add(ONE, product([m, x, invert(n)])), negate(half(add(m, n)))),
  ]);

/** The upper tail of a distribution that starts at 0 is level before that. */
const tailFromZero =
  (density: (args: readonly Sum[]) => Sum): Slope =>
  (args) => {
    const x = args[args.length - 1];
    return negate(product([isAbove(x, ZERO), density([...args.slice(0, -1), call('ABS', x)])]));
  };

function rootSlope([index, x]: readonly Sum[]): Sum {
  const order = asRational(index);
  const root = realRoot(x, index);
  return divide(order ? wholePower(root, 1n - order.numerator) : divide(root, x), index);
}

/** By argument, in written order. `SIN`, `COS` and `TAN` give their rates for each radian. */
export const PARTIALS: ReadonlyMap<string, readonly (Slope | undefined)[]> = new Map<string, (Slope | undefined)[]>([
  ['^', [([x, y]) => product([y, raise(x, y), invert(x)]), ([x, y]) => product([raise(x, y), call('LN', x)])]],
  ['XROOT', [([n, x]) => negate(product([realRoot(x, n), call('LN', x), wholePower(n, -2n)])), rootSlope]],
  ['EXP', [([x]) => exponential(x)]],
  ['LN', [([x]) => invert(x)]],
  ['LOG', [([x]) => invert(product([x, call('LN', whole(10))]))]],
  ['SIN', [(args, angle) => applyFunction('COS', args, angle)]],
  ['COS', [(args, angle) => negate(applyFunction('SIN', args, angle))]],
  ['TAN', [(args, angle) => wholePower(applyFunction('COS', args, angle), -2n)]],
  ['ASIN', [([x], angle) => asAngle(overRoot(subtract(ONE, square(x))), angle)]],
  ['ACOS', [([x], angle) => asAngle(negate(overRoot(subtract(ONE, square(x)))), angle)]],
  ['ATAN', [([x], angle) => asAngle(invert(add(square(x), ONE)), angle)]],
  [
    'ATAN2',
    [
      ([y, x], angle) => asAngle(divide(x, add(square(x), square(y))), angle),
      ([y, x], angle) => asAngle(divide(negate(y), add(square(x), square(y))), angle),
    ],
  ],
  ['SINH', [([x]) => call('COSH', x)]],
  ['COSH', [([x]) => call('SINH', x)]],
  ['TANH', [([x]) => wholePower(call('COSH', x), -2n)]],
  ['ASINH', [([x]) => overRoot(add(square(x), ONE))]],
  ['ACOSH', [([x]) => overRoot(subtract(square(x), ONE))]],
  ['ATANH', [([x]) => invert(subtract(ONE, square(x)))]],
  ['GAMMA', [([x], angle) => gammaSlope(x, angle)]],
  ['!', [([x], angle) => gammaSlope(add(x, ONE), angle)]],
  ['ABS', [([x]) => call('SIGN', x)]],
  ['MIN', [([x, y]) => isAbove(y, x), ([x, y]) => isAbove(x, y)]],
  ['MAX', [([x, y]) => isAbove(x, y), ([x, y]) => isAbove(y, x)]],
  ['SIGN', [level]],
  ['IP', [level]],
  ['FLOOR', [level]],
  ['CEIL', [level]],
  ['RND', [level]],
  ['TRNC', [level]],
  ['XPON', [level]],
  ['MANT', [([x]) => divide(call('MANT', x), x)]],
  ['FP', [() => ONE]],
  ['MOD', [() => ONE, ([x, y]) => negate(call('FLOOR', divide(x, y)))]],
  [
    'NDIST',
    [
      timesNormalDensity((pull) => pull),
      timesNormalDensity((pull, variance) => half(subtract(square(pull), invert(variance)))),
      timesNormalDensity(negate),
    ],
  ],
  ['UTPN', [normalDensity, timesNormalDensity(half), (args) => negate(normalDensity(args))]],
  ['UTPT', [undefined, (args) => negate(studentDensity(args))]],
  ['UTPC', [undefined, tailFromZero(chiSquareDensity)]],
  ['UTPF', [undefined, undefined, tailFromZero(fisherDensity)]],
]);
