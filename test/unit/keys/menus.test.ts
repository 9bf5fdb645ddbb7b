import { expect, test } from 'vitest';
import { COMMANDS } from '../../../src/engine/commands/table';
import { evaluate } from '../../../src/engine/evaluate';
import { keyFor } from '../../../src/engine/keys/keys';
import { menuChoices, menuPage, menuPages } from '../../../src/engine/keys/menus';
import { routeTo } from '../../../src/engine/keys/route';
import { freshState } from '../../../src/engine/state';
import { parseUnit } from '../../../src/engine/units/unit';
import { calculate } from '../../support/engine';

test('FT opens on the first five BUILD commands', () => {
  expect(menuPage(freshState().menus.ft, []).keys.map((id) => keyFor(id).label)).toEqual([
    'DIAG',
    'PITCH',
    'RAFTER',
    'HIP',
    'STAIRS',
  ]);
});

test('the route to each command brings its key into view', () => {
  const start = freshState({ mode: 'rpl' });
  for (const { name } of COMMANDS) {
    const route = routeTo(name, start);
    expect(keyFor(route.at(-1)).action).toEqual({ type: 'command', name });
    const { menus } = route.slice(0, -1).reduce((state, key) => evaluate({ key }, state).state, start);
    if (route.length > 1) expect(menuPage(menus.rpl, []).keys).toContain(route.at(-1));
  }
});

test.each([
  ['ft', 'en'],
  ['ft', 'es'],
  ['rpl', 'en'],
])('each unit key enters its own unit in %s, %s', (mode, locale) => {
  const ids = menuChoices(mode).units.flatMap((menu) => menuPages(menu, []).flat());
  const misread = ids.filter((key) => {
    const [value] = calculate([{ key: '7' }, { key }, { key: 'ENTER' }], { mode, locale }).state.stack.flat();
    return value?.unit !== parseUnit(keyFor(key).action.unit) || !value.magnitude.equals(7);
  });
  expect(misread).toEqual([]);
});
