import { fail, failPastLimit } from '../errors';
import { LIMITS } from '../limits';
import { fromSuperscript, SUPERSCRIPT, toSuperscript } from '../text';
import { gathered, raisedFactors, type Factor, type NamedUnit } from './factors';

const EXPONENT = String.raw`\^[-+]?\d+|\^\([-+]?\d+\)|${SUPERSCRIPT}`;
const NAME = String.raw`[\p{L}°℃℉][\p{L}°\d]*`;

const POWER = new RegExp(`^(?:${EXPONENT})$`);
const SYMBOL = new RegExp(`^${NAME}`, 'u');
const TOKEN = new RegExp(`${EXPONENT}|${NAME}|[^]`, 'gu');

/** Reads a unit as RPL writes it (`kg*m/s^2`) or as the display shows it (`kg·m/s²`). */
export function readFactors(text: string, lookUp: (symbol: string) => NamedUnit): Factor[] {
  const tokens: readonly string[] = text.match(TOKEN) ?? [];
  let place = 0;
  const refuse = (): never => fail('invalidSyntax', { code: 'unitSyntax' });
  const accept = (...wanted: string[]): string | undefined =>
    wanted.includes(tokens[place]) ? tokens[place++] : undefined;

  function operand(depth: number): Factor[] {
    if (accept('1')) return [];
    if (accept('(')) {
      if (depth >= LIMITS.nesting) failPastLimit('nesting');
      const inner = gathered(product(depth + 1));
      return accept(')') ? inner : refuse();
    }
    return SYMBOL.test(tokens[place] ?? '') ? [{ named: lookUp(tokens[place++]), power: 1 }] : refuse();
  }

  function term(depth: number): Factor[] {
    const base = operand(depth);
    if (!POWER.test(tokens[place] ?? '')) return base;
    return raisedFactors(base, Number(fromSuperscript(tokens[place++]).replace(/[\^()]/g, '')));
  }

  function product(depth: number): Factor[] {
    const terms = [term(depth)];
    for (let operator; (operator = accept('*', '·', '/'));) {
      terms.push(raisedFactors(term(depth), operator === '/' ? -1 : 1));
    }
    return terms.flat();
  }

  const factors = product(0);
  return place === tokens.length ? factors : refuse();
}

function asFraction(factors: readonly Factor[], times: string, write: (factor: Factor) => string): string {
  const above = factors.filter(({ power }) => power > 0).map(write);
  const below = raisedFactors(factors, -1)
    .filter(({ power }) => power > 0)
    .map(write);
  const top = above.join(times) || '1';
  if (below.length === 0) return top;
  return below.length === 1 ? `${top}/${below[0]}` : `${top}/(${below.join(times)})`;
}

export const writeSource = (factors: readonly Factor[]): string =>
  asFraction(factors, '*', ({ named, power }) => (power === 1 ? named.symbol : `${named.symbol}^${power}`));

export function writeLabel(factors: readonly Factor[]): string {
  const write = ({ named, power }: Factor): string =>
    power === 1 ? named.symbol : named.symbol + toSuperscript(String(power));
  // On a calculator full of fractions, `3 1/s` would look like one.
  return factors.every(({ power }) => power < 0) ? factors.map(write).join('·') : asFraction(factors, '·', write);
}
