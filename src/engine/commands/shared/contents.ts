import { fail } from '../../errors';
import type { NameExpr } from '../../expr';
import { isName } from '../../rpl/objects';
import type { Value } from '../../value';
import type { Machine } from '../declare';

export const contentsOf = (name: NameExpr, machine: Machine): Value =>
  machine.recall(name) ?? fail('undefinedName', { code: 'nameHasNoValue', name: name.name });

/** For an argument that may be given by name. */
export const objectOrContents = (value: Value, machine: Machine): Value =>
  isName(value) ? contentsOf(value.expr, machine) : value;
