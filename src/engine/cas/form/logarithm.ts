import { fail } from '../../errors';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { product } from './product';
import { isNegative, isPositive } from './sign';
import {
  addAll,
  asFactor,
  asRational,
  callAtom,
  constant,
  fromAtom,
  isCallTo,
  isZero,
  negate,
  ONE,
  partsOf,
  scale,
  ZERO,
  type Sum,
} from './sum';
import { asPerfectPower } from './surds';

export type Logarithm = 'LN' | 'LOG' | 'LOG2';

const WHOLE_BASES = { LN: undefined, LOG: 10n, LOG2: 2n };

function logarithmOfNumber(name: Logarithm, number: Rational): Sum {
  if (Q.isOne(number)) return ZERO;
  if (number.numerator === 1n) return negate(logarithmOfNumber(name, Q.invert(number)));
  const { root, index } = asPerfectPower(number);
  const isBase = Q.isWhole(root) && root.numerator === WHOLE_BASES[name];
  return scale(isBase ? ONE : fromAtom(callAtom(name, [constant(root)])), Q.of(index));
}

export const isPowerOfE = (sum: Sum): boolean =>
  sum.length === 1 && Q.isOne(sum[0].coefficient) && sum[0].factors.every(({ atom }) => isCallTo(atom, 'EXP'));

/** Never splits a product, since LN(x·y) is defined where LN(x) and LN(y) are not. */
export function logarithm(name: Logarithm, argument: Sum): Sum {
  if (isZero(argument)) fail('undefinedResult');
  if (isNegative(argument)) fail('notReal');
  const number = asRational(argument);
  if (number) return logarithmOfNumber(name, number);
  if (name === 'LN' && isPowerOfE(argument)) {
    return addAll(argument[0].factors.map(({ atom, exponent }) => scale(partsOf(atom)[0], exponent)));
  }
  const factor = asFactor(argument);
  if (factor?.atom.type === 'surd') return scale(logarithmOfNumber(name, Q.of(factor.atom.base)), factor.exponent);
  if (factor && isCallTo(factor.atom, '^') && isPositive(factor.atom.args[0])) {
    return product([constant(factor.exponent), factor.atom.args[1], logarithm(name, factor.atom.args[0])]);
  }
  return fromAtom(callAtom(name, [argument]));
}
