import { standardSpelling } from '../rpl/syntax/spellings';
import { ALG_COMMANDS } from './alg';
import { BUILD_COMMANDS } from './build';
import type { Command } from './declare';
import { INT_COMMANDS } from './int';
import { LIST_COMMANDS } from './list';
import { LOG_COMMANDS } from './log';
import { MATH_COMMANDS } from './math';
import { MEM_COMMANDS } from './mem';
import { MODE_COMMANDS } from './mode';
import { PLOT_COMMANDS } from './plot';
import { PRG_COMMANDS } from './prg';
import { PROB_COMMANDS } from './prob';
import { ROUND_COMMANDS } from './round';
import { STACK_COMMANDS } from './stack';
import { STAT_COMMANDS } from './stat';
import { STORE_COMMANDS } from './store';
import { TEST_COMMANDS } from './test';
import { TEXT_COMMANDS } from './text';
import { TRIG_COMMANDS } from './trig';
import { UNIT_COMMANDS } from './unit';

export const MENUS = [
  { id: 'STACK', commands: STACK_COMMANDS },
  { id: 'MATH', commands: MATH_COMMANDS },
  { id: 'TRIG', commands: TRIG_COMMANDS },
  { id: 'LOG', commands: LOG_COMMANDS },
  { id: 'ROUND', commands: ROUND_COMMANDS },
  { id: 'INT', commands: INT_COMMANDS },
  { id: 'PROB', commands: PROB_COMMANDS },
  { id: 'STAT', commands: STAT_COMMANDS },
  { id: 'LIST', commands: LIST_COMMANDS },
  { id: 'TEXT', commands: TEXT_COMMANDS },
  { id: 'TEST', commands: TEST_COMMANDS },
  { id: 'PRG', commands: PRG_COMMANDS },
  { id: 'STORE', commands: STORE_COMMANDS },
  { id: 'MEM', commands: MEM_COMMANDS },
  { id: 'UNIT', commands: UNIT_COMMANDS },
  { id: 'MODE', commands: MODE_COMMANDS },
  { id: 'ALG', commands: ALG_COMMANDS },
  { id: 'PLOT', commands: PLOT_COMMANDS },
  { id: 'BUILD', commands: BUILD_COMMANDS },
] as const satisfies readonly { id: string; commands: readonly Command[] }[];

export type MenuId = (typeof MENUS)[number]['id'];

export const COMMANDS: readonly Command[] = MENUS.flatMap((menu): readonly Command[] => menu.commands);

const byName = new Map(COMMANDS.map((command) => [command.name, command]));

export const findCommand = (spelling: string): Command | undefined =>
  byName.get(spelling) ?? byName.get(standardSpelling(spelling));
