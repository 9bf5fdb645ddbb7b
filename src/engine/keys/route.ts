import { findCommand } from '../commands/table';
import { DENOMINATORS } from '../settings';
import type { CalcState } from '../state';
import { isLength } from '../tape/readout';
import { unitColumn } from '../units/column';
import { isBlank } from './entry';
import { keyFor } from './keys';
import { DEFAULT_PRIME_KEYS, FRACTION_KEYS, KEYPADS } from './layout';
import { menuChoices, menuPage, menuPages } from './menus';
import { shownQuantity } from './preview';

const ALWAYS_IN_VIEW = ['mode:ft', 'mode:rpl', 'angle', ...DENOMINATORS.map((denominator) => `tape:${denominator}`)];

function keysInView(state: CalcState): string[] {
  const { settings, entry, form } = state;
  const shown = shownQuantity(state);
  const drawsBlade = isBlank(entry) && !form && shown !== null && isLength(shown);
  const rows = shown && !form ? unitColumn(shown, settings)?.rows : undefined;
  return [
    ...ALWAYS_IN_VIEW,
    ...KEYPADS[settings.mode].flat(),
    ...DEFAULT_PRIME_KEYS[settings.mode],
    ...(settings.mode === 'ft' && !drawsBlade ? FRACTION_KEYS : []),
    ...(rows?.map(({ unit }) => `row:${unit}`) ?? []),
    ...(form?.fields.map((_, index) => `field:${index}`) ?? []),
  ];
}

function idOf(word: string, inView: readonly string[]): string {
  if (inView.includes(word) || FRACTION_KEYS.includes(word) || word.includes(':')) return word;
  const name = findCommand(word)?.name;
  if (!name) return `unit:${word}`;
  const onKeypad = inView.find((id) => {
    const { action } = keyFor(id);
    return action.type === 'command' && action.name === name;
  });
  return onKeypad ?? `cmd:${name}`;
}

/**
 * The taps that press a key on a calculator with its usual prime keys, menu changes included.
 * `word` is a key id, a command's name or a unit.
 */
export function routeTo(word: string, state: CalcState): string[] {
  const inView = keysInView(state);
  const id = idOf(word, inView);
  if (inView.includes(id)) return [id];

  const { mode } = state.settings;
  const open = menuPage(state.menus[mode], state.variables);
  const { commands, units } = menuChoices(mode);
  const turns = (count: number): string[] => Array<string>(count).fill('next');
  const routes = [...commands, ...units].flatMap((menu) => {
    const page = menuPages(menu, state.variables).findIndex((keys) => keys.includes(id));
    if (page < 0) return [];
    const choice = `menu:${menu}`;
    const byChoosing = [...(inView.includes(choice) ? [] : ['menus']), choice, ...turns(page), id];
    if (menu !== open.id) return [byChoosing];
    return [[...turns((page - open.page + open.pageCount) % open.pageCount), id], byChoosing];
  });
  if (routes.length === 0) throw new Error(`No key on the screen leads to "${word}"`);
  return routes.reduce((shortest, route) => (route.length < shortest.length ? route : shortest));
}
