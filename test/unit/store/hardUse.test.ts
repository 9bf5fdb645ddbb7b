import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { LOCALES } from '../../../src/engine/settings';
import { clearHistory } from '../../../src/store/actions';
import { narrateLine } from '../../../src/store/sessions';
import { FakeStorage } from '../../support/fakeStorage';
import { randomUse } from '../../support/randomUse';
import { openStore } from '../../support/store';

const STEPS = Number(process.env.HARD_USE_STEPS ?? 1_000);
const SEED = Number(process.env.HARD_USE_SEED ?? 48);
const STEPS_BETWEEN_RESTARTS = 250;

test('random use, with failing writes and restarts, throws nothing and loses nothing', { timeout: 0 }, async () => {
  const storage = new FakeStorage();
  let app = await openStore(storage);
  let writes = 0;

  for (const [index, deed] of randomUse(STEPS, SEED).entries()) {
    storage.before = (operation) => {
      if (operation !== 'read' && ++writes % 97 < 9) throw [new Error('Write failed')];
    };
    try {
      deed.perform(app);
    } catch (cause) {
      throw new Error(`Step ${index}, ${deed.name}, on ${app.stack().slice(-4).join(' ').slice(-500)}`, { cause });
    }
    if (index % 3 === 0) await app.saved();
    if ((index + 1) % STEPS_BETWEEN_RESTARTS > 0) continue;

    storage.before = () => {};
    await app.saved();
    const expected = app.lasting();
    // Lets the old store's timers end, so that it can be freed.
    await setTimeout();
    app = await openStore(storage);
    expect(app.getState().storage).toEqual({ lock: null, damaged: [], lastWriteFailed: false, hasBacklog: false });
    expect(app.lasting()).toEqual(expected);

    const { feed, history, calculator } = app.getState();
    for (const locale of LOCALES) {
      const lines = feed.lines.flat().slice(-STEPS_BETWEEN_RESTARTS);
      const told = JSON.stringify(lines.map((line) => narrateLine(line, { ...calculator.settings, locale })));
      expect(told.match(/.{0,80}(undefined|\[object|NaN).{0,80}/)).toBeNull();
    }
    if (history.length > 10) app.dispatch(clearHistory());
  }
});
