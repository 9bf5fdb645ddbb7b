import type { Job } from '../../job';
import { gather } from '../attempts';
import { abs, exp, ln } from '../interval/definitions';
import * as F from '../interval/float';
import { negate, partsOf, product, varyingParts, walker, withParts, type Formula } from '../interval/formula';
import * as I from '../interval/interval';
import type { Interval } from '../interval/interval';
import { jetOf } from '../interval/jet';
import { failUncertain, signOf, valueOf } from '../interval/value';
import { periodOf } from './periods';
import { asFraction } from './recognise';
import { searchRoots } from './search/search';
import type { Root, Unknown } from './unknown';

const MOST_VARIANTS = 32;
const ROUGH_BITS = 48;

/** A little more than one period, from an arbitrary point just below 0. */
const ONE_PERIOD: Interval = { low: F.of(-12_347n, -20), high: F.of(1_040_003n, -20) };

export const windowOf = (period: Formula): Interval =>
  I.multiply(valueOf(period, undefined, ROUGH_BITS) ?? failUncertain(), ONE_PERIOD, ROUGH_BITS);

function replaced(top: Formula, part: Formula, replacement: Formula): Formula {
  const walk = walker((formula): Formula =>
    formula === part ? replacement : withParts(formula, partsOf(formula).map(walk)),
  );
  return walk(top);
}

/**
 * A power with a varying exponent has a value for a negative base too, at the single points where the exponent is
 * whole. That value is plus or minus the power of the base's size, so the roots of these variants take in all such
 * points.
 */
function variantsOf(formula: Formula): Formula[] {
  const varying = varyingParts(formula);
  const mayBeNegative = (base: Formula): boolean =>
    jetOf(base, I.WHOLE_LINE, 0, ROUGH_BITS)?.coefficients[0].low.sign === -1;
  const raised = [...varying].filter((part) => part.kind === 'raised');
  if (raised.some(({ base }) => !varying.has(base) && signOf(base) === 0)) failUncertain();
  const powers = raised.filter(
    ({ base, exponent }) => mayBeNegative(base) && (varying.has(exponent) || asFraction(exponent)),
  );
  if (powers.length === 0) return [formula];
  if (2 ** powers.length > MOST_VARIANTS) failUncertain();
  const [power] = powers;
  const size = exp(product([power.exponent, ln(abs(power.base))]));
  return [size, negate(size)].flatMap((value) => variantsOf(replaced(formula, power, value)));
}

/** Every root, and perhaps some values that are none, by interval arithmetic alone. */
export function numericRoots(formula: Formula, unknown: Unknown): Job<Root[]> {
  return gather(variantsOf(formula), function* (variant): Job<Root[]> {
    const length = periodOf(variant);
    const period = length && unknown.standIn(length);
    const roots = yield* searchRoots(variant, length && windowOf(length));
    const values = yield* gather(roots, (root) => unknown.refinedStandIn(root));
    return values.map((value) => ({ value, period, isCertain: variant === formula }));
  });
}
