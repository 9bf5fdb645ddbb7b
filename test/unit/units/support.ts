import * as fc from 'fast-check';
import { attempt } from '../../../src/engine/errors';
import { parseReal } from '../../../src/engine/numbers/real';
import { namedUnits } from '../../../src/engine/units/catalog';
import { COLUMN_DIMENSIONS } from '../../../src/engine/units/dimensions';
import { quantityOf } from '../../../src/engine/units/quantity';
import { NO_UNIT, parseUnit, unitOf } from '../../../src/engine/units/unit';
import { describeProblem } from '../../../src/i18n/problems';

export const SEEDED = { seed: 48, numRuns: 400 };

/** From its source, such as `3_ft`. */
export function quantity(source, tape = false) {
  const [number, unit = '1'] = source.split('_');
  return quantityOf(parseReal(number), parseUnit(unit), tape);
}

export function messageOf(work) {
  const { problem } = attempt(work);
  return problem && describeProblem(problem, 'en');
}

const anyFactor = fc.record({
  named: fc.constantFrom(...namedUnits().filter(({ prefix }) => ['', 'k', 'm'].includes(prefix))),
  power: fc.constantFrom(1, 1, 1, -1, -1, 2, -2, 3),
});

/** Half are units that people use, and half are any product at all. */
export const anyUnit = fc
  .oneof(
    fc.constantFrom(...COLUMN_DIMENSIONS.flatMap(({ units }) => units)).map(parseUnit),
    fc.array(anyFactor, { minLength: 1, maxLength: 4 }).map(unitOf),
  )
  .filter((unit) => unit !== NO_UNIT);
