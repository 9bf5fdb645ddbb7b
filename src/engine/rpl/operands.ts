import type { Command } from '../commands/declare';
import type { Expr } from '../expr';
import { DIGITS } from '../numbers/real';
import { isQuantity, type Quantity, type Value } from '../value';
import { appliedExpr } from './functions';
import { exprOf } from './objects';

/** A worked-out part of an algebraic. */
export interface Operand {
  readonly value: Value;
  /** Where the value only approximates it, as for `1/3` or `π`: how it is written if a name is left beside it. */
  readonly exact?: () => Expr;
}

export const formOf = ({ value, exact }: Operand): Expr => exact?.() ?? exprOf(value);

const hasDecimals = ({ value }: Operand): boolean => isQuantity(value) && !value.magnitude.isInteger();

const isRounded = (value: Value): boolean => isQuantity(value) && value.magnitude.precision() >= DIGITS;

function standsAsNumber(value: Quantity, operands: readonly Operand[]): boolean {
  if (operands.some((operand) => operand.exact)) return false;
  if (value.kind === 'unit' || operands.some((operand) => isRounded(operand.value))) return true;
  return !isRounded(value) && (value.magnitude.isInteger() || operands.some(hasDecimals));
}

export const resultOf = (command: Command, operands: readonly Operand[], value: Quantity): Operand =>
  standsAsNumber(value, operands) ? { value } : { value, exact: () => appliedExpr(command, operands.map(formOf)) };
