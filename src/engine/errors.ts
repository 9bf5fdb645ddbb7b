import type { AlgebraHint } from './cas/hints';
import type { SolveHint } from './cas/solve/hints';
import type { BuildHint } from './commands/build/hints';
import type { KeyHint } from './keys/hints';
import type { Limit } from './limits';
import type { NumberHint } from './numbers/hints';
import type { PlotHint } from './plot/hints';
import type { RequestHint } from './requests/hints';
import type { RplHint } from './rpl/hints';
import type { UnitHint } from './units/hints';
import type { Quantity } from './value';

export type ErrorKind =
  | 'tooFewArguments'
  | 'badArgumentType'
  | 'badArgumentValue'
  | 'invalidDimension'
  | 'divisionByZero'
  | 'undefinedResult'
  | 'notReal'
  | 'overflow'
  | 'underflow'
  | 'incompatibleUnits'
  | 'noWholeUnit'
  | 'unknownUnit'
  | 'undefinedName'
  | 'emptySlot'
  | 'invalidSyntax'
  | 'noResult'
  | 'cancelled'
  | 'unreadable'
  | 'ambiguous'
  | 'tooLarge'
  | 'raised';

export type CoreHint = { code: 'pastLimit'; limit: Limit } | { code: 'ownMessage'; text: string };

/** What went wrong in particular, and what to do about it. Each area of the engine declares its own codes. */
export type Hint =
  CoreHint | NumberHint | UnitHint | BuildHint | RequestHint | RplHint | AlgebraHint | SolveHint | PlotHint | KeyHint;

/** Offsets into the text as the person gave it. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

/** One way to take ambiguous input: the whole request written clearly, or a command's argument made clear. */
export type Reading = { readonly label: string } & (
  { readonly text: string } | { readonly argument: number; readonly value: Quantity }
);

/** An error as plain data. `src/i18n` puts it into words. */
export interface Problem {
  readonly kind: ErrorKind;
  readonly hint?: Hint;
  readonly command?: string;
  readonly span?: Span;
  readonly readings?: readonly Reading[];
}

export class CalcError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.kind);
  }
}

export function fail(kind: ErrorKind, hint?: Hint, details?: Omit<Problem, 'kind' | 'hint'>): never {
  throw new CalcError({ kind, hint, ...details });
}

export function failPastLimit(limit: Limit, span?: Span): never {
  fail('tooLarge', { code: 'pastLimit', limit }, span && { span });
}

/** The problem behind a caught error. Anything else is a bug, and is thrown on. */
export function problemOf(error: unknown): Problem {
  if (error instanceof CalcError) return error.problem;
  // A phone runs out of BigInt digits and of stack sooner than our own limits can always foresee.
  if (error instanceof RangeError) return { kind: 'tooLarge' };
  throw error;
}

/** Throws a caught error on, with the part of the text to mark. */
export function rethrowAt({ start, end }: Span, error: unknown): never {
  throw new CalcError({ ...problemOf(error), span: { start, end } });
}

export type Attempt<Result> = { result: Result; problem?: undefined } | { result?: undefined; problem: Problem };

export function attempt<Result>(work: () => Result): Attempt<Result> {
  try {
    return { result: work() };
  } catch (error) {
    return { problem: problemOf(error) };
  }
}
