import { failPastLimit } from '../errors';
import type { CallExpr, Expr } from '../expr';
import { LIMITS } from '../limits';
import type { ListValue, Value } from '../value';
import { foldExpr } from './foldExpr';
import { hasOwnBrackets, layOut, needsBrackets, shedsBrackets } from './layout';
import { partsOf } from './program';
import { bareWordOf, exprSource, sourceOf } from './source';

/** An object's size as text, found without writing the text, which a loop could have made enormous. */
interface Extent {
  readonly length: number;
  /** Of brackets inside one another. */
  readonly depth: number;
  /** In a list, how many items reach that depth. */
  readonly deepest: number;
}

/** By list, program code or call. Objects never change, so each is measured once. */
const measured = new WeakMap<object, Extent>();

const EMPTY_BRACKETS: Extent = { length: '{ }'.length, depth: 1, deepest: 0 };

const flat = (length: number): Extent => ({ length, depth: 0, deepest: 0 });

function partExtent(part: string | Value): Extent {
  return typeof part === 'string' ? flat(part.length) : extentOf(part);
}

/** Brackets with parts put in, or with a sign of -1 taken out. */
function withParts(extent: Extent, parts: readonly (string | Value)[], sign: 1 | -1): Extent {
  let { length, depth, deepest } = extent;
  for (const part of parts) {
    const inner = partExtent(part);
    length += sign * (inner.length + 1);
    if (inner.depth + 1 > depth) [depth, deepest] = [inner.depth + 1, 0];
    if (inner.depth + 1 === depth) deepest += sign;
  }
  return { length, depth, deepest };
}

const withItems = (extent: Extent, items: readonly Value[], sign: 1 | -1): Extent =>
  withParts(
    extent,
    items.map((item) => bareWordOf(item) ?? item),
    sign,
  );

function callExtent(call: CallExpr, parts: readonly Extent[]): Extent {
  let length = layOut(call, new Array<string>(parts.length).fill('')).length;
  let depth = 0;
  parts.forEach((part, place) => {
    const sheds = shedsBrackets(call, place);
    length += part.length - (sheds ? '-()'.length : 0);
    depth = Math.max(depth, part.depth + Number(needsBrackets(call, place)) - Number(sheds));
  });
  return remembered(call, { length, depth: depth + Number(hasOwnBrackets(call)), deepest: 0 });
}

const exprExtent = (root: Expr): Extent =>
  foldExpr(root, {
    leaf: (expr) => flat(expr.type === 'number' ? expr.text.length : exprSource(expr).length),
    call: callExtent,
    known: (call) => measured.get(call),
  });

function remembered(key: object, extent: Extent): Extent {
  measured.set(key, extent);
  return extent;
}

function extentOf(value: Value): Extent {
  switch (value.kind) {
    case 'string':
      return flat(value.text.length + '""'.length);
    case 'algebraic': {
      const inner = exprExtent(value.expr);
      return { ...inner, length: inner.length + "''".length };
    }
    case 'list':
      return measured.get(value) ?? remembered(value, withItems(EMPTY_BRACKETS, value.items, 1));
    case 'program': {
      const { code } = value.body;
      return measured.get(code) ?? remembered(code, withParts(EMPTY_BRACKETS, partsOf(value.body), 1));
    }
    default:
      return flat(sourceOf(value).length);
  }
}

function check({ length, depth }: Extent): void {
  if (length > LIMITS.textLength) failPastLimit('textLength');
  if (depth > LIMITS.nesting) failPastLimit('nesting');
}

export function withinLimits<Kind extends Value>(value: Kind): Kind {
  if (value.kind !== 'real' && value.kind !== 'unit') check(extentOf(value));
  return value;
}

interface ListChange {
  readonly from: ListValue;
  readonly added?: readonly Value[];
  readonly removed?: readonly Value[];
}

/** Measures a list by how it differs from another, so that a small change to a long list stays cheap. */
export function measuredBy(list: ListValue, { from, added = [], removed = [] }: ListChange): ListValue {
  const extent = withItems(withItems(extentOf(from), added, 1), removed, -1);
  if (extent.deepest > 0) remembered(list, extent);
  return list;
}

/** Measures a call by another that is written the same. */
export function measuredAs(call: CallExpr, twin: CallExpr): CallExpr {
  remembered(call, exprExtent(twin));
  return call;
}

/** Collects a list, and refuses it as soon as it is too large. */
export class ListBuilder {
  private readonly items: Value[] = [];
  private extent = EMPTY_BRACKETS;

  add(items: readonly Value[]): void {
    this.extent = withItems(this.extent, items, 1);
    check(this.extent);
    for (const item of items) this.items.push(item);
  }

  finish(): ListValue {
    const list: ListValue = { kind: 'list', items: this.items };
    remembered(list, this.extent);
    return list;
  }
}
