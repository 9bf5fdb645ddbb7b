import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { solve } from '../../../src/engine/cas/solve/solve';
import { parseExpr } from '../../../src/engine/rpl/parseAlgebraic';
import { refusal, rpl } from '../../support/engine';

const line = (equation) => `'${equation}' 'x' SOLVE`;
const rootsOf = (equation, angle = 'rad') =>
  [...rpl(line(equation), { angle })[0].matchAll(/'x=([^']*)'/g)].map((match) => match[1]);
const refusalOf = (equation) => refusal(line(equation), { mode: 'rpl', angle: 'rad' });

describe('how roots are written', () => {
  test.each([
    ['x^2=x+1', ['(1-√(5))/2', '(1+√(5))/2']],
    ['0.4*x=1', ['2.5']],
    ['3^(x+1)=5^x', ['LN(3)/LN(5/3)']],
    ['SIN(x)=1/2', ['π/6+2*π*n1', '5*π/6+2*π*n1']],
    ['SIN(x)*COS(x)=0', ['π*n1/2']],
    ['x*SIN(x)=0', ['π*n1']],
    ['TAN(x)=n1', ['ATAN(n1)+π*n2']],
    ['x+SIN(x)=π', ['π']],
    ['√(1-x^2)*SIN(2*π*x)=0', ['-1', '-1/2', '0', '1/2', '1']],
    ['x^2=9_m^2', ['-3_m', '3_m']],
  ])('%s', (equation, roots) => expect(rootsOf(equation)).toEqual(roots));

  test('an angle with a unit is read in the angle mode', () => {
    expect(rootsOf('TAN(x+30_°)=1', 'deg')).toEqual(['15+180*n1']);
    expect(rootsOf('TAN(x+30_°)=1', 'rad')).toEqual(['π/12+π*n1']);
  });

  test('a rate of turn gives a time, even in degrees', () => {
    const [halfTurns] = rootsOf('SIN(60_rpm*x)=0', 'deg');
    expect(rpl(`'${halfTurns}' { n1 1 } | UBASE`)).toEqual(['0.5_s']);
  });

  test('a small root of a quadratic keeps its digits when it is evaluated', () => {
    expect(rpl(`'${rootsOf('x^2-1E30*x+1')[0]}' EVAL`)).toEqual(['1E-30']);
  });
});

describe('roots that sampling would miss or invent', () => {
  test.each([
    ['LN(x)=x/1E300', ['1', '6.9732277629546016099540752740547E302']],
    ['LN(x)=EXP(-700*x)', ['1']],
    ['x+EXP(-x^2)=100', ['100']],
    ['EXP(x)=x+1-1E-40', []],
    ['COS(x)=1+1E-37', []],
    ['TAN(x)*COS(x)=1', []],
    ['x*(LN(6)-LN(2)-LN(3))=1', []],
    ['x^(LN(36)/(LN(2)+LN(3)))=9', ['-3', '3']],
  ])('%s', (equation, roots) => expect(rootsOf(equation)).toEqual(roots));

  test.each([
    ['EXP(x)=x+1+1E-40', 2],
    ['SIN(x)=x/100', 63],
    [`${Array.from({ length: 40 }, (_, root) => `(x-${root})`).join('*')}=1`, 40],
  ])('%s has %i', (equation, count) => expect(rootsOf(equation)).toHaveLength(count));
});

describe('what has no list of roots', () => {
  test.each([
    ['identity', ['x=x', 'x/x=1', 'a*(x+1)=a*x+a', 'SIN(2*x)=2*SIN(x)*COS(x)', 'COSH(x)^2-SINH(x)^2=1', '4^x=2^(2*x)']],
    ['interval', ['√(x^2)=x', 'LN(x^2)=2*LN(x)', 'ASIN(x)+ACOS(x)=π/2', 'SIGN(x)=1', 'ABS(SIN(x))=SIN(x)']],
    ['interval', ['ABS(x-1000)+ABS(x-1000.001)=0.001', '√(x+3-4*√(x-1))+√(x+8-6*√(x-1))=1']],
    ['endless', ['TAN(x)=x', 'SIN(1/x)=0', 'SIN(x^2)=0', 'SIN(x)/x=0', '√(x)*SIN(x)=0', 'EXP(x)=SIN(x)']],
    ['not certain', ['COS(x)+COS(√(2)*x)=2']],
    ['“x” can’t be isolated', ['x^5+a*x+1', 'x=a*COS(x)']],
    ['can’t undo FLOOR', ['FLOOR(x)=2']],
    ['has no “x”', ['X^2=4']],
    ['limit is 100', ['x^101=x+1', '(x+1)^1000000000=2']],
  ])('%s', (words, equations) => {
    for (const equation of equations) expect(refusalOf(equation), equation).toContain(words);
  });
});

describe('an equation built from chosen roots gives exactly those', () => {
  const wholes = fc.uniqueArray(fc.integer({ min: -30, max: 30 }), { minLength: 2, maxLength: 5 });
  const listed = (roots) => [...roots].sort((a, b) => a - b).map(String);
  const expanded = (factors) => rpl(`'${factors.join('*')}' EXPAND`)[0].slice(1, -1);
  const withRoots = (roots, unknown = 'x') => expanded(roots.map((root) => `(${unknown}-(${root}))`));
  const forChosenRoots = (check) => fc.assert(fc.property(wholes, check), { seed: 5, numRuns: 20 });

  test('as a polynomial with a repeated factor and one that has no root', () => {
    forChosenRoots((roots) => {
      const factors = [...roots, roots[0]].map((root) => `(97*x-(${3 * root + 1}))`);
      const fractions = listed(roots.map((root) => 3 * root + 1)).map((numerator) => `${numerator}/97`);
      expect(rootsOf(expanded([...factors, '(x^4+x+1)']))).toEqual(fractions);
    });
  });

  test('less the one that a denominator excludes', () => {
    forChosenRoots((roots) => {
      expect(rootsOf(`(${withRoots(roots)})/(x-(${roots[0]}))`)).toEqual(listed(roots.slice(1)));
    });
  });

  test('less those outside the domain of a square root', () => {
    forChosenRoots((roots) => {
      const inDomain = roots.filter((root) => root >= roots[0]);
      expect(rootsOf(`(${withRoots(roots.slice(1))})*√(x-(${roots[0]}))`)).toEqual(listed(inDomain));
    });
  });

  test('as a polynomial in a square root, with no false ones from squaring', () => {
    forChosenRoots((roots) => {
      const squares = roots.filter((root) => root >= 0).map((root) => root ** 2 - 7);
      expect(rootsOf(withRoots(roots, '√(x+7)'))).toEqual(listed(squares));
    });
  });

  test('as a polynomial in a power of 2', () => {
    forChosenRoots((roots) => {
      const powers = roots.map((root) => `2^(${root})`);
      expect(rootsOf(withRoots(powers, '2^x'))).toEqual(listed(roots));
    });
  });

  test('inside a function that no algebra undoes, with one of them a tangent', () => {
    forChosenRoots(([tangent, crossing]) => {
      const inner = `(x-(${tangent}))^2*(x-(${crossing}))`;
      expect(rootsOf(`${inner}+ATAN(${inner})`)).toEqual(listed([tangent, crossing]));
    });
  });
});

test('long work pauses, so that it can be cancelled', () => {
  const pauses = [...solve(parseExpr('SIN(x)=x/20'), 'x', 'rad')];
  expect(pauses.length).toBeGreaterThan(20);
});
