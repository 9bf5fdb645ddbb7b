import { formatReal } from '../numbers/format';
import type { NumberFormat } from '../settings';
import type { Quantity, UnitValue } from '../value';
import { baseFactors } from './baseUnits';
import { namedUnit } from './catalog';
import { converted, isDifference } from './conversion';
import { COLUMN_DIMENSIONS, COLUMN_ROWS, type DimensionId } from './dimensions';
import { BASE_SYMBOLS, sameDims, TEMPERATURE } from './dims';
import { compoundUnit, parseUnit, type Unit } from './unit';

export interface ColumnRow {
  /** Its source. */
  readonly unit: string;
  readonly label: string;
  readonly value: string;
  /** The quantity is in this unit. */
  readonly current: boolean;
}

export interface UnitColumn {
  /** What the order of its rows is saved under. */
  readonly dimensionKey: string;
  /** `null` for a dimension with no name of its own. */
  readonly dimension: DimensionId | null;
  readonly rows: readonly ColumnRow[];
}

/** The sources of each column's units, as the person has arranged them, by `dimensionKey`. */
type UnitOrders = Readonly<Record<string, readonly string[] | undefined>>;

const NAMED_COLUMNS = COLUMN_DIMENSIONS.map(({ id, units }) => ({
  id,
  first: parseUnit(units[0]),
  sources: units.slice(0, COLUMN_ROWS),
}));

function namedColumn({ magnitude, unit }: UnitValue): (typeof NAMED_COLUMNS)[number] | undefined {
  const isChange = isDifference(unit) || (sameDims(unit.dims, TEMPERATURE) && !unit.offset && magnitude.isNegative());
  if (isChange) return NAMED_COLUMNS.find(({ id }) => id === 'temperatureChange');
  // Where dimensions coincide, as those of Hz and Bq do, the unit itself tells them apart.
  const fitting = NAMED_COLUMNS.filter(({ first }) => first.angle === unit.angle && sameDims(first.dims, unit.dims));
  return fitting.find(({ sources }) => sources.includes(unit.source)) ?? fitting[0];
}

/** Every place has nine different units in all, so every dimension gets nine rows. */
const BASE_SETS = [
  BASE_SYMBOLS.join(' '),
  'cm g s A K mol cd',
  'mm kg s mA K kmol cd',
  'ft lb s A °R lbmol cd',
  'in lb s A °R lbmol cd',
  'ft slug s A °R lbmol cd',
  'm kg min A K mol cd',
  'm kg h A K mol cd',
  'ft lb h A °R lbmol cd',
  'km t s kA kK mmol kcd',
  'yd ton d µA mK µmol mcd',
  'mi oz ms nA µK nmol µcd',
  'µm mg µs pA nK pmol ncd',
  'nm grain ns MA MK Mmol Mcd',
  'm kg wk GA GK Gmol Gcd',
  'm kg yr fA pK mol pcd',
  'm kg s A K mol fcd',
].map((symbols) => symbols.split(' '));

function builtFromBaseUnits({ dims, angle }: Unit): Unit[] {
  const units = new Set<Unit>();
  const angles = angle === 0 ? ['rad'] : ['rad', '°', 'rev', 'grad', 'arcmin', 'arcs', 'mrad', 'µrad', 'nrad'];
  for (const symbol of angles) {
    for (const symbols of BASE_SETS) {
      units.add(compoundUnit([...baseFactors(dims, symbols), { named: namedUnit(symbol), power: angle }]));
      if (units.size === COLUMN_ROWS) return [...units];
    }
  }
  return [...units];
}

/** The quantity in nine units of its dimension, or `null` for a plain number. */
export function unitColumn(quantity: Quantity, format: NumberFormat, orders: UnitOrders = {}): UnitColumn | null {
  if (quantity.kind === 'real') return null;
  const { magnitude, unit: own } = quantity;
  const named = namedColumn(quantity);
  const dimensionKey = named?.id ?? [...own.dims, own.angle].join();
  const units = named ? named.sources.map(parseUnit) : builtFromBaseUnits(own);

  // A saved order may date from a release with other rows. Those that it lacks go last.
  const order = [...(orders[dimensionKey] ?? []), ...units.map(({ source }) => source)];
  units.sort((a, b) => order.indexOf(a.source) - order.indexOf(b.source));

  const rows = units.map((unit) => ({
    unit: unit.source,
    label: unit.label,
    value: formatReal(converted(magnitude, own, unit), format),
    current: unit === own,
  }));
  return { dimensionKey, dimension: named?.id ?? null, rows };
}
