import type { Shape, ShapeKind, Stroke } from '../../content/diagrams/diagram';
import { arc, axisOf, onCircle, pointsOf, through, times, type Axis, type Point } from './geometry';

export interface Outline {
  readonly d?: string;
  /** Arrowheads, filled in the colour of the line. */
  readonly heads?: string;
  readonly stroke?: Stroke;
  /** The label stands just beyond the first point, on the side of the second. */
  readonly labelBeside?: readonly [Point, Point];
}

const HEAD = 8;
const TICK = 4;
const PART = 36;

const head = ({ at, length }: Axis): string =>
  `${through(at(length), at(length - HEAD, 3.4), at(length - HEAD, -3.4))}Z`;

const beside = ({ at, length }: Axis, left: number): Outline['labelBeside'] => [
  at(length / 2, left),
  at(length / 2, left + (left < 0 ? -1 : 1)),
];

const ellipse = (x: number, y: number, across: number, down: number): string =>
  `M${x - across} ${y}A${across} ${down} 0 0 0 ${x + across} ${y}A${across} ${down} 0 0 0 ${x - across} ${y}Z`;

function zigzag(at: Axis['at'], from: number, to: number, peaks: number, height: number): Point[] {
  const tips = times(peaks, (peak) => at(from + ((peak + 0.5) * (to - from)) / peaks, peak % 2 ? -height : height));
  return [at(from), ...tips, at(to)];
}

/** A circuit symbol in the middle of its wire. `body` draws it about its own centre. */
function part(width: number, height: number, body: (at: Axis['at']) => string): (shape: Shape) => Outline {
  return (shape) => {
    const axis = axisOf(shape.at);
    const at: Axis['at'] = (along, left) => axis.at(axis.length / 2 + along, left);
    const leads = through(axis.at(0), at(-width / 2)) + through(at(width / 2), axis.at(axis.length));
    return { d: leads + body(at), labelBeside: beside(axis, height) };
  };
}

const plate = (at: Axis['at'], along: number, half: number): string => through(at(along, half), at(along, -half));

export const OUTLINES: Readonly<Record<ShapeKind, (shape: Shape) => Outline>> = {
  line: ({ at }) => ({ d: through(...pointsOf(at)), labelBeside: beside(axisOf(at), 0) }),
  polygon: ({ at }) => ({ d: `${through(...pointsOf(at))}Z` }),
  rect: ({ at: [x, y, width, height] }) => ({ d: `M${x} ${y}h${width}v${height}h${-width}Z` }),
  circle: ({ at: [x, y, radius] }) => ({ d: ellipse(x, y, radius, radius) }),
  ellipse: ({ at: [x, y, across, down] }) => ({ d: ellipse(x, y, across, down) }),
  path: ({ d }) => ({ d }),
  label: () => ({}),

  arrow({ at }) {
    const axis = axisOf(at);
    const d = through(axis.at(0), axis.at(axis.length - HEAD / 2));
    return { d, heads: head(axis), labelBeside: beside(axis, 1) };
  },

  dimension({ at }) {
    const axis = axisOf(at);
    const offset = at[4] ?? 0;
    const side = offset < 0 ? -1 : 1;
    const near = offset === 0 ? -TICK : side * 3;
    const witness = (along: number): string => through(axis.at(along, near), axis.at(along, offset + side * TICK));
    const d = through(axis.at(0, offset), axis.at(axis.length, offset)) + witness(0) + witness(axis.length);
    return { d, stroke: 'thin', labelBeside: beside(axis, offset + (axis.length < 40 ? side * TICK : 0)) };
  },

  angle({ at: [x, y, radius, from, to] }) {
    const middle = (distance: number): Point => onCircle([x, y], distance, (from + to) / 2);
    return { d: arc([x, y], radius, from, to), stroke: 'thin', labelBeside: [middle(radius), middle(radius + 1)] };
  },

  turn(shape) {
    const [x, y, radius, from, to] = shape.at;
    const neck = to - Math.sign(to - from) * (HEAD / radius) * (180 / Math.PI);
    const tip = axisOf([...onCircle([x, y], radius, neck), ...onCircle([x, y], radius, to)]);
    return { ...OUTLINES.angle(shape), d: arc([x, y], radius, from, neck), heads: head(tip), stroke: 'solid' };
  },

  square({ at: [x, y, degrees] }) {
    const { at } = axisOf([x, y, ...onCircle([x, y], 1, degrees)]);
    return { d: through(at(9), at(9, 9), at(0, 9)), stroke: 'thin' };
  },

  ground(shape) {
    const { at, length } = axisOf(shape.at);
    const hatches = times(Math.floor(length / 8), (hatch) => through(at(hatch * 8 + 7), at(hatch * 8 + 1, -6)));
    return { d: through(at(0), at(length)) + hatches.join(''), stroke: 'thin' };
  },

  wave(shape) {
    const { at, length } = axisOf(shape.at);
    const [height, cycles] = shape.at.slice(4);
    const count = Math.ceil(cycles * 32);
    const point = (step: number): Point =>
      at((step * length) / count, height * Math.sin((2 * Math.PI * cycles * step) / count));
    return { d: through(...times(count + 1, point)) };
  },

  spring(shape) {
    const axis = axisOf(shape.at);
    const coils = zigzag(axis.at, 8, axis.length - 8, 10, 8);
    return { d: through(axis.at(0), ...coils, axis.at(axis.length)), labelBeside: beside(axis, 8) };
  },

  resistor: part(PART, 6, (at) => through(...zigzag(at, -PART / 2, PART / 2, 6, 6))),
  capacitor: part(8, 12, (at) => plate(at, -4, 12) + plate(at, 4, 12)),
  battery: part(8, 13, (at) => plate(at, -4, 6) + plate(at, 4, 13)),
  coil: part(PART, 7, (at) =>
    times(4, (loop) => {
      const centre = ((loop - 1.5) * PART) / 4;
      const point = (step: number): Point =>
        at(centre - (PART / 8) * Math.cos((step * Math.PI) / 10), 7 * Math.sin((step * Math.PI) / 10));
      return through(...times(11, point));
    }).join(''),
  ),
};
