/** A formula as it is written on paper, before it has sizes and places. */
export type Part =
  | { readonly type: 'text'; readonly text: string; readonly italic?: boolean }
  /** Its width is in ems. A line may break here, the more readily the lower the cost. */
  | { readonly type: 'gap'; readonly width: number; readonly breakCost?: number }
  | { readonly type: 'fraction'; readonly top: Row; readonly bottom: Row }
  | { readonly type: 'radical'; readonly body: Row; readonly index?: Row }
  | { readonly type: 'brackets' | 'bars'; readonly body: Row }
  /** Raised or lowered beside the part before it. */
  | { readonly type: 'power' | 'subscript'; readonly body: Row }
  | { readonly type: 'limits'; readonly sign: 'Σ' | '∫'; readonly from: Row; readonly to: Row }
  /** Values one under another, each with the words that say when it holds. */
  | { readonly type: 'cases'; readonly cases: readonly Case[] };

export type Case = readonly [value: Row, when: Row];

export type Row = readonly Part[];

/** What a phrase starts or ends with, which decides whether it can be multiplied with no sign. */
export type Edge = 'number' | 'letter' | 'word' | 'function' | 'bracket' | 'radical' | 'fraction' | 'minus' | 'open';

export interface Phrase {
  readonly row: Row;
  /** How tightly it holds together, on the scale of the parser's `BINDING`. */
  readonly binding: number;
  readonly starts: Edge;
  readonly ends: Edge;
}

export const text = (characters: string, italic?: boolean): Part => ({ type: 'text', text: characters, italic });

export const gap = (width: number, breakCost?: number): Part => ({ type: 'gap', width, breakCost });
