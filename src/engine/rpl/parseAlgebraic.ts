import { findCommand } from '../commands/table';
import { callExpr, isCall, nameExpr, type Expr } from '../expr';
import { algebraicTokensOf, type AlgebraicToken, type Surroundings } from './algebraicTokens';
import { isLocalName } from './names';
import { BINDING, INFIX, isConstant } from './operators';
import { deeper, failSyntax } from './tokens';

/** An operator that waits for its last operand. */
interface Waiting {
  readonly name: string;
  readonly binding: number;
  readonly args: Expr[];
}

/** The minus of a subtraction covers the whole product after it. */
const SUBTRACTED = (BINDING.sum + BINDING.product) / 2;

const ALONE: Surroundings = { offset: 0, depth: 0, isVariable: () => false };

class AlgebraicParser {
  private position = 0;

  constructor(
    private readonly tokens: readonly AlgebraicToken[],
    private readonly end: AlgebraicToken,
  ) {}

  whole(depth: number): Expr {
    const expr = this.expression(depth);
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

  private expression(depth: number): Expr {
    const waiting: Waiting[] = [];
    for (;;) {
      this.prefixes(waiting);
      let operand = this.atom(depth);
      while (this.skip('!')) operand = callExpr('!', [operand]);

      const written = this.next.text;
      const name = written === '-' ? '+' : written;
      const binding = INFIX.get(name) ?? 0;
      const chains = name === '+' || name === '*';
      let last = waiting.at(-1);
      while (last && last.binding >= binding && !(last.name === name && (chains || name === '^'))) {
        operand = callExpr(last.name, [...last.args, operand]);
        waiting.pop();
        last = waiting.at(-1);
      }
      if (binding === 0) return operand;
      if (name === '=' && isCall(operand, '=')) this.failAtNext();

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

  private atom(depth: number): Expr {
    const token = this.next;
    if (token.text === '(') return this.bracketed(depth, false)[0];
    if (token === this.end || token.text === ')' || token.text === ',') failSyntax({ code: 'operandMissing' }, token);
    this.position++;
    return token.literal ?? this.named(token, depth);
  }

  private bracketed(depth: number, commas: boolean): Expr[] {
    const opener = this.tokens[this.position++];
    const inner = deeper(depth, opener);
    const args = [this.expression(inner)];
    while (commas && this.skip(',')) args.push(this.expression(inner));
    if (this.next === this.end) failSyntax({ code: 'neverClosed', opener: '(', closer: ')' }, opener);
    if (!this.skip(')')) this.failAtNext();
    return args;
  }

  private named(token: AlgebraicToken, depth: number): Expr {
    const name = token.text;
    if (isConstant(name)) return nameExpr(name);
    const command = findCommand(name);
    const isCalled = this.next.text === '(';
    if (!command) {
      if (isLocalName(name)) return isCalled ? callExpr(name, this.bracketed(depth, true)) : nameExpr(name);
      failSyntax(/^\p{L}/u.test(name) ? { code: 'nameRule' } : { code: 'outOfPlace', word: name }, token);
    }

    if (INFIX.has(name) && !(isCalled && name === 'MOD')) failSyntax({ code: 'operandMissing' }, token);
    if (!command.inAlgebraic) failSyntax({ code: 'notInAlgebraic', name }, token);
    const args = isCalled ? this.bracketed(depth, true) : [];
    const count = name === 'Σ' ? command.takes.length - 1 : command.takes.length;
    if (name === 'Σ' && !(args.length === count && isCall(args[0], '='))) failSyntax({ code: 'sumForm' }, token);
    if (args.length !== count) failSyntax({ code: 'callTakes', name, count }, token);
    return callExpr(name, args);
  }
}

/** Reads what stands between the quotes of an algebraic. */
export function parseExpr(text: string, surroundings: Surroundings = ALONE): Expr {
  const tokens = algebraicTokensOf(text, surroundings);
  // What is missing at the end is marked on the last thing written.
  const { start, end } = tokens.at(-1) ?? { start: surroundings.offset, end: surroundings.offset + text.length + 1 };
  return new AlgebraicParser(tokens, { start, end, text: '' }).whole(surroundings.depth);
}
