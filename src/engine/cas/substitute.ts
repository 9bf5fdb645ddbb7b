import { callExpr, isCall, nameExpr, namesIn, type CallExpr, type Expr, type NameExpr } from '../expr';

/** `Σ(k=1,n,f)` or `∫(a,b,f,x)`, whose body has a name of its own. */
export interface Binder {
  readonly name: 'Σ' | '∫';
  readonly dummy: NameExpr;
  readonly from: Expr;
  readonly to: Expr;
  readonly body: Expr;
}

export function binderOf({ name, args }: CallExpr): Binder | undefined {
  if (name === '∫' && args[3].type === 'name')
    return { name, dummy: args[3], from: args[0], to: args[1], body: args[2] };
  if (name !== 'Σ' || !isCall(args[0], '=')) return undefined;
  const [dummy, from] = args[0].args;
  return dummy.type === 'name' ? { name, dummy, from, to: args[1], body: args[2] } : undefined;
}

export const binderExpr = ({ name, dummy, from, to, body }: Binder): CallExpr =>
  callExpr(name, name === '∫' ? [from, to, body, dummy] : [callExpr('=', [dummy, from]), to, body]);

/** The names on which an expression's value depends, which the index of a `Σ` is not. */
export function freeNames(expr: Expr, found: Set<string> = new Set()): Set<string> {
  if (expr.type === 'name') found.add(expr.name);
  if (expr.type !== 'call' || expr.name === 'CONST') return found;
  const binder = binderOf(expr);
  for (const arg of binder ? [binder.from, binder.to] : expr.args) freeNames(arg, found);
  if (binder) for (const name of freeNames(binder.body)) if (name !== binder.dummy.name) found.add(name);
  return found;
}

function substituteInBinder(binder: Binder, values: ReadonlyMap<string, Expr>): Expr {
  const inBody = new Map(values);
  inBody.delete(binder.dummy.name);
  const taken = new Set<string>();
  for (const value of inBody.values()) freeNames(value, taken);
  let dummy = binder.dummy;
  if (taken.has(dummy.name)) {
    namesIn(binder.body, taken);
    for (let number = 1; taken.has(dummy.name); number++) dummy = nameExpr(`k${number}`);
    inBody.set(binder.dummy.name, dummy);
  }
  const [from, to] = [binder.from, binder.to].map((end) => substitute(end, values));
  return binderExpr({ name: binder.name, dummy, from, to, body: substitute(binder.body, inBody) });
}

/** Puts in all the values at once, and changes nothing else. */
export function substitute(expr: Expr, values: ReadonlyMap<string, Expr>): Expr {
  if (expr.type === 'name') return values.get(expr.name) ?? expr;
  if (expr.type !== 'call' || expr.name === 'CONST') return expr;
  const binder = binderOf(expr);
  if (binder) return substituteInBinder(binder, values);
  return { ...expr, args: expr.args.map((arg) => substitute(arg, values)) };
}
