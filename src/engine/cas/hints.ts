export type AlgebraHint =
  | { code: 'notAlgebra'; name: string }
  | { code: 'readingInAlgebra' }
  | { code: 'noDerivative'; name: string }
  | { code: 'noSeriesOf'; name: string }
  | { code: 'noTaylorSeries' }
  | { code: 'needsAssignment' }
  | { code: 'needsNamesAndValues' }
  | { code: 'alreadyAnEquation' };
