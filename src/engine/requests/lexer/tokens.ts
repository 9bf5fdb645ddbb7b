import { findNamedUnit, namedUnit } from '../../units/catalog';
import { findConstant } from '../../units/constants';
import type { NamedUnit } from '../../units/factors';
import { parseUnit } from '../../units/unit';
import type { Role } from '../words/roles';
import { DOUBTFUL_SYMBOLS, TYPED_SYMBOLS } from '../words/units';
import { settledByNeighbours } from './neighbours';
import { scan, type Piece } from './scan';
import { isEveryday, NO_MEANING, phraseAt, type Meaning, type Phrase } from './vocabulary';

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

export const tokenize = (text: string, typed: boolean): Token[] => settledByNeighbours(lookUp(text, typed));
