export type NumberHint = never;
