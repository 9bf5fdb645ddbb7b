import { BUILD_COMMANDS } from '../commands/build';
import { parseObject } from '../rpl/parse';
import { namedInputs } from '../rpl/program';
import { findVariable } from '../rpl/variables';
import type { Translated } from '../settings';
import type { InputNote, Variable } from '../state';
import { isAngle } from '../units/angle';
import { dimsOf } from '../units/arithmetic';
import { sameDims } from '../units/dims';
import { isQuantity, type Value } from '../value';

export interface FormInput {
  /** A label of the BUILD menu, or a program's local name. */
  readonly name: string;
  readonly fits: (value: Value) => boolean;
  readonly meaning?: Translated;
  readonly sample?: Value;
}

function isLike(value: Value, sample: Value): boolean {
  if (!isQuantity(value) || !isQuantity(sample)) return value.kind === sample.kind;
  return sameDims(dimsOf(value), dimsOf(sample)) && isAngle(value) === isAngle(sample);
}

function programInput(name: string, note: InputNote | undefined): FormInput {
  if (!note) return { name, fits: () => true };
  const sample = parseObject(note.sample);
  return { name, fits: (value) => isLike(value, sample), meaning: note.meaning, sample };
}

/** The inputs of a BUILD command or a stored program, in order. Anything else has none. */
export function inputsOf(name: string, variables: readonly Variable[]): readonly FormInput[] {
  const command = BUILD_COMMANDS.find((each) => each.name === name);
  if (command) return command.inputs;
  const { value, notes } = findVariable(variables, name) ?? {};
  if (value?.kind !== 'program') return [];
  return namedInputs(value).map((input) =>
    programInput(
      input,
      notes?.find((note) => note.name === input),
    ),
  );
}
