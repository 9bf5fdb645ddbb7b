import { attempt, CalcError, type Reading, type Span } from '../../errors';
import { isLength } from '../../tape/readout';
import { add, divide, multiply, subtract } from '../../units/arithmetic';
import { formatQuantity } from '../../units/format';
import { unitOfQuantity } from '../../units/quantity';
import type { Quantity } from '../../value';
import type { Cursor } from '../cursor';
import { refuseHere } from '../faults';
import type { Token } from '../lexer/tokens';
import { readOperand, valueBeside, worked, type Operand } from './operand';
import { withSides, type Pass } from './sides';

const isProductSign = ({ meaning: { roles } }: Token): boolean =>
  roles.times || roles.cross || roles.divide || roles.by;

/** `12 ft/3/4` */
function askIfSlashesChain(cursor: Cursor): void {
  if (!cursor.hasTight('/') || !cursor.hasTight('/', 2) || cursor.peek(4).meaning.unit) return;
  const [slash, first, , second] = [0, 1, 2, 3].map((ahead) => cursor.peek(ahead));
  if (first.type !== 'digits' || second.type !== 'digits') return;
  const choices = [`÷ (${first.text}/${second.text})`, `÷ ${first.text} ÷ ${second.text}`];
  cursor.ask({ code: 'twoValues' }, { start: slash.start, end: second.end }, choices);
}

function readProduct(pass: Pass, depth: number): Operand {
  const { cursor } = pass;
  const nesting = { depth, readSum: (deeper: number) => readSum(pass, deeper).value };
  const first = readOperand(cursor, nesting);
  if (!isProductSign(cursor.peek())) return first;

  const operands = [first];
  const operators: Token[] = [];
  while (isProductSign(cursor.peek())) {
    askIfSlashesChain(cursor);
    operators.push(cursor.take());
    operands.push(readOperand(cursor, nesting));
  }
  return worked(cursor.spanFrom(first), () =>
    withSides(pass, operands, operators).reduce((product, value, at) =>
      operators[at - 1].meaning.roles.divide ? divide(product, value) : multiply(product, value),
    ),
  );
}

function readSum(pass: Pass, depth: number): Operand {
  const { cursor } = pass;
  const first = readProduct(pass, depth);
  let total = first;
  for (let sign = cursor.peek(); sign.meaning.roles.plus || sign.meaning.roles.minus; sign = cursor.peek()) {
    const operate = sign.meaning.roles.plus ? add : subtract;
    const tight = !sign.spaced && cursor.hasTight('-');
    cursor.at++;
    const term = readProduct(pass, depth);
    const left = valueBeside(cursor, total, unitOfQuantity(term.value));
    const right = valueBeside(cursor, term, unitOfQuantity(left));
    // "Plus 10%" adds a tenth of what stands before it.
    total = worked(cursor.spanFrom(first), () =>
      operate(left, term.percent && !first.percent ? multiply(left, right) : right),
    );
    // `10'-12'` is a range, or a slip for `10'-12"`, far more often than it is minus two feet.
    if (tight && term.parts && isLength(right) && total.value.magnitude.isNegative()) {
      cursor.refuse({ code: 'unitRepeated' }, total, [
        cursor.reading(sign, ' - ', formatQuantity(total.value, cursor.options.settings)),
      ]);
    }
  }
  return total;
}

function rewritten(cursor: Cursor, edits: readonly (Span & { text: string })[], result: Quantity): Reading {
  const lastFirst = [...edits].sort((one, other) => other.start - one.start);
  return {
    label: formatQuantity(result, cursor.options.settings),
    text: lastFirst.reduce((text, edit) => text.slice(0, edit.start) + edit.text + text.slice(edit.end), cursor.text),
  };
}

/**
 * Works out all of a cursor's tokens, and hands the result to `finish`. A sum with a doubtful bare number is worked
 * both ways, and the person is asked only if both make sense and neither is plainly meant.
 */
export function workOut(cursor: Cursor, finish: (sum: Operand) => Operand): Operand {
  const run = (pass: Pass): Operand => {
    cursor.at = 0;
    const sum = readSum(pass, 0);
    return cursor.done ? finish(sum) : refuseHere(cursor);
  };
  const counting: Pass = { cursor, asSides: false, doubts: [] };
  const counted = attempt(() => run(counting));
  if (counted.result && counting.doubts.every(({ plainly }) => plainly === 'count')) return counted.result;

  const sizing: Pass = { cursor, asSides: true, doubts: [] };
  const sized = counting.doubts.length > 0 ? attempt(() => run(sizing)).result : undefined;
  if (counted.problem) {
    if (sized && counted.problem.kind === 'incompatibleUnits') return sized;
    throw new CalcError(counted.problem);
  }
  if (!sized) return counted.result;
  if (sizing.doubts.every(({ plainly }) => plainly === 'side')) return sized;

  const times = counting.doubts.map(({ operator: { start, end } }) => ({ start, end, text: '*' }));
  const units = sizing.doubts.map(({ number: { end }, unit }) => ({ start: end, end, text: ` ${unit.label} ` }));
  return cursor.ask({ code: 'countOrSize' }, counting.doubts[0].number, [
    rewritten(cursor, times, counted.result.value),
    rewritten(cursor, units, sized.value),
  ]);
}
