import type { Step } from '../../engine/outcome';
import type { AngleMode } from '../../engine/settings';
import type { Quantity, Value } from '../../engine/value';

/** The arithmetic commands, as they are written between two values. */
export const OPERATOR_SIGNS: ReadonlyMap<string, string> = new Map(
  Object.entries({ '+': '+', '-': '−', '*': '×', '/': '÷', '^': '^' }),
);

/** Stands for a value that is too long to spell out, or cannot be read. */
export interface Summary {
  readonly kind: 'summary';
  readonly of: Exclude<Value, Quantity>['kind'] | 'damaged';
  /** The items of a list. */
  readonly count: number;
  readonly label?: string;
}

export type Mentioned = Value | Summary;

/** A step whose values may be kept in another form. */
export interface Told<Item = Mentioned> extends Omit<Step, 'took' | 'gave'> {
  readonly took: readonly Item[];
  readonly gave: readonly Item[];
  readonly angle: AngleMode;
}

export interface Narration {
  readonly sentence: string;
  /** Labelled results, which stand under the sentence one to a line. */
  readonly results: readonly { readonly label: string; readonly text: string }[];
  /** What a program said, what the command does, or what its figures leave out. */
  readonly notes: readonly string[];
  readonly failed: boolean;
}
