import { STRUCTURE_TEXT } from '../commands/prg';
import { attempt } from '../errors';
import { tokensOf } from '../rpl/syntax/tokens';

/** What the cursor stands in. `deferred` is a program, list or structure, where a key types its word. */
export type Place = 'line' | 'deferred' | 'algebraic' | 'string';

export const isQuoted = (place: Place): boolean => place === 'algebraic' || place === 'string';

export function placeAfter(text: string): Place {
  const { result: tokens = [], problem } = attempt(() => tokensOf(text));
  if (problem?.hint?.code === 'neverClosed') return problem.hint.opener === '"' ? 'string' : 'algebraic';
  let openBrackets = 0;
  for (const token of tokens) {
    if (token.type === 'word' && STRUCTURE_TEXT.has(token.text)) return 'deferred';
    if (token.type === '«' || token.type === '{') openBrackets++;
    if (token.type === '»' || token.type === '}') openBrackets--;
  }
  return openBrackets > 0 ? 'deferred' : 'line';
}
