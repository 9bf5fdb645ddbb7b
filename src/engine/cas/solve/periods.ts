import { divide, partsOf, PI, product, rational, varyingParts, walker, whole } from '../interval/formula';
import type { Formula } from '../interval/formula';
import * as I from '../interval/interval';
import type { Interval } from '../interval/interval';
import { jetOf } from '../interval/jet';
import * as Q from '../rational';
import { asFraction } from './recognise';

const LINE_BITS = 64;

/** In turns for each unit of the unknown, if this is the sine or cosine of a straight line. */
function frequencyOf(formula: Formula): Formula | undefined {
  if (formula.kind !== 'function' || (formula.law.name !== 'sin' && formula.law.name !== 'cos')) return undefined;
  const jet = jetOf(formula.operand, I.WHOLE_LINE, 2, LINE_BITS);
  const direction = jet && !jet.edge && I.isZero(jet.coefficients[2]) && I.signOf(jet.coefficients[1]);
  if (!direction) return undefined;
  const enclose = (bits: number): Interval => jetOf(formula.operand, I.ZERO, 1, bits)?.coefficients[1] ?? I.WHOLE_LINE;
  return divide({ kind: 'constant', enclose, detail: 0 }, product([whole(2 * direction), PI]));
}

export const frequenciesIn = (formula: Formula): Formula[] =>
  [...varyingParts(formula)].flatMap((part) => frequencyOf(part) ?? []);

/** A period of a formula that holds the unknown only in waves whose frequencies have a common measure. */
export function periodOf(top: Formula): Formula | undefined {
  const repeats = walker(
    (formula): boolean =>
      formula.kind !== 'unknown' && (frequencyOf(formula) !== undefined || partsOf(formula).every(repeats)),
  );
  const frequencies = repeats(top) ? frequenciesIn(top) : [];
  const ratios = frequencies.map((frequency) => asFraction(divide(frequency, frequencies[0])));
  if (ratios.length === 0 || !ratios.every((ratio) => ratio !== undefined)) return undefined;
  return divide(rational(Q.invert(ratios.reduce(Q.commonMeasure))), frequencies[0]);
}
