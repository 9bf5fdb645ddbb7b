import { fail } from '../../../errors';
import type { Job } from '../../../job';
import * as F from '../../interval/float';
import { DOWN, UP, type Direction, type Float } from '../../interval/float';
import { exactly, type Constant, type Formula } from '../../interval/formula';
import * as I from '../../interval/interval';
import type { Interval } from '../../interval/interval';
import { jetOf } from '../../interval/jet';
import { failUncertain, MOST_BITS, signOf } from '../../interval/value';
import { rootFreeApproach } from './approach';
import { curveOf, type Curve } from './curve';
import { pinpoint, simpleRoot, workingBits } from './pinpoint';

const TAYLOR_ORDER = 4;
/** In operations of the curve on one box, at the lowest precision. */
const MOST_WORK = 25_000;
const MOST_PROBING = 8_000;
const BOXES_PER_APPROACH = 10;
/** An approach that may hold roots is searched this far, to learn whether they go on and on. */
const PROBED_BITS = 64;
const ROOTS_THAT_SHOW_NO_END = 12;

/** Splits the line into boxes until each is shown to hold no root, or exactly one. */
class Search {
  private readonly roots: Constant[] = [];
  private readonly boxes: Interval[] = [];
  private isComplete = true;
  private work = 0;

  constructor(private readonly curve: Curve) {}

  *run(within: Interval | undefined): Job<Constant[]> {
    this.boxes.push(within ?? { low: yield* this.farEnd(DOWN), high: yield* this.farEnd(UP) });
    for (let box = this.boxes.pop(); box; box = this.boxes.pop()) {
      const bits = workingBits(I.agreedBits(box) + 16);
      this.work += this.curve.cost * Math.max(1, bits / 128) ** 1.5;
      if (this.work > (this.isComplete ? MOST_WORK : MOST_PROBING)) failUncertain();
      yield* this.examine(box, bits);
      if (!this.isComplete && this.roots.length >= ROOTS_THAT_SHOW_NO_END) fail('noResult', { code: 'endlessRoots' });
      yield;
    }
    return this.isComplete ? this.roots : failUncertain();
  }

  private *approach(point: Constant | null, side: Direction): Job<number> {
    this.work += BOXES_PER_APPROACH * this.curve.cost;
    const start = yield* rootFreeApproach(this.curve, point, side);
    if (start === null) this.isComplete = false;
    return start ?? PROBED_BITS;
  }

  private *farEnd(side: Direction): Job<Float> {
    return F.of(BigInt(side), yield* this.approach(null, side));
  }

  private *examine(box: Interval, bits: number): Job<void> {
    const { formula } = this.curve;
    const jet = jetOf(formula, box, 1, bits);
    if (!jet || I.signOf(jet.coefficients[0]) !== 0) return;
    const middle = I.innerPoint(box);
    if (!jet.edge) {
      const [value, slope] = I.signOf(jet.coefficients[1]) ? jet.coefficients : this.taylorBounds(box, middle, bits);
      if (I.signOf(value) !== 0) return;
      if (I.signOf(slope) !== 0) return this.examineMonotonic(box, slope);
    }
    const point = pinpoint(jet.edge ?? formula, box, bits);
    if (point) return yield* this.cutOut(point, box);
    const halves = [
      { low: box.low, high: middle },
      { low: middle, high: box.high },
    ];
    this.boxes.push(...(middle.sign > 0 ? halves.reverse() : halves));
  }

  private examineMonotonic(box: Interval, slope: Interval): void {
    const { formula } = this.curve;
    const [atLow, atHigh] = [box.low, box.high].map((end) => signOf(formula, exactly(end)));
    if (atLow !== 0 && atLow !== atHigh) this.roots.push(simpleRoot(formula, 0, box, slope));
  }

  /** Bounds on the value and the slope that stay tight where large terms cancel. */
  private taylorBounds(box: Interval, middle: Float, bits: number): Interval[] {
    const { formula } = this.curve;
    const atMiddle = jetOf(formula, I.point(middle), TAYLOR_ORDER - 1, bits)?.coefficients ?? failUncertain();
    if (I.signOf(atMiddle[0]) === 0) {
      // A curve that is 0 at an arbitrary point is 0 all around it.
      if (2 * bits > MOST_BITS || signOf(formula, exactly(middle)) === 0) failUncertain();
      this.work += this.curve.cost * (bits / 64) ** 1.5;
      return this.taylorBounds(box, middle, 2 * bits);
    }
    const remainder = jetOf(formula, box, TAYLOR_ORDER, bits)?.coefficients[TAYLOR_ORDER] ?? I.WHOLE_LINE;
    const ofValue = [...atMiddle, remainder];
    const ofSlope = ofValue.slice(1).map((coefficient, k) => I.multiply(coefficient, I.whole(k + 1), bits));
    const offset = I.subtract(box, I.point(middle), bits);
    return [ofValue, ofSlope].map((coefficients) =>
      coefficients.reduceRight((higher, coefficient) => I.add(coefficient, I.multiply(higher, offset, bits), bits)),
    );
  }

  /** Settles a point that bisection would close in on for ever, and leaves the rest of the box on each side of it. */
  private *cutOut(point: Constant, box: Interval): Job<void> {
    if (signOf(this.curve.formula, point) === 0) this.roots.push(point);
    for (const side of [DOWN, UP] as const) {
      const nearness = (yield* this.approach(point, side)) + 1;
      const bits = workingBits(Math.max(0, I.sizeOf(point.enclose(1)) + nearness));
      const edge = F.add(point.enclose(bits).low, F.of(BigInt(side), -nearness), bits, side);
      const rest = side === UP ? { low: edge, high: box.high } : { low: box.low, high: edge };
      if (F.compare(rest.low, rest.high) < 0) this.boxes.push(rest);
    }
  }
}

/** Every root of a formula in a finite interval, or on the whole line. It fails where it cannot be sure of them all. */
export function* searchRoots(formula: Formula, within?: Interval): Job<Constant[]> {
  const curve = curveOf(formula);
  return curve ? yield* new Search(curve).run(within) : [];
}
