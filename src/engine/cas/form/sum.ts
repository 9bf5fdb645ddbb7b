import type { CallExpr } from '../../expr';
import type { NamedUnit } from '../../units/factors';
import * as Q from '../rational';
import type { Rational } from '../rational';

/** What the normal form does not look into. Equal atoms have equal keys. */
export type Atom = { readonly key: string } & (
  | { readonly type: 'name'; readonly name: string }
  /** The base of a surd: a prime, unless it is too large to split. Its exponent lies between 0 and 1. */
  | { readonly type: 'surd'; readonly base: bigint }
  | { readonly type: 'unit'; readonly unit: NamedUnit }
  | { readonly type: 'call'; readonly name: string; readonly args: readonly Sum[] }
  /** A sum under a root, in a denominator, or not yet multiplied out. */
  | { readonly type: 'bracket'; readonly sum: Sum }
  /** Kept as it was written, since its parts are not plain values: `Σ`, `∫`, `IFTE` and `CONST`. */
  | { readonly type: 'sealed'; readonly expr: CallExpr; readonly names: ReadonlySet<string> }
);

export type CallAtom = Extract<Atom, { type: 'call' }>;

export interface Factor {
  readonly atom: Atom;
  /** Never 0. One that is not whole says that the atom is not negative. */
  readonly exponent: Rational;
  readonly key: string;
}

export interface Term {
  readonly coefficient: Rational;
  /** One for each atom, in the order of the atoms' keys. */
  readonly factors: readonly Factor[];
  /** Like terms have equal keys. */
  readonly key: string;
}

/** Unlike terms, none of them 0, in no particular order. */
export type Sum = readonly Term[];

export function factorOf(atom: Atom, exponent: Rational = Q.ONE): Factor {
  return { atom, exponent, key: Q.isOne(exponent) ? `*${atom.key}` : `*${atom.key}^${Q.toText(exponent)}` };
}

/** For factors that are already in order and in normal form, such as some of those of another term. */
export function termOf(coefficient: Rational, factors: readonly Factor[]): Term {
  let key = '';
  for (let i = 0; i < factors.length; i++) key += factors[i].key;
  return { coefficient, factors, key };
}

export const withCoefficient = ({ factors, key }: Term, coefficient: Rational): Term => ({ coefficient, factors, key });

export function keyOf(sum: Sum): string {
  const keys = sum.map(({ coefficient, key }) => Q.toText(coefficient) + key);
  return keys.length === 1 ? keys[0] : keys.sort().join('+');
}

export const callAtom = (name: string, args: readonly Sum[]): CallAtom => ({
  type: 'call',
  name,
  args,
  key: `${name}(${args.map(keyOf).join()})`,
});

export const bracketAtom = (sum: Sum): Atom => ({ type: 'bracket', sum, key: `(${keyOf(sum)})` });

export const isCallTo = <Name extends string>(atom: Atom, name: Name): atom is CallAtom & { name: Name } =>
  atom.type === 'call' && atom.name === name;

export const fromAtom = (atom: Atom): Sum => [termOf(Q.ONE, [factorOf(atom)])];
export const constant = (value: Rational): Sum => (Q.isZero(value) ? [] : [termOf(value, [])]);
export const whole = (value: number | bigint): Sum => constant(Q.of(BigInt(value)));
export const symbol = (name: string): Sum => fromAtom({ type: 'name', name, key: name });

export const ZERO: Sum = [];
export const ONE = whole(1);
export const PI = symbol('π');
export const E = fromAtom(callAtom('EXP', [ONE]));
export const E_KEY = E[0].factors[0].atom.key;

export const isZero = (sum: Sum): boolean => sum.length === 0;

export function asRational(sum: Sum): Rational | undefined {
  if (sum.length === 0) return Q.ZERO;
  return sum.length === 1 && sum[0].key === '' ? sum[0].coefficient : undefined;
}

/** The factor that is the whole of the sum, if there is one. */
export const asFactor = (sum: Sum): Factor | undefined =>
  sum.length === 1 && sum[0].factors.length === 1 && Q.isOne(sum[0].coefficient) ? sum[0].factors[0] : undefined;

/** The sum as one atom, in brackets if need be. */
export function atomOf(sum: Sum): Atom {
  const factor = asFactor(sum);
  return factor && Q.isOne(factor.exponent) ? factor.atom : bracketAtom(sum);
}

/** The sums directly inside an atom. */
export const partsOf = (atom: Atom): readonly Sum[] =>
  atom.type === 'call' ? atom.args : atom.type === 'bracket' ? [atom.sum] : [];

/** Whether an atom at any depth passes the test. */
export const containsAtom = (sum: Sum, test: (atom: Atom) => boolean): boolean =>
  sum.some(({ factors }) =>
    factors.some(({ atom }) => test(atom) || partsOf(atom).some((part) => containsAtom(part, test))),
  );

export function atomDependsOn(atom: Atom, name: string): boolean {
  if (atom.type === 'name') return atom.name === name;
  return atom.type === 'sealed' ? atom.names.has(name) : partsOf(atom).some((part) => dependsOn(part, name));
}

export const dependsOn = (sum: Sum, name: string): boolean =>
  sum.some(({ factors }) => factors.some(({ atom }) => atomDependsOn(atom, name)));

/** The distinct atoms of the terms themselves, not those inside other atoms. */
export function atomsOf(sum: Sum): Atom[] {
  const atoms = new Map<string, Atom>();
  for (const { factors } of sum) for (const { atom } of factors) atoms.set(atom.key, atom);
  return [...atoms.values()];
}

/** A running total that gathers like terms. */
export class Total {
  private readonly terms = new Map<string, Term>();

  add(term: Term): void {
    const like = this.terms.get(term.key);
    const gathered = like ? withCoefficient(like, Q.add(like.coefficient, term.coefficient)) : term;
    if (Q.isZero(gathered.coefficient)) this.terms.delete(term.key);
    else this.terms.set(term.key, gathered);
  }

  get size(): number {
    return this.terms.size;
  }

  toSum(): Sum {
    return Array.from(this.terms.values());
  }
}

export function addAll(sums: readonly Sum[]): Sum {
  if (sums.length === 1) return sums[0];
  const total = new Total();
  for (const sum of sums) for (const term of sum) total.add(term);
  return total.toSum();
}

export const add = (a: Sum, b: Sum): Sum => addAll([a, b]);

export function scale(sum: Sum, by: Rational): Sum {
  if (Q.isOne(by)) return sum;
  return Q.isZero(by) ? ZERO : sum.map((term) => withCoefficient(term, Q.multiply(term.coefficient, by)));
}

export const negate = (sum: Sum): Sum => sum.map((term) => withCoefficient(term, Q.negate(term.coefficient)));

export const subtract = (a: Sum, b: Sum): Sum => add(a, negate(b));

/** The positive fraction that leaves whole coefficients with no common factor. */
export const contentOf = (sum: Sum): Rational =>
  sum.reduce((content, { coefficient }) => Q.commonMeasure(content, coefficient), Q.ZERO);
