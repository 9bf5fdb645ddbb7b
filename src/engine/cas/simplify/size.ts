import { hasMinus, leadsWithMinus } from '../form/order';
import { regrouped } from '../form/regroup';
import { E_KEY, keyOf, type Atom, type Sum, type Term } from '../form/sum';
import { log10 } from '../integers';
import * as Q from '../rational';
import type { Rational } from '../rational';

/** A number this long weighs as much as two short ones. */
const DIGITS_PER_SYMBOL = 10;

const integerSize = (n: bigint): number => 1 + Math.floor(log10(n) / DIGITS_PER_SYMBOL);

function atomSize(atom: Atom): number {
  if (atom.type === 'bracket') return sizeOf(atom.sum);
  if (atom.type === 'sealed') return atom.key.length / 2;
  return atom.type === 'call' && atom.key !== E_KEY ? atom.args.reduce((size, arg) => size + sizeOf(arg), 1) : 1;
}

/** Nothing, `√`, `^3` or `^(2/3)`. */
function exponentSize({ numerator, denominator }: Rational): number {
  const isUnit = numerator === 1n || numerator === -1n;
  if (denominator === 1n) return isUnit ? 0 : 2;
  return isUnit && denominator === 2n ? 1 : 4;
}

function termSize(term: Term): number {
  const { coefficient, factors } = regrouped(term);
  const { numerator, denominator } = Q.abs(coefficient);
  // Each piece is counted with the operator before it, which the first piece does not have.
  let size = denominator === 1n ? -1 : integerSize(denominator);
  let needsNumber = true;
  for (let i = 0; i < factors.length; i++) {
    size += 1 + atomSize(factors[i].atom) + exponentSize(factors[i].exponent);
    needsNumber &&= Q.isNegative(factors[i].exponent);
  }
  return needsNumber || numerator !== 1n ? size + 1 + integerSize(numerator) : size;
}

/** How many numbers, names and operators a sum has as it is written. */
function sizeOf(sum: Sum): number {
  let size = sum.length - 1;
  for (let i = 0; i < sum.length; i++) size += termSize(sum[i]);
  return size + Number(sum.length > 2 ? leadsWithMinus(sum) : sum.every(hasMinus));
}

/** The first of each set of equal forms. */
export function distinct(forms: readonly Sum[]): readonly Sum[] {
  const keys = forms.map(keyOf);
  return forms.filter((_, place) => keys.indexOf(keys[place]) === place);
}

/** Of forms that are equally small, it gives the first. */
export function smallest(forms: readonly Sum[]): Sum {
  if (forms.length === 1) return forms[0];
  const sizes = forms.map((form, place) => (forms.indexOf(form) === place ? sizeOf(form) : Infinity));
  return forms[sizes.indexOf(Math.min(...sizes))];
}
