export type RplHint = never;
