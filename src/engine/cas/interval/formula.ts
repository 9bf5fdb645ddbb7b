import * as Q from '../rational';
import type { Rational } from '../rational';
import { pi } from './elementary';
import type { Float } from './float';
import { point, type Interval } from './interval';
import { breaksAtZero, powerLaw, type Law } from './law';

/** A real number that can be enclosed as tightly as one likes. */
export interface Constant {
  readonly kind: 'constant';
  readonly enclose: (bits: number) => Interval;
  /** How many bits it takes to tell it from the numbers that matter around it. */
  readonly detail: number;
}

/**
 * An expression made ready for intervals. Nothing in it is simplified, so it is undefined just where the expression
 * is.
 */
export type Formula =
  | Constant
  | { readonly kind: 'unknown' }
  | { readonly kind: 'rational'; readonly value: Rational }
  | { readonly kind: 'sum' | 'product'; readonly parts: readonly Formula[] }
  | { readonly kind: 'function'; readonly law: Law; readonly operand: Formula }
  /** A power whose exponent is not a fraction. Only at single points can its base be 0 or less. */
  | { readonly kind: 'raised'; readonly base: Formula; readonly exponent: Formula; readonly ofPositiveBase: Formula };

export const UNKNOWN: Formula = { kind: 'unknown' };
export const PI: Formula = { kind: 'constant', enclose: pi, detail: 0 };

export const rational = (value: Rational): Formula => ({ kind: 'rational', value });

export const whole = (n: number | bigint): Formula => rational(Q.of(BigInt(n)));

export const exactly = (x: Float): Constant => ({
  kind: 'constant',
  enclose: () => point(x),
  detail: Math.max(0, x.size - x.exponent),
});

function combined(kind: 'sum' | 'product', parts: Formula[]): Formula {
  const values = parts.flatMap((part) => (part.kind === 'rational' ? [part.value] : []));
  return values.length < parts.length ? { kind, parts } : rational(values.reduce(kind === 'sum' ? Q.add : Q.multiply));
}

export const sum = (parts: Formula[]): Formula => combined('sum', parts);

export const product = (parts: Formula[]): Formula => combined('product', parts);

export const applied = (law: Law, operand: Formula): Formula => ({ kind: 'function', law, operand });

export const power = (base: Formula, exponent: Rational): Formula => applied(powerLaw(exponent), base);

export const negate = (x: Formula): Formula => product([whole(-1), x]);

export const subtract = (a: Formula, b: Formula): Formula => sum([a, negate(b)]);

export const invert = (x: Formula): Formula =>
  x.kind === 'rational' && !Q.isZero(x.value) ? rational(Q.invert(x.value)) : power(x, Q.MINUS_ONE);

export const divide = (a: Formula, b: Formula): Formula => product([a, invert(b)]);

/** A walk that visits a shared part once. */
export function walker<Result>(visit: (formula: Formula) => Result): (formula: Formula) => Result {
  const results = new Map<Formula, Result>();
  return (formula) => {
    if (!results.has(formula)) results.set(formula, visit(formula));
    return results.get(formula) as Result;
  };
}

export function partsOf(formula: Formula): readonly Formula[] {
  if (formula.kind === 'function') return [formula.operand];
  if (formula.kind === 'raised') return [formula.base, formula.exponent, formula.ofPositiveBase];
  return 'parts' in formula ? formula.parts : [];
}

export function withParts(formula: Formula, parts: readonly Formula[]): Formula {
  if (formula.kind === 'function') return applied(formula.law, parts[0]);
  if (formula.kind === 'raised')
    return { kind: 'raised', base: parts[0], exponent: parts[1], ofPositiveBase: parts[2] };
  return 'parts' in formula ? { kind: formula.kind, parts } : formula;
}

/** The formula and its parts at every depth, as far as they hold the unknown. */
export function varyingParts(top: Formula): Set<Formula> {
  const found = new Set<Formula>();
  const visit = walker((formula): void => {
    const parts = partsOf(formula);
    parts.forEach(visit);
    if (formula.kind === 'unknown' || parts.some((part) => found.has(part))) found.add(formula);
  });
  visit(top);
  return found;
}

const operandsOf = (formula: Formula, test: (law: Law) => boolean): Formula[] =>
  [...varyingParts(formula)].flatMap((part) => (part.kind === 'function' && test(part.law) ? part.operand : []));

/** The parts at whose zeros the formula may jump, bend sharply or cease to be defined. */
export const edgesOf = (formula: Formula): Formula[] => operandsOf(formula, breaksAtZero);

/** The parts at whose zeros a function has no value. */
export const polesOf = (formula: Formula): Formula[] =>
  operandsOf(formula, (law) => law.name === 'ln' || (law.name === 'power' && Q.isNegative(law.exponent)));
