import type { Job } from '../../../job';
import { gather, realValues } from '../../attempts';
import { coefficientsIn } from '../../form/fraction';
import { applyFunction } from '../../form/functions';
import { realRoot, squareRoot } from '../../form/power';
import { divide, product, square, wholePower } from '../../form/product';
import { add, addAll, isZero, negate, scale, subtract, whole, type Sum } from '../../form/sum';
import { HALF_TURN } from '../../form/trigonometry';
import * as Q from '../../rational';
import { shortest } from '../../simplify/shortest';
import { hasUnits, type Unknown } from '../unknown';
import { kernelEquals } from './kernel';
import type { Method } from './method';

const THIRD = Q.of(1n, 3n);

/** The roots of y³ = 3p·y + 2q. Cardano's formula is real where there is one, and Viète's where there are three. */
function* depressedRoots(p: Sum, q: Sum, { angle }: Unknown): Job<Sum[]> {
  if (isZero(p)) return [realRoot(scale(q, Q.TWO), whole(3))];
  const discriminant = yield* shortest(subtract(square(q), wholePower(p, 3n)), angle);
  const single = realValues(() => {
    const root = squareRoot(discriminant);
    return [add(realRoot(add(q, root), whole(3)), realRoot(subtract(q, root), whole(3)))];
  });
  const three = realValues(() => {
    const radius = squareRoot(p);
    const tripled = applyFunction('ACOS', [divide(q, product([p, radius]))], angle);
    return [2n, -2n, 0n].map((halfTurns) => {
      const direction = scale(add(tripled, scale(HALF_TURN[angle], Q.of(halfTurns))), THIRD);
      return product([whole(2), radius, applyFunction('COS', [direction], angle)]);
    });
  });
  return [...single, ...three];
}

/** A cubic with parameters that does not factor. One in plain numbers is better served by decimals. */
export const byCubicFormula: Method = function* (sum, solver) {
  const { unknown } = solver;
  const [kernel] = unknown.kernelsOf(sum);
  const coefficients = coefficientsIn(sum, kernel, unknown.name);
  if (coefficients?.length !== 4 || !(unknown.hasParameters(sum) || hasUnits(sum))) return undefined;
  const [d, c, b] = coefficients.map((coefficient) => divide(coefficient, coefficients[3]));
  const shift = yield* shortest(scale(b, THIRD), unknown.angle);
  const p = yield* shortest(subtract(square(shift), scale(c, THIRD)), unknown.angle);
  const doubled = addAll([product([shift, c]), negate(d), scale(wholePower(shift, 3n), Q.of(-2n))]);
  const q = yield* shortest(scale(doubled, Q.HALF), unknown.angle);
  const values = (yield* depressedRoots(p, q, unknown)).filter((root) => unknown.vetted(root));
  return yield* gather(values, (value) => kernelEquals(kernel, subtract(value, shift), solver));
};
