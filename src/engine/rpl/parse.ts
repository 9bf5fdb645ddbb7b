import { findCommand } from '../commands/table';
import { failPastLimit } from '../errors';
import { finish, type Job } from '../job';
import { LIMITS } from '../limits';
import type { AlgebraicValue, ListValue, ProgramValue, Quantity, Value } from '../value';
import { isLocalName, nameFault } from './names';
import { algebraicValue, nameValue, stringValue } from './objects';
import { isConstant } from './operators';
import { parsingExpr } from './parseAlgebraic';
import { commandValue, type Binding, type Instruction, type ProgramBody, type Word } from './program';
import { NUMBER, quantityLiteral } from './syntax/literals';
import { standardSpelling } from './syntax/spellings';
import { unescaped } from './syntax/stringLiterals';
import { isStructureWord, Structures } from './syntax/structures';
import { deeper, failSyntax, tokenAfter, TOKENS_PER_SLICE, tokensOf, type Token } from './syntax/tokens';
import { ListBuilder, withinLimits } from './values/extent';

const QUANTITY = new RegExp(`^([-+]?${NUMBER})(?:_(.+))?$`);

function quantityIn(word: Token): Quantity | undefined {
  const parts = QUANTITY.exec(word.text);
  return parts ? quantityLiteral(parts[1], parts[2], word) : undefined;
}

function nameIn(token: Token): string {
  const word = token.text;
  if (isLocalName(word)) return word;
  const fault = nameFault(word);
  if (fault === 'reserved') failSyntax({ code: 'reservedName', name: word }, token);
  if (fault === 'tooLong') failSyntax({ code: 'nameRule' }, token);
  failSyntax(/\d,/.test(word) ? { code: 'commaInNumber' } : { code: 'notAWord', word }, token);
}

class Parser {
  private readonly origin = Symbol();
  private offset = 0;
  private itemsRead = 0;
  private written: ReadonlySet<string> | undefined = undefined;
  /** The names that each open `→` and loop has added to `locals`. */
  private readonly scopes: (readonly string[])[] = [];
  private readonly locals = new Set<string>();

  constructor(
    private readonly line: string,
    private readonly isStored: (name: string) => boolean,
  ) {
    if (line.length > LIMITS.textLength) failPastLimit('textLength');
  }

  /** Reads up to the `»` that closes `opener`, or with none to the end. */
  *body(depth: number, opener?: Token): Job<ProgramBody> {
    const code: Instruction[] = [];
    const structures = new Structures(code);
    for (let token = this.nextIn(opener); token; token = this.nextIn(opener)) {
      const { type, text, start, end } = token;
      if (type !== 'word') {
        code.push({ op: 'push', start, end, value: withinLimits(yield* this.object(token, depth)) });
      } else if (text === '→') {
        code.push(yield* this.binding(token, depth));
      } else if (isStructureWord(text)) {
        structures.add(text, token, this.counter(token));
      } else {
        code.push(this.word(token));
      }
      if (++this.itemsRead % TOKENS_PER_SLICE === 0) yield;
    }
    structures.finish();
    return { code, origin: this.origin };
  }

  private next(): Token | undefined {
    let token = tokenAfter(this.line, this.offset);
    while (token?.type === 'comment') token = tokenAfter(this.line, token.end);
    if (!token) return undefined;
    const { type, text, start, end } = token;
    this.offset = end;
    return type === 'word' ? { type, text: standardSpelling(text), start, end } : token;
  }

  /** The next token, or nothing once the bracket has closed. */
  private nextIn(opener: Token | undefined): Token | undefined {
    const token = this.next();
    if (!opener) return token;
    const closer = opener.type === '{' ? '}' : '»';
    if (!token) failSyntax({ code: 'neverClosed', opener: opener.type, closer }, opener);
    return token.type === closer ? undefined : token;
  }

  /** Whether the name stands on its own, bare or quoted, anywhere in the line. */
  private isWritten(name: string): boolean {
    this.written ??= new Set(
      tokensOf(this.line)
        .filter(({ type }) => type !== 'string')
        .map(({ text }) => text),
    );
    return this.written.has(name);
  }

  private openScope(names: readonly string[]): void {
    this.scopes.push(names.filter((name) => !this.locals.has(name)));
    for (const name of names) this.locals.add(name);
  }

  private closeScope(): void {
    for (const name of this.scopes.pop() ?? []) this.locals.delete(name);
  }

  private word(token: Token): Instruction {
    const { text, start, end } = token;
    const value = quantityIn(token);
    if (value) return { op: 'push', start, end, value };
    const command = text === 'e' && this.locals.has(text) ? undefined : findCommand(text);
    return command
      ? { op: 'command', start, end, command }
      : { op: 'name', start, end, word: nameIn(token), target: 0 };
  }

  /** Keeps track of loop counters, and reads the one that follows `FOR`. */
  private counter(word: Token): Word | undefined {
    if (word.text === 'NEXT' || word.text === 'STEP') this.closeScope();
    if (word.text === 'START') this.openScope([]);
    if (word.text !== 'FOR') return undefined;
    const token = this.next();
    if (token?.type !== 'word' || QUANTITY.test(token.text)) failSyntax({ code: 'counterForm' }, word);
    this.openScope([nameIn(token)]);
    return { op: 'counter', start: token.start, end: token.end, word: token.text, target: 0 };
  }

  private *binding(arrow: Token, depth: number): Job<Binding> {
    const words: Token[] = [];
    let token = this.next();
    for (; token?.type === 'word'; token = this.next()) words.push(token);
    if (words.length === 0 || (token?.type !== '«' && token?.type !== 'algebraic')) {
      failSyntax({ code: 'localsForm' }, arrow);
    }
    const names = words.map(nameIn);
    this.openScope(names);
    const value = withinLimits(yield* token.type === '«' ? this.program(token, depth) : this.algebraic(token, depth));
    this.closeScope();
    return {
      op: 'bind',
      start: arrow.start,
      end: token.type === '«' ? words[words.length - 1].end : token.end,
      names,
      value,
    };
  }

  private *object(token: Token, depth: number): Job<Value> {
    if (token.type === 'string') return stringValue(unescaped(token.text));
    if (token.type === 'algebraic') return yield* this.algebraic(token, depth);
    if (token.type === '«') return yield* this.program(token, depth);
    if (token.type === '{') return yield* this.list(token, depth);
    failSyntax({ code: 'outOfPlace', word: token.text }, token);
  }

  private *program(opener: Token, depth: number): Job<ProgramValue> {
    return { kind: 'program', body: yield* this.body(deeper(depth, opener), opener) };
  }

  private *algebraic({ text, start }: Token, depth: number): Job<AlgebraicValue> {
    const isVariable = (name: string): boolean => this.isWritten(name) || this.isStored(name);
    return algebraicValue(yield* parsingExpr(text, { line: this.line, offset: start + 1, isVariable }, depth));
  }

  private *list(opener: Token, depth: number): Job<ListValue> {
    const inner = deeper(depth, opener);
    const items = new ListBuilder();
    for (let token = this.nextIn(opener); token; token = this.nextIn(opener)) {
      items.add([
        token.type === 'word' ? (quantityIn(token) ?? this.wordInList(token)) : yield* this.object(token, inner),
      ]);
      if (++this.itemsRead % TOKENS_PER_SLICE === 0) yield;
    }
    return items.finish();
  }

  private wordInList(token: Token): Value {
    const word = token.text;
    if (word === '→' || isStructureWord(word)) failSyntax({ code: 'outOfPlace', word }, token);
    if (isConstant(word)) return nameValue(word);
    const command = findCommand(word);
    return command ? commandValue(command) : nameValue(nameIn(token));
  }
}

/** `isStored` tells which names are variables, for a unit inside an algebraic could run on into one. */
export const parsingLine = (text: string, isStored: (name: string) => boolean): Job<ProgramBody> =>
  new Parser(text, isStored).body(0);

export const parseLine = (text: string): ProgramBody => finish(parsingLine(text, () => false));

/** Reads exactly one object, and runs nothing. */
export function parseObject(text: string): Value {
  const [first, second] = parseLine(text).code;
  if (first?.op === 'push' && !second) return first.value;
  failSyntax({ code: 'oneObject' }, (first?.op === 'push' ? second : first) ?? { start: 0, end: text.length });
}
