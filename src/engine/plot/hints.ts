export type PlotHint = never;
