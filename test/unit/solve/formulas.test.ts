import { expect, test } from 'vitest';
import { refusal, rpl } from '../../support/engine';

const run = (line) => rpl(line, { angle: 'rad' });
const branchesOf = (formula, name) =>
  [...run(`'${formula}' '${name}' SOLVE`)[0].matchAll(/=([^']*)'/g)].map((match) => match[1]);
const listOf = (values) => `{ ${Object.entries(values).flat().join(' ')} }`;

test('F=m*a gives an acceleration from a force and a mass', () => {
  expect(run("'F=m*a' 'a' SOLVE HEAD EQ→ NIP { F 100_N m 20_kg } | UBASE")).toEqual(['5_m/s^2']);
});

test.each([
  ['m*v^2/2', { m: '2_kg', v: '3_m/s' }],
  ['2*π*√(L/g)', { L: '2_ft', g: '9.8_m/s^2' }],
  ['u*t+a*t^2/2', { u: '3_m/s', t: '2_s', a: '9.8_m/s^2' }],
  ['2*π*√(a^3/(G*M))', { G: '6.7E-11_N*m^2/kg^2', M: '6E24_kg', a: '7000_km' }],
  ['m*v/√(1-v^2/c^2)', { m: '2_kg', v: '1E8_m/s', c: '3E8_m/s' }],
  ['√(R^2+(w*L-1/(w*C))^2)', { R: '5_Ω', w: '100_1/s', L: '2_H', C: '1_mF' }],
  ['V*(1-EXP(-t/(R*C)))', { V: '5_V', t: '1_s', R: '470_Ω', C: '2_mF' }],
  ['π*r*√(r^2+h^2)', { r: '2_m', h: '3_m' }],
  ['5*w*L^4/(384*E*I)', { w: '100_plf', L: '12_ft', E: '1.6E6_psi', I: '100_in^4' }],
  ['2*π*k*L*T/LN(b/a)', { k: '2_W/(m*K)', L: '3_m', T: '20_K', b: '3_cm', a: '2_cm' }],
  ['4*π*R^2*s*T^4', { R: '695700_km', s: '5.67E-8_W/(m^2*K^4)', T: '5800_K' }],
  ['a^3*U^2/(b^3*T^2)', { a: '2_km', b: '3_mi', T: '5_s', U: '1_min' }],
  ['v^2*√(L^2-r^2)/g', { v: '2_m/s', L: '3_m', r: '1_m', g: '9.8_m/s^2' }],
  ['P*(V/W)^k', { P: '1_bar', V: '2_l', W: '500_cm^3', k: '1.4' }],
  ['N*2^(-t/h)', { N: '5_g', t: '3_h', h: '100_min' }],
  ['√(2*h/g)+h/c', { h: '40_m', g: '9.8_m/s^2', c: '340_m/s' }],
  ['b*√(d^2-b^2)', { b: '2_m', d: '3_m' }],
  ['T*(V/W)^(k-1)', { T: '300_K', V: '2_l', W: '500_cm^3', k: '1.4' }],
  ['((a+b)/(a-b))^5', { a: '3_m', b: '2_ft' }],
  ['1-1/r^(k-1)', { r: '8', k: '1.4' }],
  ['h/2+c^2/(8*h)', { h: '1_ft', c: '2_m' }],
  ['x*TAN(a)-g*x^2/(2*v^2*COS(a)^2)', { x: '10_m', a: '0.7', g: '9.8_m/s^2', v: '20_m/s' }],
])('y=%s, solved for each letter, gives back its value, and only values that fit', (right, values) => {
  const [y] = run(`'${right}' ${listOf(values)} |`);
  const ratio = (a, b) => Number(Number(run(`${a} ${b} / UBASE`)[0]).toPrecision(14));
  for (const name of Object.keys(values)) {
    const given = listOf({ ...values, y, n1: 0 });
    const found = run(`'y=${right}' '${name}' SOLVE ${given} | EQ→ NIP LIST→ DROP`);
    expect(found.map((value) => ratio(value, values[name]))).toContain(1);
    for (const value of found) expect(ratio(`'${right}' ${listOf({ ...values, [name]: value })} |`, y)).toBe(1);
  }
});

test.each([
  ['x^2=a^2', ['-a', 'a']],
  ['x^3-6*a*x^2+11*a^2*x-6*a^3', ['a', '2*a', '3*a']],
  ['x/(x-a)=a/(x-a)', []],
  ['ATAN(a*x)=2', []],
  ['ABS(x-a)=ABS(x-b)', ['(a+b)/2']],
  ['y=(EXP(x)-EXP(-x))/2', ['LN(y+√(y^2+1))']],
  ['LN(x)+LN(x-a)=b', ['(a+√(a^2+4*EXP(b)))/2']],
])('%s has just the branches %j', (formula, branches) => expect(branchesOf(formula, 'x')).toEqual(branches));

test('a branch that holds only in a narrow band of a parameter is kept', () => {
  const values = branchesOf('√(x+a-1000)=x', 'x').map((branch) => run(`'${branch}' { a 999.84 } |`)[0]);
  expect(values).toEqual(['0.2', '0.8']);
});

test.each([
  ['x^3+p*x+q', { p: -7, q: 6 }, [-3, 1, 2]],
  ['x^3+p*x+q', { p: 6, q: -20 }, [2]],
  ['x^2=a', { a: -4 }, []],
  ['x^n=a', { n: 3, a: -8 }, [-2]],
  ['x^(n+1)=a', { n: 0.5, a: 8 }, [4]],
  ['x^(2*n)+x^n=a', { n: 1.5, a: 72 }, [4]],
  ['√(x+a)=x', { a: 6 }, [3]],
  ['√(x+a)=x', { a: 0 }, [0, 1]],
  ['√(x+a-1000)=x', { a: 1006 }, [3]],
  ['a*√(x)+b*x=c', { a: 1, b: 2, c: 10 }, [4]],
  ['a*√(x)+b*x=c', { a: 5, b: -1, c: 6 }, [9, 4]],
  ['y=x/(1+ABS(x))', { y: -0.5 }, [-1]],
  ['y=x/(1+ABS(x))', { y: 2 }, []],
  ['ABS(x)=a*x+b', { a: 2, b: 3 }, [-1]],
  ['ABS(x)=a*x+b', { a: 0.5, b: 3 }, [-2, 6]],
  ['y=MAX(a*x,x+b)', { y: 8, a: 2, b: 1 }, [4]],
])('the branches of %s that are real at %j are its roots', (formula, values, roots) => {
  expect(run(`'${formula}' 'x' SOLVE ${listOf(values)} | EQ→ NIP LIST→ DROP`).map(Number)).toEqual(roots);
});

test('a lone branch gives no number for positive figures that have no solution', () => {
  expect(refusal("'y=a+√(x)' 'x' SOLVE { y 1 a 3 } |", { mode: 'rpl' })).toContain('not real');
});

test('like powers of two volumes stay a ratio, which can have any exponent', () => {
  const line = "'T*V^(k-1)=U*W^(k-1)' 'V' SOLVE { T 100_K U 400_K W 1_m^3 k 1.4 } |";
  expect(run(line)).toEqual(["{ 'V=32_m^3' }"]);
});
