import { failPastLimit } from '../../errors';
import type { CallExpr, Expr } from '../../expr';
import { LIMITS } from '../../limits';
import { isQuantity, type ListValue, type Quantity, type Value } from '../../value';
import { foldExpr } from '../algebraics/foldExpr';
import { partsOf } from '../program';
import { bareWordOf, leafSource, sourceOf } from '../source';
import { hasOwnBrackets, layOut, needsBrackets, shedsBrackets } from '../syntax/algebraicLayout';
import { makeupOf } from './strings';

/** An object's size as text, found without writing the text, which a loop could have made enormous. */
export interface Extent {
  readonly length: number;
  /** Of brackets inside one another. */
  readonly depth: number;
  /** In a list, how many items reach that depth. */
  readonly deepest: number;
}

/** What a loop makes on every turn carries its own extent, because a weak map that large slows the collector. */
interface MaybeMeasured {
  readonly extent?: Extent;
}

/** By list, program code or expression. Objects never change, so each is measured once. */
const measured = new WeakMap<object, Extent>();

/** A shorter object is quicker to measure again than to remember. */
const SHORT = 40;

const SMALL = { nodes: 2_000, depth: 100, leafLength: 100 };

const EMPTY_BRACKETS: Extent = { length: '{ }'.length, depth: 1, deepest: 0 };

const flat = (length: number): Extent => ({ length, depth: 0, deepest: 0 });

function remembered(key: object, extent: Extent): Extent {
  if (extent.length > SHORT) measured.set(key, extent);
  return extent;
}

/** Brackets with parts put in, or with a sign of -1 taken out. */
function withParts(extent: Extent, parts: readonly (string | Value)[], sign: 1 | -1, inList: boolean = true): Extent {
  let { length, depth, deepest } = extent;
  for (const part of parts) {
    const written = inList && typeof part !== 'string' ? (bareWordOf(part) ?? part) : part;
    const inner = typeof written === 'string' ? flat(written.length) : extentOf(written);
    length += sign * (inner.length + 1);
    if (inner.depth >= depth) deepest = 0;
    depth = Math.max(depth, inner.depth + 1);
    if (inner.depth + 1 === depth) deepest += sign;
  }
  return { length, depth, deepest };
}

function callExtent(call: CallExpr, parts: readonly Extent[]): Extent {
  const blanks = parts.map(() => '');
  let { length } = layOut(call, blanks);
  let depth = 0;
  for (let place = 0; place < parts.length; place++) {
    const sheds = shedsBrackets(call, place);
    length += parts[place].length - (sheds ? '-()'.length : 0);
    depth = Math.max(depth, parts[place].depth + Number(needsBrackets(call, place)) - Number(sheds));
  }
  return { length, depth: depth + Number(hasOwnBrackets(call)), deepest: 0 };
}

const knownExtent = (object: (CallExpr | ListValue) & MaybeMeasured): Extent | undefined =>
  object.extent ?? measured.get(object);

function treeExtent(root: CallExpr): Extent {
  // A small tree that shares its parts can have more leaves than there is time to visit.
  let leaves = 0;
  const leaf = (expr: Expr): Extent => (++leaves > LIMITS.textLength ? failPastLimit('textLength') : exprExtent(expr));
  return remembered(root, foldExpr(root, { leaf, call: callExtent, known: knownExtent }));
}

const exprExtent = (root: Expr): Extent =>
  root.type === 'call' ? (knownExtent(root) ?? treeExtent(root)) : flat(leafSource(root).length);

function quantityLength(quantity: Quantity): number {
  const { kind, magnitude } = quantity;
  const isCount = kind === 'real' && magnitude.e < 9 && magnitude.isInteger();
  return isCount ? magnitude.e + 1 + Number(magnitude.isNegative()) : sourceOf(quantity).length;
}

function extentOf(value: Value): Extent {
  switch (value.kind) {
    case 'string':
      return flat(value.text.length + makeupOf(value).escapes + '""'.length);
    case 'algebraic': {
      const { length, depth } = exprExtent(value.expr);
      return { length: length + "''".length, depth, deepest: 0 };
    }
    case 'list':
      return knownExtent(value) ?? remembered(value, withParts(EMPTY_BRACKETS, value.items, 1));
    case 'program': {
      const { code } = value.body;
      return measured.get(code) ?? remembered(code, withParts(EMPTY_BRACKETS, partsOf(value.body), 1, false));
    }
    default:
      return flat(quantityLength(value));
  }
}

function check({ length, depth }: Extent): void {
  if (length > LIMITS.textLength) failPastLimit('textLength');
  if (depth > LIMITS.nesting) failPastLimit('nesting');
}

/** How many of the nodes are left after this expression's, or less than 0 where it is not small. */
function nodesLeft(expr: Expr, nodes: number, depth: number): number {
  if (expr.type !== 'call') return leafSource(expr).length <= SMALL.leafLength ? nodes - 1 : -1;
  let left = depth < SMALL.depth ? nodes - 1 : -1;
  for (let place = 0; place < expr.args.length && left >= 0; place++) {
    left = nodesLeft(expr.args[place], left, depth + 1);
  }
  return left;
}

/** Tells at a glance that an expression is nowhere near a limit, as nearly all are. */
const isSmall = (root: Expr): boolean => !(root instanceof MeasuredCall) && nodesLeft(root, SMALL.nodes, 0) >= 0;

export function withinLimits<Kind extends Value>(value: Kind): Kind {
  if (isQuantity(value) || (value.kind === 'algebraic' && isSmall(value.expr))) return value;
  check(extentOf(value));
  return value;
}

/** A list's extent after a small change. There is none where the last of its deepest items has gone. */
export function extentAfter(list: ListValue, added: readonly Value[], removed?: readonly Value[]): Extent | undefined {
  const grown = withParts(extentOf(list), added, 1);
  const extent = removed ? withParts(grown, removed, -1) : grown;
  return extent.deepest > 0 ? extent : undefined;
}

/** A call that a loop may go on building upon. */
export class MeasuredCall implements CallExpr {
  readonly type = 'call';
  readonly #extent: Extent;

  /** `writtenAs` are fewer arguments that give the same text. */
  constructor(
    readonly name: string,
    readonly args: readonly Expr[],
    writtenAs: readonly Expr[] = args,
  ) {
    this.#extent = callExtent({ type: 'call', name, args: writtenAs }, writtenAs.map(exprExtent));
  }

  get extent(): Extent {
    return this.#extent;
  }
}

/** Collects a list, and refuses it as soon as it is too large. */
export class ListBuilder {
  private readonly items: Value[] = [];
  private extent = EMPTY_BRACKETS;

  add(items: readonly Value[]): void {
    this.extent = withParts(this.extent, items, 1);
    check(this.extent);
    for (const item of items) this.items.push(item);
  }

  finish(): ListValue {
    const list: ListValue = { kind: 'list', items: this.items };
    remembered(list, this.extent);
    return list;
  }
}
