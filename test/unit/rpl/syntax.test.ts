import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { attempt } from '../../../src/engine/errors';
import { callExpr, nameExpr, numberExpr, type Expr } from '../../../src/engine/expr';
import { nameFault } from '../../../src/engine/rpl/names';
import { algebraicValue, exprOf, listValue, stringValue } from '../../../src/engine/rpl/objects';
import { parseLine, parseObject } from '../../../src/engine/rpl/parse';
import { parseExpr } from '../../../src/engine/rpl/parseAlgebraic';
import { exprSource, sourceOf } from '../../../src/engine/rpl/source';
import { extentAfter } from '../../../src/engine/rpl/values/extent';
import { failureOf, stackOf } from './support';

const SEEDED = { seed: 48, numRuns: 1000 };

test.each([
  ['<<1 2 +>>{1{2}}"a"', '« 1 2 + » { 1 { 2 } } "a"'],
  ['<<{ 1 } LIST->>>', '« { 1 } LIST→ »'],
  ["\\<< \\-> a 'a*\\pi' \\>>", "« → a 'a*π' »"],
  ['“a b” ‘x×2−1’ 5 –3 ×', `"a b" 'x*2-1' -15`],
  ['\ufeff1\u00a02\u200b\r\n+', '3'],
  ['+3 1e3 .5 5. -0', '3 1000 0.5 5 0'],
  ['« 1 @ it\'s "one" »\n2 @ two @ »', '« 1 2 »'],
  ['"C:\\new" SIZE "“q”" SIZE 34 CHR 92 CHR 13 CHR', '6 3 "\\"" "\\\\" "\\u000D"'],
  ["{ 'A' 'A+1' + π SQRT }", "{ A 'A+1' + π √ }"],
  ["'SQRT( x² ) + pi*FACT(n)' '√x' 'x!=y' 'x!==y' '.50e+3'", "'√(x^2)+π*n!' '√(x)' 'x≠y' 'x!==y' '0.50E3'"],
  ["'12_in*h/r' '2_kg*a' '100_m/t' '60_mi/h'", "'(12_in)*h/r' '(2_kg)*a' '(100_m)/t' '60_(mi/h)'"],
  ["'((a+b))+(c*d)' 'a/(b*c)' '(a^b)^c' '(-a)^2'", "'a+b+c*d' 'a/(b*c)' '(a^b)^c' '(-a)^2'"],
])('reads %s', (line, stack) => expect(stackOf(line)).toBe(stack));

test.each([
  ['{ 1 { 2 }', 'This { is missing its }', '{'],
  ['1 "a', 'This quote is never closed', '"'],
  ["'5—3'", '“—” is out of place', '—'],
  ['5 —3', '“—3” is no number', '—3'],
  ['« WHILE 1 »', 'This WHILE is missing its REPEAT', 'WHILE'],
  ['IF 1 THEN « END »', '“END” is out of place', 'END'],
  ['« 1 }', '“}” is out of place', '}'],
  ['{ IF }', '“IF” is out of place', 'IF'],
  ['1,5', 'Write decimals with a point', '1,5'],
  ['2 3+', 'Put spaces between words', '3+'],
  ['→ DUP « »', 'DUP is a command', 'DUP'],
  ['→ a b', 'Write → x y', '→'],
  ['1 3 FOR 2 NEXT', 'Name the counter', 'FOR'],
  ["1 '2x'", 'Write 2*x', 'x'],
  ["'(1+2'", 'This ( is missing its )', '('],
  ["'1+'", 'A number or name is missing', '+'],
  ["'COMB(5)'", 'COMB takes 2 arguments', 'COMB'],
  ["'DUP'", 'DUP is a command', 'DUP'],
  ["'Σ(k,1,2)'", 'Σ(k=1,10,k^2)', 'Σ'],
  ['a'.repeat(32), '31 at most', 'a'.repeat(32)],
])('refuses %s', (line, advice, marked) => {
  const failure = failureOf(line);
  expect(failure).toEqual({ message: expect.stringContaining(advice), marked });
  expect(failure.message).toContain('Invalid syntax');
});

test('a symbol that is both a unit and a variable is not guessed at, and each reading runs', () => {
  const line = "2 → h '100_km/h*3'";
  expect(failureOf(line)).toEqual({ message: expect.stringContaining('(1_m)/h'), marked: 'h' });
  const readings = attempt(() => parseLine(line)).problem?.readings ?? [];
  expect(readings.map((reading) => [reading.label, 'text' in reading && stackOf(reading.text)])).toEqual([
    ['100_(km/h)', '300_km/h'],
    ['(100_km)/h', '150_km'],
  ]);
});

test.each(
  Object.entries({
    'A→B?': null,
    Área2: null,
    '': 'empty',
    '2x': 'firstCharacter',
    'a b': 'characters',
    pi: 'reserved',
  }),
)('the fault in the name “%s” is %s', (name, fault) => expect(nameFault(name)).toBe(fault));

const { expression } = fc.letrec<{ expression: Expr }>((tie) => {
  const calls = (names: string, count: number) =>
    fc
      .tuple(fc.constantFrom(...names.split(' ')), fc.array(tie('expression'), { minLength: count, maxLength: count }))
      .map(([name, args]) => callExpr(name, args));
  const quantities = ['3_ft', '2_m/s', '4_in^2'].map((text) => parseExpr(text));
  const leaf = fc.constantFrom(nameExpr('m'), nameExpr('E1'), numberExpr('2'), numberExpr('1E-3'), ...quantities);
  return {
    expression: fc.oneof({ maxDepth: 5 }, leaf, calls('NEG NOT ! √', 1), calls('+ + * / ^ MOD < == AND OR XOR MAX', 2)),
  };
});

/** Sums and products as pairs, grouped from the left. */
function inPairs(expr: Expr): Expr {
  if (expr.type !== 'call') return expr;
  const args = expr.args.map(inPairs);
  return args.length > 2 ? args.reduce((left, right) => callExpr(expr.name, [left, right])) : callExpr(expr.name, args);
}

test('any equation reads back as the same tree, and is measured as long as its text', () => {
  const property = fc.property(expression, expression, (left, right) => {
    const equation = callExpr('=', [left, right]);
    expect(inPairs(parseExpr(exprSource(equation)))).toEqual(equation);
    const items = [algebraicValue(equation)];
    expect(extentAfter(listValue([]), items)?.length).toBe(sourceOf(listValue(items)).length);
  });
  fc.assert(property, SEEDED);
});

test('any string reads back the same', () => {
  const unit = fc.constantFrom(...'\\"“”\'@«\n\r\0\u2028😀a', 'u0041', '>>');
  const property = fc.property(fc.string({ unit }), (text) => {
    expect(parseObject(sourceOf(stringValue(text)))).toEqual(stringValue(text));
  });
  fc.assert(property, SEEDED);
});

test('any text is read, or refused with a place inside it', () => {
  const words = 'IF THEN ELSE END FOR NEXT CASE → x 1 1_m Σ IFTE'.split(' ').map((word) => `${word} `);
  const unit = fc.constantFrom(...'«»{}\'"@()_^+-,=!1x ', ...words);
  const property = fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
    const { problem } = attempt(() => parseLine(text));
    return !problem || (problem.span!.start < problem.span!.end && problem.span!.end <= text.length);
  });
  fc.assert(property, SEEDED);
});

test('any algebraic is refused, or reads back the same even where each of its letters is a variable', () => {
  const operand = fc.constantFrom(
    ...'2 .5 1E3 3_m 5_kW 1_V 1_1 20_°C m s h A K dt π (m*K) (2_m/s) SIN(s) Σ(m=1,2,m) ( _'.split(' '),
  );
  const operator = fc.constantFrom(...'* * * / / / + - ^ ^- ! !* ² ) , = == · _'.split(' '), ' MOD ', ' AND NOT ');
  let read = 0;
  const property = fc.property(operand, fc.array(fc.tuple(operator, operand), { maxLength: 4 }), (first, rest) => {
    const { result, problem } = attempt(() => parseExpr(first + rest.flat().join('')));
    if (problem) return problem.span !== undefined;
    const [again] = parseLine(`'${exprSource(result)}' m s h A K`).code;
    expect(again.op === 'push' && inPairs(exprOf(again.value))).toEqual(inPairs(result));
    read++;
  });
  fc.assert(property, SEEDED);
  expect(read).toBeGreaterThan(300);
});
