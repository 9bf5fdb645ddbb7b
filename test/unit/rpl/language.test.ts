import { describe, expect, test } from 'vitest';
import { failureOf, stackOf } from './support';

const leaves = (cases: Record<string, string>) =>
  test.each(Object.entries(cases))('%s', (line, stack) => expect(stackOf(line)).toBe(stack));

describe('structures', () =>
  leaves({
    '3 2 > IF THEN 1 ELSE 2 END': '1',
    'CASE 0 THEN 1 END 1 THEN 2 END 1 THEN 3 END 4 END': '2',
    'CASE 0 THEN 1 END END': '',
    'CASE IF 1 THEN 0 ELSE 1 END THEN 1 END 2 END': '2',
    '1 2 FOR i 1 2 FOR j i j 10 * + NEXT NEXT': '11 21 12 22',
    "1 10 FOR i i IF i 3 == THEN 10 'i' STO END NEXT": '1 2 3',
    '1 20 FOR i i i STEP': '1 2 4 8 16',
    '1 5 FOR i i -1 STEP': '1',
    '0 0 1 START 1 + 1 3 / STEP': '4',
    "2 'n' STO 'n-1' 'n*3' FOR i i 'n' STEP": '1 3 5',
    "0 'n' STO WHILE 'n<3' REPEAT 'n' INCR END DO 'n' DECR UNTIL 'n==1' END": '1 2 3 2 1',
    "5 'x' STO 'x>1' 'x+1' 0 IFTE 'x<1' 7 IFT": '6',
    "{ 1 2 + « 3 * » '2+2' } EVAL": '9 4',
  }));

describe('names', () =>
  leaves({
    "5 'A' STO 'A' 'B' STO B 'B' RCL": "5 'A'",
    "'C' 'B' STO B": "'C'",
    "« 7 » 'P' STO 'P' 'Q' STO Q 'P*2' EVAL": '7 14',
    "2 'x' STO 'x+1' 'Y' STO 'Y' EVAL 'Y' →NUM 'Y*2' EVAL": "'x+1' 3 6",
    "1 'A' STO 2 'B' STO 3 'A' STO VARS": '{ B A }',
    "5 'constructor' STO constructor toString sin": "5 'toString' 'sin'",
    "5 'm' STO 3_m m": '3_m 5',
    "1 'an\u0303o' STO año": '1',
    "{ 1 } 'L' STO 'L' 2 STO+ 0 'L' STO+ 'L' 2 9 PUT L 'L' 3 GETI": "{ 0 9 2 } 'L' 1 2",
  }));

describe('locals belong to the text inside their structure', () =>
  leaves({
    "« → f x « f EVAL » » 'AP' STO 5 → x « « x » 7 AP »": '5',
    "« 5 SWAP STO » 'SET' STO 1 → x « 'x' SET x » VARS": '5 { SET }',
    "100 'x' STO « x » 1 → x « EVAL »": '100',
    "100 'x' STO 3 → x « 'x+1' « x » » EVAL SWAP EVAL": '100 101',
    "'x+1' → x « x 2 * EVAL »": "'(x+1)*2'",
    '3 → x « \'x\' 1 + EVAL { x } EVAL "x" STR→ »': '4 3 3',
    "« → x 'x^2' » → f « 'f(3)' 1 + EVAL »": '10',
    "{ 0 0 } → L « 1 2 FOR i i SQ 'L(i)' STO NEXT L »": '{ 1 4 }',
    "3 → x « 'x^2' 'x' DERIV EVAL »": '6',
    "3 → e « e 'e+1' EVAL 4 'e' STO e » e IP": '3 4 4 2',
    "« '←n' INCR DROP » 'BUMP' STO 1 → ←n « BUMP 5 → ←n « BUMP » ←n »": '2',
    "2 → k « « k SQ » 'k' 3 1 -1 SEQ k » VARS": '{ 9 4 1 } 2 { }',
    "100 'k' STO « → n 'n+k' » 'F' STO 'Σ(k=1,3,F(k))' EVAL": '306',
  }));

describe('algebraics', () =>
  leaves({
    "'x' 2 + 3 - 'y' * 'x' INV 'x' SQ 'x' 3 XROOT": "'(x+2-3)*y' '1/x' 'x^2' 'XROOT(3,x)'",
    "'a' 'b+c' - -2 'x' ^ 'x=y' 2 *": "'a-(b+c)' '(-2)^x' 'x*2=y*2'",
    "{ x 2 } 3 * 'x' 1 ==": "{ 'x*3' 6 } 'x==1'",
    "3 'a' STO 'a*2+x+1/3+√(2)*π' EVAL '0.5*a*x' EVAL 'y=a/2' EVAL": "'6+x+1/3+√(2)*π' '1.5*x' 'y=1.5'",
    "1 3 / 'a' STO 'a*3' EVAL '30_°C-20_°C' EVAL": '1 10_Δ°C',
    "« → x 'x^2' » 'F' STO 'F(x+1)' EVAL { 1 2 } F": "'(x+1)^2' { 1 4 }",
    "« → x 'IFTE(x>0,x,-x)' » 'F' STO 'F(y)' EVAL": "'IFTE(y>0,y,-y)'",
    "{ 5 6 } 'L' STO 'L(1+1)+1' EVAL 'L*2' EVAL 'ΣLIST(L)' EVAL": '7 { 10 12 } 11',
    "8_ft 'h' STO '3_ft*h' EVAL '2_kg*a' { a 3 } | '5_N*m' EVAL": '24_ft^2 6_kg 5_N*m',
    "2 9 → a k 'Σ(k=1,n,a*k)'": "'Σ(k=1,n,2*k)'",
    "'NOT 1==2 AND 7 MOD 4<3 OR 2^-1*4==2' EVAL '2^3!' EVAL '10-7 MOD 4' EVAL": '1 64 7',
    "2_s → t '9.8_m/s^2*t^2/2' 8_ft → h '3_ft*h' '2_J/(kg*K)' EVAL": '19.6_m 24_ft^2 2_J/(kg*K)',
  }));

describe('lists and strings', () =>
  leaves({
    '{ 1 2 } { 3 4 } « * » DOLIST { 1 2 3 } « → a b « b a - » » DOSUBS': '{ 3 8 } { 1 1 }',
    '0 { 1 2 3 } 1 « + » DOLIST': '6',
    '10 { 1 2 } « OVER * » MAP': '10 { 10 20 }',
    '{ 7 8 } 1 « DROP { 0 0 0 } 1 « DROP » DOSUBS NSUB » DOSUBS': '{ 1 2 }',
    '{ } ΣLIST { } ΠLIST { } TAIL { } « 1 » MAP { "a" "b" } ΣLIST': '0 1 { } { } "ab"',
    '{ { 2 a } { 1 b } { 2 c } { 1 d } } SORT': '{ { 1 b } { 1 d } { 2 a } { 2 c } }',
    '{ 1 2 3 } 3 2 SUB { 1 2 3 } -5 2 SUB { 1 } 9 { 2 } REPL': '{ } { 1 2 } { 1 2 }',
    '"a😀b" → s « s SIZE s 2 2 SUB s "b" POS s 2 "x" REPL s TAIL NUM »': '3 "😀" 3 "axb" 128512',
    '"😀" "\uff5e" > { 1 2 } 1 > { 12_in } { 1_ft } == 1 "1" ==': '1 { 0 1 } 1 0',
    '"aaa" "aa" "$&" SREPL': '"$&a" 1',
    '2 FIX 1 3 / "" + « 0.125 » →STR': '"0.33" "« 0.125 »"',
    '3 4 { + } 1 GET EVAL': '7',
  }));

describe('error traps', () =>
  leaves({
    'IFERR 1 THEN 2 ELSE 3 END': '1 3',
    'IFERR « 1 2 0 / » EVAL THEN ERRM END': '1 2 0 "Division by zero"',
    "IFERR '1/0' EVAL THEN END": "'1/0'",
    'IFERR { 1 0 } « INV » MAP THEN END': '{ 1 0 } « INV »',
    'IFERR 1 2 5 ROLL THEN END IFERR 9 →LIST THEN END': '1 2 5 9',
    "IFERR 'x>1' 1 2 IFTE THEN END": "'x>1' 1 2",
    'IFERR IF "a" THEN END THEN END': '"a"',
    "IFERR 5 'A' STO 0 INV THEN DROP A END": '5',
    'IFERR IFERR 0 INV THEN LN END THEN ERRM END': '0 "Undefined result"',
    '1 3 FOR i IFERR 1 3 FOR j i j - INV DROP NEXT THEN DROP i END NEXT j': "1 2 3 'j'",
    "1 'A' STO 2 'B' STO 7 IFERR \"DROP 'A' PURGE 3 'C' STO 1 SF RAD 0 INV\" STR→ THEN DROP END VARS 1 FS? 90 SIN":
      '7 { B A } 0 1',
    '1 → x « IFERR "2 \'x\' STO 0 INV" STR→ THEN DROP x END »': '1',
  }));

test.each([
  ['1 2 + 0 / 5', '/: Division by zero', '/'],
  ['{ 1 0 } « 1 - LN » MAP', 'LN: Undefined result', 'LN'],
  ["'1+√(-1)' EVAL", '√: Result is not real', 'EVAL'],
  ['1 → a b « a »', 'Too few arguments', '→ a b'],
  ["IF 'x=1' THEN END", 'Use == to compare', 'THEN'],
  ["« → x 'x' » 'F' STO 'F(1,2)' EVAL", 'F takes 1 argument', 'EVAL'],
  ["2 'x' STO 'x(3)' EVAL", 'To multiply, write x*(…)', 'EVAL'],
  ["5 'π' STO", 'π is a command', 'STO'],
  ["5 '←x' STO", 'only inside its own → or FOR', 'STO'],
  ["1 'A' STO+", 'Undefined name. Nothing is stored in A.', 'STO+'],
  ['1 0 PICK', 'Bad argument value', 'PICK'],
  ['129 SF', 'from 1 to 128', 'SF'],
  ['32 FIX', 'from 0 to 31', 'FIX'],
  ['{ 1 2 } 1.5 GET', 'Bad argument value', 'GET'],
  ['{ } HEAD', 'Invalid dimension', 'HEAD'],
  ['{ 1 "a" } SORT', 'Bad argument type', 'SORT'],
  ['1_m 1_s ==', 'Incompatible units', '=='],
  ['NSUB', 'only inside DOSUBS', 'NSUB'],
])('%s fails', (line, message, marked) => {
  expect(failureOf(line)).toEqual({ message: expect.stringContaining(message), marked });
});
