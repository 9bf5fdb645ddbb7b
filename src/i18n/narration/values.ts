import type { Locale, Settings } from '../../engine/settings';
import { defineStrings } from '../strings';
import { buildLabel, markText, shownText, spokenValue } from '../values';
import type { Mentioned, Summary } from './told';

const LONGEST_OBJECT = 240;

const summaries = defineStrings(
  ({ of, count }: Summary): string => {
    if (of === 'list') return count === 1 ? 'a long list' : `a list of ${count} items`;
    return of === 'program' ? 'a long program' : `a long ${of === 'string' ? 'text' : 'expression'}`;
  },
  ({ of, count }) => {
    if (of === 'list') return count === 1 ? 'una lista larga' : `una lista de ${count} elementos`;
    if (of === 'program') return 'un programa largo';
    return of === 'string' ? 'un texto largo' : 'una expresión larga';
  },
);

/** A value as the stack shows it, but with every mark of a labelled list written out. */
export function valueText(value: Mentioned, settings: Settings): string {
  if (value.kind === 'summary') return summaries[settings.locale](value);
  const marks = value.kind === 'list' && value.label ? value.items : [];
  return marks.map((mark) => markText(mark, settings)).join('; ') || shownText(value, settings, LONGEST_OBJECT);
}

export const spokenText = (value: Mentioned, settings: Settings): string =>
  value.kind === 'summary' ? valueText(value, settings) : spokenValue(value, settings);

export const labelText = ({ label }: Mentioned, locale: Locale): string | undefined =>
  label === undefined ? undefined : buildLabel(label, locale);
