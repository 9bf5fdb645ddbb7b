import type { Locale, Translated } from '../engine/settings';
import alg from './help/alg.json';
import build from './help/build.json';
import int from './help/int.json';
import list from './help/list.json';
import log from './help/log.json';
import math from './help/math.json';
import mem from './help/mem.json';
import mode from './help/mode.json';
import plot from './help/plot.json';
import prg from './help/prg.json';
import prob from './help/prob.json';
import round from './help/round.json';
import stack from './help/stack.json';
import stat from './help/stat.json';
import store from './help/store.json';
import test from './help/test.json';
import text from './help/text.json';
import trig from './help/trig.json';
import unit from './help/unit.json';

export interface CommandHelp extends Translated {
  /** What it takes and gives, deepest level first: `x y → z`. */
  readonly stack: string;
  /** The same in Spanish, where it has words. */
  readonly stackEs?: string;
}

const MENUS: readonly Record<string, CommandHelp>[] = [
  alg,
  build,
  int,
  list,
  log,
  math,
  mem,
  mode,
  plot,
  prg,
  prob,
  round,
  stack,
  stat,
  store,
  test,
  text,
  trig,
  unit,
];

const byName = new Map(MENUS.flatMap((menu) => Object.entries(menu)));

export const helpFor = (name: string): CommandHelp | undefined => byName.get(name);

export function stackEffect(name: string, locale: Locale): string | undefined {
  const help = helpFor(name);
  return locale === 'es' ? (help?.stackEs ?? help?.stack) : help?.stack;
}
