import { parseReal, Real } from '../../numbers/real';
import type { Cursor } from '../cursor';
import type { Token } from '../lexer/tokens';

export const SHORT_WHOLE = 7;

const WHOLE = /^\d+$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ONE_MARK = /^\d*[.,]?\d*(?:[eE][+-]?\d+)?$/;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;

export const isWholeDigits = (token: Token): boolean => token.type === 'digits' && WHOLE.test(token.text);

/** decimal.js takes a short whole number with no parsing. */
export const parseWhole = (digits: string): Real =>
  digits.length <= SHORT_WHOLE ? new Real(Number(digits)) : parseReal(digits);

function askDecimalOrThousands(cursor: Cursor, token: Token): never {
  const trimmed = token.text.replace(/[.,]?0+$/, '');
  // Any count of decimals but three is beyond doubt.
  const decimal = trimmed === token.text ? `${trimmed}0` : trimmed;
  return cursor.ask({ code: 'decimalOrThousands' }, token, [
    cursor.reading(token, decimal, trimmed),
    token.text.replace(/[.,]/, ''),
  ]);
}

/** Takes a number in digits, and gives it with a decimal point and no thousands marks. */
export function takeDigits(cursor: Cursor): string {
  const token = cursor.take();
  const { text } = token;
  if (cursor.peek().text === ':' && cursor.peek(1).type === 'digits') {
    cursor.refuse({ code: 'clockTime' }, { start: token.start, end: cursor.peek(1).end });
  }
  if (WHOLE.test(text)) return text;
  if (COULD_BE_THOUSANDS.test(text)) {
    const { typed, settings } = cursor.options;
    return typed && settings.locale === 'es' ? askDecimalOrThousands(cursor, token) : text.replace(',', '');
  }
  if (GROUPED_BY_COMMAS.test(text)) return text.replaceAll(',', '');
  if (GROUPED_BY_POINTS.test(text)) return text.replaceAll('.', '').replace(',', '.');
  if (!ONE_MARK.test(text)) cursor.refuse({ code: 'malformedNumber' }, token);

  // In `8ft.6in.` the point may close the abbreviation.
  if (text.startsWith('.') && !token.spaced && cursor.peek(-2).type === 'word' && cursor.peek(-2).meaning.unit) {
    cursor.ask(
      { code: 'twoValues' },
      token,
      [text.slice(1), `0${text}`].map((number) => cursor.reading(token, ` ${number}`, number)),
    );
  }
  return text.replace(',', '.');
}
