import { displayOf } from '../engine/display';
import { evaluate } from '../engine/evaluate';
import { afterCursor, beforeCursor } from '../engine/keys/entry';
import { routeTo } from '../engine/keys/route';
import type { Input } from '../engine/outcome';
import { fromEnd } from '../engine/paged';
import type { AngleMode, Denominator, Locale, Mode, Translated } from '../engine/settings';
import { freshState, type CalcState } from '../engine/state';
import { hostFor } from '../i18n/host';
import { describeProblem } from '../i18n/problems';
import { exampleStrings } from '../i18n/screens/examples';
import { markText } from '../i18n/values';

const TYPED = 'text:';
const PLACEHOLDER = /\{((?:cut )?\d+)\}/;

interface ScriptStep {
  /** Key ids, command names, units, whole numbers such as `12.5`, and `text:…` for the system keyboard. */
  readonly keys: readonly string[];
  /** `{1}` is level 1 once these keys are pressed, and `{cut 1}` the same as a tape reads it. */
  readonly caption: Translated;
}

export interface Script {
  readonly mode: Mode;
  readonly angle: AngleMode;
  /** What the tape is first set to, where 64ths would be finer than anyone cuts. */
  readonly denominator?: Denominator;
  readonly steps: readonly ScriptStep[];
}

export interface Tap {
  /** `entry` for typed text. */
  readonly keyId: string;
  readonly text?: string;
  /** The calculator after the tap. */
  readonly state: CalcState;
}

export interface Frame extends Tap {
  /** Text and results by turns, starting with text. */
  readonly caption: readonly string[];
  /** The calculator with the key in view: as it was before the tap, where the tap takes the key away. */
  readonly shown: CalcState;
}

/** Splits a caption into text and results by turns. No figure that the calculator gives is ever written by hand. */
export function withResults(text: string, { stack, settings }: CalcState): string[] {
  return text.split(PLACEHOLDER).map((part, index) => {
    if (index % 2 === 0) return part;
    const value = fromEnd(stack, Number(part.replace('cut ', '')));
    if (!value) throw new Error(`There is no level for {${part}} in "${text}"`);
    const write = part.startsWith('cut') || value.label ? markText : displayOf;
    const isMarks = value.kind === 'list' && write === markText;
    return (isMarks ? value.items : [value]).map((item) => write(item, settings)).join(', ');
  });
}

function after(input: Input, state: CalcState): CalcState {
  const outcome = evaluate(input, state, hostFor(state.settings.locale));
  if (outcome.error) throw new Error(`${JSON.stringify(input)}: ${describeProblem(outcome.error, 'en')}`);
  return outcome.state;
}

/** Presses the keys, with whatever menu changes they need. */
export function tapsFor(keys: readonly string[], start: CalcState): Tap[] {
  const taps: Tap[] = [];
  let state = start;
  for (const word of keys) {
    if (word.startsWith(TYPED)) {
      const text = word.slice(TYPED.length);
      const before = beforeCursor(state.entry) + text;
      state = after({ edit: before + afterCursor(state.entry), cursor: before.length }, state);
      taps.push({ keyId: 'entry', text, state });
      continue;
    }
    for (const keyId of /^[\d.]+$/.test(word) ? [...word] : routeTo(word, state)) {
      state = after({ key: keyId }, state);
      taps.push({ keyId, state });
    }
  }
  return taps;
}

function setUp({ mode, angle, denominator }: Script): ScriptStep[] {
  const step = (key: string, words: (strings: typeof exampleStrings.en) => string): ScriptStep => ({
    keys: [key],
    caption: { en: words(exampleStrings.en), es: words(exampleStrings.es) },
  });
  return [
    ...(mode === 'rpl' ? [step('mode:rpl', ({ switchToRpl }) => switchToRpl)] : []),
    ...(angle === 'rad' ? [step('angle', ({ switchToRadians }) => switchToRadians)] : []),
    ...(denominator ? [step(`tape:${denominator}`, ({ setTape }) => setTape(denominator))] : []),
  ];
}

/** Every tap that solves an example, on a calculator of its own that starts as a fresh install does. */
export function replay(script: Script, locale: Locale): Frame[] {
  const frames: Frame[] = [];
  let state = freshState({ locale });
  for (const step of [...setUp(script), ...script.steps]) {
    const taps = tapsFor(step.keys, state);
    const caption = withResults(step.caption[locale], taps[taps.length - 1].state);
    for (const tap of taps) {
      frames.push({ ...tap, caption, shown: state.choosingMenu ? state : tap.state });
      state = tap.state;
    }
  }
  return frames;
}
