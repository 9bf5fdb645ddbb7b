import * as Q from '../rational';
import { containsAtom, isCallTo, partsOf, type Atom, type Factor, type Sum, type Term } from './sum';

/** The letters that people take for the unknown: a sum runs in falling powers of them. */
const UNKNOWNS = new Set(['x', 'y', 'z', 'X', 'Y', 'Z']);

const isVariable = (atom: Atom): boolean => (atom.type === 'name' && atom.name !== 'π') || atom.type === 'sealed';

export const varies = (atom: Atom): boolean =>
  isVariable(atom) || partsOf(atom).some((part) => containsAtom(part, isVariable));

interface Power {
  readonly tier: number;
  readonly key: string;
  readonly degree: number;
}

interface Ranked {
  readonly term: Term;
  /** The total degree in each tier. */
  readonly degrees: readonly number[];
  readonly powers: readonly Power[];
}

const TIERS = { unknown: 0, name: 1, compound: 2, constant: 3 };

function tierOf(atom: Atom): number {
  if (atom.type === 'name' && atom.name !== 'π') return UNKNOWNS.has(atom.name) ? TIERS.unknown : TIERS.name;
  return varies(atom) ? TIERS.compound : TIERS.constant;
}

function ranked(term: Term): Ranked {
  const degrees = [0, 0, 0, 0];
  const powers: Power[] = [];
  let inOrder = true;
  for (let i = 0; i < term.factors.length; i++) {
    const { atom, exponent } = term.factors[i];
    const tier = tierOf(atom);
    if (atom.type === 'unit' || (tier === TIERS.constant && !Q.isWhole(exponent))) continue;
    // The solver checks a root in an unreduced power, whose exponent may be 0 and so have no term.
    const degree = Q.toNumber(
      isCallTo(atom, '^') ? Q.multiply(exponent, atom.args[1][0]?.coefficient ?? Q.ZERO) : exponent,
    );
    degrees[tier] += degree;
    inOrder &&= powers.length === 0 || powers[powers.length - 1].tier <= tier;
    powers.push({ tier, key: atom.key, degree });
  }
  return { term, degrees, powers: inOrder ? powers : powers.sort((a, b) => a.tier - b.tier) };
}

const stemOf = (name: string): string => name.replace(/\d+$/, '');

/** By the alphabet, but with R2 before R10. */
function byName(a: string, b: string): number {
  if (a.length !== b.length && stemOf(a) === stemOf(b)) return a.length - b.length;
  return a === b ? 0 : a < b ? -1 : 1;
}

function precedes(a: Power, b: Power): boolean {
  if (a.tier !== b.tier) return a.tier < b.tier;
  return ((a.tier === TIERS.compound && a.key.length - b.key.length) || byName(a.key, b.key)) < 0;
}

function byFallingPowers(a: Ranked, b: Ranked): number {
  for (let tier = 0; tier < a.degrees.length; tier++) {
    if (a.degrees[tier] !== b.degrees[tier]) return b.degrees[tier] - a.degrees[tier];
  }
  for (let i = 0; i < a.powers.length || i < b.powers.length; i++) {
    const left = a.powers[i];
    const right = b.powers[i];
    const first = !right || (left && precedes(left, right)) ? left : right;
    const excess = (left?.key === first.key ? left.degree : 0) - (right?.key === first.key ? right.degree : 0);
    // Below the line too, the alphabet runs forwards: 1/x+1/y.
    if (excess) return a.degrees[first.tier] < 0 ? excess : -excess;
  }
  return a.term.factors.length - b.term.factors.length || (a.term.key < b.term.key ? -1 : 1);
}

/** The terms as a person writes them: falling powers, then the alphabet, and a number before a surd. */
export function inWrittenOrder(sum: Sum): Sum {
  if (sum.length < 2) return sum;
  return sum
    .map(ranked)
    .sort(byFallingPowers)
    .map(({ term }) => term);
}

export const hasMinus = (term: Term): boolean => Q.isNegative(term.coefficient);

/** A sum whose terms all have a minus, which an odd function passes on and an even one drops. */
export const showsMinus = (sum: Sum): boolean => sum.length > 0 && sum.every(hasMinus);

/** True of exactly one of a sum and its negative, unless the sum is 0. */
export const leadsWithMinus = (sum: Sum): boolean =>
  sum.some(hasMinus) && hasMinus(sum.map(ranked).reduce((a, b) => (byFallingPowers(a, b) < 0 ? a : b)).term);

const endsAProduct = ({ key }: Atom): boolean => UNKNOWNS.has(key) || key === 't';

/** Where a factor stands in a product, as in `2*√(3)*π*a*x*(x+1)*√(x-1)*EXP(x)*SIN(x)*LN(2)`. */
function placeInProduct({ atom, exponent }: Factor): number {
  if (atom.type === 'unit' || (atom.type === 'bracket' && !varies(atom))) return 0;
  if (atom.key === 'π') return 1;
  if (isCallTo(atom, 'EXP')) return varies(atom) ? 8 : 1;
  if (!Q.isWhole(exponent) || isCallTo(atom, 'XROOT')) return 7;
  if (atom.type === 'name') return endsAProduct(atom) ? 4 : 2;
  if (isCallTo(atom, '^')) return 5;
  if (atom.type === 'bracket') return containsAtom(atom.sum, endsAProduct) ? 6 : 3;
  return isCallTo(atom, 'SIN') || isCallTo(atom, 'SINH') ? 9 : 10;
}

/** Of two brackets or functions in the same place, the simpler comes first. */
export const byPlaceInProduct = (a: Factor, b: Factor): number =>
  Number(Q.isNegative(a.exponent)) - Number(Q.isNegative(b.exponent)) ||
  placeInProduct(a) - placeInProduct(b) ||
  (a.atom.type === 'name'
    ? byName(a.atom.key, b.atom.key)
    : bulkOf(a.atom) - bulkOf(b.atom) || heightOf(a.atom) - heightOf(b.atom));

const heightOf = (atom: Atom): number =>
  partsOf(atom)
    .flat()
    .reduce((height, { coefficient }) => height + Math.abs(Q.toNumber(coefficient)), 0);

function bulkOf(atom: Atom): number {
  let bulk = 1;
  for (const part of partsOf(atom)) {
    bulk += part.length;
    for (const { factors } of part) {
      for (const factor of factors) bulk += Math.abs(Q.toNumber(factor.exponent)) * bulkOf(factor.atom);
    }
  }
  return bulk;
}
