import { failPastLimit } from '../errors';
import type { Expr } from '../expr';
import type { Job } from '../job';
import { LIMITS } from '../limits';
import type { AngleMode } from '../settings';
import { derivative } from './calculus/derivative';
import { taylorTerms } from './calculus/taylor';
import { fromExpr, fromExprAsWritten } from './form/fromExpr';
import { styleOf } from './form/numberExpr';
import { changeParts } from './form/replace';
import type { Sum } from './form/sum';
import { termsExpr, toExpr } from './form/toExpr';
import * as Q from './rational';
import { withEachTermCancelled } from './simplify/cancel';
import { combine } from './simplify/combine';
import { expandFully } from './simplify/expandFully';
import { factorBrackets } from './simplify/factor';
import { inLikeUnits } from './simplify/likeUnits';
import { shortest } from './simplify/shortest';
import { distinct, smallest } from './simplify/size';

// What the commands of the ALG menu do to an expression that is no equation.

export function* expanded(expr: Expr, angle: AngleMode): Job<Expr> {
  return toExpr(yield* expandFully(fromExprAsWritten(expr, angle), angle), styleOf(expr));
}

export function* differentiated(expr: Expr, name: string, angle: AngleMode): Job<Expr> {
  return toExpr(yield* shortest(derivative(fromExpr(expr, angle), name, angle), angle), styleOf(expr));
}

export function* taylorPolynomial(expr: Expr, name: string, degree: number, angle: AngleMode): Job<Expr> {
  return termsExpr(yield* taylorTerms(fromExpr(expr, angle), name, degree, angle), styleOf(expr));
}

function* withSimpleArguments(sum: Sum, angle: AngleMode): Job<Sum> {
  return yield* changeParts(sum, angle, function* (part, atom) {
    const inner = yield* withSimpleArguments(part, angle);
    return atom.type === 'call' ? yield* shortest(inner, angle) : inner;
  });
}

export function* simplified(expr: Expr, angle: AngleMode): Job<Expr> {
  const written = fromExprAsWritten(expr, angle);
  const forms: Sum[] = [];
  for (const start of distinct([inLikeUnits(written), written, fromExpr(expr, angle)])) {
    forms.push(yield* shortest(yield* withEachTermCancelled(yield* withSimpleArguments(start, angle)), angle));
  }
  return toExpr(smallest(forms), styleOf(expr));
}

function degreeOf(sum: Sum): number {
  let highest = 0;
  for (const { factors } of sum) {
    const degrees = factors.map(({ atom, exponent }) =>
      Q.isNegative(exponent) ? 0 : Q.toNumber(exponent) * (atom.type === 'bracket' ? degreeOf(atom.sum) : 1),
    );
    highest = Math.max(
      highest,
      degrees.reduce((total, degree) => total + degree, 0),
    );
  }
  return highest;
}

export function* factored(expr: Expr, angle: AngleMode): Job<Expr> {
  const sum = fromExprAsWritten(expr, angle);
  if (degreeOf(sum) > LIMITS.degree) failPastLimit('degree');
  const [term] = yield* combine(sum);
  return toExpr(term ? [yield* factorBrackets(term)] : []);
}
