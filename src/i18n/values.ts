import { displayOf } from '../engine/display';
import type { Locale, Settings } from '../engine/settings';
import { FOOT, INCH } from '../engine/tape/marks';
import { tapeReadout, type TapeReadout } from '../engine/tape/readout';
import { isQuantity, type ListValue, type Value } from '../engine/value';
import { buildLabels } from './build';
import { calculatorStrings } from './screens/calculator';
import { spokenQuantity, spokenTape } from './spoken';

const SPOKEN_LENGTH = 120;
/** What a cut leaves of its last name or number, which would read as another. */
const CUT_WORD = /\s*(?:E-|[\w.])*$/;

export const buildLabel = (label: string, locale: Locale): string => buildLabels[locale][label] ?? label;

function readoutOf(value: Value, settings: Settings): TapeReadout | null {
  if (value.kind !== 'unit' || (value.unit !== FOOT && value.unit !== INCH)) return null;
  return tapeReadout(value, settings);
}

/** A result to cut or mark: feet and inches read as on the tape, and anything else as usual. */
export function markText(value: Value, settings: Settings): string {
  const readout = readoutOf(value, settings);
  return readout ? `${readout.rounded ? '≈ ' : ''}${readout.text}` : displayOf(value, settings);
}

function firstItems({ items }: ListValue, settings: Settings, length: number): string {
  let used = 0;
  const cut = items.findIndex((item) => (used += displayOf(item, settings).length + 1) > length);
  const text = displayOf({ kind: 'list', items: cut < 0 ? items : items.slice(0, cut) }, settings);
  return cut < 0 ? text : text.replace(/\}$/, '… }');
}

/** An object in about `length` characters. It is cut between items or words, and a quantity is never cut. */
export function shownText(value: Value, settings: Settings, length: number): string {
  if (value.kind === 'list') {
    return value.label
      ? calculatorStrings[settings.locale].listOf(value.items.length)
      : firstItems(value, settings, length);
  }
  const text = value.label ? markText(value, settings) : displayOf(value, settings);
  if (isQuantity(value) || text.length <= length) return text;
  return `${text.slice(0, length).replace(CUT_WORD, '')} …`;
}

/** A value with its label, as a screen reader says it. */
export function spokenValue(value: Value, settings: Settings): string {
  const { locale } = settings;
  const words = isQuantity(value) ? spokenQuantity(value, settings) : shownText(value, settings, SPOKEN_LENGTH);
  if (!value.label) return words;
  const readout = readoutOf(value, settings);
  const about = readout?.rounded ? `${calculatorStrings[locale].about} ` : '';
  return `${buildLabel(value.label, locale)}, ${readout?.parts ? about + spokenTape(readout.parts, locale) : words}`;
}
