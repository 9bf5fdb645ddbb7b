import { expect, test } from 'vitest';
import { hardwareInput, returnInputs } from '../../../src/components/calculator/entry/typing';
import { displayOf } from '../../../src/engine/display';
import { evaluate } from '../../../src/engine/evaluate';
import type { Mode } from '../../../src/engine/settings';
import { freshState } from '../../../src/engine/state';

function stackAfter(keystrokes: string, mode: Mode) {
  let state = freshState({ mode });
  for (const stroke of keystrokes) {
    const { entry } = state;
    const inputs = stroke === '⏎' ? returnInputs(entry, mode) : [hardwareInput(entry.text + stroke, entry, mode)];
    for (const input of inputs) state = evaluate(input, state).state;
  }
  return state.stack.flat().map((value) => displayOf(value, state.settings));
}

test.each([
  ['ft', '2⏎3+', ['5']],
  ['ft', '2⏎3⏎*', ['6']],
  ['ft', '9⏎1.5/', ['6']],
  ['ft', '12⏎4/⏎', ['3']],
  ['ft', '12⏎4-⏎', ['8']],
  ['ft', '12⏎4⏎-⏎', ['8']],
  ['ft', '12⏎1/4⏎', ['12', '0.25']],
  ['ft', '8 ft⏎3-1/2"⏎', ['8 ft', '3 1/2″']],
  ['ft', '8 ft⏎6 in +⏎', ['8.5 ft']],
  ['ft', '1⏎2 m + 50 cm⏎', ['1', '2.5 m']],
  ['ft', '8 ft⏎5 ft 3/⏎', ['8 ft']],
  ['rpl', '12⏎4/2-', ['1']],
  ['rpl', '1⏎2⏎-3⏎', ['1', '2', '-3']],
  ['rpl', '7⏎1⏎->LIST⏎', ['{ 7 }']],
  ['rpl', '5⏎1E-3⏎', ['5', '0.001']],
] as const)('in %s, typing %s leaves %j', (mode, keystrokes, stack) => {
  expect(stackAfter(keystrokes, mode)).toEqual(stack);
});
