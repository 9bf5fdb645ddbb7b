import type { ErrorKind } from '../../errors';
import { isCall } from '../../expr';
import { checked, DIGITS, ONE, ZERO, type Real } from '../../numbers/real';
import type { Machine, Task } from '../../rpl/machine';
import { algebraicValue } from '../../rpl/objects';
import { namedInputs } from '../../rpl/program';
import { convert, magnitudeIn, multiply, subtract } from '../../units/arithmetic';
import { quantityOf, unitOfQuantity, withMagnitude } from '../../units/quantity';
import { sizeOf } from '../../units/scale';
import type { Unit } from '../../units/unit';
import { realValue, type Quantity, type Value } from '../../value';
import { catching, NO_VALUE } from '../attempts';
import type { Point } from './closeIn';
import { rootNear, rootWithin } from './findRoot';
import { meanValue } from './integrate';
import { outlineOf } from './outline';

const GAPS: readonly ErrorKind[] = [...NO_VALUE, 'overflow', 'underflow', 'badArgumentValue'];
/** A root is not known to the last of the guard digits. */
const ROOT_DIGITS = 36;

/** As in a plot, a program that starts with `→` takes the variable from the stack. */
const argumentsFor = (f: Value, x: Quantity): Value[] => (f.kind === 'program' && namedInputs(f).length > 0 ? [x] : []);

function* unless<Result>(kinds: readonly ErrorKind[], task: Task<Result>): Task<Result | null> {
  return (yield* catching(kinds, task)).result ?? null;
}

const sidesOf = (f: Value): Value[] =>
  f.kind === 'algebraic' && isCall(f.expr, '=') ? f.expr.args.map(algebraicValue) : [f];

/** A root near one guess, or between the least and the greatest of several, in the unit of the first. */
export function* rootOf(f: Value, name: string, guesses: readonly Quantity[], machine: Machine): Task<Quantity> {
  const xUnit = unitOfQuantity(guesses[0]);
  const sides = sidesOf(f);
  let yUnit: Unit | undefined;

  // The sides are subtracted with their guard digits, which `-` would drop near the root.
  function* differenceAt(magnitude: Real): Task<Real> {
    const x = quantityOf(magnitude, xUnit);
    const values: Real[] = [];
    for (const side of sides) {
      const y = yield* machine.toNumber(side, { globals: [[name, x]], args: argumentsFor(side, x) });
      values.push(y.kind === 'real' && y.magnitude.isZero() ? ZERO : magnitudeIn(y, (yUnit ??= unitOfQuantity(y))));
    }
    return values.reduce((left, right) => left.minus(right));
  }
  function* probe(x: Real): Task<Point> {
    yield;
    return { x, y: yield* unless(GAPS, differenceAt(x)) };
  }

  const places = guesses.map((guess) => magnitudeIn(guess, xUnit)).sort((a, b) => a.comparedTo(b));
  const [low, high] = [places[0], places[places.length - 1]];
  const target = { probe, formula: outlineOf(f, name, guesses[0], machine).formula };
  const root = yield* low.eq(high) ? rootNear(target, low) : rootWithin(target, low, high);
  return quantityOf(checked(root.toSignificantDigits(ROOT_DIGITS)), xUnit);
}

export function* integralOf(f: Value, name: string, from: Quantity, to: Quantity, machine: Machine): Task<Quantity> {
  const xUnit = unitOfQuantity(from);
  const end = convert(to, xUnit);
  const width = subtract(end, from);
  let yUnit: Unit | undefined;

  function* magnitudeAt(magnitude: Real): Task<Real> {
    const x = quantityOf(magnitude, xUnit);
    const y = yield* machine.toNumber(f, { locals: [[name, x]], args: argumentsFor(f, x) });
    return y.kind === 'real' && y.magnitude.isZero() ? ZERO : magnitudeIn(y, (yUnit ??= unitOfQuantity(y)));
  }

  const valueAt = (x: Real): Task<Real | null> => unless(['underflow'], magnitudeAt(x));
  const unitSize = (): Real => (yUnit ? sizeOf(yUnit.scale) : ONE);
  const { mean, digits } = width.magnitude.isZero()
    ? { mean: (yield* unless(NO_VALUE, valueAt(from.magnitude))) ?? ZERO, digits: DIGITS }
    : yield* meanValue({ valueAt, unitSize, ...outlineOf(f, name, from, machine) }, from.magnitude, end.magnitude);
  const integral = multiply(yUnit ? quantityOf(mean, yUnit) : realValue(mean), width);
  return withMagnitude(integral, integral.magnitude.toSignificantDigits(digits));
}
