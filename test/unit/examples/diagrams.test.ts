import { openSync } from 'fontkit';
import { svgPathProperties } from 'svg-path-properties';
import { describe, expect, test } from 'vitest';
import { drawingOf, LETTER_SIZE, SUBSCRIPT_DROP, SUBSCRIPT_SIZE } from '../../../src/components/diagram/drawing';
import { DIAGRAMS } from '../../../src/content/diagrams';
import { DIAGRAM_WIDTH } from '../../../src/content/diagrams/diagram';
import { EXAMPLES } from '../../../src/content/examples';

const CLEARANCE = 2;
const font = openSync('node_modules/@expo-google-fonts/inter/700Bold_Italic/Inter_700Bold_Italic.ttf');

function boxOf({ text, subscript, x, y }) {
  const { advanceWidth, bbox } = font.layout(text);
  const width = (advanceWidth * LETTER_SIZE + font.layout(subscript).advanceWidth * SUBSCRIPT_SIZE) / font.unitsPerEm;
  const [top, bottom] = [bbox.maxY, bbox.minY].map((edge) => y - (edge * LETTER_SIZE) / font.unitsPerEm);
  return {
    name: text + subscript,
    left: x - width / 2 - CLEARANCE,
    right: x + width / 2 + CLEARANCE,
    top: top - CLEARANCE,
    bottom: Math.max(bottom, subscript ? y + SUBSCRIPT_DROP : y) + CLEARANCE,
  };
}

function pointsOn({ d, shift }) {
  return new svgPathProperties(d).getParts().flatMap((part) =>
    Array.from({ length: Math.ceil(part.length / 2) + 1 }, (_, step) => {
      const { x, y } = part.getPointAtLength(Math.min(2 * step, part.length));
      return { x: x + shift[0], y: y + shift[1] };
    }),
  );
}

const holds = (box, { x, y }) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
const meet = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

describe.each(EXAMPLES.filter(({ diagram }) => diagram).map((example) => [example.id, example]))('%s', (_, example) => {
  test('its diagram is lettered as its formula card is', () => {
    const labels = DIAGRAMS.get(example.diagram).shapes.flatMap(({ label }) =>
      /^\p{L}/u.test(label ?? '') ? [label] : [],
    );
    expect(labels.length).toBeGreaterThan(1);
    expect(labels.filter((label) => !example.symbols.some(({ sym }) => sym === label))).toEqual([]);
  });

  test('no letter of its diagram touches a line or a letter, and nothing is cut off', () => {
    const diagram = DIAGRAMS.get(example.diagram);
    const { paths, letters } = drawingOf(diagram);
    const points = paths.flatMap(pointsOn);
    const boxes = letters.map(boxOf);
    const crowded = boxes.filter(
      (box) => points.some((point) => holds(box, point)) || boxes.some((other) => meet(box, other)),
    );
    expect(crowded.map(({ name }) => name)).toEqual([]);

    const page = { left: 1, top: 1, right: DIAGRAM_WIDTH - 1, bottom: diagram.height - 1 };
    const corners = boxes.flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]);
    expect([...points, ...corners].find((point) => !holds(page, point))).toBeUndefined();
  });
});
