import type { Locale, Translated } from '../../engine/settings';
import alg from './alg.json';
import build from './build.json';
import int from './int.json';
import list from './list.json';
import log from './log.json';
import math from './math.json';
import mem from './mem.json';
import mode from './mode.json';
import plot from './plot.json';
import prg from './prg.json';
import prob from './prob.json';
import round from './round.json';
import stack from './stack.json';
import stat from './stat.json';
import store from './store.json';
import test from './test.json';
import text from './text.json';
import trig from './trig.json';
import unit from './unit.json';

interface CommandHelp extends Translated {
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
