import { MENUS } from '../commands/table';
import type { Mode } from '../settings';
import type { CalcState, MenuPlace, Variable } from '../state';
import { CONSTANTS } from '../units/constants';
import { NAMED_DIMENSIONS } from '../units/dimensions';

/** These need names, strings or programs, which only the RPL command line can enter. */
const RPL_ONLY: ReadonlySet<string> = new Set(['TEXT', 'TEST', 'PRG', 'STORE', 'ALG', 'PLOT']);

const KEYS_ON_A_PAGE = 5;
/** The row's width on the smallest phone, and a key's least width and padding, all in characters. */
const ROW_WIDTH = 33;
const NARROWEST_KEY = 4;
const KEY_PADDING = 1.5;

interface MenuChoices {
  readonly commands: readonly string[];
  readonly units: readonly string[];
}

/** The ids of the menus that a mode offers, in the order in which they are listed. */
export function menuChoices(mode: Mode): MenuChoices {
  const ids: string[] = MENUS.map((menu) => menu.id).filter((id) => mode === 'rpl' || !RPL_ONLY.has(id));
  return {
    commands: [...new Set([mode === 'ft' ? 'BUILD' : 'ALG', 'VAR', 'CONST', ...ids])],
    units: NAMED_DIMENSIONS.map((dimension) => dimension.id),
  };
}

function keysOf(id: string, variables: readonly Variable[]): string[] {
  if (id === 'VAR') return variables.map(({ name }) => `var:${name}`);
  if (id === 'CONST') return CONSTANTS.map(({ name }) => `const:${name}`);
  const commands = MENUS.find((menu) => menu.id === id)?.commands;
  if (commands) return commands.map(({ name }) => `cmd:${name}`);
  return NAMED_DIMENSIONS.find((dimension) => dimension.id === id)?.units.map((unit) => `unit:${unit}`) ?? [];
}

/** A menu's key ids, page by page. Long names get fewer to a page. An empty menu has one empty page. */
export function menuPages(id: string, variables: readonly Variable[]): string[][] {
  const pages: string[][] = [[]];
  let used = 0;
  for (const keyId of keysOf(id, variables)) {
    const width = Math.max(NARROWEST_KEY, keyId.length - keyId.indexOf(':') - 1) + KEY_PADDING;
    const count = pages[pages.length - 1].length;
    if (count === KEYS_ON_A_PAGE || (count > 0 && used + width > ROW_WIDTH)) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(keyId);
    used += width;
  }
  return pages;
}

export interface MenuPage extends MenuPlace {
  readonly keys: readonly string[];
  readonly pageCount: number;
}

export function menuPage({ id, page }: MenuPlace, variables: readonly Variable[]): MenuPage {
  const pages = menuPages(id, variables);
  // Purging variables can take away the page that was showing.
  const shown = Math.min(page, pages.length - 1);
  return { id, page: shown, keys: pages[shown], pageCount: pages.length };
}

export function openMenu(state: CalcState, id: string, page: number = 0): CalcState {
  return { ...state, choosingMenu: false, menus: { ...state.menus, [state.settings.mode]: { id, page } } };
}

export function turnPage(state: CalcState, pages: 1 | -1): CalcState {
  const { id, page, pageCount } = menuPage(state.menus[state.settings.mode], state.variables);
  return openMenu(state, id, (page + pages + pageCount) % pageCount);
}
