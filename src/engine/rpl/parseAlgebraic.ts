import { findCommand } from '../commands/table';
import { callExpr, isCall, nameExpr, type Expr } from '../expr';
import { finish, type Job } from '../job';
import { isLocalName } from './names';
import { BINDING, INFIX, isConstant } from './operators';
import { algebraicTokensOf, type AlgebraicToken } from './syntax/algebraicTokens';
import { deeper, failSyntax, TOKENS_PER_SLICE } from './syntax/tokens';
import type { Surroundings } from './syntax/unitInAlgebraic';

/** An operator that waits for its last operand. */
interface Waiting {
  readonly name: string;
  readonly binding: number;
  readonly args: Expr[];
}

/** The minus of a subtraction covers the whole product after it. */
const SUBTRACTED = (BINDING.sum + BINDING.product) / 2;

/** `Σ(k=1,10,f)` writes its first two arguments as one. */
const SUM_ARGUMENTS = 3;

/** A name that is called, or a command that takes nothing. */
function checkedCall(token: AlgebraicToken, args: readonly Expr[]): Expr {
  const name = token.text;
  const count = name === 'Σ' ? SUM_ARGUMENTS : (findCommand(name)?.takes.length ?? args.length);
  if (name === 'Σ' && !(args.length === count && isCall(args[0], '='))) failSyntax({ code: 'sumForm' }, token);
  if (args.length !== count) failSyntax({ code: 'callTakes', name, count }, token);
  return callExpr(name, args);
}

class AlgebraicParser {
  private position = 0;
  private pausedAt = 0;

  constructor(
    private readonly tokens: readonly AlgebraicToken[],
    private readonly end: AlgebraicToken,
  ) {}

  *whole(depth: number): Job<Expr> {
    const expr = yield* this.expression(depth);
    if (this.next !== this.end) this.failAtNext();
    return expr;
  }

  private get next(): AlgebraicToken {
    return this.tokens[this.position] ?? this.end;
  }

  private skip(text: string): boolean {
    if (this.next.text !== text) return false;
    this.position++;
    return true;
  }

  private failAtNext(): never {
    const { text, literal } = this.next;
    const isOperand = literal !== undefined || /^[\p{L}(√]/u.test(text);
    failSyntax(isOperand ? { code: 'operatorMissing' } : { code: 'outOfPlace', word: text }, this.next);
  }

  private *expression(depth: number): Job<Expr> {
    const waiting: Waiting[] = [];
    for (;;) {
      if (this.position - this.pausedAt > TOKENS_PER_SLICE) {
        this.pausedAt = this.position;
        yield;
      }
      this.prefixes(waiting);
      const first = this.next;
      let operand =
        first.text === '('
          ? (yield* this.bracketed(depth, false))[0]
          : (this.word() ?? checkedCall(first, yield* this.bracketed(depth, true)));
      while (this.skip('!')) operand = callExpr('!', [operand]);

      const written = this.next.text;
      const name = written === '-' ? '+' : written;
      const binding = INFIX.get(name) ?? 0;
      const chains = name === '+' || name === '*';
      if (name === '=' && waiting[0]?.name === '=') this.failAtNext();
      let last = waiting.at(-1);
      while (last && last.binding >= binding && !(last.name === name && (chains || name === '^'))) {
        operand = callExpr(last.name, [...last.args, operand]);
        waiting.pop();
        last = waiting.at(-1);
      }
      if (binding === 0) return operand;

      this.position++;
      if (chains && last?.name === name) last.args.push(operand);
      else waiting.push({ name, binding, args: [operand] });
      if (written === '-') waiting.push({ name: 'NEG', binding: SUBTRACTED, args: [] });
    }
  }

  private prefixes(waiting: Waiting[]): void {
    for (;;) {
      const opensCall = this.tokens[this.position + 1]?.text === '(';
      if (this.skip('-')) waiting.push({ name: 'NEG', binding: BINDING.sign, args: [] });
      else if (this.skip('NOT')) waiting.push({ name: 'NOT', binding: BINDING.not, args: [] });
      else if (!opensCall && this.skip('√')) waiting.push({ name: '√', binding: BINDING.factorial, args: [] });
      else if (!this.skip('+')) return;
    }
  }

  private *bracketed(depth: number, commas: boolean): Job<Expr[]> {
    const opener = this.tokens[this.position++];
    const inner = deeper(depth, opener);
    const args = [yield* this.expression(inner)];
    while (commas && this.skip(',')) args.push(yield* this.expression(inner));
    if (this.next === this.end) failSyntax({ code: 'neverClosed', opener: '(', closer: ')' }, opener);
    if (!this.skip(')')) this.failAtNext();
    return args;
  }

  /** Reads a number or a name. It gives nothing for the name of a call, whose arguments come next. */
  private word(): Expr | undefined {
    const token = this.next;
    const { text: name, literal } = token;
    if (token === this.end || name === ')' || name === ',') failSyntax({ code: 'operandMissing' }, token);
    this.position++;
    if (literal) return literal;
    if (isConstant(name)) return nameExpr(name);

    const command = findCommand(name);
    const isCalled = this.next.text === '(';
    if (!command) {
      if (isLocalName(name)) return isCalled ? undefined : nameExpr(name);
      failSyntax(/^\p{L}/u.test(name) ? { code: 'nameRule' } : { code: 'outOfPlace', word: name }, token);
    }
    if (INFIX.has(name) && !(isCalled && name === 'MOD')) failSyntax({ code: 'operandMissing' }, token);
    if (!command.inAlgebraic) failSyntax({ code: 'notInAlgebraic', name }, token);
    return isCalled ? undefined : checkedCall(token, []);
  }
}

/** Reads what stands between the quotes of an algebraic, with `depth` brackets open around it. */
export function* parsingExpr(text: string, surroundings: Surroundings, depth: number): Job<Expr> {
  const tokens = yield* algebraicTokensOf(text, surroundings);
  // What is missing at the end is marked on the last thing written.
  const { start, end } = tokens.at(-1) ?? { start: surroundings.offset, end: surroundings.offset + text.length + 1 };
  return yield* new AlgebraicParser(tokens, { start, end, text: '' }).whole(depth);
}

export const parseExpr = (text: string): Expr =>
  finish(parsingExpr(text, { line: text, offset: 0, isVariable: () => false }, 0));
