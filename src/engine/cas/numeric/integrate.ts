import { attempt, fail } from '../../errors';
import { ONE, Real, ZERO } from '../../numbers/real';
import type { Task } from '../../rpl/machine';
import type { Formula } from '../interval/formula';
import * as I from '../interval/interval';
import { jetOf } from '../interval/jet';
import { spanOf } from '../interval/real';
import { gaussRule, interpolated, total } from './gaussRule';

export interface Integrand {
  /** Gives `null` where the value underflows. */
  readonly valueAt: (x: Real) => Task<Real | null>;
  readonly formula?: Formula;
}

/**
 * The x from `end + reach·from²` to `end + reach·to²`. The squares crowd the nodes toward an end of the range, and turn a
 * square root or its reciprocal there into a smooth function.
 */
interface Panel {
  readonly end: Real;
  readonly reach: Real;
  readonly from: Real;
  readonly to: Real;
}

interface Estimate {
  readonly panel: Panel;
  readonly value: Real;
  /** The integral of the absolute value. */
  readonly mass: Real;
  readonly error: Real;
}

export const INTEGRAL_DIGITS = 22;

const TOLERANCE = new Real(`1e-${INTEGRAL_DIGITS}`);
/** An integral that cancels to less than this share of its mass is 0, like any difference of reals. */
const CANCELLED = new Real('1e-31');
const NEGLIGIBLE_EXPONENT = -1000;
const MOST_PANELS = 1500;
const JET_ORDER = 6;
/** In bits: the widest gap between nodes beside the panel, and the bump allowed in it beside the function. */
const NODE_GAP = -4;
const UNSEEN_BUMP = -12;
const NARROWEST_AT_END = 2 ** -8;
const NARROWEST_INSIDE = 2 ** -30;

function failToIntegrate(): never {
  fail('noResult', { code: 'integralUncertain' });
}

const xAt = ({ end, reach }: Panel, u: Real): Real => end.plus(reach.times(u).times(u));

function halvesOf(panel: Panel): Panel[] {
  const middle = panel.from.plus(panel.to).dividedBy(2);
  if (xAt(panel, middle).eq(xAt(panel, panel.to))) failToIntegrate();
  return [
    { ...panel, to: middle },
    { ...panel, from: middle },
  ];
}

/** Whether a spike or a corner could lie between the nodes, where no sample would show it. */
function mayHideFeature(formula: Formula, panel: Panel): boolean {
  const width = panel.to.minus(panel.from);
  if (width.lt(NARROWEST_INSIDE)) return false;
  const box = spanOf([xAt(panel, panel.from), xAt(panel, panel.to)]);
  const jet = jetOf(formula, box, JET_ORDER, 64 + I.agreedBits(box));
  if (!jet) return false;
  if (jet.edge) return !panel.from.isZero() || width.gt(NARROWEST_AT_END);
  const [value, highest] = [jet.coefficients[0], jet.coefficients[JET_ORDER]].map(I.sizeOf);
  return !(highest + JET_ORDER * (I.sizeOf(box) - I.agreedBits(box) + NODE_GAP) <= value + UNSEEN_BUMP);
}

class Quadrature {
  private readonly estimates: Estimate[] = [];
  private panelCount = 0;
  private hasUnderflow = false;

  constructor(private readonly integrand: Integrand) {}

  *over(panels: readonly Panel[]): Task<Real> {
    for (const panel of panels) yield* this.add(panel);
    for (;;) {
      const [value, mass, error] = (['value', 'mass', 'error'] as const).map((part) =>
        total(this.estimates.map((estimate) => estimate[part])),
      );
      if (mass.isZero() && this.hasUnderflow) failToIntegrate();
      if (value.abs().plus(error).lte(mass.times(CANCELLED))) return ZERO;
      if (error.lte(value.abs().times(TOLERANCE))) return value;
      this.estimates.sort((a, b) => b.error.comparedTo(a.error));
      const worst = this.estimates.filter((estimate) => estimate.error.times(16).gte(this.estimates[0].error));
      for (const { panel } of this.estimates.splice(0, worst.length)) {
        for (const half of halvesOf(panel)) yield* this.add(half);
      }
    }
  }

  private *add(panel: Panel): Task<void> {
    if (++this.panelCount > MOST_PANELS) failToIntegrate();
    yield;
    const { formula } = this.integrand;
    if (formula && attempt(() => mayHideFeature(formula, panel)).result) {
      for (const half of halvesOf(panel)) yield* this.add(half);
    } else this.estimates.push(yield* this.estimate(panel));
  }

  /** The error is judged by how far the polynomial through the nodes misses the function elsewhere, up to the very ends. */
  private *estimate(panel: Panel): Task<Estimate> {
    const rule = gaussRule();
    const width = panel.to.minus(panel.from);
    const nearStart = panel.from.isZero() ? Real.min(TOLERANCE.sqrt().dividedBy(width), '1e-4') : TOLERANCE;
    const checks = [
      { place: nearStart, weight: rule[0].place },
      { place: new Real(0.4), weight: ONE },
      { place: ONE.minus(TOLERANCE), weight: rule[0].place },
    ];
    const samples: (Real | null)[] = [];
    for (const { place } of [...rule, ...checks]) {
      const u = panel.from.plus(width.times(place));
      samples.push((yield* this.integrand.valueAt(xAt(panel, u)))?.times(u) ?? null);
    }
    const values = samples.map((sample) => sample ?? ZERO);
    const shares = rule.map(({ weight }, index) => values[index].times(weight));
    const misses = checks.map(({ place, weight }, index) =>
      interpolated(values, place)
        .minus(values[rule.length + index])
        .abs()
        .times(weight),
    );
    // An underflow counts as 0 only where the values around it show that the whole function has died away.
    const underflows = samples.includes(null);
    const isDoubtful = underflows && values.some((value) => !value.isZero() && value.e > NEGLIGIBLE_EXPONENT);
    this.hasUnderflow ||= underflows;
    const scale = panel.reach.abs().times(width).times(2);
    return {
      panel,
      value: total(shares).times(scale),
      mass: total(shares.map((share) => share.abs())).times(scale),
      error: isDoubtful ? new Real(Infinity) : total(misses).times(scale),
    };
  }
}

/** The mean value between two different points, by adaptive Gauss–Legendre quadrature. */
export function* meanValue(integrand: Integrand, from: Real, to: Real): Task<Real> {
  const ends = from.times(to).lt(0) ? [from, ZERO, to] : [from, to];
  const panels = ends.slice(1).flatMap((end, index) => {
    const reach = end.minus(ends[index]).dividedBy(2);
    return [
      { end: ends[index], reach, from: ZERO, to: ONE },
      { end, reach: reach.negated(), from: ZERO, to: ONE },
    ];
  });
  return (yield* new Quadrature(integrand).over(panels)).dividedBy(to.minus(from).abs());
}
