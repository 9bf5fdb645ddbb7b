import { CARDINALS, DENOMINATOR_WORDS, SCALES } from '../engine/requests/words/numbers';
import type { Locale } from '../engine/settings';
import { defineStrings } from './strings';

/** What a Spanish number agrees with. A number with no noun after it is `alone`. */
type Gender = 'masculine' | 'feminine' | 'alone';

const words = defineStrings(
  { minus: 'minus', point: 'point', exponent: 'times ten to the power of' },
  { minus: 'menos', point: 'punto', exponent: 'por diez elevado a' },
);

const MILLION = 1e6;
const ENGLISH_SCALES = SCALES.en.toReversed();
/** A screen reader does as well with the digits of anything longer. */
const MOST_DIGITS_SPELT = 9;

export const phrase = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' ');

const wordFor = (value: number, locale: Locale): string | undefined =>
  CARDINALS[locale].find(([number]) => number === value)?.[1].split('|')[0];

function english(value: number): string {
  for (const [scale, name] of ENGLISH_SCALES) {
    if (value >= scale) {
      return phrase(english(Math.floor(value / scale)), name, value % scale > 0 && english(value % scale));
    }
  }
  return wordFor(value, 'en') ?? `${english(value - (value % 10))}-${english(value % 10)}`;
}

function agreeing(word: string, gender: Gender): string {
  if (gender === 'feminine') return word.replace(/uno$/, 'una').replace(/ientos$/, 'ientas');
  return gender === 'masculine' ? word.replace(/^uno$/, 'un').replace(/uno$/, 'ún') : word;
}

function spanish(value: number, gender: Gender): string {
  if (value >= 1000) {
    const scale = value >= MILLION ? MILLION : 1000;
    const count = Math.floor(value / scale);
    const [one, many] = scale === MILLION ? ['un millón', 'millones'] : ['mil', 'mil'];
    const counted = spanish(count, scale === MILLION || gender === 'alone' ? 'masculine' : gender);
    const rest = value % scale > 0 ? spanish(value % scale, gender) : scale === MILLION && gender !== 'alone' && 'de';
    return phrase(count === 1 ? one : `${counted} ${many}`, rest);
  }
  const word = value === 100 ? 'cien' : wordFor(value, 'es');
  if (word) return agreeing(word, gender);
  const rest = value % (value > 100 ? 100 : 10);
  return phrase(agreeing(wordFor(value - rest, 'es') ?? '', gender), value < 100 && 'y', spanish(rest, gender));
}

export function spokenWhole(digits: string, locale: Locale, gender: Gender): string {
  if (digits.length > MOST_DIGITS_SPELT) return digits;
  return locale === 'en' ? english(Number(digits)) : spanish(Number(digits), gender);
}

export const spokenSign = (negative: boolean, locale: Locale): string | false => negative && words[locale].minus;

/** A number as the display writes it. Decimals are said one by one, since a voice may take `3.048` for thousands. */
export function spokenNumber(shown: string, locale: Locale, gender: Gender): string {
  const [mantissa, exponent] = shown.split('E');
  const [whole, decimals] = mantissa.replace('-', '').split('.');
  return phrase(
    spokenSign(mantissa.startsWith('-'), locale),
    spokenWhole(whole, locale, decimals || exponent ? 'alone' : gender),
    decimals && phrase(words[locale].point, ...[...decimals].map((digit) => spokenWhole(digit, locale, 'alone'))),
    exponent && phrase(words[locale].exponent, spokenNumber(exponent, locale, 'alone')),
  );
}

/** A fraction of an inch: "a quarter", "tres octavos", "media". */
export function spokenFraction(numerator: number, denominator: number, locale: Locale): string {
  if (locale === 'es' && denominator === 2) return 'media';
  const forms = DENOMINATOR_WORDS[locale].find(([value]) => value === denominator);
  const name = (forms?.[numerator === 1 ? 1 : 2] ?? '').split('|')[0].replace('32nd', 'thirty-second');
  const article = name.startsWith('e') ? 'an' : 'a';
  return phrase(
    locale === 'en' && numerator === 1 ? article : spokenWhole(String(numerator), locale, 'masculine'),
    name,
  );
}
