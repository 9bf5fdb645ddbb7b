export type BuildHint = never;
