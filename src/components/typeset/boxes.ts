/** A run of characters. `y` is its baseline. */
export interface Glyphs {
  readonly text: string;
  readonly italic: boolean;
  readonly size: number;
}

/** A stroked SVG path: a fraction bar, a radical sign or a tall bracket. */
export interface Stroke {
  readonly path: string;
  readonly thickness: number;
}

export interface Placed<Item> {
  readonly item: Item;
  readonly x: number;
  readonly y: number;
}

/** A rectangle that stands on a baseline, with y growing downward from there. */
export interface Box {
  readonly width: number;
  readonly above: number;
  readonly below: number;
  readonly ink?: Glyphs | Stroke;
  readonly children?: readonly Placed<Box>[];
  /** It is a gap, at which a line may break. */
  readonly breakCost?: number;
}

export type Alignment = 'left' | 'center' | 'right';

const SHARE_ON_THE_LEFT = { left: 0, center: 0.5, right: 1 };
/** One step of break cost weighs as much as leaving this share of a line empty. */
const BREAK_WEIGHT = 0.15;

export const at = (item: Box, x: number, y: number): Placed<Box> => ({ item, x, y });

export function group(children: readonly Placed<Box>[]): Box {
  let [width, above, below] = [0, 0, 0];
  for (const { item, x, y } of children) {
    width = Math.max(width, x + item.width);
    above = Math.max(above, item.above - y);
    below = Math.max(below, item.below + y);
  }
  return { width, above, below, children };
}

export function beside(boxes: readonly Box[]): Box {
  let end = 0;
  return group(boxes.map((box) => at(box, (end += box.width) - box.width, 0)));
}

/** Where the line that begins at `start` ends: at the best gap that fits, or else at the first one after that. */
function lineEnd(boxes: readonly Box[], start: number, room: number): number {
  let best = { index: boxes.length, score: -Infinity };
  for (let index = start, used = 0; index < boxes.length; index++) {
    const { width, breakCost = Infinity } = boxes[index];
    const score = used / room - breakCost * BREAK_WEIGHT;
    if (score > best.score) best = { index, score };
    used += width;
    if (used > room && best.index < boxes.length) return best.index;
  }
  return boxes.length;
}

/** Sets boxes in as many lines as they need. */
export function wrapped(boxes: readonly Box[], room: number, leading: number, align: Alignment): Box {
  const lines: Box[] = [];
  for (let start = 0, end; start < boxes.length; start = end + 1) {
    end = lineEnd(boxes, start, room);
    lines.push(beside(boxes.slice(start, end)));
  }
  return stacked(lines, leading, align);
}

/** Lines one under another, on the baseline of the first. */
export function stacked(lines: readonly Box[], leading: number, align: Alignment): Box {
  const width = lines.reduce((widest, line) => Math.max(widest, line.width), 0);
  let y = 0;
  return group(
    lines.map((line, index) => {
      if (index > 0) y += lines[index - 1].below + leading + line.above;
      return at(line, (width - line.width) * SHARE_ON_THE_LEFT[align], y);
    }),
  );
}

/** All that there is to draw, in reading order. */
export function inkOf(
  box: Box,
  x: number,
  y: number,
  found: Placed<Glyphs | Stroke>[] = [],
): Placed<Glyphs | Stroke>[] {
  if (box.ink) found.push({ item: box.ink, x, y });
  for (const child of box.children ?? []) inkOf(child.item, x + child.x, y + child.y, found);
  return found;
}
