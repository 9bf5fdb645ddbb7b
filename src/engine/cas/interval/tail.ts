import { exp, ln } from './elementary';
import * as F from './float';
import * as I from './interval';
import type { Interval } from './interval';
import {
  gathered,
  LEVEL_SCALES,
  scaledSeries,
  scaleQuotient,
  single,
  STEADY,
  trendOf,
  type Scale,
  type Series,
} from './series';

const BOUND_BITS = 48;
const UP_TO_ONE = I.hull(I.ZERO, I.ONE);

const upFrom = ({ low }: Interval): Interval => ({ low, high: F.INFINITY });

/** All t from some power of two, 16 at least, to infinity: it turns the growth of a series into plain bounds. */
export class Tail {
  /** ln t, ln ln t and ln ln ln t at the start. */
  private readonly logarithms: readonly Interval[];

  constructor(
    startBits: number,
    readonly bits: number,
  ) {
    let level = I.point(F.of(1n, startBits));
    this.logarithms = LEVEL_SCALES.map(() => (level = ln(level, BOUND_BITS)));
  }

  logarithmOf({ powers, exponent }: Scale): Series {
    // ln ln ln t has no scale of its own, but it gains less on its value at the start than ln ln t.
    const slowest = single(UP_TO_ONE, LEVEL_SCALES[2], true).concat(single(this.logarithms[2], STEADY, true));
    const ofLevels = [...LEVEL_SCALES.slice(1).map((scale) => single(I.ONE, scale)), slowest];
    const terms = powers.flatMap((power, level) => scaledSeries(ofLevels[level], power, this.bits));
    return gathered(exponent.concat(terms), this.bits);
  }

  rangeOf(series: Series): Interval {
    const { bits } = this;
    const ranges = series.map(({ coefficient, scale }) => I.multiply(coefficient, this.scaleRange(scale), bits));
    const termByTerm = ranges.reduce((total, range) => I.add(total, range, bits), I.ZERO);
    if (series.length < 2 || trendOf(series[1].scale) <= 0) return termByTerm;
    return I.overlap(termByTerm, I.multiply(this.overLeadingScale(series), this.scaleRange(series[0].scale), bits));
  }

  /** The sign that a series keeps all along the tail, or 0 where that is not certain. */
  signOf(series: Series): number {
    if (series.length === 0) return 0;
    const dominant = I.signOf(this.overLeadingScale(series));
    if (dominant !== 0) return dominant;
    const { low, high } = series[0].coefficient;
    const ofRest = low.sign * high.sign >= 0 ? this.signOf(series.slice(1)) : 0;
    return ofRest === Math.sign(low.sign + high.sign) ? ofRest : 0;
  }

  /** With all the terms from the last place on bounded together. */
  shortened(series: Series, length: number): Series {
    if (series.length <= length) return series;
    const rest = series.slice(length - 1);
    return series.slice(0, length - 1).concat(single(this.overLeadingScale(rest), rest[0].scale, true));
  }

  private overLeadingScale([lead, ...rest]: Series): Interval {
    if (rest.length === 0) return lead.coefficient;
    const ratio = this.scaleRange(scaleQuotient(rest[0].scale, lead.scale, this.bits));
    return I.add(lead.coefficient, I.multiply(this.overLeadingScale(rest), ratio, this.bits), this.bits);
  }

  private scaleRange(scale: Scale): Interval {
    if (scale.exponent.length > 0) return exp(this.rangeOf(this.logarithmOf(scale)), BOUND_BITS);
    const trend = trendOf(scale);
    if (trend === 0) return I.ONE;
    if (!this.isMonotonic(scale)) return upFrom(I.ZERO);
    const logarithm = scale.powers.reduce(
      (total, power, level) => I.add(total, I.multiply(power, this.logarithms[level], BOUND_BITS), BOUND_BITS),
      I.ZERO,
    );
    const atStart = exp(logarithm, BOUND_BITS);
    return trend > 0 ? upFrom(atStart) : I.hull(I.ZERO, atStart);
  }

  /** The slope of t^a·(ln t)^b·(ln ln t)^c has the sign of a + (b + c/ln ln t)/ln t. */
  private isMonotonic({ powers }: Scale): boolean {
    const first = powers.findIndex((power) => !I.isZero(power));
    let slope = I.ZERO;
    for (let level = powers.length - 1; level >= first; level--) {
      slope = I.add(powers[level], I.divide(slope, upFrom(this.logarithms[level]), BOUND_BITS), BOUND_BITS);
    }
    return I.signOf(slope) !== 0;
  }
}
