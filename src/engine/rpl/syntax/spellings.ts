import { DASHES } from '../../text';

/** Stand-ins for signs, anywhere in a word. Those with a backslash are how an HP 48 writes its programs to a file. */
const SIGNS = new Map([
  ['\\->', '→'],
  ['\\<-', '←'],
  ['\\<=', '≤'],
  ['\\>=', '≥'],
  ['\\=/', '≠'],
  ['\\v/', '√'],
  ['\\pi', 'π'],
  ['\\PI', 'Π'],
  ['\\GS', 'Σ'],
  ['\\GD', 'Δ'],
  ['\\.S', '∫'],
  ['\\.d', '∂'],
  ['->', '→'],
  ['<=', '≤'],
  ['>=', '≥'],
  ['!=', '≠'],
  ['×', '*'],
  ['·', '*'],
  ['÷', '/'],
  ['∑', 'Σ'],
  ['∏', 'Π'],
  ['∆', 'Δ'],
  ['µ', 'μ'],
]);

const SIGN = /\\..|->|[<>!]=|[×·÷∑∏∆µ]/g;

const DASH = new RegExp(`[${DASHES}]`, 'g');

const WORDS = new Map([
  ['SQRT', '√'],
  ['pi', 'π'],
  ['FACT', '!'],
  ['EXPAN', 'EXPAND'],
  ['COLCT', 'SIMPLIFY'],
  ['∂', 'DERIV'],
]);

/** Keeps the text's length, so that spans still fit. */
export const withPlainDashes = (text: string): string => text.replace(DASH, '-');

/** A word as the catalogue spells it. */
export function standardSpelling(word: string): string {
  const signed = /^([\w.+*/^]+|[-(),=])$/.test(word)
    ? word
    : withPlainDashes(word)
        .replace(SIGN, (sign) => SIGNS.get(sign) ?? sign)
        .normalize();
  return WORDS.get(signed) ?? signed;
}
