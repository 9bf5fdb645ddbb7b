import uuid from 'react-native-uuid';
import { STACK_COMMANDS } from '../engine/commands/stack';
import { findCommand } from '../engine/commands/table';
import { displayOf } from '../engine/display';
import type { Hint, Problem } from '../engine/errors';
import type { Step } from '../engine/outcome';
import { lastItems } from '../engine/paged';
import type { Settings } from '../engine/settings';
import type { CalcState } from '../engine/state';
import type { Value } from '../engine/value';
import { OPERATOR_SIGNS } from '../i18n/narration/told';
import { mentionOf, payloadOf, summaryOf } from './payloads';
import type { HelpLine } from './slices/feed';
import type { HistoryEntry } from './slices/history';

const LONGEST_TEXT = 240;
const MOST_MESSAGES = 20;

const STACK_MOVES: ReadonlySet<string> = new Set(STACK_COMMANDS.map(({ name }) => name));

/** Cuts at a space where there is one, so that no number loses its last digits. */
function shortened(text: string): string {
  if (text.length <= LONGEST_TEXT) return text;
  const lastSpace = text.lastIndexOf(' ', LONGEST_TEXT);
  return `${text.slice(0, lastSpace > 0 ? lastSpace : LONGEST_TEXT)} …`;
}

function commandExpression(name: string, took: readonly Value[], settings: Settings): string {
  const texts = took.map((value) => (summaryOf(value) ? '…' : displayOf(value, settings)));
  const sign = OPERATOR_SIGNS.get(name);
  if (sign) {
    const needsBrackets = (text: string): boolean => name === '^' && /[^\d.]/.test(text);
    return texts.map((text) => (needsBrackets(text) ? `(${text})` : text)).join(` ${sign} `);
  }
  if (name === 'SQ') return `(${texts[0]})²`;
  return texts.length === 0 ? name : `${name}(${texts.join(', ')})`;
}

/** How the step reads as a sum, or nothing where it only put a value on the stack or moved one. */
function expressionOf({ action, took }: Step, settings: Settings): string | undefined {
  switch (action.type) {
    case 'workedOut':
      return action.text;
    case 'converted':
      return displayOf(took[0], settings);
    case 'command':
    case 'program':
      return STACK_MOVES.has(action.name) ? undefined : commandExpression(action.name, took, settings);
    default:
      return undefined;
  }
}

/** One entry for each result of the step. */
export function historyEntriesOf(step: Step, settings: Settings, now: number): HistoryEntry[] {
  const expression = step.problem || step.gave.length === 0 ? undefined : expressionOf(step, settings);
  if (expression === undefined) return [];
  return step.gave.map((value) => ({
    id: uuid.v4(),
    expression: shortened(expression),
    result: payloadOf(value),
    summary: summaryOf(value),
    mode: settings.mode,
    createdAt: now,
  }));
}

/** Only what its wording needs. A hint may quote any amount of the person's text. */
function briefProblem({ kind, hint, command }: Problem): Problem {
  const fields = Object.entries(hint ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? shortened(value) : value,
  ]);
  return { kind, command, hint: hint && (Object.fromEntries(fields) as Hint) };
}

/** A command that failed has left its arguments on the stack, unless they came from a form. */
function argumentsOf({ action, took, problem }: Step, { stack, form }: CalcState): readonly Value[] {
  if (!problem || action.type !== 'command' || form) return took;
  return lastItems(stack, findCommand(action.name)?.takes.length ?? 0);
}

export function helpLineOf(step: Step, after: CalcState, sessionId: string, now: number): HelpLine {
  const { action, gave, messages, problem } = step;
  return {
    id: uuid.v4(),
    sessionId,
    at: now,
    angle: after.settings.angle,
    action: 'text' in action ? { ...action, text: shortened(action.text) } : action,
    took: argumentsOf(step, after).map(mentionOf),
    gave: gave.map(mentionOf),
    messages: messages.slice(-MOST_MESSAGES).map(shortened),
    problem: problem && briefProblem(problem),
  };
}
