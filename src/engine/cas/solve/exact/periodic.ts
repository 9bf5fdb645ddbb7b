import { fail } from '../../../errors';
import type { Job } from '../../../job';
import { gather } from '../../attempts';
import { expand } from '../../form/expand';
import { coefficientsIn } from '../../form/fraction';
import { leadsWithMinus } from '../../form/order';
import { divide } from '../../form/product';
import { add, atomOf, negate, scale, subtract, symbol, type Sum } from '../../form/sum';
import { toNumber } from '../../interval/float';
import { WHOLE_LINE } from '../../interval/interval';
import { jetOf } from '../../interval/jet';
import * as Q from '../../rational';
import { shortest } from '../../simplify/shortest';
import type { Root, Unknown } from '../unknown';
import type { Solver } from './method';

const MOST_TURNS = 50;
const RANGE_BITS = 48;

/** The sum as `offset + slope·x`, if it is that. */
function* asLine(sum: Sum, { name }: Unknown): Job<{ offset: Sum; slope: Sum } | undefined> {
  const coefficients = coefficientsIn(yield* expand(sum), atomOf(symbol(name)), name);
  return coefficients?.length === 2 ? { offset: coefficients[0], slope: coefficients[1] } : undefined;
}

/** Solves `inner = value + n·period` for all whole n at once. */
export function* equalsInEveryTurn(inner: Sum, value: Sum, period: Sum, solver: Solver): Job<Root[]> {
  const { unknown } = solver;
  const line = yield* asLine(inner, unknown);
  if (line) {
    const { offset, slope } = line;
    return [
      {
        value: yield* shortest(divide(subtract(value, offset), slope), unknown.angle),
        period: yield* shortest(divide(period, leadsWithMinus(slope) ? negate(slope) : slope), unknown.angle),
      },
    ];
  }
  if (unknown.hasParameters(add(inner, value)) && unknown.kernelsOf(inner).every(({ type }) => type === 'name')) {
    fail('noResult', { code: 'endlessRoots' });
  }
  // A bounded angle, as in SIN(COS(x)), reaches only a few of the turns.
  const turns = jetOf(unknown.formulaOf(divide(subtract(inner, value), period)), WHOLE_LINE, 0, RANGE_BITS);
  if (!turns) return [];
  const first = Math.ceil(toNumber(turns.coefficients[0].low));
  const count = Math.floor(toNumber(turns.coefficients[0].high)) - first + 1;
  if (!(count <= MOST_TURNS && Number.isSafeInteger(first))) unknown.failToIsolate();
  const targets = Array.from({ length: count }, (_, n) => add(value, scale(period, Q.of(BigInt(first + n)))));
  return yield* gather(targets, (target) => solver.zerosOf(subtract(inner, target)));
}
