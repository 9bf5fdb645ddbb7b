import { beforeEach, expect, test } from 'vitest';
import { cancelRun, changeSettings, plotOpened, submit, undo } from '../../../src/store/actions';
import * as selectors from '../../../src/store/selectors';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore, type OpenStore } from '../../support/store';

const ENDLESS = { rpl: "7 'A' STO 0 DO 1 + UNTIL 0 END" };
const LONG = { rpl: '0 1 200000 START 1 + NEXT' };

let app: OpenStore;
beforeEach(async () => {
  app = await openStore(new FakeStorage());
});

const errorText = () => selectors.selectErrorText(app.getState());
const running = () => selectors.selectRunning(app.getState());
const pressWithoutWaiting = (keys: string) => keys.split(' ').map((key) => app.dispatch(submit({ key })));

test('a quick input is committed before submit returns', () => {
  pressWithoutWaiting('5 ft 3 1/4 ENTER 2 ft 8 3/4 +');
  expect(app.stack()).toEqual(['8_ft']);
  expect(running()).toBe(false);
});

test('an error leaves the stack, and stands until the next key', async () => {
  await app.enter('2 kg', '3 s', '+');
  expect(errorText()).toContain('Incompatible units');
  expect(app.stack()).toEqual(['2_kg', '3_s']);
  await app.press('1');
  expect(errorText()).toBeNull();
});

test.each([
  ['Cancel', cancelRun()],
  ['the cancel key', submit({ key: 'cancel' })],
  ['undo', undo()],
])('an endless run lets timers through, and %s puts back the state before it', async (_, stop) => {
  await app.run('5');
  const ending = app.dispatch(submit(ENDLESS));
  await new Promise((resume) => setTimeout(resume, 40));
  expect(running()).toBe(true);

  app.dispatch(stop);
  expect(await ending).toEqual({ kind: 'cancelled' });
  expect([running(), errorText(), app.stack(), app.variables()]).toEqual([false, 'Cancelled', ['5'], {}]);
  await app.run('1 +');
  await new Promise((resume) => setTimeout(resume, 20));
  expect([running(), app.stack()]).toEqual([false, ['6']]);
});

test('keys pressed during a run act on its result, in order', async () => {
  app.dispatch(submit(LONG));
  const keys = pressWithoutWaiting('4 ÷ 1 +');
  expect(app.stack()).toEqual([]);
  await Promise.all(keys);
  expect(app.stack()).toEqual(['50001']);
});

test('keys that waited for a run that was cancelled or failed are dropped, and the error says so', async () => {
  await app.run('5');
  app.dispatch(submit(ENDLESS));
  pressWithoutWaiting('2 ×');
  app.dispatch(cancelRun());
  expect(errorText()).toBe('Cancelled (2 keys pressed meanwhile were not entered)');

  app.dispatch(submit({ rpl: `${LONG.rpl} 0 /` }));
  await Promise.all(pressWithoutWaiting('DROP'));
  expect(errorText()).toMatch(/Division by zero.*1 key pressed/);
  expect(app.stack()).toEqual(['5']);
});

test('a setting changed during a run stands, beside those that the run changed', async () => {
  const ending = app.dispatch(submit({ rpl: `RAD ${LONG.rpl}` }));
  app.dispatch(changeSettings({ locale: 'es' }));
  await ending;
  expect(selectors.selectSettings(app.getState())).toMatchObject({ locale: 'es', angle: 'rad' });
});

test('messages stand until the next key, and a plot is asked for until it opens', async () => {
  await app.run(`"hello" MSGBOX 'x^2' -1 1 PLOT`);
  expect(selectors.selectMessages(app.getState())).toEqual(['hello']);
  await app.press('1');
  expect(selectors.selectMessages(app.getState())).toEqual([]);
  expect(selectors.selectWantsPlot(app.getState())).toBe(true);
  app.dispatch(plotOpened());
  expect(selectors.selectWantsPlot(app.getState())).toBe(false);
});
