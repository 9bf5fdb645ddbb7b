import type { Locale } from '../../engine/settings';
import { formulaStrings } from '../../i18n/screens/formula';
import type { Part, Row } from './parts';

/** A formula in words, for screen readers. */
export function spokenFormula(formula: Row, locale: Locale): string {
  const words = formulaStrings[locale];
  const signs = new Map(Object.entries(words.signs));
  const sayText = (text: string): string => (signs.has(text) ? ` ${signs.get(text)} ` : text);
  const say = (row: Row): string => row.map(sayPart).join('');
  const sayAsOne = (row: Row): string => (row.length > 1 ? words.brackets(say(row)) : say(row));

  function sayPower(exponent: string): string {
    if (exponent === '2') return words.squared;
    return exponent === '3' ? words.cubed : words.power(exponent);
  }

  function sayPart(part: Part): string {
    switch (part.type) {
      case 'text':
        return sayText(part.text);
      case 'gap':
        return part.width > 0 ? ' ' : '';
      case 'fraction': {
        const quotient = words.over(say(part.top), say(part.bottom));
        return part.top.length + part.bottom.length > 2 ? words.fraction(quotient) : `${quotient},`;
      }
      case 'radical':
        return part.index ? words.root(say(part.index), sayAsOne(part.body)) : words.squareRoot(sayAsOne(part.body));
      case 'brackets':
        return ` ${words.brackets(say(part.body))}`;
      case 'bars':
        return words.bars(sayAsOne(part.body));
      case 'power':
        return ` ${sayPower(sayAsOne(part.body))}`;
      case 'subscript':
        return ` ${say(part.body)}`;
      case 'cases':
        return part.cases.map(([value, when]) => `${say(value)} ${say(when)}, `).join('');
      case 'limits':
        return words.limits(sayText(part.sign), say(part.from), say(part.to));
    }
  }

  return say(formula)
    .replace(/ +/g, ' ')
    .replace(/[ ,]*,/g, ',')
    .replace(/^ |[ ,]+$/g, '');
}
