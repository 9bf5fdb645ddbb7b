import { describe, expect, test } from 'vitest';
import { evaluation } from '../../../src/engine/evaluate';
import { freshState } from '../../../src/engine/state';
import { hostFor } from '../../../src/i18n/host';
import { refusal, rpl } from '../../support/engine';

const RADIANS = { mode: 'rpl', angle: 'rad' };

const turns = (command, pairs) =>
  test.each(pairs)(`'%s' ${command} is '%s'`, (input, output) => {
    expect(rpl(`'${input}' ${command}`, RADIANS)).toEqual([`'${output}'`]);
  });

describe('the order in which a person writes', () => {
  turns('EXPAND', [
    ['(b+a)^3', 'a^3+3*a^2*b+3*a*b^2+b^3'],
    ['c+x*(b+x*a)', 'a*x^2+b*x+c'],
    ['(h+x)^2', 'x^2+2*h*x+h^2'],
    ['(1-x)*(1+x)', '1-x^2'],
    ['(√(2)+1)^2', '3+2*√(2)'],
    ['(x+y)/(x*y)', '1/x+1/y'],
    ['R10+R2+R1', 'R1+R2+R10'],
    ['(x^n+1)^2', 'x^(2*n)+2*x^n+1'],
    ['(x+1)^2/(x-1)', '(x^2+2*x+1)/(x-1)'],
    ['(x+1)^2=y*(y-1)', 'x^2+2*x+1=y^2-y'],
    ['(0.1*x+0.2)^2', '0.01*x^2+0.04*x+0.04'],
    ['√(2*g*h)', '√(2*g*h)'],
    ['x*(SEC(x)+1)', 'x*SEC(x)+x'],
    ['(x+3_ft)^2', 'x^2+(6_ft)*x+9_ft^2'],
  ]);
});

describe('rules that hold only for positive values are not used', () => {
  turns('SIMPLIFY', [
    ['√(x^2)', 'ABS(x)'],
    ['√(x^2+2*x+1)', 'ABS(x+1)'],
    ['√(x^2*y)', '√(x^2*y)'],
    ['√(x*y)', '√(x*y)'],
    ['(x^a)^b', '(x^a)^b'],
    ['LN(x^2)', 'LN(x^2)'],
    ['ASIN(SIN(x))', 'ASIN(SIN(x))'],
    ['XROOT(3,-8*x^3)', '-2*x'],
  ]);
});

describe('simplifying', () => {
  turns('SIMPLIFY', [
    ['(x^3-y^3)/(x^2-y^2)', '(x^2+x*y+y^2)/(x+y)'],
    ['(a*c+a*d+b*c+b*d)/(a*x+b*x-a-b)', '(c+d)/(x-1)'],
    ['a^2/((a-b)*(a-c))+b^2/((b-c)*(b-a))+c^2/((c-a)*(c-b))', '1'],
    ['1/(1/R1+1/R2)', 'R1*R2/(R1+R2)'],
    ['(x-1)/(√(x)-1)', '√(x)+1'],
    ['1/(1+√(2))', '√(2)-1'],
    ['√(3-2*√(2))', '√(2)-1'],
    ['SEC(x)^2-TAN(x)^2', '1'],
    ['LN(8)/LN(2)+5!/3!', '23'],
    ['2^(x+1)-2*2^x', '0'],
    ['COS(5*π/6)', '-√(3)/2'],
    ['ATAN2(-1,-1)', '-3*π/4'],
    ['1_ft+6_in', '1.5_ft'],
  ]);
  turns('DEG SIMPLIFY', [
    ['SIN(210)+ACOS(-1/2)', '239/2'],
    ['SIN(x+90)', 'COS(x)'],
    ['SIN(π)', 'SIN(π)'],
  ]);
  turns('FACTOR', [
    ['6*x^3-6*x', '6*x*(x-1)*(x+1)'],
    ['x^2/4-1/9', '(3*x-2)*(3*x+2)/36'],
    ['x^4+4', '(x^2-2*x+2)*(x^2+2*x+2)'],
    ['x^2-2', 'x^2-2'],
    ['a^3+b^3+c^3-3*a*b*c', '(a+b+c)*(a^2-a*b-a*c+b^2-b*c+c^2)'],
  ]);
});

describe('derivatives', () => {
  turns("'x' DERIV", [
    ['LN(x+√(x^2+1))', '1/√(x^2+1)'],
    ['SIN(x)/(1+COS(x))', '1/(COS(x)+1)'],
    ['LN(SEC(x)+TAN(x))', '1/COS(x)'],
    ['x*ABS(x)', '2*ABS(x)'],
    ['ABS(x)/x', '0'],
    ['(x+1)^100000', '100000*(x+1)^99999'],
    ['y*x=x^2', 'y=2*x'],
    ['(9.8_(m/s^2))*x^2/2', '(9.8_(m/s^2))*x'],
    ['IFTE(x>0,x^2,-x)', 'IFTE(x>0,2*x,-1)'],
    ['Σ(k=1,5,x^k)', 'Σ(k=1,5,k*x^(k-1))'],
    ['∫(0,x^2,EXP(t),t)', '2*x*EXP(x^2)'],
    ['∫(0,1,x^2,x)', '0'],
    ['x*y!', 'y!'],
  ]);
  turns("DEG 't' DERIV", [['SIN((2_rad)*t)', '2*COS((2_rad)*t)']]);

  const others = [
    ...['SEC', 'CSC', 'COT', 'LOG2', 'ALOG', 'LNP1', 'EXPM', 'SQ', 'INV', 'D→R', 'R→D', 'FP', 'MANT'].map(
      (name) => `${name}(x^2)`,
    ),
    ...['HYPOT', 'ATAN2', 'MIN', 'MAX', 'XROOT', '%', '%CH', '%T'].map((name) => `${name}(x+1,x^3)`),
    ...['NDIST', 'UTPN'].map((name) => `${name}(x,x^2+1,3*x)`),
    ...['(x+5) MOD x^2', 'UTPT(5,x)', 'UTPC(3,x)', 'UTPF(3,8,x)', 'x*FLOOR(x+2)'],
  ];
  test.each(others)('the derivative of %s matches its slope at 0.7', (f) => {
    const at = (x) => `'${f}' { x ${x} } |`;
    const [exact, slope] = rpl(`'${f}' 'x' DERIV { x 0.7 } | ${at(0.7001)} ${at(0.6999)} - 0.0002 /`).map(Number);
    expect(exact / slope).toBeCloseTo(1, 6);
  });
});

describe('Taylor polynomials', () => {
  turns("'x' 4 TAYLR", [
    ['SIN(x)/x', '1-x^2/6+x^4/120'],
    ['x/(EXP(x)-1)', '1-x/2+x^2/12-x^4/720'],
    ['1/x-1/SIN(x)', '-x/6-7*x^3/360'],
    ['ACOS(x)', 'π/2-x-x^3/6'],
    ['1/√(1-x^2/c^2)', '1+x^2/(2*c^2)+3*x^4/(8*c^4)'],
  ]);
  turns("'x' 2 TAYLR", [
    ['(1+x)^n', '1+n*x+n*(n-1)*x^2/2'],
    ['(1+x)^(1/x)', 'e-e*x/2+11*e*x^2/24'],
    ['XROOT(3,x-8)', '-2+x/12+x^2/288'],
    ['(SIN(TAN(x))-TAN(SIN(x)))/x^7', '-1/30-29*x^2/756'],
  ]);
  turns("DEG 'x' 2 TAYLR", [['SIN(x)', 'π*x/180']]);
});

test.each([
  ["'x^2' 'x=-3' SUBST", ["'(-3)^2'"]],
  ["'Σ(k=1,3,k*x)' 'x=k' SUBST { k 10 } |", ['60']],
  ["'x-y' { x y y x } |", ["'y-x'"]],
  ["'F=m*a' 'a' SOLVE HEAD { F 100_N m 20_kg } | EQ→", ["'a'", '5_m/s^2']],
  ['1E-40 →Q 3 →Q π -6 / →Qπ 0.5 →Qπ', ["'1/1E40'", '3', "'-π/6'", "'1/2'"]],
  ['2 FIX 0.13 →Q 0.12 →Q 1.57 →Qπ', ["'1/8'", "'2/17'", "'π/2'"]],
  ["'k' 1 3 'k*1_m' Σ 'k' 5 1 'k' Σ", ['6_m', '0']],
  ["{ 1 0 -3 } 'x' PEVAL", ["'x^2-3'"]],
  ["'x=-2' EQ→ 'x+1' EQ→", ["'x'", '-2', "'x+1'", '0']],
  ["{ 'x*(x+1)' 2 } EXPAND", ["{ 'x^2+x' 2 }"]],
])('%s', (line, stack) => {
  expect(rpl(line, RADIANS)).toEqual(stack);
});

test.each([
  ["'COMB(x,2)' 'x' DERIV", 'derivative of COMB'],
  ["'1/(x-x)' EXPAND", 'Division by zero'],
  ["'1/((x+1)^2-x^2-2*x-1)' SIMPLIFY", 'Division by zero'],
  ["'√(1-√(2))' SIMPLIFY", 'Result is not real'],
  ["'TAN(π/2)' SIMPLIFY", 'Undefined result'],
  ["'RAND-RAND' SIMPLIFY", 'RAND'],
  ["'k*(T-20_°C)' EXPAND", 'reading'],
  ...['1/x', 'LN(x)', '√(x)', 'ABS(x)', 'EXP(-1/x^2)'].map((f) => [`'${f}' 'x' 3 TAYLR`, 'not smooth at 0']),
  ["'x' 'x+1' SUBST", 'name on its left'],
  ["'x' { x } |", 'followed by its value'],
  ["'x=1' 2 =", 'already an equation'],
  ['"x" EXPAND', 'Bad argument type'],
  ["'x^101-1' FACTOR", 'degree'],
  ["'9^9^9' EXPAND", 'digits in an exact number'],
  ["'100000!' SIMPLIFY", 'digits in an exact number'],
  ...['(x+1)^100000', '(a+b+c+d+f)^100', '(x^2+x+1)^900', '(ABS(x)+1)^5000'].map((f) => [`'${f}' EXPAND`, '500,000']),
])('%s is refused', (line, message) => {
  expect(refusal(line, RADIANS)).toContain(message);
});

test('a long expansion pauses, so that it can be cancelled', () => {
  const pauses = [...evaluation("'(x+y+z+1)^30' EXPAND", freshState(RADIANS), hostFor('en'))];
  expect(pauses.length).toBeGreaterThan(8);
});

// From mpmath.
test.each([
  ['GAMMA(u)', 2.5, 'rad', '0.934734521626085534'],
  ['GAMMA(u)', -1.5, 'rad', '1.661750260668596506'],
  ['u!', -3.3, 'deg', '-4.800522870444097178'],
])('the derivative of %s at %d in %s is %s', (f, at, angle, slope) => {
  expect(rpl(`'${f}' 'u' DERIV { u ${at} } | 18 RND`, { angle })).toEqual([slope]);
});

test('a thousand fractions are refused as one before their common denominator is written out', () => {
  const fractions = Array.from({ length: 1000 }, (_, place) => `1/(x+${place})`).join('+');
  expect(refusal(`'${fractions}' FACTOR`, { mode: 'rpl' })).toContain('limit');
});
