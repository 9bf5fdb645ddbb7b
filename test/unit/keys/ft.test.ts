import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { evaluate } from '../../../src/engine/evaluate';
import { shownQuantity } from '../../../src/engine/keys/preview';
import { sourceOf } from '../../../src/engine/rpl/source';
import { tapeReadout } from '../../../src/engine/tape/readout';
import { siMagnitude } from '../../../src/engine/units/arithmetic';
import { calculate } from '../../support/engine';
import { keys, press, screen, typed } from './press';

describe('the FT keypad', () => {
  test.each([
    ['5 ft 3 1/4 ENTER 2 ft 7 3/8 +', '7′ 10 5/8″'],
    ['5.5 unit:m ENTER 6.5 ft +', '7.4812 m'],
    ['3 7/8 +1/16 ENTER', '3 15/16″'],
    ['3 7/8 +1/16 +1/16 ENTER', '4 in'],
    ['5 ft 11 7/8 +1/16 +1/16 ENTER', '6′ 0″'],
    ['5 ft +1/16 ENTER', '5′ 0 1/16″'],
    ['3 1/4 in ENTER', '3 1/4″'],
    ['3 in 1/4 ENTER', '3 1/4″'],
    ['3 1/4 1/2 ENTER', '3 1/2″'],
    ['3 1/2 ft ENTER', '3.5 ft'],
    ['0 3/4 ENTER', '3/4″'],
    ['5 a/b 32 ENTER', '0.15625'],
    ['3 a/b 5 a/b 32 in ENTER', '3 5/32″'],
    ['2 ft 3 a/b 5 a/b 32 ENTER', '2′ 3 5/32″'],
    ['2 ft 3 in 5 a/b 32 ENTER', '2′ 3 5/32″'],
    ['2 ft 5 a/b 32 ENTER', '2′ 0 5/32″'],
    ['12 ft ft ENTER', '12 ft²'],
    ['12 ft ft ft ENTER', '12 ft³'],
    ['12 ft unit:m ENTER', '12 m'],
    ['1 unit:m 20 unit:cm ENTER', '1.2 m'],
    ['9.8 unit:m/s^2 ENTER', '9.8 m/s²'],
    ['5 ft 3 ± ENTER', '-5′ 3″'],
    ['5 ± ± ft ENTER ±', '-5 ft'],
    ['30 ° cmd:SIN', '0.5'],
    ['12 ft x² 6 ft x² + √', '13.4164 ft'],
    ['10 unit:kg const:g ×', '98.0665 N'],
    ['1..5 ENTER', '1.5'],
    ['5 ft .5 in ENTER', '5′ 0 1/2″'],
    ['7 ENTER ft', '7 ft'],
    ['2 ft ENTER in', '24 in'],
    ['54 ft ft ft ENTER unit:yd', '2 yd³'],
    ['2 ft row:mm', '609.6 mm'],
    ['angle 1 cmd:ATAN °', '45°'],
    ['25 unit:mm ⌫ unit:cm ENTER', '25 cm'],
    ['3 7/8 +1/16 ⌫ 1/2 ENTER', '3 1/2″'],
    ['4 ENTER 5 ⌫ ⌫ ⌫', '4'],
    ['4 ENTER 5 a/b DROP', '4'],
    ['4 ENTER ENTER ×', '16'],
    ['1.5 a/b 2 in ENTER', '0.75 in'],
    ['3 a/b 1/4 ENTER', '3 1/4″'],
    ['3 a/b 5 a/b 1/4 ENTER', '3 1/4″'],
    ['3 a/b 4 a/b ⌫ ENTER', '0.75'],
    ['22 ° 1/2 ENTER', '22.5°'],
    ['5 unit:W/(m*K) ± ENTER', '-5 W/(m·K)'],
    ['9 ENTER 4 ENTER 5 ± ⌫ +', '13'],
  ])('%s gives %s', (ids, shown) => {
    expect(press(ids)).toMatchObject({ stack: [shown], entry: '', error: null });
  });

  test('a third slash never joins the digits on either side of it', () => {
    expect(press('3 a/b 1 a/b 2 a/b 4').entry).toBe('3 1/2/4');
  });

  test.each([
    ['(3+4)|', '±', '-(3+4)'],
    ['2*(3+4)|', '±', '2*-(3+4)'],
    ['2*(3+4|)', '±', '2*(3+-4)'],
    ['6|2', 'ft', '6 ft 2'],
    ['-5|3', '⌫', '-3'],
    [`5'3"|`, 'in', "5'3 in"],
    ['2ft+3in|', '⌫', '2ft+3'],
    ['5 inH2O|', '⌫', '5'],
    ['5 kg*m^2/s|', 'ft', '5 ft'],
  ])('in %s, %s leaves %s', (text, ids, entry) => {
    expect(screen([typed(text), ...keys(ids)]).entry).toBe(entry);
  });

  test('any feet, inches and sixteenths can be keyed', () => {
    const eighths = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'];
    const keyed = fc.property(fc.nat(120), fc.nat(11), fc.nat(15), (feet, inches, sixteenths) => {
      const fraction = eighths[sixteenths >> 1] + (sixteenths % 2 ? ' +1/16' : '');
      const [length] = calculate(keys(`${feet} ft ${inches}${fraction} ENTER`)).state.stack.flat();
      expect(siMagnitude(length).toNumber()).toBeCloseTo((feet * 12 + inches + sixteenths / 16) * 0.0254, 10);
    });
    fc.assert(keyed, { seed: 1 });
  });

  test('a failed operator keeps the value that it entered', () => {
    expect(press('2 unit:kg ENTER 3 unit:s +')).toMatchObject({
      stack: ['2 kg', '3 s'],
      error: expect.stringContaining('Incompatible units'),
    });
  });

  test('text that cannot be read stays in the entry line, marked', () => {
    const { state, error } = calculate(['2 m', { edit: '5 blorps', cursor: 8 }, { key: '+' }]);
    expect(state.stack.flat()).toHaveLength(1);
    expect(state.entry.text.slice(error.span.start, error.span.end)).toBe('blorps');
  });

  test('in Spanish, 1.250 is in doubt when typed and not when keyed', () => {
    expect(press('1.250 unit:m ENTER', { locale: 'es' }).stack).toEqual(['1.25 m']);
    const { state, error } = calculate('1.250 m', { locale: 'es' });
    const results = error.readings.map((reading) => sourceOf(evaluate({ reading }, state).state.stack[0][0]));
    expect(results.sort()).toEqual(['1.25_m', '1250_m']);
  });

  test('the tape follows the entry', () => {
    const tape = (ids) => {
      const { state } = calculate(keys(ids));
      return tapeReadout(shownQuantity(state), state.settings).text;
    };
    expect(tape('9 ft ENTER 2 ft 7')).toBe('2′ 7″');
    expect(tape('9 ft ENTER 2 ft 7 a/b 5 a/b')).toBe('2′ 7″');
    expect(tape('9 ft ENTER')).toBe('9′ 0″');
  });

  test('switching to RPL enters a length that was being typed', () => {
    expect(press('5 ft 3 mode:rpl')).toMatchObject({ stack: ['5′ 3″'], entry: '' });
  });

  test('switching to FT keeps two quantities apart, and lets one go on being typed', () => {
    expect(press('5 unit:ft 3 mode:ft ×', { mode: 'rpl' }).stack).toEqual(['15 ft']);
    expect(press('5 mode:ft ft 3 ENTER', { mode: 'rpl' }).stack).toEqual(['5′ 3″']);
  });

  test('a recalled value goes above what was being typed, and an edit replaces its own level', () => {
    const [inch] = calculate('1 in').state.stack.flat();
    expect(screen([...keys('2 ft'), { push: inch }]).stack).toEqual(['2 ft', '1 in']);
    expect(screen(['1', '2', '3', { replace: inch, level: 3 }]).stack).toEqual(['1 in', '2', '3']);
  });
});
