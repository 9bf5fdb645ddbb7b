import { plays, tokenize, type Token } from './lexer/tokens';
import { isArticle } from './measures/unitPhrase';
import type { Role } from './words/roles';

interface Verb {
  readonly verb: Role;
  readonly operator: Role;
  readonly sign: string;
  /** The words that may stand between its two objects, the surest first. */
  readonly links: readonly Role[];
}

const VERBS: readonly Verb[] = [
  { verb: 'addVerb', operator: 'plus', sign: '+', links: ['to', 'and'] },
  { verb: 'subtractVerb', operator: 'minus', sign: '-', links: ['from'] },
  { verb: 'multiplyVerb', operator: 'times', sign: '*', links: ['by', 'cross'] },
  { verb: 'divideVerb', operator: 'divide', sign: '÷', links: ['by', 'cross'] },
];

const OPERATORS: readonly Role[] = ['plus', 'minus', 'times', 'cross', 'by', 'divide'];

const isOperator = (token: Token): boolean => token.spaced && OPERATORS.some((role) => plays(token, role));

/** Not the `a` of "a half", nor the `de` of "3/4 de pulgada". */
const canLink = (tokens: readonly Token[], at: number): boolean =>
  !isArticle(tokens, at) && !(plays(tokens[at], 'of') && tokens[at + 1]?.meaning.unit);

/**
 * Turns "subtract 3 inches from 8 feet" into `(8 feet) - (3 inches)`. With a second operator nobody can tell how far
 * the verb reaches, so it stays, to be refused.
 */
export function withoutVerb(tokens: readonly Token[]): readonly Token[] {
  const form = tokens[0]?.type === 'word' && VERBS.find(({ verb }) => plays(tokens[0], verb));
  if (!form) return tokens;
  const link = [form.operator, ...form.links]
    .map((role) => tokens.filter((token, at) => at > 0 && token.spaced && plays(token, role) && canLink(tokens, at)))
    .find((found) => found.length === 1)?.[0];
  if (!link) return tokens;

  const sides = [tokens.slice(1, tokens.indexOf(link)), tokens.slice(tokens.indexOf(link) + 1)];
  if (sides.some((side) => side.some(isOperator))) return tokens;
  const [left, right] = form.sign === '-' && plays(link, 'from') ? sides.reverse() : sides;
  const { start, end } = link;
  const [open, close, sign] = tokenize(`( ) ${form.sign}`, false).map((token) => ({ ...token, start, end }));
  return [open, ...left, close, sign, open, ...right, close];
}
