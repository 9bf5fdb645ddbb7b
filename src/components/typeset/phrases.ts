import { BINDING } from '../../engine/rpl/operators';
import { gap, text, type Edge, type Phrase, type Row } from './parts';

const THIN = 0.2;
const MEDIUM = 0.26;
const BREAK_COST = { relation: 0, sum: 1, product: 3, digits: 6 };

export const atom = (row: Row, starts: Edge, ends: Edge = starts): Phrase => ({
  row,
  binding: BINDING.atom,
  starts,
  ends,
});

const bracketed = (row: Row): Phrase => atom([{ type: 'brackets', body: row }], 'bracket');

/** In brackets, unless it holds together at least this tightly. */
const heldAt = (binding: number, phrase: Phrase): Phrase => (phrase.binding < binding ? bracketed(phrase.row) : phrase);

/** The same, after an operator, where a minus sign needs brackets too. */
const following = (binding: number, phrase: Phrase): Phrase =>
  phrase.starts === 'minus' ? bracketed(phrase.row) : heldAt(binding, phrase);

export function numeral(written: string): Phrase {
  const [digits, exponent] = written.split('E');
  const row = (digits.match(/.{1,8}/g) ?? []).flatMap((run) => [gap(0, BREAK_COST.digits), text(run)]).slice(1);
  if (exponent === undefined) return atom(row, 'number');
  const tens = power(numeral('10'), atom([text(exponent.replace('-', '−'))], 'number'));
  return {
    ...atom([...row, gap(THIN), text('×'), gap(THIN), ...tens.row], 'number', 'word'),
    binding: BINDING.product,
  };
}

/** A number with its unit. */
export const measure = (written: string): Phrase => ({
  ...atom([text(written)], 'number', 'word'),
  binding: BINDING.product,
});

/** One letter is italic. A longer name is upright, so that `ab` does not pass for a times b. */
export function symbol(name: string, italic?: boolean): Phrase {
  const stem = name.replace(/\d+$/, '');
  const isLetter = [...stem].length === 1;
  const subscript: Row = stem === name ? [] : [{ type: 'subscript', body: [text(name.slice(stem.length))] }];
  return atom([text(stem, italic ?? isLetter), ...subscript], isLetter ? 'letter' : 'word');
}

export function negative(operand: Phrase): Phrase {
  const { row, ends } = following(BINDING.product, operand);
  return { row: [text('−'), ...row], binding: BINDING.product, starts: 'minus', ends };
}

export function sum(first: Phrase, rest: readonly { sign: '+' | '−'; term: Phrase }[]): Phrase {
  const lead = heldAt(BINDING.sum, first);
  const row = rest.flatMap(({ sign, term }) => [
    gap(MEDIUM, BREAK_COST.sum),
    text(sign),
    gap(MEDIUM),
    ...following(BINDING.product, term).row,
  ]);
  return { ...lead, row: [...lead.row, ...row], binding: BINDING.sum };
}

/** Factors stand side by side only where that can't read as one number, one name, a call or a mixed fraction. */
function timesSign(left: Edge, right: Edge): Row {
  if (right === 'function' && left !== 'word') return [gap(THIN, BREAK_COST.product)];
  const clearOnLeft = left !== 'word' && left !== 'open';
  const clearOnRight = right === 'letter' || right === 'radical' || (right === 'bracket' && left !== 'letter');
  if (clearOnLeft && clearOnRight) return [gap(0.03, BREAK_COST.product)];
  return [gap(THIN / 2, BREAK_COST.product), text('·'), gap(THIN / 2)];
}

export function product(operands: readonly Phrase[]): Phrase {
  const factors = operands.map((operand, index) => (index === 0 ? heldAt : following)(BINDING.product, operand));
  const row = factors.flatMap((factor, index) =>
    index === 0 ? factor.row : [...timesSign(factors[index - 1].ends, factor.starts), ...factor.row],
  );
  return { row, binding: BINDING.product, starts: factors[0].starts, ends: factors[factors.length - 1].ends };
}

export const fraction = (top: Phrase, bottom: Phrase): Phrase => ({
  ...atom([{ type: 'fraction', top: top.row, bottom: bottom.row }], 'fraction'),
  binding: BINDING.power,
});

export function power(base: Phrase, exponent: Phrase): Phrase {
  const { row, starts } = heldAt(BINDING.atom, base);
  return { row: [...row, { type: 'power', body: exponent.row }], binding: BINDING.power, starts, ends: 'bracket' };
}

export const radical = (body: Phrase, index?: Phrase): Phrase => ({
  // An index could pass for a power of the factor before it.
  ...atom([{ type: 'radical', body: body.row, index: index?.row }], index ? 'number' : 'radical', 'radical'),
  binding: BINDING.power,
});

export const absolute = (body: Phrase): Phrase => atom([{ type: 'bars', body: body.row }], 'letter', 'word');

export function factorial(operand: Phrase): Phrase {
  const { row, starts } = heldAt(BINDING.atom, operand);
  return { row: [...row, text('!')], binding: BINDING.factorial, starts, ends: 'word' };
}

export function call(name: Phrase, args: readonly Phrase[]): Phrase {
  const listed = args.flatMap((arg) => [text(','), gap(MEDIUM, BREAK_COST.relation), ...arg.row]).slice(2);
  return { ...atom([...name.row, ...bracketed(listed).row], 'function', 'bracket'), binding: BINDING.power };
}

/** `sin x`, for an argument that is one name or one number. */
export const bareCall = (name: Phrase, arg: Phrase): Phrase => ({
  ...atom([...name.row, gap(THIN), ...heldAt(BINDING.atom, arg).row], 'function', 'open'),
  binding: BINDING.power,
});

/** An operator that stands between two operands, each of which must hold together more tightly than `inner`. */
export function relation(sign: string, binding: number, [left, right]: readonly Phrase[], inner = binding): Phrase {
  const lead = heldAt(inner + 1, left);
  const between = [gap(MEDIUM, BREAK_COST.relation), text(sign), gap(MEDIUM, BREAK_COST.digits)];
  return { ...lead, row: [...lead.row, ...between, ...heldAt(inner + 1, right).row], binding };
}

/** A sign that reaches over all that follows it: not, Σ or ∫. */
export const prefixed = (sign: Row, body: Phrase, after: Row = []): Phrase => ({
  ...atom([...sign, gap(THIN), ...following(BINDING.product, body).row, ...after], 'function', 'open'),
  binding: BINDING.not,
});

export const differential = (variable: Phrase): Row => [gap(THIN), text('d'), ...variable.row];
