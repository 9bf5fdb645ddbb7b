import type { Job } from '../../job';
import { expand } from '../form/expand';
import { divide, product, square, wholePower } from '../form/product';
import { replaceAtoms } from '../form/replace';
import {
  add,
  addAll,
  atomsOf,
  callAtom,
  factorOf,
  fromAtom,
  ONE,
  subtract,
  type Atom,
  type CallAtom,
  type Factor,
  type Sum,
  type Term,
} from '../form/sum';
import { exponentIn, keeping, normalTerm } from '../form/term';
import * as Q from '../rational';

const HIGHEST_POWER = 24n;

const sibling = (name: string, { args }: CallAtom): Sum => fromAtom(callAtom(name, args));

/** The square of each function, by its Pythagorean identity. */
const SQUARES = new Map<string, (atom: CallAtom) => Sum>([
  ['SIN', (atom) => subtract(ONE, square(sibling('COS', atom)))],
  ['COS', (atom) => subtract(ONE, square(sibling('SIN', atom)))],
  ['SINH', (atom) => subtract(square(sibling('COSH', atom)), ONE)],
  ['COSH', (atom) => add(square(sibling('SINH', atom)), ONE)],
]);

const RATIOS = new Map([
  ['TAN', ['SIN', 'COS']],
  ['TANH', ['SINH', 'COSH']],
]);

function withoutSquares(term: Term, atom: CallAtom, squareOf: (atom: CallAtom) => Sum): Sum | undefined {
  const exponent = exponentIn(term, atom);
  if (!Q.isWhole(exponent) || exponent.numerator < 2n || exponent.numerator > HIGHEST_POWER) return undefined;
  const pairs = exponent.numerator / 2n;
  return product([[term], wholePower(fromAtom(atom), -2n * pairs), wholePower(squareOf(atom), pairs)]);
}

const isWave = ({ atom }: Factor): boolean => atom.type === 'call' && SQUARES.has(atom.name);

/** Only terms that are alike but for their sines and cosines can gather. */
const mayGather = (sum: Sum): boolean =>
  new Set(sum.map((term) => keeping(term, (factor) => !isWave(factor)).key)).size < sum.length;

/** Uses sin² + cos² = 1 and cosh² − sinh² = 1 on an expanded sum, wherever that leaves fewer terms. */
export function* byPythagoras(sum: Sum, room: number): Job<Sum> {
  if (!mayGather(sum)) return sum;
  let best = sum;
  for (const atom of atomsOf(sum)) {
    const squareOf = atom.type === 'call' && SQUARES.get(atom.name);
    if (!squareOf) continue;
    const changed = best.map((term) => withoutSquares(term, atom, squareOf));
    if (!changed.some(Boolean)) continue;
    const other = yield* expand(addAll(best.map((term, place) => changed[place] ?? [term])), room);
    if (other.length < best.length) best = other;
    yield;
  }
  return best;
}

export const hasTangent = (sum: Sum): boolean =>
  sum.some(({ factors }) =>
    factors.some(({ atom }) =>
      atom.type === 'bracket' ? hasTangent(atom.sum) : atom.type === 'call' && RATIOS.has(atom.name),
    ),
  );

export const withoutTangents = (sum: Sum): Sum =>
  replaceAtoms(sum, (atom: Atom) => {
    if (atom.type === 'bracket') return hasTangent(atom.sum) ? withoutTangents(atom.sum) : undefined;
    const ratio = atom.type === 'call' && RATIOS.get(atom.name);
    return ratio ? divide(sibling(ratio[0], atom), sibling(ratio[1], atom)) : undefined;
  });

/** Writes sinⁿ/cosⁿ as tanⁿ. cos/sin stays, since 1/tan has no value at 90°. */
export function withTangents(term: Term): Term {
  let result = term;
  for (const { atom, exponent } of term.factors) {
    if (atom.type !== 'call' || !Q.isWhole(exponent) || Q.isNegative(exponent)) continue;
    for (const [tangent, [sine, cosine]] of RATIOS) {
      const divisor = atom.name === sine && factorOf(callAtom(cosine, atom.args), Q.negate(exponent));
      if (!divisor || !term.factors.some(({ key }) => key === divisor.key)) continue;
      const others = result.factors.filter((factor) => factor.atom.key !== atom.key && factor.key !== divisor.key);
      result = normalTerm(result.coefficient, [...others, factorOf(callAtom(tangent, atom.args), exponent)]);
    }
  }
  return result;
}
