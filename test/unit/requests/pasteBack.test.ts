import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseReal, realOf, settled } from '../../../src/engine/numbers/real';
import { DEFAULT_SETTINGS, LOCALES, NOTATIONS } from '../../../src/engine/settings';
import { INCH } from '../../../src/engine/tape/marks';
import { tapeReadout } from '../../../src/engine/tape/readout';
import { magnitudeIn } from '../../../src/engine/units/arithmetic';
import { namedUnits } from '../../../src/engine/units/catalog';
import { unitColumn } from '../../../src/engine/units/column';
import { COLUMN_DIMENSIONS } from '../../../src/engine/units/dimensions';
import { formatQuantity } from '../../../src/engine/units/format';
import { quantityOf, unitOfQuantity } from '../../../src/engine/units/quantity';
import { parseUnit, unitOf } from '../../../src/engine/units/unit';
import { shown, tryToRead, valueOf } from './support';

const in64ths = (text: string) => settled(magnitudeIn(valueOf(text), INCH).times(64)).toNumber();

test('the tape reads back at every 64th up to 100 ft', { timeout: 120_000 }, () => {
  const misread = [];
  for (let marks = 0; marks <= 100 * 12 * 64; marks++) {
    const signed = marks % 5 === 1 ? -marks : marks;
    const settings = { ...DEFAULT_SETTINGS, inchesOnly: marks % 7 === 0 };
    const text = (marks % 3 === 0 ? '≈ ' : '') + tapeReadout(quantityOf(realOf(signed / 64), INCH), settings)?.text;
    if (in64ths(text) !== signed) misread.push(text);
  }
  expect(misread).toEqual([]);
});

test.each(LOCALES)('every unit that the app writes reads back (%s)', (locale) => {
  const texts = namedUnits().map(({ symbol }) => `2.5${symbol === '°' ? '' : ' '}${symbol}`);
  expect(texts.filter((text) => shown(text, locale, false) !== text)).toEqual([]);
});

/** A symbol such as `MT` is asked about, and the last reading is the one that the app meant. */
function pasted(text: string) {
  const { problem } = tryToRead(text);
  const reading = problem?.hint?.code === 'twoUnits' ? problem.readings?.at(-1) : undefined;
  return valueOf(reading && 'text' in reading ? reading.text : text);
}

test('pasted, only the symbols that people type for a trade unit read otherwise', () => {
  const others = namedUnits()
    .map(({ symbol }) => symbol)
    .filter((symbol) => unitOfQuantity(pasted(`2 ${symbol}`)).source !== symbol);
  expect(others).toEqual(['Mm', 'PA', 'PT', 'QT']);
});

test('every unit reads by its words', () => {
  const misread = namedUnits()
    .filter(({ symbol }) => symbol !== 'c')
    .flatMap(({ words, symbol }) =>
      [...words.en, ...words.es].filter((word) => {
        const { result } = tryToRead(`7 ${word}`);
        return result?.type !== 'value' || !settled(magnitudeIn(result.value, parseUnit(symbol))).equals(7);
      }),
    );
  expect(misread).toEqual([]);
});

test('every row of every unit column reads back', () => {
  for (const { units } of COLUMN_DIMENSIONS) {
    for (const row of unitColumn(quantityOf(realOf(321.5), parseUnit(units[0])), DEFAULT_SETTINGS)!.rows) {
      const text = `${row.value} ${row.label}`;
      expect(pasted(text), text).toEqual(quantityOf(parseReal(row.value), parseUnit(row.unit)));
    }
  }
});

const menuUnits = COLUMN_DIMENSIONS.flatMap(({ units }) => units.flatMap((source) => parseUnit(source).factors))
  .map(({ named }) => named)
  .filter(({ offset }) => !offset);

const quantities = fc
  .tuple(
    fc.integer({ min: -1e9, max: 1e9 }),
    fc.integer({ min: -30, max: 30 }),
    fc.array(fc.record({ named: fc.constantFrom(...menuUnits), power: fc.integer({ min: -4, max: 4 }) }), {
      maxLength: 4,
    }),
  )
  .map(([digits, exponent, factors]) => quantityOf(parseReal(`${digits}E${exponent}`), unitOf(factors)));

const formats = fc.record({
  notation: fc.constantFrom(...NOTATIONS),
  digits: fc.integer({ min: 1, max: 32 }),
  places: fc.integer({ min: 0, max: 11 }),
});

test('the stack reads back in any notation and any compound unit', () => {
  fc.assert(
    fc.property(quantities, formats, (quantity, format) => {
      const text = formatQuantity(quantity, format);
      expect(pasted(text)).toEqual({ ...quantity, magnitude: parseReal(/^[-\d.E]+/.exec(text)![0]) });
    }),
    { seed: 3, numRuns: 1500 },
  );
});
