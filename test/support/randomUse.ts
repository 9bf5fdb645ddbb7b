import * as fc from 'fast-check';
import { COMMANDS } from '../../src/engine/commands/table';
import { FRACTION_KEYS, KEYPADS } from '../../src/engine/keys/layout';
import { fromEnd } from '../../src/engine/paged';
import * as actions from '../../src/store/actions';
import type { OpenStore } from './store';

export interface Deed {
  readonly name: string;
  perform(app: OpenStore): unknown;
}

const KEYS = [
  ...Object.values(KEYPADS).flat(2),
  ...FRACTION_KEYS,
  ...'unit:m unit:kg const:g row:m row:in var:A var:F field:0 field:1 menus menu:TRIG next angle'.split(' '),
  ...'mode:ft mode:rpl cancel cancel ENTER ENTER ENTER'.split(' '),
];
const REQUESTS = [
  '5 ft 3 1/4 in',
  '7 in',
  '12 ft',
  '2.5 m + 40 cm',
  '3',
  '0',
  '30°',
  '10 by 12 feet',
  '5 m to ft',
  '¿?',
];
const LINES = [
  ...COMMANDS.map(({ example }) => example[0]),
  ...["'A' STO", "« → a b 'a*b' » 'F' STO", '"<b>&😀"', '"hi" MSGBOX', '1 150 FOR i i NEXT', 'DEPTH 9 MIN →LIST'],
  '1 300 FOR i i √ NEXT 300 →LIST DUP',
];

const input = (given: Parameters<typeof actions.submit>[0]): Deed => ({
  name: JSON.stringify(given),
  perform({ dispatch }) {
    dispatch(actions.submit(given));
    // Random arguments can start a run that would take hours.
    dispatch(actions.cancelRun());
  },
});

const others: Record<string, Deed['perform']> = {
  undo: ({ dispatch }) => dispatch(actions.undo()),
  undoTwice: ({ dispatch }) => [dispatch(actions.undo()), dispatch(actions.undo())],
  redo: ({ dispatch }) => dispatch(actions.redo()),
  spanish: ({ dispatch }) => dispatch(actions.changeSettings({ locale: 'es', digits: 32 })),
  english: ({ dispatch }) => dispatch(actions.changeSettings({ locale: 'en', digits: 6 })),
  primeKey: ({ dispatch }) => dispatch(actions.setPrimeKey({ mode: 'ft', slot: 2, command: 'var:F' })),
  newSession: ({ dispatch }) => dispatch(actions.endSession()),
  deleteEntry: ({ dispatch, getState }) =>
    dispatch(actions.deleteHistoryEntry(fromEnd(getState().history, 3)?.id ?? '')),
  deleteSession: ({ dispatch, getState }) =>
    dispatch(actions.deleteSession(getState().feed.lines.at(0)?.[0].sessionId ?? '')),
};

const anyOf = <Item>(items: readonly Item[], weight: number, deedOf: (item: Item) => Deed) => ({
  weight,
  arbitrary: fc.noBias(fc.constantFrom(...items)).map(deedOf),
});

const deed = fc.oneof(
  anyOf(KEYS, 10, (key) => input({ key })),
  anyOf(COMMANDS, 4, ({ name }) => input({ key: `cmd:${name}` })),
  anyOf(REQUESTS, 3, input),
  anyOf(LINES, 3, (rpl) => input({ rpl })),
  anyOf(LINES.slice(COMMANDS.length), 1, (rpl) => input({ rpl })),
  anyOf(Object.entries(others), 2, ([name, perform]) => ({ name, perform })),
);

/** Keys, lines and visits to other screens, the same for the same seed. */
export const randomUse = (count: number, seed: number): Deed[] => fc.sample(deed, { numRuns: count, seed });
