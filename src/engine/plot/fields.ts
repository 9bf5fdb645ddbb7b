import { findCommand } from '../commands/table';
import { fail } from '../errors';
import { realOf, type Real } from '../numbers/real';
import { algebraicValue } from '../rpl/objects';
import { parseObject } from '../rpl/parse';
import { parseExpr } from '../rpl/parseAlgebraic';
import { exprSource, sourceOf } from '../rpl/source';
import { findVariable } from '../rpl/variables';
import type { AngleMode } from '../settings';
import type { Range, Variable } from '../state';
import type { Value } from '../value';
import { compile } from './compile';
import { plottable } from './equation';
import { rangeOf } from './range';

const STARTS_AN_OBJECT = /^\s*(['‘’{«]|<<)/;
const CALLED_NAME = /(?<![\p{L}\d])\p{L}[\p{L}\d]*(?= ?\()/gu;
/** A comma before exactly three digits could be either mark, and is left for the parser to refuse. */
const DECIMAL_COMMA = /^(\W?\d+),(\d{1,2}|\d{4,})$/;

/** As the Plot screen's field holds it, where an algebraic needs no quotes. */
export const equationText = (equation: Value): string =>
  equation.kind === 'algebraic' ? exprSource(equation.expr) : sourceOf(equation);

/** `sin(x)` is `SIN(x)` here, unless the person has a variable called `sin`. */
export function readEquation(text: string, variables: readonly Variable[] = []): Value {
  if (STARTS_AN_OBJECT.test(text)) return plottable(parseObject(text));
  const asCommand = (name: string): string =>
    findCommand(name.toUpperCase()) && !findVariable(variables, name) ? name.toUpperCase() : name;
  return algebraicValue(parseExpr(text.replace(CALLED_NAME, asCommand)));
}

/** Each end is a number, or a sum such as `-2*π`. */
export function readRange(from: string, to: string, angle: AngleMode): Range {
  function readEnd(text: string): Real {
    if (text.trim() === '') fail('badArgumentValue', { code: 'rangeIncomplete' });
    const expr = parseExpr(text.trim().replace(DECIMAL_COMMA, '$1.$2'));
    const end = compile(expr, { angle, recall: () => undefined })?.([0])[0] ?? NaN;
    return Number.isFinite(end) ? realOf(end) : fail('badArgumentValue', { code: 'rangeNeedsNumbers' });
  }
  return rangeOf(readEnd(from), readEnd(to));
}
