export type UnitHint =
  | { code: 'noSuchUnit'; written: string; nearest?: string }
  /** Each is a unit's label, or empty for a plain number. */
  | { code: 'unlikeUnits'; first: string; second: string }
  | { code: 'noSuchConstant'; written: string }
  | { code: 'unitHasNoRoot'; unit: string }
  | { code: 'readingInProduct'; unit: string }
  | { code: 'readingPlusReading'; unit: string }
  | {
      code:
        | 'unitSyntax'
        | 'massAndForce'
        | 'angleAndPlainNumber'
        | 'turnsOrRadians'
        | 'readingAndDifference'
        | 'belowAbsoluteZero'
        | 'needsTemperature'
        | 'needsReading'
        | 'needsAngle'
        | 'exponentHasUnit';
    };
