export type KeyHint = never;
