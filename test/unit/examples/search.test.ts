import { expect, test } from 'vitest';
import { search, searchIndex } from '../../../src/content/examples/search';

const example = (id, category, title, problem, meaning) => ({
  id,
  category,
  title: { es: title },
  problem: { es: problem },
  symbols: [{ sym: 'σ', meaning: { es: meaning } }],
  programName: id.toUpperCase(),
});

const index = searchIndex(
  [
    example('beam', 'engineering', 'Viga de acero', 'Soporta un péndulo pesado.', 'tensión'),
    example('clock', 'physics', 'Péndulo de reloj', 'Marca los segundos.', 'largo'),
  ],
  'es',
);

const found = (query, category = null) => search(index, query, category).map(({ id }) => id);

test('a search is blind to case, accents and plurals, and puts titles first', () => {
  expect(found(' PENDULOS ')).toEqual(['clock', 'beam']);
});

test('every word must be there, in any order, the symbols included', () => {
  expect(found('tension viga')).toEqual(['beam']);
  expect(found('tension reloj')).toEqual([]);
});

test('a category narrows the list', () => {
  expect(found('')).toEqual(['beam', 'clock']);
  expect(found('σ', 'physics')).toEqual(['clock']);
});
