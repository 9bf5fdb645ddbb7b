import { displayOf } from '../../../src/engine/display';
import { describeProblem } from '../../../src/i18n/problems';
import { calculate } from '../../support/engine';

const SPACED = { "''": "' '", '«»': '« »', '{}': '{ }', '()': '( )' };

/** Key ids with spaces between them. A number stands for its digits. */
export const keys = (ids) =>
  ids.split(' ').flatMap((id) => (/^[\d.]+$/.test(id) ? [...id] : [SPACED[id] ?? id]).map((key) => ({ key })));

/** Text from the system keyboard, with `|` for the cursor. */
export const typed = (text) => ({ edit: text.replace('|', ''), cursor: text.indexOf('|') });

/** What the screen shows after some inputs. */
export function screen(inputs, settings = {}) {
  const { state, error } = calculate(inputs, settings);
  const shown = (value) => value && displayOf(value, state.settings);
  return {
    stack: state.stack.flat().map(shown),
    entry: state.entry.text,
    fields: state.form?.fields.map(({ value }) => shown(value)),
    focus: state.form?.focus,
    error: error && describeProblem(error, 'en'),
  };
}

export const press = (ids, settings) => screen(keys(ids), settings);
