import type { Diagram, Fill, Shape, Stroke } from '../../content/diagrams/diagram';
import type { ColorName } from '../ui';
import { times, type Point } from './geometry';
import { OUTLINES } from './shapes';

export const LETTER_SIZE = 15;
export const SUBSCRIPT_SIZE = 11;
export const SUBSCRIPT_DROP = 3;
const LETTER_GAP = 4;
const LETTER_WIDTH = 0.7;

interface Pen {
  readonly stroke?: ColorName;
  readonly width?: number;
  readonly dashes?: string;
}

export interface DrawnPath extends Pen {
  readonly d: string;
  readonly fill?: ColorName;
  readonly shift: Point;
}

/** Centred on x, with its baseline at y. */
export interface DrawnLetter {
  readonly text: string;
  readonly subscript: string;
  readonly x: number;
  readonly y: number;
}

const PENS: Readonly<Record<Stroke, Pen>> = {
  none: {},
  solid: { stroke: 'ink', width: 1.5 },
  thin: { stroke: 'ink', width: 0.9 },
  dashed: { stroke: 'dim', width: 1.1, dashes: '4 3' },
  bold: { stroke: 'ink', width: 3 },
  accent: { stroke: 'mark', width: 2 },
};

const FILLS: Readonly<Record<Fill, ColorName | undefined>> = {
  none: undefined,
  subject: 'highlight',
  strong: 'tape',
  support: 'track',
  paper: 'panel',
  ink: 'ink',
};

function pathsOf(shape: Shape): DrawnPath[] {
  const { d, heads, stroke = 'solid' } = OUTLINES[shape.kind](shape);
  const pen = PENS[shape.stroke ?? stroke];
  const [count, stepX, stepY] = shape.repeat ?? [1, 0, 0];
  const [x, y] = shape.kind === 'path' ? shape.at : [0, 0];
  return times(count, (copy): Point => [x + copy * stepX, y + copy * stepY]).flatMap((shift) => [
    ...(d ? [{ ...pen, d, fill: FILLS[shape.fill ?? 'none'], shift }] : []),
    ...(heads ? [{ d: heads, fill: pen.stroke, shift }] : []),
  ]);
}

function lettersOf(shape: Shape): DrawnLetter[] {
  if (!shape.label) return [];
  const text = shape.label.replace(/(?<=\p{L})\d+$/u, '');
  const subscript = shape.label.slice(text.length);
  const [[x, y], towards] = OUTLINES[shape.kind](shape).labelBeside ?? [shape.at, shape.at];
  const [dx, dy] = [towards[0] - x, towards[1] - y];
  const halfWidth = (LETTER_WIDTH * (text.length * LETTER_SIZE + subscript.length * SUBSCRIPT_SIZE)) / 2;
  const clearance = LETTER_GAP + Math.abs(dx) * halfWidth + (Math.abs(dy) * LETTER_SIZE) / 2;
  return [{ text, subscript, x: x + dx * clearance, y: y + dy * clearance + LETTER_SIZE / 3 }];
}

export function drawingOf({ shapes }: Diagram): { paths: DrawnPath[]; letters: DrawnLetter[] } {
  return { paths: shapes.flatMap(pathsOf), letters: shapes.flatMap(lettersOf) };
}
