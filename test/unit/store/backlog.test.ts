import { beforeAll, expect, test } from 'vitest';
import { clearHistory, deleteSession, finishLoading } from '../../../src/store/actions';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore, startStore, type OpenStore } from '../../support/store';

const SUMS = 320;
let stored: FakeStorage;
let whole: ReturnType<OpenStore['lasting']>;

// Four pages each of history and feed. The oldest share a long text with the stack.
beforeAll(async () => {
  stored = new FakeStorage();
  const app = await openStore(stored);
  await app.run(`"${'secret '.repeat(200)}" "!" +`, '0');
  for (let count = 0; count < SUMS; count++) await app.run('1 +');
  await app.saved();
  whole = app.lasting();
});

test('start-up reads one page of the history and the feed, and the rest follows without a write', async () => {
  const storage = stored.copy();
  const app = await startStore(storage);
  expect(app.getState().history).toHaveLength(1);
  expect(app.getState().feed.lines).toHaveLength(1);
  expect(app.getState().storage.hasBacklog).toBe(true);

  await Promise.all([app.dispatch(finishLoading()), app.dispatch(finishLoading())]);
  await app.saved();
  expect(app.lasting()).toEqual(whole);
  expect(app.getState().storage.hasBacklog).toBe(false);
  expect(storage.charactersWritten).toBe(0);
});

test('work done before the rest is read is saved at once, and a kill at any write loses no older page', async () => {
  const storage = stored.copy();
  const app = await startStore(storage);
  const wrecks: FakeStorage[] = [];
  storage.after = () => wrecks.push(storage.copy());
  for (const line of ['CLEAR', '1 2 +', '4 *']) await app.run(line).then(app.saved);

  for (const wreck of wrecks) {
    const again = await openStore(wreck);
    const { history, feed } = again.lasting();
    expect(again.getState().storage.damaged).toEqual([]);
    expect(history.slice(0, whole.history.length)).toEqual(whole.history);
    expect(feed.slice(0, whole.feed.length)).toEqual(whole.feed);
  }
  expect((await openStore(storage.copy())).stack()).toEqual(['12']);
  expect(app.lasting().sessionId).toBe(whole.sessionId);
});

test.each([Infinity, 0])('the rest may arrive amid slow writes, with room for %d characters', async (capacity) => {
  const storage = stored.copy();
  const app = await startStore(storage);
  storage.capacity = capacity;
  storage.before = (operation) => operation !== 'read' && new Promise((resume) => setTimeout(resume, 2));
  const loading = app.dispatch(finishLoading());
  await app.run('1 +', '1 +', '1 +');
  await loading;
  storage.capacity = Infinity;
  await app.saved();

  expect(app.lasting().history).toHaveLength(whole.history.length + 3);
  expect((await openStore(storage.copy())).lasting()).toEqual(app.lasting());
});

test('a damaged older page is reported once and spared, and the other pages are kept', async () => {
  const storage = stored.copy();
  const key = `tapestack/chunk/${JSON.parse(storage.data.get('tapestack/index/0')!).sections.history[1][0][0]}`;
  storage.data.set(key, 'half a page');
  const app = await openStore(storage);
  expect(app.getState().storage.damaged).toEqual(['history']);
  expect(app.lasting().history).toEqual(whole.history.toSpliced(100, 100));

  for (let count = 0; count < 3; count++) await app.run('1 +').then(app.saved);
  const again = await openStore(storage);
  for (let count = 0; count < 3; count++) await again.run('1 +').then(again.saved);
  expect(again.getState().storage.damaged).toEqual([]);
  expect(storage.data.get(key)).toBe('half a page');
});

test('older pages leave storage when they are deleted', async () => {
  const storage = stored.copy();
  const app = await openStore(storage);
  await app.run('CLEAR');
  app.dispatch(clearHistory());
  app.dispatch(deleteSession(whole.sessionId!));
  await app.saved();
  await app.press('1').then(app.saved);
  expect([...storage.data.values()].join()).not.toMatch(/secret|1 \+/);
});
