import type { Input } from '../../../engine/outcome';
import type { Mode } from '../../../engine/settings';
import type { Entry } from '../../../engine/state';

const OPERATOR_KEYS: Readonly<Record<string, string>> = { '+': '+', '-': '−', '*': '×', '/': '÷' };

/**
 * Text that ends in an operator which can only be its key. A minus alone may yet become a negative number or `->`,
 * and in FT a slash or hyphen after a whole number may yet become `1/4` or `3-1/2`.
 */
const ENDS_IN_KEY: Readonly<Record<Mode, RegExp>> = {
  ft: /^(?:[+*/]|-?\d+[+*]|-?\d*\.\d+[-+*/])$/,
  rpl: /^(?:[+*/]|-?[\d.]+[-+*/])$/,
};

/** The edit that leaves the cursor where it was, counted from the end. */
export function editTo(text: string, entry: Entry): Input {
  const after = entry.text.slice(entry.cursor);
  return { edit: text, cursor: text.length - (text.endsWith(after) ? after.length : 0) };
}

/** What a hardware keyboard means by leaving this text in the line: an operator acts at once, as on the keypad. */
export function hardwareInput(text: string, entry: Entry, mode: Mode): Input {
  const isKey = text.slice(0, -1) === entry.text && ENDS_IN_KEY[mode].test(text);
  return isKey ? { key: OPERATOR_KEYS[text.slice(-1)] } : editTo(text, entry);
}

/** After a bare number or a space, so that an unfinished `5 ft 3/` is not a division. */
const TRAILING_OPERATOR = /^(?:-?[\d.]+|.+\s)[-/]$|.[+*]$/;

/** What the return key does. In FT, as in RPL, an operator at the end of the line acts on what comes before it. */
export function returnInputs(entry: Entry, mode: Mode): Input[] {
  const text = entry.text.trim();
  if (mode === 'rpl' || !TRAILING_OPERATOR.test(text)) return [{ key: 'ENTER' }];
  return [{ edit: text.slice(0, -1), cursor: text.length - 1 }, { key: OPERATOR_KEYS[text.slice(-1)] }];
}
