import type { Locale, Settings } from '../../engine/settings';
import { defineStrings } from '../strings';
import { buildLabel, shownText, spokenValue } from '../values';
import type { Mentioned, Summary } from './told';

const LONGEST_OBJECT = 240;
const SPACE_IN_A_LENGTH = /(?<=[≈′]) (?=\d)|(?<=\d) (?=\d+\/\d+″)/g;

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

/** A value as the stack shows it. */
export const valueText = (value: Mentioned, settings: Settings): string =>
  value.kind === 'summary' ? summaryText(value, settings.locale) : shownText(value, settings, LONGEST_OBJECT);

/** Stops a line from breaking inside `3′ 6 13/32″`, whose first half reads as a length of its own. */
export const withLengthsUnbroken = (text: string): string => text.replace(SPACE_IN_A_LENGTH, '\u00a0');

export const spokenText = (value: Mentioned, settings: Settings): string =>
  value.kind === 'summary' ? valueText(value, settings) : spokenValue(value, settings);

export const labelText = ({ label }: Mentioned, locale: Locale): string | undefined =>
  label === undefined ? undefined : buildLabel(label, locale);
