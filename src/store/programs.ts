import { createSelector } from '@reduxjs/toolkit';
import { LONGEST_NAME, nameFault, type NameFault } from '../engine/rpl/names';
import { parseLine, parseObject } from '../engine/rpl/parse';
import { sourceOf } from '../engine/rpl/source';
import type { Variable } from '../engine/state';
import type { RootState } from './reducer';

/** Oldest first. */
export const selectPrograms = createSelector([(state: RootState) => state.records.variables], (records) =>
  records.filter(({ variable }) => variable.value.kind === 'program').reverse(),
);

export const writtenSource = ({ text, value }: Variable): string => text ?? sourceOf(value);

/** Reads what was typed in the editor, and runs nothing. Text that is no single program is put between « and ». */
export function readProgram(text: string): Pick<Variable, 'value' | 'text'> {
  const [first, second] = parseLine(text).code;
  if (first?.op === 'push' && first.value.kind === 'program' && !second) return { value: first.value, text };
  // The » needs a line of its own after a comment.
  const wrapped = /[@\n]/.test(text) ? `«\n${text}\n»` : `« ${text.trim()} »`;
  return { value: parseObject(wrapped), text: wrapped };
}

export type ProgramNameFault = NameFault | 'taken';

export const programNameFault = (name: string, isTaken: (name: string) => boolean): ProgramNameFault | null =>
  nameFault(name) ?? (isTaken(name) ? 'taken' : null);

/** The name with the first number after it that makes it free: `AREA2`. */
export function freeName(name: string, isTaken: (name: string) => boolean): string {
  for (let number = 2; ; number++) {
    const numbered = [...name].slice(0, LONGEST_NAME - String(number).length).join('') + number;
    if (!programNameFault(numbered, isTaken)) return numbered;
  }
}
