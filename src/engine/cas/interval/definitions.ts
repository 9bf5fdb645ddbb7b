import type { AngleMode } from '../../settings';
import * as Q from '../rational';
import { applied, divide, invert, negate, PI, power, product, subtract, sum, whole, type Formula } from './formula';

export type Definition = (args: Formula[], angle: AngleMode) => Formula;

const ONE = whole(1);
const TWO = whole(2);
const HUNDRED = whole(100);
const DEGREE = divide(PI, whole(180));

export const exp = (x: Formula): Formula => applied({ name: 'exp' }, x);
export const ln = (x: Formula): Formula => applied({ name: 'ln' }, x);
const atan = (x: Formula): Formula => applied({ name: 'atan' }, x);
export const abs = (x: Formula): Formula => applied({ name: 'power', exponent: Q.ONE, symmetry: 'even' }, x);
const sign = (x: Formula): Formula => applied({ name: 'power', exponent: Q.ZERO, symmetry: 'odd' }, x);
const square = (x: Formula): Formula => power(x, Q.TWO);
const squareRoot = (x: Formula): Formula => power(x, Q.HALF);
const half = (x: Formula): Formula => divide(x, TWO);
const hypot = (legs: Formula[]): Formula => squareRoot(sum(legs.map(square)));

const inRadians = (x: Formula, angle: AngleMode): Formula => (angle === 'deg' ? product([DEGREE, x]) : x);
const inMode = (radians: Formula, angle: AngleMode): Formula => (angle === 'deg' ? divide(radians, DEGREE) : radians);
const sin = (x: Formula, angle: AngleMode): Formula => applied({ name: 'sin' }, inRadians(x, angle));
const cos = (x: Formula, angle: AngleMode): Formula => applied({ name: 'cos' }, inRadians(x, angle));
const asin = (x: Formula): Formula => product([TWO, atan(divide(x, sum([ONE, squareRoot(subtract(ONE, square(x)))])))]);

function raised(base: Formula, exponent: Formula): Formula {
  if (exponent.kind === 'rational') return power(base, exponent.value);
  return { kind: 'raised', base, exponent, ofPositiveBase: exp(product([exponent, ln(base)])) };
}

function realRoot(index: Formula, x: Formula): Formula {
  if (index.kind !== 'rational') {
    const oneUnlessEvenRootOfNegative = squareRoot(raised(sign(x), sum([index, ONE])));
    return product([sign(x), oneUnlessEvenRootOfNegative, raised(abs(x), invert(index))]);
  }
  if (!Q.isOdd(index.value)) return raised(x, invert(index));
  return applied({ name: 'power', exponent: Q.invert(index.value), symmetry: 'odd' }, x);
}

function normalDensity([mean, variance, x]: Formula[]): Formula {
  const spread = product([TWO, variance]);
  return divide(exp(negate(divide(square(subtract(x, mean)), spread))), squareRoot(product([PI, spread])));
}

export const CONSTANTS: ReadonlyMap<string, Formula> = new Map([
  ['π', PI],
  ['e', exp(ONE)],
]);

/** Each function that intervals can bound, in terms of the few laws, with exactly its own domain. */
export const DEFINITIONS: ReadonlyMap<string, Definition> = new Map<string, Definition>([
  ['+', sum],
  ['*', product],
  ['/', ([x, y]) => divide(x, y)],
  ['^', ([x, y]) => raised(x, y)],
  ['NEG', ([x]) => negate(x)],
  ['INV', ([x]) => invert(x)],
  ['SQ', ([x]) => square(x)],
  ['√', ([x]) => squareRoot(x)],
  ['XROOT', ([index, x]) => realRoot(index, x)],
  ['ABS', ([x]) => abs(x)],
  ['SIGN', ([x]) => sign(x)],
  ['MIN', ([x, y]) => half(subtract(sum([x, y]), abs(subtract(x, y))))],
  ['MAX', ([x, y]) => half(sum([x, y, abs(subtract(x, y))]))],
  ['%', (args) => divide(product(args), HUNDRED)],
  ['%CH', ([old, changed]) => product([HUNDRED, divide(subtract(changed, old), old)])],
  ['%T', ([total, part]) => product([HUNDRED, divide(part, total)])],
  ['NDIST', normalDensity],
  ['HYPOT', hypot],
  ['D→R', ([x]) => inRadians(x, 'deg')],
  ['R→D', ([x]) => inMode(x, 'deg')],
  ['SIN', ([x], angle) => sin(x, angle)],
  ['COS', ([x], angle) => cos(x, angle)],
  ['TAN', ([x], angle) => divide(sin(x, angle), cos(x, angle))],
  ['COT', ([x], angle) => divide(cos(x, angle), sin(x, angle))],
  ['SEC', ([x], angle) => invert(cos(x, angle))],
  ['CSC', ([x], angle) => invert(sin(x, angle))],
  ['ASIN', ([x], angle) => inMode(asin(x), angle)],
  ['ACOS', ([x], angle) => inMode(subtract(half(PI), asin(x)), angle)],
  ['ATAN', ([x], angle) => inMode(atan(x), angle)],
  ['EXP', ([x]) => exp(x)],
  ['EXPM', ([x]) => subtract(exp(x), ONE)],
  ['ALOG', ([x]) => raised(whole(10), x)],
  ['LN', ([x]) => ln(x)],
  ['LNP1', ([x]) => ln(sum([ONE, x]))],
  ['LOG', ([x]) => divide(ln(x), ln(whole(10)))],
  ['LOG2', ([x]) => divide(ln(x), ln(TWO))],
  ['SINH', ([x]) => half(subtract(exp(x), exp(negate(x))))],
  ['COSH', ([x]) => half(sum([exp(x), exp(negate(x))]))],
  ['TANH', ([x]) => subtract(ONE, divide(TWO, sum([exp(product([TWO, x])), ONE])))],
  ['ASINH', ([x]) => product([sign(x), ln(sum([abs(x), hypot([x, ONE])]))])],
  ['ACOSH', ([x]) => ln(sum([x, product([squareRoot(subtract(x, ONE)), squareRoot(sum([x, ONE]))])]))],
  ['ATANH', ([x]) => half(subtract(ln(sum([ONE, x])), ln(subtract(ONE, x))))],
]);
