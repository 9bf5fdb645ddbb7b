import * as fc from 'fast-check';
import { create } from 'fontkit';
import { evaluate } from 'mathjs/number';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { layOut } from '../../../src/components/typeset/layout';
import { notationOf } from '../../../src/components/typeset/notation';
import { spokenFormula } from '../../../src/components/typeset/spoken';
import { parseExpr } from '../../../src/engine/rpl/parseAlgebraic';
import { DEFAULT_SETTINGS } from '../../../src/engine/settings';

const rowOf = (source, settings = {}) => notationOf(parseExpr(source), { ...DEFAULT_SETTINGS, ...settings });

/** The formula on one line. Braces stand for what position alone shows on paper. */
const SKETCHES = {
  text: ({ text }) => text,
  gap: ({ width }) => (width > 0.15 ? ' ' : ''),
  fraction: ({ top, bottom }) => `{${sketch(top)} over ${sketch(bottom)}}`,
  radical: ({ index, body }) => `${index ? `{${sketch(index)}}` : ''}√{${sketch(body)}}`,
  brackets: ({ body }) => `(${sketch(body)})`,
  bars: ({ body }) => `|${sketch(body)}|`,
  power: ({ body }) => `^{${sketch(body)}}`,
  subscript: ({ body }) => `_{${sketch(body)}}`,
  cases: ({ cases }) => `{${cases.map((line) => line.map(sketch).join(' ')).join('; ')}}`,
  limits: ({ sign, from, to }) => `${sign}{${sketch(from)} to ${sketch(to)}}`,
};
const sketch = (row) => row.map((part) => SKETCHES[part.type](part)).join('');

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 5, depthSize: 'large' },
    fc.constantFrom('a', 'b', 'c', '2', '3', '0.5'),
    {
      weight: 4,
      arbitrary: fc
        .tuple(tie('expression'), fc.constantFrom(...'+-**/^'), tie('expression'))
        .map((parts) => `(${parts.join('')})`),
    },
    fc.tuple(fc.constantFrom('-', '-', '√', 'ABS', 'EXP'), tie('expression')).map(([name, arg]) => `(${name}(${arg}))`),
  ),
}));

describe('notation', () => {
  test.each([
    ['y=IFTE(x>2,a,IFTE(x>1,b,c))', 'y = {a if x > 2; b if x > 1; c otherwise}'],
    ['IFTE(x>1,a,b)+1', '({a if x > 1; b otherwise}) + 1'],
    ['x^3+3*x^2-3*x+1', 'x^{3} + 3x^{2} − 3x + 1'],
    ['(x*COS(x)-SIN(x))/x^2', '{x cos x − sin x over x^{2}}'],
    ['x=(1-√(5))/2', 'x = {1 − √{5} over 2}'],
    ['2*3', '2·3'],
    ['x*2', 'x·2'],
    ['2*3^x', '2·3^{x}'],
    ['2*(1/3)', '2·{1 over 3}'],
    ['2*XROOT(3,x)', '2·{3}√{x}'],
    ['2*(x+1)*(x-1)', '2(x + 1)(x − 1)'],
    ['a*(b+c)', 'a·(b + c)'],
    ['2*rise*run', '2·rise·run'],
    ['a*-b', 'a·(−b)'],
    ['a-(b-c)', 'a − (b − c)'],
    ['a-(-b)', 'a − (−b)'],
    ['-(a+b)', '−(a + b)'],
    ['-x^2+(-x)^2', '−x^{2} + (−x)^{2}'],
    ['(a^b)^c+a^b^c', '(a^{b})^{c} + a^{b^{c}}'],
    ['(a/b)^2', '({a over b})^{2}'],
    ['EXP(x)^2', '(e^{x})^{2}'],
    ['SIN(x)*y+SIN(x*y)', 'sin x·y + sin(xy)'],
    ['SIN(x)^2+SIN(x^2)+SIN(x)^-1', 'sin^{2} x + sin(x^{2}) + (sin x)^{−1}'],
    ['SIN(x)*ABS(y)', 'sin x·|y|'],
    ['ABS(a)*b*ABS(c)', '|a|·b|c|'],
    ['(n+1)!+(2*n)!+n!!', '(n + 1)! + (2n)! + (n!)!'],
    ['a+b MOD c', 'a + (b mod c)'],
    ['(a OR b) AND NOT c<1', '(a or b) and not (c < 1)'],
    ['v0*t+2*π*n1', 'v_{0}t + 2πn_{1}'],
    ['(3_ft)^2+2*3_m*x', '(3 ft)^{2} + 2·3 m·x'],
    ['COMB(n,2)+F(x)', 'comb(n, 2) + F(x)'],
    ['Σ(k=1,n,k+1)', 'Σ{k = 1 to n} (k + 1)'],
    ['∫(0,1,x^2,x)*2', '(∫{0 to 1} x^{2} dx)·2'],
    ['1.5E-12*x+1E20^2', '1.5 × 10^{−12}·x + (1 × 10^{20})^{2}'],
    ['x=0.73908513321516064165531208767387', 'x = 0.739085'],
    ['126410606437752*x^25', '126410606437752x^{25}'],
  ])('%s is written %s', (source, written) => expect(sketch(rowOf(source))).toBe(written));

  test('a long decimal follows the display format, and a short one stays short', () => {
    expect(sketch(rowOf('0.5*x+3.14159265', { notation: 'fix', places: 3 }))).toBe('0.5x + 3.142');
  });

  test('read as on paper, it has the value of its source', () => {
    const READINGS = {
      text: ({ text }) => ({ '−': '-', '·': '*' })[text] ?? text,
      gap: ({ width }) => (width > 0 && width < 0.05 ? '*' : ''),
      fraction: ({ top, bottom }) => `((${read(top)})/(${read(bottom)}))`,
      radical: ({ body }) => `sqrt(${read(body)})`,
      brackets: ({ body }) => `(${read(body)})`,
      bars: ({ body }) => `abs(${read(body)})`,
      power: ({ body }) => `^(${read(body)})`,
    };
    const read = (row) => row.map((part) => READINGS[part.type](part)).join('');
    const valueOf = (text) => evaluate(text, { a: 1.3, b: 0.7, c: 2.1 });
    fc.assert(
      fc.property(expression, (source) => {
        const expected = valueOf(source.toLowerCase().replaceAll('√', 'sqrt'));
        fc.pre(Math.abs(expected) < 1e6);
        expect(valueOf(read(rowOf(source)))).toBeCloseTo(expected, 5);
      }),
      { seed: 8, numRuns: 1000 },
    );
  });

  test.each([
    ['sum', Array(50_000).fill('2*x').join('+')],
    ['product', Array(50_000).fill('x').join('*')],
    ['tower of fractions', Array(5_000).fill('x').join('/')],
  ])('a huge %s is cut short, and says so', (_, source) => {
    const written = sketch(rowOf(source));
    expect(written.length).toBeLessThan(2000);
    expect(written).toContain('…');
  });

  test('a screen reader says it in words', () => {
    expect(spokenFormula(rowOf('c=√(a^2+b^2)'), 'en')).toBe(
      'c equals square root of open parenthesis a squared plus b squared close parenthesis',
    );
    expect(spokenFormula(rowOf('(x-1)/2+y^5'), 'es')).toBe(
      'fracción x menos 1 sobre 2, fin de la fracción, más y elevado a 5',
    );
  });
});

describe('layout', () => {
  const ROOM = 300;
  const [upright, italic] = ['700Bold', '700Bold_Italic'].map((face) =>
    create(readFileSync(`node_modules/@expo-google-fonts/inter/${face}/Inter_${face}.ttf`)),
  );

  /** The layout, and the rectangle of each run of text as the font itself measures it. */
  function measured(source) {
    const layout = layOut(rowOf(source), { size: 20, strong: true }, ROOM, 'right');
    const runs = layout.ink
      .filter(({ item }) => item.text)
      .map(({ item, x, y }) => {
        const font = item.italic ? italic : upright;
        const { advanceWidth, bbox } = font.layout(item.text);
        const scale = item.size / font.unitsPerEm;
        return {
          text: item.text,
          left: x,
          right: x + advanceWidth * scale,
          top: y - bbox.maxY * scale,
          bottom: y - bbox.minY * scale,
        };
      });
    return { ...layout, runs };
  }

  const longSum = Array.from({ length: 30 }, (_, power) => `${power * 977 + 2}*x^${power}`).join('+');

  test.each([
    longSum,
    `1/(${longSum})`,
    `√(${longSum})`,
    `SIN(${longSum})^2`,
    `EXP(${longSum})`,
    `${'1234567890'.repeat(9)}/7`,
  ])('a long formula wraps to its room, and loses nothing: %#', (source) => {
    const { width, height, runs } = measured(source);
    expect(width).toBeLessThanOrEqual(ROOM);
    expect(height).toBeGreaterThan(60);
    const digitsOf = (text) => text.match(/\d/g).sort();
    expect(digitsOf(runs.map(({ text }) => text).join(''))).toEqual(digitsOf(source));
  });

  test('a sum breaks before a sign, not inside a term', () => {
    const { runs } = measured(longSum);
    const lineStarts = runs.filter((run, index) => index > 0 && run.left < runs[index - 1].left);
    expect(new Set(lineStarts.map(({ text }) => text))).toEqual(new Set(['+']));
  });

  test('no text is clipped, and none overlaps', () => {
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 && a.top < b.bottom && b.top < a.bottom;
    fc.assert(
      fc.property(expression, (source) => {
        const { width, height, runs } = measured(source);
        expect(runs.filter((run) => run.left < 0 || run.top < 0 || run.right > width || run.bottom > height)).toEqual(
          [],
        );
        expect(runs.filter((run, index) => runs.slice(0, index).some((other) => overlap(run, other)))).toEqual([]);
      }),
      { seed: 9, numRuns: 150 },
    );
  });
});
