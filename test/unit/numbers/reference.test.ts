import { Decimal } from 'decimal.js';
import { expect, test } from 'vitest';
import { findCommand } from '../../../src/engine/commands/table';
import { attempt } from '../../../src/engine/errors';
import { parseReal } from '../../../src/engine/numbers/real';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { realValue } from '../../../src/engine/value';
import { readTsv } from '../../support/tables';

// reference.py writes the table, from mpmath.
const rows = readTsv(new URL('reference.tsv', import.meta.url));

/** The tails must be the true value rounded to 12 digits. The rest must be right well into their guard digits. */
function isRight(name, got, expected) {
  if (name.startsWith('UTP')) return got.eq(new Decimal(expected).toSignificantDigits(12));
  return got
    .minus(expected)
    .abs()
    .lte(new Decimal(expected).abs().times(name === 'NDIST' ? 1e-32 : 1e-36));
}

test.each([...new Set(rows.map(([name]) => name))])('%s agrees with mpmath', (name) => {
  const wrong = rows
    .filter((row) => row[0] === name)
    .flatMap(([, angle, args, expected]) => {
      const values = args.split(' ').map((text) => realValue(parseReal(text)));
      const { result, problem } = attempt(
        () => findCommand(name).apply(values, { ...DEFAULT_SETTINGS, angle }).magnitude,
      );
      const agrees = expected.endsWith('flow') ? problem?.kind === expected : result && isRight(name, result, expected);
      return agrees ? [] : [{ angle, args, expected, got: problem?.kind ?? String(result) }];
    });
  expect(wrong).toEqual([]);
});
