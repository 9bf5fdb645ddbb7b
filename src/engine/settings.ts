export const MODES = ['ft', 'rpl'] as const;
export const LOCALES = ['en', 'es'] as const;
export const ANGLE_MODES = ['deg', 'rad'] as const;
export const DENOMINATORS = [2, 4, 8, 16, 32, 64] as const;
export const NOTATIONS = ['std', 'fix', 'sci', 'eng'] as const;

export type Mode = (typeof MODES)[number];
export type Locale = (typeof LOCALES)[number];
export type AngleMode = (typeof ANGLE_MODES)[number];
export type Denominator = (typeof DENOMINATORS)[number];
export type Notation = (typeof NOTATIONS)[number];

export type Translated<Text = string> = Readonly<Record<Locale, Text>>;

export interface NumberFormat {
  readonly notation: Notation;
  /** Significant digits under `std`. */
  readonly digits: number;
  /** The n of `FIX`, `SCI` and `ENG`. */
  readonly places: number;
}

export interface Settings extends NumberFormat {
  readonly mode: Mode;
  readonly angle: AngleMode;
  readonly locale: Locale;
  readonly fractionDenominator: Denominator;
  /** The tape reads `63 1/4″` in place of `5′ 3 1/4″`. */
  readonly inchesOnly: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  mode: 'ft',
  angle: 'deg',
  locale: 'en',
  fractionDenominator: 64,
  inchesOnly: false,
  notation: 'std',
  digits: 6,
  places: 4,
};
