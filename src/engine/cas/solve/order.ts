import { subtract, type Formula } from '../interval/formula';
import * as I from '../interval/interval';
import { signOf, valueOf } from '../interval/value';
import * as Q from '../rational';

const compareClosely = (a: Formula, b: Formula): number =>
  a.kind === 'rational' && b.kind === 'rational' ? Q.compare(a.value, b.value) : signOf(subtract(a, b));

/** In order of value, with only the first of any that are equal. */
export function ascending<Item>(items: readonly Item[], numberOf: (item: Item) => Formula): Item[] {
  if (items.length < 2) return items.slice();
  const entries = items.map((item) => {
    const number = numberOf(item);
    return { item, number, bounds: valueOf(number) ?? I.WHOLE_LINE };
  });
  type Entry = (typeof entries)[number];
  const compare = (a: Entry, b: Entry): number => I.compare(a.bounds, b.bounds) || compareClosely(a.number, b.number);
  return entries
    .sort(compare)
    .filter((entry, place) => place === 0 || compare(entries[place - 1], entry) !== 0)
    .map(({ item }) => item);
}
