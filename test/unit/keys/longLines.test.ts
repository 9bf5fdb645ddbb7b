import { expect, test } from 'vitest';
import { LIMITS } from '../../../src/engine/limits';
import { calculate } from '../../support/engine';
import { keys, typed } from './press';

// A pattern that tried every start of these lines would run for minutes.
test.each([
  ['ft', '1a', '7 ft 1/2 ⌫', '7 ft'],
  ['ft', '1', '7 a/b 8', '7/8'],
  ['rpl', '_', '7 unit:ft ±', '-7_ft'],
  ['rpl', '{1_', '7 ±', '-7'],
])('in %s, keys type at the end of the longest line of "%s"', (mode, piece, ids, added) => {
  const line = `${piece.repeat(LIMITS.textLength / piece.length)} ?`;
  const { text } = calculate([typed(`${line} |`), ...keys(ids)], { mode }).state.entry;
  expect(text.startsWith(line)).toBe(true);
  expect(text.slice(line.length).trim()).toBe(added);
});
