import { PI, Real } from '../../numbers/real';
import type { Locale, Translated } from '../../settings';
import { BASE_SYMBOLS } from '../dims';
import {
  angleOfFactors,
  dimsOfFactors,
  scaleOfFactors,
  type Factor,
  type NamedUnit,
  type UnitSystem,
} from '../factors';
import { Scale, scaledBy, sizeOf } from '../scale';
import { readFactors } from '../syntax';
import { CUSTOMARY_UNITS } from './customary';
import { METRIC_UNITS } from './metric';
import { prefixedWord, PREFIXES, type Prefix } from './prefixes';
import type { UnitRow } from './row';
import { SHARED_UNITS } from './shared';
import { SI_UNITS } from './si';
import { TRADE_UNITS } from './trades';

interface Entry {
  readonly symbols: readonly string[];
  readonly row: UnitRow;
  readonly system: UnitSystem;
  readonly prefix?: Prefix;
}

const entriesOf = (rows: readonly UnitRow[], system: UnitSystem): Entry[] =>
  rows.map((row) => ({ symbols: row.symbols.split(' '), row, system }));

function withPrefixes(entry: Entry): Entry[] {
  const taken = entry.row.prefixes?.split(' ') ?? [];
  return PREFIXES.filter(({ symbols }) => taken.includes('all') || taken.includes(symbols[0])).map((prefix) => ({
    ...entry,
    prefix,
    symbols: prefix.symbols.flatMap((start) => entry.symbols.map((end) => start + end)),
  }));
}

const plainEntries = [
  ...entriesOf(SI_UNITS, 'si'),
  ...entriesOf(CUSTOMARY_UNITS, 'customary'),
  ...entriesOf(TRADE_UNITS, 'customary'),
  ...entriesOf(SHARED_UNITS, 'shared'),
  ...entriesOf(METRIC_UNITS, 'metric'),
];
const entries = [...plainEntries, ...plainEntries.flatMap(withPrefixes)];

// The earlier entry keeps a symbol, so `ft` is the foot and `min` the minute, whatever a prefix could make of them.
const entryBySymbol = new Map<string, Entry>();
for (const entry of entries.toReversed()) for (const symbol of entry.symbols) entryBySymbol.set(symbol, entry);

const inBothLanguages = (wordsIn: (locale: Locale) => string[]): Translated<string[]> => ({
  en: wordsIn('en'),
  es: wordsIn('es'),
});

/** `inch(es), ins` is inch, inches and ins. */
const readWords = (text: string): string[] =>
  text
    .split(', ')
    .flatMap((word) => (word.includes('(') ? [word.replace(/\(.*?\)/g, ''), word.replace(/[()]/g, '')] : word));

function readScale(text: string): Scale {
  const [numerator, denominator = 1] = text.split('/').map((part) => (part === 'π' ? PI : part));
  return new Scale(numerator).dividedBy(denominator);
}

type Definition = Omit<NamedUnit, 'symbol' | 'spellings'>;

function define({ row, system, symbols }: Entry): Definition {
  const [unit, size = '1'] = (row.is ?? '1').split(' ').reverse();
  const factors = readFactors(unit, namedUnit);
  return {
    prefix: '',
    words: inBothLanguages((locale) => readWords(row[locale])),
    feminine: row.feminine ?? false,
    system,
    dims: row.is ? dimsOfFactors(factors) : BASE_SYMBOLS.map((base) => Number(base === symbols[0])),
    angle: row.angle ?? angleOfFactors(factors),
    scale: scaledBy(readScale(size), scaleOfFactors(factors), 1),
    offset: row.offset === undefined ? undefined : new Real(row.offset),
    parts: typeof row.opens === 'string' ? readFactors(row.opens, namedUnit) : row.opens && factors,
  };
}

/** kWh opens into kW and h. But hPa does not open into hN, nor mbar into mN. */
function prefixedParts({ parts, scale }: NamedUnit, { symbols, exponent }: Prefix): readonly Factor[] | undefined {
  if (!parts || exponent % 3 !== 0 || parts[0].power !== 1) return parts;
  const named = findNamedUnit(symbols[0] + parts[0].named.symbol);
  const areExact = sizeOf(scaleOfFactors(parts)).equals(sizeOf(scale));
  return named && areExact ? [{ named, power: 1 }, ...parts.slice(1)] : parts;
}

function definePrefixed(row: UnitRow, prefix: Prefix): Definition {
  const plain = namedUnit(row.symbols.split(' ')[0]);
  return {
    ...plain,
    prefix: prefix.symbols[0],
    words: inBothLanguages((locale) => plain.words[locale].map((word) => prefixedWord(prefix, word, locale))),
    scale: plain.scale.times(`1E${prefix.exponent}`),
    parts: prefixedParts(plain, prefix),
  };
}

const built = new Map<Entry, NamedUnit>();

/** A unit is built when it is first named, so a definition may use any other row, before or after its own. */
function build(entry: Entry): NamedUnit {
  let named = built.get(entry);
  if (!named) {
    const [symbol, ...spellings] = entry.symbols.filter((spelling) => entryBySymbol.get(spelling) === entry);
    named = { ...(entry.prefix ? definePrefixed(entry.row, entry.prefix) : define(entry)), symbol, spellings };
    built.set(entry, named);
  }
  return named;
}

/** By any of its symbols, prefix included. Case counts. */
export function findNamedUnit(symbol: string): NamedUnit | undefined {
  const entry = entryBySymbol.get(symbol);
  return entry && build(entry);
}

/** For a symbol that stands in the code. */
export function namedUnit(symbol: string): NamedUnit {
  const named = findNamedUnit(symbol);
  if (!named) throw new Error(`The catalogue has no unit ${symbol}`);
  return named;
}

/** Plain units first, then the prefixed ones. The first call builds them all, which start-up should not wait for. */
export const namedUnits = (): NamedUnit[] =>
  entries.filter((entry) => entryBySymbol.get(entry.symbols[0]) === entry).map(build);
