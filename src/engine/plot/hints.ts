export type PlotHint =
  | { code: 'notPlottable' }
  | { code: 'tooManyCurves'; most: number }
  | { code: 'nothingInEq' }
  | { code: 'rangeOutOfOrder' }
  | { code: 'rangeNotDrawable' }
  | { code: 'rangeNeedsNumbers' }
  | { code: 'rangeIncomplete' };
