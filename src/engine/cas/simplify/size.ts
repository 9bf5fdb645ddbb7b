import { isCall, type Expr } from '../../expr';
import { keyOf, type Sum } from '../form/sum';
import { toExpr } from '../form/toExpr';

/** A number this long weighs as much as two short ones. */
const DIGITS_PER_SYMBOL = 10;

function symbolsIn(expr: Expr): number {
  if (expr.type === 'number') return 1 + Math.floor(expr.text.length / DIGITS_PER_SYMBOL);
  if (expr.type !== 'call') return 1;
  const { name, args } = expr;
  let count = name === '+' || name === '*' ? args.length - 1 : 1;
  for (let i = 0; i < args.length; i++) {
    count += symbolsIn(args[i]) - Number(name === '+' && i > 0 && isCall(args[i], 'NEG'));
  }
  return count;
}

/** The first of each set of equal forms. */
export function distinct(forms: readonly Sum[]): readonly Sum[] {
  if (forms.length < 2) return forms;
  const keys = forms.map(keyOf);
  return forms.filter((_, place) => keys.indexOf(keys[place]) === place);
}

/** The form with the fewest numbers, names and operators as it is written, or the first such. */
export function smallest(forms: readonly Sum[]): Sum {
  const different = distinct(forms);
  if (different.length === 1) return different[0];
  const sizes = different.map((form) => symbolsIn(toExpr(form)));
  return different[sizes.indexOf(Math.min(...sizes))];
}
