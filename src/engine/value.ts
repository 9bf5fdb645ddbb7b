import type { Expr } from './expr';
import type { Real } from './numbers/real';
import type { ProgramBody } from './rpl/program';
import type { Unit } from './units/unit';

interface Labelled {
  /** Names a BUILD result, such as `plumbCut`. It is no part of the value. */
  readonly label?: string;
}

export interface RealValue extends Labelled {
  readonly kind: 'real';
  readonly magnitude: Real;
}

export interface UnitValue extends Labelled {
  readonly kind: 'unit';
  /** Counted in `unit`, so that what a person types reads back exactly. */
  readonly magnitude: Real;
  readonly unit: Unit;
  /** Entered as feet and inches, or with an inch fraction. It shows that way while it is a whole number of 64ths. */
  readonly tape?: boolean;
}

export interface StringValue extends Labelled {
  readonly kind: 'string';
  readonly text: string;
}

export interface ListValue extends Labelled {
  readonly kind: 'list';
  readonly items: readonly Value[];
}

export interface ProgramValue extends Labelled {
  readonly kind: 'program';
  readonly body: ProgramBody;
}

/** A quoted name is an algebraic too. */
export interface AlgebraicValue extends Labelled {
  readonly kind: 'algebraic';
  readonly expr: Expr;
}

export type Quantity = RealValue | UnitValue;

/** Anything that can stand on the stack. */
export type Value = Quantity | StringValue | ListValue | ProgramValue | AlgebraicValue;

export const realValue = (magnitude: Real): RealValue => ({ kind: 'real', magnitude });

export const isQuantity = (value: Value): value is Quantity => value.kind === 'real' || value.kind === 'unit';
