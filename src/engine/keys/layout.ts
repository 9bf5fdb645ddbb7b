import type { Mode } from '../settings';

/** Key ids, row by row, on six columns. ENTER takes two. */
export const KEYPADS: Readonly<Record<Mode, readonly (readonly string[])[]>> = {
  ft: [
    ['undo', 'SWAP', 'DROP', 'MEM', 'HIST', '⌫'],
    ['√', 'ft', '7', '8', '9', '÷'],
    ['x²', 'in', '4', '5', '6', '×'],
    ['°', 'a/b', '1', '2', '3', '−'],
    ['ENTER', '0', '.', '±', '+'],
  ],
  rpl: [
    ['undo', 'SWAP', 'DROP', 'SPC', '_', '⌫'],
    ['√', "' '", '7', '8', '9', '÷'],
    ['yˣ', '« »', '4', '5', '6', '×'],
    ['( )', '{ }', '1', '2', '3', '−'],
    ['ENTER', '0', '.', '±', '+'],
  ],
};

export const FRACTION_KEYS: readonly string[] = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8', '+1/16'];

export const DEFAULT_PRIME_KEYS: Readonly<Record<Mode, readonly string[]>> = {
  ft: ['unit:m', 'unit:cm', 'unit:mm', 'unit:yd', 'unit:kg', 'const:g'],
  rpl: ['x', 'cmd:=', 'cmd:π', 'cmd:STO', 'menu:VAR', 'cmd:EVAL'],
};
