import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DIAGRAMS } from '../../../src/content/diagrams';
import { EXAMPLES } from '../../../src/content/examples';
import { CHAPTERS } from '../../../src/content/manual';
import { PARTS, tapsOf } from '../../../src/content/manual/chapter';
import { readEquation } from '../../../src/engine/plot/fields';
import { readModule } from '../../../src/engine/rpl/module';
import { LOCALES } from '../../../src/engine/settings';

const PICTURES = ['calculator', 'display', 'diagram', 'plot'];
const BLOCKS = [...PICTURES, 'heading', 'text', 'caution', 'points', 'module', 'limits', 'keys', 'lines', 'form'];

// The sums themselves may differ, since the Spanish often works in metric.
const structureOf = ({ id, part, table, examples, blocks }) => ({
  id,
  part,
  table,
  examples,
  blocks: blocks.map(({ type, id, mode, angle, expression, command, points, lines }) => ({
    type,
    command,
    id,
    mode,
    angle,
    expression,
    items: (points ?? lines)?.length,
  })),
});

const proseOf = ({ title, summary, blocks }) =>
  [
    title,
    summary,
    ...blocks.flatMap(({ text, caption, points = [], lines = [] }) => [
      text,
      caption,
      ...points,
      ...lines.map((sum) => sum.caption),
    ]),
  ].filter((text) => text !== undefined);

test('the two languages have the same structure, and no text in common', () => {
  expect(CHAPTERS.es.map(structureOf)).toEqual(CHAPTERS.en.map(structureOf));
  const [english, spanish] = LOCALES.map((locale) => CHAPTERS[locale].flatMap(proseOf));
  expect(spanish).toHaveLength(english.length);
  expect(spanish.filter((text, index) => text === english[index])).toEqual([]);
});

describe.each(LOCALES)('the manual in %s', (locale) => {
  const chapters = CHAPTERS[locale];

  test('has 27 chapters, a file each, in the order of its parts', () => {
    const files = readdirSync(`src/content/manual/${locale}`).filter((name) => name.endsWith('.json'));
    expect(files).toHaveLength(27);
    expect(chapters.map(({ id }) => `${id}.json`).sort()).toEqual(files.sort());
    expect(PARTS.flatMap((part) => chapters.filter((chapter) => chapter.part === part))).toEqual(chapters);
  });

  describe.each(chapters.map((chapter) => [chapter.id, chapter]))('%s', (id, chapter) => {
    const blocksOf = (...types) => chapter.blocks.filter(({ type }) => types.includes(type));

    test('is well formed, and links only to examples that exist', () => {
      expect(blocksOf(...BLOCKS)).toEqual(chapter.blocks);
      expect(proseOf(chapter).filter((text) => text === '' || text.split('`').length % 2 === 0)).toEqual([]);
      expect(EXAMPLES.map((example) => example.id)).toEqual(expect.arrayContaining(chapter.examples));
    });

    test('has a picture, and each of its pictures can be drawn', () => {
      expect(blocksOf(...PICTURES)).not.toEqual([]);
      for (const diagram of blocksOf('diagram')) expect(DIAGRAMS.has(diagram.id)).toBe(true);
      for (const { expression } of blocksOf('plot')) expect(readEquation(expression)).toBeDefined();
      for (const picture of blocksOf('calculator', 'display')) expect(tapsOf(picture, locale)).not.toEqual([]);
    });
  });

  test('prints a module that imports whole', () => {
    const { text } = chapters.flatMap(({ blocks }) => blocks).find(({ type }) => type === 'module');
    const { programs, skipped } = readModule(text);
    expect(programs).toHaveLength(2);
    expect(skipped).toEqual([]);
  });
});
