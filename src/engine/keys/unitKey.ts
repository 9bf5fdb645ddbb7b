import { fail } from '../errors';
import type { Job } from '../job';
import { fromEnd } from '../paged';
import { runLine } from '../rpl/run';
import type { Turn } from '../turn';
import { sameDims } from '../units/dims';
import { parseUnit } from '../units/unit';

/** What a unit key leaves in place of the `typed` unit. The same key again gives the square, then the cube. */
export function unitAfterPress(unit: string, typed: string | undefined, exponents: readonly string[]): string {
  const powers = /^\p{L}+$/u.test(unit) ? [unit, ...exponents.map((exponent) => unit + exponent)] : [unit];
  return powers[(powers.indexOf(typed ?? '') + 1) % powers.length];
}

export function convertTop(unit: string, turn: Turn): Job<void> {
  return turn.run({ type: 'converted' }, runLine(`1_${unit} CONVERT`, turn.state, turn.host));
}

/** With nothing typed, a unit key gives a plain number its unit, or converts: `yd` turns a volume into yd³. */
export function applyUnit(unit: string, turn: Turn): Job<void> {
  const top = fromEnd(turn.state.stack, 1) ?? fail('tooFewArguments', { code: 'numberBeforeUnit' });
  const { dims } = parseUnit(unit);
  if (top.kind === 'real' && dims.some(Boolean)) {
    return turn.run({ type: 'converted' }, runLine(`1_${unit} →UNIT`, turn.state, turn.host));
  }
  const powers = [unit, `(${unit})^2`, `(${unit})^3`];
  const fitting = top.kind === 'unit' && powers.find((power) => sameDims(parseUnit(power).dims, top.unit.dims));
  return convertTop(fitting || unit, turn);
}
