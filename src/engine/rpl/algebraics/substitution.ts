import { substitute } from '../../cas/substitute';
import type { Expr, NameExpr } from '../../expr';
import { isQuantity, type Value } from '../../value';
import { exprOf } from '../objects';
import { foldExpr } from './foldExpr';

/** Puts in the names that hold a quantity or an algebraic, and works nothing out. */
export function withValuesPutIn(root: Expr, lookUp: (name: NameExpr) => Value | undefined): Expr {
  const values = new Map<string, Expr>();
  const note = (leaf: Expr): null => {
    if (leaf.type !== 'name') return null;
    const value = lookUp(leaf);
    if (value && (isQuantity(value) || value.kind === 'algebraic')) values.set(leaf.name, exprOf(value));
    return null;
  };
  foldExpr(root, { leaf: note, call: note });
  return substitute(root, values);
}
