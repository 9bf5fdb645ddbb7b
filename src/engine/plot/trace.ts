import type { Task } from '../rpl/machine';
import type { Range } from '../state';
import { spanOf } from './range';
import type { Sampler, Samples } from './sampler';

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Points that one stroke of the pen joins. */
export type Stroke = readonly Point[];

/** A point in a chain from left to right. Its y is NaN where the curve has none. */
interface Link extends Point {
  next: Link | undefined;
  /** The curve jumps between here and the next point. */
  jumps: boolean;
}

/** Three points in a row that are not on one straight line. */
type Bend = Readonly<Record<'left' | 'middle' | 'right', Link>>;

type Half = Omit<Bend, 'middle'>;

/** A bend of less than this share of the y range can't be seen. */
const TOLERANCE = 1 / 1000;
/** Nor can one of less than this share of the rise across it, since the points are only a pixel or two apart. */
const STEEP_TOLERANCE = 0.1;
/** A bend that is still there after so many halvings is a jump or a pole. */
const HALVINGS = 30;
/** With more bends than this, only the steeper half of each is followed, so that their number stops growing. */
const MOST_BENDS = 400;

/** True where only some of the three are undefined, so that the edge of a gap is found too. */
function isBend(left: number, middle: number, right: number, tolerance: number): boolean {
  const sag = Math.abs(middle - (left + right) / 2);
  if (sag <= tolerance || sag <= STEEP_TOLERANCE * Math.abs(right - left)) return false;
  return !(Number.isNaN(left) && Number.isNaN(middle) && Number.isNaN(right));
}

/** The edge of a gap counts as steepest. */
const steepness = (from: Point, to: Point): number =>
  Number.isNaN(from.y) === Number.isNaN(to.y) ? Math.abs(to.y - from.y) || 0 : Infinity;

function halvesOf(bends: readonly Bend[]): Half[] {
  const halves: Half[] = [];
  const followsBoth = bends.length <= MOST_BENDS;
  for (const { left, middle, right } of bends) {
    const followsLeft = followsBoth || steepness(left, middle) > steepness(middle, right);
    if (followsLeft) halves.push({ left, right: middle });
    if (followsBoth || !followsLeft) halves.push({ left: middle, right });
  }
  return halves;
}

function strokesFrom(first: Link, [floor, ceiling]: Range): Stroke[] {
  const strokes: Point[][] = [];
  let stroke: Point[] | undefined;
  for (let link: Link | undefined = first; link; link = link.next) {
    const { x, y, next, jumps } = link;
    const isOutOfSight = y === floor || y === ceiling;
    const staysOutOfSight = isOutOfSight && next?.y === y;
    if (Number.isNaN(y)) stroke = undefined;
    else if (stroke) stroke.push({ x, y });
    else if (!staysOutOfSight) strokes.push((stroke = [{ x, y }]));
    if (jumps || staysOutOfSight) stroke = undefined;
  }
  return strokes;
}

/** Adds points to even samples wherever the curve bends, and lifts the pen at gaps, jumps and poles. */
export function* trace(sampler: Sampler, { xs, ys }: Samples, yRange: Range): Task<Stroke[]> {
  const tolerance = spanOf(yRange) * TOLERANCE;
  // One more screen is traced above and below, for a drag to bring into view.
  const floor = yRange[0] - spanOf(yRange);
  const ceiling = yRange[1] + spanOf(yRange);

  function linkAt(x: number, y: number, next: Link | undefined): Link {
    if (y >= floor && y <= ceiling) return { x, y, next, jumps: false };
    return { x, y: Number.isFinite(y) ? Math.max(floor, Math.min(ceiling, y)) : NaN, next, jumps: false };
  }

  let bends: Bend[] = [];
  let first = linkAt(xs[xs.length - 1], ys[xs.length - 1], undefined);
  for (let index = xs.length - 2; index > 0; index -= 2) {
    const right = first;
    const middle = linkAt(xs[index], ys[index], right);
    first = linkAt(xs[index - 1], ys[index - 1], middle);
    if (isBend(first.y, middle.y, right.y, tolerance)) bends.push({ left: first, middle, right });
  }

  for (let round = 0; round < HALVINGS && bends.length > 0; round++) {
    const halves = halvesOf(bends);
    const middles = halves.map(({ left, right }) => (left.x + right.x) / 2);
    const heights = yield* sampler(middles);
    bends = [];
    halves.forEach(({ left, right }, index) => {
      const middle = linkAt(middles[index], heights[index], right);
      left.next = middle;
      if (isBend(left.y, middle.y, right.y, tolerance)) bends.push({ left, middle, right });
    });
  }

  for (const { left, middle, right } of bends) {
    left.jumps = Math.abs(middle.y - left.y) > tolerance;
    middle.jumps = Math.abs(right.y - middle.y) > tolerance;
  }
  return strokesFrom(first, [floor, ceiling]);
}
