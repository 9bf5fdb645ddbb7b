import type { Span } from '../../errors';
import { DASHES, fold, SUPERSCRIPT } from '../../text';

/** A run of the text, with its marks, dashes and glyphs in their plain forms. */
export interface Piece extends Span {
  readonly type: 'digits' | 'word' | 'glyphFraction' | 'superscript' | 'symbol' | 'end';
  readonly text: string;
  /** What the vocabulary files it under. */
  readonly key: string;
  /** A space stands before it. */
  readonly spaced: boolean;
}

const LOOKALIKES = { "'": '’‘′‵´`ʹʼ‛', '"': '”“″‶„ʺ˝〃', '-': DASHES, '°': 'º˚', '·': '⋅∙•', '/': '∕' };
const PLAIN_FORMS = new Map(
  Object.entries(LOOKALIKES).flatMap(([plain, others]) => [...others].map((other) => [other, plain] as const)),
);
/** Anything but printable ASCII, and the backtick, which is typed for feet. */
const UNUSUAL = /[^ -_a-~]/g;
const FULL_WIDTH = /[！-～]/;

/** One character for one, so that offsets still point into the text as it was given. */
const plainForm = (character: string): string =>
  PLAIN_FORMS.get(character) ?? (FULL_WIDTH.test(character) ? character.normalize('NFKC') : character);

const UNSEEN = String.raw`\s\p{Cc}\p{Cf}`;
const DIGITS = String.raw`(?:\d+|\.\d+)(?:[.,]\d+)*(?:\.?[eE][+-]?\d+)?`;
const WORD = String.raw`[\p{L}°][\p{L}\p{M}°∞]*(?:'\p{L}+)?`;
const CLOSING_POINT = String.raw`(?:\.(?!\d))?`;
const GLYPH_FRACTION = String.raw`[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?:[/⁄][₀-₉]+|⁄\d+|/\d+(?="|''))`;
const SIGN = String.raw`''|->|\*\*|[^${UNSEEN}]`;
const PIECE = new RegExp(
  `([${UNSEEN}]*)(?:(${DIGITS})${CLOSING_POINT}|(${WORD})${CLOSING_POINT}|(${GLYPH_FRACTION})|(${SUPERSCRIPT})|(${SIGN}))`,
  'uy',
);

const withoutGlyphs = (text: string): string => text.normalize('NFKC').replace('⁄', '/').replace('−', '-');

export function scan(source: string): Piece[] {
  const isPlain = source.search(UNUSUAL) < 0;
  const text = isPlain ? source : source.replace(UNUSUAL, plainForm);
  const pieces: Piece[] = [];
  PIECE.lastIndex = 0;
  for (let match = PIECE.exec(text); match; match = PIECE.exec(text)) {
    const { 1: space, 2: digits, 3: word, 4: fraction, 5: superscript, 6: symbol } = match;
    const written = digits ?? word ?? (isPlain ? symbol : withoutGlyphs(fraction ?? superscript ?? symbol));
    pieces.push({
      type: digits ? 'digits' : word ? 'word' : fraction ? 'glyphFraction' : superscript ? 'superscript' : 'symbol',
      text: written,
      key: !word ? written : isPlain ? word.toLowerCase() : fold(word),
      start: match.index + space.length,
      end: PIECE.lastIndex,
      spaced: space !== '',
    });
  }
  return pieces;
}
