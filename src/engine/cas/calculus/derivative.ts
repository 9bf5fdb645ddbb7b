import { fail, failPastLimit } from '../../errors';
import { callExpr, type CallExpr, type Expr } from '../../expr';
import { LIMITS } from '../../limits';
import type { AngleMode } from '../../settings';
import { ANGLE_UNITS } from '../../units/angle';
import { fromExpr } from '../form/fromExpr';
import { divide, product } from '../form/product';
import { replaceAtoms } from '../form/replace';
import {
  addAll,
  atomsOf,
  factorOf,
  isZero,
  negate,
  ONE,
  PI,
  termOf,
  ZERO,
  type Atom,
  type CallAtom,
  type Sum,
} from '../form/sum';
import { asTerm, fromTerm, multiplyTerms } from '../form/term';
import { toExpr } from '../form/toExpr';
import { HALF_TURN } from '../form/trigonometry';
import { fromUnit } from '../form/units';
import * as Q from '../rational';
import { binderExpr, binderOf, substitute, type Binder } from '../substitute';
import { PARTIALS } from './partials';

/** In characters of keys, which are about twice as long as text. */
const LONGEST_PRODUCT_RULE = 2 * LIMITS.textLength;

const TAKES_AN_ANGLE = new Set(['SIN', 'COS', 'TAN']);
const RADIAN = fromUnit(ANGLE_UNITS.rad);
const RADIANS_IN_A_DEGREE = divide(PI, HALF_TURN.deg);

/** A change of angle as a plain number of radians. One that has an angle unit does not follow the angle mode. */
export function inRadians(change: Sum, angle: AngleMode): Sum {
  if (!atomsOf(change).some((atom) => atom.type === 'unit' && atom.unit.angle !== 0)) {
    return angle === 'rad' ? change : product([change, RADIANS_IN_A_DEGREE]);
  }
  const isDegree = (atom: Atom): boolean => atom.type === 'unit' && atom.unit.symbol === ANGLE_UNITS.deg.source;
  return divide(
    replaceAtoms(change, (atom) => (isDegree(atom) ? product([RADIANS_IN_A_DEGREE, RADIAN]) : undefined)),
    RADIAN,
  );
}

const refuse = (name: string): never => fail('badArgumentValue', { code: 'noDerivative', name });

class Differentiation {
  private readonly slopes = new Map<string, Sum>();

  constructor(
    private readonly name: string,
    private readonly angle: AngleMode,
  ) {}

  ofSum(sum: Sum): Sum {
    const parts: Sum[] = [];
    for (const term of sum) {
      let length = 0;
      for (const { atom, exponent } of term.factors) {
        const slope = this.ofAtom(atom);
        if (isZero(slope)) continue;
        const lowered = multiplyTerms(term, termOf(exponent, [factorOf(atom, Q.MINUS_ONE)]));
        length += lowered.key.length;
        if (length > LONGEST_PRODUCT_RULE) failPastLimit('textLength');
        parts.push(fromTerm(multiplyTerms(lowered, asTerm(slope))));
      }
    }
    return addAll(parts);
  }

  private ofAtom(atom: Atom): Sum {
    if (atom.type === 'name') return atom.name === this.name ? ONE : ZERO;
    if (atom.type === 'surd' || atom.type === 'unit') return ZERO;
    let slope = this.slopes.get(atom.key);
    if (slope) return slope;
    if (atom.type === 'bracket') slope = this.ofSum(atom.sum);
    else if (atom.type === 'call') slope = this.ofCall(atom);
    else slope = atom.names.has(this.name) ? this.ofSealed(atom.expr) : ZERO;
    this.slopes.set(atom.key, slope);
    return slope;
  }

  private ofCall({ name, args }: CallAtom): Sum {
    return addAll(
      args.map((argument, place) => {
        const inner = this.ofSum(argument);
        if (isZero(inner)) return ZERO;
        const outer = PARTIALS.get(name)?.[place] ?? refuse(name);
        return product([outer(args, this.angle), TAKES_AN_ANGLE.has(name) ? inRadians(inner, this.angle) : inner]);
      }),
    );
  }

  private ofExpr(expr: Expr): Sum {
    return this.ofSum(fromExpr(expr, this.angle));
  }

  private ofSealed(expr: CallExpr): Sum {
    const binder = binderOf(expr);
    if (binder) return this.ofBinder(binder);
    if (expr.name !== 'IFTE') refuse(expr.name);
    const [test, ...branches] = expr.args;
    return fromExpr(callExpr('IFTE', [test, ...branches.map((branch) => toExpr(this.ofExpr(branch)))]), this.angle);
  }

  /** Leibniz's rule. The ends of a `Σ` move in whole steps, so they must not depend on the name. */
  private ofBinder(binder: Binder): Sum {
    const { name, dummy, from, to, body } = binder;
    const atEnd = (end: Expr): Sum => {
      const slope = this.ofExpr(end);
      if (isZero(slope)) return ZERO;
      if (name === 'Σ') refuse(name);
      return product([slope, fromExpr(substitute(body, new Map([[dummy.name, end]])), this.angle)]);
    };
    const inner = dummy.name === this.name ? ZERO : this.ofExpr(body);
    const inside = isZero(inner) ? ZERO : fromExpr(binderExpr({ ...binder, body: toExpr(inner) }), this.angle);
    return addAll([atEnd(to), negate(atEnd(from)), inside]);
  }
}

/** The derivative as the product and chain rules leave it. `shortest` tidies it. */
export const derivative = (sum: Sum, name: string, angle: AngleMode): Sum =>
  new Differentiation(name, angle).ofSum(sum);
