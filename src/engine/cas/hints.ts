export type AlgebraHint = never;
