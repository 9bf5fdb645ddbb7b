import { describe, expect, test } from 'vitest';
import { CHAPTERS } from '../../../src/content/manual';
import { startingState, tapsOf } from '../../../src/content/manual/chapter';
import { withResults } from '../../../src/content/replay';
import { LOCALES } from '../../../src/engine/settings';
import { tapeReadout } from '../../../src/engine/tape/readout';
import { buildLabel } from '../../../src/i18n/values';
import { calculate } from '../../support/engine';

// The chapters print figures of their own. They are model-written, with mpmath for whatever is not exact.
function expectAsPrinted({ state, error }, { gives, tape, refused, offers }) {
  expect(error?.kind).toBe(refused);
  if (refused) return expect(error.readings?.map(({ label }) => label) ?? []).toEqual(offers ?? []);

  const levels = state.stack.flat().map(({ label }, index, { length }) => {
    const [, shown] = withResults(`{${length - index}}`, state);
    return label ? [buildLabel(label, state.settings.locale), shown] : shown;
  });
  expect(levels).toEqual(gives);
  if (tape) {
    const { text, rounded } = tapeReadout(state.stack.flat().at(-1), state.settings);
    expect(rounded ? `≈ ${text}` : text).toBe(tape);
  }
}

describe.each(LOCALES)('the sums of the manual in %s', (locale) => {
  const blocksOf = (...types) =>
    CHAPTERS[locale].flatMap(({ id, blocks }) =>
      blocks.filter((block) => types.includes(block.type)).map((block) => [id, block]),
    );

  const keyed = blocksOf('keys', 'calculator', 'display').map(([id, block]) => [id, block.keys.join(' '), block]);
  test.each(keyed)('%s: %s', (id, keys, block) => {
    expectAsPrinted(tapsOf(block, locale).at(-1), block);
  });

  const typed = blocksOf('lines').flatMap(([id, block]) => block.lines.map((sum) => [id, sum.line, sum, block]));
  test.each(typed)('%s: %s', (id, line, sum, block) => {
    expectAsPrinted(calculate(line, startingState(block, locale).settings), sum);
  });

  const filledIn = blocksOf('form').map(([id, block]) => [id, block.command, block]);
  test.each(filledIn)('%s: the form of %s', (id, command, block) => {
    expectAsPrinted(calculate([{ key: `cmd:${command}` }, ...block.inputs], { locale }), block);
  });
});
