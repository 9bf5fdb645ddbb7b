import { describe, expect, test } from 'vitest';
import { CONSTANTS } from '../../../src/engine/units/constants';
import { refusal, rpl } from '../../support/engine';
import { gives } from '../../support/tables';

const refuses = (cases) =>
  test.each(cases)('%s is refused: %s', (line, message) => {
    expect(refusal(line, { mode: 'rpl' })).toContain(message);
  });

describe('temperatures', () => {
  gives([
    ['20_°C 5_K -', '15_°C'],
    ['20_°C 9_Δ°F +', '25_°C'],
    ['9_Δ°F 20_°C +', '77_°F'],
    ['5_K 20_°C +', '298.15_K'],
    ['300_K 20_°C -', '6.85_K'],
    ['68_°F 10_°C -', '18_Δ°F'],
    ['32_°F 1_°C CONVERT', '0_°C'],
    ['-273.15_°C 1_°F CONVERT', '-459.67_°F'],
    ['-459.67_°F UBASE', '0_K'],
    ['0_°C 32_°F == 20_°C 300_K <', '1 1'],
    ['1000_J 2_J/°C /', '500_Δ°C'],
    ['0.5_1/°F INV', '2_Δ°F'],
    ['4_°C^2 √', '2_Δ°C'],
    ['1_Btu/(lb*°F) 1_J/(kg*K) CONVERT', '4186.8_J/(kg*K)'],
    ['300_K 280_K TDELTA 300_K 9_°F TINC', '20_K 305_K'],
  ]);
  refuses([
    ['20_°C 5_°F +', 'Two readings'],
    ['5_Δ°C 20_°C -', 'the other a difference'],
    ['10_Δ°C 1_°F CONVERT', 'the other a difference'],
    ['20_°C 5_Δ°C >', 'the other a difference'],
    ...['2 *', '2 /', 'INV', 'SQ', '√', '1 ^', '10 %', '30_°C %CH'].map((rest) => [`20_°C ${rest}`, '°C is a reading']),
    ['500_°F NEG', 'below absolute zero'],
    ['20_°C 300_K -', 'below absolute zero'],
    ['-300 1_°C →UNIT', 'below absolute zero'],
    ['5_Δ°C 5_K TINC', 'a temperature reading'],
  ]);
});

describe('angles', () => {
  gives([
    ['30_° 30_arcmin +', '30.5_°'],
    ['π 1_rad →UNIT 1_° CONVERT', '180_°'],
    ['0 30_° +', '30_°'],
    ['0.5 2_rad +', '2.5_rad'],
    ['2_rad SQ 1 +', '5'],
    ['1_rev 45_° /', '8'],
    ['100_grad SIN 0.5_rev SIN', '1 0'],
    ['30_° UBASE SIN', '0.5'],
    ['1 ATAN 1_° CONVERT RAD 1 ATAN 1_° CONVERT', '45_° 45_°'],
    ['3600_rpm 1_Hz CONVERT 50_Hz 1_rpm CONVERT', '60_Hz 3000_rpm'],
    ['2_Hz 1_rev * 1_°/s CONVERT', '720_°/s'],
  ]);
  refuses([
    ['30_° 15 +', 'Give both angles a unit'],
    ['60_Hz 1_rad/s CONVERT', 'turns or radians'],
    ['60_rpm 1_1/s CONVERT', 'turns or radians'],
    ['7_in/ft 1_° CONVERT', 'Incompatible units'],
  ]);
});

describe('powers and roots', () => {
  gives([
    ['8_m^3 3 INV ^', '2_m'],
    ['1_m^3 0.33333333333333333333333333333333 ^', '1_m'],
    ['-8_m^3 3 XROOT', '-2_m'],
    ['4_m^2 1.5 ^', '8_m^3'],
    ['2_m 0 ^', '1'],
    ['2_m -2 ^', '0.25_1/m^2'],
    ['48_ft*in √', '2_ft'],
  ]);
  refuses([
    ['1_psi √', 'Result has no whole unit'],
    ['8_m^3 0.333 ^', 'Result has no whole unit'],
    ['2 3_m ^', 'Bad argument type'],
    ['1_m 1E400 ^', 'Overflow'],
    ['8_m 0 XROOT', 'Undefined result'],
  ]);
});

describe('unlike units and range', () => {
  gives([
    ['5_m 600_cm %CH 10 5_m %', '20 0.5_m'],
    ['1E999999_km 1_m +', '1E999999_km'],
  ]);
  refuses([
    ['1_m 2 +', 'the other has no unit'],
    ['12 3_in +', 'One value has the unit “in”'],
    ['3_in 2_s +', '“in” and “s” measure different things'],
    ['3_in √', 'a fractional power of “in”'],
    ['150_pcf 1_kg/m^3 CONVERT', 'built on a mass'],
    ['5_m 2_kg %T', 'Incompatible units'],
    ['5_m 2_m %', 'Bad argument type'],
    ['1_m 2_kg MIN', 'Incompatible units'],
    ['1_m 1E999999_km +', 'Overflow'],
    ['1E-999999_mm 1_km CONVERT', 'Underflow'],
    ['0_m INV', 'Division by zero'],
  ]);
});

describe('constants', () => {
  test('there are 42, and no name is used twice', () => {
    const names = CONSTANTS.flatMap(({ name, aliases }) => [name, ...aliases]);
    expect([CONSTANTS.length, new Set(names).size]).toEqual([42, names.length]);
  });

  test.each([
    ['hbar', 'h/(2*π)'],
    ['R', 'NA*k'],
    ['F', 'NA*q'],
    ['Vm', 'R*StdT/StdP'],
    ['n0', 'StdP/(k*StdT)'],
    ['sigma', '2*π^5*k^4/(15*h^3*c^2)'],
    ['c1', '2*π*h*c^2'],
    ['c2', 'h*c/k'],
    ['phi', 'h/(2*q)'],
    ['G0', '2*q^2/h'],
    ['KJ', '2*q/h'],
    ['RK', 'h/q^2'],
  ])('%s is %s to all 32 digits', (name, formula) => {
    expect(rpl(`'${name}' CONST '${formula.replace(/[A-Za-z]+/g, 'CONST($&)')}' EVAL ==`)).toEqual(['1']);
  });

  gives([["5 'g' STO 'CONST(g)*2_kg' EVAL", '19.6133_N']]);
  refuses([["'constructor' CONST", 'Undefined name']]);
});
