import { failPastLimit, rethrowAt, type Span } from '../../errors';
import { LIMITS } from '../../limits';
import { PI, realOf } from '../../numbers/real';
import { isLength } from '../../tape/readout';
import { ANGLE_UNITS } from '../../units/angle';
import { divide, multiply, negate, power, root, squareRoot } from '../../units/arithmetic';
import { quantityOf, unitOfQuantity } from '../../units/quantity';
import type { Unit } from '../../units/unit';
import { realValue, type Quantity } from '../../value';
import type { Cursor } from '../cursor';
import { refuseHere } from '../faults';
import { plays, type Token } from '../lexer/tokens';
import { readMeasure } from '../measures/measure';
import type { Part } from '../measures/part';
import { readPlainMeasure } from '../measures/plainMeasure';
import { readUnit } from '../measures/unitPhrase';
import { readAmount } from '../numbers/amount';
import type { Role } from '../words/roles';

/** What stands between two operators. */
export interface Operand extends Span {
  readonly value: Quantity;
  /** Its parts, where it is a measure as it was written and not a result. */
  readonly parts?: readonly Part[];
  readonly percent?: boolean;
}

/** How an operand reads the sum inside its brackets. */
interface Nesting {
  readonly depth: number;
  readonly readSum: (depth: number) => Quantity;
}

const plain = (number: number | string): Quantity => realValue(realOf(number));

const isSumSign = (token: Token): boolean => plays(token, 'plus') || (plays(token, 'minus') && token.spaced);

const PREFIXES: readonly (readonly [Role, (value: Quantity) => Quantity])[] = [
  ['minus', negate],
  ['negative', negate],
  ['squareRoot', squareRoot],
  ['cubeRoot', (value) => root(value, plain(3))],
  ['halfOf', (value) => divide(value, plain(2))],
  ['twice', (value) => multiply(value, plain(2))],
  ['thrice', (value) => multiply(value, plain(3))],
];

/** Does some arithmetic, and marks the span in the text if it fails. */
export function worked({ start, end }: Span, work: () => Quantity): Operand {
  try {
    return { value: work(), start, end };
  } catch (error) {
    rethrowAt({ start, end }, error);
  }
}

/** Beside degrees, as in `90 - 22.5°`, a number that was written bare is in degrees too, if that is the angle mode. */
export const valueBeside = ({ options }: Cursor, { value, parts }: Operand, unit: Unit): Quantity =>
  unit === ANGLE_UNITS.deg && parts && value.kind === 'real' && options.settings.angle === 'deg'
    ? quantityOf(value.magnitude, unit)
    : value;

function readBracket(cursor: Cursor, { depth, readSum }: Nesting): Operand {
  const open = cursor.take();
  if (depth >= LIMITS.nesting) failPastLimit('nesting');
  const value = readSum(depth + 1);
  if (cursor.done) cursor.refuse({ code: 'unpairedBracket' }, open);
  if (!cursor.skip('close')) refuseHere(cursor);
  const span = cursor.spanFrom(open);
  // A spreadsheet may put a negative number in brackets, which alone have no other use.
  if (cursor.tokens.length === 3 && cursor.tokens[1].type === 'digits') {
    const { text } = cursor.tokens[1];
    cursor.ask({ code: 'twoValues' }, span, [text, `-${text}`]);
  }
  return { value, ...span };
}

function readPrimary(cursor: Cursor, nesting: Nesting): Operand {
  const first = cursor.peek();
  if (cursor.has('open')) return readBracket(cursor, nesting);
  if (first.meaning.constant) return { value: first.meaning.constant, start: first.start, end: cursor.take().end };
  const apply = first.type === 'digits' ? undefined : PREFIXES.find(([role]) => first.meaning.roles[role])?.[1];
  // "Subtract 3 inches" is an order that lacks its other half, and no negative length.
  if (!apply || cursor.has('subtractVerb')) return readMeasure(cursor) ?? refuseHere(cursor);

  cursor.take();
  const isSign = apply === negate;
  const { value, parts } = !isSign && cursor.has('open') ? readBracket(cursor, nesting) : readOperand(cursor, nesting);
  return { ...worked(cursor.spanFrom(first), () => apply(value)), parts: isSign ? parts : undefined };
}

/** A number alone, so that the unit of `10^3 mm` goes to the power and not to the 3. */
function readExponent(cursor: Cursor, nesting: Nesting): Quantity {
  if (cursor.skip('minus') || cursor.skip('negative')) return negate(readExponent(cursor, nesting));
  const first = cursor.peek();
  if (cursor.hasTight('/', 1) && cursor.peek(2).type === 'digits') {
    const { text, end } = cursor.peek(2);
    cursor.ask({ code: 'twoValues' }, { start: first.start, end }, [
      `(${first.text}/${text})`,
      `${first.text} ÷ ${text}`,
    ]);
  }
  const amount = readAmount(cursor);
  const base = amount ? { value: realValue(amount.value), ...cursor.spanFrom(first) } : readPrimary(cursor, nesting);
  return withPower(cursor, base, nesting).value;
}

/** "12 feet squared" is said for 12 ft² as often as for 144 ft², and `3/4^2` is typed for 9/16 as well as 3/16. */
function askWhatIsRaised(cursor: Cursor, base: Operand, exponent: Quantity): void {
  if (base.parts?.length !== 1) return;
  const [{ amount, unit }] = base.parts;
  const span = cursor.spanFrom(base);
  const raise = `^${exponent.magnitude.toString()}`;
  const whole = `(${cursor.quote(base)})${raise}`;
  if (unit && isLength(base.value) && exponent.magnitude.isInteger()) {
    const number = amount.whole !== undefined && !amount.fraction ? amount.whole : amount.value.toString();
    cursor.ask({ code: 'unitOrValuePower' }, span, [`${number} ${unit.label}${raise}`, whole]);
  }
  if (amount.fraction && /^\d+\/\d+$/.test(cursor.quote(base))) {
    cursor.ask({ code: 'twoValues' }, span, [whole, cursor.quote(base).replace('/', ' ÷ ') + raise]);
  }
}

function readPower(cursor: Cursor, base: Operand, nesting: Nesting): Quantity | null {
  if (cursor.peek().type === 'superscript') return plain(cursor.take().text);
  if (cursor.skip('power')) return readExponent(cursor, nesting);
  // "Ten feet square" is a power, but a roofer's "thirty square" is not.
  if (isLength(base.value) && cursor.skip('squareBefore')) return plain(2);
  return cursor.skip('squared') ? plain(2) : cursor.skip('cubed') ? plain(3) : null;
}

function withPower(cursor: Cursor, base: Operand, nesting: Nesting): Operand {
  const exponent = readPower(cursor, base, nesting);
  if (!exponent) return base;
  askWhatIsRaised(cursor, base, exponent);
  return worked(cursor.spanFrom(base), () => power(base.value, exponent));
}

/** Not after a fraction or divisor, where nobody agrees what `6/2(1+2)` is. A bracket must hold a sum, unlike `3(1/2)`. */
function impliesProduct(cursor: Cursor, { parts }: Operand): boolean {
  if (parts?.[0].amount.fraction) return false;
  const { meaning, spaced } = cursor.peek();
  if (meaning.constant?.magnitude === PI) return true;
  if (!meaning.roles.open || spaced || cursor.peek(-1).type !== 'digits' || cursor.has('divide', -2)) return false;
  const sign = cursor.tokens.slice(cursor.at).find((token) => plays(token, 'close') || isSumSign(token));
  return sign !== undefined && isSumSign(sign);
}

/** What may follow a plain number: `2π`, `2(8' + 12')`, `(3 + 4) ft`, `10%`, "a third of". */
function afterNumber(cursor: Cursor, number: Operand, nesting: Nesting): Operand {
  const unit = number.parts ? null : readUnit(cursor);
  if (unit) return worked(cursor.spanFrom(number), () => quantityOf(number.value.magnitude, unit));
  const percent = cursor.skip('percent');
  const share = percent
    ? { ...worked(cursor.spanFrom(number), () => divide(number.value, plain(100))), percent }
    : number;
  if (!impliesProduct(cursor, number) && !cursor.skip('of')) return share;
  const { value } = readOperand(cursor, nesting);
  return worked(cursor.spanFrom(number), () => multiply(share.value, value));
}

export function readOperand(cursor: Cursor, nesting: Nesting): Operand {
  const measure = readPlainMeasure(cursor);
  if (measure) return measure;
  if (cursor.has('about') || cursor.has('the')) cursor.take();
  if (cursor.peek().text === '+' && cursor.at === 0) cursor.take();
  let operand = withPower(cursor, readPrimary(cursor, nesting), nesting);
  if (operand.value.kind === 'real') operand = afterNumber(cursor, operand, nesting);
  const { value } = operand;
  if (unitOfQuantity(value).offset && cursor.skip('belowZero')) {
    return worked(cursor.spanFrom(operand), () => negate(value));
  }
  while (cursor.has('remark')) cursor.take();
  return operand;
}
