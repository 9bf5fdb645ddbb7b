import type { CallExpr, Expr } from '../expr';
import { formatReal, realSource } from '../numbers/format';
import type { Real } from '../numbers/real';
import type { NumberFormat } from '../settings';
import type { UnitValue, Value } from '../value';
import { foldExpr } from './algebraics/foldExpr';
import { isName } from './objects';
import { partsOf } from './program';
import { layOut } from './syntax/algebraicLayout';
import { stringSource } from './syntax/stringLiterals';

type NumberWriter = (magnitude: Real) => string;

function quantityInAlgebraic({ magnitude, unit }: UnitValue): string {
  const text = unit.source;
  return `${realSource(magnitude)}_${/[*/]/.test(text) ? `(${text})` : text}`;
}

export function leafSource(expr: Exclude<Expr, CallExpr>): string {
  if (expr.type === 'quantity') return quantityInAlgebraic(expr.quantity);
  return expr.type === 'name' ? expr.name : expr.text;
}

/** With no quotes around it. */
export const exprSource = (root: Expr): string => foldExpr(root, { leaf: leafSource, call: layOut });

/** The one word that a name or command is inside a list. */
export function bareWordOf(item: Value): string | undefined {
  if (isName(item)) return item.expr.name;
  return item.kind === 'program' && item.body.bare ? partsOf(item.body).join('') : undefined;
}

function sourceWith(value: Value, writeNumber: NumberWriter): string {
  const write = (part: string | Value): string => (typeof part === 'string' ? part : sourceWith(part, writeNumber));
  switch (value.kind) {
    case 'real':
      return writeNumber(value.magnitude);
    case 'unit':
      return `${writeNumber(value.magnitude)}_${value.unit.source}`;
    case 'string':
      return stringSource(value.text);
    case 'algebraic':
      return `'${exprSource(value.expr)}'`;
    case 'list':
      return ['{', ...value.items.map((item) => bareWordOf(item) ?? write(item)), '}'].join(' ');
    case 'program':
      return ['«', ...partsOf(value.body).map(write), '»'].join(' ');
  }
}

/** Text that reads back as the same object, with all 32 digits. */
export const sourceOf = (value: Value): string => sourceWith(value, realSource);

/** What `→STR` gives. */
export function textOf(value: Value, format: NumberFormat): string {
  if (value.kind === 'string') return value.text;
  // A program that went through `STR→` again must not have lost digits.
  if (format.notation === 'std' || value.kind === 'program') return sourceOf(value);
  return sourceWith(value, (magnitude) => formatReal(magnitude, format));
}
