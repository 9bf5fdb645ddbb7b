import type { BuildLabel } from './labels';

/** What an argument must be. */
export type Requirement =
  | 'anyLength'
  | 'length'
  | 'area'
  | 'volume'
  | 'bagVolume'
  | 'amount'
  | 'lengthOrNumber'
  | 'likeTheRise'
  | 'slope'
  | 'corner'
  | 'spring'
  | 'bend'
  | 'wholeNumber'
  | 'percent'
  | 'longerThanSide'
  | 'shorterThanRun'
  | 'roomForGaps';

export type BuildHint = { code: 'buildArgument'; argument: BuildLabel; mustBe: Requirement } | { code: 'bareSlope' };
