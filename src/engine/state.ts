import type { Paged } from './paged';
import { DEFAULT_SETTINGS, type Mode, type Settings, type Translated } from './settings';
import type { Quantity, Value } from './value';

export const SLOT_COUNT = 18;

/** What an example tells the input form about one input of its program. */
export interface InputNote {
  readonly name: string;
  readonly meaning: Translated;
  /** RPL source. */
  readonly sample: string;
}

export interface Variable {
  readonly name: string;
  readonly value: Value;
  readonly origin: 'user' | 'example' | 'import';
  /** A program as its author wrote it, with line breaks and comments. */
  readonly text?: string;
  readonly notes?: readonly InputNote[];
}

export type Range = readonly [from: number, to: number];

export interface PlotSetup {
  /** Set by `INDEP`. */
  readonly variable: string | null;
  readonly xRange: Range;
  /** `null` fits the curve. */
  readonly yRange: Range | null;
}

/** Everything that a line of RPL can read or change. */
export interface Memory {
  /** Level 1 is last. */
  readonly stack: Paged<Value>;
  /** Newest first. */
  readonly variables: readonly Variable[];
  readonly slots: readonly (Quantity | null)[];
  /** The numbers of the flags that are set. */
  readonly flags: readonly number[];
  readonly settings: Settings;
  readonly plot: PlotSetup;
  /** Where `RAND` has got to, as decimal digits. */
  readonly seed: string;
  readonly lastError: string;
}

export interface Entry {
  readonly text: string;
  readonly cursor: number;
  /** Some of it came from a system keyboard or the microphone, where a Spanish `1.250` has two readings. */
  readonly typed: boolean;
}

export interface FormField {
  readonly value: Value | null;
  readonly from: 'stack' | 'last' | 'sample' | 'typed' | 'nothing';
}

/** The inputs of a BUILD command or a stored program, while the person fills them in. */
export interface InputForm {
  readonly name: string;
  readonly fields: readonly FormField[];
  readonly focus: number;
  /** How many stack levels filled it. Running it takes them. */
  readonly levels: number;
}

export interface MenuPlace {
  readonly id: string;
  readonly page: number;
}

export interface CalcState extends Memory {
  readonly entry: Entry;
  readonly form: InputForm | null;
  /** The values with which each form last ran, by the name of its command or program, newest first. */
  readonly lastInputs: readonly { readonly name: string; readonly values: readonly Value[] }[];
  /** Level 1 as the last form left it, so that opening that form again does not feed it its own result. */
  readonly formResult: Value | null;
  readonly menus: Readonly<Record<Mode, MenuPlace>>;
  /** The list of menus stands open in the display's place. */
  readonly choosingMenu: boolean;
}

export const EMPTY_ENTRY: Entry = { text: '', cursor: 0, typed: false };

export const FRESH_STATE: CalcState = {
  stack: [],
  variables: [],
  slots: Array.from({ length: SLOT_COUNT }, () => null),
  flags: [],
  settings: DEFAULT_SETTINGS,
  plot: { variable: null, xRange: [-10, 10], yRange: null },
  seed: '1',
  lastError: '',
  entry: EMPTY_ENTRY,
  form: null,
  lastInputs: [],
  formResult: null,
  menus: { ft: { id: 'BUILD', page: 0 }, rpl: { id: 'ALG', page: 0 } },
  choosingMenu: false,
};

export const freshState = (settings: Partial<Settings> = {}): CalcState => ({
  ...FRESH_STATE,
  settings: { ...DEFAULT_SETTINGS, ...settings },
});
