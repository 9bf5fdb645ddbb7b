import { evaluate } from '../../src/engine/evaluate';
import type { Input, Outcome } from '../../src/engine/outcome';
import { sourceOf } from '../../src/engine/rpl/source';
import type { Settings } from '../../src/engine/settings';
import { freshState } from '../../src/engine/state';
import { hostFor } from '../../src/i18n/host';
import { describeProblem } from '../../src/i18n/problems';

/** Gives the inputs to a fresh calculator, and stops at the first error. */
export function calculate(inputs: Input | readonly Input[], settings: Partial<Settings> = {}): Outcome {
  let outcome: Outcome = { state: freshState(settings), steps: [], error: null, opensPlot: false };
  for (const input of [inputs].flat()) {
    outcome = evaluate(input, outcome.state, hostFor(outcome.state.settings.locale));
    if (outcome.error) break;
  }
  return outcome;
}

/** The sources of the stack that lines of RPL leave, deepest first. */
export function rpl(lines: string | readonly string[], settings: Partial<Settings> = {}): string[] {
  const { state, error } = calculate(lines, { mode: 'rpl', ...settings });
  if (error) throw new Error(describeProblem(error, 'en'));
  return state.stack.flat().map((value) => sourceOf(value));
}

/** The message with which the inputs are refused. */
export function refusal(inputs: Input | readonly Input[], settings: Partial<Settings> = {}): string {
  const { state, error } = calculate(inputs, settings);
  if (!error) throw new Error(`Not refused: ${state.stack.flat().map((value) => sourceOf(value))}`);
  return describeProblem(error, 'en');
}
