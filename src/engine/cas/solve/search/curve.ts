import { partsOf, varyingParts, walker, withParts, type Constant, type Formula } from '../../interval/formula';
import * as I from '../../interval/interval';
import type { Interval } from '../../interval/interval';
import { detailOf, valueOf } from '../../interval/value';

/** A formula in one unknown, with its constant parts worked out once for the many evaluations of a search. */
export interface Curve {
  readonly formula: Formula;
  /** How many operations one evaluation takes. */
  readonly cost: number;
  /** The most bits that any of its numbers takes to write. */
  readonly detail: number;
}

/** Gives `null` where a constant part is undefined. */
export function curveOf(top: Formula): Curve | null {
  let cost = 0;
  let detail = 0;
  let isDefined = true;

  function workedOut(formula: Formula): Constant {
    const rough = valueOf(formula);
    if (!rough) isDefined = false;
    else if (!I.isZero(rough)) detail = Math.max(detail, deepestDetail(formula), Math.abs(I.sizeOf(rough)));
    const known = new Map<number, Interval>();
    const enclose = (bits: number): Interval => {
      const value = known.get(bits) ?? valueOf(formula, undefined, bits) ?? I.WHOLE_LINE;
      known.set(bits, value);
      return value;
    };
    return { kind: 'constant', enclose, detail };
  }

  const deepestDetail = walker((formula): number =>
    formula.kind === 'rational' || formula.kind === 'constant'
      ? detailOf(formula)
      : Math.max(...partsOf(formula).map(deepestDetail)),
  );

  const varying = varyingParts(top);
  const fold = walker((formula): Formula => {
    if (!varying.has(formula)) return workedOut(formula);
    cost += Math.max(1, partsOf(formula).length - 1);
    return withParts(formula, partsOf(formula).map(fold));
  });

  const formula = fold(top);
  return isDefined ? { formula, cost, detail } : null;
}
