import { attempt, CalcError, type Reading, type Span } from '../errors';
import { isLength } from '../tape/readout';
import { add, divide, multiply, subtract } from '../units/arithmetic';
import { formatQuantity } from '../units/format';
import { quantityOf } from '../units/quantity';
import type { Unit } from '../units/unit';
import type { Quantity } from '../value';
import type { Cursor } from './cursor';
import { refuseHere } from './faults';
import { readOperand, worked, type Operand } from './operand';
import { loneFraction } from './part';
import type { Token } from './tokens';

/** A bare number beside a length. In `4 x 8 ft` it may count four boards, or be the short side of a sheet. */
interface Doubt {
  readonly number: Span;
  readonly operator: Span;
  readonly unit: Unit;
}

/** One reading of a request, which takes every doubtful number the same way. */
interface Pass {
  readonly cursor: Cursor;
  readonly asSides: boolean;
  readonly doubts: Doubt[];
}

const sideUnit = ({ parts, value }: Operand): Unit | undefined => (parts && isLength(value) ? value.unit : undefined);

const isBare = ({ value, percent }: Operand): boolean => value.kind === 'real' && !percent;

/** A unit at the end can cover two sides only if both are written alike. So `3 x 5' 6"` and `π x 12"` are no sizes. */
function couldBeSides(number: Operand, { parts }: Operand): boolean {
  if (!number.parts || parts?.length !== 1) return false;
  return !loneFraction(parts[0]) || number.parts[0].amount.fraction !== undefined;
}

/** Gives the bare sides of a size their unit: "10 by 12 feet" is an area. Operator `n` stands after operand `n`. */
function withSides(pass: Pass, operands: readonly Operand[], operators: readonly Token[]): Quantity[] {
  if (!operators.some(standsBetweenSides) || !operands.some(isBare)) return operands.map(({ value }) => value);
  const units = operands.map(sideUnit);
  const lend = (from: number, to: number, certain: boolean): void => {
    const unit = units[from];
    if (!unit || units[to] || !isBare(operands[to]) || operators[to - 1]?.meaning.roles.divide) return;
    if (!certain) pass.doubts.push({ number: operands[to], operator: operators[Math.min(from, to)], unit });
    if (certain || pass.asSides) units[to] = unit;
  };
  for (let at = operators.length - 1; at >= 0; at--) {
    const { roles } = operators[at].meaning;
    if (roles.by) lend(at + 1, at, true);
    else if (roles.cross && pass.cursor.options.typed && couldBeSides(operands[at], operands[at + 1]))
      lend(at + 1, at, false);
  }
  operators.forEach(({ meaning }, at) => meaning.roles.by && lend(at, at + 1, false));
  return operands.map(({ value }, at) =>
    value.kind === 'real' && units[at] ? quantityOf(value.magnitude, units[at]) : value,
  );
}

const isProductSign = ({ meaning: { roles } }: Token): boolean =>
  roles.times || roles.cross || roles.divide || roles.by;

const standsBetweenSides = ({ meaning: { roles } }: Token): boolean => roles.cross || roles.by;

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
    const left = total.value;
    const { value, percent, parts } = readProduct(pass, depth);
    // "Plus 10%" adds a tenth of what stands before it.
    total = worked(cursor.spanFrom(first), () =>
      operate(left, percent && !first.percent ? multiply(left, value) : value),
    );
    // `10'-12'` is a range, or a slip for `10'-12"`, far more often than it is minus two feet.
    if (tight && parts && isLength(value) && total.value.magnitude.isNegative()) {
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
 * both ways, and the person is asked only if both make sense.
 */
export function workOut(cursor: Cursor, finish: (sum: Operand) => Operand): Operand {
  const run = (pass: Pass): Operand => {
    cursor.at = 0;
    const sum = readSum(pass, 0);
    return cursor.done ? finish(sum) : refuseHere(cursor);
  };
  const counting: Pass = { cursor, asSides: false, doubts: [] };
  const counted = attempt(() => run(counting));
  if (counted.result && counting.doubts.length === 0) return counted.result;

  const sizing: Pass = { cursor, asSides: true, doubts: [] };
  const sized = counting.doubts.length > 0 ? attempt(() => run(sizing)).result : undefined;
  if (counted.problem) {
    if (sized && counted.problem.kind === 'incompatibleUnits') return sized;
    throw new CalcError(counted.problem);
  }
  if (!sized) return counted.result;

  const times = counting.doubts.map(({ operator: { start, end } }) => ({ start, end, text: '*' }));
  const units = sizing.doubts.map(({ number: { end }, unit }) => ({ start: end, end, text: ` ${unit.label} ` }));
  return cursor.ask({ code: 'countOrSize' }, counting.doubts[0].number, [
    rewritten(cursor, times, counted.result.value),
    rewritten(cursor, units, sized.value),
  ]);
}
