import type { Input } from '../../src/engine/outcome';
import { toPayload } from '../../src/engine/payload';
import { sourceOf } from '../../src/engine/rpl/source';
import type { Locale } from '../../src/engine/settings';
import type { KeyValueStore } from '../../src/services/services';
import { finishLoading, retrySave, submit } from '../../src/store/actions';
import type { StoredState } from '../../src/store/persistence/sections';
import { createAppStore } from '../../src/store/store';

/** All that must survive a restart, as plain data. */
export function lastingPart({ calculator, records, history, feed, preferences }: StoredState) {
  const { settings, flags, plot, seed, lastError, menus, entry } = calculator;
  const lasting = {
    ...{ settings, flags, plot, seed, lastError, menus, entry, preferences },
    stack: calculator.stack.flat().map((value) => toPayload(value)),
    slots: calculator.slots.map((quantity) => quantity && toPayload(quantity)),
    variables: calculator.variables.map((variable) => ({ ...variable, value: toPayload(variable.value) })),
    lastInputs: calculator.lastInputs.map(({ name, values }) => [name, values.map((value) => toPayload(value))]),
    stamps: [
      records.stack.flat().map(({ id, createdAt }) => [id, createdAt]),
      records.slots.map(({ updatedAt }) => updatedAt),
      records.variables.map(({ id, createdAt, updatedAt }) => [id, createdAt, updatedAt]),
    ],
    history: history.flat(),
    feed: feed.lines.flat(),
    sessionId: feed.sessionId,
  };
  return JSON.parse(JSON.stringify(lasting)) as typeof lasting;
}

/** Starts the app's store on `storage`, and waits until the keypad would show. */
export async function startStore(storage: KeyValueStore, locale: Locale = 'en') {
  const { store, persistor } = createAppStore({ storage, locale });
  await new Promise<void>((loaded) => persistor.subscribe(() => persistor.getState().bootstrapped && loaded()));
  const { dispatch, getState } = store;

  async function enter(...inputs: Input[]) {
    for (const input of inputs) await dispatch(submit(input));
  }

  return {
    dispatch,
    getState,
    enter,
    press: (keys: string) => enter(...keys.split(' ').map((key) => ({ key }))),
    run: (...lines: string[]) => enter(...lines.map((rpl) => ({ rpl }))),
    saved: () => dispatch(retrySave()),
    lasting: () => lastingPart(getState()),
    /** Sources, deepest first. */
    stack: () => getState().calculator.stack.flatMap((page) => page.map((value) => sourceOf(value))),
    variables: () =>
      Object.fromEntries(getState().calculator.variables.map(({ name, value }) => [name, sourceOf(value)])),
  };
}

/** The same, once the whole history and feed are there. */
export async function openStore(storage: KeyValueStore, locale?: Locale) {
  const app = await startStore(storage, locale);
  await app.dispatch(finishLoading());
  return app;
}

export type OpenStore = Awaited<ReturnType<typeof openStore>>;
