import { compareReals, type Real } from '../../numbers/real';

/** When `FOR`, `START` and `SEQ` stop. */
export const isPastEnd = (count: Real, end: Real, step: Real): boolean =>
  compareReals(count, end) === (step.isNegative() ? -1 : 1);
