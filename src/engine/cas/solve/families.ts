import type { Job } from '../../job';
import { add, negate, scale, type Sum } from '../form/sum';
import { divide, subtract, type Formula } from '../interval/formula';
import { signOf } from '../interval/value';
import * as Q from '../rational';
import { wholeNumbers } from './members';
import { ascending } from './order';
import { asFraction, roughly } from './recognise';
import { hasStandIn, type Family, type Root, type Unknown } from './unknown';

const MOST_MEMBERS_TO_REGROUP = 48;

/** A family whose start and period are fractions of another's period, counted from that one's start. */
interface Progression {
  readonly start: Q.Rational;
  readonly step: Q.Rational;
}

interface Kin {
  readonly reference: Family;
  readonly progressions: Progression[];
}

/** The same numbers as few progressions that do not overlap: 0+2n and 1+2n are 0+n. */
function regrouped(progressions: readonly Progression[]): readonly Progression[] {
  const cycle = Q.invert(progressions.map(({ step }) => Q.invert(step)).reduce(Q.commonMeasure));
  const countOf = (step: Q.Rational): number => Q.toNumber(Q.divide(cycle, step));
  if (progressions.some(({ step }) => countOf(step) > MOST_MEMBERS_TO_REGROUP)) return progressions;
  const inCycle = (x: Q.Rational): Q.Rational => Q.subtract(x, Q.multiply(cycle, Q.of(Q.floor(Q.divide(x, cycle)))));
  const member = ({ start, step }: Progression, n: number): Q.Rational =>
    inCycle(Q.add(start, Q.multiply(step, Q.of(BigInt(n)))));
  const membersOf = (progression: Progression): Q.Rational[] =>
    wholeNumbers(0, countOf(progression.step)).map((n) => member(progression, n));

  const left = new Map(
    progressions
      .flatMap(membersOf)
      .sort(Q.compare)
      .map((x) => [Q.toText(x), x]),
  );
  const isLeft = (x: Q.Rational): boolean => left.has(Q.toText(x));
  const found: Progression[] = [];
  for (let count = left.size; count > 0; count = Math.min(count - 1, left.size)) {
    for (const start of left.values()) {
      const progression = { start, step: Q.divide(cycle, Q.of(BigInt(count))) };
      if (!isLeft(member(progression, 1)) || !membersOf(progression).every(isLeft)) continue;
      found.push(progression);
      for (const x of membersOf(progression)) left.delete(Q.toText(x));
    }
  }
  // Two families that share a few members read better than the many that would share none.
  return found.length > progressions.length + 1 ? progressions : found;
}

/** Sorts, merges and thins out roots that are plain numbers, so that each solution is listed once. */
export function* arranged(roots: readonly Root[], unknown: Unknown): Job<Root[]> {
  const numberOf = (constant: Sum): Formula => unknown.formulaOf(constant);
  const periodsTo = (value: Sum, family: Family): Formula =>
    divide(subtract(numberOf(value), numberOf(family.value)), numberOf(family.period));

  const kins: Kin[] = [];
  for (const { value, period: signed } of roots) {
    if (!signed) continue;
    const period = signOf(numberOf(signed)) < 0 ? negate(signed) : signed;
    const joined = kins.some(({ reference, progressions }) => {
      const start = asFraction(periodsTo(value, reference));
      const step = start && asFraction(divide(numberOf(period), numberOf(reference.period)));
      return start && step && progressions.push({ start, step });
    });
    if (!joined) kins.push({ reference: { value, period }, progressions: [{ start: Q.ZERO, step: Q.ONE }] });
    yield;
  }
  const families = kins.flatMap(({ reference: { value, period }, progressions }) =>
    regrouped(progressions).map(({ start, step }) => ({
      value: add(value, scale(period, start)),
      period: scale(period, step),
    })),
  );

  /** From the first member that is not negative, unless that would spoil a form such as `-ACOS(1/3)`. */
  function fromZero(family: Family): Family {
    const periods = periodsTo([], family);
    const exact = asFraction(periods);
    if (!exact && !hasStandIn(family.value)) return family;
    const count = exact ? -Q.floor(Q.negate(exact)) : BigInt(Math.ceil(roughly(periods)));
    return { ...family, value: add(family.value, scale(family.period, Q.of(count))) };
  }

  const isMember = (value: Sum, family: Family): boolean => asFraction(periodsTo(value, family))?.denominator === 1n;
  const singles = roots.filter(({ value, period }) => !period && !families.some((family) => isMember(value, family)));
  const byStart = (a: Family, b: Family): number => signOf(subtract(numberOf(a.value), numberOf(b.value)));
  return [...ascending(singles, ({ value }) => numberOf(value)), ...families.map(fromZero).sort(byStart)];
}
