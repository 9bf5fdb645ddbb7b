import { expect, test } from 'vitest';
import { narrateLine, selectSessions } from '../../../src/store/sessions';
import stored from '../../fixtures/storage-format-1.json';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore } from '../../support/store';

// People's phones hold data like this. Never regenerate the fixture: a change that breaks it needs a migration.
const openFixture = () =>
  openStore(new FakeStorage(new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]))));

test('a full state in format 1 opens with nothing lost', async () => {
  const app = await openFixture();
  const { calculator, preferences, history, storage } = app.getState();
  expect(storage).toMatchObject({ lock: null, damaged: [] });

  expect(app.stack().slice(3)).toEqual([
    '15_ft',
    '2_in',
    '{ 1 { 2_kg*m/s^2 "a" } A + }',
    "'x^2+1'",
    '« 1 + »',
    `"${'0123456789'.repeat(510)}"`,
  ]);
  expect(calculator.stack[0].slice(0, 2)).toMatchObject([{ tape: true }, { label: 'plumbCut' }]);
  expect(app.variables()).toEqual({ AREA: "« → s 's^2' »", ONE: '« 1 »', TWICE: '« 2 * »', T: '20_°C' });
  expect(calculator).toMatchObject({
    variables: [
      { origin: 'example', notes: [{ name: 's', sample: '2_m' }] },
      { origin: 'import' },
      { origin: 'user', text: '«\n  2 * @ twice\n»' },
      { name: 'T' },
    ],
    settings: { locale: 'es', digits: 8, fractionDenominator: 16, angle: 'rad' },
    plot: { variable: 't', xRange: [-2, 3], yRange: [0, 9] },
    flags: [5],
    menus: { ft: { id: 'TRIG' } },
    entry: { text: '4 ft' },
    lastInputs: [{ name: 'RAFTER' }],
  });
  expect([preferences.primeKeys.ft[5], preferences.unitOrders.length[0]]).toEqual(['var:TWICE', 'nmi']);
  expect([history.flat().length, history[0][0].expression]).toEqual([9, '5′ 3 1/4″ + 2′ 7 3/8″']);

  // Slot n holds n/3 in, and 1 + 2 + … + 18 is 171.
  await app.run('CLEAR 0_in 1 18 FOR i i MRCL + NEXT');
  expect(app.stack()).toEqual(['57_in']);
});

test('its sessions can be told', async () => {
  const state = (await openFixture()).getState();
  const [first, second] = selectSessions(state).map(({ lines }) =>
    lines.flat().map((line) => narrateLine(line, state.calculator.settings).sentence),
  );
  expect([first.length, second.length]).toEqual([1, 13]);
  expect(second[2].replace(/\s/g, ' ')).toBe('Sumaste 2′ 7 3/8″ a 5′ 3 1/4″: 7′ 10 5/8″.');
  expect(second[4]).toContain('Unidades incompatibles');
});
