export type UnitHint = never;
