import { findCommand } from '../commands/table';
import type { Job } from '../job';
import { runCommand, runLine, runName } from '../rpl/run';
import type { Memory } from '../state';
import type { Turn } from '../turn';
import { isBlank, readEntry } from './entry';

/** Runs a command, or else a variable as its bare name would. */
export function runByName(name: string, turn: Turn, memory: Memory = turn.state): Job<void> {
  return findCommand(name)
    ? turn.run({ type: 'command', name }, runCommand(name, memory, turn.host), memory.stack)
    : turn.run({ type: 'program', name }, runName(name, memory, turn.host), memory.stack);
}

function* enterRequest(turn: Turn): Job<void> {
  const { entry, settings } = turn.state;
  turn.begin({ type: 'entered', text: entry.text });
  const request = readEntry(entry, settings);
  if (request.type === 'command') yield* runByName(request.name, turn);
  if (request.type === 'value') {
    turn.push({ type: request.workedOut ? 'workedOut' : 'entered', text: entry.text }, request.value);
  }
}

/** A quantity, an algebraic, a string, a program with none inside it, or a list's brace. */
const OBJECT = /(?<!\S)-?[\d.]\S*|'[^']*'|"[^"]*"|«[^«»]*»|[{}]/g;
const WHOLE_PROGRAM = /^\s*«.*»\s*$/s;

/** Such a line works nothing out, so it is narrated as an entry and kept out of the history. */
const holdsOnlyObjects = (text: string): boolean => WHOLE_PROGRAM.test(text) || text.replace(OBJECT, '').trim() === '';

function enterRpl(turn: Turn): Job<void> {
  const { text } = turn.state.entry;
  return turn.run(
    { type: holdsOnlyObjects(text) ? 'entered' : 'workedOut', text },
    runLine(text, turn.state, turn.host),
  );
}

/** Enters what is being typed, if anything. Text that fails stays in the entry line. */
export function* enterLine(turn: Turn): Job<void> {
  if (!isBlank(turn.state.entry)) yield* turn.state.settings.mode === 'ft' ? enterRequest(turn) : enterRpl(turn);
  turn.clearEntry();
}
