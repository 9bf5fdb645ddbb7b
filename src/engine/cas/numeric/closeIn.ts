import { sqrt } from '../../numbers/powers';
import { Real, ZERO } from '../../numbers/real';
import type { Task } from '../../rpl/machine';

/** `y` is `null` where the function has no value. */
export interface Point {
  readonly x: Real;
  readonly y: Real | null;
}

interface DefinedPoint extends Point {
  readonly y: Real;
}

export type Probe = (x: Real) => Task<Point>;

const isDefined = (point: Point): point is DefinedPoint => point.y !== null;

/** Relative to x. */
const RESOLUTION = new Real('1e-37');
const NEARBY = new Real('1e-18');
const MOST_STEPS = 400;
const GOLDEN_SHARE = 0.381966;
const STEPS_BEFORE_GIVING_UP = 16;

const areAdjacent = (a: Real, b: Real): boolean => a.minus(b).abs().lte(a.abs().times(RESOLUTION).times(4));

const changesSign = (a: DefinedPoint, b: DefinedPoint): boolean => a.y.isNegative() !== b.y.isNegative();

const isLower = (a: DefinedPoint, b: DefinedPoint): boolean => a.y.abs().lt(b.y.abs());

/** 0 if that lies between them, and the middle order of magnitude where they are many apart. */
function middleOf(a: Real, b: Real): Real {
  if (a.isZero() || b.isZero()) {
    const end = a.plus(b);
    return end.times(`1e${Math.max(-100, Math.min(-1, end.e >> 1))}`);
  }
  if (a.s !== b.s) return ZERO;
  return Math.abs(a.e - b.e) > 2 ? sqrt(a.abs()).times(sqrt(b.abs())).times(a.s) : a.plus(b).dividedBy(2);
}

/** At a root the function is far smaller than it is close by, which it is not at a pole, a jump or a mere minimum. */
function* ifVanishing(probe: Probe, { x, y }: DefinedPoint): Task<Real | undefined> {
  for (const side of [-1, 1]) {
    const nearby = yield* probe(x.plus(x.times(NEARBY).times(side)));
    if (nearby.y?.abs().lte(y.abs().times(10))) return undefined;
  }
  return x;
}

/** The secant method, kept safe by halving wherever it leaves the bracket or is slow. */
function* rootAtCrossing(probe: Probe, from: DefinedPoint, to: DefinedPoint): Task<Real | undefined> {
  let [best, other] = isLower(from, to) ? [from, to] : [to, from];
  let previous = other;
  const moves = [other.x.minus(best.x).abs(), other.x.minus(best.x).abs()];
  for (let step = 0; step < MOST_STEPS; step++) {
    if (areAdjacent(best.x, other.x)) return yield* ifVanishing(probe, best);
    const secant = best.y.times(previous.x.minus(best.x)).dividedBy(best.y.minus(previous.y));
    const share = secant.dividedBy(other.x.minus(best.x));
    const middle = middleOf(best.x, other.x);
    const isSound = !middle.isZero() && share.gt(0) && share.lt(1) && secant.abs().times(2).lt(moves[step]);
    const move = Real.max(secant.abs(), best.x.abs().times(RESOLUTION)).times(secant.s);
    const next = yield* probe(isSound && step % 8 < 7 ? best.x.plus(move) : middle);
    moves.push(next.x.minus(best.x).abs());
    if (!isDefined(next))
      return (yield* rootBeforeEdge(probe, best, next.x)) ?? (yield* rootBeforeEdge(probe, other, next.x));
    if (next.y.isZero()) return next.x;
    const across = changesSign(next, best) ? best : other;
    [previous, best, other] = isLower(next, across) ? [best, next, across] : [next, across, next];
  }
  return undefined;
}

/** Follows the function to the end of its domain, which lies on the way to `outside`. */
function* rootBeforeEdge(probe: Probe, start: DefinedPoint, outside: Real): Task<Real | undefined> {
  let [inside, beyond] = [start, outside];
  for (let step = 0; step < MOST_STEPS; step++) {
    if (areAdjacent(inside.x, beyond)) break;
    const next = yield* probe(middleOf(inside.x, beyond));
    if (!isDefined(next)) beyond = next.x;
    else if (next.y.isZero()) return next.x;
    else if (changesSign(inside, next)) return yield* rootAtCrossing(probe, inside, next);
    else inside = next;
  }
  return undefined;
}

/** A root that two neighbouring samples, neither of them 0, point to. */
export function* rootBetween(probe: Probe, a: Point, b: Point): Task<Real | undefined> {
  if (!isDefined(a)) return isDefined(b) ? yield* rootBeforeEdge(probe, b, a.x) : undefined;
  if (!isDefined(b)) return yield* rootBeforeEdge(probe, a, b.x);
  return changesSign(a, b) ? yield* rootAtCrossing(probe, a, b) : undefined;
}

/** Where the middle one of three samples is nearest 0, a golden-section search learns whether the dip reaches it. */
export function* rootInDip(probe: Probe, samples: readonly Point[]): Task<Real | undefined> {
  if (!samples.every(isDefined) || samples.some((sample) => changesSign(sample, samples[0]))) return undefined;
  let [near, lowest, far] = samples;
  if (!isLower(lowest, near) || isLower(far, lowest)) return undefined;
  for (let step = 0; step < MOST_STEPS; step++) {
    if (areAdjacent(near.x, far.x)) return yield* ifVanishing(probe, lowest);
    const hasLevelledOut = near.y.plus(far.y).dividedBy(lowest.y).lt(2.001);
    if (hasLevelledOut && step > STEPS_BEFORE_GIVING_UP) break;
    const wider = near.x.minus(lowest.x).abs().gt(far.x.minus(lowest.x).abs()) ? near : far;
    const next = yield* probe(lowest.x.plus(wider.x.minus(lowest.x).times(GOLDEN_SHARE)));
    if (next.y?.isZero()) return next.x;
    if (!isDefined(next) || changesSign(next, lowest)) {
      return (yield* rootBetween(probe, near, next)) ?? (yield* rootBetween(probe, next, far));
    }
    if (isLower(next, lowest)) [near, lowest, far] = wider === near ? [near, next, lowest] : [lowest, next, far];
    else [near, far] = wider === near ? [next, far] : [near, next];
  }
  return undefined;
}
