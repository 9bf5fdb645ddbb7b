import { describe, expect, test } from 'vitest';
import { EXAMPLES } from '../../../src/content/examples';
import { equationsOf, programOf } from '../../../src/content/examples/example';
import { replay } from '../../../src/content/replay';
import { evaluate } from '../../../src/engine/evaluate';
import { namesIn } from '../../../src/engine/expr';
import { parseExpr } from '../../../src/engine/rpl/parseAlgebraic';
import { exprSource } from '../../../src/engine/rpl/source';
import { ANGLE_MODES, MODES } from '../../../src/engine/settings';
import { freshState } from '../../../src/engine/state';
import { isAngle } from '../../../src/engine/units/angle';
import { convert } from '../../../src/engine/units/arithmetic';
import { parseUnit } from '../../../src/engine/units/unit';
import { hostFor } from '../../../src/i18n/host';
import { describeProblem } from '../../../src/i18n/problems';
import { ANSWERS, expectAnswer, isAnswer } from './reference';

const SYSTEMS = {
  metric: { base: ['mm', 'kg', 's', 'A', 'Δ°C', 'mol', 'cd'], reading: '°C', angle: 'rad' },
  US: { base: ['ft', 'lb', 'min', 'A', 'Δ°F', 'mol', 'cd'], reading: '°F', angle: '°' },
};

function inSystem(value, system) {
  if (value.kind === 'list') return { kind: 'list', items: value.items.map((item) => inSystem(item, system)) };
  if (value.kind !== 'unit') return value;
  if (isAngle(value)) return convert(value, parseUnit(system.angle));
  if (['°C', '°F', 'K'].includes(value.unit.source)) return convert(value, parseUnit(system.reading));
  const powers = [
    ...value.unit.dims.map((power, place) => [system.base[place], power]),
    [system.angle, value.unit.angle],
  ];
  const unit = powers.flatMap(([symbol, power]) => (power ? [`${symbol}^${power}`] : [])).join('*');
  return unit ? convert(value, parseUnit(unit)) : value;
}

function after(start, ...inputs) {
  return inputs.reduce((before, input) => {
    const { state, error } = evaluate(input, before, hostFor('en'));
    if (error) throw new Error(`${JSON.stringify(input)}: ${describeProblem(error, 'en')}`);
    return state;
  }, start);
}

/** Works down the card, and gives what each equation with a lone unknown on its left comes to. */
function cardResults(example) {
  const givens = example.symbols.flatMap(({ sym, value }) => (value ? [`${value} '${sym}' STO`] : []));
  let state = after(freshState({ mode: 'rpl', angle: example.angle }), ...givens);
  for (const text of equationsOf(example)) {
    const [left, right] = parseExpr(text).args;
    const known = new Set(['π', 'e', ...state.variables.map(({ name }) => name)]);
    if (left.type !== 'name' || [...namesIn(right)].some((name) => !known.has(name))) continue;
    state = after(state, `'${exprSource(right)}' →NUM DUP '${left.name}' STO`);
    // An inverse function gives a plain number where the keys may give an angle.
    if (/A(SIN|COS|TAN)/.test(text)) state = evaluate('DUP 1_° CONVERT', state).state;
  }
  return state.stack.flat();
}

describe.each(EXAMPLES.map((example) => [example.id, example]))('%s', (id, example) => {
  const answer = ANSWERS[id];
  const withProgram = (settings) => ({ ...freshState(settings), variables: [programOf(example)] });
  const programKey = { key: `var:${example.programName}` };

  test('its keys give the answer', () => {
    expectAnswer(replay(example, 'en').at(-1).state, answer);
    expectAnswer(replay(example, 'es').at(-1).state, answer);
  });

  test('its line of RPL gives the answer', () => {
    expectAnswer(after(freshState({ mode: 'rpl', angle: example.angle }), example.rplLine), answer);
  });

  test('its program gives the answer from VAR in every mode, and changes none', () => {
    for (const mode of MODES) {
      for (const angle of ANGLE_MODES) {
        const start = withProgram({ mode, angle });
        const asked = after(start, programKey);
        const end = asked.form ? after(asked, { key: 'ENTER' }) : asked;
        expectAnswer(end, answer);
        expect(end.settings).toEqual(start.settings);
        expect(end.flags).toEqual([]);
        expect(end.variables.filter(({ name }) => name !== 'EQ')).toEqual(start.variables);
      }
    }
  });

  test.each(Object.keys(SYSTEMS))('its program takes %s units', (system) => {
    const start = withProgram({ mode: 'rpl' });
    const fields = after(start, programKey).form?.fields ?? [];
    const inputs = fields.map(({ value }) => ({ push: inSystem(value, SYSTEMS[system]) }));
    expectAnswer(after(start, ...inputs, programKey), answer);
  });

  if (!answer?.cardIsImplicit) {
    test('its formula card gives the answer', () => {
      const results = cardResults(example);
      const main = answer.levels.findLast((level) => typeof level === 'string' && !level.startsWith('['));
      expect(results.some((result) => isAnswer(result, main))).toBe(true);
    });
  }
});
