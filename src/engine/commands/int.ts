import { fail } from '../errors';
import { callExpr } from '../expr';
import type { Job } from '../job';
import { divisors, primePowers, totient } from '../numbers/factors';
import { abs, flooredRemainder, gcd, lcm } from '../numbers/integers';
import { isPrime, nextPrime, previousPrime } from '../numbers/primes';
import { DIGITS, settled } from '../numbers/real';
import { modulo } from '../numbers/rounding';
import { algebraicValue, listValue } from '../rpl/objects';
import { magnitudeIn } from '../units/arithmetic';
import { siBaseUnit } from '../units/baseUnits';
import { refuseReading } from '../units/products';
import { quantityOf, unitOfQuantity, withMagnitude } from '../units/quantity';
import type { Unit } from '../units/unit';
import type { Quantity, Value } from '../value';
import { defineFunction, defineTask, valueOf, type Command } from './declare';
import { anything, quantity, wholeReal } from './readers';
import { eachItem } from './shared/eachItem';

function integer(value: Value): bigint {
  const number = wholeReal(value);
  return number.e < DIGITS ? BigInt(number.toFixed()) : fail('badArgumentValue', { code: 'wholeNumberTooLarge' });
}

const atLeast = (least: number, n: bigint): bigint =>
  n < least ? fail('badArgumentValue', { code: 'needsAtLeast', least }) : n;

const sizeOfNonZero = (n: bigint): bigint => (n === 0n ? fail('badArgumentValue', { code: 'needsNonZero' }) : abs(n));

const remainderOf = (m: bigint, n: bigint): bigint => (n === 0n ? fail('divisionByZero') : flooredRemainder(m, abs(n)));

const quotientOf = (m: bigint, n: bigint): bigint => (m - remainderOf(m, n)) / n;

function moduloOfQuantities(x: Quantity, y: Quantity): Quantity {
  const own = unitOfQuantity(x);
  const other = unitOfQuantity(y);
  refuseReading(own);
  refuseReading(other);
  if (own === other) return withMagnitude(x, modulo(x.magnitude, y.magnitude));
  // 8 in goes into 24 in three times, but 0.666…67 ft goes into 2 ft only twice. So work where both are exact.
  const digitsIn = (unit: Unit): number =>
    settled(magnitudeIn(x, unit)).precision() + settled(magnitudeIn(y, unit)).precision();
  const common = [own, other, siBaseUnit(own)].reduce((best, unit) => (digitsIn(unit) < digitsIn(best) ? unit : best));
  const remainder = quantityOf(modulo(magnitudeIn(x, common), magnitudeIn(y, common)), common);
  return withMagnitude(x, magnitudeIn(remainder, own));
}

/** Factoring can take long, so its commands are tasks. */
const forEachInteger = (value: Value, work: (n: bigint) => Job<bigint | (bigint | number)[]>): Job<Value> =>
  eachItem(value, function* (item) {
    const result = yield* work(integer(item));
    return Array.isArray(result) ? listValue(result.map((number) => valueOf(number))) : valueOf(result);
  });

function* factorList(n: bigint): Job<(bigint | number)[]> {
  return (yield* primePowers(sizeOfNonZero(n))).flat();
}

export const INT_COMMANDS: readonly Command[] = [
  defineFunction({
    name: 'MOD',
    takes: [quantity, quantity],
    example: ['100_in 16_in MOD', ['4_in']],
    run: moduloOfQuantities,
    double: (x, y) => ((x % y) + y) % y,
  }),
  defineFunction({ name: 'IQUOT', takes: [integer, integer], example: ['17 5 IQUOT', ['3']], run: quotientOf }),
  defineFunction({
    name: 'IREMAINDER',
    takes: [integer, integer],
    example: ['17 5 IREMAINDER', ['2']],
    run: remainderOf,
  }),
  defineTask({
    name: 'IDIV2',
    takes: [anything, anything],
    example: ['-17 5 IDIV2', ['-4', '3']],
    *run(m, n, machine) {
      return [yield* machine.apply('IQUOT', [m, n]), yield* machine.apply('IREMAINDER', [m, n])];
    },
  }),
  defineFunction({ name: 'GCD', takes: [integer, integer], example: ['48 180 GCD', ['12']], run: gcd }),
  defineFunction({ name: 'LCM', takes: [integer, integer], example: ['16 24 LCM', ['48']], run: lcm }),
  defineFunction({ name: 'ISPRIME?', takes: [integer], example: ['97 ISPRIME?', ['1']], run: isPrime }),
  defineFunction({
    name: 'NEXTPRIME',
    takes: [integer],
    example: ['100 NEXTPRIME', ['101']],
    // Read back as an argument, since a prime of 33 digits would be rounded to a number that is none.
    run: (n) => integer(valueOf(nextPrime(n))),
  }),
  defineFunction({
    name: 'PREVPRIME',
    takes: [integer],
    example: ['100 PREVPRIME', ['97']],
    run: (n) => previousPrime(atLeast(3, n)),
  }),
  defineTask({
    name: 'FACTORS',
    takes: [anything],
    example: ['360 FACTORS', ['{ 2 3 3 2 5 1 }']],
    run: (value) => forEachInteger(value, factorList),
  }),
  defineTask({
    name: 'DIVIS',
    takes: [anything],
    example: ['12 DIVIS', ['{ 1 2 3 4 6 12 }']],
    run: (value) => forEachInteger(value, (n) => divisors(sizeOfNonZero(n))),
  }),
  defineTask({
    name: 'EULER',
    takes: [anything],
    example: ['12 EULER', ['4']],
    inAlgebraic: {},
    *run(value) {
      if (value.kind === 'algebraic') return algebraicValue(callExpr('EULER', [value.expr]));
      return yield* forEachInteger(value, (n) => totient(atLeast(1, n)));
    },
  }),
];
