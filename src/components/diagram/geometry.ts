export type Point = readonly [x: number, y: number];

const written = ([x, y]: Point): string => `${+x.toFixed(2)} ${+y.toFixed(2)}`;

export const through = (...points: Point[]): string => `M${points.map(written).join('L')}`;

export const pointsOf = (numbers: readonly number[]): Point[] =>
  Array.from({ length: numbers.length / 2 }, (_, index) => [numbers[2 * index], numbers[2 * index + 1]]);

/** Degrees run anticlockwise from the right, as on paper. */
export function onCircle([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y - radius * Math.sin(radians)];
}

export function arc(centre: Point, radius: number, from: number, to: number): string {
  const flags = `${Math.abs(to - from) > 180 ? 1 : 0} ${to > from ? 0 : 1}`;
  return `M${written(onCircle(centre, radius, from))}A${radius} ${radius} 0 ${flags} ${written(onCircle(centre, radius, to))}`;
}

export interface Axis {
  readonly length: number;
  /** The point that is `along` the axis from its start, and `left` of it as one travels. */
  at(along: number, left?: number): Point;
}

export function axisOf([x1, y1, x2, y2]: readonly number[]): Axis {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(x2 - x1) / length, (y2 - y1) / length];
  return { length, at: (along, left = 0) => [x1 + dx * along + dy * left, y1 + dy * along - dx * left] };
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
