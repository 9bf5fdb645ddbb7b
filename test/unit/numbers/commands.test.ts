import { describe, expect, test } from 'vitest';
import { refusal, rpl } from '../../support/engine';
import { gives } from '../../support/tables';

const refuses = (message, lines) =>
  test.each(lines)(`%s is "${message}"`, (line) => expect(refusal(line, { mode: 'rpl' })).toContain(message));

describe('exact results', () => {
  gives([
    ['-150 SIN 300 COS -225 TAN 90 COT 1E999999 SIN 280 SIN -', '-0.5 0.5 -1 0 0'],
    ['0 SIN 0 COS 0 ASIN 1 ACOS 0 ACOS 0 ATAN 0 EXP 0 EXPM 0 LNP1 0 COSH 1 ACOSH', '0 1 0 0 90 0 1 0 0 1 0'],
    ['0 -1 ATAN2 0 1 ATAN2 -2 0 ATAN2 1_ft 12_in ATAN2', '180 0 -90 45'],
    ['100_grad SIN RAD 30_° SIN', '1 0.5'],
    ['8 1 3 / ^ 16 0.75 ^ -32 5 XROOT 2 100 ^ -1 1E40 ^ 1 1E999 ^', '2 8 -2 1267650600228229401496703205376 1 1'],
    ['999999 ALOG -999999 ALOG 1E-999999 LOG 0.125 LOG2', '1E999999 1E-999999 -999999 -3'],
    ['100 50 COMB 3 5 COMB 0 0 COMB 5 0 PERM 1E60 1E60 COMB', '100891344545564193334812497256 0 1 1 1'],
    ['0 1 0 UTPN 7 0 UTPT 1 1 UTPT 3 -1 UTPC 5 5 1 UTPF 0 1 -1E9 UTPN', '0.5 0.5 0.25 1 0.5 1'],
  ]);
});

describe('guard digits never show', () => {
  gives([
    ['RAD π SIN π 2 / COS 1000 π * SIN π 6 / SIN π 4 / TAN 180 D→R SIN', '0 0 0 0.5 1 0'],
    ['1 3 / 3 * → x « x LN x ACOS x ACOSH x FLOOR x FP x 1 MOD x XPON x ! »', '0 0 0 1 0 0 0 1'],
    ['2 3 / 1.5 * → x « x ASIN x CEIL -2 x ^ 4 x GCD »', '90 1 -2 1'],
    ['1 3 / →HMS 2 3 / →HMS 0.2 HMS→ 3 *', '0.2 0.4 1'],
    ['1 3 / DUP DUP -1 4 →LIST DUP TOT SWAP MEAN', '0 0'],
  ]);
  refuses('Undefined result', [
    'RAD π 2 / TAN',
    '1 3 / 270 * TAN',
    '1 3 / 3 * ATANH',
    '-1 3 / 3 * !',
    '-1 3 / 3 * LNP1',
  ]);
});

describe('rounding and remainders', () => {
  gives([
    ['1.5 1E99 RND 1.5 -99 RND 1E-50 2 RND 1.25E-50 51 RND 999.5 -3 RND', '1.5 1.5 0 1.3E-50 1000'],
    ['0 MANT 0 XPON 1E999999 FP -1E-999999 FLOOR -0.001 2 TRNC', '0 0 0 -1 0'],
    ['1E999999 7 MOD 1 3E-999999 MOD 0.3 0.1 MOD -1E40 -7 MOD 1E40 -7 MOD -0.5 360 MOD', '6 1E-999999 0 -4 -3 359.5'],
    ['2_ft 8_in MOD 4_ft 16_in MOD 100_in 2_ft MOD 1_h 20_min MOD 1852_mi 1609.344_nmi MOD', '0_ft 0_ft 4_in 0_h 0_mi'],
    ['7 -2 IDIV2 -7 -2 IDIV2 0 0 GCD 0 5 LCM 5 0 LCM', '-3 1 4 1 0 0 0'],
    ['-1.75 →HMS 0.5959 0.0001 HMS+ 1 2.3 HMS- 1.0001 1 HMS- 1E999999 →HMS', '-1.45 1 -1.3 0.0001 1E999999'],
  ]);
});

describe('tails with vast degrees of freedom reach their limits', () => {
  // The normal tail at 2 is 0.0227501319481792…, and twice that is 0.0455002638963584….
  gives([
    [
      '1E30 2 UTPT 2E30 2000000000000004000000000000000 UTPC 1 1E30 4 UTPF',
      '0.0227501319482 0.0227501319482 0.0455002638964',
    ],
  ]);
});

describe('statistics', () => {
  gives([
    ['{ } TOT { 5 } PVAR { 5 } MEDIAN { 1 } { 2 } PCOV', '0 0 5 0'],
    ['{ 1_ft 24_in 1_yd } → d « d MEDIAN d SDEV d VAR »', '2_ft 1_ft 1_ft^2'],
    ['{ 10_°C 68_°F 30_°C } DUP MEAN SWAP SDEV', '20_°C 10_Δ°C'],
    ['{ 7E999999 8E999999 9E999999 } DUP MEAN SWAP SDEV', '8E999999 1E999999'],
    ['{ -1 0 1 } { 1 0 1 } CORR { 1 2 4 } { -0.7 -1.4 -2.8 } DUP2 CORR UNROT LR', '0 -1 0 -0.7'],
    ["{ 1 2 6 } 'L' STO 'MEAN(L)+1' EVAL", '4'],
  ]);
});

describe('refusals', () => {
  refuses('Undefined result', [
    '0 CSC',
    '0 COT',
    '180 COT',
    '-270 SEC',
    '0 0 ATAN2',
    '0 LOG',
    '-1 ATANH',
    '0 GAMMA',
    '-1E50 GAMMA',
  ]);
  refuses('Result is not real', [
    '1.0000000000000000000000000000001 ACOS',
    '-2 LNP1',
    '0.5 ACOSH',
    '-2 ATANH',
    '-16 4 XROOT',
  ]);
  refuses('Overflow', ['2302586 EXP', '1E999999 SINH', '2 1E500 ^', '1E999999 !', '1E9 5E8 COMB', '9.9E999999 -1 RND']);
  refuses('Underflow', ['-1E999999 EXP', '0.5 1E500 ^', '1E-999999 SIN', '0 1 1E9 UTPN', '-10000000.5 GAMMA']);
  refuses('Division by zero', ['5 0 MOD', '5 0 IQUOT', '0 -0.5 ^', '{ 2 2 } { 1 3 } LR', '{ 1 3 } { 2 2 } 5 PREDX']);
  refuses('Bad argument value', [
    'RAD 1E501 SIN',
    '1E32 2 GCD',
    '2 PREVPRIME',
    '0 FACTORS',
    '0 EULER',
    '-1 2 COMB',
    '2.5 1 PERM',
    '1 0.5 RND',
    '0 0 1 UTPN',
    '0 1 UTPC',
  ]);
  refuses('Bad argument type', ['2_m LN', '2_m ASIN', '2_m MANT', '{ 1 "a" } MEAN', '5 TOT']);
  refuses('Incompatible units', ['1_m 1_s HYPOT', '1_m 2 MOD', '1 2_m ATAN2', '{ 1_m 2 } MEAN']);
  refuses('Invalid dimension', ['{ } MEAN', '{ 1 } VAR', '{ 1 2 } { 1 2 3 } CORR', '{ 1 } { 2 } LR']);
});

test('RAND is spread evenly, and each seed has a sequence of its own', () => {
  const draws = rpl('1 2000 START RAND NEXT').map(Number);
  for (let tenth = 0; tenth < 10; tenth++) {
    expect(Math.abs(draws.filter((draw) => Math.floor(draw * 10) === tenth).length - 200)).toBeLessThan(50);
  }
  expect(new Set(rpl('{ 1 2 12 21 -1 0.1 1E50 } « RDZ RAND » MAP LIST→ DROP')).size).toBe(7);
});
