import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { append, countOf, fromEnd, PAGE_SIZE, splitEnd } from '../../src/engine/paged';

test('a paged list behaves as a plain array does', () => {
  const sameAsArray = fc.property(fc.array(fc.integer({ min: -250, max: 250 })), (changes) => {
    let pages = [];
    const plain = [];
    for (const change of changes) {
      const added = Array.from({ length: change }, (_, index) => plain.length + index);
      const { rest, taken } = splitEnd(pages, Math.max(0, -change));
      expect(taken).toEqual(change < 0 ? plain.splice(change) : []);
      pages = append(rest, added);
      plain.push(...added);
      expect([pages.flat(), countOf(pages), fromEnd(pages, 130)]).toEqual([plain, plain.length, plain.at(-130)]);
      expect(pages.every(({ length }) => length > 0 && length <= PAGE_SIZE)).toBe(true);
    }
  });
  fc.assert(sameAsArray, { seed: 1, numRuns: 40 });
});
