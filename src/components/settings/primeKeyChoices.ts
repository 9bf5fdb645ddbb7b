import { keyFor } from '../../engine/keys/keys';
import { menuChoices, menuPages } from '../../engine/keys/menus';
import type { Locale, Mode } from '../../engine/settings';
import type { Variable } from '../../engine/state';
import { menuName } from '../../i18n/keys';
import { describeKey } from '../calculator/keys/describeKey';
import { fold } from '../../engine/text';

export interface Choice {
  readonly id: string;
  readonly label: string;
  readonly description: string | undefined;
  readonly searchText: string;
}

export interface ChoiceGroup<Row extends Choice = Choice> {
  readonly key: string;
  readonly title: string;
  readonly data: readonly Row[];
}

/** Every command, unit, constant and variable, menu by menu, with the mode's own menus first. */
export function primeKeyChoices(mode: Mode, variables: readonly Variable[], locale: Locale): ChoiceGroup[] {
  const { commands, units } = menuChoices(mode);
  const menus = new Set(['VAR', ...commands, ...units, ...menuChoices('rpl').commands]);
  const besideVariables = mode === 'rpl' ? ['menu:VAR', 'x'] : ['menu:VAR'];
  return [...menus].map((menu) => {
    const title = menuName(menu, locale);
    const ids = menuPages(menu, variables)
      .flat()
      .concat(menu === 'VAR' ? besideVariables : []);
    const data = ids.map((id) => {
      const [label, description] = [keyFor(id).label, describeKey(id, locale)];
      return { id, label, description, searchText: fold(`${label} ${description ?? ''} ${title}`) };
    });
    return { key: menu, title, data };
  });
}

/** The choices that hold the words, those whose label is nearest to them first. */
export function matchingChoices<Row extends Choice>(groups: readonly ChoiceGroup<Row>[], query: string): Row[] {
  const wanted = fold(query.trim());
  const words = wanted.split(/\s+/);
  const rank = ({ label }: Choice): number => (fold(label).startsWith(wanted) ? label.length : Number.MAX_SAFE_INTEGER);
  const found = groups
    .flatMap(({ data }) => data)
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  return [...new Map(found.map((choice) => [choice.id, choice])).values()].sort(
    (left, right) => rank(left) - rank(right),
  );
}
