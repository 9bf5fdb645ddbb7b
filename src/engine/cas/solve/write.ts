import { attempt } from '../../errors';
import { callExpr, isCall, namesIn, type Expr } from '../../expr';
import type { Job } from '../../job';
import { exprOf } from '../../rpl/objects';
import { realValue } from '../../value';
import { fromExpr } from '../form/fromExpr';
import type { NumberStyle } from '../form/numberExpr';
import { product } from '../form/product';
import { containsAtom, contentOf, isZero, scale, symbol, withCoefficient, type Sum } from '../form/sum';
import { asTerm } from '../form/term';
import { toExpr } from '../form/toExpr';
import { toReal } from '../interval/real';
import * as Q from '../rational';
import { substitute } from '../substitute';
import { smallest } from '../simplify/size';
import { closedForm } from './recognise';
import { hasStandIn, hasUnits, type Root, type Unknown } from './unknown';

/** A root with each number that is a fraction, a fraction of π or a surd in disguise written as that. */
export function* undisguised({ value, period }: Root, unknown: Unknown): Job<Root[]> {
  function plainest(constant: Sum): Sum {
    const isPlain = !containsAtom(constant, ({ type, key }) => type !== 'surd' && key !== 'π');
    if (isPlain || hasUnits(constant) || unknown.hasParameters(constant)) return constant;
    const closed = attempt(() => closedForm(unknown.formulaOf(constant), unknown)).result;
    if (!closed) return constant;
    return hasStandIn(constant) ? closed : smallest([closed, constant]);
  }
  yield;
  return [{ value: plainest(value), period: period && plainest(period) }];
}

/** `(1+√(5))/2`, as a person writes it. */
function overOneDenominator(sum: Sum): Sum {
  const { denominator } = contentOf(sum);
  if (sum.length < 2 || sum.some(({ coefficient }) => Q.isWhole(coefficient))) return sum;
  if (containsAtom(sum, ({ type }) => type !== 'surd')) return sum;
  return [withCoefficient(asTerm(scale(sum, Q.of(denominator))), Q.of(1n, denominator))];
}

export interface Notation {
  readonly style: NumberStyle;
  /** The name of the whole number that counts periods. */
  readonly counter: string;
}

export function rootExpr({ value, period }: Root, unknown: Unknown, { style, counter }: Notation): Expr {
  function written(sum: Sum): Expr {
    if (!hasStandIn(sum)) return toExpr(overOneDenominator(sum), style);
    if (!unknown.hasParameters(sum) && !hasUnits(sum)) return exprOf(realValue(toReal(unknown.formulaOf(sum))));
    const expr = toExpr(sum, style);
    const standIns = [...namesIn(expr)].filter((name) => hasStandIn(symbol(name)));
    const decimals = new Map(standIns.map((name) => [name, written(symbol(name))]));
    return toExpr(fromExpr(substitute(expr, decimals), unknown.angle), 'decimals');
  }
  const start = written(value);
  if (!period) return start;
  const periods = written(product([period, symbol(counter)]));
  return isZero(value) ? periods : callExpr('+', [...(isCall(start, '+') ? start.args : [start]), periods]);
}
