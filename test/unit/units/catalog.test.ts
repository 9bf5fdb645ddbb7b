import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNamedUnit, namedUnit, namedUnits } from '../../../src/engine/units/catalog';
import { BASE_SYMBOLS } from '../../../src/engine/units/dims';
import { dimsOfFactors } from '../../../src/engine/units/factors';
import { sizeOf } from '../../../src/engine/units/scale';
import { parseUnit } from '../../../src/engine/units/unit';
import { readTsv } from '../../support/tables';
import { anyUnit, messageOf, SEEDED } from './support';

const figures = readTsv(new URL('gnu-units.tsv', import.meta.url)).slice(1);

describe('against GNU units', () => {
  test('every unit without a prefix has a figure', () => {
    const plain = namedUnits()
      .filter(({ prefix }) => !prefix)
      .map(({ symbol }) => symbol);
    expect(new Set(figures.map(([symbol]) => symbol))).toEqual(new Set(plain));
  });

  test.each(figures)('%s is %s', (symbol, _name, figure) => {
    const [above, below = ''] = figure.split('/');
    const powerIn = (text, base) => {
      const match = text.match(new RegExp(`\\b${base}\\b(?:\\^(\\d))?`));
      return match ? Number(match[1] ?? 1) : 0;
    };
    const { dims, scale } = namedUnit(symbol);
    expect(dims).toEqual(BASE_SYMBOLS.map((base) => powerIn(above, base) - powerIn(below, base)));
    // That release has the dalton of CODATA 2018, and the parsec from before the IAU made it exact.
    const digits = { u: 8, pc: 10 }[symbol] ?? 13;
    expect(sizeOf(scale).toNumber() / parseFloat(figure)).toBeCloseTo(1, digits);
  });
});

describe('symbols', () => {
  test('every unit of the HP 48 is known', () => {
    const hp48 = `m cm mm yd ft in Mpc pc lyr au km mi nmi miUS chain rd fath ftUS mil μ Å fermi b ha a acre st l galUK
      galC gal qt pt ml cu ozfl ozUK tbsp tsp bbl bu pk fbm yr d h min s Hz kph mph knot c ga kg g lb oz slug lbt ton
      tonUK t ozt ct grain u mol N dyn gf kip lbf pdl J erg Kcal cal Btu therm MeV eV W hp Pa atm bar psi torr mmHg inHg
      inH2O °C °F K °R V A C Ω F Fdy H mho S T Wb ° r grad arcmin arcs sr fc flam lx ph sb lm cd lam Gy rem Sv Bq Ci R P St`;
    expect(hp48.split(/\s+/).filter((symbol) => !findNamedUnit(symbol))).toEqual([]);
  });

  test('an SI unit takes every prefix', () => {
    const large = 'da h k M G T P E Z Y R Q'.split(' ');
    const small = 'd c m µ n p f a z y r q'.split(' ');
    const exponents = [1, 2, 3, 6, 9, 12, 15, 18, 21, 24, 27, 30];
    for (const symbol of ['m', 's', 'A', 'K', 'mol', 'N', 'Pa', 'J', 'W', 'V', 'Ω', 'F', 'Hz']) {
      const exponentOf = (prefix) => sizeOf(namedUnit(prefix + symbol).scale).e;
      expect(large.map(exponentOf)).toEqual(exponents);
      expect(small.map((prefix) => -exponentOf(prefix))).toEqual(exponents);
    }
  });

  test.each([
    ['ft', 'foot'],
    ['min', 'minute'],
    ['pt', 'pint'],
    ['cd', 'candela'],
    ['Pa', 'pascal'],
    ['nmi', 'nautical mile'],
    ['Gy', 'gray'],
    ['grad', 'gradian'],
    ['um', 'micrometer'],
    ['\u03bcm', 'micrometer'],
    ['kohm', 'kiloohm'],
    ['ml', 'milliliter'],
  ])('%s is the %s', (symbol, word) => {
    expect(namedUnit(symbol).words.en[0]).toBe(word);
  });

  test('every spelling reads as its own unit', () => {
    for (const named of namedUnits()) {
      for (const spelling of [named.symbol, ...named.spellings]) expect(parseUnit(spelling).source).toBe(named.symbol);
    }
  });

  test('every unit has a singular and a plural in both languages, and parts of its own dimensions', () => {
    for (const { words, parts, dims } of namedUnits()) {
      expect(Math.min(words.en.length, words.es.length)).toBeGreaterThanOrEqual(2);
      if (parts) expect(dimsOfFactors(parts)).toEqual(dims);
    }
  });

  test('Spanish words take their prefixes as Spanish spells them', () => {
    const plurals = ['km', 'mm', 'cm', 'mL', 'mrad', 'kWh'].map((symbol) => namedUnit(symbol).words.es[1]);
    expect(plurals.join()).toBe('kilómetros,milímetros,centímetros,mililitros,milirradianes,kilovatios hora');
  });
});

describe('written units', () => {
  test.each([
    ['kg*m/s^2', 'kg*m/s^2', 'kg·m/s²'],
    ['J/kg/K', 'J/(kg*K)', 'J/(kg·K)'],
    ['s^-1', '1/s', 's⁻¹'],
    ['m^(-2)*W', 'W/m^2', 'W/m²'],
    ['(ft/s)^2', 'ft^2/s^2', 'ft²/s²'],
    ['m/s*kg', 'm*kg/s', 'm·kg/s'],
    ['ft*ft*in', 'ft^2*in', 'ft²·in'],
    ['m^12', 'm^12', 'm¹²'],
    ['°C*m/m', 'Δ°C', 'Δ°C'],
  ])('%s is written %s and shown as %s', (text, source, label) => {
    expect([parseUnit(text).source, parseUnit(text).label]).toEqual([source, label]);
  });

  test('the source and the label of any unit read back as that unit', () => {
    fc.assert(
      fc.property(anyUnit, (unit) => parseUnit(`(${unit.source})`) === unit && parseUnit(unit.label) === unit),
      SEEDED,
    );
  });

  test.each(['', 'm*', '/s', 'm^', 'm^1.5', '(m', 'm)', 'm s', '2*m', 'm^2^2'])('“%s” cannot be read', (text) => {
    expect(messageOf(() => parseUnit(text))).toMatch(/^Invalid syntax/);
  });

  test.each([
    ['zork', 'Unknown unit. There is no “zork”.'],
    ['constructor', 'Unknown unit. There is no “constructor”.'],
    ['feet', 'Unknown unit. Did you mean “ft”?'],
    ['KG', 'Unknown unit. Did you mean “kg”?'],
    ['galons', 'Unknown unit. Did you mean “gal”?'],
    ['m^1000000', 'Overflow'],
    [`m^${'9'.repeat(400)}`, 'Overflow'],
    [`${'('.repeat(201)}m${')'.repeat(201)}`, 'Too large. The limit is 200 brackets inside one another.'],
  ])('refusal %#', (text, message) => {
    expect(messageOf(() => parseUnit(text))).toBe(message);
  });
});
