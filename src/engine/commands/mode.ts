import { DIGITS } from '../numbers/real';
import type { Notation, Settings } from '../settings';
import { defineCommand, type Command, type Machine } from './declare';
import { wholeBetween } from './readers';

function changeSettings(changes: Partial<Settings>, machine: Machine): void {
  machine.change({ settings: { ...machine.settings, ...changes } });
}

const mode = (name: string, changes: Partial<Settings>, example: Command['example']): Command =>
  defineCommand({ name, takes: [], example, run: (machine) => changeSettings(changes, machine) });

const withPlaces = (name: string, notation: Notation, example: Command['example']): Command =>
  defineCommand({
    name,
    takes: [wholeBetween(0, DIGITS - 1)],
    example,
    run: (places, machine) => changeSettings({ notation, places }, machine),
  });

export const MODE_COMMANDS: readonly Command[] = [
  mode('DEG', { angle: 'deg' }, ['DEG 1 ATAN', ['45']]),
  mode('RAD', { angle: 'rad' }, ['RAD 1 ATAN 4 RND', ['0.7854']]),
  mode('STD', { notation: 'std' }, ['2 FIX STD 5 →STR', ['"5"']]),
  withPlaces('FIX', 'fix', ['2 FIX 5 →STR', ['"5.00"']]),
  withPlaces('SCI', 'sci', ['2 SCI 12345 →STR', ['"1.23E4"']]),
  withPlaces('ENG', 'eng', ['2 ENG 12345 →STR', ['"12.3E3"']]),
];
