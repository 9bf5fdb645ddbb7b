import { findCommand } from '../commands/table';

export const LONGEST_NAME = 31;

export type NameFault = 'empty' | 'tooLong' | 'firstCharacter' | 'characters' | 'reserved';

/** Why a text can't name a variable, or `null` where it can. */
export function nameFault(name: string): NameFault | null {
  if (name === '') return 'empty';
  if (findCommand(name)) return 'reserved';
  if (!/^\p{L}/u.test(name)) return 'firstCharacter';
  if (/[^\p{L}\d→?∞]/u.test(name)) return 'characters';
  return [...name].length > LONGEST_NAME ? 'tooLong' : null;
}

/** A local may also be called `e`, or start with `←`. */
export function isLocalName(name: string): boolean {
  // The arrow takes the place of the first letter.
  const lettered = /^←\p{L}/u.test(name) ? `x${name.slice(1)}` : name;
  return name === 'e' || nameFault(lettered) === null;
}
