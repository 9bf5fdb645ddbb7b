import { ONE, Real, ZERO } from '../numbers/real';
import type { Machine, Task } from '../rpl/machine';
import type { AngleMode, Settings } from '../settings';
import { realValue, type Quantity, type Value } from '../value';

export type { Machine, Task };

/** Checks one argument and gives it in the form that a body wants. The common ones are in `readers.ts`. */
export type Reader<Argument> = (value: Value, settings: Settings) => Argument;

type Readers = readonly Reader<unknown>[];
type ArgumentsOf<Takes extends Readers> = { -readonly [Place in keyof Takes]: ReturnType<Takes[Place]> };
type DoublesFor<Takes extends Readers> = { -readonly [Place in keyof Takes]: number };

/** A count or a truth value stands for the real. */
type Numeric = Quantity | Real | number | bigint | boolean;
type Output = Value | Numeric;

/** What a body leaves on the stack, deepest first. */
export type Outputs = Output | readonly Output[] | void;

interface CallForm {
  /** Its arguments are written in the opposite of stack order: `XROOT(n,x)`. */
  readonly reversed?: boolean;
  /** The arguments, counted from 0 in stack order, that it takes as written: the `g` of `CONST(g)`. */
  readonly quoted?: readonly number[];
}

interface Row<Takes extends Readers = Readers> {
  readonly name: string;
  /** Deepest level first. */
  readonly takes: Takes;
  /** A line, and the stack that it leaves on a fresh calculator, as sources. */
  readonly example: readonly [line: string, stack: readonly string[]];
  /** Algebraics can call every function, and any other command that has this. */
  readonly inAlgebraic?: CallForm;
}

/** Has the first say where an argument is no quantity. `undefined` leaves it to the dispatcher. */
type OnObjects = (values: readonly Value[], settings: Settings) => Output | undefined;

interface FunctionRow<Takes extends Readers> extends Row<Takes> {
  readonly run: NoInfer<(...args: [...ArgumentsOf<Takes>, Settings]) => Numeric>;
  /** The same function in binary floating point, for plots. */
  readonly double?: NoInfer<(...args: [...DoublesFor<Takes>, AngleMode]) => number>;
  readonly onObjects?: OnObjects;
}

interface MachineRow<Takes extends Readers, Result> extends Row<Takes> {
  readonly run: NoInfer<(...args: [...ArgumentsOf<Takes>, Machine]) => Result>;
}

export interface FunctionCommand extends Row {
  readonly shape: 'function';
  readonly apply: (values: readonly Value[], settings: Settings) => Quantity;
  /** Takes the arguments in stack order, then the angle mode. */
  readonly double?: (...args: (number | AngleMode)[]) => number;
  readonly onObjects?: OnObjects;
}

export interface PlainCommand extends Row {
  readonly shape: 'plain';
  /** For one that only rearranges its arguments, the place of each result among them. */
  readonly sources?: readonly number[];
  readonly apply: (values: readonly Value[], machine: Machine) => Outputs;
}

export interface TaskCommand extends Row {
  readonly shape: 'task';
  readonly apply: (values: readonly Value[], machine: Machine) => Task<Outputs>;
}

export type Command = FunctionCommand | PlainCommand | TaskCommand;

const TRUE = realValue(ONE);
const FALSE = realValue(ZERO);

export function valueOf(output: Numeric): Quantity;
export function valueOf(output: Output): Value;
export function valueOf(output: Output): Value {
  if (typeof output === 'object') return 'kind' in output ? output : realValue(output);
  if (typeof output === 'boolean') return output ? TRUE : FALSE;
  return realValue(new Real(output));
}

type Body<Last, Result> = (values: readonly Value[], settings: Settings, last: Last) => Result;

/** The declaring functions below have already matched the body's parameters to the readers. */
function bodyOf<Last, Result>({ takes, run }: { takes: Readers; run: (...args: never) => Result }): Body<Last, Result> {
  const body = run as (...args: unknown[]) => Result;
  const [first, second] = takes;
  // Spelt out for the usual counts, because a spread call costs as much as an addition.
  if (takes.length === 1) return (values, settings, last) => body(first(values[0], settings), last);
  if (takes.length === 2) {
    return (values, settings, last) => body(first(values[0], settings), second(values[1], settings), last);
  }
  return (values, settings, last) => body(...takes.map((read, place) => read(values[place], settings)), last);
}

/** A function of quantities. The dispatcher maps it over lists and builds algebraics with it. */
export function defineFunction<const Takes extends Readers>(row: FunctionRow<Takes>): FunctionCommand {
  const body = bodyOf<Settings, Numeric>(row);
  return {
    shape: 'function',
    name: row.name,
    takes: row.takes,
    example: row.example,
    inAlgebraic: row.inAlgebraic ?? {},
    apply: (values, settings) => valueOf(body(values, settings, settings)),
    double: row.double as FunctionCommand['double'],
    onObjects: row.onObjects,
  };
}

/** A command that is over at once. It must do whatever can fail before it changes anything. */
export function defineCommand<const Takes extends Readers>(row: MachineRow<Takes, Outputs>): PlainCommand {
  const { name, takes, example, inAlgebraic } = row;
  const body = bodyOf<Machine, Outputs>(row);
  const apply: PlainCommand['apply'] = (values, machine) => body(values, machine.settings, machine);
  return { shape: 'plain', name, takes, example, inAlgebraic, apply };
}

/** A command whose body is a generator, so that it can `yield*` a job or an evaluation. */
export function defineTask<const Takes extends Readers>(row: MachineRow<Takes, Task<Outputs>>): TaskCommand {
  const { name, takes, example, inAlgebraic } = row;
  const body = bodyOf<Machine, Task<Outputs>>(row);
  const apply: TaskCommand['apply'] = (values, machine) => body(values, machine.settings, machine);
  return { shape: 'task', name, takes, example, inAlgebraic, apply };
}
