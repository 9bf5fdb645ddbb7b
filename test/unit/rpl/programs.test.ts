import { expect, test } from 'vitest';
import { run, stackOf } from './support';

const { memory } = run(`
  « → a « IF a SIZE 1 ≤ THEN a ELSE
      a HEAD → p « a TAIL « p < » FILTER QSORT p + a TAIL « p ≥ » FILTER QSORT + » END » » 'QSORT' STO

  « → n « 1 n NDUPN →LIST { } → sieve primes «
      2 n FOR i
        IF 'sieve(i)' THEN
          'primes' i STO+
          IF i SQ n ≤ THEN i SQ n FOR j 'sieve' j 0 PUT i STEP END
        END
      NEXT primes » » » 'PRIMES' STO

  « → n a b c « IF n THEN n 1 - a c b HANOI a c + n 1 - b a c HANOI END » » 'HANOI' STO

  « → m n 'IFTE(m==0,n+1,IFTE(n==0,ACK(m-1,1),ACK(m-1,ACK(m,n-1))))' » 'ACK' STO

  « "" → n s «
      { 1000 900 500 400 100 90 50 40 10 9 5 4 1 }
      { "M" "CM" "D" "CD" "C" "XC" "L" "XL" "X" "IX" "V" "IV" "I" }
      « → v r « WHILE n v ≥ REPEAT 's' r STO+ 'n' v STO- END » » DOLIST s » » 'ROMAN' STO

  « → rows « IF rows SIZE ←n == THEN 1 ELSE
      0 1 ←n FOR c
        1 IF rows SIZE THEN rows 1 « c - ABS DUP NSUB ≠ AND AND » DOSUBS END
        « c rows + PLACE + » IFT
      NEXT END » » 'PLACE' STO
  « → ←n « { } PLACE » » 'QUEENS' STO

  « DUP DO DUP2 / OVER + 2 / UNTIL DUP ROT == END SWAP DROP » 'HERON' STO

  « "" SWAP 1 OVER SIZE FOR i DUP i i SUB ROT + SWAP NEXT DROP » 'BACK' STO
`);

test.each([
  ['{ 5 3 8 1 9 3 -2 } QSORT', '{ -2 1 3 3 5 8 9 }'],
  ['30 PRIMES', '{ 2 3 5 7 11 13 17 19 23 29 }'],
  ['1000 PRIMES DUP SIZE SWAP ΣLIST', '168 76127'],
  ['3 "A" "B" "C" HANOI', '"AC" "AB" "CB" "AC" "BA" "BC" "AC"'],
  ['3 3 ACK', '61'],
  ['1994 ROMAN', '"MCMXCIV"'],
  ['6 QUEENS', '4'],
  ['2 HERON', '1.4142135623730950488016887242097'],
  ['"rafter" BACK', '"retfar"'],
])('%s', (line, stack) => expect(stackOf(line, memory)).toBe(stack));
