import type { Command } from '../../commands/declare';
import type { Expr, NumberExpr } from '../../expr';
import { DIGITS, realOf, type Real } from '../../numbers/real';
import { isQuantity, realValue, type Quantity, type RealValue, type Value } from '../../value';
import { exprOf } from '../objects';
import { appliedExpr } from '../runtime/functions';

interface Recipe {
  readonly type: 'recipe';
  readonly command: Command;
  readonly operands: readonly Operand[];
  /** How many recipes lie inside one another. */
  readonly height: number;
}

/**
 * A worked-out part of an algebraic. A real remembers where it came from, so that `1/3` or `π` can be written in its
 * place if a name turns out to be left beside it.
 */
export type Operand =
  (RealValue & { readonly exactForm: Expr | Recipe }) | (Value & { readonly exactForm?: undefined });

/** A recipe is settled at this height, before that could take too much JavaScript stack. */
const GREATEST_HEIGHT = 100;

export const standingFor = (exactForm: Expr | Recipe, magnitude: Real): Operand => ({
  kind: 'real',
  magnitude,
  exactForm,
});

export const numberOperand = (expr: NumberExpr): Operand =>
  expr.text.length > DIGITS ? standingFor(expr, realOf(expr.text)) : realValue(realOf(expr.text));

export const plainValue = (operand: Operand): Value => (operand.exactForm ? realValue(operand.magnitude) : operand);

const hasDecimals = (value: Value): boolean => isQuantity(value) && !value.magnitude.isInteger();

const isRounded = (value: Value): boolean => isQuantity(value) && value.magnitude.precision() >= DIGITS;

/** Whole numbers stay whole and decimals stay decimals, and what came in rounded has no exact form to keep. */
function standsAsNumber(result: Value, operands: readonly Operand[]): boolean {
  if (operands.some((operand) => operand.exactForm)) return false;
  return operands.some(isRounded) || (!isRounded(result) && (!hasDecimals(result) || operands.some(hasDecimals)));
}

function withoutRecipe(operand: Operand): Operand {
  if (!operand.exactForm || operand.exactForm.type !== 'recipe') return operand;
  const operands = operand.exactForm.operands.map(withoutRecipe);
  if (standsAsNumber(operand, operands)) return plainValue(operand);
  return standingFor(appliedExpr(operand.exactForm.command, operands.map(formOf)), operand.magnitude);
}

export function formOf(operand: Operand): Expr {
  const { exactForm } = withoutRecipe(operand);
  return exactForm && exactForm.type !== 'recipe' ? exactForm : exprOf(operand);
}

export function resultOf(command: Command, operands: readonly Operand[], result: Quantity): Operand {
  if (result.kind === 'unit') return result;
  let height = 1;
  for (let place = 0; place < operands.length; place++) {
    const { exactForm } = operands[place];
    if (exactForm?.type === 'recipe' && exactForm.height >= height) height = exactForm.height + 1;
  }
  const operand = standingFor({ type: 'recipe', command, operands, height }, result.magnitude);
  return height < GREATEST_HEIGHT ? operand : withoutRecipe(operand);
}
