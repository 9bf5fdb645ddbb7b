import type { Host } from '../engine/outcome';
import type { Locale } from '../engine/settings';
import { describeProblem } from './problems';

export const hostFor = (locale: Locale): Host => ({
  now: Date.now,
  describe: (problem) => describeProblem(problem, locale),
});
