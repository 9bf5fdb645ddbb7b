import { fail } from '../../errors';
import { isCustomary, ownBaseFactors, radians } from '../baseUnits';
import { opened, type Factor } from '../factors';
import { compoundUnit, type Unit } from '../unit';
import { merged } from './merge';
import { nameFor, shorthandFor } from './naming';

/** What a unit's power becomes, or `undefined` where that is not whole. */
export type RaisePower = (power: number) => number | undefined;

interface UnitPower {
  /** The value must be in this unit before its number is raised. */
  readonly base: Unit;
  readonly raised: Unit;
  /** The unit to show it in. */
  readonly shown: Unit;
}

function raisedWhole(factors: readonly Factor[], raisePower: RaisePower): Factor[] | undefined {
  const raised = factors.map(({ named, power }) => ({ named, power: raisePower(power) }));
  return raised.every((factor): factor is Factor => factor.power !== undefined) ? raised : undefined;
}

/** The same quantity in ever plainer units, one of which may have a root: an acre has none, but ft² has. */
const REWRITINGS: readonly ((unit: Unit) => readonly Factor[])[] = [
  ({ factors }) => merged(factors),
  ({ factors }) => merged(opened(factors)),
  ({ factors, dims, angle }) => [...ownBaseFactors(dims, factors), radians(angle)],
  ({ factors, dims }) => ownBaseFactors(dims, factors),
];

export function unitPower(unit: Unit, raisePower: RaisePower): UnitPower {
  const asWritten = raisedWhole(unit.factors, raisePower);
  if (asWritten) {
    const raised = compoundUnit(asWritten);
    return { base: unit, raised, shown: raised };
  }
  for (const rewrite of REWRITINGS) {
    const base = compoundUnit(rewrite(unit));
    const raised = raisedWhole(base.factors, raisePower);
    if (!raised) continue;
    const shown = shorthandFor(raised) ?? (isCustomary(raised) ? raised : nameFor(raised).factors);
    return { base, raised: compoundUnit(raised), shown: compoundUnit(shown) };
  }
  return fail('noWholeUnit', { code: 'unitHasNoRoot', unit: unit.label });
}
