import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import { catching } from '../attempts';
import { isDivisor } from '../form/fraction';
import type { Sum, Term } from '../form/sum';
import { keeping } from '../form/term';

// How many characters another form may take up on the way, by the length of the form that it has to beat.

/** In characters of keys, which are about twice as long as text. */
export const lengthOf = (sum: Sum): number => sum.reduce((total, { key }) => total + key.length, 0);

/** Taking a common denominator out of a sum writes it into each term, so it is measured first. */
export const hasRoomToTakeOut = (common: Term, sum: Sum, room: number): boolean =>
  sum.length * keeping(common, isDivisor).key.length - lengthOf(sum) <= room;

/** A single fraction may grow far longer at first, since much of it may then cancel. */
export const roomToCombine = (length: number): number => Math.min(LIMITS.textLength, 10_000 + 30 * length);

export const roomToExpand = (length: number): number => 100 + 6 * length;

/** A form that outgrows its room is simply not the shortest. */
export function* ifRoom<Form>(job: Job<Form>): Job<Form[]> {
  const outcome = yield* catching(['tooLarge'], job);
  return outcome.problem ? [] : [outcome.result];
}
