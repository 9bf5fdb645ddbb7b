import { beside, inkOf, wrapped, type Alignment, type Box, type Glyphs, type Placed, type Stroke } from './boxes';
import type { Part, Row } from './parts';
import * as shapes from './shapes';

interface Style extends shapes.Type {
  /** The width at which lines wrap. */
  readonly room: number;
  /** Powers of powers shrink no further than this. */
  readonly smallest: number;
}

export interface Layout {
  readonly width: number;
  readonly height: number;
  readonly ink: readonly Placed<Glyphs | Stroke>[];
}

const SCRIPT_SCALE = 0.7;
const LEADING = 0.3;
/** Around the whole, for the overhang of italics and accents. */
const MARGIN = 0.1;
/** Added to the cost of breaking a line, for each pair of brackets around the break. */
const BRACKET_COST = 3;

const smaller = (style: Style): Style => ({ ...style, size: Math.max(style.smallest, style.size * SCRIPT_SCALE) });

/** Leaves so many ems of the line to what stands around a part. */
const inset = (style: Style, ems: number): Style => ({
  ...style,
  room: Math.max(4 * style.size, style.room - ems * style.size),
});

function boxesOfPart(part: Part, previous: Box, style: Style): Box[] {
  switch (part.type) {
    case 'text':
      return [shapes.glyphs(part.text, part.italic ?? false, style)];
    case 'gap':
      return [{ ...shapes.blank(part.width * style.size), breakCost: part.breakCost }];
    case 'fraction':
      return [shapes.fraction(block(part.top, inset(style, 1.6)), block(part.bottom, inset(style, 1.6)), style)];
    case 'radical': {
      const index = part.index && block(part.index, smaller(smaller(style)));
      return [shapes.radical(block(part.body, inset(style, 2), 'left'), index, style)];
    }
    case 'brackets':
    case 'bars': {
      const body = boxesOf(part.body, style).map((box) =>
        box.breakCost === undefined ? box : { ...box, breakCost: box.breakCost + BRACKET_COST },
      );
      const [open, close] = (part.type === 'bars' ? shapes.bars : shapes.brackets)(beside(body), style);
      return [open, ...body, close];
    }
    case 'power':
      return [shapes.raised(block(part.body, smaller(inset(style, 2)), 'left'), previous, style)];
    case 'subscript':
      return [shapes.lowered(block(part.body, smaller(style)), style)];
    case 'cases':
      return [
        shapes.cases(
          part.cases.map(([value, when]) => [
            block(value, inset(style, 6), 'left'),
            block(when, inset(style, 6), 'left'),
          ]),
          style,
        ),
      ];
    case 'limits':
      return [shapes.withLimits(part.sign, block(part.from, smaller(style)), block(part.to, smaller(style)), style)];
  }
}

function boxesOf(row: Row, style: Style): Box[] {
  const boxes: Box[] = [];
  for (const part of row) for (const box of boxesOfPart(part, boxes[boxes.length - 1], style)) boxes.push(box);
  return boxes;
}

const block = (row: Row, style: Style, align: Alignment = 'center'): Box =>
  wrapped(boxesOf(row, style), style.room, LEADING * style.size, align);

/** Places a formula in lines no wider than `room`. It comes out wider only where some part has nowhere to break. */
export function layOut(row: Row, type: shapes.Type, room: number, align: Alignment): Layout {
  const margin = MARGIN * type.size;
  const box = block(row, { ...type, room: room - 2 * margin, smallest: 0.56 * type.size }, align);
  return {
    width: box.width + 2 * margin,
    height: box.above + box.below + 2 * margin,
    ink: inkOf(box, margin, margin + box.above),
  };
}
