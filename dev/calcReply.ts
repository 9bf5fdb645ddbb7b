import { displayOf } from '../src/engine/display';
import type { Problem } from '../src/engine/errors';
import { evaluation } from '../src/engine/evaluate';
import { realSource } from '../src/engine/numbers/format';
import { sourceOf } from '../src/engine/rpl/source';
import { DEFAULT_SETTINGS, type Denominator, type Settings } from '../src/engine/settings';
import { freshState, type CalcState } from '../src/engine/state';
import { tapeReadout } from '../src/engine/tape/readout';
import { dimsOf, siMagnitude } from '../src/engine/units/arithmetic';
import { unitColumn } from '../src/engine/units/column';
import { isQuantity, type Value } from '../src/engine/value';
import { hostFor } from '../src/i18n/host';
import { describeProblem } from '../src/i18n/problems';

const PATIENCE_MS = 5_000;

interface Request extends Partial<Pick<Settings, 'mode' | 'angle' | 'locale' | 'digits'>> {
  readonly input: readonly string[];
  readonly denominator?: Denominator;
}

interface Level {
  readonly kind: Value['kind'];
  readonly display: string;
  readonly source: string;
  readonly si?: string;
  readonly dims?: readonly number[];
}

interface Reply {
  readonly stack: readonly Level[];
  readonly tape: string | null;
  readonly rows: readonly string[];
  readonly error: string | null;
}

function enter(text: string, state: CalcState): { state: CalcState; error: Problem | null } {
  const job = evaluation(text, state, hostFor(state.settings.locale));
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline;) {
    const slice = job.next();
    if (slice.done) return slice.value;
  }
  return { state, error: { kind: 'cancelled' } };
}

function levelOf(value: Value, settings: Settings): Level {
  const level = { kind: value.kind, display: displayOf(value, settings), source: sourceOf(value) };
  return isQuantity(value) ? { ...level, si: realSource(siMagnitude(value)), dims: dimsOf(value) } : level;
}

export function answer({ input, denominator = DEFAULT_SETTINGS.fractionDenominator, ...modes }: Request): Reply {
  let state = freshState({ ...modes, fractionDenominator: denominator });
  let error: Problem | null = null;
  for (const text of input) {
    ({ state, error } = enter(text, state));
    if (error) break;
  }

  const { settings } = state;
  const stack = state.stack.flat();
  const top = stack.at(-1);
  const quantity = top && isQuantity(top) ? top : null;
  const column = quantity && unitColumn(quantity, settings);
  return {
    stack: stack.map((value) => levelOf(value, settings)),
    tape: (quantity && tapeReadout(quantity, settings)?.text) ?? null,
    rows: column?.rows.map(({ value, label }) => `${value} ${label}`) ?? [],
    error: error && describeProblem(error, settings.locale),
  };
}
