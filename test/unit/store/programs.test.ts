import { beforeEach, expect, test } from 'vitest';
import { attempt } from '../../../src/engine/errors';
import { sourceOf } from '../../../src/engine/rpl/source';
import type { Variable } from '../../../src/engine/state';
import { receivePrograms, saveProgram, setPrimeKey } from '../../../src/store/actions';
import { freeName, readProgram, selectPrograms, writtenSource } from '../../../src/store/programs';
import { FakeStorage } from '../../support/fakeStorage';
import { openStore, type OpenStore } from '../../support/store';

const program = (name: string, source: string, origin: Variable['origin'] = 'user'): Variable => ({
  name,
  origin,
  ...readProgram(source),
});

let storage: FakeStorage;
let app: OpenStore;
beforeEach(async () => {
  storage = new FakeStorage();
  app = await openStore(storage);
});

test.each([
  ['<< 2 * >>', '« 2 * »'],
  ['2 *', '« 2 * »'],
  ['2 * @ doubles', '« 2 * »'],
  ['« 1 » « 2 »', '« « 1 » « 2 » »'],
])('the editor reads %s as %s', (typed, source) => {
  expect(sourceOf(readProgram(typed).value)).toBe(source);
});

test('a syntax error is placed in the text as it was typed', () => {
  expect(attempt(() => readProgram('1 2\nTHEN')).problem?.span).toEqual({ start: 4, end: 8 });
});

test('a saved program keeps its line breaks and comments, and runs', async () => {
  const source = '«\n  2 * @ twice\n»';
  app.dispatch(saveProgram(program('constructor', source)));
  await app.saved();
  const again = await openStore(storage);
  await again.run('21 constructor');
  expect(again.stack()).toEqual(['42']);
  expect(writtenSource(selectPrograms(again.getState())[0].variable)).toBe(source);
});

test('a renamed program keeps its id and its prime key', () => {
  app.dispatch(saveProgram(program('OLD', '« 1 »')));
  app.dispatch(setPrimeKey({ mode: 'rpl', slot: 6, command: 'var:OLD' }));
  const [{ id, variable }] = selectPrograms(app.getState());
  app.dispatch(saveProgram({ ...variable, name: 'NEW' }, 'OLD'));
  expect(selectPrograms(app.getState())).toMatchObject([{ id, variable: { name: 'NEW' } }]);
  expect(app.getState().preferences.primeKeys.rpl[5]).toBe('var:NEW');
});

test('editing a program closes its open form', async () => {
  app.dispatch(saveProgram(program('F', "« → a b 'a+b' »")));
  await app.press('var:F');
  app.dispatch(saveProgram(program('G', '« 1 »')));
  expect(app.getState().calculator.form?.name).toBe('F');
  app.dispatch(saveProgram(program('F', "« → a 'a' »")));
  expect(app.getState().calculator.form).toBeNull();
});

test('an import asks only where a different object has the name', async () => {
  await app.run("« 1 » 'A' STO « 1 » 'B' STO « 1 » 'C' STO 5_m 'D' STO");
  const arriving = Object.entries({ A: '« 1 »', B: '« 2 »', C: '« 3 »', D: '« 4 »', E: '« 5 »' });
  const answers = new Map(Object.entries({ B: 'B', C: 'C2', D: null }));
  const asked: [string, number][] = [];

  const arrivals = await app.dispatch(
    receivePrograms(
      arriving.map(([name, source]) => program(name, source, 'import')),
      async ({ arriving: { name }, others }) => {
        asked.push([name, others]);
        return answers.get(name) ?? null;
      },
    ),
  );

  expect(Object.fromEntries(asked)).toEqual({ B: 2, C: 1, D: 0 });
  expect(arrivals).toEqual({ stored: ['B', 'C2', 'E'], same: ['A'], declined: ['D'] });
  expect(app.variables()).toEqual({ A: '« 1 »', B: '« 2 »', C: '« 1 »', C2: '« 3 »', D: '5_m', E: '« 5 »' });
});

test('a name that a module uses twice is asked about too', async () => {
  const twins = [program('A', '« 1 »', 'import'), program('A', '« 2 »', 'import')];
  await app.dispatch(receivePrograms(twins, async ({ arriving, isTaken }) => freeName(arriving.name, isTaken)));
  expect(app.variables()).toEqual({ A: '« 1 »', A2: '« 2 »' });
});

test('an example keeps its notes, and storing it again asks', async () => {
  const notes = [{ name: 'r', meaning: { en: 'radius', es: 'radio' }, sample: '2_m' }];
  const example = { ...program('DISC', "« → r 'π*r^2' »", 'example'), notes };
  const store = () => app.dispatch(receivePrograms([example], async () => null));
  expect([(await store()).stored, (await store()).declined]).toEqual([['DISC'], ['DISC']]);
  await app.saved();
  expect((await openStore(storage)).getState().calculator.variables).toMatchObject([{ origin: 'example', notes }]);
});

test('a free name is no command, and is never too long', () => {
  expect(freeName('LOG', () => false)).toBe('LOG3');
  expect(freeName('A'.repeat(31), (name) => !name.endsWith('10'))).toBe(`${'A'.repeat(29)}10`);
});
