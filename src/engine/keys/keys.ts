import { DENOMINATORS, MODES, type Denominator, type Mode } from '../settings';
import { findConstant } from '../units/constants';
import { parseUnit } from '../units/unit';

export type KeyAction =
  | { readonly type: 'character'; readonly text: string }
  | { readonly type: 'name'; readonly name: string }
  | { readonly type: 'brackets'; readonly open: string; readonly close: string }
  | { readonly type: 'unit'; readonly unit: string }
  | { readonly type: 'fraction'; readonly numerator: number; readonly denominator: number; readonly adds: boolean }
  | { readonly type: 'command'; readonly name: string }
  | { readonly type: 'constant'; readonly name: string }
  | { readonly type: 'variable'; readonly name: string }
  | { readonly type: 'row'; readonly unit: string }
  | { readonly type: 'field'; readonly index: number }
  | { readonly type: 'menu'; readonly id: string }
  | { readonly type: 'mode'; readonly mode: Mode }
  | { readonly type: 'tape'; readonly denominator: Denominator }
  | { readonly type: 'slash' | 'sign' | 'backspace' | 'enter' | 'cancel' | 'menus' | 'next' | 'previous' | 'angle' }
  /** Undo, or a screen to open: not the engine's to act on. */
  | { readonly type: 'app' };

type KeyTone = 'digit' | 'function' | 'operator' | 'highlight' | 'tape' | 'plain';

export interface Key {
  readonly id: string;
  readonly label: string;
  readonly tone: KeyTone;
  readonly action: KeyAction;
}

const key = (id: string, tone: KeyTone, action: KeyAction, label: string = id): Key => ({ id, label, tone, action });
const command = (name: string): KeyAction => ({ type: 'command', name });
const character = (text: string): KeyAction => ({ type: 'character', text });

export const BRACKET_PAIRS = [
  ["'", "'"],
  ['« ', ' »'],
  ['{ ', ' }'],
  ['(', ')'],
] as const;

const FIXED_KEYS: ReadonlyMap<string, Key> = new Map(
  [
    ...[...'0123456789.'].map((digit) => key(digit, 'digit', character(digit))),
    key('±', 'digit', { type: 'sign' }),
    key('+', 'operator', command('+')),
    key('−', 'operator', command('-')),
    key('×', 'operator', command('*')),
    key('÷', 'operator', command('/')),
    key('√', 'function', command('√')),
    key('x²', 'function', command('SQ')),
    key('yˣ', 'function', command('^')),
    key('SWAP', 'function', command('SWAP')),
    key('DROP', 'function', command('DROP')),
    key('ENTER', 'tape', { type: 'enter' }),
    key('⌫', 'function', { type: 'backspace' }),
    key('ft', 'highlight', { type: 'unit', unit: 'ft' }),
    key('in', 'highlight', { type: 'unit', unit: 'in' }),
    key('°', 'function', { type: 'unit', unit: '°' }),
    key('a/b', 'highlight', { type: 'slash' }),
    ...BRACKET_PAIRS.map(([open, close]) =>
      key(`${open.trim()} ${close.trim()}`, open === '(' ? 'function' : 'highlight', { type: 'brackets', open, close }),
    ),
    key('SPC', 'function', character(' ')),
    key('_', 'function', character('_')),
    key('x', 'plain', { type: 'name', name: 'x' }),
    key('undo', 'function', { type: 'app' }),
    key('MEM', 'function', { type: 'app' }),
    key('HIST', 'function', { type: 'app' }),
    key('menus', 'plain', { type: 'menus' }),
    key('next', 'plain', { type: 'next' }),
    key('previous', 'plain', { type: 'previous' }),
    key('angle', 'plain', { type: 'angle' }),
    key('cancel', 'plain', { type: 'cancel' }),
    ...MODES.map((mode) => key(`mode:${mode}`, 'plain', { type: 'mode', mode }, mode.toUpperCase())),
    ...DENOMINATORS.map((denominator) =>
      key(`tape:${denominator}`, 'plain', { type: 'tape', denominator }, `1/${denominator}`),
    ),
  ].map((fixed) => [fixed.id, fixed]),
);

const FRACTION_ID = /^(\+?)(\d+)\/(\d+)$/;

function constantLabel(name: string): string {
  // A bare g on a key would read as the gram.
  return name === 'g' ? 'gₙ' : (findConstant(name)?.symbol ?? name);
}

export function keyFor(id: string): Key {
  const fixed = FIXED_KEYS.get(id);
  if (fixed) return fixed;

  const fraction = FRACTION_ID.exec(id);
  if (fraction) {
    const [numerator, denominator] = fraction.slice(2).map(Number);
    return key(id, 'tape', { type: 'fraction', numerator, denominator, adds: fraction[1] === '+' });
  }

  const family = id.slice(0, id.indexOf(':'));
  const name = id.slice(family.length + 1);
  switch (family) {
    case 'cmd':
      return key(id, 'plain', command(name), name);
    case 'var':
      return key(id, 'plain', { type: 'variable', name }, name);
    case 'const':
      return key(id, 'plain', { type: 'constant', name }, constantLabel(name));
    case 'unit':
    case 'row':
      return key(id, 'plain', { type: family, unit: name }, parseUnit(name).label);
    case 'menu':
      return key(id, 'plain', { type: 'menu', id: name }, name);
    case 'field':
      return key(id, 'plain', { type: 'field', index: Number(name) });
    default:
      throw new Error(`There is no key "${id}"`);
  }
}
