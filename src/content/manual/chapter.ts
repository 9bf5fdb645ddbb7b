import type { ErrorKind } from '../../engine/errors';
import type { AngleMode, Locale, Mode } from '../../engine/settings';
import { freshState, type CalcState, type Range } from '../../engine/state';
import { tapsFor, type Tap } from '../replay';

export const PARTS = ['basics', 'job', 'rpl', 'reference'] as const;

export type Part = (typeof PARTS)[number];
export type TableId = 'commands' | 'units' | 'constants';

/** Every sum starts on a fresh calculator, which is in FT and degrees unless these say otherwise. */
export interface Modes {
  readonly mode?: Mode;
  readonly angle?: AngleMode;
}

/** What a sum leaves. The figures do not come from the engine: the tests hold the engine to them. */
export interface Result {
  /** The whole stack, deepest first. A labelled level is `[label, value]`. */
  readonly gives?: readonly (string | readonly [label: string, value: string])[];
  readonly tape?: string;
  readonly refused?: ErrorKind;
  /** The readings that the refusal offers. */
  readonly offers?: readonly string[];
}

export interface Keystrokes extends Modes, Result {
  /** Written as in an example's steps. */
  readonly keys: readonly string[];
}

export interface KeysBlock extends Keystrokes {
  readonly type: 'keys';
  readonly caption: string;
}

export interface LinesBlock extends Modes {
  readonly type: 'lines';
  readonly lines: readonly (Result & { readonly line: string; readonly caption?: string })[];
}

export interface FormBlock extends Result {
  readonly type: 'form';
  readonly command: string;
  readonly caption?: string;
  /** What is typed into each field. */
  readonly inputs: readonly string[];
}

export type PictureBlock = { readonly caption: string } & (
  | (Keystrokes & { readonly type: 'calculator' | 'display'; readonly ring?: string })
  | { readonly type: 'diagram'; readonly id: string }
  | { readonly type: 'plot'; readonly expression: string; readonly xRange: Range; readonly yRange?: Range }
);

/** In any text, backticks set a key, a command or something to type in bold. */
export type Block =
  | { readonly type: 'heading' | 'text' | 'caution' | 'module'; readonly text: string }
  | { readonly type: 'points'; readonly points: readonly string[] }
  | { readonly type: 'limits' }
  | KeysBlock
  | LinesBlock
  | FormBlock
  | PictureBlock;

export interface Chapter {
  readonly id: string;
  readonly part: Part;
  readonly title: string;
  readonly summary: string;
  readonly blocks: readonly Block[];
  /** The ids of worked examples that carry on from it. */
  readonly examples: readonly string[];
  /** The reference table that follows its text. */
  readonly table?: TableId;
}

export const startingState = ({ mode = 'ft', angle = 'deg' }: Modes, locale: Locale): CalcState =>
  freshState({ mode, angle, locale });

export const tapsOf = (keystrokes: Keystrokes, locale: Locale): Tap[] =>
  tapsFor(keystrokes.keys, startingState(keystrokes, locale));
