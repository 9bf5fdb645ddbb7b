import { MENUS } from '../../engine/commands/table';
import { ONE } from '../../engine/numbers/real';
import { fold } from '../../engine/text';
import { DEFAULT_SETTINGS, type Locale, type NumberFormat } from '../../engine/settings';
import { convert } from '../../engine/units/arithmetic';
import { siBaseUnit } from '../../engine/units/baseUnits';
import { namedUnits } from '../../engine/units/catalog';
import { unitColumn } from '../../engine/units/column';
import { CONSTANTS } from '../../engine/units/constants';
import { COLUMN_DIMENSIONS } from '../../engine/units/dimensions';
import { formatQuantity } from '../../engine/units/format';
import { quantityOf } from '../../engine/units/quantity';
import { parseUnit } from '../../engine/units/unit';
import { menuName } from '../../i18n/keys';
import { manualStrings } from '../../i18n/screens/manual';
import { helpFor, stackEffect } from '../help';
import type { TableId } from './chapter';

const FORMAT: NumberFormat = { ...DEFAULT_SETTINGS, digits: 12 };

export interface ReferenceRow {
  readonly id: string;
  readonly label: string;
  readonly description: string | undefined;
  /** A command's stack effect, a unit's size or a constant's value. */
  readonly figure: string | undefined;
  readonly searchText: string;
}

interface Section {
  readonly key: string;
  readonly title: string;
  readonly data: readonly ReferenceRow[];
}

function rowOf(names: readonly string[], keywords: string, description?: string, figure?: string): ReferenceRow {
  // Spellings that look alike, such as the micro sign and mu, are shown once.
  const looks = names.map((name) => name.normalize('NFKC'));
  const label = names.filter((_, index) => looks.indexOf(looks[index]) === index).join(', ');
  return { id: names[0], label, description, figure, searchText: fold(`${label} ${description ?? ''} ${keywords}`) };
}

function commandSections(locale: Locale): Section[] {
  return MENUS.map(({ id, commands }) => {
    const title = `${id} · ${menuName(id, locale)}`;
    const data = commands.map(({ name }) => rowOf([name], title, helpFor(name)?.[locale], stackEffect(name, locale)));
    return { key: id, title, data };
  });
}

function unitSections(locale: Locale): Section[] {
  const units = namedUnits()
    .filter(({ prefix }) => prefix === '')
    .map(({ symbol, spellings, words }) => {
      const unit = parseUnit(symbol);
      const one = quantityOf(ONE, unit);
      const sizes = new Set([one, convert(one, siBaseUnit(unit))].map((size) => formatQuantity(size, FORMAT)));
      const dimension = unitColumn(one, FORMAT)?.dimension ?? null;
      return { names: [symbol, ...spellings], words: words[locale], size: [...sizes].join(' = '), dimension };
    });
  return [...COLUMN_DIMENSIONS.map(({ id }) => id), null].flatMap((id) => {
    const title = id ? menuName(id, locale) : manualStrings[locale].otherUnits;
    const data = units
      .filter(({ dimension }) => dimension === id)
      .map(({ names, words, size }) => rowOf(names, `${words.join(' ')} ${title}`, words[0], size));
    return data.length > 0 ? [{ key: title, title, data }] : [];
  });
}

function constantSections(locale: Locale): Section[] {
  const data = CONSTANTS.map(({ name, aliases, symbol, title, quantity }) =>
    rowOf([name, ...aliases], symbol, title[locale], `${symbol} = ${formatQuantity(quantity, FORMAT)}`),
  );
  return [{ key: 'CONST', title: menuName('CONST', locale), data }];
}

/** Each table, made from the declarations that the calculator itself runs on. */
export const REFERENCE_TABLES: Readonly<Record<TableId, (locale: Locale) => Section[]>> = {
  commands: commandSections,
  units: unitSections,
  constants: constantSections,
};
