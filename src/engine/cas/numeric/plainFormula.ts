import { attempt } from '../../errors';
import type { Expr } from '../../expr';
import type { Machine } from '../../rpl/machine';
import type { Value } from '../../value';
import type { Formula } from '../interval/formula';
import { fromReal } from '../interval/real';
import { leftLessRight } from '../solve/equation';
import { Unknown } from '../solve/unknown';

const MOST_RECALLS = 200;

const hasQuantity = (expr: Expr): boolean =>
  expr.type === 'call' ? expr.args.some(hasQuantity) : expr.type === 'quantity';

/**
 * An algebraic in plain numbers, with the stored values put in, as a formula that interval arithmetic can bound between
 * the points at which it is sampled. A program, a unit or a function such as `FLOOR` gives none.
 */
export function plainFormula(f: Value, name: string, machine: Machine): Formula | undefined {
  const unknown = new Unknown(name, machine.settings.angle);
  let recalls = 0;
  function formulaOf(value: Value | undefined): Formula {
    if (value?.kind === 'real') return fromReal(value.magnitude);
    if (value?.kind !== 'algebraic' || hasQuantity(value.expr) || ++recalls > MOST_RECALLS)
      return unknown.failToIsolate();
    return unknown.formulaOfExpr(leftLessRight(value.expr), (parameter) =>
      formulaOf(parameter.type === 'name' ? machine.recall(parameter) : undefined),
    );
  }
  return attempt(() => formulaOf(f)).result;
}
