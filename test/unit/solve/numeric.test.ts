import { describe, expect, test } from 'vitest';
import { refusal, rpl } from '../../support/engine';

const SETTINGS = { mode: 'rpl', angle: 'rad' };

// The long values are from mpmath.
describe('ROOT', () => {
  test.each([
    ["'x^2=3' 'x' -5", '-1.7320508075688772935274463415059'],
    ["'TAN(x)=x' 'x' { 4 5 }", '4.4934094579090641753078809272803'],
    ["'200000=1200*(1-(1+x)^-360)/x' 'x' 0.01", '0.0050058250067624074137024988132935'],
    ["'GAMMA(x)=100' 'x' 5", '5.8925186963437728086837873777406'],
    ["'LN(x)=-50' 'x' -3", '1.928749847963917783017342816527E-22'],
    ["'EXP(x)=1+1E-20' 'x' 1", '9.99999999999999999995E-21'],
    ["'(x-1)*(x-1.001)' 'x' 1.0009", '1.001'],
    ["'x^2-2*x+1' 'x' 3", '1'],
    ["'x^3-3*x^2+3*x-1' 'x' 3", '1'],
    ["'√(x-2)' 'x' 5", '2'],
    ["'1/(x-5)=1000' 'x' 1", '5.001'],
    ["'COS(x)' 'x' { 0 π }", '1.5707963267948966192313216916398'],
    ["'x=1E50' 'x' 1", '1E50'],
    ["'x^2=4' 'x' { 2 3 }", '2'],
    ["'x^2=2_m^2' 'x' 1_ft", '4.6398082755022803438375614311342_ft'],
    ["« x SQ 3 - » 'x' 1", '1.7320508075688772935274463415059'],
    ["« → t « t EXP 1 - » » 'x' 1", '0'],
    ["9 'a' STO 'x^2=a' 'EQ' STO 'EQ' 'x' 1", '3'],
  ])('%s finds and stores %s', (line, root) => expect(rpl(`${line} ROOT x`, SETTINGS)).toEqual([root, root]));

  test.each([
    ['a pole', "'TAN(x)' 'x' { 1 2 }"],
    ['a jump', "'FLOOR(x)=2.5' 'x' 1"],
    ['a minimum just above 0', "'(x^2-2)^2+1E-50' 'x' 3"],
    ['an asymptote', "'TANH(x)=1' 'x' 1"],
    ['the asymptote of a program', "« x TANH 1 - » 'x' 1"],
    ['a root outside the bracket', "'x^2=4' 'x' { 3 4 }"],
  ])('does not give %s', (_, line) => expect(refusal(`${line} ROOT`, SETTINGS)).toContain('No result found'));

  test('names a parameter that has no value', () => {
    expect(refusal("'x^2=a' 'x' 1 ROOT", SETTINGS)).toContain('Undefined name');
  });
});

describe('∫', () => {
  test.each([
    ["3 1 'x'", '-4'],
    ["2 2 'x'", '0'],
    ["0 'π/2' 'SIN(x)'", '1'],
    ["0 2 π * 'COS(x)'", '0'],
    ["0 100 'SIN(x)'", '0.137681127712316065898'],
    ["0 10 'SIN(x)/x'", '1.65834759421887404933'],
    ["0 1 '(1-COS(x))/x^2'", '0.486385376235322732342'],
    ["0 1 'x^x'", '0.783430510712134407059'],
    ["-1 1 '1/√(1-x^2)'", '3.14159265358979323846'],
    ['0 1 « x LN »', '-1'],
    ["0 1.7 'FLOOR(x)'", '0.7'],
    ["0 1000 '1+EXP(-100*(x-370.3)^2)'", '1000.1772453850905516'],
    ["0 1E6 'EXP(-(x-370000.3)^2)'", '1.7724538509055160273'],
    ['0 1 « x 0.3137 - 100000 * DUP * 1 + -8 ^ 1 + »', '1.0000065807775800294'],
    ["0_m 1_m '1+(1+((x-0.3137_m)/0.01_mm)^2)^-8'", '1.0000065807775800294_m'],
    ["« → t « IF t 0.3137 - ABS 0.0001 < THEN 1000 ELSE 1 END » » 'F' STO 0 1 'F(x)'", '1.1998'],
    ["0 1000 '1+NDIST(313.7,0.0001,x)'", '1001'],
    ["0_s 1_min '9.8_m/s^2*x'", '17640_m'],
  ])('%s is %s', (line, value) => expect(rpl(`${line} 'x' ∫`, SETTINGS)).toEqual([value]));

  test('follows the angle mode', () => {
    expect(rpl("0 180 'SIN(x)' 'x' ∫", { angle: 'deg' })).toEqual(['114.591559026164641754']);
  });

  test('nests inside an algebraic, and leaves a stored x alone', () => {
    expect(rpl("7 'x' STO '∫(0,1,∫(0,x,x*y,y),x)' EVAL x")).toEqual(['0.125', '7']);
  });

  test.each([
    ['diverges', "0 1 '1/x'"],
    ['loses its digits beside an end', '0 1 « 1 x COS - x SQ / »'],
  ])('refuses an integral that %s', (_, line) => {
    expect(refusal(`${line} 'x' ∫`, SETTINGS)).toContain('No result found');
  });
});
