import { formatReal } from '../engine/numbers/format';
import type { Locale, Settings } from '../engine/settings';
import type { TapeParts } from '../engine/tape/marks';
import { exactTapeParts } from '../engine/tape/readout';
import { LENGTH, sameDims } from '../engine/units/dims';
import type { Factor } from '../engine/units/factors';
import type { Unit } from '../engine/units/unit';
import type { Quantity } from '../engine/value';
import { phrase, spokenFraction, spokenNumber, spokenSign, spokenWhole } from './spokenNumbers';
import { defineStrings } from './strings';

const words = defineStrings(
  { per: 'per', squared: 'squared', cubed: 'cubed', toThe: 'to the power of' },
  { per: 'por', squared: 'al cuadrado', cubed: 'al cubo', toThe: 'elevado a' },
);

function spokenFactor({ named, power }: Factor, plural: boolean, locale: Locale): string {
  const name = named.words[locale][plural ? 1 : 0];
  const size = Math.abs(power);
  if (size === 1) return name;
  if (size > 3) return phrase(name, words[locale].toThe, spokenWhole(String(size), locale, 'alone'));
  if (!sameDims(named.dims, LENGTH)) return phrase(name, size === 2 ? words[locale].squared : words[locale].cubed);
  if (locale === 'en') return phrase(size === 2 ? 'square' : 'cubic', name);
  return `${name} ${size === 2 ? 'cuadrad' : 'cúbic'}${named.feminine ? 'a' : 'o'}${plural ? 's' : ''}`;
}

/** "Square feet", "newton meters", "kilómetros por hora". */
export function spokenUnit({ factors }: Unit, locale: Locale, plural: boolean = true): string {
  // Of a product, English puts the last unit in the plural and Spanish the first.
  const counted = locale === 'en' ? factors.findLastIndex(({ power }) => power > 0) : 0;
  return phrase(
    ...factors.map((factor, at) =>
      factor.power > 0
        ? spokenFactor(factor, plural && at === counted, locale)
        : phrase(words[locale].per, spokenFactor(factor, false, locale)),
    ),
  );
}

function englishTape({ feet, inches, numerator, denominator }: TapeParts): string {
  const inFeet = feet > 0n && phrase(spokenWhole(String(feet), 'en', 'alone'), feet === 1n ? 'foot' : 'feet');
  const fraction = numerator > 0 && spokenFraction(numerator, denominator, 'en');
  if (inches === 0n && fraction) {
    return phrase(inFeet && `${inFeet} and`, denominator === 2 ? 'half' : `${fraction} of`, 'an inch');
  }
  if (inches === 0n && inFeet) return inFeet;
  const unit = inches === 1n && !fraction ? 'inch' : 'inches';
  return phrase(inFeet, spokenWhole(String(inches), 'en', 'alone'), fraction && `and ${fraction}`, unit);
}

function spanishTape({ feet, inches, numerator, denominator }: TapeParts): string {
  const inFeet = feet > 0n && phrase(spokenWhole(String(feet), 'es', 'masculine'), feet === 1n ? 'pie' : 'pies');
  const fraction = numerator > 0 && spokenFraction(numerator, denominator, 'es');
  if (inches === 0n && fraction) return phrase(inFeet && `${inFeet} y`, fraction, denominator > 2 && 'de', 'pulgada');
  if (inches === 0n && inFeet) return inFeet;
  const unit = inches === 1n ? 'pulgada' : 'pulgadas';
  return phrase(inFeet, spokenWhole(String(inches), 'es', 'feminine'), unit, fraction && `y ${fraction}`);
}

/** "Five feet three and a quarter inches" */
export const spokenTape = (parts: TapeParts, locale: Locale): string =>
  phrase(spokenSign(parts.negative, locale), locale === 'en' ? englishTape(parts) : spanishTape(parts));

/** What a row of the stack shows, in words, for a screen reader. */
export function spokenQuantity(quantity: Quantity, settings: Settings): string {
  const { locale } = settings;
  const shown = formatReal(quantity.magnitude, settings);
  if (quantity.kind === 'real') return spokenNumber(shown, locale, 'alone');
  const parts = exactTapeParts(quantity);
  if (parts) return spokenTape(parts, locale);
  const [{ named, power }] = quantity.unit.factors;
  const gender = power < 0 ? 'alone' : named.feminine ? 'feminine' : 'masculine';
  return phrase(spokenNumber(shown, locale, gender), spokenUnit(quantity.unit, locale, !/^-?1$/.test(shown)));
}
