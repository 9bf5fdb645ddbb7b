export type SolveHint = never;
