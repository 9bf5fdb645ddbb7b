import { attempt } from '../../errors';
import type { Job } from '../../job';
import { ONE, Real, ZERO } from '../../numbers/real';
import type { Task } from '../../rpl/machine';
import { gather } from '../attempts';
import { fromReal, toReal } from '../interval/real';
import { gaussRule, interpolated, total } from './gaussRule';
import type { Outline } from './outline';
import { failToIntegrate, halvesOf, mayHideFeature, panelsBetween, xAt, type Panel } from './panel';

interface Integrand extends Outline {
  /** Gives `null` where the value underflows. */
  readonly valueAt: (x: Real) => Task<Real | null>;
  /** The unit of the values, in SI. It is known once some have been taken. */
  readonly unitSize: () => Real;
}

interface Estimate {
  readonly panel: Panel;
  readonly value: Real;
  /** The integral of the absolute value. */
  readonly mass: Real;
  readonly error: Real;
  readonly underflows: boolean;
}

const PROMISED_DIGITS = 20;

const TOLERANCE = new Real('1e-22');
/** Good enough where halving no longer helps, as when the integrand is itself a rounded integral. */
const NOISE_TOLERANCE = new Real('5e-21');
const ROOT_OF_TOLERANCE = new Real('1e-11');
/** An integral that cancels to less than this share of its mass is 0, like any difference of reals. */
const CANCELLED = new Real('1e-31');
const DIED_AWAY_EXPONENT = -1000;
const CLOSE_TO_END = 1e-3;
const MOST_PANELS = 800;

/** A formula keeps all its digits where the calculator's own arithmetic would lose them, as `(1-COS(x))/x^2` does. */
function* sampleAt({ valueAt, formula }: Integrand, x: Real): Task<Real | null> {
  const outcome = formula && attempt(() => toReal(formula, fromReal(x)));
  yield;
  return outcome?.result ?? (yield* valueAt(x));
}

/** The error is judged by how far the polynomial through the nodes misses the function, up to the panel's very ends. */
function* estimateOver(panel: Panel, integrand: Integrand): Task<Estimate> {
  const rule = gaussRule();
  const width = panel.to.minus(panel.from);
  const nearStart = panel.from.isZero() ? Real.min(ROOT_OF_TOLERANCE.dividedBy(width), CLOSE_TO_END) : TOLERANCE;
  const checks = [
    { place: nearStart, weight: rule[0].place },
    { place: new Real(0.4), weight: ONE },
    { place: ONE.minus(TOLERANCE), weight: rule[0].place },
  ];
  const samples: (Real | null)[] = [];
  for (const { place } of [...rule, ...checks]) {
    const u = panel.from.plus(width.times(place));
    samples.push((yield* sampleAt(integrand, xAt(panel, u)))?.times(u) ?? null);
  }
  // A drop to exactly 0 right beside an end is the mark of terms that cancelled in all their digits.
  const noughts = samples.filter((sample) => sample?.isZero()).length;
  if (!integrand.formula && panel.to.lt(CLOSE_TO_END) && noughts % samples.length > 0) failToIntegrate();

  const values = samples.map((sample) => sample ?? ZERO);
  const shares = rule.map(({ weight }, index) => values[index].times(weight));
  const misses = checks.map(({ place, weight }, index) => {
    const miss = interpolated(values, place).minus(values[rule.length + index]);
    return miss.abs().times(weight);
  });
  // An underflow counts as 0 only where the values around it show that the whole function has died away.
  const underflows = samples.includes(null);
  const isDoubtful = underflows && values.some((value) => !value.isZero() && value.e > DIED_AWAY_EXPONENT);
  const scale = panel.reach.abs().times(width).times(2);
  return {
    panel,
    value: total(shares).times(scale),
    mass: total(shares.map((share) => share.abs())).times(scale),
    error: isDoubtful ? new Real(Infinity) : total(misses).times(scale),
    underflows,
  };
}

function worstOf(estimates: readonly Estimate[]): Estimate[] {
  const largest = Real.max(...estimates.map(({ error }) => error));
  return estimates.filter(({ error }) => error.times(16).gte(largest));
}

/** The mean value between two different points, by adaptive Gauss–Legendre quadrature, and its good digits. */
export function* meanValue(integrand: Integrand, from: Real, to: Real): Task<{ mean: Real; digits: number }> {
  const inspected = new Set<Panel>();
  function* ifHiding(estimate: Estimate, negligible: Real): Job<Estimate[]> {
    const { panel } = estimate;
    if (inspected.has(panel)) return [];
    inspected.add(panel);
    yield;
    return integrand.parts.some((part) => attempt(() => mayHideFeature(part, panel, negligible)).result)
      ? [estimate]
      : [];
  }

  let estimates: Estimate[] = [];
  let lastError = new Real(Infinity);
  for (let panels = panelsBetween(from, to), count = 0; (count += panels.length) <= MOST_PANELS;) {
    for (const panel of panels) estimates.push(yield* estimateOver(panel, integrand));
    const [value, mass, error] = (['value', 'mass', 'error'] as const).map((part) =>
      total(estimates.map((estimate) => estimate[part])),
    );
    const cancels = value.abs().plus(error).lte(mass.times(CANCELLED));
    const hasStalled = error.gt(lastError.times(0.8));
    const isSettled = cancels || error.lte(value.abs().times(hasStalled ? NOISE_TOLERANCE : TOLERANCE));
    lastError = error;
    const negligible = mass.times(TOLERANCE).times(integrand.unitSize());
    const doubted = isSettled
      ? yield* gather(estimates, (estimate) => ifHiding(estimate, negligible))
      : worstOf(estimates);
    if (doubted.length === 0) {
      if (mass.isZero() && estimates.some(({ underflows }) => underflows)) break;
      const digits = PROMISED_DIGITS + Number(error.lte(value.abs().times(TOLERANCE)));
      return { mean: cancels ? ZERO : value.dividedBy(to.minus(from).abs()), digits };
    }
    estimates = estimates.filter((estimate) => !doubted.includes(estimate));
    panels = doubted.flatMap(({ panel }) => halvesOf(panel));
  }
  failToIntegrate();
}
