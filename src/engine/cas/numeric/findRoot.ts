import { attempt, fail } from '../../errors';
import { compareReals, DIGITS, ONE, Real, ZERO } from '../../numbers/real';
import type { Task } from '../../rpl/machine';
import type { Formula } from '../interval/formula';
import { fromReal, REAL_BITS, spanOf, toReal } from '../interval/real';
import { jetOf } from '../interval/jet';
import { signOf } from '../interval/value';
import { pinpoint } from '../solve/search/pinpoint';
import { rootBetween, rootInDip, type Point, type Probe } from './closeIn';

/** What is to be 0: sampled through `probe`, and as a formula too where it can be written as one. */
export interface Target {
  readonly probe: Probe;
  readonly formula?: Formula;
}

const FIRST_STEP = 2 ** -16;
const GROWTH = 1.2;
const FINE_STEPS = 110;
const COARSE_STEPS = 50;
const GRID_CELLS = 200;
/** How far from a true root, relative to its size, rounding errors may have put the one that was found. */
const DOUBTS = ['1e-28', '1e-14', '1e-7', '1e-3'];

/**
 * Sampling sees 0 wherever terms cancel in 32 digits, as they do all around a multiple root, and far out in
 * `TANH(x)-1`. Intervals tell whether a root is really there, and give all its digits.
 */
function sharpened(formula: Formula, x: Real): Real | undefined {
  if (signOf(formula, fromReal(x)) === 0) return x;
  for (const doubt of DOUBTS) {
    for (const radius of [x.times(doubt), new Real(doubt)]) {
      const box = spanOf([x.minus(radius), x.plus(radius)]);
      const point = pinpoint(jetOf(formula, box, 0, 2 * REAL_BITS)?.edge ?? formula, box, 4 * REAL_BITS);
      if (point && signOf(formula, point) === 0) return toReal(point);
    }
  }
  return undefined;
}

function* isNought(probe: Probe, x: Real): Task<boolean> {
  return (yield* probe(x)).y?.isZero() ?? false;
}

function* confirmed({ probe, formula }: Target, x: Real | undefined): Task<Real | undefined> {
  if (!x) return undefined;
  const exact = formula && attempt(() => sharpened(formula, x));
  if (exact && !exact.problem) return exact.result;
  // A function that stays at 0 all the way out has only come too close to it to tell.
  if (yield* isNought(probe, x.times(Math.E))) return (yield* isNought(probe, ZERO)) ? ZERO : undefined;
  // A function with fewer digits of its own, such as an integral, gives a root with no more than those.
  let digits = DIGITS;
  while (digits > 0 && (yield* isNought(probe, x.toSignificantDigits(digits)))) digits--;
  return digits < DIGITS - 2 ? x.toSignificantDigits(digits + 1) : x;
}

/** Adds a sample to a trail of them, and looks for a root that it reveals. */
function* stepTo(x: Real, trail: Point[], target: Target): Task<Real | undefined> {
  const last = trail.at(-1);
  if (last && last.x.times(x).lt(0)) return (yield* stepTo(ZERO, trail, target)) ?? (yield* stepTo(x, trail, target));
  const point = yield* target.probe(x);
  if (point.y?.isZero()) {
    trail.length = 0;
    return yield* confirmed(target, x);
  }
  trail.push(point);
  const between = last && (yield* rootBetween(target.probe, last, point));
  return yield* confirmed(
    target,
    between ?? (trail.length > 2 ? yield* rootInDip(target.probe, trail.slice(-3)) : undefined),
  );
}

/** From one step behind the guess, so that a dip right at it is seen, to a hundred orders of magnitude ahead. */
function offsetsFrom(guess: Real): Real[] {
  const size = guess.isZero() ? ONE : guess.abs();
  let distance = Real.min(size, Real.max(ONE, size.times(FIRST_STEP))).times(FIRST_STEP);
  const offsets = [distance.negated(), ZERO];
  for (let step = -FINE_STEPS; step < COARSE_STEPS; step++) {
    offsets.push(distance);
    distance = distance.times(GROWTH ** Math.max(1, step));
  }
  return offsets;
}

/** Walks away from the guess on both sides, in growing steps. */
export function* rootNear(target: Target, guess: Real): Task<Real> {
  const atGuess = yield* stepTo(guess, [], target);
  if (atGuess) return atGuess;
  const trails = [1, -1].map((side) => ({ side, points: new Array<Point>() }));
  for (const offset of offsetsFrom(guess)) {
    for (const { side, points } of trails) {
      const root = yield* stepTo(guess.plus(offset.times(side)), points, target);
      if (root) return root;
    }
  }
  fail('noResult', { code: 'noRootFound' });
}

/** Tries the two ends alone, and then a grid between them. */
export function* rootWithin(target: Target, low: Real, high: Real): Task<Real> {
  for (const cells of [1, GRID_CELLS]) {
    const trail: Point[] = [];
    for (let line = 0; line <= cells; line++) {
      const root = yield* stepTo(
        low
          .times(cells - line)
          .plus(high.times(line))
          .dividedBy(cells),
        trail,
        target,
      );
      if (root && compareReals(root, low) >= 0 && compareReals(root, high) <= 0) return root;
    }
  }
  fail('noResult', { code: 'noRootFound' });
}
