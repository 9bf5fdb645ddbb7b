import { fail } from '../../errors';
import { numberExpr, type Expr } from '../../expr';
import { realSource } from '../../numbers/format';
import { DIGITS, Real } from '../../numbers/real';
import { compoundUnit, type Unit } from '../../units/unit';
import type { UnitValue } from '../../value';
import * as Q from '../rational';
import { factorOf, scale, type Factor, type Sum } from './sum';
import { normalTerm } from './term';

export function fromUnit({ factors }: Unit): Sum {
  const powers = factors.map(({ named, power }) =>
    factorOf({ type: 'unit', unit: named, key: `_${named.symbol}` }, Q.of(BigInt(power))),
  );
  return [normalTerm(Q.ONE, powers)];
}

export function fromQuantity({ magnitude, unit }: UnitValue): Sum {
  // 20 °C is not twenty times 1 °C, so no rule of algebra holds for it.
  if (unit.offset) fail('badArgumentValue', { code: 'readingInAlgebra' });
  return scale(fromUnit(unit), Q.parse(realSource(magnitude)));
}

export const isWholeUnit = ({ atom, exponent }: Factor): boolean => atom.type === 'unit' && Q.isWhole(exponent);

/** The factors that write a number of some unit: none for a plain 1, and two where a unit object is too short for it. */
export function measureExprs(number: string, units: readonly Factor[]): Expr[] {
  if (units.length === 0) return number === '1' ? [] : [numberExpr(number)];
  const magnitude = new Real(number);
  if (magnitude.precision() > DIGITS) return [numberExpr(number), ...measureExprs('1', units)];
  const unit = compoundUnit(
    units.flatMap(({ atom, exponent }) =>
      atom.type === 'unit' ? { named: atom.unit, power: Q.toNumber(exponent) } : [],
    ),
  );
  return [{ type: 'quantity', quantity: { kind: 'unit', magnitude, unit } }];
}
