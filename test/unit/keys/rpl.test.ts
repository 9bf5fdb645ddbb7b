import { describe, expect, test } from 'vitest';
import { keys, press, screen, typed } from './press';

const inRpl = (ids) => press(ids, { mode: 'rpl' });

describe('the RPL keypad', () => {
  test.each([
    ['«» 2 × cmd:SIN', '« 2 * SIN  »'],
    ['«» cmd:IF 1', '« IF 1 THEN  END »'],
    ["'' () x + 1 () yˣ 2", "'(x+1)^2'"],
    ["'' 2 x cmd:SIN x", "'2*x*SIN(x)'"],
    ["'' () x + 1 () () x − 1", "'(x+1)*(x-1)'"],
    ["'' cmd:COMB 5 () 2", "'COMB(5,2)'"],
    ["'' 2 const:g", "'2*CONST(g)'"],
    ['{} 1 SPC 2 ±', '{ 1 -2 }'],
    ['3 unit:ft unit:ft 4 unit:m', '3_ft^2 4_m'],
    ['3 _ unit:ft', '3_ft'],
    ['«» ⌫', ''],
    ['3 unit:m/s^2 unit:ft', '3_ft'],
    ["'' 3 unit:ft × 2 unit:m", "'3_ft*2_m'"],
    ["'' 3 unit:ft − 2 unit:in", "'3_ft-2_in'"],
    ["'' 3 unit:ft × x unit:m", "'3_ft*x*1_m'"],
    ["'' () 3 unit:ft () unit:m", "'(3_ft)*1_m'"],
    ["'' 3 unit:ft x", "'3_ft*x'"],
  ])('%s types %s', (ids, entry) => {
    expect(inRpl(ids)).toMatchObject({ entry, stack: [] });
  });

  test.each([
    ['2 SPC 3 yˣ', ['8']],
    ['2 ENTER 3 ENTER ⌫', ['2']],
    ['10 unit:m 2 unit:s ÷', ['5 m/s']],
    ["5 '' x cmd:STO var:x", ['5']],
    ["'' x yˣ 3 '' '' x cmd:DERIV", ["'3*x^2'"]],
    ["'' () x + 1 () yˣ 2 cmd:EXPAND", ["'x^2+2*x+1'"]],
    ['«» 2 × ENTER 4 SWAP cmd:EVAL', ['8']],
    ['2 ENTER ±', ['-2']],
    ['cmd:IF 0 cmd:THEN 1 cmd:ELSE 2 cmd:END 5 × ENTER', ['10']],
    ['1 SPC 5 cmd:FOR x x 2 cmd:STEP ENTER', ['1', '3', '5']],
    ['3 cmd:→ x «» x x × ENTER', ['9']],
    ["3 cmd:→ x '' x yˣ 2 ENTER", ['9']],
    ['{} 1 SPC 2 {} 3 ×', ['{ 3 6 }']],
  ])('%s leaves %j', (ids, stack) => {
    expect(inRpl(ids)).toMatchObject({ entry: '', stack, error: null });
  });

  test.each(["@ don't @ 2 3|", '"a\\"b" DROP 2 3|'])('the quote in %s opens nothing', (text) => {
    expect(screen([typed(text), ...keys('+')], { mode: 'rpl' }).stack).toEqual(['5']);
  });
});
