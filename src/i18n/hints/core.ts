import type { CoreHint } from '../../engine/errors';
import { LIMITS, type Limit } from '../../engine/limits';
import type { Locale } from '../../engine/settings';
import { defineStrings, type HintWording } from '../strings';

const counted = defineStrings<Record<Limit, string>>(
  {
    requestLength: 'characters in a request',
    textLength: 'characters in a line, module or object',
    nesting: 'brackets inside one another',
    callDepth: 'program calls inside one another',
    levelsAdded: 'stack levels added by one line',
    degree: 'for the degree of a polynomial',
    exactDigits: 'digits in an exact number',
    marks: 'marks in a list',
  },
  {
    requestLength: 'caracteres por petición',
    textLength: 'caracteres por línea, módulo u objeto',
    nesting: 'paréntesis o llaves anidados',
    callDepth: 'llamadas anidadas a programas',
    levelsAdded: 'niveles de pila añadidos por una línea',
    degree: 'para el grado de un polinomio',
    exactDigits: 'cifras en un número exacto',
    marks: 'marcas por lista',
  },
);

const thousands = defineStrings<string>(',', '\u00a0');

export const limitText = (limit: Limit, locale: Locale): string =>
  `${String(LIMITS[limit]).replace(/\B(?=\d{3}$)/, thousands[locale])} ${counted[locale][limit]}`;

export const coreHints = defineStrings<HintWording<CoreHint>>(
  {
    pastLimit: ({ limit }) => `The limit is ${limitText(limit, 'en')}.`,
    ownMessage: ({ text }) => text,
  },
  {
    pastLimit: ({ limit }) => `El límite es ${limitText(limit, 'es')}.`,
    ownMessage: ({ text }) => text,
  },
);
