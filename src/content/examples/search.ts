import { fold } from '../../engine/text';
import type { Locale } from '../../engine/settings';
import type { Category, Example } from './example';

interface Searchable {
  readonly example: Example;
  readonly title: string;
  /** The title, problem, symbols and program name. */
  readonly text: string;
}

export const searchIndex = (examples: readonly Example[], locale: Locale): Searchable[] =>
  examples.map((example) => {
    const { title, problem, symbols, programName } = example;
    const meanings = symbols.map(({ sym, meaning }) => `${sym} ${meaning[locale]}`);
    const text = [title[locale], problem[locale], ...meanings, programName].join('\n');
    return { example, title: fold(title[locale]), text: fold(text) };
  });

function holdsAll(text: string, words: readonly string[]): boolean {
  for (let word = 0; word < words.length; word++) if (!text.includes(words[word])) return false;
  return true;
}

/** The examples that hold every word of the query, with those that hold them in the title first. */
export function search(index: readonly Searchable[], query: string, category: Category | null): Example[] {
  // Without its plural ending, "rafters" finds "rafter" too.
  const words = fold(query)
    .trim()
    .split(/\s+/)
    .map((word) => word.replace(/(?<=\p{L}{4})e?s$/u, ''));
  const [first, ...others] = words;
  const inTitle: Example[] = [];
  const elsewhere: Example[] = [];
  for (const { example, title, text } of index.filter((entry) => entry.text.includes(first))) {
    if ((category === null || example.category === category) && holdsAll(text, others)) {
      (holdsAll(title, words) ? inTitle : elsewhere).push(example);
    }
  }
  return inTitle.concat(elsewhere);
}
