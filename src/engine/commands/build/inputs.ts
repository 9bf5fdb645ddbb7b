import { fail } from '../../errors';
import { settled, type Real } from '../../numbers/real';
import { degreesOf, isAngle } from '../../units/angle';
import { AREA, LENGTH, MASS, sameDims, VOLUME, type Dims } from '../../units/dims';
import type { Quantity, UnitValue, Value } from '../../value';
import type { Reader } from '../declare';
import type { Input } from './declare';
import type { Requirement } from './hints';
import type { BuildLabel } from './labels';

type InputNamed<Argument> = (name: BuildLabel) => Input<Argument>;

export const refuseValue = (argument: BuildLabel, mustBe: Requirement): never =>
  fail('badArgumentValue', { code: 'buildArgument', argument, mustBe });

export const refuseType = (argument: BuildLabel, mustBe: Requirement): never =>
  fail('badArgumentType', { code: 'buildArgument', argument, mustBe });

/** `ofKind` gives `undefined` for the wrong kind of value. */
function input<Argument>(
  mustBe: Requirement,
  ofKind: Reader<Argument | undefined>,
  inRange: (argument: NoInfer<Argument>) => boolean,
): InputNamed<Argument> {
  return (name) => ({
    name,
    read(value, settings) {
      const argument = ofKind(value, settings) ?? refuseType(name, mustBe);
      return inRange(argument) ? argument : refuseValue(name, mustBe);
    },
  });
}

const measuring =
  (...allowed: Dims[]) =>
  (value: Value): UnitValue | undefined =>
    value.kind === 'unit' && value.unit.angle === 0 && allowed.some((dims) => sameDims(value.unit.dims, dims))
      ? value
      : undefined;

const plainOr =
  (...allowed: Dims[]) =>
  (value: Value): Quantity | undefined =>
    value.kind === 'real' ? value : measuring(...allowed)(value);

const plain = (value: Value): Real | undefined => (value.kind === 'real' ? value.magnitude : undefined);

const inDegrees: Reader<Real | undefined> = (value, { angle }) =>
  value.kind === 'real' || (value.kind === 'unit' && isAngle(value)) ? degreesOf(value, angle) : undefined;

const overZero = ({ magnitude }: Quantity): boolean => magnitude.greaterThan(0);

export const under =
  (limit: number) =>
  (x: Real): boolean =>
    x.greaterThan(0) && settled(x).lessThan(limit);

export const upTo =
  (limit: number) =>
  (x: Real): boolean =>
    x.greaterThan(0) && settled(x).lessThanOrEqualTo(limit);

export const anyLength = input('anyLength', measuring(LENGTH), () => true);
export const length = input('length', measuring(LENGTH), overZero);
export const area = input('area', measuring(AREA), overZero);
export const volume = input('volume', measuring(VOLUME), overZero);
export const bagVolume = input('bagVolume', measuring(VOLUME), overZero);
export const lengthOrNumber = input('lengthOrNumber', plainOr(LENGTH), overZero);
export const amount = input('amount', plainOr(LENGTH, AREA, VOLUME, MASS), overZero);
export const wholeNumber = input('wholeNumber', plain, (x) => x.greaterThan(0) && settled(x).isInteger());

export const PERCENT = input('percent', plain, (x) => settled(x).greaterThanOrEqualTo(1) && upTo(100)(x))('percent');
export const CORNER = input('corner', inDegrees, under(360))('corner');
export const SPRING = input('spring', inDegrees, under(90))('spring');
export const BEND = input('bend', inDegrees, upTo(90))('bend');
