import type { Problem, Reading } from './errors';
import type { CalcState } from './state';
import type { Value } from './value';

/** A string is text that is typed and entered in one go. */
export type Input =
  | string
  | { readonly key: string }
  /** The entry line, as a system keyboard has just left it. */
  | { readonly edit: string; readonly cursor: number }
  /** A line of RPL in either mode, as when a screen stores a slot. It leaves the entry line alone. */
  | { readonly rpl: string }
  | { readonly push: Value }
  | { readonly replace: Value; readonly level: number }
  /** The answer to a problem that offered readings. */
  | { readonly reading: Reading; readonly command?: string };

/** What the engine needs from the world outside it. */
export interface Host {
  /** Milliseconds, for `0 RDZ`. */
  now(): number;
  /** A problem in the person's language, for `ERRM`. */
  describe(problem: Problem): string;
}

export type Action =
  /** One quantity or object was put on the stack. */
  | { readonly type: 'entered'; readonly text: string }
  /** An FT sum or conversion, or a line of RPL. */
  | { readonly type: 'workedOut'; readonly text: string }
  | { readonly type: 'command'; readonly name: string }
  | { readonly type: 'program'; readonly name: string }
  | { readonly type: 'constant'; readonly name: string }
  | { readonly type: 'converted' }
  | { readonly type: 'recalled' }
  | { readonly type: 'edited'; readonly level: number };

/** One thing that happened, from which its history entry and its narration are made. */
export interface Step {
  readonly action: Action;
  /** The levels that it took and gave, deepest first. Of more than eight, only the top eight. */
  readonly took: readonly Value[];
  readonly gave: readonly Value[];
  /** From `MSGBOX`. */
  readonly messages: readonly string[];
  readonly problem?: Problem;
}

export interface Outcome {
  /** After an error, the state from before the failing step, with any faulty text still in the entry line. */
  readonly state: CalcState;
  /** None for a key that only types; two where an operator first enters what was being typed. */
  readonly steps: readonly Step[];
  /** The state between two steps, so that Undo can take them back one at a time. */
  readonly entered?: CalcState;
  /** Its span, if any, marks a part of `state.entry.text`. */
  readonly error: Problem | null;
  /** The line ran `DRAW`. */
  readonly opensPlot: boolean;
}
