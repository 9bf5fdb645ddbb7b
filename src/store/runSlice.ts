import type { Job } from '../engine/job';

/** How long a job may hold the screen before it lets a tap through. */
const SLICE_MS = 12;

/** Works on a job for one slice, and gives its result if that finished it. */
export function runSlice<Result>(job: Job<Result>): Result | undefined {
  const deadline = performance.now() + SLICE_MS;
  do {
    const turn = job.next();
    if (turn.done) return turn.value;
  } while (performance.now() < deadline);
  return undefined;
}
