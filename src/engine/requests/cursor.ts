import { fail, type Reading, type Span } from '../errors';
import type { Settings } from '../settings';
import type { RequestHint } from './hints';
import { endToken, type Token } from './lexer/tokens';
import type { Role } from './words/roles';

export interface ReadOptions {
  readonly settings: Settings;
  /** False for text that the keypad or the app wrote, which means exactly what it says. */
  readonly typed: boolean;
}

/** A place in a request's tokens. The rules read from it, and refuse through it. */
export class Cursor {
  at = 0;
  private readonly end: Token;

  constructor(
    readonly text: string,
    readonly tokens: readonly Token[],
    readonly options: ReadOptions,
  ) {
    this.end = endToken(tokens.at(-1)?.end ?? text.length);
  }

  over(tokens: readonly Token[]): Cursor {
    return new Cursor(this.text, tokens, this.options);
  }

  /** The token `ahead` of the cursor. At -1 is the one last taken. */
  peek(ahead: number = 0): Token {
    return this.tokens[this.at + ahead] ?? this.end;
  }

  take(): Token {
    return this.tokens[this.at++] ?? this.end;
  }

  has(role: Role, ahead: number = 0): boolean {
    return (this.tokens[this.at + ahead] ?? this.end).meaning.roles[role];
  }

  skip(role: Role): boolean {
    const found = this.has(role);
    if (found) this.at++;
    return found;
  }

  get done(): boolean {
    return this.at >= this.tokens.length;
  }

  /** Whether the token `ahead` is this sign, with no space on either side. */
  hasTight(sign: string, ahead: number = 0): boolean {
    const token = this.peek(ahead);
    return token.text === sign && !token.spaced && !this.peek(ahead + 1).spaced;
  }

  /** Runs a rule, and goes back if it finds nothing. */
  tryTo<Found>(rule: (cursor: Cursor) => Found | null): Found | null {
    const { at } = this;
    const found = rule(this);
    if (found === null) this.at = at;
    return found;
  }

  spanFrom({ start }: Span): Span {
    return { start, end: this.peek(-1).end };
  }

  quote({ start, end }: Span): string {
    return this.text.slice(start, end);
  }

  /** The request with one span written more clearly. */
  reading({ start, end }: Span, replacement: string, label: string = replacement): Reading {
    return { label, text: this.text.slice(0, start) + replacement + this.text.slice(end) };
  }

  refuse(hint: RequestHint, { start, end }: Span, readings?: readonly Reading[]): never {
    fail('unreadable', hint, { span: { start, end }, readings });
  }

  /** Refuses text that has more than one honest reading. A string is a rewrite of the span. */
  ask(hint: RequestHint, { start, end }: Span, choices: readonly (string | Reading)[]): never {
    const span = { start, end };
    const readings = choices.map((choice) => (typeof choice === 'string' ? this.reading(span, choice) : choice));
    fail('ambiguous', hint, { span, readings });
  }
}
