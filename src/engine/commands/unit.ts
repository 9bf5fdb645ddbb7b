import { fail } from '../errors';
import type { Settings } from '../settings';
import { isAngle, withAngleUnit } from '../units/angle';
import { add, convert, subtract } from '../units/arithmetic';
import { siBaseUnit } from '../units/baseUnits';
import { findConstant } from '../units/constants';
import { isDifference } from '../units/conversion';
import { sameDims, TEMPERATURE } from '../units/dims';
import { raisedFactors } from '../units/factors';
import { quantityOf, unitOfQuantity } from '../units/quantity';
import { differenceUnit } from '../units/sums';
import { compoundUnit, unitOf, type Unit } from '../units/unit';
import type { Quantity, UnitValue, Value } from '../value';
import { defineCommand, defineFunction, type Command } from './declare';
import { name, quantity, real } from './readers';

/** Only the unit counts, not its number. */
const unit = (value: Value): Unit => unitOfQuantity(quantity(value));

function temperature(value: Value): UnitValue {
  if (value.kind === 'unit' && sameDims(value.unit.dims, TEMPERATURE)) return value;
  return fail('badArgumentType', { code: 'needsTemperature' });
}

function reading(value: Value): UnitValue {
  const given = temperature(value);
  return isDifference(given.unit) ? fail('badArgumentType', { code: 'needsReading' }) : given;
}

function convertTo(x: Quantity, target: Quantity, { angle }: Settings): Quantity {
  const isPlainAngle = x.kind === 'real' && isAngle(target);
  return convert(isPlainAngle ? withAngleUnit(x, angle) : x, unitOfQuantity(target));
}

function factorOut(x: Quantity, wanted: Unit): Quantity {
  const rest = compoundUnit([...unitOfQuantity(x).factors, ...raisedFactors(wanted.factors, -1)]);
  return convert(x, unitOf([...wanted.factors, ...siBaseUnit(rest).factors]));
}

export const UNIT_COMMANDS: readonly Command[] = [
  defineFunction({
    name: 'CONVERT',
    takes: [quantity, quantity],
    example: ['18_in 1_mm CONVERT', ['457.2_mm']],
    run: convertTo,
  }),
  defineFunction({
    name: 'UBASE',
    takes: [quantity],
    example: ['2_kN UBASE', ['2000_kg*m/s^2']],
    run: (x) => convert(x, siBaseUnit(unitOfQuantity(x))),
  }),
  defineFunction({ name: 'UVAL', takes: [quantity], example: ['16_in UVAL', ['16']], run: (x) => x.magnitude }),
  defineFunction({
    name: '→UNIT',
    takes: [real, unit],
    example: ['7 1_ft →UNIT', ['7_ft']],
    run: (magnitude, wanted) => quantityOf(magnitude, wanted),
  }),
  defineFunction({ name: 'UFACT', takes: [quantity, unit], example: ['1_W 1_N UFACT', ['1_N*m/s']], run: factorOut }),
  defineFunction({
    name: 'TDELTA',
    takes: [reading, reading],
    example: ['70_°F 32_°F TDELTA', ['38_Δ°F']],
    run: subtract,
  }),
  defineFunction({
    name: 'TINC',
    takes: [reading, temperature],
    example: ['20_°C 9_°F TINC', ['25_°C']],
    run: (start, rise) => add(start, quantityOf(rise.magnitude, differenceUnit(rise.unit))),
  }),
  defineCommand({
    name: 'CONST',
    takes: [name],
    example: ["'g' CONST", ['9.80665_m/s^2']],
    inAlgebraic: { quoted: [0] },
    run: (written) => findConstant(written)?.quantity ?? fail('undefinedName', { code: 'noSuchConstant', written }),
  }),
];
