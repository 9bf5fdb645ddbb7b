import { expect, test } from 'vitest';
import { LOCALES } from '../../../src/engine/settings';
import { labelText, valueText } from '../../../src/i18n/narration/values';
import { readMention } from '../../../src/store/payloads';
import { narrateLine } from '../../../src/store/sessions';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore } from '../../support/store';

/** Runs a line, and restarts on storage in which `known` reads `retired`, as another version might have written it. */
async function restartedWith(line: string, known: string | RegExp, retired: string) {
  const storage = new FakeStorage();
  const app = await openStore(storage);
  await app.run(...line.split(', '), 'CLEAR').then(app.saved);
  expect([...storage.data.values()].join()).toMatch(known);
  for (const [key, text] of storage.data) storage.data.set(key, text.replaceAll(known, retired));

  const { feed, history, calculator, storage: health } = (await openStore(storage)).getState();
  expect(health.damaged).toEqual([]);
  const { settings } = calculator;
  const told = LOCALES.map((locale) => narrateLine(feed.lines[0].at(-2)!, { ...settings, locale }));
  expect(JSON.stringify(told)).not.toMatch(/undefined|\[object|NaN/);
  return { told: told[0], results: history.flat().map(({ result }) => readMention(result)), settings };
}

test.each([
  ['hint code', '1_m 1_s +', 'unlikeUnits', 'retired', /Incompatible units\.$/],
  ['error kind', '1_m 1_s +', 'incompatibleUnits', 'retired', /No result found\. .+ measure different things/],
  ['command', '3 4, HYPOT', 'HYPOT', 'RETIRED', /RETIRED.*5/],
  ['unit', '2_nmi 3 *', 'nmi', 'retired', /a damaged value/],
  ['shape of step', '2, DROP', /"action":\{[^}]*DROP"\}/g, '"action":{"type":"converted"}', /can no longer be read/],
])('a help line with an unknown %s opens and is told', async (_, line, known, retired, sentence) => {
  expect((await restartedWith(line, known, retired)).told.sentence).toMatch(sentence);
});

test('an unknown label is shown as it was stored, with its value', async () => {
  const { told, results, settings } = await restartedWith('12_in 12_ft RAFTER', 'plumbCut', 'retired');
  expect(told.results).toContainEqual({ label: 'retired', text: '45°' });
  expect(results.map((result) => [labelText(result, 'es'), valueText(result, settings)])).toContainEqual([
    'retired',
    '45°',
  ]);
});
