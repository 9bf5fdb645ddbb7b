import { fail } from '../errors';
import type { Value } from '../value';

/** The variable that holds what is plotted. */
export const EQ = 'EQ';

const MOST_FUNCTIONS = 8;

export const functionsIn = (equation: Value): readonly Value[] =>
  equation.kind === 'list' ? equation.items : [equation];

/** Refuses all but an algebraic, a program, a constant or a list of them. */
export function plottable(equation: Value): Value {
  const functions = functionsIn(equation);
  if (functions.some(({ kind }) => kind === 'string' || kind === 'list')) {
    fail('badArgumentType', { code: 'notPlottable' });
  }
  if (functions.length === 0) fail('invalidDimension', { code: 'notPlottable' });
  if (functions.length > MOST_FUNCTIONS) fail('invalidDimension', { code: 'tooManyCurves', most: MOST_FUNCTIONS });
  return equation;
}
