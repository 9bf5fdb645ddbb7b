export type NumberHint =
  | { code: 'negativeBase' }
  | { code: 'angleTooLarge' }
  | { code: 'needsUnitInterval' }
  | { code: 'wholeNumberTooLarge' }
  | { code: 'needsAtLeast'; least: number }
  | { code: 'needsNonZero' }
  | { code: 'needsPositiveVariance' }
  | { code: 'needsDegreesOfFreedom' }
  | { code: 'needsMoreValues'; least: number }
  | { code: 'needsPairedValues' }
  | { code: 'valuesAllEqual' }
  | { code: 'lineIsLevel' };
