import type { CallExpr, Expr } from '../../expr';

interface Folder<Result> {
  leaf(expr: Exclude<Expr, CallExpr>): Result;
  call(expr: CallExpr, parts: Result[]): Result;
  /** A result that spares going down into the call. */
  known?(expr: CallExpr): Result | undefined;
}

/** Works from the leaves up with no recursion, because `a/b/c/…` is a deep tree with no brackets to limit it. */
export function foldExpr<Result>(root: Expr, folder: Folder<Result>): Result {
  if (root.type !== 'call') return folder.leaf(root);
  const results: Result[] = [];
  const open: { call: CallExpr; first: number }[] = [];
  for (let expr: Expr = root; ;) {
    const result = expr.type === 'call' ? folder.known?.(expr) : folder.leaf(expr);
    if (result !== undefined) results.push(result);
    else if (expr.type === 'call') open.push({ call: expr, first: results.length });

    let inner = open.at(-1);
    while (inner && results.length - inner.first === inner.call.args.length) {
      results.push(folder.call(inner.call, results.splice(inner.first)));
      open.pop();
      inner = open.at(-1);
    }
    if (!inner) return results[0];
    expr = inner.call.args[results.length - inner.first];
  }
}
