import { PI } from '../../numbers/real';
import { LOCALES, type Locale } from '../../settings';
import { fold } from '../../text';
import { namedUnits } from '../../units/catalog';
import { CONSTANTS } from '../../units/constants';
import type { Factor, NamedUnit } from '../../units/factors';
import { parseUnit } from '../../units/unit';
import { realValue, type Quantity } from '../../value';
import { CARDINALS, DENOMINATOR_WORDS, SCALES } from '../words/numbers';
import { ROLE_WORDS, type Role } from '../words/roles';
import { CONSTANT_WORDS, UNIT_SHORTHAND } from '../words/units';
import { scan, type Piece } from './scan';

/** Everything that a word, phrase or sign can mean. */
export interface Meaning {
  readonly roles: Readonly<Record<Role, boolean>>;
  readonly locale?: Locale;
  readonly cardinal?: number;
  readonly scale?: number;
  readonly denominator?: number;
  readonly unit?: readonly Factor[];
  /** The units that it could be, where only its case would tell. */
  readonly doubts?: readonly NamedUnit[];
  /** A denominator or a unit's full name, in the singular. */
  readonly singular?: boolean;
  readonly constant?: Quantity;
}

const ROLES = Object.keys(ROLE_WORDS) as Role[];

export const NO_MEANING: Meaning = {
  roles: Object.fromEntries(ROLES.map((role) => [role, false])) as Meaning['roles'],
};

/** A tree of phrases, one piece to a branch. */
interface Branch {
  meaning: Meaning;
  next?: Map<string, Branch>;
}

const EVERYDAY_PREFIXES = ['', 'k', 'c', 'm', 'M', 'G'];

export const isEveryday = ({ prefix }: NamedUnit): boolean => EVERYDAY_PREFIXES.includes(prefix);

const isHyphenInPhrase = (pieces: readonly Piece[], at: number): boolean =>
  pieces[at].text === '-' && !pieces[at].spaced && pieces[at - 1]?.type === 'word' && pieces[at + 1]?.type === 'word';

/** A space counts only beside digits, where it tells `3rd` from `3 rd`. */
function keyOf(pieces: readonly Piece[], at: number): string {
  const { type, key, spaced } = pieces[at];
  const apart = at > 0 && spaced && (type === 'digits' || pieces[at - 1].type === 'digits');
  return apart ? ` ${key}` : key;
}

function branchFor(root: Branch, phrase: string): Branch {
  const pieces = scan(phrase);
  return pieces.reduce((branch, _, at) => {
    if (isHyphenInPhrase(pieces, at)) return branch;
    const key = keyOf(pieces, at);
    const next = (branch.next ??= new Map()).get(key) ?? { meaning: NO_MEANING };
    branch.next.set(key, next);
    return next;
  }, root);
}

/** A sense that a phrase already has is kept, so the order of teaching settles any clash. */
function teach(root: Branch, spellings: string, senses: Partial<Meaning>, role?: Role): void {
  for (const phrase of spellings.split('|')) {
    const branch = branchFor(root, phrase);
    const { roles } = branch.meaning;
    branch.meaning = { ...senses, ...branch.meaning, roles: role ? { ...roles, [role]: true } : roles };
  }
}

function teachWords(root: Branch): void {
  for (const role of ROLES) {
    for (const [language, spellings] of Object.entries(ROLE_WORDS[role])) {
      teach(root, spellings, { locale: LOCALES.find((locale) => locale === language) }, role);
    }
  }
  for (const locale of LOCALES) {
    for (const [cardinal, spellings] of CARDINALS[locale]) teach(root, spellings, { cardinal, locale });
    for (const [scale, spellings] of SCALES[locale]) teach(root, spellings, { scale, locale });
    for (const [denominator, singular, plural] of DENOMINATOR_WORDS[locale]) {
      teach(root, singular, { denominator, locale, singular: true });
      teach(root, plural, { denominator });
    }
  }
}

function teachUnitWords(root: Branch, named: NamedUnit, locale: Locale): void {
  const unit = [{ named, power: 1 }];
  named.words[locale].forEach((word, at, words) => {
    // "Times the speed of light" would swallow an operator.
    if (root.next?.get(word.split(' ')[0])?.meaning.roles.times) return;
    teach(root, word, { unit, locale, singular: at === 0 || words[at + 1] === `${word}s` });
  });
}

function teachUnits(root: Branch): void {
  for (const [source, spellings] of Object.entries(UNIT_SHORTHAND)) {
    teach(root, spellings, { unit: parseUnit(source).factors });
  }
  const byLetters = new Map<string, Set<NamedUnit>>();
  for (const named of namedUnits()) {
    for (const locale of LOCALES) teachUnitWords(root, named, locale);
    for (const symbol of isEveryday(named) ? [named.symbol, ...named.spellings] : []) {
      if (symbol.length > 1) {
        byLetters.set(fold(symbol), (byLetters.get(fold(symbol)) ?? new Set<NamedUnit>()).add(named));
      }
    }
  }
  for (const [letters, [named, ...others]] of byLetters) {
    if (branchFor(root, letters).meaning.unit) continue;
    teach(root, letters, { unit: [{ named, power: 1 }], doubts: others.length > 0 ? [named, ...others] : undefined });
  }
}

function teachConstants(root: Branch): void {
  teach(root, 'π|pi', { constant: realValue(PI) });
  for (const { name, title, quantity } of CONSTANTS) {
    for (const spellings of [title.en, title.es, CONSTANT_WORDS[name]]) {
      if (spellings) teach(root, spellings, { constant: quantity });
    }
  }
}

function buildVocabulary(): Branch {
  const root = { meaning: NO_MEANING };
  for (const teachSome of [teachWords, teachUnits, teachConstants]) teachSome(root);
  return root;
}

/** Both languages at once, since crews mix them. It is built on first use, to keep it out of the app's start. */
let built: Branch | undefined;

export const vocabulary = (): Branch => (built ??= buildVocabulary());

export interface Phrase {
  readonly meaning: Meaning;
  /** The place of its last piece. */
  readonly last: number;
}

/** The longest phrase that starts at a piece. */
export function phraseAt(pieces: readonly Piece[], first: number): Phrase {
  let branch = vocabulary().next?.get(pieces[first].key);
  const found = { meaning: branch?.meaning ?? NO_MEANING, last: first };
  for (let at = first + 1; branch?.next && at < pieces.length; at++) {
    if (isHyphenInPhrase(pieces, at)) continue;
    branch = branch.next.get(keyOf(pieces, at));
    if (branch && branch.meaning !== NO_MEANING) {
      found.meaning = branch.meaning;
      found.last = at;
    }
  }
  return found;
}
