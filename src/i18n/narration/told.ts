import type { Step } from '../../engine/outcome';
import type { AngleMode } from '../../engine/settings';
import type { Value } from '../../engine/value';

/** Stands for a value that is too long to spell out. */
export interface Summary {
  readonly kind: 'summary';
  readonly of: Value['kind'];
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
