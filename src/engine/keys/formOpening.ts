import { lastItems } from '../paged';
import type { CalcState, FormField, InputForm } from '../state';
import type { Value } from '../value';
import type { FormInput } from './formInputs';

/** Results that are another command's input under another name. */
const SERVES_AS: Readonly<Record<string, string>> = { risePerFoot: 'slope' };

/** Gives each value, in order, the first field left that it fits. */
function placed(values: readonly Value[], inputs: readonly FormInput[]): (Value | undefined)[] | null {
  let next = 0;
  const places = inputs.map((input) => (next < values.length && input.fits(values[next]) ? values[next++] : undefined));
  return next === values.length ? places : null;
}

function fromStack(name: string, inputs: readonly FormInput[], state: CalcState): (Value | undefined)[] {
  const levels = lastItems(state.stack, inputs.length);
  const top = levels.at(-1);
  if (top === state.formResult && state.lastInputs[0]?.name === name) return [];

  // A rafter's cuts and length would fit a hip's slope and run, but they are not those.
  const label = top?.label;
  if (label) return inputs.map((input) => (input.name === (SERVES_AS[label] ?? label) ? top : undefined));

  for (let skipped = 0; skipped < levels.length; skipped++) {
    const places = placed(levels.slice(skipped), inputs);
    if (places) return places;
  }
  return [];
}

/** A form filled from as many of the top levels as fit it, and otherwise with the values last used. */
export function openForm(name: string, inputs: readonly FormInput[], state: CalcState): InputForm {
  const stacked = fromStack(name, inputs, state);
  const last = state.lastInputs.find((each) => each.name === name && each.values.length === inputs.length);
  const fields = inputs.map(({ sample }, index): FormField => {
    const value = stacked[index];
    if (value) return { value, from: 'stack' };
    if (last) return { value: last.values[index], from: 'last' };
    return sample ? { value: sample, from: 'sample' } : { value: null, from: 'nothing' };
  });
  const firstOpen = fields.findIndex(({ from }) => from !== 'stack');
  return { name, fields, focus: Math.max(firstOpen, 0), levels: stacked.filter(Boolean).length };
}
