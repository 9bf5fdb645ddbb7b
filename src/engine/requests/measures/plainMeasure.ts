import { parseReal } from '../../numbers/real';
import { FOOT } from '../../tape/marks';
import { quantityOf } from '../../units/quantity';
import type { Unit } from '../../units/unit';
import { realValue } from '../../value';
import type { Cursor } from '../cursor';
import { isWholeDigits, parseWhole } from '../numbers/digits';
import type { Measure } from './measure';
import { hasSlang } from './part';
import { unitFrom } from './unitPhrase';

/** Any decimals but three, which Spanish could take for thousands. */
const PLAIN_DECIMAL = /^\d+\.(?:\d\d?|\d{4,})$/;

/** Whether the token at a place is sure to be an operator or the end, and no piece of the measure before it. */
function endsMeasure({ tokens }: Cursor, at: number, unit: Unit | null): boolean {
  if (at === tokens.length) return true;
  const { meaning, spaced, text } = tokens[at];
  const { roles } = meaning;
  if (roles.plus || roles.close || roles.by || (roles.cross && !roles.per)) return true;
  if (roles.times) return spaced ? text !== '·' : unit === null;
  if (!spaced || tokens[at + 1]?.type !== 'digits') return false;
  if (roles.minus) return unit !== FOOT;
  return roles.divide && (unit !== null || at + 2 === tokens.length || tokens[at + 2].meaning.roles.plus);
}

/**
 * Most operands are one number and at most one unit. This takes those in a step, to the same result as `readMeasure`,
 * and leaves it anything else.
 */
export function readPlainMeasure(cursor: Cursor): Measure | null {
  const { tokens, at } = cursor;
  if (tokens[at]?.type !== 'digits') return null;
  const word = tokens[at + 1]?.meaning;
  const unit = word?.unit ? unitFrom(word.unit) : null;
  if (word?.doubts || (unit && hasSlang(unit))) return null;
  const last = unit ? at + 1 : at;
  if (!endsMeasure(cursor, last + 1, unit)) return null;

  const { text, start } = tokens[at];
  const whole = isWholeDigits(tokens[at]) ? text : undefined;
  if (whole === undefined && !PLAIN_DECIMAL.test(text)) return null;
  const magnitude = whole === undefined ? parseReal(text) : parseWhole(whole);
  const { type, end } = tokens[last];
  cursor.at = last + 1;
  return {
    value: unit ? quantityOf(magnitude, unit) : realValue(magnitude),
    parts: [{ amount: { value: magnitude, whole }, unit, marked: type === 'symbol', start, end }],
    start,
    end,
  };
}
