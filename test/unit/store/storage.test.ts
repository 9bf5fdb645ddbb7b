import { afterEach, describe, expect, test, vi } from 'vitest';
import { changeSettings, clearHistory, deleteSession, dismissDamage, reorderUnits } from '../../../src/store/actions';
import { SECTION_NAMES } from '../../../src/store/persistence/sections';
import { selectDamageNotice, selectLocale, selectSaveNotice } from '../../../src/store/selectors';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore } from '../../support/store';

const INDEXES = ['tapestack/index/0', 'tapestack/index/1'];

/** A store with something in every section. */
async function used() {
  const storage = new FakeStorage();
  const app = await openStore(storage);
  await app.press('7 in ENTER 1 2 ft ENTER cmd:RAFTER ENTER');
  await app.run("1_in 3 / DUP 18 MSTO « 2 * » 'TWICE' STO 7 SF");
  app.dispatch(changeSettings({ digits: 12 }));
  app.dispatch(reorderUnits({ dimensionKey: 'length', units: ['in', 'ft'] }));
  await app.press('5 ft 3');
  await app.saved();
  return { storage, app };
}

function newestIndex(storage: FakeStorage) {
  const indexes = INDEXES.map((key) => ({ key, ...JSON.parse(storage.data.get(key)!) }));
  return indexes.sort((a, b) => b.revision - a.revision)[0];
}

const firstChunkOf = (storage: FakeStorage, section: string) =>
  `tapestack/chunk/${newestIndex(storage).sections[section][0][0][0]}`;

const failing = (operations: string, keys: RegExp) => (operation: string, key: string) => {
  if (operations.includes(operation) && keys.test(key)) throw [new Error('Storage failed')];
};

afterEach(() => vi.useRealTimers());

describe('saving', () => {
  test('a fresh install is empty, in the device’s language', async () => {
    const app = await openStore(new FakeStorage(), 'es');
    expect(app.lasting()).toMatchObject({ stack: [], variables: [], history: [], slots: Array(18).fill(null) });
    expect(selectLocale(app.getState())).toBe('es');
    expect(selectDamageNotice(app.getState())).toBeNull();
  });

  test('everything survives a restart, guard digits and the typed entry included', async () => {
    const { storage, app } = await used();
    const again = await openStore(storage, 'es');
    expect(again.lasting()).toEqual(app.lasting());
    expect(again.getState().calculator.entry.text).toBe('5 ft 3');
    expect(again.getState().calculator.lastInputs[0].name).toBe('RAFTER');
    await again.run('CLEAR 18 MRCL 3 * 1_in -');
    expect(again.stack()).toEqual(['0_in']);
  });

  test('a change is written without any timer', async () => {
    const { storage, app } = await used();
    vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
    await app.run('CLEAR 42');
    await new Promise(setImmediate);
    expect((await openStore(storage.copy())).stack()).toEqual(['42']);
  });

  test('starting writes nothing', async () => {
    const storage = (await used()).storage.copy();
    await (await openStore(storage)).saved();
    expect(storage.charactersWritten).toBe(0);
  });

  test('on a slow store the newest state wins', async () => {
    const { storage, app } = await used();
    storage.before = () => new Promise((resume) => setTimeout(resume, 1));
    for (let count = 1; count <= 20; count++) await app.run(`CLEAR ${count}`);
    await app.saved();
    expect((await openStore(storage)).stack()).toEqual(['20']);
  });

  test('a value too large for one key is split, stored once for all its copies, and not rewritten', async () => {
    const { storage, app } = await used();
    const text = `"${'€'.repeat(199_990)}${'😀'.repeat(20)}x${'😀'.repeat(120_000)}"`;
    await app.run(`CLEAR ${text} 1000 NDUPN DROP`);
    await app.saved();
    expect(storage.size).toBeLessThan(2 * text.length);

    const again = await openStore(storage);
    storage.charactersWritten = 0;
    await again.run('1');
    await again.saved();
    expect(storage.charactersWritten).toBeLessThan(50_000);
    await again.run('1000 DROPN');
    expect(again.stack()).toEqual([text]);
  });

  test('what is deleted leaves storage too', async () => {
    const { storage, app } = await used();
    await app.run(`"${'secret '.repeat(200)}"`, 'DUP', '"secret"');
    await app.saved();
    await app.run('CLEAR');
    app.dispatch(clearHistory());
    app.dispatch(deleteSession(app.getState().feed.sessionId!));
    await app.saved();
    await app.press('1');
    await app.saved();
    expect([...storage.data.values()].join()).not.toContain('secret');
  });
});

describe('a failed write', () => {
  test('keeps the value in memory, says so, and is retried on the next change', async () => {
    const { storage, app } = await used();
    const before = app.lasting();
    storage.capacity = 0;
    await app.run('CLEAR 1');
    await app.saved();
    expect(selectSaveNotice(app.getState())).toMatch(/not saved/);
    expect((await openStore(storage.copy())).lasting()).toEqual(before);

    storage.capacity = Infinity;
    app.dispatch(changeSettings({ angle: 'rad' }));
    await new Promise(setImmediate);
    expect(selectSaveNotice(app.getState())).toBeNull();
    expect((await openStore(storage)).stack()).toEqual(['1']);
  });

  test('leaves nothing behind to fill the store further', async () => {
    const { storage, app } = await used();
    const { size } = storage;
    storage.before = failing('write', /index/);
    for (let count = 0; count < 5; count++) await app.run('1').then(app.saved);
    expect(storage.size).toBeLessThanOrEqual(size);
  });

  test.each([false, true])('that landed all the same gives a whole state (removal fails too: %s)', async (stuck) => {
    const { storage, app } = await used();
    const before = app.lasting();
    if (stuck) storage.before = failing('remove', /index/);
    storage.after = (key) => storage.data.has(key) && failing('write', /index/)('write', key);
    await app.run('CLEAR 1');
    await app.saved();
    expect((await openStore(storage.copy())).lasting()).toEqual(stuck ? app.lasting() : before);
  });
});

describe('damage', () => {
  test.each(SECTION_NAMES)('to %s is reported for that section alone', async (section) => {
    const { storage } = await used();
    storage.data.set(firstChunkOf(storage, section), '[{"id":7}]');
    expect((await openStore(storage)).getState().storage.damaged).toEqual([section]);
  });

  test.each<[string, (storage: FakeStorage, key: string) => unknown]>([
    ['missing', (storage, key) => storage.data.delete(key)],
    ['emptied', (storage, key) => storage.data.set(key, '[]')],
    ['cut short', (storage, key) => storage.data.set(key, storage.data.get(key)!.slice(0, -9))],
    ['unreadable', (storage, key) => (storage.before = failing('read', new RegExp(`${key}$`)))],
  ])('a history page that is %s empties the history and keeps the rest', async (_, spoil) => {
    const { storage, app } = await used();
    spoil(storage, firstChunkOf(storage, 'history'));
    const again = await openStore(storage);
    expect(again.lasting()).toEqual({ ...app.lasting(), history: [] });
    expect(selectDamageNotice(again.getState())).toMatch(/left out: history\./);
    again.dispatch(dismissDamage());
    expect(selectDamageNotice(again.getState())).toBeNull();
  });

  test('damaged pages are never deleted, and are reported once', async () => {
    const { storage } = await used();
    const key = firstChunkOf(storage, 'variables');
    storage.data.set(key, 'half a program');
    for (let start = 0; start < 3; start++) {
      const app = await openStore(storage);
      expect(app.getState().storage.damaged).toHaveLength(start === 0 ? 1 : 0);
      for (let count = 0; count < 3; count++) await app.run("1 'B' STO").then(app.saved);
    }
    expect(storage.data.get(key)).toBe('half a program');
  });

  test('a read that fails once is no damage', async () => {
    const { storage, app } = await used();
    const tried = new Set<string>();
    storage.before = (operation, key) => !tried.has(key) && tried.add(key) && failing('read', /^/)(operation, key);
    expect((await openStore(storage)).lasting()).toEqual(app.lasting());
  });

  test('a read may take as long as it likes', async () => {
    const { storage, app } = await used();
    vi.useFakeTimers();
    storage.before = () => new Promise((resume) => setTimeout(resume, 60_000));
    const opening = openStore(storage);
    await vi.runAllTimersAsync();
    expect((await opening).lasting()).toEqual(app.lasting());
  });

  test('a torn index gives the state before it', async () => {
    const { storage, app } = await used();
    const before = app.lasting();
    await app.run('CLEAR').then(app.saved);
    storage.data.set(newestIndex(storage).key, '{"format":1,"rev');
    expect((await openStore(storage)).lasting()).toEqual(before);
  });

  test('with both indexes gone it starts empty, says so, and spares every page', async () => {
    const { storage } = await used();
    for (const key of INDEXES) storage.data.delete(key);
    const pages = Object.fromEntries(storage.data);
    const app = await openStore(storage);
    expect(app.getState().storage.damaged).toEqual(SECTION_NAMES);
    for (let count = 0; count < 3; count++) await app.run('1').then(app.saved);
    expect(Object.fromEntries(storage.data)).toMatchObject(pages);
  });
});

describe('data that cannot be opened is never overwritten', () => {
  test.each<[string, RegExp, (storage: FakeStorage) => unknown]>([
    ['a newer format', /newer Tapestack/, (storage) => storage.data.set(INDEXES[0], '{"format":2}')],
    ['a store that gives no answer', /could not be opened/, (storage) => (storage.before = failing('read', /^/))],
  ])('%s', async (_, notice, spoil) => {
    const { storage } = await used();
    spoil(storage);
    const before = new Map(storage.data);
    const app = await openStore(storage);
    await app.run('1 2 +').then(app.saved);
    expect(app.stack()).toEqual(['3']);
    expect(selectSaveNotice(app.getState())).toMatch(notice);
    expect(storage.data).toEqual(before);
  });
});
