import type { AngleMode } from '../../../settings';
import { applyFunction } from '../../form/functions';
import { logarithm } from '../../form/logarithm';
import { absoluteValue, power, raise, realRoot } from '../../form/power';
import { divide, invert, product } from '../../form/product';
import { isNegative } from '../../form/sign';
import {
  asRational,
  atomOf,
  containsAtom,
  isCallTo,
  isZero,
  keyOf,
  negate,
  scale,
  subtract,
  whole,
  ZERO,
} from '../../form/sum';
import type { Sum } from '../../form/sum';
import { asTerm } from '../../form/term';
import { HALF_TURN } from '../../form/trigonometry';
import * as Q from '../../rational';

/** The values of one argument at which a function has the target value: for a periodic one, those in one period. */
type Inverse = (target: Sum, angle: AngleMode, otherArgument: Sum) => Sum[];

const TEN = whole(10);

const through =
  (name: string): Inverse =>
  (target, angle) => [applyFunction(name, [target], angle)];

const withEitherSign =
  (inverse: Inverse): Inverse =>
  (...args) =>
    inverse(...args).flatMap((value) => [negate(value), value]);

const anglesOfSine: Inverse = (target, angle) => {
  const principal = applyFunction('ASIN', [target], angle);
  return [principal, subtract(HALF_TURN[angle], principal)];
};

/** A negative base has whole powers, whose sizes are those of a positive one's. */
function exponentGiving(target: Sum, base: Sum): Sum {
  if (isNegative(base)) return exponentGiving(absoluteValue(target), negate(base));
  return keyOf(base) === keyOf(TEN) ? logarithm('LOG', target) : divide(logarithm('LN', target), logarithm('LN', base));
}

/** The n-th root of a·bⁿ is written b·a^(1/n), in which b may have a unit. */
function baseGiving(target: Sum, exponent: Sum): Sum {
  if (isZero(target)) return ZERO;
  for (const { atom, exponent: side } of asTerm(target).factors) {
    if (!isCallTo(atom, '^')) continue;
    const [base, own] = atom.args;
    const turn = [Q.ONE, Q.MINUS_ONE].find((sign) => asRational(subtract(scale(own, side), scale(exponent, sign))));
    const rest = turn && divide(target, power(raise(base, exponent), turn));
    if (rest && !containsAtom(rest, ({ key }) => key === atom.key)) {
      return product([power(base, turn), baseGiving(rest, exponent)]);
    }
  }
  // A name may turn out to be odd, and then a negative number has a root too.
  return atomOf(exponent).type === 'name' ? realRoot(target, exponent) : raise(target, invert(exponent));
}

/** By function, and then by the place of the argument. */
export const INVERSES: ReadonlyMap<string, readonly Inverse[]> = new Map<string, Inverse[]>([
  ['EXP', [through('LN')]],
  ['LN', [through('EXP')]],
  ['LOG', [through('ALOG')]],
  ['ABS', [withEitherSign((target) => (isNegative(target) ? [] : [target]))]],
  ['SIN', [anglesOfSine]],
  ['COS', [withEitherSign(through('ACOS'))]],
  ['TAN', [through('ATAN')]],
  ['ASIN', [through('SIN')]],
  ['ACOS', [through('COS')]],
  ['ATAN', [through('TAN')]],
  ['SINH', [through('ASINH')]],
  ['COSH', [withEitherSign(through('ACOSH'))]],
  ['TANH', [through('ATANH')]],
  ['ASINH', [through('SINH')]],
  ['ACOSH', [through('COSH')]],
  ['ATANH', [through('TANH')]],
  ['^', [(target, _, exponent) => [baseGiving(target, exponent)], (target, _, base) => [exponentGiving(target, base)]]],
  [
    'XROOT',
    [(target, _, radicand) => [exponentGiving(radicand, target)], (target, _, index) => [raise(target, index)]],
  ],
]);

export function periodOf(name: string, angle: AngleMode): Sum | undefined {
  if (name === 'TAN') return HALF_TURN[angle];
  return name === 'SIN' || name === 'COS' ? scale(HALF_TURN[angle], Q.TWO) : undefined;
}
