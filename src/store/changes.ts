import type { CalcState, Memory, Variable } from '../engine/state';

/** One thing that undo can take back: a step, or what was being typed. */
export interface Change {
  readonly kind: 'step' | 'typing';
  readonly before: CalcState;
  readonly after: CalcState;
}

const MEMORY_FIELDS = ['stack', 'variables', 'slots', 'flags', 'settings', 'plot', 'seed', 'lastError'] as const;

export const changesMemory = ({ before, after }: Change): boolean =>
  MEMORY_FIELDS.some((field) => before[field] !== after[field]);

function replayFields<Fields extends object>(current: Fields, from: Fields, to: Fields): Fields {
  if (current === from) return to;
  const result = { ...current };
  for (const field in to) if (current[field] === from[field]) result[field] = to[field];
  return result;
}

function replayVariables(
  current: readonly Variable[],
  from: readonly Variable[],
  to: readonly Variable[],
): readonly Variable[] {
  if (current === from) return to;
  if (from === to) return current;
  const [currentByName, fromByName, toByName] = [current, from, to].map(
    (variables) => new Map(variables.map((variable) => [variable.name, variable])),
  );
  const untouched = (name: string): boolean => currentByName.get(name) === fromByName.get(name);
  const added = to.filter(({ name }) => !currentByName.has(name) && untouched(name));
  return added.concat(
    current.flatMap((variable) => (untouched(variable.name) ? (toByName.get(variable.name) ?? []) : variable)),
  );
}

/**
 * Makes the change that leads from `from` to `to` in `current`. Screens alter variables, settings and the plot outside
 * any step, and whatever they have altered since `from` stays as they left it.
 */
export function replay(current: Memory, from: Memory, to: Memory): Memory {
  const { stack, slots, flags, seed, lastError } = to;
  return {
    stack,
    slots,
    flags,
    seed,
    lastError,
    variables: replayVariables(current.variables, from.variables, to.variables),
    settings: replayFields(current.settings, from.settings, to.settings),
    plot: replayFields(current.plot, from.plot, to.plot),
  };
}
