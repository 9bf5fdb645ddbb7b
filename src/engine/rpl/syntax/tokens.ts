import { fail, failPastLimit, type Span } from '../../errors';
import { LIMITS } from '../../limits';
import type { RplHint } from '../hints';

export interface Token extends Span {
  readonly type: 'word' | 'string' | 'algebraic' | 'comment' | '«' | '»' | '{' | '}';
  /** For a string or an algebraic, what stands between its quotes. */
  readonly text: string;
}

/** The marks of no width that pasted text brings along count as spaces. */
export const SPACE = String.raw`\s\u200b-\u200f\u2060`;

/** How much is read between pauses. */
export const TOKENS_PER_SLICE = 255;

const START = new RegExp(`[^${SPACE}]`, 'g');
/** In `LIST->>>`, the first `>` belongs to the arrow. */
const WORD_END = new RegExp(String.raw`[${SPACE}«»{}@"“”„'‘’]|\\?<<|\\>>|(?<![A-Z]-)>>`, 'g');
const BRACKET = /[«»{}]|\\?<<|\\?>>/y;
const COMMENT = /@[^@\n\r\u2028\u2029]*@?/y;
const SINGLE_QUOTE = /['‘’]/g;
const STRAIGHT_QUOTE = /\\.|"/g;
const ANY_QUOTE = /\\.|["“”]/g;

export function failSyntax(hint: RplHint, { start, end }: Span): never {
  fail('invalidSyntax', hint, { span: { start, end } });
}

/** The depth inside one more bracket. */
export function deeper(depth: number, { start, end }: Span): number {
  if (depth >= LIMITS.nesting) failPastLimit('nesting', { start, end });
  return depth + 1;
}

export function matchAt(pattern: RegExp, text: string, from: number): RegExpExecArray | null {
  pattern.lastIndex = from;
  return pattern.exec(text);
}

function closingQuote(quotes: RegExp, text: string, start: number): number | undefined {
  let found = matchAt(quotes, text, start + 1);
  while (found?.[0].startsWith('\\')) found = quotes.exec(text);
  return found?.index;
}

function quotedToken(type: 'string' | 'algebraic', text: string, start: number, close: number | undefined): Token {
  const quote = type === 'string' ? '"' : "'";
  if (close === undefined) failSyntax({ code: 'neverClosed', opener: quote, closer: quote }, { start, end: start + 1 });
  return { type, text: text.slice(start + 1, close), start, end: close + 1 };
}

function bracketType(bracket: string): Token['type'] {
  if (bracket === '{' || bracket === '}') return bracket;
  return bracket === '«' || bracket.endsWith('<') ? '«' : '»';
}

function tokenAt(text: string, start: number): Token {
  const first = text[start];
  if ("'‘’".includes(first)) return quotedToken('algebraic', text, start, closingQuote(SINGLE_QUOTE, text, start));
  if ('"“”„'.includes(first)) {
    // Between straight quotes, curly ones are part of the string.
    const straight = first === '"' ? closingQuote(STRAIGHT_QUOTE, text, start) : undefined;
    return quotedToken('string', text, start, straight ?? closingQuote(ANY_QUOTE, text, start));
  }
  const marked = matchAt(first === '@' ? COMMENT : BRACKET, text, start)?.[0];
  if (marked) {
    return { type: first === '@' ? 'comment' : bracketType(marked), text: marked, start, end: start + marked.length };
  }
  const end = matchAt(WORD_END, text, start + 1)?.index ?? text.length;
  return { type: 'word', text: text.slice(start, end), start, end };
}

export function tokenAfter(text: string, from: number): Token | undefined {
  const found = matchAt(START, text, from);
  return found ? tokenAt(text, found.index) : undefined;
}

export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  for (let token = tokenAfter(text, 0); token; token = tokenAfter(text, token.end)) tokens.push(token);
  return tokens;
}
