import { readdirSync, readFileSync } from 'node:fs';
import { all, create } from 'mathjs';
import { expect } from 'vitest';
import { sourceOf } from '../../../src/engine/rpl/source';
import { dimsOf, siMagnitude } from '../../../src/engine/units/arithmetic';
import { isQuantity } from '../../../src/engine/value';

const math = create(all, { matrix: 'Array' });
math.createUnit({ psf: '1 lbf/ft^2', plf: '1 lbf/ft', pcf: '1 lbf/ft^3', ksi: '1000 lbf/in^2', bdft: '144 in^3' });

/** Where mathjs keeps the exponents of L, M, T, I, Θ, N and J. */
const DIMENSION_PLACES = [1, 0, 2, 3, 4, 6, 5];
/** mathjs rounds some of its units, psi and hp among them, in the tenth digit. */
const TOLERANCE = 1e-8;

const folder = new URL('answers/', import.meta.url);

/** By example id. `levels` are the top of the stack, deepest first: mathjs expressions, or `{ source }` for the rest. */
export const ANSWERS = Object.assign(
  {},
  ...readdirSync(folder).map((file) => JSON.parse(readFileSync(new URL(file, folder), 'utf8'))),
);

function matches(value, wanted) {
  if (Array.isArray(wanted)) {
    return (
      value.kind === 'list' &&
      value.items.length === wanted.length &&
      value.items.every((item, index) => matches(item, wanted[index]))
    );
  }
  if (!isQuantity(value)) return false;
  const [size, dimensions] = math.isUnit(wanted) ? [wanted.value, wanted.dimensions] : [wanted, []];
  const sameDims = DIMENSION_PLACES.every((place, index) => (dimensions[place] ?? 0) === dimsOf(value)[index]);
  return sameDims && Math.abs(siMagnitude(value).toNumber() - size) <= TOLERANCE * Math.abs(size);
}

export const isAnswer = (value, level) =>
  typeof level === 'string' ? matches(value, math.evaluate(level)) : sourceOf(value) === level.source;

export function expectAnswer({ stack }, { levels }) {
  const top = stack.flat().slice(-levels.length);
  expect(top).toHaveLength(levels.length);
  levels.forEach((level, index) => {
    const wanted = level.source ?? math.format(math.evaluate(level));
    expect(isAnswer(top[index], level), `${sourceOf(top[index])} should be ${wanted}`).toBe(true);
  });
}
