import { acosh, asinh, atanh, cosh, sinh, tanh } from '../numbers/hyperbolic';
import { exp, exp10, expm1, ln, log10, log1p, log2 } from '../numbers/logarithms';
import { E } from '../numbers/real';
import { defineFunction, type Command } from './declare';
import { real } from './readers';

const takes = [real] as const;

export const LOG_COMMANDS: readonly Command[] = [
  defineFunction({ name: 'LN', takes, example: ['e 3 ^ LN', ['3']], run: ln, double: Math.log }),
  defineFunction({ name: 'EXP', takes, example: ['2 EXP 4 RND', ['7.3891']], run: exp, double: Math.exp }),
  defineFunction({ name: 'LOG', takes, example: ['1000 LOG', ['3']], run: log10, double: Math.log10 }),
  defineFunction({ name: 'ALOG', takes, example: ['-3 ALOG', ['0.001']], run: exp10, double: (x) => 10 ** x }),
  defineFunction({ name: 'LOG2', takes, example: ['1024 LOG2', ['10']], run: log2, double: Math.log2 }),
  defineFunction({
    name: 'e',
    takes: [],
    example: ['e', ['2.7182818284590452353602874713527']],
    run: () => E,
    double: () => Math.E,
  }),
  defineFunction({ name: 'LNP1', takes, example: ['1E-40 LNP1', ['1E-40']], run: log1p, double: Math.log1p }),
  defineFunction({ name: 'EXPM', takes, example: ['1E-40 EXPM', ['1E-40']], run: expm1, double: Math.expm1 }),
  defineFunction({ name: 'SINH', takes, example: ['2 LN SINH', ['0.75']], run: sinh, double: Math.sinh }),
  defineFunction({ name: 'COSH', takes, example: ['2 LN COSH', ['1.25']], run: cosh, double: Math.cosh }),
  defineFunction({ name: 'TANH', takes, example: ['2 LN TANH', ['0.6']], run: tanh, double: Math.tanh }),
  defineFunction({ name: 'ASINH', takes, example: ['0.75 ASINH EXP', ['2']], run: asinh, double: Math.asinh }),
  defineFunction({ name: 'ACOSH', takes, example: ['1.25 ACOSH EXP', ['2']], run: acosh, double: Math.acosh }),
  defineFunction({ name: 'ATANH', takes, example: ['0.6 ATANH EXP', ['2']], run: atanh, double: Math.atanh }),
];
