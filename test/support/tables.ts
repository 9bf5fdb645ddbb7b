import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { rpl } from './engine';

/** The cells of a tab-separated file, row by row. */
export const readTsv = (file: URL): string[][] =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));

/** A test for each line of RPL, with the stack that it must leave. */
export const gives = (cases: [line: string, stack: string][]): void =>
  test.each(cases)('%s gives %s', (line, stack) => expect(rpl(line).join(' ')).toBe(stack));
