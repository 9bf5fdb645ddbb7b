import { expect, test } from 'vitest';
import { parseObject } from '../../../src/engine/rpl/parse';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';
import { shownText, spokenValue } from '../../../src/i18n/values';

const labelled = (source: string) => ({ ...parseObject(source), label: 'rafter' });

test('a labelled length in feet or inches reads as on the tape, and a metric one stays metric', () => {
  const shown = ['5.25_ft', '0.51_in', '2.4_m'].map((source) => shownText(labelled(source), DEFAULT_SETTINGS, 40));
  expect(shown).toEqual(['5′ 3″', '≈ 33/64″', '2.4 m']);
  expect(spokenValue(labelled('5.2501_ft'), DEFAULT_SETTINGS)).toBe('Rafter, about five feet three inches');
});

test.each([`« ${'1.25E-30 '.repeat(12)}»`, `{ ${'1.25E-30 '.repeat(12)}}`, `'x${'+1.25E-30'.repeat(12)}'`])(
  'wherever %s is cut, no number is',
  (source) => {
    for (let length = 15; length < 80; length++) {
      const text = shownText(parseObject(source), DEFAULT_SETTINGS, length);
      expect(text).toContain('…');
      expect(text.replaceAll('1.25E-30', '')).not.toMatch(/\d/);
    }
  },
);

test('a quantity is never cut', () => {
  const settings = { ...DEFAULT_SETTINGS, digits: 32 };
  expect(shownText(parseObject('1.2345678901234567890123_m'), settings, 5)).toBe('1.2345678901234567890123 m');
});
