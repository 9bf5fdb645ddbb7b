import { callExpr, isCall, type CallExpr, type Expr, type NameExpr } from '../expr';
import { isQuantity, type Value } from '../value';
import { foldExpr } from './foldExpr';
import { exprOf } from './objects';

type Lookup = (name: NameExpr) => Value | undefined;

/** In `Σ(k=a,b,f)` and `∫(a,b,f,k)`, the name k belongs to f and takes no value from outside. */
function withOwnName(call: CallExpr, lookup: Lookup): Expr | undefined {
  if (call.name !== 'Σ' && call.name !== '∫') return undefined;
  const [first, to, body, last] = call.args;
  const [own, from] = isCall(first, '=') ? first.args : [last, first];
  const outside = (expr: Expr): Expr => withValuesPutIn(expr, lookup);
  const inside = withValuesPutIn(body, (name) =>
    own.type === 'name' && own.name === name.name ? undefined : lookup(name),
  );
  const args = last
    ? [outside(from), outside(to), inside, own]
    : [callExpr('=', [own, outside(from)]), outside(to), inside];
  return callExpr(call.name, args);
}

/** Puts in the names that hold a quantity or an algebraic, and works nothing out. */
export const withValuesPutIn = (root: Expr, lookup: Lookup): Expr =>
  foldExpr<Expr>(root, {
    leaf(expr) {
      const value = expr.type === 'name' ? lookup(expr) : undefined;
      return value && (isQuantity(value) || value.kind === 'algebraic') ? exprOf(value) : expr;
    },
    call: (call, args) => callExpr(call.name, args),
    known: (call) => (call.name === 'CONST' ? call : withOwnName(call, lookup)),
  });
