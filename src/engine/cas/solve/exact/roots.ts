import type { Job } from '../../../job';
import { realValues } from '../../attempts';
import { showsMinus, varies } from '../../form/order';
import { atomPower, realRoot } from '../../form/power';
import { divide, product } from '../../form/product';
import { bracketAtom, callAtom, constant, factorOf, fromAtom, negate, ZERO, type Sum } from '../../form/sum';
import { divideTerms, normalTerm, termPower } from '../../form/term';
import * as Q from '../../rational';
import type { Rational } from '../../rational';
import { fractionOf } from '../../simplify/combine';
import { smallest } from '../../simplify/size';
import { factored } from './method';

/** A real root that is not split over the factors, each of which might be left with a fraction of a unit. */
export function unsplitRoot(radicand: Sum, index: Rational): Sum {
  const root = realRoot(radicand, constant(index));
  if (root.length !== 1 || index.numerator === 1n) return root;
  const pieces = root[0].factors.filter(({ exponent }) => !Q.isWhole(exponent));
  const varying = pieces.filter(({ atom }) => varies(atom));
  // The square root of a number joins another when they are written out.
  const isSplit = varying.length > 1 || (varying.length === 1 && pieces.length > 1 && !Q.equals(index, Q.TWO));
  if (!isSplit) return root;
  if (Q.isOdd(index)) return fromAtom(callAtom('XROOT', [constant(index), radicand]));
  return atomPower(bracketAtom(radicand), Q.invert(index));
}

/** The two square roots. As both signs are given, a square factor can come out from under them with no `ABS`. */
export function* bothSquareRoots(radicand: Sum): Job<Sum[]> {
  const term = yield* factored(radicand);
  if (!term) return [ZERO];
  const halves = term.factors
    .filter(({ exponent }) => Q.isWhole(exponent))
    .map(({ atom, exponent }) => factorOf(atom, Q.of(exponent.numerator / 2n)));
  const outside = normalTerm(Q.ONE, halves);
  const forms = realValues(() => [unsplitRoot(radicand, Q.TWO)]);
  if (outside.key !== '') {
    const square = termPower(outside, 2n);
    const { numerator, denominator } = yield* fractionOf([divideTerms(term, square)]);
    const [above, below] = [numerator, denominator].map((part) => (showsMinus(numerator) ? negate(part) : part));
    const insides = [divide(above, below), divide(radicand, [square])];
    const extracted = realValues(() => insides.map((inside) => product([[outside], unsplitRoot(inside, Q.TWO)])));
    if (extracted.length === 0) return [];
    forms.unshift(...extracted);
  }
  const root = forms.length > 0 && smallest(forms);
  return root ? [negate(root), root] : [];
}
