import type { Locale, Translated } from '../../settings';

export interface Prefix extends Translated {
  /** Its symbol, then any other spellings. */
  readonly symbols: readonly string[];
  readonly exponent: number;
}

const prefix = (symbols: string, exponent: number, en: string, es: string = en): Prefix => ({
  symbols: symbols.split(' '),
  exponent,
  en,
  es,
});

export const PREFIXES: readonly Prefix[] = [
  prefix('k', 3, 'kilo'),
  prefix('c', -2, 'centi'),
  prefix('m', -3, 'milli', 'mili'),
  prefix('\u00b5 \u03bc u', -6, 'micro'),
  prefix('n', -9, 'nano'),
  prefix('p', -12, 'pico'),
  prefix('M', 6, 'mega'),
  prefix('G', 9, 'giga'),
  prefix('T', 12, 'tera'),
  prefix('d', -1, 'deci'),
  prefix('da D', 1, 'deca'),
  prefix('h', 2, 'hecto'),
  prefix('f', -15, 'femto'),
  prefix('a', -18, 'atto'),
  prefix('z', -21, 'zepto'),
  prefix('y', -24, 'yocto'),
  prefix('r', -27, 'ronto'),
  prefix('q', -30, 'quecto'),
  prefix('P', 15, 'peta'),
  prefix('E', 18, 'exa'),
  prefix('Z', 21, 'zetta'),
  prefix('Y', 24, 'yotta'),
  prefix('R', 27, 'ronna'),
  prefix('Q', 30, 'quetta'),
];

const ACUTE = '\u0301';

export function prefixedWord(prefix: Prefix, word: string, locale: Locale): string {
  if (locale === 'en') return prefix.en + word;
  // Spanish stresses the prefix of a length (kilómetro), and doubles an r between vowels (milirradián).
  if (word.startsWith('metro')) return (prefix.es + ACUTE + word).normalize();
  return prefix.es + word.replace(/^r/, 'rr');
}
