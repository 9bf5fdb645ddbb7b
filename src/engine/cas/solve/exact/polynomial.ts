import { failPastLimit } from '../../../errors';
import type { Job } from '../../../job';
import { LIMITS } from '../../../limits';
import { gather, whereDefined } from '../../attempts';
import { expand } from '../../form/expand';
import { showsMinus } from '../../form/order';
import { divide, multiply, product, square } from '../../form/product';
import { add, asRational, contentOf, factorOf, isZero, negate, scale, subtract, ZERO, type Sum } from '../../form/sum';
import { divideTerms, normalTerm, termPower } from '../../form/term';
import * as Q from '../../rational';
import { combine } from '../../simplify/combine';
import { shortest } from '../../simplify/shortest';
import { ascending } from '../order';
import type { Unknown } from '../unknown';
import { rationalPolynomialRoots } from './rationalPolynomial';
import { bothSquareRoots } from './roots';

/** Coefficients from the lowest power that occurs, given each part's degree. */
export function byDegree(parts: readonly Sum[], degrees: readonly number[]): Sum[] {
  const lowest = degrees.reduce((least, degree) => Math.min(least, degree));
  const coefficients: Sum[] = [];
  parts.forEach((part, place) => {
    const power = degrees[place] - lowest;
    if (power > LIMITS.degree) failPastLimit('degree');
    coefficients[power] = coefficients[power] ? add(coefficients[power], part) : part;
  });
  return Array.from(coefficients, (coefficient) => coefficient ?? ZERO);
}

function* quadraticFormula([c, b, a]: readonly Sum[], unknown: Unknown): Job<Sum[]> {
  const discriminant = yield* expand(subtract(square(b), scale(product([a, c]), Q.of(4n))));
  const roots = yield* bothSquareRoots(unknown.vetted(discriminant) ?? discriminant);
  return roots.map((root) => divide(subtract(root, b), scale(a, Q.TWO)));
}

/** The roots of x³−a²·x−a³ are those of t³−t−1, times a. A unit comes out in the same way. */
function* rootsOfHomogeneous(coefficients: readonly Sum[], unknown: Unknown): Job<Sum[]> {
  const [[first], [last]] = [coefficients[0], coefficients[coefficients.length - 1]];
  const share = Q.of(1n, BigInt(coefficients.length - 1));
  const factors = divideTerms(first, last).factors.map(({ atom, exponent }) =>
    factorOf(atom, Q.multiply(exponent, share)),
  );
  if (!factors.every(({ exponent }) => Q.isWhole(exponent))) unknown.failToIsolate();
  const measure = normalTerm(Q.ONE, factors);
  const numbers = coefficients.map((sum, power) =>
    multiply(sum, [divideTerms(termPower(measure, BigInt(power)), first)]),
  );
  if (!numbers.every(asRational)) unknown.failToIsolate();
  const roots = ascending(yield* polynomialRoots(numbers, unknown), (root) => unknown.formulaOf(root));
  return roots.map((root) => product([root, [measure]]));
}

/** The real roots of a polynomial whose coefficients, lowest power first, are free of the unknown. */
export function* polynomialRoots(given: readonly Sum[], unknown: Unknown): Job<Sum[]> {
  const vetted = given.map((coefficient) => unknown.vetted(coefficient));
  if (!vetted.every((coefficient) => coefficient !== undefined)) return [];
  if (vetted.every(isZero)) unknown.failToIsolate();
  const toWhole = Q.invert(contentOf(vetted.flat()));
  const coefficients = vetted
    .slice(0, vetted.findLastIndex((sum) => !isZero(sum)) + 1)
    .map((sum) => scale(sum, toWhole));
  const numbers = coefficients.map((coefficient) => asRational(coefficient)?.numerator);
  if (numbers.every((number) => number !== undefined)) return yield* rationalPolynomialRoots(numbers, unknown);

  if (isZero(yield* combine(coefficients[coefficients.length - 1]))) {
    return yield* polynomialRoots(coefficients.slice(0, -1), unknown);
  }
  if (coefficients.length === 1) return [];
  if (isZero(coefficients[0])) return [ZERO, ...(yield* polynomialRoots(coefficients.slice(1), unknown))];
  if (coefficients.length > 3) return yield* rootsOfHomogeneous(coefficients, unknown);
  const upright = showsMinus(coefficients[coefficients.length - 1]) ? coefficients.map(negate) : coefficients;
  const roots =
    upright.length === 2 ? [divide(negate(upright[0]), upright[1])] : yield* quadraticFormula(upright, unknown);
  const real = roots.map((root) => unknown.vetted(root)).filter((root) => root !== undefined);
  return yield* gather(real, (root) => whereDefined(shortest(root, unknown.angle)));
}
