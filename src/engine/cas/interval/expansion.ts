import * as Q from '../rational';
import { pi } from './elementary';
import { walker, type Formula } from './formula';
import * as I from './interval';
import { applyLaw, breaksAtZero, powerLaw, taylorCoefficients, type Law } from './law';
import { compareScales, gathered, LEVEL_SCALES, scaledSeries, scalePower, scaleQuotient } from './series';
import { seriesProduct, single, STEADY, trendOf, type Series } from './series';
import type { Tail } from './tail';

/** Works out the series of formulas along one tail, to one order. */
export class Expansion {
  constructor(
    private readonly tail: Tail,
    private readonly order: number,
  ) {}

  /** `null` says that the formula is defined nowhere on the tail. */
  of(top: Formula, unknown: Series): Series | null {
    const { bits } = this.tail;
    const walk = walker((formula): Series | null => {
      switch (formula.kind) {
        case 'unknown':
          return unknown;
        case 'constant':
          return single(formula.enclose(bits));
        case 'rational':
          return single(I.fromRational(formula.value, bits));
        case 'raised':
          return walk(formula.ofPositiveBase);
        case 'function': {
          const operand = walk(formula.operand);
          return operand && this.applied(formula.law, operand);
        }
        default: {
          const parts = formula.parts.map(walk);
          if (!parts.every((part) => part !== null)) return null;
          return formula.kind === 'sum' ? this.sum(parts.flat()) : parts.reduce((a, b) => this.product(a, b));
        }
      }
    });
    return walk(top);
  }

  private sum(terms: Series): Series {
    return this.tail.shortened(gathered(terms, this.tail.bits), this.order + 2);
  }

  private product(a: Series, b: Series): Series {
    return this.tail.shortened(seriesProduct(a, b, this.tail.bits), this.order + 2);
  }

  private applied(law: Law, operand: Series): Series | null {
    if (operand.length === 0) return this.aboutItsLimit(law, operand);
    if (law.name === 'exp') return this.exponential(operand);
    if (law.name === 'atan' && trendOf(operand[0].scale) > 0) return this.steepArctangent(operand);
    if (law.name !== 'ln' && law.name !== 'power') return this.aboutItsLimit(law, operand);

    const { bits } = this.tail;
    const [{ scale }] = operand;
    const bounded = operand.map((term) => ({ ...term, scale: scaleQuotient(term.scale, scale, bits) }));
    const rest = this.aboutItsLimit(law, bounded);
    if (!rest) return null;
    if (law.name !== 'power') return this.sum(this.tail.logarithmOf(scale).concat(rest));
    return this.product(single(I.ONE, scalePower(scale, I.fromRational(law.exponent, bits), bits)), rest);
  }

  /** Taylor's series with Lagrange's remainder where the operand has a limit, and a plain bound where it has none. */
  private aboutItsLimit(law: Law, operand: Series): Series | null {
    const { bits } = this.tail;
    const range = this.tail.rangeOf(operand);
    const value = applyLaw(law, range, bits);
    if (!value) return null;
    const lasting = operand.filter(({ scale }) => trendOf(scale) >= 0);
    const hasLimit = lasting.every(({ scale, varies }) => !varies && trendOf(scale) === 0);
    const change = operand.slice(lasting.length);
    if (hasLimit && change.length === 0) return single(value);
    const limit = lasting.at(0)?.coefficient ?? I.ZERO;
    const passed = I.hull(range, limit);
    if (!hasLimit || (breaksAtZero(law) && I.signOf(passed) === 0)) return single(value, STEADY, true);

    const remainder = taylorCoefficients(law, passed, this.order, bits).at(this.order) ?? I.ZERO;
    return taylorCoefficients(law, limit, this.order - 1, bits).reduceRight(
      (higher, coefficient) => single(coefficient).concat(this.product(higher, change)),
      single(remainder, STEADY, true),
    );
  }

  private exponential(operand: Series): Series | null {
    const steady = operand.filter(({ varies }) => !varies);
    const exponent = steady.filter(({ scale }) => compareScales(scale, LEVEL_SCALES[1]) > 0);
    const logarithms = LEVEL_SCALES.slice(1).map((level) => steady.find(({ scale }) => !compareScales(scale, level)));
    const powers = LEVEL_SCALES.map((_, level) => logarithms.at(level)?.coefficient ?? I.ZERO);
    const others = operand.filter((term) => !exponent.includes(term) && !logarithms.includes(term));
    const rest = this.aboutItsLimit({ name: 'exp' }, others);
    return rest && this.product(single(I.ONE, { powers, exponent }), rest);
  }

  /** atan u is ±π/2 − atan(1/u). */
  private steepArctangent(operand: Series): Series | null {
    const { bits } = this.tail;
    const sign = this.tail.signOf(operand);
    const reciprocal = sign !== 0 && this.applied(powerLaw(Q.MINUS_ONE), operand);
    const rest = this.aboutItsLimit({ name: 'atan' }, reciprocal || operand);
    if (!reciprocal || !rest) return rest;
    return this.sum(single(I.divide(pi(bits), I.whole(2 * sign), bits)).concat(scaledSeries(rest, I.whole(-1), bits)));
  }
}
