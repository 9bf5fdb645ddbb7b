import * as fc from 'fast-check';
import { all, create } from 'mathjs';
import { expect, test } from 'vitest';
import { answer } from '../../../dev/calcReply';
import { rpl } from '../../support/engine';
import { expectReply } from '../cases/judge';

const RUNS = { seed: 5, numRuns: 150 };

const fractions = create(all, { number: 'Fraction' });
const exactly = (source, scope) => fractions.evaluate(source.replaceAll("'", ''), scope).toFraction();

const fraction = fc
  .tuple(fc.integer({ min: -999, max: 999 }), fc.constantFrom(1009, 1013, 1019))
  .map(([top, bottom]) => fractions.fraction(2 * top + 1, bottom));
const point = fc.record({ x: fraction, y: fraction, z: fraction }, { noNullPrototype: true });

const polynomialOf = (depth) =>
  depth === 0
    ? fc.constantFrom('x', 'y', 'z', '(x+1)', '(x-2*y)', '(3*z-y+2)', '7', '(2/3)', '0.25')
    : fc
        .tuple(polynomialOf(depth - 1), fc.constantFrom('+', '-', '*', '^2*', '^3-'), polynomialOf(depth - 1))
        .map((parts) => `(${parts.join('')})`);

test('an expansion has no bracket, and exactly the value of its input', () => {
  const holds = (text, scope) => {
    const [result] = rpl(`'${text}' EXPAND`);
    expect(result).not.toContain('(');
    expect(exactly(result.replace(/E(-?\d+)/g, '*10^($1)'), scope)).toBe(exactly(text, scope));
  };
  fc.assert(fc.property(polynomialOf(3), point, holds), RUNS);
});

test('SIMPLIFY finds a common factor that was multiplied out', () => {
  const holds = (kept, shared) => {
    const line = `'${kept}*(${shared}^2+1)' EXPAND '(x^3+y+5)*(${shared}^2+1)' EXPAND / SIMPLIFY`;
    expect(rpl(`${line} '${kept}/(x^3+y+5)' - SIMPLIFY`)).toEqual(["'0'"]);
    expect(rpl(line)[0]).toMatch(/^'0'$|\(x\^3\+y\+5\)\)?'$/);
  };
  fc.assert(fc.property(polynomialOf(1), polynomialOf(1), holds), { ...RUNS, numRuns: 50 });
});

test('FACTOR gives back the linear factors that a polynomial was built from', () => {
  const roots = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 2, maxLength: 7 });
  const holds = (chosen, unit) => {
    const factors = chosen.map((root) => `(x${root % 2 ? '+' : '-'}${root + 1}${unit})`);
    const [result] = rpl(`'${factors.join('*')}' EXPAND FACTOR`);
    expect(result.match(/\(.*?\)/g).sort()).toEqual(factors.sort());
  };
  fc.assert(fc.property(roots, fc.constantFrom('', '*y'), holds), { ...RUNS, numRuns: 40 });
});

/** Each is its text, with a and b for its operands, and its value; k is the radians in one unit of angle. */
const SHAPES = [
  ['(a+b)', (a, b) => a + b],
  ['(a-b)', (a, b) => a - b],
  ['(a*b)', (a, b) => a * b],
  ['(a/b)', (a, b) => a / b],
  ['(a^b)', (a, b) => a ** b],
  ['(a^2)', (a) => a ** 2],
  ['(a^3/b)', (a, b) => a ** 3 / b],
  ['√(a)', Math.sqrt],
  ['√(a*b)', (a, b) => Math.sqrt(a * b)],
  ['XROOT(3,a)', Math.cbrt],
  ['LN(a)', Math.log],
  ['LOG(a)', Math.log10],
  ...['exp', 'abs', 'sinh', 'cosh', 'tanh', 'asinh', 'acosh', 'atanh'].map((name) => [
    `${name.toUpperCase()}(a)`,
    Math[name],
  ]),
  ...['sin', 'cos', 'tan'].flatMap((name) => [
    [`${name.toUpperCase()}(a)`, (a, b, k) => Math[name](a * k)],
    [`A${name.toUpperCase()}(a)`, (a, b, k) => Math[`a${name}`](a) / k],
  ]),
];

/** Doubles are no judge of a value that went through a very large or very small one. */
const trusted = (value) => (Math.abs(value) < 200 && Math.abs(value) > 1e-3 ? value : NaN);

const formulaOf = (depth) =>
  depth === 0
    ? fc.constantFrom(
        ['x', (x) => x],
        ['(1-x)', (x) => 1 - x],
        ['(x*y)', (x, y) => x * y],
        ['y', (x, y) => y],
        ['2', () => 2],
      )
    : fc
        .tuple(
          fc.oneof(fc.constantFrom(...SHAPES.slice(0, 9)), fc.constantFrom(...SHAPES)),
          formulaOf(depth - 1),
          formulaOf(depth - 1),
        )
        .map(([[shape, apply], [a, left], [b, right]]) => [
          shape.replace(/[ab]/g, (letter) => (letter === 'a' ? a : b)),
          (x, y, k) => trusted(apply(left(x, y, k), right(x, y, k), k)),
        ]);

/** Runs a command on random formulas, at negative points too, wherever `wantedOf` gives a value. */
function expectAtRandomPoints(command, wantedOf) {
  const places = [fc.constantFrom(-2.3, -0.83, -0.37, 0.23, 0.61, 1.7), fc.constantFrom(-1.9, 0.43, 1.3)];
  const holds = ([text, valueAt], x, y, angle) => {
    const wanted = trusted(wantedOf((at) => valueAt(at, y, angle === 'rad' ? 1 : Math.PI / 180), x));
    fc.pre(!Number.isNaN(wanted));
    expectReply(answer({ mode: 'rpl', angle, input: [`'${text}' ${command}`] }), { at: [[{ x, y }, wanted]] }, angle);
  };
  fc.assert(fc.property(formulaOf(3), ...places, fc.constantFrom('rad', 'deg'), holds), RUNS);
}

test.each(['EXPAND', 'SIMPLIFY', 'FACTOR'])('%s keeps the value of any formula', (command) => {
  expectAtRandomPoints(command, (f, x) => f(x));
});

test('a derivative matches a numeric one', () => {
  expectAtRandomPoints("'x' DERIV", (f, x) => {
    const slope = (step) => (8 * (f(x + step) - f(x - step)) - f(x + 2 * step) + f(x - 2 * step)) / (12 * step);
    return Math.abs(slope(1e-3) / slope(5e-4) - 1) < 1e-9 ? slope(5e-4) : NaN;
  });
});

test('→Q finds a fraction again', () => {
  const holds = (top, bottom) => {
    const wanted = fractions.fraction(top, bottom).toFraction();
    expect(rpl(`${top} ${bottom} / →Q`)).toEqual([wanted.includes('/') ? `'${wanted}'` : wanted]);
  };
  fc.assert(fc.property(fc.integer(), fc.integer({ min: 1 }), holds), RUNS);
});
