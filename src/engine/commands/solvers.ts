import { integralOf, rootOf } from '../cas/numeric/ofQuantities';
import { solve } from '../cas/solve/solve';
import { fail, failPastLimit } from '../errors';
import { LIMITS } from '../limits';
import { algebraicValue, listValue } from '../rpl/objects';
import { isQuantity, type Quantity, type Value } from '../value';
import { defineTask, type Machine, type Task } from './declare';
import { anything, expression, name, reference } from './readers';

const MOST_GUESSES = 3;

function guesses(value: Value): readonly Value[] {
  if (value.kind !== 'list') return [value];
  if (value.items.length === 0 || value.items.length > MOST_GUESSES) fail('invalidDimension', { code: 'guessShape' });
  return value.items;
}

/** A guess or a bound may be an algebraic, such as `'π/2'` or a stored name. */
function* numbersOf(values: readonly Value[], machine: Machine): Task<Quantity[]> {
  const numbers: Quantity[] = [];
  for (const value of values) numbers.push(yield* machine.toNumber(value));
  return numbers;
}

/** Another name stands for the equation or program that it holds, as in `'EQ' 'x' 1 ROOT`. */
function functionOf(f: Value, variable: string, machine: Machine): Value {
  const stored = f.kind === 'algebraic' && f.expr.type === 'name' && f.expr.name !== variable && machine.recall(f.expr);
  return stored && !isQuantity(stored) ? stored : f;
}

const openSearches = new WeakMap<Machine, number>();

/** Each holds so much that an endless recursion through it would fill the memory before it met the limit on calls. */
function* nested(search: Task<Quantity>, machine: Machine): Task<Quantity> {
  const depth = openSearches.get(machine) ?? 0;
  if (depth >= LIMITS.nesting) failPastLimit('nesting');
  openSearches.set(machine, depth + 1);
  try {
    return yield* search;
  } finally {
    openSearches.set(machine, depth);
  }
}

export const SOLVE_COMMAND = defineTask({
  name: 'SOLVE',
  takes: [expression, name],
  example: ["'x^2=2' 'x' SOLVE", ["{ 'x=-√(2)' 'x=√(2)' }"]],
  *run(f, x, { settings }) {
    return listValue((yield* solve(f, x, settings.angle)).map(algebraicValue));
  },
});

export const ROOT_COMMAND = defineTask({
  name: 'ROOT',
  takes: [anything, reference, guesses],
  example: ["'x^3+x=10' 'x' 1 ROOT", ['2']],
  *run(f, x, near, machine) {
    const root = yield* nested(
      rootOf(functionOf(f, x.name, machine), x.name, yield* numbersOf(near, machine), machine),
      machine,
    );
    machine.store(x, root);
    return root;
  },
});

export const INTEGRAL_COMMAND = defineTask({
  name: '∫',
  takes: [anything, anything, anything, name],
  inAlgebraic: { quoted: [2, 3] },
  example: ["0 3 'x^2' 'x' ∫", ['9']],
  *run(from, to, f, x, machine) {
    const [start, end] = yield* numbersOf([from, to], machine);
    return yield* nested(integralOf(functionOf(f, x, machine), x, start, end, machine), machine);
  },
});
