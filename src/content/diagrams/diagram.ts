import type { Translated } from '../../engine/settings';

/** Every diagram is this wide, with y running down from its top left corner. */
export const DIAGRAM_WIDTH = 320;

/** `subject` is what the problem is about, `strong` the piece that it asks for, and `support` whatever holds them. */
export type Fill = 'none' | 'subject' | 'strong' | 'support' | 'paper' | 'ink';

export type Stroke = 'none' | 'solid' | 'thin' | 'dashed' | 'bold' | 'accent';

/** docs/examples.md says what the numbers in `at` mean for each kind. */
export type ShapeKind =
  | 'line'
  | 'polygon'
  | 'rect'
  | 'circle'
  | 'ellipse'
  | 'path'
  | 'arrow'
  | 'dimension'
  | 'angle'
  | 'turn'
  | 'square'
  | 'ground'
  | 'wave'
  | 'spring'
  | 'resistor'
  | 'capacitor'
  | 'coil'
  | 'battery'
  | 'label';

export interface Shape {
  readonly kind: ShapeKind;
  readonly at: readonly number[];
  /** SVG path data, for a `path`. */
  readonly d?: string;
  /** A letter of the formula card. */
  readonly label?: string;
  readonly fill?: Fill;
  readonly stroke?: Stroke;
  /** How many there are in all, and the step in x and y from each to the next. */
  readonly repeat?: readonly number[];
}

export interface Diagram {
  readonly height: number;
  /** What the picture shows, for someone who cannot see it. */
  readonly description: Translated;
  readonly shapes: readonly Shape[];
}
