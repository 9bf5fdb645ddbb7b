import { algebraicValue } from '../../rpl/objects';
import { asTest } from '../../rpl/operators';
import type { Value } from '../../value';
import type { Machine, Task } from '../declare';
import { truth } from '../readers';

/** A test that is an algebraic goes through `→NUM` first. */
export function* truthOf(test: Value, machine: Machine): Task<boolean> {
  return truth(test.kind === 'algebraic' ? yield* machine.toNumber(algebraicValue(asTest(test.expr))) : test);
}

/** So does a bound or a step. */
export function* workedOut(value: Value, machine: Machine): Task<Value> {
  return value.kind === 'algebraic' ? yield* machine.toNumber(value) : value;
}
