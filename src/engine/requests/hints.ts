export type RequestHint = never;
