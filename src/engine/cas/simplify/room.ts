import { problemOf } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';

// How many characters another form may take up on the way, by the length of the form that it has to beat.

/** A single fraction may grow far longer at first, since much of it may then cancel. */
export const roomToCombine = (length: number): number => Math.min(LIMITS.textLength, 10_000 + 30 * length);

export const roomToExpand = (length: number): number => 100 + 6 * length;

/** A form that outgrows its room is simply not the shortest. */
export function* ifRoom<Form>(job: Job<Form>): Job<Form[]> {
  try {
    return [yield* job];
  } catch (error) {
    if (problemOf(error).kind === 'tooLarge') return [];
    throw error;
  }
}
