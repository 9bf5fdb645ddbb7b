import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COMMANDS } from '../../../src/engine/commands/table';
import { attempt } from '../../../src/engine/errors';
import { realOf } from '../../../src/engine/numbers/real';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { realValue } from '../../../src/engine/value';

const sixteenths = fc
  .oneof(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -400, max: 400 }))
  .map((count) => count / 16);

test.each(COMMANDS.filter((command) => command.double))('the double of $name is the same function', (command) => {
  const args = fc.tuple(...command.takes.map(() => sixteenths));
  fc.assert(
    fc.property(args, fc.constantFrom('deg', 'rad'), (numbers, angle) => {
      const values = numbers.map((number) => realValue(realOf(number)));
      const exact = attempt(() => command.apply(values, { ...DEFAULT_SETTINGS, angle }).magnitude.toNumber()).result;
      const quick = command.double(...numbers, angle);
      if (exact === undefined) expect(Number.isFinite(quick)).toBe(false);
      else expect(Math.abs(quick - exact)).toBeLessThanOrEqual(1e-12 * Math.abs(exact));
    }),
    { seed: 11 },
  );
});
