import { expand } from '../../form/expand';
import { opened } from '../../form/power';
import { product, wholePower } from '../../form/product';
import { add, addAll, asRational, isCallTo, isZero, negate, ONE, ZERO, type Atom, type Sum } from '../../form/sum';
import { exponentIn, without } from '../../form/term';
import * as Q from '../../rational';
import type { Rational } from '../../rational';
import { assuming, ROOM, type Method } from './method';

const HIGHEST_INDEX = 6;

/** A root w = kernel^step, for which w^index is the radicand. */
interface Radical {
  readonly kernel: Atom;
  readonly step: Rational;
  readonly index: number;
  readonly radicand: Sum;
}

function radicalOf(kernel: Atom, sum: Sum): Radical | [] {
  const step = sum.map((term) => exponentIn(term, kernel)).reduce(Q.commonMeasure, Q.ONE);
  if (!Q.isOne(step)) return { kernel, step, index: Number(step.denominator), radicand: opened(kernel) };
  if (!isCallTo(kernel, 'XROOT')) return [];
  const index = asRational(kernel.args[0]);
  return index ? { kernel, step, index: Q.toNumber(index), radicand: kernel.args[1] } : [];
}

function determinant([top, ...rows]: readonly (readonly Sum[])[]): Sum {
  if (!top) return ONE;
  return addAll(
    top.map((entry, column) => {
      if (isZero(entry)) return ZERO;
      return product([column % 2 ? negate(entry) : entry, determinant(rows.map((row) => row.toSpliced(column, 1)))]);
    }),
  );
}

/** The coefficients of the sum as a polynomial in the radical: A and B in A + B·√u. */
function partsBeside({ kernel, step, index, radicand }: Radical, sum: Sum): Sum[] {
  const parts = new Array<Sum>(index).fill(ZERO);
  for (const term of sum) {
    const degree = Q.toNumber(Q.divide(exponentIn(term, kernel), step));
    const wholePowers = Math.floor(degree / index);
    const rest = [without(term, kernel)];
    const place = degree - wholePowers * index;
    parts[place] = add(parts[place], product([rest, wholePower(radicand, BigInt(wholePowers))]));
  }
  return parts;
}

/** The product of the sum's conjugates, which is free of the radical: A + B·√u gives A² − B²·u. */
function norm(parts: readonly Sum[], { index, radicand }: Radical): Sum {
  const entry = (shift: number): Sum => (shift >= 0 ? parts[shift] : product([radicand, parts[shift + index]]));
  return determinant(parts.map((_, row) => parts.map((_, column) => entry(column - row))));
}

/** Removes the outermost radical, as squaring both sides does. */
export const byRemovingRadical: Method = function* (sum, solver) {
  const radicals = solver.unknown.kernelsOf(sum).flatMap((kernel) => radicalOf(kernel, sum));
  const [outermost] = radicals.sort((a, b) => b.kernel.key.length - a.kernel.key.length);
  if (!outermost || outermost.index > HIGHEST_INDEX) return undefined;
  const parts = partsBeside(outermost, sum);
  const roots = yield* solver.zerosOf(yield* expand(norm(parts, outermost), ROOM));
  return outermost.index === 2 ? assuming([negate(product(parts)), outermost.radicand], roots) : roots;
};
