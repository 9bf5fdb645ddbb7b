import { attempt, fail, type Attempt } from '../errors';
import { DIGITS } from '../numbers/real';
import type { Locale, Settings } from '../settings';
import type { Entry } from '../state';
import { CONSTANTS, findConstant } from '../units/constants';
import { formatQuantity } from '../units/format';
import type { Quantity } from '../value';
import { isBlank, quantityIn, rewrite } from './entry';
import { typeInFt, typeOperator } from './ftEntry';
import { keyFor } from './keys';

/** Everything up to the last operator that a key wrote. */
const BEFORE_LAST_OPERAND = /^.* [+−×÷] /;

/** A quantity as text that loses none of its digits, whatever the display shows. */
export const textInFull = (quantity: Quantity): string =>
  formatQuantity(quantity, { notation: 'std', digits: DIGITS, places: 0 });

/** The text of the construction keyboard. Its keys always type at the end. */
export const draftOf = (text: string, typed: boolean): Entry => ({ text, cursor: text.length, typed });

/** There is no stack here, so an operator is written into a sum, and a constant takes its last operand's place. */
export function typeInDraft(draft: Entry, keyId: string, locale: Locale): Entry {
  const { action, label } = keyFor(keyId);
  const start = BEFORE_LAST_OPERAND.exec(draft.text)?.[0] ?? '';
  if (action.type === 'command') return isBlank(draft) ? draft : typeOperator(draft, label);
  if (action.type === 'constant') return rewrite(draft, start + findConstant(action.name)?.title[locale]);
  const endsInConstant = CONSTANTS.some(({ title }) => draft.text === start + title[locale]);
  if (action.type === 'backspace' && endsInConstant) return rewrite(draft, start);
  return typeInFt(draft, action) ?? draft;
}

export const readDraft = (draft: Entry, settings: Settings): Attempt<Quantity> =>
  attempt(() => quantityIn(draft, settings) ?? fail('unreadable', { code: 'numberMissing' }));
