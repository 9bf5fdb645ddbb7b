import { attempt } from '../errors';
import { fromEnd } from '../paged';
import { parseObject } from '../rpl/parse';
import type { CalcState } from '../state';
import { isQuantity, type Quantity, type Value } from '../value';
import { isBlank, quantityIn } from './entry';

/** A slash, point or operator that still waits for its digits. */
const UNFINISHED = /(?: \d+\/| ?\.| ?[-+−×÷*/] ?)$/;
const LONGEST_QUANTITY = 200;

function typedValue({ entry, settings }: Pick<CalcState, 'entry' | 'settings'>): Value | undefined {
  if (settings.mode === 'rpl') {
    return entry.text.length > LONGEST_QUANTITY ? undefined : attempt(() => parseObject(entry.text)).result;
  }
  return attempt(() => quantityIn({ ...entry, text: entry.text.replace(UNFINISHED, '') }, settings)).result;
}

/** What the tape and the unit column follow: the entry while it is typed, and level 1 otherwise. */
export function shownQuantity(state: Pick<CalcState, 'entry' | 'settings' | 'stack' | 'form'>): Quantity | null {
  const { entry, form, stack } = state;
  const resting = form ? form.fields[form.focus].value : fromEnd(stack, 1);
  const value = isBlank(entry) ? resting : typedValue(state);
  return value && isQuantity(value) ? value : null;
}
