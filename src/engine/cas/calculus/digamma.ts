import { callExpr, nameExpr, type Expr } from '../../expr';
import type { AngleMode } from '../../settings';
import { fromExpr } from '../form/fromExpr';
import { logarithm } from '../form/logarithm';
import { divide, product, square, wholePower } from '../form/product';
import { add, constant, ONE, PI, subtract, symbol, whole, ZERO, type Sum } from '../form/sum';
import { toExpr } from '../form/toExpr';
import { HALF_TURN, sinusoid } from '../form/trigonometry';
import * as Q from '../rational';
import { binderExpr, substitute } from '../substitute';

const HALF = constant(Q.HALF);

/**
 * From 1/2 up, the value is (π/2)·∫ ln((z−1/2)² + t²)/cosh²(πt) over all positive t. With t = −5·ln(u)/π the range is
 * finite, and the integrand flat enough at 0 for quadrature.
 */
function integralAt(z: Sum): Expr {
  const u = symbol('u');
  const t = divide(product([whole(5), logarithm('LN', u)]), PI);
  const weight = product([whole(10), wholePower(u, 9n), wholePower(add(wholePower(u, 10n), ONE), -2n)]);
  const body = toExpr(product([weight, logarithm('LN', add(square(symbol('excess')), square(t)))]));
  const integral = binderExpr({ name: '∫', dummy: nameExpr('u'), from: toExpr(ZERO), to: toExpr(ONE), body });
  // This renames u if z has a u of its own.
  return substitute(integral, new Map([['excess', toExpr(subtract(z, HALF))]]));
}

/** Below 1/2 the integral gives the value at 1−z, which is greater by this. */
function reflectionAt(z: Sum, angle: AngleMode): Expr {
  const halfTurns = product([z, HALF_TURN[angle]]);
  const gap = divide(product([PI, sinusoid('COS', halfTurns, angle)]), sinusoid('SIN', halfTurns, angle));
  return callExpr('IFTE', [callExpr('<', [toExpr(z), toExpr(HALF)]), toExpr(gap), toExpr(ZERO)]);
}

/** Γ′(z)/Γ(z). No command gives it, so it is written with an integral, which is exact and can be evaluated. */
export const digamma = (z: Sum, angle: AngleMode): Sum =>
  subtract(fromExpr(integralAt(z), angle), fromExpr(reflectionAt(z, angle), angle));
