/** How a unit is declared. docs/units.md explains how to add one. */
export interface UnitRow {
  /** Its symbol, then any other spellings, with spaces between. */
  readonly symbols: string;
  /** An exact number, fraction or neither, then a unit: `12 in`, `π/180 rad`, `N*m`. Base units have none. */
  readonly is?: string;
  /** The singular, the plural, then other words, with commas between. `foot, feet` or, where regular, `meter(s)`. */
  readonly en: string;
  readonly es: string;
  readonly feminine?: true;
  /** `all`, or the symbols of the prefixes that it takes. */
  readonly prefixes?: string;
  /** The units that a product may open it into. `true` stands for those of its definition. */
  readonly opens?: true | string;
  readonly angle?: number;
  readonly offset?: string;
}
