import { fail } from '../../errors';
import type { Expr } from '../../expr';
import type { Job } from '../../job';
import { realSource } from '../../numbers/format';
import type { AngleMode } from '../../settings';
import { siMagnitude } from '../../units/arithmetic';
import { fromExpr } from '../form/fromExpr';
import { asRational, atomDependsOn, atomsOf, containsAtom, dependsOn, symbol, ZERO } from '../form/sum';
import type { Atom, Sum, Term } from '../form/sum';
import { fromTerm, keeping } from '../form/term';
import { toExpr } from '../form/toExpr';
import { CONSTANTS, DEFINITIONS } from '../interval/definitions';
import { rational, UNKNOWN, type Formula } from '../interval/formula';
import { REAL_BITS } from '../interval/real';
import { signOf, valueOf } from '../interval/value';
import * as Q from '../rational';
import { freeNames } from '../substitute';

/** A solution, or with a period the whole family of value + n·period. */
export interface Root {
  readonly value: Sum;
  readonly period?: Sum;
  /** It was found in the equation as typed, so it needs no check. */
  readonly isCertain?: boolean;
  /** What the steps that led to it took to be 0 or more. Where one of these is negative, it is no solution. */
  readonly neverNegative?: readonly Sum[];
}

export interface Family extends Root {
  readonly period: Sum;
}

/** Values for the parameters: the other names, and calls such as `CONST(g)` that algebra cannot look into. */
export type Sample = (parameter: Expr) => Formula;

/** The name being solved for, and all that it takes to put a number to an expression around it. */
export class Unknown {
  private readonly constants = new Map(CONSTANTS);

  constructor(
    readonly name: string,
    readonly angle: AngleMode,
  ) {}

  isIn(sum: Sum): boolean {
    return dependsOn(sum, this.name);
  }

  isInAtom(atom: Atom): boolean {
    return atomDependsOn(atom, this.name);
  }

  /** The outermost parts that hold the unknown: `x` and `SIN(x)` in `a*x^2+SIN(x)`. */
  kernelsOf(sum: Sum): Atom[] {
    return atomsOf(sum).filter((atom) => this.isInAtom(atom));
  }

  /** The term without the factors that hold the unknown. */
  constantPart(term: Term): Sum {
    return fromTerm(keeping(term, ({ atom }) => !this.isInAtom(atom)));
  }

  /** A name under which algebra can carry a number that has no closed form. */
  standIn(constant: Formula): Sum {
    const name = `≈${this.constants.size}`;
    this.constants.set(name, constant);
    return symbol(name);
  }

  /** The same, with its digits worked out now, while there is a chance to pause. */
  *refinedStandIn(constant: Formula): Job<Sum[]> {
    valueOf(constant, undefined, REAL_BITS);
    yield;
    return [this.standIn(constant)];
  }

  /** Whether it holds anything without a known value, the unknown apart. */
  hasParameters(sum: Sum): boolean {
    return containsAtom(sum, (atom) => {
      if (atom.type === 'name') return atom.name !== this.name && !this.constants.has(atom.name);
      return atom.type === 'sealed' || (atom.type === 'call' && !DEFINITIONS.has(atom.name));
    });
  }

  formulaOfExpr(expr: Expr, sample: Sample = () => this.failToIsolate()): Formula {
    if (expr.type === 'number') return rational(Q.parse(expr.text));
    if (expr.type === 'quantity') return rational(Q.parse(realSource(siMagnitude(expr.quantity))));
    if (expr.type === 'name')
      return expr.name === this.name ? UNKNOWN : (this.constants.get(expr.name) ?? sample(expr));
    const define = DEFINITIONS.get(expr.name);
    if (define)
      return define(
        expr.args.map((arg) => this.formulaOfExpr(arg, sample)),
        this.angle,
      );
    if (freeNames(expr).has(this.name)) fail('noResult', { code: 'cannotSolveThrough', name: expr.name });
    const constant = fromExpr(expr, this.angle);
    const value = asRational(constant);
    return value ? rational(value) : sample(toExpr(constant));
  }

  formulaOf(sum: Sum, sample?: Sample): Formula {
    const value = asRational(sum);
    return value ? rational(value) : this.formulaOfExpr(toExpr(sum), sample);
  }

  /** A constant as it is, or as a plain 0 if it is one in disguise. Gives nothing for one that is not a real number. */
  vetted(constant: Sum): Sum | undefined {
    if (asRational(constant) || this.hasParameters(constant)) return constant;
    const sign = signOf(this.formulaOf(constant));
    if (Number.isNaN(sign)) return undefined;
    return sign === 0 ? ZERO : constant;
  }

  failToIsolate(): never {
    fail('noResult', { code: 'cannotIsolate', name: this.name });
  }
}

export const hasStandIn = (sum: Sum): boolean => containsAtom(sum, ({ key }) => key.startsWith('≈'));

export const hasUnits = (sum: Sum): boolean => containsAtom(sum, ({ type }) => type === 'unit');
