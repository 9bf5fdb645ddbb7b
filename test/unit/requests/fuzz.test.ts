import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CARDINALS, DENOMINATOR_WORDS, SCALES } from '../../../src/engine/requests/words/numbers';
import { ROLE_WORDS } from '../../../src/engine/requests/words/roles';
import { LOCALES } from '../../../src/engine/settings';
import { describeProblem } from '../../../src/i18n/problems';
import { tryToRead } from './support';

const numRuns = Number(process.env.FUZZ_RUNS ?? 2000);

const oneOf = (spellings: readonly unknown[]) =>
  fc.constantFrom(...spellings.flatMap((each) => (typeof each === 'string' ? each.split('|') : [])));

const numbers = oneOf(['0|1|2|3|8|12|16|30|85|400|0.5|2.25|1,250|1.250|3/4|31/2|1/0|½|1E9|9E999999']);
const units = oneOf([`'|"|ft|in|feet|inch|m|cm|metros|pies|mil|°|°C|C|F|kg|lb|s|h|a|SF|MG|gravity|π`]);
const signs = oneOf(['+|-|*|/|x|×|÷|·|(|)|^|²|%|by|por|over|minus']);
const words = oneOf([
  ...Object.values(ROLE_WORDS).flatMap(Object.values),
  ...[CARDINALS, SCALES, DENOMINATOR_WORDS].flatMap(Object.values).flat(2),
]);
const gaps = fc.constantFrom(' ', ' ', '');
const pieces = fc.oneof(numbers, numbers, numbers, units, units, signs, words, words);

const texts = fc.oneof(
  { weight: 9, arbitrary: fc.array(fc.tuple(pieces, gaps), { maxLength: 8 }).map((pairs) => pairs.flat().join('')) },
  { weight: 1, arbitrary: fc.oneof(fc.string(), fc.string({ unit: 'binary' })) },
);

test('any text gives a result, or a worded problem that marks a part of it', () => {
  fc.assert(
    fc.property(texts, fc.constantFrom(...LOCALES), fc.boolean(), (text, locale, typed) => {
      const { result, problem } = tryToRead(text, locale, typed);
      if (result?.type === 'value') expect(result.value.magnitude.isFinite()).toBe(true);
      if (!problem) return;
      const { start, end } = problem.span ?? { start: 0, end: 0 };
      expect(0 <= start && start <= end && end <= text.length).toBe(true);
      expect(describeProblem(problem, locale) + JSON.stringify(problem.readings ?? [])).not.toContain('undefined');
      expect(problem.readings ?? []).not.toContainEqual(expect.objectContaining({ text }));
    }),
    { seed: 3, numRuns },
  );
});

test('a sum reads the same with `≈` before each number, which keeps it off the short path', () => {
  const unit = fc.oneof(fc.constant(''), units);
  const terms = fc.array(fc.tuple(numbers, gaps, unit, oneOf([' + | * | x | by | ÷ | minus |+|x|*'])), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(terms, fc.constantFrom(...LOCALES), (parts, locale) => {
      const written = (before: string) =>
        parts
          .flatMap((term) => [before, ...term])
          .slice(0, -1)
          .join('');
      expect(tryToRead(written(''), locale).result).toEqual(tryToRead(written('≈'), locale).result);
    }),
    { seed: 3, numRuns: numRuns / 2 },
  );
});
