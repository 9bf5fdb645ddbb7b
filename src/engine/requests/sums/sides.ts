import type { Span } from '../../errors';
import { INCH } from '../../tape/marks';
import { isLength } from '../../tape/readout';
import { quantityOf } from '../../units/quantity';
import { parseUnit, type Unit } from '../../units/unit';
import type { Quantity } from '../../value';
import type { Cursor } from '../cursor';
import type { Token } from '../lexer/tokens';
import { loneFraction, METRE, type Part } from '../measures/part';
import type { Operand } from './operand';

/** A bare number beside a length. In `4 x 8 ft` it may count four boards, or be the short side of a sheet. */
interface Doubt {
  readonly number: Span;
  readonly operator: Span;
  readonly unit: Unit;
  /** The reading to take unasked, as long as the rest of the sum allows it. */
  readonly plainly?: 'count' | 'side';
}

/** One reading of a request, which takes every doubtful number the same way. */
export interface Pass {
  readonly cursor: Cursor;
  readonly asSides: boolean;
  readonly doubts: Doubt[];
}

const SHORT_UNITS = ['in', 'cm', 'mm'].map(parseUnit);
/** Up to here, `2 x 6"` is as likely a board's section as two pieces. */
const WIDEST_BOARD = 12;
/** Below this, a whole number is likely a count of pieces. */
const FEW = 20;
/** From here up, it is likely a side in millimetres or centimetres. */
const MANY = 100;

const standsBetweenSides = ({ meaning: { roles } }: Token): boolean => roles.cross || roles.by;

const sideUnit = ({ parts, value }: Operand): Unit | undefined => (parts && isLength(value) ? value.unit : undefined);

const isBare = ({ value, percent }: Operand): boolean => value.kind === 'real' && !percent;

const decimalPlaces = (cursor: Cursor, part: Part): number => /[.,](\d+)/.exec(cursor.quote(part))?.[1].length ?? 0;

/** `3 x 16"` and `13 x 7 1/4"` count, while `0.90 x 2.10 m` and `1220 x 2440 mm` are sizes as drawings give them. */
function plainReading(cursor: Cursor, number: Part, length: Part, unit: Unit): Doubt['plainly'] {
  const [bare, size] = [number.amount.value, length.amount.value];
  if (loneFraction(number)) return unit === INCH ? undefined : 'count';
  if (loneFraction(length)) return 'count';
  const places = decimalPlaces(cursor, number);
  if (places > 0) return unit === METRE && places === decimalPlaces(cursor, length) ? 'side' : undefined;
  if (!bare.isInteger() || !SHORT_UNITS.includes(unit)) return undefined;
  const isPiece = !size.isInteger() || (size.greaterThan(bare.times(2)) && size.greaterThan(WIDEST_BOARD));
  if (bare.lessThan(FEW)) return isPiece ? 'count' : undefined;
  return unit !== INCH && bare.greaterThanOrEqualTo(MANY) ? 'side' : undefined;
}

/** Gives the bare sides of a size their unit: "10 by 12 feet" is an area. Operator `n` stands after operand `n`. */
export function withSides(pass: Pass, operands: readonly Operand[], operators: readonly Token[]): Quantity[] {
  if (!operators.some(standsBetweenSides) || !operands.some(isBare)) return operands.map(({ value }) => value);
  const { cursor, asSides, doubts } = pass;
  const units = operands.map(sideUnit);
  const unitToLend = (from: number, to: number): Unit | undefined =>
    !units[to] && isBare(operands[to]) && !operators[to - 1]?.meaning.roles.divide ? units[from] : undefined;
  const doubt = (from: number, to: number, plainly?: Doubt['plainly']): void => {
    const unit = unitToLend(from, to);
    if (unit) doubts.push({ number: operands[to], operator: operators[Math.min(from, to)], unit, plainly });
    if (unit && asSides) units[to] = unit;
  };

  for (let at = operators.length - 1; at >= 0; at--) {
    const { roles } = operators[at].meaning;
    const [number, length, unit] = [operands[at].parts, operands[at + 1].parts, unitToLend(at + 1, at)];
    if (roles.by) units[at] ??= unit;
    // One unit cannot cover both sides of `3 x 5' 6"` or `π x 12"`.
    if (!unit || !roles.cross || !cursor.options.typed || !number || length?.length !== 1) continue;
    const before = operands[at - 1];
    const plainly = before && isLength(before.value) ? 'count' : plainReading(cursor, number[0], length[0], unit);
    // A board's size, `2x4x96"`, only looks like a count.
    const mayBeBoard = plainly === 'count' && before && isBare(before) && standsBetweenSides(operators[at - 1]);
    doubt(at + 1, at, mayBeBoard ? undefined : plainly);
  }
  operators.forEach(({ meaning }, at) => meaning.roles.by && doubt(at, at + 1));
  return operands.map(({ value }, at) =>
    value.kind === 'real' && units[at] ? quantityOf(value.magnitude, units[at]) : value,
  );
}
