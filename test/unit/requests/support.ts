import { attempt } from '../../../src/engine/errors';
import { readRequest } from '../../../src/engine/requests/read';
import { DEFAULT_SETTINGS, type Locale } from '../../../src/engine/settings';
import { formatQuantity } from '../../../src/engine/units/format';

export const tryToRead = (text: string, locale: Locale = 'en', typed = true) =>
  attempt(() => readRequest(text, { settings: { ...DEFAULT_SETTINGS, locale }, typed }));

export function valueOf(text: string, locale: Locale = 'en', typed = true) {
  const { result, problem } = tryToRead(text, locale, typed);
  if (result?.type !== 'value') throw new Error(`${text}: ${JSON.stringify(problem ?? result)}`);
  return result.value;
}

export const shown = (text: string, locale: Locale = 'en', typed = true) =>
  formatQuantity(valueOf(text, locale, typed), DEFAULT_SETTINGS);

/** Why the text is refused, the part that is marked, and what each reading on offer would show. */
export function questionOn(text: string, locale: Locale = 'en') {
  const { problem } = tryToRead(text, locale);
  if (!problem) throw new Error(`${text} is not refused`);
  return {
    code: problem.hint?.code,
    marked: problem.span && text.slice(problem.span.start, problem.span.end),
    offered: (problem.readings ?? []).map((reading) => 'text' in reading && shown(reading.text, locale)),
  };
}
