import { CalcError, problemOf, type Attempt, type ErrorKind } from '../errors';
import type { Job } from '../job';

export const NO_VALUE: readonly ErrorKind[] = ['notReal', 'undefinedResult', 'divisionByZero'];
const OUT_OF_REACH: readonly ErrorKind[] = ['noResult', 'tooLarge'];

/** Runs a job or a task, and gives an error of these kinds as its problem. */
export function* catching<Pause, Result>(
  kinds: readonly ErrorKind[],
  job: Generator<Pause, Result, undefined>,
): Generator<Pause, Attempt<Result>, undefined> {
  try {
    return { result: yield* job };
  } catch (error) {
    const problem = problemOf(error);
    if (!kinds.includes(problem.kind)) throw error;
    return { problem };
  }
}

/** Runs a method that may turn out not to reach an answer, so that another can be tried. */
export const tryMethod = <Result>(job: Job<Result>): Job<Attempt<Result>> => catching(OUT_OF_REACH, job);

/** The result, or nothing if it has no real value. */
export function* whereDefined<Result>(job: Job<Result>): Job<Result[]> {
  const outcome = yield* catching(NO_VALUE, job);
  return outcome.problem ? [] : [outcome.result];
}

/** The values, or none if they are not real. */
export function realValues<Value>(build: () => Value[]): Value[] {
  try {
    return build();
  } catch (error) {
    if (error instanceof CalcError && NO_VALUE.includes(error.problem.kind)) return [];
    throw error;
  }
}

/** `flatMap` for work that pauses. */
export function* gather<Item, Result>(items: readonly Item[], work: (item: Item) => Job<Result[]>): Job<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(...(yield* work(item)));
  return results;
}
