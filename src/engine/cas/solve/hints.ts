export type SolveHint =
  | { code: 'trueEverywhere' }
  | { code: 'trueOnInterval' }
  | { code: 'endlessRoots' }
  | { code: 'rootsUncertain' }
  | { code: 'cannotIsolate'; name: string }
  | { code: 'cannotSolveThrough'; name: string }
  | { code: 'unknownAbsent'; name: string }
  | { code: 'guessShape' }
  | { code: 'noRootFound' }
  | { code: 'integralUncertain' };
