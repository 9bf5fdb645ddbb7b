import { attempt } from '../../errors';
import { listValue } from '../../rpl/objects';
import type { Real } from '../../numbers/real';
import { DEFAULT_SETTINGS, type Settings } from '../../settings';
import type { Quantity, Value } from '../../value';
import { valueOf, type PlainCommand, type Reader } from '../declare';
import type { BuildLabel } from './labels';

export interface Input<Argument> {
  readonly name: BuildLabel;
  readonly read: Reader<Argument>;
}

/** A line of the input form. */
interface FormInput {
  readonly name: BuildLabel;
  fits(value: Value, settings?: Settings): boolean;
}

export interface BuildCommand extends PlainCommand {
  readonly inputs: readonly FormInput[];
}

/** By their labels, in the order in which they are pushed. */
type Results = Partial<Record<BuildLabel, Quantity | Real | Quantity[]>>;

interface BuildRow<Arguments extends readonly unknown[]> extends Pick<PlainCommand, 'name' | 'example'> {
  readonly inputs: { readonly [Place in keyof Arguments]: Input<Arguments[Place]> };
  readonly run: NoInfer<(...args: [...Arguments, Settings]) => Results>;
}

function labelled(results: Results): Value[] {
  const entries = Object.entries(results);
  return entries.map(([label, result]) => {
    const value = Array.isArray(result) ? listValue(result) : valueOf(result);
    return entries.length > 1 ? { ...value, label } : value;
  });
}

export function defineBuild<const Arguments extends readonly unknown[]>(row: BuildRow<Arguments>): BuildCommand {
  const inputs: readonly Input<unknown>[] = row.inputs;
  const run = row.run as (...args: unknown[]) => Results;
  return {
    shape: 'plain',
    name: row.name,
    takes: inputs.map(({ read }) => read),
    example: row.example,
    // The dispatcher would take the labels off results that were returned to it.
    apply: (values, { stack, settings }) =>
      stack.pushAll(labelled(run(...inputs.map(({ read }, place) => read(values[place], settings)), settings))),
    inputs: inputs.map(({ name, read }) => ({
      name,
      fits: (value, settings = DEFAULT_SETTINGS) => !attempt(() => read(value, settings)).problem,
    })),
  };
}
