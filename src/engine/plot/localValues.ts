import { withValuesPutIn } from '../rpl/algebraics/substitution';
import { algebraicValue, listValue } from '../rpl/objects';
import type { Instruction } from '../rpl/program';
import { findLocal, localOf, type Scope } from '../rpl/runtime/locals';
import type { Value } from '../value';

function inCode(code: readonly Instruction[], kept: readonly string[], scope: Scope): Instruction[] {
  const own = [...kept, ...code.flatMap((instruction) => (instruction.op === 'counter' ? [instruction.word] : []))];
  return code.map((instruction) => {
    const { op, start, end } = instruction;
    if (op === 'push') return { ...instruction, value: withLocalValues(instruction.value, own, scope) };
    if (op === 'bind') {
      return { ...instruction, value: withLocalValues(instruction.value, [...own, ...instruction.names], scope) };
    }
    const value = op === 'name' && !own.includes(instruction.word) && findLocal(scope, instruction.word)?.value;
    return value ? { op: 'push', start, end, value } : instruction;
  });
}

/** A plot is drawn once its line's locals have ended, so their values are written in. The `kept` names stay. */
export function withLocalValues<Kind extends Value>(value: Kind, kept: readonly string[], scope?: Scope): Kind;
export function withLocalValues(value: Value, kept: readonly string[], scope?: Scope): Value {
  if (value.kind === 'list') return listValue(value.items.map((item) => withLocalValues(item, kept, scope)));
  if (value.kind === 'algebraic') {
    return algebraicValue(
      withValuesPutIn(value.expr, (name) =>
        kept.includes(name.name) ? undefined : (findLocal(scope, name.name) ?? localOf(name))?.value,
      ),
    );
  }
  const around = value.kind === 'program' && (value.body.scope ?? scope);
  return around ? { kind: 'program', body: { code: inCode(value.body.code, kept, around) } } : value;
}
