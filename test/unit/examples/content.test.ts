import { describe, expect, test } from 'vitest';
import { DIAGRAMS } from '../../../src/content/diagrams';
import { EXAMPLES } from '../../../src/content/examples';
import { CATEGORIES, equationsOf, programOf } from '../../../src/content/examples/example';
import { replay, withResults } from '../../../src/content/replay';
import { namesIn } from '../../../src/engine/expr';
import { nameFault } from '../../../src/engine/rpl/names';
import { parseExpr } from '../../../src/engine/rpl/parseAlgebraic';
import { namedInputs } from '../../../src/engine/rpl/program';
import { sourceOf } from '../../../src/engine/rpl/source';
import { LOCALES } from '../../../src/engine/settings';
import { ANSWERS } from './reference';

/** Four lines on the smallest phone, with the chips and the calculator still in view. */
const LONGEST_CAPTION = 150;

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the collection', () => {
  test('has 190 examples, 91 of them with a diagram of their own', () => {
    const counts = CATEGORIES.map((category) => EXAMPLES.filter((example) => example.category === category).length);
    expect(counts).toEqual([50, 12, 12, 20, 10, 86]);
    expect(EXAMPLES.flatMap(({ diagram }) => diagram ?? []).sort()).toEqual([...DIAGRAMS.keys()].sort());
    expect(DIAGRAMS.size).toBe(91);
  });

  test('repeats no id, title, program or diagram', () => {
    expect(repeated(EXAMPLES.map(({ id }) => id))).toEqual([]);
    expect(repeated(EXAMPLES.flatMap(({ title }) => [title.en, title.es]))).toEqual([]);
    expect(repeated(EXAMPLES.map(({ programName }) => programName))).toEqual([]);
    expect(repeated(EXAMPLES.map((example) => sourceOf(programOf(example).value)))).toEqual([]);
    expect(repeated([...DIAGRAMS.values()].map(({ shapes }) => JSON.stringify(shapes)))).toEqual([]);
  });
});

describe.each(EXAMPLES.map((example) => [example.id, example]))('%s', (id, example) => {
  const { title, problem, answer, assumes, steps, symbols, category } = example;

  test('is complete in both languages', () => {
    for (const text of [title, problem, answer, assumes, ...steps.map(({ caption }) => caption)]) {
      expect(text.en).toBeTruthy();
      expect(text.es).toBeTruthy();
      expect(text.es).not.toBe(text.en);
    }
    expect(symbols.filter(({ meaning }) => !meaning.en || !meaning.es)).toEqual([]);
    expect(Boolean(example.lesson)).toBe(category === 'course');
    expect(example.rplLine).not.toContain('\n');
    expect(nameFault(example.programName)).toBeNull();
    expect(ANSWERS[id].basis).toBeTruthy();
  });

  test('gives a meaning for every symbol', () => {
    const used = equationsOf(example).flatMap((text) => [...namesIn(parseExpr(text))]);
    const explained = ['π', 'e', ...symbols.map(({ sym }) => sym)];
    const inputs = namedInputs(programOf(example).value);
    expect([...used, ...inputs].filter((name) => !explained.includes(name))).toEqual([]);
    expect(repeated(symbols.map(({ sym }) => sym))).toEqual([]);
  });

  test.each(LOCALES)('has short captions, and an answer read off the calculator, in %s', (locale) => {
    const frames = replay(example, locale);
    const solved = frames.at(-1).state;
    const captions = new Set(frames.map(({ caption }) => caption.join('')));
    expect([...captions].filter((caption) => caption.length > LONGEST_CAPTION)).toEqual([]);
    expect(withResults(answer[locale], solved).length).toBeGreaterThan(1);
    if (category === 'plotting') expect(solved.variables.map(({ name }) => name)).toContain('EQ');
  });
});
