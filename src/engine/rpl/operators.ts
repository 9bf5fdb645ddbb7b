import type { Command } from '../commands/declare';
import { fail } from '../errors';
import { isCall, type Expr } from '../expr';

/** How tightly each kind of operator holds its operands. */
export const BINDING = {
  equation: 1,
  or: 2,
  and: 3,
  not: 4,
  comparison: 5,
  sum: 6,
  product: 7,
  sign: 8,
  power: 9,
  factorial: 10,
  atom: 11,
} as const;

export const INFIX: ReadonlyMap<string, number> = new Map<string, number>([
  ['=', BINDING.equation],
  ['OR', BINDING.or],
  ['XOR', BINDING.or],
  ['AND', BINDING.and],
  ...['==', '≠', '<', '>', '≤', '≥'].map((name) => [name, BINDING.comparison] as const),
  ['+', BINDING.sum],
  ['-', BINDING.sum],
  ['*', BINDING.product],
  ['/', BINDING.product],
  ['MOD', BINDING.product],
  ['^', BINDING.power],
]);

export const isConstant = (name: string): boolean => name === 'π' || name === 'e';

/** As a number, an equation is the difference of its sides, which as a test would be true where they differ. */
export const asTest = (expr: Expr): Expr =>
  isCall(expr, '=') ? fail('badArgumentType', { code: 'equationAsTest' }) : expr;

/** `x MOD y`, `NOT x`, `x!`, `SIN(x)` and `π`. */
type AlgebraicForm = 'infix' | 'prefix' | 'postfix' | 'call' | 'bare';

/** How a command is written inside an algebraic, or `null` where it can't stand in one. */
export function algebraicForm({ name, takes, inAlgebraic }: Command): AlgebraicForm | null {
  if (INFIX.has(name)) return 'infix';
  if (name === 'NOT') return 'prefix';
  if (name === '!') return 'postfix';
  if (!inAlgebraic) return null;
  return takes.length === 0 ? 'bare' : 'call';
}
