import { callExpr, type CallExpr, type Expr, type NameExpr } from '../../expr';
import type { AlgebraicValue, ListValue, Value } from '../../value';
import { foldExpr } from '../algebraics/foldExpr';
import { algebraicValue, listValue } from '../objects';

export interface Local {
  readonly name: string;
  /** Gone once its `→` or `FOR` has ended. */
  value: Value | undefined;
  readonly outer: Scope;
  /** How many runs of `STR→` were open when it began. */
  readonly texts: number;
  /** In place of a name and an `outer`, all the locals that can be seen from here. */
  readonly around?: ReadonlyMap<string, Local>;
}

/** The innermost of the locals that a piece of text can see. */
export type Scope = Local | undefined;

/** A name that goes on meaning its local wherever it is passed. */
type LocalName = (NameExpr | CallExpr) & { readonly local?: Local };

export function findLocal(scope: Scope, name: string): Local | undefined {
  let local = scope;
  while (local && (local.name !== name || !local.value)) local = local.outer ?? local.around?.get(name);
  return local;
}

/** The same locals as one link, so that a recursion through `STR→` does not make an ever longer chain. */
export function flattened(scope: Scope): Scope {
  if (!scope?.outer) return scope;
  const chain: Local[] = [];
  for (let local: Scope = scope; local; local = local.outer) chain.push(local);
  const around = new Map(chain[chain.length - 1].around);
  for (const local of chain.reverse()) if (local.value) around.set(local.name, local);
  return { name: '', value: undefined, outer: undefined, texts: 0, around };
}

export const localOf = ({ name, local }: LocalName): Local | undefined => findLocal(local, name);

function tiedTo(expr: Expr, localFor: (name: string) => Local | undefined): Expr {
  const tied = (named: LocalName, before: LocalName): LocalName => {
    const local = localFor(named.name) ?? before.local;
    return local ? { ...named, local } : named;
  };
  return foldExpr<Expr>(expr, {
    leaf: (leaf) => (leaf.type === 'name' ? tied(leaf, leaf) : leaf),
    call: (call, args) => tied(callExpr(call.name, args), call),
  });
}

/** An algebraic with the locals around it. Most are only evaluated, which needs no copy with its names tied. */
class EnclosedAlgebraic implements AlgebraicValue {
  readonly kind = 'algebraic';
  private tied: Expr | undefined = undefined;

  constructor(
    readonly written: Expr,
    readonly scope: Scope,
  ) {}

  get expr(): Expr {
    return (this.tied ??= tiedTo(this.written, (name) => findLocal(this.scope, name)));
  }
}

export function scopeOf(value: Value): Scope {
  if (value.kind === 'program') return value.body.scope;
  return value instanceof EnclosedAlgebraic ? value.scope : undefined;
}

/** The expression to evaluate in `scopeOf(value)`. */
export const asWritten = (value: AlgebraicValue): Expr =>
  value instanceof EnclosedAlgebraic ? value.written : value.expr;

const listsOfData = new WeakSet<ListValue>();

function isData(value: Value): boolean {
  if (value.kind !== 'list') return value.kind !== 'program' && value.kind !== 'algebraic';
  if (!listsOfData.has(value) && value.items.every(isData)) listsOfData.add(value);
  return listsOfData.has(value);
}

/** Ties an object to the locals around the place where it is written. */
export function enclosed(value: Value, scope: Scope): Value {
  if (!scope) return value;
  if (value.kind === 'algebraic') return new EnclosedAlgebraic(value.expr, scope);
  if (value.kind === 'program') return { kind: 'program', body: { ...value.body, scope } };
  return value.kind === 'list' && !isData(value) ? listValue(value.items.map((item) => enclosed(item, scope))) : value;
}

/** Algebra writes its results afresh, so their names are tied again to the locals that its arguments meant. */
export function withLocalsOf(result: Value, args: readonly Value[]): Value {
  if (result.kind !== 'algebraic' && result.kind !== 'list') return result;
  const locals = new Map<string, Local>();
  const note = (expr: Expr): null => {
    const local = 'name' in expr && localOf(expr);
    if (local) locals.set(local.name, local);
    return null;
  };
  for (const arg of args) if (arg.kind === 'algebraic') foldExpr(arg.expr, { leaf: note, call: note });
  const tied = (value: Value): Value => {
    if (value.kind === 'list') return listValue(value.items.map(tied));
    return value.kind === 'algebraic' ? algebraicValue(tiedTo(value.expr, (name) => locals.get(name))) : value;
  };
  return locals.size === 0 ? result : tied(result);
}
