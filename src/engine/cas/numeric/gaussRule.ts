import { ONE, Real, ZERO } from '../../numbers/real';

const DEGREE = 32;
const NEWTON_STEPS = 5;

interface GaussNode {
  /** Between 0 and 1. */
  readonly place: Real;
  readonly weight: Real;
  /** Its weight in the barycentric formula for the polynomial through the nodes. */
  readonly pull: Real;
}

function legendreAt(x: Real): { value: Real; slope: Real } {
  let [lower, value] = [ONE, x];
  for (let n = 2; n <= DEGREE; n++) {
    const next = value
      .times(x)
      .times(2 * n - 1)
      .minus(lower.times(n - 1));
    [lower, value] = [value, next.dividedBy(n)];
  }
  return { value, slope: value.times(x).minus(lower).times(DEGREE).dividedBy(x.times(x).minus(1)) };
}

function lowerNode(index: number): GaussNode {
  let x = new Real(-Math.cos((Math.PI * (index + 0.75)) / (DEGREE + 0.5)));
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const { value, slope } = legendreAt(x);
    x = x.minus(value.dividedBy(slope));
  }
  const pull = ONE.dividedBy(legendreAt(x).slope);
  return { place: x.plus(1).dividedBy(2), weight: pull.times(pull).dividedBy(ONE.minus(x.times(x))), pull };
}

let rule: readonly GaussNode[] | undefined;

/** The Gauss–Legendre rule in ascending order, worked out when it is first needed. */
export function gaussRule(): readonly GaussNode[] {
  if (rule) return rule;
  const lower = Array.from({ length: DEGREE / 2 }, (_, index) => lowerNode(index));
  const upper = lower.map(({ place, weight, pull }) => ({ place: ONE.minus(place), weight, pull: pull.negated() }));
  return (rule = lower.concat(upper.reverse()));
}

export const total = (values: readonly Real[]): Real => values.reduce((sum, value) => sum.plus(value), ZERO);

/** The value at some other place of the polynomial that has these values at the nodes. */
export function interpolated(values: readonly Real[], place: Real): Real {
  const shares = gaussRule().map((node) => node.pull.dividedBy(place.minus(node.place)));
  return total(shares.map((share, index) => share.times(values[index]))).dividedBy(total(shares));
}
