import { findCommand } from '../commands/table';
import { failPastLimit } from '../errors';
import { LIMITS } from '../limits';
import { magnitudeIn } from '../units/arithmetic';
import { quantityOf } from '../units/quantity';
import type { Quantity } from '../value';
import { Cursor, type ReadOptions } from './cursor';
import { refuseUnknownWords } from './faults';
import { tokenize } from './lexer/tokens';
import { readSentence, trimmed, type Target } from './sentence';
import { worked, type Operand } from './sums/operand';
import { workOut } from './sums/sum';
import { ROLE_COMMANDS } from './words/roles';

export type Request =
  | { readonly type: 'value'; readonly value: Quantity; readonly workedOut: boolean }
  | { readonly type: 'command'; readonly name: string }
  | { readonly type: 'empty' };

/** A command by its name, in any case where that is not a unit, or by an operator's word. */
function commandIn(cursor: Cursor): string | undefined {
  const { tokens, text } = cursor;
  if (tokens[0]?.type === 'digits' || (tokens[0]?.meaning.constant && tokens.length === 1)) return undefined;
  const exact = findCommand(text.trim());
  if (exact || tokens.length === 0) return exact?.name;

  const written = cursor.quote({ start: tokens[0].start, end: tokens[tokens.length - 1].end }).replace(/\.$/, '');
  const only = tokens.length === 1 ? tokens[0].meaning : undefined;
  const spellings = only?.unit ? [written] : [written, text.trim().toUpperCase(), written.toUpperCase()];
  const byRole = ROLE_COMMANDS.find(([, roles]) => roles.some((role) => only?.roles[role]));
  return byRole?.[0] ?? spellings.map(findCommand).find(Boolean)?.name;
}

const converted = (sum: Operand, { unit, tape }: Target, end: number): Operand =>
  worked({ start: sum.start, end }, () => quantityOf(magnitudeIn(sum.value, unit), unit, tape));

/** Reads what a person typed, pasted or said. Text with no reading, or with two, throws a `CalcError`. */
export function readRequest(text: string, options: ReadOptions): Request {
  if (text.length > LIMITS.requestLength) failPastLimit('requestLength');
  const tokens = tokenize(text, options.typed);
  if (tokens.length === 0) return { type: 'empty' };

  const cursor = new Cursor(text, trimmed(tokens), options);
  const name = commandIn(cursor);
  if (name !== undefined) return { type: 'command', name };

  refuseUnknownWords(cursor);
  const { sum, target } = readSentence(cursor);
  const { value, parts } = workOut(cursor.over(sum), (result) =>
    target ? converted(result, target, text.length) : result,
  );
  return { type: 'value', value, workedOut: parts === undefined };
}
