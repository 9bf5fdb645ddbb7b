/** Work that pauses every few milliseconds, so that its caller can keep the screen alive, or cancel by dropping it. */
export type Job<Result> = Generator<undefined, Result, undefined>;

export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const slice = job.next();
    if (slice.done) return slice.value;
  }
}
