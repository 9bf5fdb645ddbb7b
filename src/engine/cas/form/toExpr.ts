import { callExpr, nameExpr, numberExpr, type Expr } from '../../expr';
import * as Q from '../rational';
import type { Rational } from '../rational';
import { fractionTexts, rationalExpr, type NumberStyle } from './numberExpr';
import { byPlaceInProduct, hasMinus, inWrittenOrder, varies } from './order';
import { regrouped } from './regroup';
import { E_KEY, factorOf, type Atom, type Factor, type Sum, type Term } from './sum';
import { isWholeUnit, measureExprs } from './units';

const negated = (expr: Expr): Expr => callExpr('NEG', [expr]);

const joined = (operator: string, parts: readonly Expr[]): Expr =>
  parts.length === 1 ? parts[0] : callExpr(operator, parts);

function atomExpr(atom: Atom, style: NumberStyle): Expr {
  switch (atom.type) {
    case 'name':
      return nameExpr(atom.name);
    case 'sealed':
      return atom.expr;
    case 'surd':
      return numberExpr(`${atom.base}`);
    case 'unit':
      return measureExprs('1', [factorOf(atom)])[0];
    case 'bracket':
      return toExpr(atom.sum, style);
    case 'call':
      return atom.key === E_KEY
        ? nameExpr('e')
        : callExpr(
            atom.name,
            atom.args.map((arg) => toExpr(arg, style)),
          );
  }
}

function powerExpr(atom: Atom, exponent: Rational, style: NumberStyle): Expr {
  const base = atomExpr(atom, style);
  if (Q.isOne(exponent)) return base;
  if (Q.equals(exponent, Q.HALF)) return callExpr('√', [base]);
  if (exponent.numerator === 1n && !varies(atom))
    return callExpr('XROOT', [numberExpr(`${exponent.denominator}`), base]);
  return callExpr('^', [base, rationalExpr(exponent, style)]);
}

/** A term's number with its unit, as what stands above and below the line. */
function coefficientExprs(size: Rational, units: readonly Factor[], style: NumberStyle): [Expr[], Expr[]] {
  if (units.length > 0 && size.numerator === 1n && units.every(({ exponent }) => Q.isNegative(exponent))) {
    const inverse = units.map(({ atom, exponent }) => factorOf(atom, Q.negate(exponent)));
    const [below, above] = coefficientExprs(Q.invert(size), inverse, style);
    return [above, below];
  }
  const [top, bottom] = fractionTexts(size, style);
  return [measureExprs(top, units), measureExprs(bottom, [])];
}

/** The minus of a first term belongs to its first factor, as the parser has it. */
function termExpr(term: Term, isFirst: boolean, style: NumberStyle): Expr {
  const { coefficient, factors } = regrouped(term);
  const [above, below] = coefficientExprs(Q.abs(coefficient), factors.filter(isWholeUnit), style);
  for (const { atom, exponent } of factors.filter((factor) => !isWholeUnit(factor)).sort(byPlaceInProduct)) {
    (Q.isNegative(exponent) ? below : above).push(powerExpr(atom, Q.abs(exponent), style));
  }
  if (above.length === 0) above.push(numberExpr('1'));
  if (isFirst && hasMinus(term)) above[0] = negated(above[0]);
  const size = below.length === 0 ? joined('*', above) : callExpr('/', [joined('*', above), joined('*', below)]);
  return !isFirst && hasMinus(term) ? negated(size) : size;
}

/** The terms in just the order given. */
export const termsExpr = (terms: readonly Term[], style: NumberStyle): Expr =>
  terms.length === 0
    ? numberExpr('0')
    : joined(
        '+',
        terms.map((term, place) => termExpr(term, place === 0, style)),
      );

/** A sum as a person writes it. Of two terms, a positive one comes first: `1-x^2`. */
export function toExpr(sum: Sum, style: NumberStyle = 'fractions'): Expr {
  const terms = inWrittenOrder(sum);
  return termsExpr(terms.length === 2 && hasMinus(terms[0]) && !hasMinus(terms[1]) ? terms.toReversed() : terms, style);
}
