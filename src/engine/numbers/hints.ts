export type NumberHint =
  | { code: 'negativeBase' }
  | { code: 'angleTooLarge' }
  | { code: 'needsUnitInterval' }
  | { code: 'wholeNumberTooLarge' }
  | { code: 'needsNonZero' }
  | { code: 'needsPositiveVariance' }
  | { code: 'needsDegreesOfFreedom' }
  | { code: 'needsMoreValues'; least: number }
  | { code: 'valuesAllEqual' }
  | { code: 'lineIsLevel' };
