import { NUMBER_FUNCTIONS, type NumberFunction } from '../../cas/form/numberFunctions';
import * as Q from '../../cas/rational';
import type { Rational } from '../../cas/rational';
import type { Command } from '../../commands/declare';
import { attempt } from '../../errors';
import type { NumberExpr } from '../../expr';
import { abs } from '../../numbers/integers';
import { DIGITS, over, Real } from '../../numbers/real';
import { realValue } from '../../value';
import { numberOperand, resultOf, type Operand } from './operands';

/** A number written inside quotes, or worked out from such numbers alone, so that `2^200 MOD 7` loses no digit. */
export interface WrittenNumber {
  readonly operand: Operand;
  /** A number's text is read only if it meets another number. */
  readonly exact?: Rational | string;
}

/** Longer fractions are too slow to reduce on a phone. */
const TOO_LARGE = 10n ** 1000n;

const OPERATIONS = new Map<string, NumberFunction>([
  ['+', Q.add],
  ['-', Q.subtract],
  ['*', Q.multiply],
  ['/', Q.divide],
  ['^', (x, y) => (Q.isWhole(y) ? Q.power(x, y.numerator) : undefined)],
  ['NEG', Q.negate],
  ...NUMBER_FUNCTIONS,
]);

/** A decimal this long was most likely rounded on its way from the stack. */
const looksRounded = (text: string): boolean => text.length >= DIGITS && text.includes('.');

export const writtenNumber = (expr: NumberExpr): WrittenNumber => ({
  operand: numberOperand(expr),
  exact: looksRounded(expr.text) ? undefined : expr.text,
});

/** Gives nothing where the command has no exact result, which leaves the work, and any error, to reals. */
export function exactResult(command: Command, numbers: readonly WrittenNumber[]): WrittenNumber | undefined {
  const operation = OPERATIONS.get(command.name);
  const args = numbers.flatMap(({ exact }) => exact ?? []);
  if (!operation || args.length < numbers.length) return undefined;
  const { result: exact } = attempt(() => {
    const [x, y] = args.map((arg) => (typeof arg === 'string' ? Q.parse(arg) : arg));
    return operation(x, y);
  });
  if (!exact || abs(exact.numerator) > TOO_LARGE || exact.denominator > TOO_LARGE) return undefined;
  const value = realValue(over(new Real(exact.numerator), new Real(exact.denominator)));
  return {
    exact,
    operand: resultOf(
      command,
      numbers.map(({ operand }) => operand),
      value,
    ),
  };
}
