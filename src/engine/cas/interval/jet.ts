import { walker, type Formula } from './formula';
import * as I from './interval';
import type { Interval } from './interval';
import { applyLaw, breaksAtZero, taylorCoefficients } from './law';

/** Taylor coefficients, the value first. Those past the end are 0. */
type Coefficients = readonly Interval[];

interface Jet {
  /** Bounds on each Taylor coefficient over the interval. Where there is an `edge`, only the first can be trusted. */
  readonly coefficients: Coefficients;
  /** An innermost part that may be 0 in the interval, where that would make the formula undefined or not smooth. */
  readonly edge?: Formula;
}

function added(a: Coefficients, b: Coefficients, bits: number): Coefficients {
  if (a.length < b.length) return added(b, a, bits);
  return a.map((coefficient, k) => (k < b.length ? I.add(coefficient, b[k], bits) : coefficient));
}

function multiplied(a: Coefficients, b: Coefficients, order: number, bits: number): Coefficients {
  const result: Interval[] = [];
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length && i + j <= order; j++) {
      const part = I.multiply(a[i], b[j], bits);
      result[i + j] = i + j < result.length ? I.add(result[i + j], part, bits) : part;
    }
  }
  return result;
}

function composed(outer: Coefficients, inner: Coefficients, order: number, bits: number): Coefficients {
  const change = inner.slice(1);
  return outer.reduceRight<Coefficients>(
    (higher, coefficient, k) => [coefficient, ...multiplied(higher, change, order - k - 1, bits)],
    [],
  );
}

/** Automatic differentiation over an interval. `null` says that the formula is defined nowhere in it. */
export function jetOf(top: Formula, x: Interval, order: number, bits: number): Jet | null {
  let edge: Formula | undefined;

  /** The factor of a product, or the base of a power, that lets it reach 0. */
  function vanishingPart(formula: Formula): Formula {
    const base = formula.kind === 'function' && formula.law.name === 'power' ? [formula.operand] : [];
    const factors = formula.kind === 'product' ? formula.parts : base;
    const part = factors.find((factor) => I.signOf(walk(factor)?.[0] ?? I.ONE) === 0);
    return part ? vanishingPart(part) : formula;
  }

  const walk = walker((formula): Coefficients | null => {
    switch (formula.kind) {
      case 'unknown':
        return order > 0 ? [x, I.ONE] : [x];
      case 'constant':
        return [formula.enclose(bits)];
      case 'rational':
        return [I.fromRational(formula.value, bits)];
      case 'raised':
        return walk(formula.ofPositiveBase);
      case 'function': {
        const inner = walk(formula.operand);
        if (!inner) return null;
        if (I.signOf(inner[0]) === 0 && breaksAtZero(formula.law)) edge ??= vanishingPart(formula.operand);
        const mayBeUndefined = I.signOf(inner[0]) < 0 && breaksAtZero(formula.law);
        if (edge || inner.length === 1 || mayBeUndefined) {
          const value = applyLaw(formula.law, inner[0], bits);
          if (edge || inner.length === 1 || !value) return value && [value];
        }
        return composed(taylorCoefficients(formula.law, inner[0], order, bits), inner, order, bits);
      }
      default: {
        const parts = formula.parts.map(walk);
        if (!parts.every((part) => part !== null)) return null;
        return parts.reduce((a, b) => (formula.kind === 'sum' ? added(a, b, bits) : multiplied(a, b, order, bits)));
      }
    }
  });

  const found = walk(top);
  return found && { coefficients: Array.from({ length: order + 1 }, (_, k) => found[k] ?? I.ZERO), edge };
}
