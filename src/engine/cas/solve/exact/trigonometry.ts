import type { Job } from '../../../job';
import { gather } from '../../attempts';
import { expand } from '../../form/expand';
import { coefficientsIn } from '../../form/fraction';
import { squareRoot } from '../../form/power';
import { divide, invert, multiply, product, square, wholePower } from '../../form/product';
import { replaceAtoms } from '../../form/replace';
import { add, addAll, atomOf, callAtom, isCallTo, isZero, ONE, scale, subtract, symbol, ZERO } from '../../form/sum';
import type { Atom, CallAtom, Sum } from '../../form/sum';
import { exponentIn, without } from '../../form/term';
import { HALF_TURN, sinusoid } from '../../form/trigonometry';
import * as Q from '../../rational';
import type { Rational } from '../../rational';
import { fractionOf } from '../../simplify/combine';
import type { Root, Unknown } from '../unknown';
import { kernelEquals } from './kernel';
import { commonUnit, ROOM, type Method, type Solver } from './method';
import { equalsInEveryTurn } from './periodic';
import { polynomialRoots } from './polynomial';

/** Past this multiple of the common angle, a numeric search over one period is quicker. */
const HIGHEST_DEGREE = 16;

const isTrigonometric = (atom: Atom): atom is CallAtom => ['SIN', 'COS', 'TAN'].some((name) => isCallTo(atom, name));

/** Two sinusoids of one height are equal where their angles are equal or opposite: `SIN(x+1)=COS(2*x)`. */
export const byEqualAngles: Method = function* (sum, solver) {
  const { unknown } = solver;
  const waves = unknown.kernelsOf(sum);
  if (sum.length !== 2 || waves.length !== 2 || !waves.every(isTrigonometric)) return undefined;
  const heights = sum.map((term, place) => [without(term, waves[place])]);
  const areOpposite = isZero(add(heights[0], heights[1]));
  const isPair = sum.every((term, place) => Q.isOne(exponentIn(term, waves[place])) && waves[place].name !== 'TAN');
  if (!isPair || !(areOpposite || isZero(subtract(heights[0], heights[1])))) return undefined;

  const halfTurn = HALF_TURN[unknown.angle];
  const [first, other] = waves.map(({ name, args }) =>
    name === 'SIN' ? subtract(args[0], scale(halfTurn, Q.HALF)) : args[0],
  );
  const second = areOpposite ? other : add(other, halfTurn);
  return yield* gather([subtract(first, second), add(first, second)], function* (closed) {
    const angle = yield* expand(closed, ROOM);
    return yield* unknown.isIn(angle)
      ? equalsInEveryTurn(angle, ZERO, scale(halfTurn, Q.TWO), solver)
      : solver.zerosOf(sinusoid('SIN', scale(angle, Q.HALF), unknown.angle));
  });
};

// No person can type these names.
const SINE = symbol('·sine');
const COSINE = symbol('·cosine');
const T = symbol('·t');

/**
 * With t as the function `name` of a share of the angle, the sine and the cosine are these legs over this hypotenuse.
 */
interface Substitution {
  readonly name: 'SIN' | 'COS' | 'TAN';
  readonly share: Rational;
  readonly sides: readonly [opposite: Sum, adjacent: Sum, hypotenuse: Sum];
  /** Clears a root that every term has. */
  readonly multiplier: Sum;
}

const OTHER_LEG = squareRoot(subtract(ONE, square(T)));

/** The first that gives a polynomial gives the simplest roots. The last always gives one. */
const SUBSTITUTIONS: readonly Substitution[] = [
  ...[ONE, OTHER_LEG].flatMap((multiplier): Substitution[] => [
    { name: 'SIN', share: Q.ONE, sides: [T, OTHER_LEG, ONE], multiplier },
    { name: 'COS', share: Q.ONE, sides: [OTHER_LEG, T, ONE], multiplier },
  ]),
  { name: 'TAN', share: Q.ONE, sides: [T, ONE, squareRoot(add(ONE, square(T)))], multiplier: ONE },
  {
    name: 'TAN',
    share: Q.HALF,
    sides: [scale(T, Q.TWO), subtract(ONE, square(T)), add(ONE, square(T))],
    multiplier: ONE,
  },
];

/** A function of `multiple·θ + phase`, in the sine and cosine of θ. */
function inCommonAngle(name: string, multiple: number, phase: Sum, { angle }: Unknown): Sum {
  const step = scale(SINE, Q.of(BigInt(Math.sign(multiple))));
  let [sine, cosine] = [sinusoid('SIN', phase, angle), sinusoid('COS', phase, angle)];
  for (let left = Math.abs(multiple); left > 0; left--) {
    [sine, cosine] = [
      add(multiply(sine, COSINE), multiply(cosine, step)),
      subtract(multiply(cosine, COSINE), multiply(sine, step)),
    ];
  }
  if (name === 'TAN') return divide(sine, cosine);
  return name === 'SIN' ? sine : cosine;
}

function* zerosInCommonAngle(polynomial: Sum, angle: Sum, solver: Solver): Job<Root[]> {
  const { unknown } = solver;
  const legs = [SINE, COSINE].map(atomOf);
  const degree = Math.max(
    ...polynomial.map((term) => Q.toNumber(legs.map((leg) => exponentIn(term, leg)).reduce(Q.add))),
  );
  for (const { name, share, sides, multiplier } of SUBSTITUTIONS) {
    const ratios = new Map(legs.map(({ key }, place) => [key, product([sides[place], invert(sides[2])])]));
    const clearing = product([multiplier, wholePower(sides[2], BigInt(degree))]);
    const terms = polynomial.map((term) => product([replaceAtoms([term], ({ key }) => ratios.get(key)), clearing]));
    const coefficients = coefficientsIn(yield* expand(addAll(terms), ROOM), atomOf(T), atomOf(T).key);
    if (!coefficients) continue;
    const inner = scale(angle, share);
    const values = yield* polynomialRoots(coefficients, unknown);
    const roots = yield* gather(values, (value) => kernelEquals(callAtom(name, [inner]), value, solver));
    // Where the polynomial lacks its highest power, there is a root at which the tangent is infinite.
    const highest = coefficients[degree / Q.toNumber(share)] ?? ZERO;
    if (name !== 'TAN' || unknown.vetted(highest)?.length !== 0) return roots;
    const halfTurn = HALF_TURN[unknown.angle];
    return roots.concat(yield* equalsInEveryTurn(inner, scale(halfTurn, Q.HALF), halfTurn, solver));
  }
  return unknown.failToIsolate();
}

/** Writes every function in the sine and cosine of one angle, and those in one function: `SIN(2*x)=3*COS(x)^2`. */
export const byCommonAngle: Method = function* (sum, solver) {
  const { unknown } = solver;
  const waves = unknown.kernelsOf(sum);
  if (!waves.every(isTrigonometric)) return undefined;
  const angles: Sum[] = [];
  for (const { args } of waves) angles.push(yield* expand(args[0], ROOM));
  const common = commonUnit(angles) ?? commonUnit(angles.map((angle) => angle.filter((term) => unknown.isIn([term]))));
  if (!common) return undefined;
  const { unit, multiples } = common;
  const degrees = sum.map((term) =>
    waves.map((wave, place) => Q.toNumber(exponentIn(term, wave)) * Math.abs(multiples[place])),
  );
  const hasWholePowers = sum.every((term) => waves.every((wave) => Q.isWhole(exponentIn(term, wave))));
  if (!hasWholePowers || degrees.some((ofTerm) => ofTerm.reduce((a, b) => a + b) > HIGHEST_DEGREE)) return undefined;

  const values = new Map(
    waves.map(({ key, name }, place) => {
      const phase = subtract(angles[place], scale(unit, Q.of(BigInt(multiples[place]))));
      return [key, inCommonAngle(name, multiples[place], phase, unknown)];
    }),
  );
  const { numerator } = yield* fractionOf(replaceAtoms(sum, ({ key }) => values.get(key)));
  return isZero(numerator) ? unknown.failToIsolate() : yield* zerosInCommonAngle(numerator, unit, solver);
};
