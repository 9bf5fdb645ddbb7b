import { findNamedUnit, namedUnit } from '../units/catalog';
import { findConstant } from '../units/constants';
import { sameDims, TEMPERATURE } from '../units/dims';
import type { NamedUnit } from '../units/factors';
import { parseUnit } from '../units/unit';
import { scan, type Piece } from './scan';
import { isEveryday, NO_MEANING, phraseAt, type Meaning, type Phrase } from './vocabulary';
import type { Role } from './words/roles';
import { DOUBTFUL_SYMBOLS, TYPED_SYMBOLS } from './words/units';

/** A number, a sign, or a word or phrase with all that it can mean. */
export interface Token extends Piece {
  readonly meaning: Meaning;
}

export const plays = (token: Token | undefined, role: Role): boolean => token?.meaning.roles[role] ?? false;

const tokenOf = ({ type, text, key, start, end, spaced }: Piece, meaning: Meaning): Token => ({
  type,
  text,
  key,
  start,
  end,
  spaced,
  meaning,
});

export const endToken = (at: number): Token =>
  tokenOf({ type: 'end', text: '', key: '', start: at, end: at, spaced: true }, NO_MEANING);

/** `EV` is an exavolt by the book, and more likely an electronvolt in capitals. */
function doubtsAbout(word: string, exact: NamedUnit, anyCase: Meaning): NamedUnit[] | undefined {
  const everyday = anyCase.unit?.[0].named;
  if (everyday && everyday !== exact && !isEveryday(exact) && /^[A-Z]/.test(word)) return [everyday, exact];
  return DOUBTFUL_SYMBOLS.get(word)?.map(namedUnit);
}

/** A symbol in its exact case is that unit, whatever its letters mean in another. */
function withExactCase(word: string, meaning: Meaning, typed: boolean): Meaning {
  const meant = typed && TYPED_SYMBOLS.get(word);
  if (meant) return { ...meaning, unit: parseUnit(meant).factors, doubts: undefined };
  const named = findNamedUnit(word);
  if (!named) return withConstantNamed(word, meaning);
  const doubts = typed ? doubtsAbout(word, named, meaning) : undefined;
  const unchanged = meaning.unit?.length === 1 && meaning.unit[0].named === named && doubts === meaning.doubts;
  return unchanged ? meaning : { ...meaning, unit: [{ named, power: 1 }], doubts };
}

function withConstantNamed(name: string, meaning: Meaning): Meaning {
  const constant = meaning.locale ? undefined : findConstant(name)?.quantity;
  return constant ? { ...meaning, constant } : meaning;
}

/** `10ftx12ft` */
function splitAtCross(piece: Piece, typed: boolean): Token[] | null {
  if (!/.[xX]$/.test(piece.text)) return null;
  const seam = piece.start + piece.text.length - 1;
  const unit = { ...piece, text: piece.text.slice(0, -1), key: piece.key.slice(0, -1), end: seam };
  const cross = { ...piece, text: 'x', key: 'x', start: seam, spaced: false };
  const meaning = withExactCase(unit.text, phraseAt([unit], 0).meaning, typed);
  return meaning.unit ? [tokenOf(unit, meaning), tokenOf(cross, phraseAt([cross], 0).meaning)] : null;
}

function phraseInPlace(pieces: readonly Piece[], at: number): Phrase {
  const phrase = phraseAt(pieces, at);
  const after = pieces[phrase.last + 1];
  if (!after) return phrase;
  // "Por ciento veinte" is times 120.
  if (phrase.meaning.roles.percent && phraseAt([after], 0).meaning.cardinal) {
    return { meaning: phraseAt([pieces[at]], 0).meaning, last: at };
  }
  if (after.type !== 'digits' || after.spaced) return phrase;
  const numbered = withConstantNamed(pieces[at].text + after.text, NO_MEANING);
  return numbered.constant ? { meaning: numbered, last: at + 1 } : phrase;
}

function lookUp(text: string, typed: boolean): Token[] {
  const pieces = scan(text);
  const tokens: Token[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at];
    // Digits start a phrase only before a word, as in `16ths`.
    if (piece.type === 'digits' && pieces[at + 1]?.type !== 'word') {
      tokens.push(tokenOf(piece, NO_MEANING));
      continue;
    }
    const { meaning, last } = piece.type === 'word' ? phraseInPlace(pieces, at) : phraseAt(pieces, at);

    if (last > at) {
      const { end } = pieces[(at = last)];
      tokens.push(tokenOf({ ...piece, type: 'word', text: text.slice(piece.start, end), end }, meaning));
    } else if (piece.type === 'word') {
      const word = tokenOf(piece, withExactCase(piece.text, meaning, typed));
      if (word.meaning === NO_MEANING) tokens.push(...(splitAtCross(piece, typed) ?? [word]));
      else tokens.push(word);
    } else {
      tokens.push(tokenOf(piece, meaning));
    }
  }
  return tokens;
}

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
  return tokenOf(token, leads || follows ? { ...meaning, unit: undefined } : { ...meaning, scale: undefined });
}

const isTemperature = ({ meaning: { unit } }: Token): boolean =>
  unit !== undefined && sameDims(unit[0].named.dims, TEMPERATURE);

/** `C` and `F` are the coulomb and the farad, except in `72 F to C`, which has no other sense. */
function withDegreeSigns(tokens: Token[]): Token[] {
  const letters = tokens.filter(({ key }) => key === 'c' || key === 'f');
  if (letters.length === 0 || tokens.some(({ meaning }) => meaning.roles.per || meaning.roles.times)) return tokens;
  const scales = new Set(letters.map(({ key }) => key)).size + tokens.filter(isTemperature).length;
  if (scales < 2 || !tokens.some(({ meaning }) => meaning.roles.convert)) return tokens;
  return tokens.map((token) =>
    letters.includes(token)
      ? tokenOf(token, { ...NO_MEANING, unit: parseUnit(`°${token.text.toUpperCase()}`).factors })
      : token,
  );
}

/** The tokens whose sense their neighbours settle. */
const isUnsettled = ({ key }: Token): boolean => key === '-' || key === 'mil' || key === 'c' || key === 'f';

export function tokenize(text: string, typed: boolean): Token[] {
  const tokens = lookUp(text, typed);
  if (!tokens.some(isUnsettled)) return tokens;
  return withDegreeSigns(tokens)
    .filter((token, at) => !isSpellingHyphen(token, at, tokens))
    .map(settleMil);
}
