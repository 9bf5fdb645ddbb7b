import { callExpr, isCall, namesIn, type Expr } from '../../expr';
import { ONE } from '../../numbers/real';
import { exprOf } from '../../rpl/objects';
import type { AngleMode } from '../../settings';
import { ANGLE_UNITS, angleOf, isAngle } from '../../units/angle';
import { divide } from '../../units/arithmetic';
import { quantityOf } from '../../units/quantity';
import { realValue } from '../../value';
import type { Atom, Sum } from '../form/sum';
import * as Q from '../rational';
import type { Unknown } from './unknown';

const TAKE_ANGLES = new Set(['SIN', 'COS', 'TAN', 'SEC', 'CSC', 'COT']);

/** An equation as the expression that it sets to 0. */
export const leftLessRight = (equation: Expr): Expr =>
  isCall(equation, '=') ? callExpr('+', [equation.args[0], callExpr('NEG', [equation.args[1]])]) : equation;

/** In `SIN(x+30_°)`, x is a plain number in the angle mode, so an angle or a rate of turn must drop its angle unit. */
export function withPlainAngles(expr: Expr, mode: AngleMode, isInAngle: boolean = false): Expr {
  if (expr.type === 'call') {
    return {
      ...expr,
      args: expr.args.map((arg) => withPlainAngles(arg, mode, isInAngle || TAKE_ANGLES.has(expr.name))),
    };
  }
  if (!isInAngle || expr.type !== 'quantity' || expr.quantity.unit.angle !== 1) return expr;
  if (!isAngle(expr.quantity)) return exprOf(divide(expr.quantity, quantityOf(ONE, ANGLE_UNITS[mode])));
  const angle = angleOf(expr.quantity, mode);
  const size = exprOf(realValue(angle.magnitude));
  return angle.mode === mode ? size : callExpr(mode === 'rad' ? 'D→R' : 'R→D', [size]);
}

/** Whether it is written as a polynomial, so that no value of the name can be an excluded or a false root. */
export function isPolynomial(expr: Expr, name: string): boolean {
  if (expr.type !== 'call') return true;
  const [first, second] = expr.args;
  if (['+', '*', 'NEG', 'SQ'].includes(expr.name)) return expr.args.every((arg) => isPolynomial(arg, name));
  if (expr.name === '/') return isPolynomial(first, name) && !namesIn(second).has(name);
  if (expr.name === '^' && second.type === 'number' && /^\d+$/.test(second.text)) return isPolynomial(first, name);
  return !namesIn(expr).has(name);
}

/** The degree of a polynomial or a quotient of two, with its brackets still closed. `NaN` for anything else. */
export function degreeOf(sum: Sum, unknown: Unknown): number {
  function degreeOfAtom(atom: Atom): number {
    if (atom.type === 'bracket') return degreeOf(atom.sum, unknown);
    return atom.type === 'name' ? 1 : NaN;
  }
  let highest = 0;
  for (const { factors } of sum) {
    let [above, below] = [0, 0];
    for (const { atom, exponent } of factors) {
      if (!unknown.isInAtom(atom)) continue;
      const degree = Q.isWhole(exponent) ? Q.toNumber(exponent) * degreeOfAtom(atom) : NaN;
      if (degree < 0) below -= degree;
      else above += degree;
    }
    highest = Math.max(highest, above, below);
  }
  return highest;
}
