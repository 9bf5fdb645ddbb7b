import { isCall, type CallExpr, type Expr } from '../../expr';
import { BINDING, INFIX } from '../operators';

const WORDS = new Set([...INFIX.keys()].filter((name) => /^[A-Z]/.test(name)));

const isInfix = ({ name, args }: CallExpr): boolean => args.length > 1 && INFIX.has(name);

/** Whether it is written as `NAME(…)`. */
export const hasOwnBrackets = (call: CallExpr): boolean => bindingOf(call) === BINDING.atom && call.args.length > 0;

function bindingOf(expr: Expr): number {
  if (expr.type !== 'call') return BINDING.atom;
  if (expr.name === 'NEG') return BINDING.sign;
  if (expr.name === 'NOT') return BINDING.not;
  if (expr.name === '!') return BINDING.factorial;
  return (isInfix(expr) && INFIX.get(expr.name)) || BINDING.atom;
}

const endsInUnit = (expr: Expr): boolean => (isCall(expr, 'NEG') ? expr.args[0] : expr).type === 'quantity';

/** Whether an operand needs parentheses to read back in the same place. */
export function needsBrackets(call: CallExpr, place: number): boolean {
  const operand = call.args[place];
  if (operand.type === 'name' || operand.type === 'number') return false;
  const outer = bindingOf(call);
  if (outer === BINDING.atom) return false;
  const inner = bindingOf(operand);
  if (outer === BINDING.sign) return inner <= outer;
  // Otherwise the unit would swallow the factor or exponent after it.
  if (endsInUnit(operand)) return outer >= BINDING.product;
  if (outer === BINDING.power) return place === 0 ? inner <= outer : inner < BINDING.sign;
  return place === 0 && outer !== BINDING.equation ? inner < outer : inner <= outer;
}

/** `-(a*b)` needs its parentheses at the start of a sum, and not after another term. */
export function shedsBrackets(call: CallExpr, place: number): boolean {
  const term = call.args[place];
  return call.name === '+' && place > 0 && isCall(term, 'NEG') && bindingOf(term.args[0]) === BINDING.product;
}

/** Parentheses aside. */
function endsInFactorial(expr: Expr): boolean {
  for (
    let last = expr;
    last.type === 'call' && bindingOf(last) !== BINDING.atom;
    last = last.args[last.args.length - 1]
  ) {
    if (last.name === '!') return true;
  }
  return false;
}

function withOperator(call: CallExpr, left: string, right: string, place: number): string {
  const { name } = call;
  if (shedsBrackets(call, place)) return `${left}-${right.slice(2, -1)}`;
  if (name === '+' && isCall(call.args[place], 'NEG')) return left + right;
  if (WORDS.has(name)) return `${left} ${name} ${right}`;
  // With no space, `!=` would read as `≠`.
  return left + (name === '=' && endsInFactorial(call.args[0]) ? ' =' : name) + right;
}

/** A call's text, from the texts of its arguments. */
export function layOut(call: CallExpr, texts: readonly string[]): string {
  const parts = texts.map((text, place) => (needsBrackets(call, place) ? `(${text})` : text));
  if (isInfix(call)) return parts.reduce((left, right, place) => withOperator(call, left, right, place));
  if (call.name === 'NEG') return `-${parts[0]}`;
  if (call.name === 'NOT') return `NOT ${parts[0]}`;
  if (call.name === '!') return `${parts[0]}!`;
  return parts.length === 0 ? call.name : `${call.name}(${parts.join(',')})`;
}
