import { fail } from '../../errors';
import type { AngleMode } from '../../settings';
import * as Q from '../rational';
import { logarithm } from './logarithm';
import { atNumbers } from './numberFunctions';
import { leadsWithMinus } from './order';
import { absoluteValue, exponential, raise, realRoot, squareRoot } from './power';
import { divide, invert, product, square } from './product';
import { isNegative, isPositive } from './sign';
import {
  add,
  addAll,
  asFactor,
  callAtom,
  fromAtom,
  isZero,
  negate,
  ONE,
  PI,
  scale,
  subtract,
  whole,
  ZERO,
  type Sum,
} from './sum';
import { arctangent, direction, evenCall, inverseSinusoid, oddCall, sinusoid, tangent } from './trigonometry';

type Builder = (args: readonly Sum[], angle: AngleMode) => Sum;

const oddThroughOrigin = (name: string, x: Sum): Sum => (isZero(x) ? ZERO : oddCall(name, x));

function sign(x: Sum): Sum {
  if (isZero(x)) return ZERO;
  if (isPositive(x)) return ONE;
  if (isNegative(x)) return whole(-1);
  return leadsWithMinus(x) ? negate(sign(negate(x))) : fromAtom(callAtom('SIGN', [x]));
}

function areaCosine(x: Sum): Sum {
  const excess = subtract(x, ONE);
  if (isNegative(excess)) fail('notReal');
  return isZero(excess) ? ZERO : fromAtom(callAtom('ACOSH', [x]));
}

function areaTangent(x: Sum): Sum {
  const margins = [subtract(ONE, x), add(ONE, x)];
  if (margins.some(isZero)) fail('undefinedResult');
  if (margins.some(isNegative)) fail('notReal');
  return oddThroughOrigin('ATANH', x);
}

const BUILDERS = new Map<string, Builder>([
  ['+', addAll],
  ['*', product],
  ['/', ([x, y]) => divide(x, y)],
  ['^', ([x, y]) => raise(x, y)],
  ['NEG', ([x]) => negate(x)],
  ['INV', ([x]) => invert(x)],
  ['SQ', ([x]) => square(x)],
  ['√', ([x]) => squareRoot(x)],
  ['XROOT', ([index, x]) => realRoot(x, index)],
  ['ABS', ([x]) => absoluteValue(x)],
  ['SIGN', ([x]) => sign(x)],
  ['%', (args) => scale(product(args), Q.of(1n, 100n))],
  ['%CH', ([old, changed]) => scale(divide(subtract(changed, old), old), Q.of(100n))],
  ['%T', ([total, part]) => scale(divide(part, total), Q.of(100n))],
  ['D→R', ([x]) => divide(product([x, PI]), whole(180))],
  ['R→D', ([x]) => product([x, whole(180), invert(PI)])],
  ['EXP', ([x]) => exponential(x)],
  ['ALOG', ([x]) => raise(whole(10), x)],
  ['LN', ([x]) => logarithm('LN', x)],
  ['LOG', ([x]) => logarithm('LOG', x)],
  ['LOG2', ([x]) => logarithm('LOG2', x)],
  ['SIN', ([x], angle) => sinusoid('SIN', x, angle)],
  ['COS', ([x], angle) => sinusoid('COS', x, angle)],
  ['TAN', ([x], angle) => tangent(x, angle)],
  ['ASIN', ([x], angle) => inverseSinusoid('ASIN', x, angle)],
  ['ACOS', ([x], angle) => inverseSinusoid('ACOS', x, angle)],
  ['ATAN', ([x], angle) => arctangent(x, angle)],
  ['ATAN2', ([y, x], angle) => direction(y, x, angle)],
  ['SINH', ([x]) => oddThroughOrigin('SINH', x)],
  ['COSH', ([x]) => (isZero(x) ? ONE : evenCall('COSH', x))],
  ['TANH', ([x]) => oddThroughOrigin('TANH', x)],
  ['ASINH', ([x]) => oddThroughOrigin('ASINH', x)],
  ['ACOSH', ([x]) => areaCosine(x)],
  ['ATANH', ([x]) => areaTangent(x)],
]);

/** Functions that are short for others. */
export const SHORTHANDS: ReadonlyMap<string, Builder> = new Map<string, Builder>([
  ['SEC', ([x], angle) => invert(sinusoid('COS', x, angle))],
  ['CSC', ([x], angle) => invert(sinusoid('SIN', x, angle))],
  ['COT', ([x], angle) => divide(sinusoid('COS', x, angle), sinusoid('SIN', x, angle))],
  ['HYPOT', (args) => squareRoot(addAll(args.map(square)))],
  ['LOG2', ([x]) => divide(logarithm('LN', x), logarithm('LN', whole(2)))],
  ['LNP1', ([x]) => logarithm('LN', add(x, ONE))],
  ['EXPM', ([x]) => subtract(exponential(x), ONE)],
]);

const UNDOES_ITS_INVERSE = new Set(['SIN', 'COS', 'TAN', 'SINH', 'COSH', 'TANH']);

/** An operator or function of sums, worked out where its value is known exactly. It throws where it has none. */
export function applyFunction(name: string, args: readonly Sum[], angle: AngleMode): Sum {
  const inner = UNDOES_ITS_INVERSE.has(name) ? asFactor(args[0]) : undefined;
  if (inner?.atom.type === 'call' && inner.atom.name === `A${name}` && Q.isOne(inner.exponent))
    return inner.atom.args[0];
  return BUILDERS.get(name)?.(args, angle) ?? atNumbers(name, args) ?? fromAtom(callAtom(name, args));
}
