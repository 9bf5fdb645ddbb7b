import type { Locale, Settings } from '../../engine/settings';
import { defineStrings } from '../strings';
import { buildLabel, markText, shownText, spokenValue } from '../values';
import type { Mentioned, Summary } from './told';

const LONGEST_OBJECT = 240;

const summaries = defineStrings(
  {
    items: (count: number): string => `a list of ${count} items`,
    list: 'a long list',
    program: 'a long program',
    string: 'a long text',
    algebraic: 'a long expression',
    damaged: '(a damaged value)',
  },
  {
    items: (count) => `una lista de ${count} elementos`,
    list: 'una lista larga',
    program: 'un programa largo',
    string: 'un texto largo',
    algebraic: 'una expresión larga',
    damaged: '(un valor dañado)',
  },
);

const summaryText = ({ of, count }: Summary, locale: Locale): string =>
  count > 1 ? summaries[locale].items(count) : summaries[locale][of];

/** A value as the stack shows it, but with every mark of a labelled list written out. */
export function valueText(value: Mentioned, settings: Settings): string {
  if (value.kind === 'summary') return summaryText(value, settings.locale);
  const marks = value.kind === 'list' && value.label ? value.items : [];
  return marks.map((mark) => markText(mark, settings)).join('; ') || shownText(value, settings, LONGEST_OBJECT);
}

export const spokenText = (value: Mentioned, settings: Settings): string =>
  value.kind === 'summary' ? valueText(value, settings) : spokenValue(value, settings);

export const labelText = ({ label }: Mentioned, locale: Locale): string | undefined =>
  label === undefined ? undefined : buildLabel(label, locale);
