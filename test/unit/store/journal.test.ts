import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { countOf } from '../../../src/engine/paged';
import { fromPayload } from '../../../src/engine/payload';
import { valueText } from '../../../src/i18n/narration/values';
import { deleteHistoryEntry, deleteSession, endSession, restoreHistoryEntry } from '../../../src/store/actions';
import { selectSessions } from '../../../src/store/sessions';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore, type OpenStore } from '../../support/store';

const HOUR = 3_600_000;

let storage: FakeStorage;
let app: OpenStore;
beforeEach(async () => {
  storage = new FakeStorage();
  app = await openStore(storage);
});
afterEach(() => vi.useRealTimers());

async function restart() {
  await app.saved();
  app = await openStore(storage);
}

describe('history', () => {
  const entries = () => app.getState().history.flat();
  const rows = () =>
    entries().map(({ expression, result, summary }) => {
      return `${expression} = ${valueText(summary ?? fromPayload(result), app.getState().calculator.settings)}`;
    });

  test('holds each result with its expression, and no entry, stack move or error', async () => {
    await app.enter('5.5 m', '6.5 ft', 'SWAP', 'SWAP', '+', '3 s', '+', '3 m x 4 m', { key: '√' }, { key: 'row:cm' });
    expect(rows()).toEqual([
      '5.5 m + 6.5 ft = 7.4812 m',
      '3 m x 4 m = 12 m²',
      '√(12 m²) = 3.4641 m',
      '3.4641 m = 346.41 cm',
    ]);
  });

  test('a power keeps its base in brackets', async () => {
    await app.enter('-3', '2', { key: 'yˣ' });
    expect(rows()).toEqual(['(-3) ^ 2 = 9']);
  });

  test('a BUILD command gives an entry for each labelled result', async () => {
    await app.enter('9 in', '12 ft', 'RAFTER');
    expect(entries().map(({ result }) => fromPayload(result).label)).toEqual(['plumbCut', 'levelCut', 'rafter']);
    expect(rows()[2]).toBe('RAFTER(9 in, 12 ft) = 15′ 0″');
  });

  test('an entry gives back the exact value, after a restart too', async () => {
    await app.enter('1 m', '3', '/');
    await restart();
    await app.enter({ push: fromPayload(entries()[0].result) }, { rpl: '3 * 1_m -' });
    expect(app.stack().at(-1)).toBe('0_m');
  });

  test('a long result is shown by its size, and a long line is cut between numbers', async () => {
    await app.run(`${'123456789 '.repeat(2000)}2000 →LIST`);
    expect(rows()[0]).toMatch(/^(123456789 ){20,30}… = a list of 2000 items$/);
  });

  test.each([0, 99, 100, 150, 200])('entry %i can be deleted and put back', async (older) => {
    for (let count = 0; count <= 200; count++) await app.run(`${count} 0 +`);
    const all = entries();
    app.dispatch(deleteHistoryEntry(all[older].id));
    await restart();
    expect(entries()).toEqual(all.toSpliced(older, 1));
    app.dispatch(restoreHistoryEntry({ entry: all[older], older }));
    await restart();
    expect(entries()).toEqual(all);
  });
});

describe('sessions', () => {
  const lengths = () => selectSessions(app.getState()).map(({ lines }) => countOf(lines));

  test('one survives a restart, and ends after four idle hours', async () => {
    vi.setSystemTime(0);
    await app.enter('1');
    await restart();
    vi.setSystemTime(4 * HOUR - 1);
    await app.enter('2');
    vi.setSystemTime(8 * HOUR - 1);
    await app.enter('+');
    expect(lengths()).toEqual([2, 1]);
  });

  test('one that was ended stays ended, and deleting it leaves the others', async () => {
    for (let count = 0; count < 150; count++) await app.enter('1');
    app.dispatch(endSession());
    await restart();
    await app.enter('2', '3');
    expect(lengths()).toEqual([150, 2]);
    app.dispatch(deleteSession(selectSessions(app.getState())[1].id));
    await app.enter('4');
    await restart();
    expect(lengths()).toEqual([150, 1]);
  });
});

test('a stack item keeps its id and time while it is moved, and a copy gets its own', async () => {
  await app.enter('1', '2');
  const [one, two] = app.getState().records.stack.flat();
  await app.run('SWAP DUP');
  const items = app.getState().records.stack.flat();
  expect(items.slice(0, 2)).toEqual([two, one]);
  expect(new Set(items.map(({ id }) => id)).size).toBe(3);
});
