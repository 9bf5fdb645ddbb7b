import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { FRESH_STATE } from '../../../src/engine/state';
import { clearHistory, deleteSession } from '../../../src/store/actions';
import { load } from '../../../src/store/persistence/load';
import { FakeStorage } from '../../support/fakeStorage';
import { lastingPart, openStore, type OpenStore } from '../../support/store';

const STEPS = 1_000;

/** One lap changes every section, and clears up so that each of the thousands of restarts stays quick. */
const LAP: ((app: OpenStore, turn: number) => unknown)[] = [
  (app) => app.press('7'),
  (app) => app.press('ft'),
  (app) => app.press('ENTER'),
  (app, turn) => app.run(`${turn}_m + DUP 3 MSTO DUP 'A' STO 5 SF`),
  (app, turn) => app.run(`"${'long '.repeat(150)}${turn}" DUP`),
  (app) => app.run('ROT RAD'),
  (app) => app.dispatch(clearHistory()),
  (app) => app.run("DROP2 'A' PURGE 3 MCLR DEG"),
  (app) => app.dispatch(deleteSession(app.getState().feed.sessionId!)),
  (app) => app.run('CLEAR'),
];

test('a kill at any write of 1,000 steps leaves the state before the step or after it', { timeout: 0 }, async () => {
  const storage = new FakeStorage();
  const wrecks: FakeStorage[] = [];
  storage.after = () => wrecks.push(storage.copy());
  const app = await openStore(storage);
  const found = { before: 0, after: 0 };

  for (let turn = 0; turn < STEPS; turn++) {
    const before = app.lasting();
    await LAP[turn % LAP.length](app, turn);
    await app.saved();
    const after = app.lasting();

    let landed = false;
    for (const wreck of wrecks.splice(0)) {
      const { state, damaged } = await load(wreck, FRESH_STATE);
      const restored = lastingPart(state);
      landed ||= isDeepStrictEqual(restored, after);
      if (!isDeepStrictEqual(restored, landed ? after : before)) expect(restored).toEqual(landed ? after : before);
      expect(damaged).toHaveLength(0);
      found[landed ? 'after' : 'before']++;
    }
    expect(landed).toBe(true);
  }
  expect(Math.min(found.before, found.after)).toBeGreaterThan(STEPS);
});

test('work goes on after a kill, and what the kill left behind is cleared away', async () => {
  const storage = new FakeStorage();
  const first = await openStore(storage);
  await first.run('1 2 +');
  await first.saved();
  const wrecks: FakeStorage[] = [];
  storage.after = () => wrecks.push(storage.copy());
  await first.run('"lost"');
  await first.saved();

  const second = await openStore(wrecks[0]);
  await second.run('4 *');
  await second.saved();

  expect((await openStore(wrecks[0])).stack()).toEqual(['12']);
  expect([...wrecks[0].data.values()].join()).not.toContain('lost');
});
