import { findNamedUnit } from '../../units/catalog';
import { isElectrical, sameDims, TEMPERATURE } from '../../units/dims';
import { parseUnit } from '../../units/unit';
import type { Token } from './tokens';
import { NO_MEANING } from './vocabulary';

const asUnit = (token: Token, source: string): Token => ({
  ...token,
  meaning: { ...NO_MEANING, unit: parseUnit(source).factors },
});

const isMeasureWord = ({ meaning: { unit, cardinal, scale, denominator, roles } }: Token): boolean =>
  Boolean(unit ?? cardinal ?? scale ?? denominator) || roles.and || roles.article || roles.of || roles.squareBefore;

/** The hyphens of "two-and-a-half" and "16-ft" are spelling, and say nothing. */
function isSpellingHyphen(hyphen: Token, at: number, tokens: readonly Token[]): boolean {
  if (hyphen.text !== '-' || hyphen.spaced || at === 0) return false;
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (after?.type !== 'word' || after.spaced) return false;
  if (before.type === 'word') return isMeasureWord(before) && isMeasureWord(after);
  const { unit, denominator, singular, roles } = after.meaning;
  return before.type !== 'symbol' && Boolean(unit || (denominator && !singular) || roles.and);
}

/** `mil` is a thousand among Spanish numbers or before a unit, and otherwise a thousandth of an inch. */
function settleMil(token: Token, at: number, tokens: readonly Token[]): Token {
  const { meaning } = token;
  if (!meaning.scale || !meaning.unit) return token;
  const before = tokens[at - 1];
  const after = tokens[at + 1]?.meaning ?? NO_MEANING;
  const leads = after.cardinal !== undefined || (after.unit !== undefined && !after.roles.convert);
  const follows = !before || (before.meaning.locale === 'es' && !before.meaning.roles.convert);
  return { ...token, meaning: leads || follows ? { ...meaning, unit: undefined } : { ...meaning, scale: undefined } };
}

const isTemperature = ({ meaning: { unit } }: Token): boolean =>
  unit !== undefined && sameDims(unit[0].named.dims, TEMPERATURE);

/** `C` and `F` are the coulomb and the farad, except in `72 F to C`, which has no other sense. */
function withDegreeSigns(tokens: Token[]): Token[] {
  const letters = tokens.filter(({ text }) => /^[cf]$/i.test(text));
  if (letters.length === 0 || tokens.some(({ meaning }) => meaning.roles.per || meaning.roles.times)) return tokens;
  const scales = new Set(letters.map(({ key }) => key)).size + tokens.filter(isTemperature).length;
  if (scales < 2 || !tokens.some(({ meaning }) => meaning.roles.convert)) return tokens;
  return tokens.map((token) => (letters.includes(token) ? asUnit(token, `°${token.key.toUpperCase()}`) : token));
}

/** `KM` or `MIN`, which the app itself never shows, or the litre, which is a capital either way. */
const isCapitalisedUnit = ({ type, text, meaning: { unit } }: Token): boolean =>
  type === 'word' && unit !== undefined && !isElectrical(unit[0].named.dims) && (text === 'L' || !findNamedUnit(text));

/** `H`, `S` and `T` are the henry, siemens and tesla, except in text that was put all in capitals: `60 KM/H`. */
function withSmallLetters(tokens: Token[]): Token[] {
  const isCapitalised = tokens.every(({ text }) => text === text.toUpperCase()) && tokens.some(isCapitalisedUnit);
  return isCapitalised
    ? tokens.map((token) => (/^[HST]$/.test(token.text) ? asUnit(token, token.key) : token))
    : tokens;
}

const UNSETTLED = new Set(['-', 'mil', 'c', 'f', 'h', 's', 't']);

/** Settles the tokens whose sense depends on the others. */
export function settledByNeighbours(tokens: Token[]): Token[] {
  if (!tokens.some(({ key }) => UNSETTLED.has(key))) return tokens;
  return withSmallLetters(withDegreeSigns(tokens))
    .filter((token, at) => !isSpellingHyphen(token, at, tokens))
    .map(settleMil);
}
