import { beforeEach, expect, test } from 'vitest';
import { changeSettings, deleteProgram, redo, saveProgram, setSlot, undo } from '../../../src/store/actions';
import { readProgram } from '../../../src/store/programs';
import { selectCanUndo, selectEntry, selectSettings } from '../../../src/store/selectors';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore, type OpenStore } from '../../support/store';

let app: OpenStore;
beforeEach(async () => {
  app = await openStore(new FakeStorage());
});

const save = (name: string, source: string) =>
  app.dispatch(saveProgram({ name, origin: 'user', ...readProgram(source) }));

test('undo after an operator gives back both operands, and redo the result', async () => {
  await app.press('5 ENTER 3 +');
  app.dispatch(undo());
  expect(app.stack()).toEqual(['5', '3']);
  app.dispatch(undo());
  expect(app.stack()).toEqual(['5']);
  app.dispatch(redo());
  app.dispatch(redo());
  expect(app.stack()).toEqual(['8']);
});

test('it goes 200 steps back and forward again', async () => {
  for (let count = 0; count < 200; count++) await app.press('7 ENTER');
  for (let count = 0; count < 200; count++) app.dispatch(undo());
  expect([app.stack(), selectCanUndo(app.getState())]).toEqual([[], false]);
  for (let count = 0; count < 200; count++) app.dispatch(redo());
  expect(app.stack()).toHaveLength(200);
});

test('an error is no step, and a new step ends redo', async () => {
  await app.press('1 ENTER 0 ÷');
  app.dispatch(undo());
  expect(app.stack()).toEqual(['1']);
  await app.press('2 ENTER');
  app.dispatch(redo());
  expect(app.stack()).toEqual(['1', '2']);
});

test('text being typed is taken back first, and redo types it again', async () => {
  await app.press('1 ENTER 5 ft');
  app.dispatch(undo());
  expect([app.stack(), selectEntry(app.getState()).text]).toEqual([['1'], '']);
  app.dispatch(redo());
  expect(selectEntry(app.getState()).text).toBe('5 ft');
});

test('an open form closes before the levels that filled it are taken back', async () => {
  await app.press('3 ft ENTER 4 ft cmd:DIAG');
  app.dispatch(undo());
  expect([app.stack(), app.getState().calculator.form]).toEqual([['3_ft', '4_ft'], null]);
});

test('it takes back slots, variables, flags and modes', async () => {
  await app.run("1 'A' STO 2 'B' STO 5_m 3 MSTO");
  const { slots, variables, flags, settings } = app.lasting();
  await app.run("9 'A' STO 'B' PURGE 3 'C' STO 6_m 3 MSTO 4 SF RAD");
  await app.dispatch(setSlot(3, null));
  app.dispatch(undo());
  app.dispatch(undo());
  expect(app.lasting()).toMatchObject({ slots, variables, flags, settings });
});

test('it leaves alone what screens have changed since', async () => {
  save('GONE', '« 0 »');
  await app.run("RAD 1 'A' STO « 1 » 'EDITED' STO");
  save('NEW', '« 2 »');
  save('EDITED', '« 3 »');
  app.dispatch(deleteProgram('GONE'));
  app.dispatch(changeSettings({ locale: 'es' }));
  await app.press('mode:rpl');

  app.dispatch(undo());
  expect(app.variables()).toEqual({ NEW: '« 2 »', EDITED: '« 3 »' });
  expect(selectSettings(app.getState())).toMatchObject({ angle: 'deg', locale: 'es', mode: 'rpl' });
  app.dispatch(redo());
  expect(app.variables()).toEqual({ A: '1', NEW: '« 2 »', EDITED: '« 3 »' });
  expect(selectSettings(app.getState())).toMatchObject({ angle: 'rad', locale: 'es', mode: 'rpl' });
});
