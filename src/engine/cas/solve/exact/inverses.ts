import type { AngleMode } from '../../../settings';
import { applyFunction } from '../../form/functions';
import { logarithm } from '../../form/logarithm';
import { absoluteValue, power, raise, realRoot } from '../../form/power';
import { divide, invert, product } from '../../form/product';
import { isNegative } from '../../form/sign';
import { atomOf, isCallTo, isZero, keyOf, negate, partsOf, scale, subtract, whole, ZERO } from '../../form/sum';
import type { Factor, Sum } from '../../form/sum';
import { asTerm, fromTerm, keeping } from '../../form/term';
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
  const isLikePower = ({ atom }: Factor): boolean => isCallTo(atom, '^') && keyOf(atom.args[1]) === keyOf(exponent);
  const term = asTerm(target);
  const bases = term.factors.filter(isLikePower).map((factor) => power(partsOf(factor.atom)[0], factor.exponent));
  const rest = fromTerm(keeping(term, (factor) => !isLikePower(factor)));
  // A name may turn out to be odd, and then a negative number has a root too.
  return product([
    ...bases,
    atomOf(exponent).type === 'name' ? realRoot(rest, exponent) : raise(rest, invert(exponent)),
  ]);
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
